import { buildXlsx } from '@craftsman/paperwork/test/import-files';
import type { Page } from '@playwright/test';
import {
  captureDownload,
  chooseFiles,
  getControl,
  getField,
  pressControl,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

function chooseImportFile(page: Page, name: string, content: string | Uint8Array) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return chooseFiles(page, () => pressControl(page, 'Choose file'), [file]);
}

test.beforeEach(({ page }) => seedDevice(page, insertMinimalFirm));

test('previews, imports and undoes a CSV from Excel @desktop', async ({ page }) => {
  const csv =
    'Name;Strasse;PLZ/Ort;Telefon\r\nJörg Näf;Seeweg 12a;8000 Zürich;\r\nRegula Müller;;;079 1\r\n;;3011 Bern;';
  await page.goto('/settings/import');
  await chooseImportFile(page, 'Kunden.csv', Buffer.from(csv, 'latin1'));
  await expect(page.getByText('Seeweg 12a, 8000 Zürich')).toBeVisible();
  await page.getByRole('radio', { name: 'Changed: 1' }).click();
  await expect(page.getByText(/Phone: .079 1/)).toBeVisible();
  await page.getByRole('radio', { name: 'Errors: 1' }).click();
  await expect(page.getByText('Row 4: 3011 Bern')).toBeVisible();

  await pressControl(page, 'Import now');
  await pressControl(page, 'Show list');
  await expect(page.getByText('Jörg Näf')).toBeVisible();

  await page.goBack();
  await pressControl(page, 'Undo import');
  await pressControl(page, 'Undo');
  await expect(page.getByText('The import was undone.')).toBeVisible();
  await page.goForward();
  await expect(page.getByText('Regula Müller')).toBeVisible();
  await expect(page.getByText('Jörg Näf')).toBeHidden();
});

test('imports vCards @phone', async ({ page }) => {
  await page.goto('/settings/import');
  await chooseImportFile(page, 'Kontakte.vcf', 'BEGIN:VCARD\nVERSION:3.0\nN:Näf;Jörg\nEND:VCARD');
  await pressControl(page, 'Import now');
  await pressControl(page, 'Show list');
  await expect(page.getByText('Jörg Näf')).toBeVisible();
});

test('imports an XLSX with an assigned column, and exports it again @phone', async ({ page }) => {
  const rows = [
    ['Bezeichnung', 'Einheit', 'Gruppe B'],
    ['Wände streichen', 'qm', 18.5],
  ];
  await page.goto('/settings/import?kind=catalogue');
  await chooseImportFile(page, 'Preise.xlsx', buildXlsx({ Preise: rows }));
  await expect(getControl(page, 'Import now')).toBeDisabled();
  await pressControl(page, 'Assign columns');
  await getField(page, 'Gruppe B').selectOption('Price');
  await pressControl(page, 'Done');
  await pressControl(page, 'Import now');
  await expect(page.getByText('Entries imported: 1')).toBeVisible();

  await page.goto('/settings/export');
  const { bytes } = await captureDownload(page, () => pressControl(page, 'Catalogue Save as CSV'));
  expect(bytes.toString()).toContain(';Wände streichen;m2;18.50;8.1');
});
