import { unzipFiles } from '@craftsman/paperwork/imports/unzip';
import { buildPayment, buildStatement } from '@craftsman/paperwork/test/build-statement';
import { extractPdfText } from '@craftsman/paperwork/test/read-pdf';
import { createSolidImage } from '@craftsman/paperwork/test/render-pdf';
import { issueInvoice } from '../apps/app/test/bookkeeping-helpers';
import {
  captureDownload,
  chooseFiles,
  fillFields,
  getControl,
  getField,
  pressControl,
} from './support/actions';
import { chooseStatement, expectAmount, pressInDialogs, seedInvoice } from './support/bookkeeping';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

const STATEMENT = buildStatement([
  buildPayment({ id: 'T1', amount: '1081.00', name: 'MUELLER REGULA' }),
  buildPayment({
    id: 'T2',
    amount: '54.05',
    name: 'Garage Zbinden',
    direction: 'DBIT',
    party: 'Cdtr',
  }),
]);

test('a receipt is booked on a project @phone', async ({ page }) => {
  const { project } = await seedDevice(page, insertMinimalFirm);
  await page.goto(`/ledger/new?projectId=${project.id}`);
  const photo = { name: 'kasse.png', mimeType: 'image/png', buffer: createSolidImage('white') };
  await chooseFiles(page, () => pressControl(page, 'File'), [photo]);
  await expect(getControl(page, /kasse\.png/)).toBeVisible();
  await fillFields(page, { 'Amount incl. VAT': '108,10', Supplier: 'Farben AG' });
  await pressControl(page, 'Save');
  await pressControl(page, /Farben AG/);
  await expect(getControl(page, /kasse\.png/)).toBeVisible();

  await page.goto(`/projects/${project.id}`);
  await expectAmount(page, 'Spent', '100.00');
});

test('a suggestion and a debit of a statement reach the ledger @desktop', async ({ page }) => {
  await seedInvoice(page);
  await page.goto('/money/bank');
  await chooseStatement(page, STATEMENT);
  await pressControl(page, /MUELLER/);
  await pressControl(page.getByRole('dialog'), /Regula Müller/);
  await pressControl(page, /Garage Zbinden/);
  await getField(page, 'Category').selectOption('Vehicle');
  await pressInDialogs(page, 'Book as expense');
  await pressControl(page, 'Book (2)');
  await pressControl(page.getByRole('main'), 'Ledger');
  await expect(getControl(page, /CHF/)).toHaveText([/Garage Zbinden/, /Bank payment/]);

  await pressControl(page, 'Filter');
  await getField(page, 'Category').selectOption('Vehicle');
  await pressInDialogs(page, 'Done');
  await expect(getControl(page, /CHF/)).toHaveText([/Garage Zbinden/]);
});

test('a cut-off statement is named @phone', async ({ page }) => {
  await seedInvoice(page);
  await page.goto('/money/bank');
  await chooseStatement(page, STATEMENT.slice(0, -40));
  await expect(page.getByRole('alert')).toContainText('camt.xml is cut off');
});

test('the archive for the accountant has the tables and the invoice PDF @desktop', async ({
  page,
}) => {
  const { number } = await seedInvoice(page);
  await page.goto('/summary');
  const summary = await captureDownload(page, () => pressControl(page, /^Summary/));
  const archive = await captureDownload(page, () => pressControl(page, /^For the accountant/));
  const files = unzipFiles(archive.bytes, () => true).value;
  expect(Buffer.from(files['Summary.csv'])).toEqual(summary.bytes);
  expect(await extractPdfText(files[`Invoices/${number} Regula Müller.pdf`])).toContain(number);
});

test('a change of the VAT method leaves last year as it was', async ({ page }) => {
  const lastYearDate = `${new Date().getFullYear() - 1}-06-15`;
  await seedDevice(page, async (store) => {
    await insertMinimalFirm(store);
    await issueInvoice(store, { date: lastYearDate });
  });
  await page.goto('/settings/vat');
  await getField(page, 'VAT method').selectOption('On payment');
  await expect(getField(page, 'Applies from')).toBeVisible();
  await pressControl(page, 'Save');
  await expect(page.getByText(/^Until .*On invoicing/)).toBeVisible();

  await page.goto(`/summary?mode=year&startDate=${lastYearDate}`);
  await expectAmount(page, 'VAT owed', '81.00');
});
