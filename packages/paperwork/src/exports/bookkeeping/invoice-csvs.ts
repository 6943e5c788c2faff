import type { TurnoverEvent } from '@craftsman/domain/ledger/summary';
import { getRecipientName } from '@craftsman/domain/payments/invoice-account';
import { getDueDate } from '@craftsman/domain/payments/open-items';
import type { Document } from '@craftsman/domain/records/document';
import type { Translate } from '@craftsman/i18n/translator';
import { createCsv } from '../csv';
import { listSplitRows, listVatHeadings, type CsvOptions } from './split-cells';

export interface OpenItem {
  invoice: Document;
  openAmount: string;
}

function listDocumentHeadings(t: Translate): string[] {
  return [t('fields.date'), t('documents.number'), t('fields.customer'), t('fields.currency')];
}

function listDocumentCells(document: Document, date: string): string[] {
  return [date, document.number ?? '', getRecipientName(document), document.currency];
}

function getEventLabel({ document, isCancellation }: TurnoverEvent, t: Translate): string {
  if (isCancellation) return t('ledger.types.reversal');
  return t(document.kind === 'creditNote' ? 'documents.kinds.creditNote' : 'create.invoice');
}

/** Lists what was invoiced, credited and cancelled, which is the basis of VAT on invoicing. */
export function createTurnoverCsv(events: TurnoverEvent[], options: CsvOptions): Uint8Array {
  const { t } = options;
  const rows = events.flatMap((event) =>
    listSplitRows(event, options).map(({ gross, vatCells }) => [
      ...listDocumentCells(event.document, event.date),
      getEventLabel(event, t),
      gross,
      ...vatCells,
    ]),
  );
  return createCsv([
    [...listDocumentHeadings(t), t('ledger.type'), t('fields.amount'), ...listVatHeadings(options)],
    ...rows,
  ]);
}

export function createOpenItemsCsv(items: OpenItem[], { t }: CsvOptions): Uint8Array {
  return createCsv([
    [...listDocumentHeadings(t), t('pdf.dueDate'), t('fields.total'), t('payments.open')],
    ...items.map(({ invoice, openAmount }) => [
      ...listDocumentCells(invoice, invoice.date),
      getDueDate(invoice),
      invoice.total,
      openAmount,
    ]),
  ]);
}
