import { buildCustomerFields, buildLine } from '@craftsman/domain/test/record-builders';
import { randomUUID } from 'node:crypto';
import { fillFields, getControl, getField, pressControl } from './support/actions';
import { getValueRow, insertFirmWithDraft } from './support/documents';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

const ROW_COUNT = 100;
const NAMES = Array.from({ length: ROW_COUNT }, (_, index) => `Name ${ROW_COUNT + index}`);

/** Turns the mouse wheel over `origin` until `target` is in the viewport. */
async function scrollUntilVisible(origin, target) {
  await origin.hover();
  await expect(async () => {
    await origin.page().mouse.wheel(0, 400);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test.describe('a list of 100 customers', () => {
  const getRow = (page, index) => page.getByRole('link', { name: NAMES[index] });

  test.beforeEach(({ page }) =>
    seedDevice(page, async (store) => {
      await insertMinimalFirm(store);
      for (const name of NAMES) await store.insert('customers', buildCustomerFields({ name }));
    }),
  );

  test('keeps its position while a customer is open', { tag: '@phone' }, async ({ page }) => {
    await page.goto('/customers');
    const lastRow = getRow(page, ROW_COUNT - 1);
    await scrollUntilVisible(getRow(page, 0), lastRow);
    await lastRow.click();
    await expect(page.getByRole('heading', { name: NAMES.at(-1) })).toBeVisible();
    await page.goBack();
    await expect(lastRow).toBeInViewport();
  });

  test(
    'lets the Tab key reach rows outside the viewport',
    { tag: '@desktop' },
    async ({ page }) => {
      await page.goto('/customers');
      await getRow(page, 0).focus();
      for (let index = 0; index < 30; index += 1) await page.keyboard.press('Tab');
      await expect(getRow(page, 30)).toBeFocused();
    },
  );

  test('follows the arrow keys in a picker', { tag: '@desktop' }, async ({ page }) => {
    await page.goto('/projects/new');
    await pressControl(page.getByRole('main'), /^Customer/);
    await expect(getControl(page, new RegExp(NAMES[0]))).toBeVisible();
    for (let index = 0; index < 20; index += 1) await page.keyboard.press('ArrowDown');
    await expect(getControl(page, new RegExp(NAMES[20]))).toBeInViewport();
  });
});

test.describe('a table of 100 lines', { tag: '@desktop' }, () => {
  test.beforeEach(async ({ page }) => {
    const lines = NAMES.map((description) => buildLine({ id: randomUUID(), description }));
    const { id } = await seedDevice(page, (store) => insertFirmWithDraft(store, { lines }));
    await page.goto(`/quotes/${id}`);
  });

  test('makes a line editable when it scrolls into view', async ({ page }) => {
    await scrollUntilVisible(getField(page, 'Quantity').first(), getControl(page, 'New line'));
    await fillFields(page.getByRole('row').last(), { Quantity: '2' });
    await expect(getValueRow(page, 'Subtotal')).toContainText('10’100.00');
  });

  test('keeps the focus in a line that is scrolled out of view', async ({ page }) => {
    const quantity = getField(page, 'Quantity').first();
    await quantity.fill('7');
    await scrollUntilVisible(quantity, getControl(page, 'New line'));
    await page.keyboard.type('5');
    await expect(quantity).toHaveValue('75');
  });

  test("shows a line that the browser's search finds", async ({ page }) => {
    await getField(page, 'Quantity').first().hover();
    // Unlike the browser's search bar, `window.find` does not scroll to the match.
    const matchTop = await page.evaluate((text) => {
      window.find(text);
      return getSelection().getRangeAt(0).getBoundingClientRect().top;
    }, NAMES[70]);
    await page.mouse.wheel(0, matchTop - page.viewportSize().height / 2);
    await expect(page.getByRole('textbox').filter({ hasText: NAMES[70] })).toBeInViewport();
  });
});
