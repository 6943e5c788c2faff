import { buildDocumentFields } from '@craftsman/domain/test/document-builders';
import { buildRecord } from '@craftsman/domain/test/record-builders';
import { expect, test } from 'vitest';
import { decodePdfQrCode, extractPdfText } from '../../../test/read-pdf';
import { buildLetterhead, renderTemplate } from '../../../test/render-pdf';
import { applyTemplate } from '../layout';
import { createReminderLayout } from './reminder';

const REFERENCE = '210000000003139471430009017';
const invoice = buildRecord(
  'documents',
  buildDocumentFields({
    status: 'sent',
    number: 'R-2027-0001',
    reference: REFERENCE,
    settledAmount: '60.00',
  }),
);

function renderReminder(level, language = 'de') {
  const reminder = { level, date: '2027-02-15', dueDate: '2027-02-25' };
  return renderTemplate(
    createReminderLayout,
    { invoice, reminder },
    buildLetterhead({}, { language }),
  );
}

test('the slip asks for the open amount under the reference of the invoice', async () => {
  const payload = await decodePdfQrCode(await renderReminder(1));
  expect([payload[18], payload[28]]).toEqual(['48.10', REFERENCE]);
});

test('the file name has the number of the invoice', async () => {
  const reminder = { level: 1, date: '2027-02-15', dueDate: '2027-02-25' };
  const layout = await applyTemplate(
    createReminderLayout,
    { invoice, reminder },
    buildLetterhead(),
  );
  expect(layout.fileName).toBe('Zahlungserinnerung R-2027-0001 Regula Müller');
});

test.each([
  [1, 'de', 'Zahlungserinnerung'],
  [2, 'de', '2. Mahnung'],
  [3, 'en', 'Final reminder'],
])('level %i in the language %s is titled %s', async (level, language, title) => {
  expect(await extractPdfText(await renderReminder(level, language))).toContain(title);
});

test('a reminder ends with the greeting and the name of the company', async () => {
  expect(await extractPdfText(await renderReminder(3))).toMatch(
    /gegenstandslos\.\s+Freundliche Grüsse\s+Malerei Aebi GmbH/,
  );
});
