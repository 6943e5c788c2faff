import { buildLine } from '@craftsman/domain/test/record-builders';
import { describe, expect, test } from 'vitest';
import { decodePdfQrCode, extractPdfText, readPdfPages } from '../../../test/read-pdf';
import { renderDocument } from '../../../test/render-document';

const LONGEST_PARTY = {
  name: 'W'.repeat(70),
  street: 'W'.repeat(70),
  houseNo: 'W'.repeat(16),
  postcode: 'W'.repeat(16),
  town: 'W'.repeat(35),
};

test.each([
  ['de', /Empfangsschein.*Zahlteil/],
  ['fr', /Récépissé.*Section paiement/],
  ['it', /Ricevuta.*Sezione pagamento/],
  ['rm', /Quittanza.*Part da pajament/],
  ['ar', /Receipt.*Payment part/],
])('the language %s has the headings %s', async (language, expectedHeadings) => {
  expect(await extractPdfText(await renderDocument({}, { customer: { language } }))).toMatch(
    expectedHeadings,
  );
});

test('the amount is grouped in print and not in the code', async () => {
  const bytes = await renderDocument({
    lines: [buildLine({ unitPrice: '12345.60', vatRate: '0' })],
  });

  expect((await extractPdfText(bytes)).match(/Betrag 12 345\.60/g)).toHaveLength(2);
  expect((await decodePdfQrCode(bytes))[18]).toBe('12345.60');
});

test('a debtor in another script gets the blank box', async () => {
  const text = await extractPdfText(await renderDocument({}, { customer: { name: 'شركة النور' } }));
  expect(text.match(/Zahlbar durch \(Name\/Adresse\)/g)).toHaveLength(2);
});

test('a foreign address shows its country', async () => {
  const customer = { postcode: '79539', town: 'Lörrach', country: 'DE' };
  expect(await extractPdfText(await renderDocument({}, { customer }))).toContain(
    'DE-79539 Lörrach',
  );
});

test('no heading stands over an absent message', async () => {
  expect(await extractPdfText(await renderDocument({ number: null, title: '' }))).not.toContain(
    'Zusätzliche',
  );
});

describe.each(['de', 'ar'])('with every field at its longest, in the language %s', (language) => {
  function renderLongestSlip() {
    return renderDocument(
      { title: 'W'.repeat(140) },
      { company: LONGEST_PARTY, customer: { ...LONGEST_PARTY, language } },
    );
  }

  test('the code scans', async () => {
    expect((await decodePdfQrCode(await renderLongestSlip())).slice(21, 26)).toEqual(
      Object.values(LONGEST_PARTY),
    );
  });

  test('the addresses stay in their areas', async () => {
    const { items } = (await readPdfPages(await renderLongestSlip())).at(-1);
    const addressLines = items.filter((item) => item.top > 192 && item.text.includes('WW'));
    const isInReceiptArea = ({ right, baseline }) => right < 57.5 && baseline < 260;
    const isInPaymentArea = ({ left, right, baseline }) =>
      left > 117.5 && right < 205.5 && baseline < 292;

    expect(addressLines.length).toBeGreaterThan(20);
    expect(addressLines.filter((line) => !isInReceiptArea(line) && !isInPaymentArea(line))).toEqual(
      [],
    );
  });
});
