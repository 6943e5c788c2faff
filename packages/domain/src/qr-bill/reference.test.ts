import fc from 'fast-check';
import { isQRReferenceValid, isSCORReferenceValid } from 'swissqrbill/utils';
import { expect, test } from 'vitest';
import { ORDINARY_IBAN, QR_IBAN } from '../../test/record-builders';
import { formatReference } from './print-formats';
import {
  createCreditorReference,
  createPaymentReference,
  createQrReference,
  getReferenceKey,
  isCreditorReference,
  isQrReference,
} from './reference';

const ZERO_ID = '00000000-0000-0000-0000-000000000000';

function assertForAllIds(predicate) {
  fc.assert(fc.property(fc.uuid(), predicate), { seed: 1, examples: [[ZERO_ID]] });
}

test('swissqrbill accepts every QR reference', () => {
  assertForAllIds((id) => isQRReferenceValid(createQrReference(id)));
});

test('swissqrbill accepts every creditor reference', () => {
  assertForAllIds((id) => isSCORReferenceValid(createCreditorReference(id)));
});

test('both references of a document have the same key', () => {
  assertForAllIds(
    (id) => getReferenceKey(createQrReference(id)) === getReferenceKey(createCreditorReference(id)),
  );
});

test('the key ignores spaces and case', () => {
  expect(getReferenceKey('rf18 5390 0754 7034')).toBe('539007547034');
});

test.each([
  [{ iban: '', qrIban: QR_IBAN }, 'CHF', isQrReference],
  [{ iban: ORDINARY_IBAN, qrIban: '' }, 'CHF', isCreditorReference],
  [{ iban: ORDINARY_IBAN, qrIban: QR_IBAN }, 'EUR', isCreditorReference],
])('the reference type follows the account %o and %s', (account, currency, hasExpectedType) => {
  expect(hasExpectedType(createPaymentReference(ZERO_ID, account, currency))).toBe(true);
});

test.each(['210000000003139471430009018', '0'.repeat(27), 'RF19539007547034', ''])(
  'the reference "%s" is invalid',
  (reference) => {
    expect(isQrReference(reference) || isCreditorReference(reference)).toBe(false);
  },
);

test.each(['21 00000 00003 13947 14300 09017', 'RF18 5390 0754 7034'])(
  'a reference prints as %s',
  (expected) => {
    expect(formatReference(expected.replaceAll(' ', ''))).toBe(expected);
  },
);
