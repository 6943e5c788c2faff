import { listFixtureVersions, readFixture } from '../apps/app/test/stored-formats/fixture-files';
import { getField } from './support/actions';
import { expect, firstVisitTest, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

for (const version of listFixtureVersions()) {
  const versionTest = firstVisitTest.extend({
    storageState: ({ baseURL }, provide) => {
      const indexedDB = JSON.parse(readFixture(version, 'browser.json'));
      return provide({ cookies: [], origins: [{ origin: baseURL, localStorage: [], indexedDB }] });
    },
  });

  versionTest(
    `a browser database of version ${version} lists its invoices @desktop`,
    async ({ page }) => {
      const { records } = JSON.parse(readFixture(version, 'expected.json'));
      const numbers = Object.values(records)
        .filter(({ kind, number }) => kind === 'invoice' && number !== null)
        .map(({ number }) => number);
      await page.goto('/invoices');
      await expect(page.getByText(new RegExp(`^(${numbers.join('|')})$`))).toHaveCount(
        numbers.length,
      );
    },
  );
}

test('unsaved input that version 0.1.0 stored is restored @desktop', async ({ page }) => {
  await seedDevice(page, insertMinimalFirm);
  await page.evaluate(() =>
    localStorage.setItem('draft/craftsman/customers/new', '{"name":"Urs"}'),
  );
  await page.goto('/customers/new');
  await expect(getField(page, 'Name')).toHaveValue('Urs');
});
