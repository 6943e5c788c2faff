import { type } from '../arktype';
import { billsWholeQuote } from '../documents/billing';
import { canBeInvoiced, isEffective } from '../documents/document-status';
import { parseAmount, parsePercent } from '../input/parse-number';
import { subtractSplit, sumGross, sumSplits, type SplitAmount } from '../ledger/vat-split';
import {
  compareDecimals,
  isPositive,
  isZero,
  roundTotal,
  subtractAmount,
  sumAmounts,
} from '../money/decimal';
import type { Document } from '../records/document';
import { shortText, type Currency } from '../records/field-types';
import { createFailure, createSuccess, type Result } from '../result';
import { calculateTurnover } from './invoice-account';
import {
  calculateShareGross,
  createAmountShare,
  createPercentShare,
  type ShareLine,
} from './share-lines';

/** Each on-account invoice is rounded by itself, so shares of 100% in all can miss the quote. */
const ROUNDING_TOLERANCE = '0.50';
const LINE_ADJUSTMENTS = ['0', '0.01', '-0.01', '0.02', '-0.02'];

export const onAccountForm = type({ mode: "'percent' | 'amount'", share: shortText });
export type OnAccountRequest = typeof onAccountForm.infer;

export interface QuoteBilling {
  quote: Document;
  /** The invoices of `quote` and their credit notes, in every status. */
  documents: Document[];
}

type OnAccountPlan =
  | { invoiceType: 'onAccount'; total: string; lines: ShareLine[]; percent: string | null }
  | { invoiceType: 'final'; total: string };

function calculateBilledSplit({ quote, documents }: QuoteBilling): SplitAmount {
  return sumSplits(
    documents
      .filter((document) => isEffective(document) && document.currency === quote.currency)
      .map(calculateTurnover),
  );
}

/** Invoices less credit notes, including VAT. */
export function calculateBilledAmount(billing: QuoteBilling): string {
  return calculateBilledSplit(billing).amount;
}

export function canBillOnAccount({ quote, documents }: QuoteBilling): boolean {
  return canBeInvoiced(quote) && !documents.filter(isEffective).some(billsWholeQuote);
}

/**
 * The five-centime roundings of this invoice and of the final one can add up to 0.05. Moving the
 * first of `lines` by up to two centimes prevents that, and leaves this invoice's total as it is.
 */
function alignRounding(lines: ShareLine[], unbilled: SplitAmount, currency: Currency): ShareLine[] {
  const total = roundTotal(calculateShareGross(lines), currency);
  const candidates = LINE_ADJUSTMENTS.map((adjustment) =>
    lines.map((line, index) =>
      index === 0 ? { ...line, unitPrice: sumAmounts([line.unitPrice, adjustment]) } : line,
    ),
  );
  const alignedLines = candidates.find((candidate) => {
    const gross = calculateShareGross(candidate);
    const finalTotal = roundTotal(subtractAmount(sumGross(unbilled.vatSplit), gross), currency);
    return (
      roundTotal(gross, currency) === total && sumAmounts([total, finalTotal]) === unbilled.amount
    );
  });
  return alignedLines ?? lines;
}

function exceedsTolerance(amount: string, limit: string): boolean {
  return compareDecimals(subtractAmount(amount, limit), ROUNDING_TOLERANCE) > 0;
}

/**
 * Plans one lump sum per VAT rate of the quote. An amount includes VAT. The last of several shares
 * is the final invoice, because only a deduction yields the exact remainder of both net and VAT.
 */
export function planOnAccountInvoice(
  billing: QuoteBilling,
  { mode, share }: OnAccountRequest,
): Result<OnAccountPlan> {
  if (!canBillOnAccount(billing)) return createFailure('statusForbids');
  const parsed = mode === 'percent' ? parsePercent(share) : parseAmount(share);
  if (!parsed.ok) return parsed;

  const { currency } = billing.quote;
  const quoted = calculateTurnover(billing.quote);
  const createShare = mode === 'percent' ? createPercentShare : createAmountShare;
  const lines = createShare(quoted, parsed.value);
  const total = roundTotal(calculateShareGross(lines), currency);
  if (!isPositive(total)) return createFailure('amountNotPositive');

  const billed = calculateBilledSplit(billing);
  const unbilled = subtractSplit(quoted, billed);
  if (!isPositive(unbilled.amount) || exceedsTolerance(total, unbilled.amount)) {
    return createFailure('onAccountTooHigh', { params: { currency, amount: unbilled.amount } });
  }

  const completesQuote = !exceedsTolerance(unbilled.amount, total);
  if (completesQuote && !isZero(billed.amount)) {
    return createSuccess({ invoiceType: 'final', total: unbilled.amount });
  }
  return createSuccess({
    invoiceType: 'onAccount',
    total: completesQuote ? quoted.amount : total,
    lines: completesQuote
      ? createPercentShare(quoted, '100')
      : alignRounding(lines, unbilled, currency),
    percent: mode === 'percent' ? parsed.value : null,
  });
}
