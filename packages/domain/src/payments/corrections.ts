import { isEffective } from '../documents/document-status';
import { copyWorkContent, type DraftContent } from '../documents/draft-fields';
import { compareDecimals } from '../money/decimal';
import type { Document } from '../records/document';
import { pickFields } from '../records/pick-fields';
import { createProblem, type Problem } from '../result';
import { calculateDueSplit, type InvoiceAccount } from './invoice-account';

/** Lists a problem for each of `quoteInvoices` that counts and deducts the invoice `invoiceId`. */
export function listDeductedInvoiceProblems(
  invoiceId: string,
  quoteInvoices: Document[],
): Problem[] {
  return quoteInvoices
    .filter(isEffective)
    .filter((invoice) => invoice.deductions.some((deduction) => deduction.invoiceId === invoiceId))
    .map(({ number }) => createProblem('invoiceDeducted', { params: { number: number ?? '' } }));
}

/** `quoteInvoices` are the invoices of the quote that `document`, or its credited invoice, bills. */
export function listCancellationProblems(document: Document, quoteInvoices: Document[]): Problem[] {
  if (document.kind === 'quote' || document.status === 'draft') {
    return [createProblem('statusForbids')];
  }
  if (!isEffective(document)) return [];
  return listDeductedInvoiceProblems(document.creditedInvoiceId ?? document.id, quoteInvoices);
}

/** The content of the draft that replaces the cancelled `invoice`. It bills the same work. */
export function createReplacementContent(invoice: Document): DraftContent {
  return {
    ...copyWorkContent(invoice),
    ...pickFields(invoice, [
      'workStartDate',
      'workEndDate',
      'openingText',
      'closingText',
      'sourceQuoteId',
      'workReportIds',
      'invoiceType',
      'deductions',
    ]),
    kind: 'invoice',
    replacedInvoiceId: invoice.id,
  };
}

/** The content of a credit note for the whole of `invoice`. */
export function createCreditNoteContent(invoice: Document): DraftContent {
  return {
    ...copyWorkContent(invoice),
    ...pickFields(invoice, ['chargesVat', 'deductions', 'workStartDate', 'workEndDate']),
    kind: 'creditNote',
    creditedInvoiceId: invoice.id,
  };
}

/** Checks a credit note that `account` does not count yet. */
export function listCreditNoteProblems(
  account: InvoiceAccount,
  creditNote: Pick<Document, 'currency' | 'total'>,
): Problem[] {
  const { currency } = account.invoice;
  const { amount } = calculateDueSplit(account);
  return creditNote.currency !== currency || compareDecimals(creditNote.total, amount) > 0
    ? [createProblem('creditNoteTooHigh', { field: 'amount', params: { currency, amount } })]
    : [];
}
