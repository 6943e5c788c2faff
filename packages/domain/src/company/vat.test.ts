import { expect, it } from 'vitest';
import { parseVatNumber } from './vat';

it.each([
  ['che106017086', 'CHE-106.017.086 MWST'],
  ['CHE-106.017.086 tva', 'CHE-106.017.086 TVA'],
  ['DE123456789', 'DE123456789'],
])('reads the VAT number %s as %s', (text, expected) => {
  expect(parseVatNumber(text).value).toBe(expected);
});

it.each(['CHE-106.017.087 MWST', 'CHE-106.017'])('rejects the VAT number %s', (text) => {
  expect(parseVatNumber(text).problems).toEqual([{ code: 'invalidVatNumber' }]);
});
