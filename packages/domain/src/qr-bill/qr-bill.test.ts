import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildCompanyFields,
  buildCustomerFields,
  ORDINARY_IBAN,
  QR_IBAN,
} from '../../test/record-builders';
import { createLetterhead } from '../company/create-letterhead';
import { findPlainTarget } from './bank-transfer';
import { listForbiddenCharacters } from './characters';
import { createPaymentCode } from './payment-code';
import { formatSlipAmount } from './print-formats';
import { createQrBill } from './qr-bill';

const GERMAN_IBAN = 'DE89370400440532013000';
const QR_REFERENCE = '210000000003139471430009017';
const PAYMENT = {
  documentId: '5f0e2c1a-93b4-4d7e-8a61-0c2d4e6f8a9b',
  reference: null,
  amount: '12345.60',
  currency: 'CHF',
  message: 'R-2027-0001',
};

function buildArguments({ company = {}, customer = {}, payment = {} } = {}) {
  const letterhead = createLetterhead(
    buildCompanyFields(company),
    buildCustomerFields(customer),
    undefined,
  );
  return [letterhead, { ...PAYMENT, ...payment }];
}

function listPayloadLines(overrides) {
  return createPaymentCode(...buildArguments(overrides)).payload.split('\n');
}

function listReasons(overrides) {
  return createQrBill(...buildArguments(overrides)).problems.map(
    ({ field, code }) => `${field} ${code}`,
  );
}

describe('the Swiss payload', () => {
  test('has the 31 lines of the standard', () => {
    expect(listPayloadLines({ payment: { reference: QR_REFERENCE } }).join('|')).toBe(
      `SPC|0200|1|${QR_IBAN}|S|Malerei Aebi GmbH|Gerbergasse|9|3011|Bern|CH||||||||12345.60|CHF|` +
        `S|Regula Müller|Lindenweg|5b|3600|Thun|CH|QRR|${QR_REFERENCE}|R-2027-0001|EPD`,
    );
  });

  test.each([ORDINARY_IBAN, 'LI21088100002324013AA'])('uses SCOR with %s', (iban) => {
    const lines = listPayloadLines({ company: { iban, qrIban: '' } });
    expect([lines[3], lines[27], lines[28]]).toEqual([iban, 'SCOR', expect.stringMatching(/^RF/)]);
  });

  test.each([
    ['CHF', QR_IBAN],
    ['EUR', ORDINARY_IBAN],
  ])('takes %s to %s if the company has both accounts', (currency, expectedIban) => {
    expect(listPayloadLines({ company: { iban: ORDINARY_IBAN }, payment: { currency } })[3]).toBe(
      expectedIban,
    );
  });

  test('leaves an open amount empty', () => {
    expect(listPayloadLines({ payment: { isAmountOpen: true } })[18]).toBe('');
  });

  test.each([
    ['Bad OG\nEtappe 2', 'Bad OG Etappe 2'],
    ['„Bad“ – l’étage\u202f2', `"Bad" - l'étage 2`],
    ['Mu\u0308ller, 5 €, Ș', 'Müller, 5 €, Ș'],
    ['Danke 😀 schön', 'Danke schön'],
    ['x'.repeat(200), 'x'.repeat(140)],
  ])('normalises the message %j', (message, expected) => {
    expect(listPayloadLines({ payment: { message } }).slice(29)).toEqual([expected, 'EPD']);
  });

  test.each([{ name: 'شركة النور' }, { town: '' }, { name: 'x'.repeat(71) }])(
    'leaves out the debtor %o',
    (customer) => {
      expect(listPayloadLines({ customer }).slice(20, 27).join('')).toBe('');
    },
  );

  test('keeps its frame and its character set for any text', () => {
    const property = fc.property(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary-ascii' }),
      (message, name) => {
        const lines = listPayloadLines({ customer: { name }, payment: { message } });
        return lines.length === 31 && listForbiddenCharacters(lines.join('')).length === 0;
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('a slip is refused', () => {
  test('with every reason at once', () => {
    const company = { qrIban: '', name: 'شركة النور', postcode: '', town: 'x'.repeat(36) };
    expect(listReasons({ company, payment: { amount: '0' } })).toEqual([
      'company.iban slipFieldMissing',
      'company.name slipFieldCharacters',
      'company.postcode slipFieldMissing',
      'company.town slipFieldTooLong',
      'amount slipNothingToPay',
    ]);
  });

  test.each([
    [{ payment: { currency: 'EUR' } }, 'company.iban slipEuroNeedsIban'],
    [{ company: { iban: GERMAN_IBAN, qrIban: '' } }, 'company.iban slipIbanNotSwiss'],
    [{ company: { qrIban: 'CH4431999123000889013' } }, 'company.qrIban invalidIban'],
    [{ payment: { amount: '1000000000.00' } }, 'amount slipAmountTooLarge'],
    [{ payment: { amount: '-5', isAmountOpen: true } }, 'amount slipNothingToPay'],
  ])('for %j', (overrides, expectedReason) => {
    expect(listReasons(overrides)).toEqual([expectedReason]);
  });
});

test('EUR to an account abroad gets an EPC code', () => {
  const company = { iban: GERMAN_IBAN, qrIban: '' };
  const payment = { currency: 'EUR', amount: '12.3', reference: 'RF18539007547034' };
  expect(listPayloadLines({ company, payment }).join('|')).toBe(
    `BCD|002|1|SCT||Malerei Aebi GmbH|${GERMAN_IBAN}|EUR12.30||RF18539007547034`,
  );
});

test('CHF to an account abroad gets no code', () => {
  expect(
    createPaymentCode(...buildArguments({ company: { iban: GERMAN_IBAN, qrIban: '' } })),
  ).toBeNull();
});

test('a plain PDF prefers the ordinary IBAN, with a creditor reference', () => {
  const target = findPlainTarget(
    { iban: ORDINARY_IBAN, qrIban: QR_IBAN },
    { ...PAYMENT, reference: QR_REFERENCE },
  );
  expect(target).toEqual({ iban: ORDINARY_IBAN, reference: expect.stringMatching(/^RF/) });
});

test.each(['0.05', '999.00', '12 345.60', '999 999 999.99'])(
  'an amount prints as %s',
  (expected) => {
    expect(formatSlipAmount(expected.replaceAll(' ', ''))).toBe(expected);
  },
);
