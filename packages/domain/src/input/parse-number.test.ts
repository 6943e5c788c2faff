import { describe, expect, it } from 'vitest';
import { multiplyAmount } from '../money/decimal';
import {
  formatPriceInput,
  parseAmount,
  parseDecimal,
  parseHours,
  parseInteger,
  parsePercent,
  parsePrice,
} from './parse-number';

const getProblemCode = (result) => result.problems?.[0].code;

describe('parsePrice', () => {
  it.each([
    ['95,50', '95.5'],
    ['95.50', '95.5'],
    ['7.5', '7.5'],
    ["1'234.50", '1234.5'],
    ['1’234.50', '1234.5'],
    ['1 234,50', '1234.5'],
    ['1\u202f234,50', '1234.5'],
    ['1.234,50', '1234.5'],
    ['1,234.50', '1234.5'],
    ['1.234.567', '1234567'],
    ['1,23,456.50', '123456.5'],
    ['95.–', '95'],
    ['1.234,-', '1234'],
    ['CHF 95', '95'],
    ['Fr. 95.--', '95'],
    ['95 €', '95'],
    ['٩٥٫٥', '95.5'],
    ['۹۵', '95'],
    ['−12', '-12'],
    ['.5', '0.5'],
    ['0.035', '0.035'],
    ['1.2340', '1.234'],
    ['-0', '0'],
  ])('reads %s as %s', (text, expected) => {
    expect(parsePrice(text)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['1.234', 'ambiguousPrice'],
    ['12,345', 'ambiguousPrice'],
    ['', 'required'],
    ['abc', 'invalidNumber'],
    ['1.2.3', 'invalidNumber'],
    ['1e5', 'invalidNumber'],
    ['12 34', 'invalidNumber'],
    ['.', 'invalidNumber'],
    ['1000000000', 'numberTooLarge'],
    ['0.12345', 'tooManyDecimals'],
  ])('rejects "%s" with %s', (text, expected) => {
    expect(getProblemCode(parsePrice(text))).toBe(expected);
  });

  it.each(['1.005', '95', '0.035', '12.3456'])(
    'reads the editable text of %s as the same value',
    (price) => {
      expect(parsePrice(formatPriceInput(price)).value).toBe(price);
    },
  );
});

describe('parseDecimal', () => {
  it('reads three decimals in a quantity', () => {
    expect(parseDecimal('3.716').value).toBe('3.716');
  });

  it('keeps a decimal comma', () => {
    expect(multiplyAmount(parseDecimal('0,75').value, parsePrice('88,40').value)).toBe('66.30');
  });
});

describe('parseAmount', () => {
  it('rejects a fraction of a centime', () => {
    expect(getProblemCode(parseAmount('0.005'))).toBe('tooManyDecimals');
  });
});

describe('parsePercent', () => {
  it.each([
    ['', '0'],
    ['8,1 %', '8.1'],
    ['100', '100'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parsePercent(text).value).toBe(expected);
  });

  it.each(['120', '-1'])('rejects %s', (text) => {
    expect(getProblemCode(parsePercent(text))).toBe('numberOutOfRange');
  });
});

describe('parseHours', () => {
  it.each([
    ['7:30', '7.5'],
    ['0:20', '0.3333'],
    ['7,25', '7.25'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseHours(text).value).toBe(expected);
  });

  it('rejects more than 59 minutes', () => {
    expect(getProblemCode(parseHours('7:75'))).toBe('invalidNumber');
  });
});

describe('parseInteger', () => {
  it('rejects a fraction', () => {
    expect(getProblemCode(parseInteger('1.5', 0, 365))).toBe('integerRequired');
  });
});
