import {
  splitGrossAmount,
  splitProportionally,
  sumGross,
  type SplitAmount,
} from '../ledger/vat-split';
import {
  calculatePercentage,
  compareDecimals,
  isZero,
  subtractAmount,
  sumAmounts,
} from '../money/decimal';
import type { DocumentLine } from '../records/document';

/** A lump sum that stands for a share of a document at one VAT rate. */
export type ShareLine = Pick<DocumentLine, 'vatRate' | 'unitPrice'>;

/** Net plus VAT, before the rounding of the total. Each of `lines` has its own rate. */
export function calculateShareGross(lines: ShareLine[]): string {
  return sumAmounts(
    lines.flatMap(({ unitPrice, vatRate }) => [unitPrice, calculatePercentage(unitPrice, vatRate)]),
  );
}

/** VAT rounds, so no net amount may yield `gross` exactly. The result then stays below it. */
function calculateNetAmount(gross: string, vatRate: string): string {
  const net = sumAmounts(splitGrossAmount(gross, vatRate).vatSplit.map((part) => part.net));
  const resultingGross = calculateShareGross([{ unitPrice: net, vatRate }]);
  return compareDecimals(resultingGross, gross) > 0 ? subtractAmount(net, '0.01') : net;
}

/** `amount` includes VAT, and is spread over the rates of `whole`. */
export function createAmountShare(whole: SplitAmount, amount: string): ShareLine[] {
  return splitProportionally(amount, whole)
    .vatSplit.map((part) => ({
      vatRate: part.vatRate,
      unitPrice: calculateNetAmount(sumGross([part]), part.vatRate),
    }))
    .filter((line) => !isZero(line.unitPrice));
}

export function createPercentShare(whole: SplitAmount, percent: string): ShareLine[] {
  return whole.vatSplit
    .map(({ vatRate, net }) => ({ vatRate, unitPrice: calculatePercentage(net, percent) }))
    .filter((line) => !isZero(line.unitPrice));
}
