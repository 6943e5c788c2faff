import { expect, it } from 'vitest';
import { ORDINARY_IBAN, QR_IBAN } from '../../test/record-builders';
import { formatIban, parseOrdinaryIban, parseQrIban } from './iban';

it('accepts an IBAN with letters, spaces and lower case', () => {
  expect(parseOrdinaryIban('li21 0881 0000 2324 013a a').value).toBe('LI21088100002324013AA');
});

it('rejects a wrong check digit', () => {
  expect(parseOrdinaryIban('CH5800791123000889013').problems).toEqual([{ code: 'invalidIban' }]);
});

it('rejects a QR-IBAN in the field for the ordinary IBAN', () => {
  expect(parseOrdinaryIban(QR_IBAN).problems).toEqual([{ code: 'unexpectedQrIban' }]);
});

it('rejects an ordinary IBAN in the field for the QR-IBAN', () => {
  expect(parseQrIban(ORDINARY_IBAN).problems).toEqual([{ code: 'unexpectedOrdinaryIban' }]);
});

it('formats an IBAN in groups of four', () => {
  expect(formatIban(QR_IBAN)).toBe('CH44 3199 9123 0008 8901 2');
});
