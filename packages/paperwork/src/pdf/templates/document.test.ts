import { buildLine, ORDINARY_IBAN } from '@craftsman/domain/test/record-builders';
import { expect, test } from 'vitest';
import {
  countPixels,
  decodePdfQrCode,
  extractPdfText,
  rasterizePdfPage,
  readPdfPages,
} from '../../../test/read-pdf';
import { renderDocument } from '../../../test/render-document';
import { createSolidImage } from '../../../test/render-pdf';

async function renderText(overrides, options) {
  return extractPdfText(await renderDocument(overrides, options));
}

test.each([
  [{ kind: 'quote' }, 'Offerte'],
  [{ kind: 'creditNote' }, 'Gutschrift'],
  [{ invoiceType: 'onAccount' }, 'Akontorechnung'],
  [{ invoiceType: 'final' }, 'Schlussrechnung'],
])('%o is titled %s', async (overrides, expectedTitle) => {
  expect(await renderText(overrides)).toContain(`${expectedTitle} R-2027-0017`);
});

test.each([
  ['draft', 'Entwurf'],
  ['cancelled', 'Storniert'],
])('a %s document says so', async (status, expectedMark) => {
  expect(await renderText({ status })).toContain(expectedMark);
});

test.each([
  { kind: 'quote' },
  { kind: 'creditNote' },
  { status: 'cancelled' },
  { docDiscountPct: '100' },
])('%o asks for no payment', async (overrides) => {
  expect(await renderText(overrides)).not.toContain('CH44');
});

test('the rounding has its own line', async () => {
  expect(await renderText({ lines: [buildLine({ unitPrice: '123' })] })).toContain(
    'MWST 8.1% auf 123.00 9.96 Rundung -0.01 Total CHF 132.95',
  );
});

test('the discount precedes the VAT of each rate', async () => {
  const lines = [buildLine({ unitPrice: '100' }), buildLine({ unitPrice: '500', vatRate: '2.6' })];
  expect(await renderText({ lines, docDiscountPct: '10' })).toContain(
    'Zwischentotal 600.00 Rabatt 10% -60.00 Total exkl. MWST 540.00 MWST 8.1% auf 90.00 7.29 MWST 2.6% auf 450.00 11.70',
  );
});

test('a section subtotal leaves out optional lines', async () => {
  const lines = [
    buildLine({ type: 'heading', description: 'Bad' }),
    buildLine({ type: 'lumpSum' }),
    buildLine({ optional: true, unitPrice: '40' }),
  ];
  expect(await renderText({ kind: 'quote', lines })).toMatch(
    /pauschal.*Optional:.*\(40\.00\) Total Bad 100\.00/,
  );
});

test('a final invoice deducts net and VAT of an on-account invoice', async () => {
  const amounts = [{ vatRate: '8.1', net: '50.00', vat: '4.05' }];
  const deductions = [{ number: 'R-2027-0003', date: '2027-01-02', amounts }];
  expect(await renderText({ invoiceType: 'final', deductions })).toMatch(
    /Gesamtleistung 108.10 Abzüglich R-2027-0003 vom 02.01.2027 -50.00 MWST 8.1% auf 50.00 -4.05 .*Total CHF 54.05/,
  );
});

test('a company that is not registered shows no VAT', async () => {
  const lines = [buildLine(), buildLine({ vatRate: '2.6' })];
  expect(await renderText({ chargesVat: false, lines })).not.toMatch(/MWST|CHE-|%/);
});

test('a renumbered document names its former number', async () => {
  expect(await renderText({ previousNumbers: ['R-2027-0016'] })).toContain(
    'Frühere Nummer R-2027-0016',
  );
});

test('a credit note names the invoice that it corrects', async () => {
  expect(
    await renderText({ kind: 'creditNote' }, { creditedInvoiceNumber: 'R-2026-0099' }),
  ).toContain('Rechnung R-2026-0099');
});

test('a signature shows with its name and time', async () => {
  const signature = {
    signatureFileId: 'signature',
    signerName: 'Urs Keller',
    signedAt: '2027-01-08T14:35:00+01:00',
  };
  const bytes = await renderDocument(signature, {
    slipMode: 'none',
    images: { signature: createSolidImage('blue') },
  });

  expect(await extractPdfText(bytes)).toContain('Urs Keller Unterschrieben am 08.01.2027, 14:35');
  expect(countPixels(await rasterizePdfPage(bytes), [0, 0, 255])).toBeGreaterThan(1000);
});

test.each([
  ['png', '#ff000080', [255, 127, 127]],
  ['jpeg', 'red', [255, 0, 0]],
])('a %s logo in %s prints in its colour', async (format, color, expectedRgb) => {
  const images = { logo: createSolidImage(color, 400, 300, format) };
  const bytes = await renderDocument({}, { company: { logoFileId: 'logo' }, images });
  expect(countPixels(await rasterizePdfPage(bytes), expectedRgb, 5)).toBeGreaterThan(1000);
});

test.each([
  ['left', 'de', 20],
  ['left', 'ar', 20],
  ['right', 'de', 117],
  ['right', 'ar', 117],
])(
  'the address is in the %s window in the language %s',
  async (addressWindow, language, windowLeftMm) => {
    const [page] = await readPdfPages(
      await renderDocument({}, { company: { addressWindow }, customer: { language } }),
    );
    const { left, right, top } = page.items.find((item) => item.text.includes('Regula'));
    expect([left > windowLeftMm, right < windowLeftMm + 80, top > 50 && top < 60]).toEqual([
      true,
      true,
      true,
    ]);
  },
);

test('a plain PDF shows a QR-IBAN only with its reference', async () => {
  expect(await renderText({}, { slipMode: 'none' })).toMatch(
    /QR-IBAN CH44 3199 9123 0008 8901 2 Referenz 00( \d{5}){5}/,
  );
});

test('a plain PDF prefers the ordinary IBAN', async () => {
  expect(await renderText({}, { slipMode: 'none', company: { iban: ORDINARY_IBAN } })).toContain(
    'IBAN CH58 0079 1123 0008 8901 2 Referenz RF',
  );
});

test('the EPC code of a EUR invoice scans', async () => {
  const bytes = await renderDocument(
    { currency: 'EUR' },
    { company: { iban: 'DE89370400440532013000' } },
  );
  expect(await decodePdfQrCode(bytes)).toEqual(expect.arrayContaining(['BCD', 'EUR108.10']));
});

async function readArabicItems(overrides) {
  const [page] = await readPdfPages(
    await renderDocument(overrides, { customer: { language: 'ar' } }),
  );
  return page.items;
}

test('amounts line up on the right in a right-to-left document', async () => {
  const items = await readArabicItems({});
  const getRightEdge = (text) => items.find((item) => item.text === text).right;
  expect(getRightEdge('8.10')).toBeCloseTo(getRightEdge('108.10'), 1);
});

test('the number of a deducted invoice keeps its order in a right-to-left document', async () => {
  const amounts = [{ vatRate: '8.1', net: '50.00', vat: '4.05' }];
  const deductions = [{ number: '2027-0003', date: '2027-01-02', amounts }];
  const items = await readArabicItems({ invoiceType: 'final', deductions });
  expect(items.map((item) => item.text)).toContain('2027-0003');
});

test('long Tamil headings leave a large amount on one line', async () => {
  const lines = [
    buildLine({ type: 'lumpSum', unitPrice: '777777.77' }),
    buildLine({ unit: 'h', discountPct: '12.5' }),
    buildLine({ vatRate: '2.6' }),
  ];
  const text = await extractPdfText(
    await renderDocument({ lines }, { customer: { language: 'ta' } }),
  );
  expect(text.match(/7,?77,777\.77/g)).toHaveLength(2);
});

test('a final invoice states the remaining VAT below its total', async () => {
  const amounts = [{ vatRate: '8.1', net: '50.00', vat: '4.05' }];
  const deductions = [{ number: 'R-2027-0003', date: '2027-01-02', amounts }];
  expect(await renderText({ invoiceType: 'final', deductions })).toContain(
    '-4.05 Total CHF 54.05 Restbetrag exkl. MWST 50.00 MWST 8.1% auf 50.00 4.05',
  );
});

test('an unsigned quote has a line for a signature on paper', async () => {
  expect(await renderText({ kind: 'quote' })).toContain('Datum · Unterschrift');
});

test.each(['quote', 'invoice'])('the greeting follows the closing text of a %s', async (kind) => {
  expect(await renderText({ kind, closingText: 'Besten Dank.' })).toMatch(
    /Besten Dank\.\s+Freundliche Grüsse\s+Malerei Aebi GmbH/,
  );
});

test('a closing text with its own greeting gets no second one', async () => {
  const closingText = 'Beste Grüsse\nMalerei Aebi GmbH';
  expect(await renderText({ closingText })).not.toContain('Freundliche Grüsse');
});

test('the greeting does not move the slip of six lines to a second page', async () => {
  const lines = Array.from({ length: 6 }, () => buildLine({ unitPrice: '123' }));
  const texts = { title: 'Wohnung', openingText: 'Guten Tag.', closingText: 'Besten Dank.' };
  expect(await readPdfPages(await renderDocument({ ...texts, lines }))).toHaveLength(1);
});
