import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { insertSampleFirm } from '../apps/app/dev/sample/sample-firm';
import { dumpStore } from '../apps/app/test/backup-helpers';
import { captureDownload, chooseFiles, pressControl } from './support/actions';
import { expect, test } from './support/fixtures';
import { seedDevice } from './support/seed-device';

async function downloadBackup(page: Page) {
  await page.goto('/settings/backup');
  const { bytes } = await captureDownload(page, () => pressControl(page, 'Back up now'));
  await expect(page.getByText('The last backup is from today.')).toBeVisible();
  return bytes;
}

function chooseBackup(page: Page, buffer: Buffer) {
  const file = { name: 'Backup.zip', mimeType: 'application/zip', buffer };
  return chooseFiles(page, () => pressControl(page, 'Choose file'), [file]);
}

/** Reads a backup by its documented format, into the shape that `dumpStore` returns. */
function dumpArchive(bytes: Uint8Array) {
  const dump = { records: {}, contents: {} };
  for (const [path, content] of Object.entries(unzipSync(bytes))) {
    const [directory, name] = path.split(/[/.]/);
    if (directory === 'files') dump.contents[name] = Buffer.from(content).toString('base64');
    if (directory !== 'records') continue;
    for (const line of Buffer.from(content).toString().trim().split('\n')) {
      const record = JSON.parse(line);
      dump.records[record.id] = record;
    }
  }
  return dump;
}

test('restores a whole firm in a fresh profile @desktop', async ({ page, browser, baseURL }) => {
  const expected = await seedDevice(page, async (store) => {
    await insertSampleFirm(store);
    return dumpStore(store);
  });
  const backup = await downloadBackup(page);

  const phone = await browser.newPage({ baseURL, viewport: { width: 390, height: 844 } });
  await phone.goto('/');
  await pressControl(phone, 'Restore a backup');
  await chooseBackup(phone, backup);
  await pressControl(phone, 'Restore now');
  await expect(phone.getByRole('navigation')).toBeVisible();

  expect(dumpArchive(await downloadBackup(phone))).toEqual(expected);
  await phone.close();
});

test('refuses a file that is no backup @phone', async ({ page }) => {
  await page.goto('/restore');
  await chooseBackup(page, Buffer.from('Name;Ort'));
  await expect(page.getByText('This file is damaged or is not a backup.')).toBeVisible();
});
