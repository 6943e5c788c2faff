import { getEntryType } from '@craftsman/domain/ledger/entry-type';
import { getCategory } from '@craftsman/domain/ledger/manual-entry';
import type { LedgerEntryFields } from '@craftsman/domain/records/ledger-entry';
import { createCsv } from '../csv';
import { listSplitRows, listVatHeadings, type CsvOptions } from './split-cells';

/** Each kind has its own column, so that a column's sum has a meaning. */
const AMOUNT_COLUMNS = ['income', 'expense', 'writeOff'] as const;

export interface JournalItem {
  entry: LedgerEntryFields;
  projectTitle: string;
  /** The receipt's file name in the accountant's archive, or empty. */
  receiptName: string;
}

export function createJournalCsv(items: JournalItem[], options: CsvOptions): Uint8Array {
  const { t } = options;
  const headings = [
    t('fields.date'),
    t('ledger.type'),
    t('ledger.category'),
    t('fields.name'),
    t('fields.description'),
    t('fields.project'),
    t('fields.currency'),
    ...AMOUNT_COLUMNS.map((kind) => t(`ledger.types.${kind}`)),
    ...listVatHeadings(options),
    t('create.receipt'),
  ];
  const rows = items.flatMap(({ entry, projectTitle, receiptName }) =>
    listSplitRows(entry, options).map(({ gross, vatCells }) => [
      entry.date,
      t(`ledger.types.${getEntryType(entry)}`),
      t(`ledger.categories.${getCategory(entry)}`),
      entry.supplier,
      entry.note,
      projectTitle,
      entry.currency,
      ...AMOUNT_COLUMNS.map((kind) => (kind === entry.kind ? gross : '')),
      ...vatCells,
      receiptName,
    ]),
  );
  return createCsv([headings, ...rows]);
}
