import { listFixtureVersions, readFixture } from '../apps/app/test/stored-formats/fixture-files';
import { expect, firstVisitTest } from './support/fixtures';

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
