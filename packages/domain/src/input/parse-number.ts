import Big from 'big.js';
import { normalizeDecimal } from '../money/decimal';
import { createFailure, createSuccess, type Result } from '../result';
import { convertToLatinDigits } from '../text/convert-to-latin-digits';

const MAX_VALUE = '999999999.99';
const MAX_DECIMAL_COUNT = 4;

const CURRENCY_SIGN = /^(chf|s?fr\.?|eur|€)\s*|\s*(chf|s?fr\.?|eur|€)$/gi;
const UNGROUPED_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
/** The last digit group has three digits. Earlier ones may have two, as in Indian grouping. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([' .,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS_PRICE = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeNumberText(text: string): string {
  return convertToLatinDigits(text)
    .replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, '')

    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_SIGN, '')
    .replace(/[’‘`´ʼ\u066c]/g, "'")
    .replace(/\u066b/g, '.')
    .replace(/[–—−]/g, '-')
    .replace(/([.,])-{1,2}$/, '$100');
}

/** Parses a number as people type it. A single point or comma is the decimal mark. */
export function parseDecimal(text: string): Result<string> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return createFailure('required');

  const unsignedText = normalizedText.replace(/^[-+] ?/, '');
  const match = UNGROUPED_NUMBER.exec(unsignedText) ?? GROUPED_NUMBER.exec(unsignedText);
  if (!match) return createFailure('invalidNumber');

  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const magnitude = Big(`0${integerDigits}.${match.at(-1) ?? ''}0`);
  if (magnitude.gt(MAX_VALUE)) return createFailure('numberTooLarge');
  if (!magnitude.round(MAX_DECIMAL_COUNT).eq(magnitude)) {
    return createFailure('tooManyDecimals', { params: { max: MAX_DECIMAL_COUNT } });
  }
  return createSuccess(
    normalizeDecimal(normalizedText.startsWith('-') ? magnitude.neg() : magnitude),
  );
}

/** Like `parseDecimal`, but rejects a text such as `1.234`, which could also mean 1234. */
export function parsePrice(text: string): Result<string> {
  const normalizedText = normalizeNumberText(text);
  if (!AMBIGUOUS_PRICE.test(normalizedText)) return parseDecimal(text);
  return createFailure('ambiguousPrice', {
    params: { integer: normalizedText.replace(/[.,]/, ''), decimal: `${normalizedText}0` },
  });
}

/** Parses a sum of money, which has at most two decimals. */
export function parseAmount(text: string): Result<string> {
  const price = parsePrice(text);
  if (!price.ok) return price;
  const amount = Big(price.value).toFixed(2);
  return Big(amount).eq(price.value)
    ? createSuccess(amount)
    : createFailure('tooManyDecimals', { params: { max: 2 } });
}

function requireRange(number: Result<string>, min: number, max: number): Result<string> {
  if (!number.ok || (Big(number.value).gte(min) && Big(number.value).lte(max))) return number;
  return createFailure('numberOutOfRange', { params: { min, max } });
}

/** Parses a percentage from 0 to 100. An empty text is 0. */
export function parsePercent(text: string): Result<string> {
  const numberText = text.replace(/[%٪]/, '').trim();
  return numberText === '' ? createSuccess('0') : requireRange(parseDecimal(numberText), 0, 100);
}

/** Parses decimal hours or `h:mm`. Minutes are converted to hours with four decimals. */
export function parseHours(text: string): Result<string> {
  const match = /^(\d{1,4}):([0-5]\d)$/.exec(normalizeNumberText(text));
  if (!match) return requireRange(parseDecimal(text), 0, 9999);
  const hours = Big(Number(match[2])).div(60).plus(Number(match[1]));
  return createSuccess(normalizeDecimal(hours.round(MAX_DECIMAL_COUNT)));
}

export function parseInteger(text: string, min: number, max: number): Result<number> {
  const number = requireRange(parsePrice(text), min, max);
  if (!number.ok) return number;
  return number.value.includes('.')
    ? createFailure('integerRequired')
    : createSuccess(Number(number.value));
}

/** Returns the editable text of a stored price: one that `parsePrice` reads as the same value. */
export function formatPriceInput(price: string): string {
  const value = Big(price);
  return value.toFixed(value.round(2).eq(value) ? 2 : MAX_DECIMAL_COUNT);
}
