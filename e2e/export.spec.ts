import { isCreditorReference, isQrReference } from '@craftsman/domain/qr-bill/reference';
import { buildLine, ORDINARY_IBAN, QR_IBAN } from '@craftsman/domain/test/record-builders';
import { listCjkSlices } from '@craftsman/paperwork/pdf/engine/fonts';
import {
  decodePdfQrCode,
  decodeQrCode,
  extractPdfText,
  readPdfPages,
} from '@craftsman/paperwork/test/read-pdf';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createDraft } from '../apps/app/src/data/documents/drafts';
import {
  captureDownload,
  fillFields,
  getControl,
  goOffline,
  pressControl,
} from './support/actions';
import { expect, offlineTest, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

/** Returns the path of the export screen of a draft invoice over CHF 108.10. */
function seedInvoice(page: Page, { company = {}, customer = {}, line = {} } = {}) {
  return seedDevice(page, async (store) => {
    const firm = await insertMinimalFirm(store, company);
    await store.update('customers', firm.customer.id, customer);
    const invoice = await createDraft(store, {
      kind: 'invoice',
      projectId: firm.project.id,
      workStartDate: '2027-01-04',
      lines: [buildLine(line)],
    });
    return `/export/${invoice.id}`;
  });
}

function downloadPdf(page: Page) {
  return captureDownload(page, () => pressControl(page, 'Download PDF'));
}

offlineTest('acceptance 4: the QR slip decodes with a valid QR reference', async ({ page }) => {
  await goOffline(page, await seedInvoice(page));
  await expect(page.getByRole('document').locator('canvas').first()).toBeVisible();
  const { name, bytes } = await downloadPdf(page);

  expect(name).toMatch(/^Rechnung R-\d{4}-0001 Regula Müller\.pdf$/);
  expect(await extractPdfText(bytes)).toMatch(/^Malerei Aebi GmbH.*Empfangsschein.*Zahlteil/);
  const payload = await decodePdfQrCode(bytes);
  expect([payload[3], payload[18], payload[27]]).toEqual([QR_IBAN, '108.10', 'QRR']);
  expect(isQrReference(payload[28])).toBe(true);
});

offlineTest('acceptance 5: without an IBAN only the plain PDF is offered', async ({ page }) => {
  await goOffline(page, await seedInvoice(page, { company: { qrIban: '' } }));

  await expect(page.getByRole('radio', { name: 'With QR slip' })).toBeDisabled();
  await expect(getControl(page, /IBAN.*The QR slip needs this/)).toBeVisible();
  const text = await extractPdfText((await downloadPdf(page)).bytes);
  expect(text).toContain('Total CHF 108.10');
  expect(text).not.toContain('Zahlteil');
});

offlineTest('acceptance 11: an Arabic PDF is mirrored, and its slip is not', async ({ page }) => {
  await goOffline(
    page,
    await seedInvoice(page, { customer: { language: 'ar' }, line: { description: 'دهان السقف' } }),
  );
  const [{ items }] = await readPdfPages((await downloadPdf(page)).bytes);
  const findLeft = (text: string) => items.find((item) => item.text.includes(text)).left;

  expect(findLeft('دهان')).toBeGreaterThan(findLeft('السقف'));
  expect(findLeft('دهان')).toBeGreaterThan(findLeft('100.00'));
  expect(findLeft('Receipt')).toBeLessThan(findLeft('Payment'));
});

test('a reason links to the field that enables the slip', { tag: '@desktop' }, async ({ page }) => {
  await page.goto(await seedInvoice(page, { company: { qrIban: '' } }));
  await pressControl(page, /IBAN.*The QR slip needs this/);
  await fillFields(page, { IBAN: ORDINARY_IBAN });
  await pressControl(page, 'Save');
  await page.getByText('Saved', { exact: true }).waitFor();
  await page.goBack();
  await page.getByRole('checkbox', { name: 'Leave the amount open' }).click();

  const payload = await decodePdfQrCode((await downloadPdf(page)).bytes);
  expect([payload[18], payload[27]]).toEqual(['', 'SCOR']);
  expect(isCreditorReference(payload[28])).toBe(true);
});

test('the payment code scans from the screen', { tag: '@phone' }, async ({ page }) => {
  await page.goto(await seedInvoice(page));
  await pressControl(page, 'Payment code');
  await expect(page.getByText('Mark as sent')).toBeHidden();

  const screenshot = await page.getByRole('img', { name: /banking app/ }).screenshot();
  const payload = await decodeQrCode(screenshot);
  expect([payload[18], payload[29]]).toEqual(['108.10', expect.stringMatching(/^R-\d{4}-0001/)]);
});

test('printing puts only the invoice on paper', { tag: '@desktop' }, async ({ page }) => {
  await page.goto(await seedInvoice(page));
  // The real dialog would stay open and block `page.pdf`.
  await page.evaluate(() => {
    window.print = () => undefined;
  });
  await pressControl(page, 'Print');
  await page.locator('#printed-pages').waitFor({ state: 'attached' });

  const printout = await page.pdf({ preferCSSPageSize: true });
  expect(await readPdfPages(printout)).toEqual([{ items: [], text: '' }]);
  expect(await decodePdfQrCode(printout)).toContain(QR_IBAN);
});

test('export waits for a logo that has not arrived', { tag: '@phone' }, async ({ page }) => {
  await page.goto(await seedInvoice(page, { company: { logoFileId: randomUUID() } }));

  await expect(page.getByText('has not reached this device yet')).toBeVisible();
  await expect(getControl(page, 'Download PDF')).toBeDisabled();
});

offlineTest(
  "a customer's CJK fonts are cached for offline use",
  { tag: '@desktop' },
  async ({ page }) => {
    const path = await seedInvoice(page, { customer: { language: 'ko', name: '김민준' } });
    await page.goto('/');
    const countCachedFonts = () =>
      page.evaluate(async () => (await (await caches.open('pdf-fonts')).keys()).length);
    await expect.poll(countCachedFonts, { timeout: 60_000 }).toBe(listCjkSlices('ko').length);
    await goOffline(page, path);

    expect(await extractPdfText((await downloadPdf(page)).bytes)).toContain('김민준');
  },
);
