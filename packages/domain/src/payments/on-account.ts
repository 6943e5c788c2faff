import { type } from '../arktype';
import { billsWholeQuote } from '../documents/billing';
import { canBeInvoiced, isEffective } from '../documents/document-status';
import { parseAmount, parsePercent } from '../input/parse-number';
import {
  calculatePercentage,
  compareDecimals,
  isPositive,
  roundTotal,
  subtractAmount,
  sumAmounts,
} from '../money/decimal';
import type { Document } from '../records/document';
import { shortText } from '../records/field-types';
import { createFailure, createSuccess, type Result } from '../result';
import { calculateTurnover } from './invoice-account';
import { createAmountShare, createPercentShare, type ShareLine } from './share-lines';

/** Each on-account invoice is rounded by itself, so shares of 100% in all can exceed the quote. */
const ROUNDING_TOLERANCE = '0.50';

export const onAccountForm = type({ mode: "'percent' | 'amount'", share: shortText });
export type OnAccountRequest = typeof onAccountForm.infer;

export interface QuoteBilling {
  quote: Document;
  /** The invoices of `quote` and their credit notes, in every status. */
  documents: Document[];
}

/** Invoices less credit notes, including VAT. */
export function calculateBilledAmount({ quote, documents }: QuoteBilling): string {
  return sumAmounts(
    documents
      .filter((document) => isEffective(document) && document.currency === quote.currency)
      .map((document) => calculateTurnover(document).amount),
  );
}

export function canBillOnAccount({ quote, documents }: QuoteBilling): boolean {
  return canBeInvoiced(quote) && !documents.filter(isEffective).some(billsWholeQuote);
}

/** Returns one lump sum per VAT rate of the quote, and their total. An amount includes VAT. */
export function planOnAccountInvoice(
  billing: QuoteBilling,
  { mode, share }: OnAccountRequest,
): Result<{ lines: ShareLine[]; total: string; percent: string | null }> {
  if (!canBillOnAccount(billing)) return createFailure('statusForbids');
  const parsed = mode === 'percent' ? parsePercent(share) : parseAmount(share);
  if (!parsed.ok) return parsed;

  const { quote } = billing;
  const createShare = mode === 'percent' ? createPercentShare : createAmountShare;
  const lines = createShare(calculateTurnover(quote), parsed.value);
  const grossAmounts = lines.flatMap(({ unitPrice, vatRate }) => [
    unitPrice,
    calculatePercentage(unitPrice, vatRate),
  ]);
  const total = roundTotal(sumAmounts(grossAmounts), quote.currency);
  if (!isPositive(total)) return createFailure('amountNotPositive');

  const unbilledAmount = subtractAmount(quote.total, calculateBilledAmount(billing));
  if (compareDecimals(subtractAmount(total, unbilledAmount), ROUNDING_TOLERANCE) > 0) {
    return createFailure('onAccountTooHigh', {
      params: { currency: quote.currency, amount: unbilledAmount },
    });
  }
  return createSuccess({ lines, total, percent: mode === 'percent' ? parsed.value : null });
}
