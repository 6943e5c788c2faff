import Big from 'big.js';
import {
  isZero,
  negateAmount,
  normalizeDecimal,
  roundAmount,
  subtractAmount,
  sumAmounts,
} from '../money/decimal';
import { negateVatAmount, sumByVatRate } from '../money/totals';
import type { VatAmount } from '../records/document';

/** A gross amount with its parts per VAT rate. A remainder, such as a rounding, has no rate. */
export interface SplitAmount {
  amount: string;
  vatSplit: VatAmount[];
}

export const ZERO_SPLIT: SplitAmount = { amount: '0.00', vatSplit: [] };

export function sumGross(vatSplit: VatAmount[]): string {
  return sumAmounts(vatSplit.flatMap(({ net, vat }) => [net, vat]));
}

export function sumVat(vatSplit: VatAmount[]): string {
  return sumAmounts(vatSplit.map(({ vat }) => vat));
}

/** Rates whose net and VAT both add up to zero are omitted. */
export function sumSplits(splits: SplitAmount[]): SplitAmount {
  return {
    amount: sumAmounts(splits.map((split) => split.amount)),
    vatSplit: sumByVatRate(splits.flatMap((split) => split.vatSplit)).filter(
      ({ net, vat }) => !isZero(net) || !isZero(vat),
    ),
  };
}

export function negateSplit({ amount, vatSplit }: SplitAmount): SplitAmount {
  return { amount: negateAmount(amount), vatSplit: vatSplit.map(negateVatAmount) };
}

export function subtractSplit(minuend: SplitAmount, subtrahend: SplitAmount): SplitAmount {
  return sumSplits([minuend, negateSplit(subtrahend)]);
}

/** Splits `amount`, which includes VAT at `vatRate`. */
export function splitGrossAmount(amount: string, vatRate: string): SplitAmount {
  const vat = roundAmount(Big(amount).times(vatRate).div(Big(vatRate).plus(100)));
  const net = subtractAmount(amount, vat);
  return { amount, vatSplit: [{ vatRate: normalizeDecimal(vatRate), net, vat }] };
}

/** Splits `amount` in the proportions of `whole`. Rounding the running sum loses no centime. */
export function splitProportionally(amount: string, whole: SplitAmount): SplitAmount {
  const wholeGross = sumGross(whole.vatSplit);
  if (isZero(wholeGross) || isZero(amount)) return { amount, vatSplit: [] };

  const calculateShare = (partCount: number): string =>
    roundAmount(
      Big(amount)
        .times(sumGross(whole.vatSplit.slice(0, partCount)))
        .div(wholeGross),
    );
  const vatSplit = whole.vatSplit.map((part, index) => {
    const gross = subtractAmount(calculateShare(index + 1), calculateShare(index));
    const vat = roundAmount(Big(amount).times(part.vat).div(wholeGross));
    return { vatRate: part.vatRate, net: subtractAmount(gross, vat), vat };
  });
  return { amount, vatSplit };
}
