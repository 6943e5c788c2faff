import Big from 'big.js';
import type { Currency } from '../records/field-types';

const ROUNDING_STEPS: Record<Currency, string> = { CHF: '0.05', EUR: '0.01' };

/** Rounds to 0.01, halves away from zero. The result has two decimals and is never `-0.00`. */
export function roundAmount(value: Big.BigSource): string {
  return Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

/** Rounds a payable total: to 0.05 in CHF and to 0.01 in EUR. */
export function roundTotal(value: Big.BigSource, currency: Currency): string {
  const step = ROUNDING_STEPS[currency];
  return roundAmount(Big(value).div(step).round(0, Big.roundHalfUp).times(step));
}

/** Adds exactly, without rounding. */
export function sumDecimals(values: readonly string[]): string {
  return normalizeDecimal(values.reduce((sum, value) => sum.plus(value), Big(0)));
}

export function sumAmounts(amounts: readonly string[]): string {
  return roundAmount(sumDecimals(amounts));
}

export function subtractAmount(minuend: string, subtrahend: string): string {
  return roundAmount(Big(minuend).minus(subtrahend));
}

export function negateAmount(amount: string): string {
  return roundAmount(Big(amount).neg());
}

export function multiplyAmount(quantity: string, unitPrice: string): string {
  return roundAmount(Big(quantity).times(unitPrice));
}

/** Returns `percent` % of `value`, rounded to 0.01. */
export function calculatePercentage(value: Big.BigSource, percent: Big.BigSource): string {
  return roundAmount(Big(value).times(percent).times('0.01'));
}

/** Returns -1, 0 or 1 as `left` is less than, equal to or greater than `right`. */
export function compareDecimals(left: string, right: string): number {
  return Big(left).cmp(right);
}

export function isZero(value: string): boolean {
  return Big(value).eq(0);
}

export function isPositive(value: string): boolean {
  return Big(value).gt(0);
}

/** Removes leading and trailing zeros, so that equal values have equal strings. */
export function normalizeDecimal(value: Big.BigSource): string {
  return Big(value).toFixed();
}
