import { sumGross } from '../ledger/vat-split';
import { calculateTotals, negateVatAmount, sumByVatRate } from '../money/totals';
import type { Deduction, Document } from '../records/document';
import { createProblem, type Problem } from '../result';
import { isEffective } from './document-status';
import { copyWorkContent, type DraftContent } from './draft-fields';

export type QuoteLink = Pick<Document, 'kind' | 'invoiceType' | 'sourceQuoteId'>;

/** True for a standard or final invoice of a quote. Such an invoice deducts those on account. */
export function billsWholeQuote(invoice: QuoteLink): boolean {
  return (
    invoice.kind === 'invoice' &&
    invoice.sourceQuoteId !== null &&
    invoice.invoiceType !== 'onAccount'
  );
}

/** Optional lines are left out, since they are not part of the agreed total. */
export function convertQuoteContent(quote: Document): DraftContent {
  return {
    ...copyWorkContent(quote),
    kind: 'invoice',
    sourceQuoteId: quote.id,
    workStartDate: quote.workStartDate,
    workEndDate: quote.workEndDate,
    lines: quote.lines.filter((line) => !line.optional),
  };
}

export function createDeduction(onAccountInvoice: Document, creditNotes: Document[]): Deduction {
  const creditedAmounts = creditNotes
    .filter(isEffective)
    .flatMap((creditNote) => calculateTotals(creditNote).amounts);
  return {
    invoiceId: onAccountInvoice.id,
    number: onAccountInvoice.number ?? '',
    date: onAccountInvoice.date,
    amounts: sumByVatRate([
      ...calculateTotals(onAccountInvoice).amounts,
      ...creditedAmounts.map(negateVatAmount),
    ]),
  };
}

/** Compares the `deductions` of an issued invoice with what it would deduct now. */
export function listDeductionProblems(
  deductions: Deduction[],
  currentDeductions: Deduction[],
): Problem[] {
  return deductions.flatMap(({ invoiceId, number, amounts }) => {
    const current = currentDeductions.find((deduction) => deduction.invoiceId === invoiceId);
    if (current && sumGross(current.amounts) === sumGross(amounts)) return [];
    return [
      createProblem(current ? 'deductionOutdated' : 'deductionCancelled', { params: { number } }),
    ];
  });
}

function billsSameQuote(invoice: Document, other: Document): boolean {
  if (!billsWholeQuote(other) || other.sourceQuoteId !== invoice.sourceQuoteId) return false;
  return !other.deductions.some((deduction) => deduction.invoiceId === invoice.id);
}

/** Names each effective invoice in `candidates` that bills the same quote or report as `invoice`. */
export function listDoubleBillingProblems(invoice: Document, candidates: Document[]): Problem[] {
  return candidates
    .filter((other) => other.id !== invoice.id && other.kind === 'invoice' && isEffective(other))
    .flatMap((other) => {
      const params = { number: other.number ?? '' };
      if (billsSameQuote(invoice, other)) return [createProblem('quoteAlreadyBilled', { params })];
      const sharesReport = other.workReportIds.some((id) => invoice.workReportIds.includes(id));
      return sharesReport ? [createProblem('reportAlreadyBilled', { params })] : [];
    });
}
