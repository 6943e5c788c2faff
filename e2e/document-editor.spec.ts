import { buildLine } from '@craftsman/domain/test/record-builders';
import { fillFields, getControl, getField, pressControl } from './support/actions';
import { addLine, getValueRow, insertFirmWithDraft } from './support/documents';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

async function openDraft(page, content = {}) {
  const quote = await seedDevice(page, (store) => insertFirmWithDraft(store, content));
  await page.goto(`/quotes/${quote.id}`);
}

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('a 120% discount is marked, survives a reload and blocks issuing', async ({
  page,
  isMobile,
}) => {
  await openDraft(page, { lines: [] });
  await addLine(page, { Description: 'Türe', Price: '240', 'Discount %': '120' });
  await page.reload();
  await pressControl(page, 'Export');
  await expect(page.getByRole('alert').filter({ hasText: 'A number is not valid' })).toBeVisible();
  await expect(page).toHaveURL(/quotes/);

  if (isMobile) await pressControl(page, /Türe/);
  await expect(getField(page, 'Discount %')).toHaveValue('120');
  await expect(getField(page, 'Discount %')).toHaveAccessibleDescription(
    'Enter a number from 0 to 100.',
  );
});

test('a long description with markup and emoji survives a full disk and a reload @desktop', async ({
  page,
}) => {
  const description = '<script>alert(1)</script> 🎨 Wände streichen\n'.repeat(200);
  await openDraft(page);
  await getField(page, 'Description').waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await fillFields(page, { Description: description });
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await page.reload();
  await expect(getField(page, 'Description')).toHaveValue(description);
});

test('an invoice is written by keyboard alone @desktop', async ({ page }) => {
  await seedDevice(page, async (store) => {
    await insertMinimalFirm(store);
    await store.insert('catalogItems', {
      name: 'Grundierung',
      articleNo: '',
      unit: 'm2',
      unitPrice: '6.8',
      vatRate: '8.1',
    });
  });
  await page.goto('/invoices/new');
  await getControl(page, /^Customer:/).press('Enter');
  await getControl(page, /Regula Müller/).waitFor();
  await pressKeys(page, 'Enter');
  await expect(getControl(page, 'Customer: Regula Müller')).toBeFocused();

  await pressKeys(page, 'Tab', 'Tab', 'Tab', 'Enter', ...'grund');
  await page.getByRole('option', { name: /Grundierung/ }).waitFor();
  await pressKeys(page, 'ArrowDown', 'Enter', ...'10', 'Enter');
  await pressKeys(page, ...'Regie', 'Tab', ...'0,75', 'Tab', 'h', 'Tab', ...'88,40');
  await pressKeys(page, 'Alt+ArrowUp', 'Enter', 'Backspace');

  await expect(getField(page, 'Description')).toHaveText(['Regie', 'Grundierung']);
  await expect(getValueRow(page, 'Subtotal')).toContainText('134.30');
});

test('rows from a spreadsheet become lines @desktop', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-write']);
  await openDraft(page, { lines: [] });
  await pressControl(page, 'New line');
  await page.evaluate(() =>
    navigator.clipboard.writeText('Wände\t40\tm2\t18.50\nTüre\t2\tStk\t240.–\n'),
  );
  await pressKeys(page, 'ControlOrMeta+v');
  await expect(getField(page, 'Description')).toHaveText(['Wände', 'Türe']);
  await expect(getValueRow(page, 'Subtotal')).toContainText('1’220.00');
});

test('lines can be reordered @phone', async ({ page }) => {
  await openDraft(page, { lines: [buildLine(), buildLine({ description: 'Decke' })] });
  await pressControl(page, 'Reorder');
  await getControl(page, 'Move down').first().click();
  await pressControl(page, 'Done');
  await expect(getControl(page, /×/)).toContainText(['Decke', 'Wände']);
});

test('deleting a line can be undone @phone', async ({ page }) => {
  await openDraft(page);
  await pressControl(page, /^Wände streichen/);
  await pressControl(page, 'Delete');
  await expect(getValueRow(page, 'Total')).toContainText('CHF 0.00');
  await pressControl(page, 'Undo');
  await expect(getValueRow(page, 'Total')).toContainText('CHF 108.10');
});

test('deleting a duplicate returns to the original @phone', async ({ page }) => {
  await openDraft(page);
  const originalUrl = page.url();
  await pressControl(page, 'More actions');
  await pressControl(page, 'Duplicate');
  await expect(page).not.toHaveURL(originalUrl);
  await pressControl(page, 'More actions');
  await pressControl(page, 'Delete');
  await expect(page).toHaveURL(originalUrl);
});

test('a new line is kept if its sheet is closed without a pause after typing @phone', async ({
  page,
}) => {
  await page.clock.install();
  await openDraft(page, { lines: [] });
  await pressControl(page, 'New line');
  await page.clock.pauseAt(Date.now() + 60_000);
  await fillFields(page, { Description: 'Türe' });
  await pressControl(page, 'Done');
  await page.clock.resume();
  await expect(getControl(page, /^Türe/)).toBeVisible();
});
