import { calculateTotals } from '@craftsman/domain/money/totals';
import type { PaymentRequest } from '@craftsman/domain/qr-bill/bank-transfer';
import { listForbiddenCharacters, normalizeSlipText } from '@craftsman/domain/qr-bill/characters';
import type { DocumentFields } from '@craftsman/domain/records/document';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';
import { createBlankSignatureBlock, createParagraph, createSignatureBlock } from '../blocks';
import type { Detail } from '../details';
import { isolateText } from '../isolate-text';
import type { PdfLayout } from '../layout';
import { createLetter } from '../letter';
import { createPaymentSection } from '../payment';
import { createSignOff } from '../sign-off';
import { createLinesTable } from './document-lines';
import { createTotalsSummary } from './document-summary';

export type PrintedDocument = DocumentFields & { id: string };

/** Where the data allows no slip, the PDF shows the bank details as with `none`. */
export type SlipMode = 'withAmount' | 'openAmount' | 'none';

export interface DocumentPdfData {
  document: PrintedDocument;
  slipMode: SlipMode;
  /** The number of the invoice that a credit note corrects. */
  creditedInvoiceNumber?: string | null;
}

export function isPayable(document: PrintedDocument): boolean {
  return document.kind === 'invoice' && document.status !== 'cancelled';
}

/** The message holds the number, and the title if the slip can print it. */
export function createPaymentRequest(document: PrintedDocument, amount: string): PaymentRequest {
  const title = normalizeSlipText(document.title);
  const isTitlePrintable = listForbiddenCharacters(title).length === 0;
  return {
    documentId: document.id,
    reference: document.reference,
    amount,
    currency: document.currency,
    message: joinNonEmpty([document.number, isTitlePrintable && title], ', '),
  };
}

export function formatDocumentTitle(
  { kind, invoiceType, number }: PrintedDocument,
  { t, direction }: Localization,
): string {
  const titleKey = kind === 'invoice' ? invoiceType : kind;
  return t(`pdf.titles.${titleKey}`, { number: isolateText(number ?? '', direction) }).trim();
}

function listDetails(
  { document, creditedInvoiceNumber }: DocumentPdfData,
  { company }: Letterhead,
  { t, formats }: Localization,
): Detail[] {
  const { kind, dueDate } = document;
  const startDate = document.workStartDate ?? document.workEndDate;
  const endDate = document.workEndDate ?? document.workStartDate;
  return [
    [t('fields.date'), formats.formatDate(document.date)],
    [
      t(kind === 'quote' ? 'pdf.validUntil' : 'pdf.dueDate'),
      dueDate && kind !== 'creditNote' ? formats.formatDate(dueDate) : '',
    ],
    [t('pdf.workPeriod'), startDate && endDate ? formats.formatDateRange(startDate, endDate) : ''],
    [t('create.invoice'), creditedInvoiceNumber ?? ''],
    [t('pdf.formerNumber'), document.previousNumbers.join(', ')],
    [t('company.vatNo'), document.chargesVat ? company.vatNo : ''],
  ];
}

/** The template of quotes, invoices and credit notes. */
export function createDocumentLayout(
  data: DocumentPdfData,
  letterhead: Letterhead,
  localization: Localization,
): PdfLayout {
  const { document, slipMode } = data;
  const { status } = document;
  const { t } = localization;
  const totals = calculateTotals(document);
  const paymentRequest = {
    ...createPaymentRequest(document, totals.total),
    isAmountOpen: slipMode === 'openAmount',
    prefersSlip: slipMode !== 'none',
  };
  const payment = isPayable(document)
    ? createPaymentSection(paymentRequest, letterhead, localization)
    : null;
  const hasOptionalLines = document.lines.some((line) => line.optional);
  const signOff = createSignOff(letterhead, localization, document.closingText);
  const signature =
    createSignatureBlock(document, localization, 'end') ??
    (document.kind === 'quote' && createBlankSignatureBlock(localization));

  return createLetter(
    {
      title: formatDocumentTitle(document, localization),
      subject: document.title,
      details: listDetails(data, letterhead, localization),
      watermark: status === 'draft' || status === 'cancelled' ? t(`pdf.watermarks.${status}`) : '',
      blocks: [
        createParagraph(document.openingText),
        createLinesTable(document, totals, localization),
        createTotalsSummary(document, totals, localization),
        hasOptionalLines && createParagraph(t('pdf.optionalLinesNote'), 'muted'),
        payment && payment.bankDetails,
        // A signature must not stand alone on a page.
        createParagraph(document.closingText, 'compact', { keepWithNext: true }),
        signature && { ...signature, tables: [signOff, ...signature.tables] },
      ],
      signOff: signature ? undefined : signOff,
      slip: payment?.slip,
    },
    letterhead,
    localization,
  );
}
