import { fillFields, getControl, getField, pressControl } from './support/actions';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

test.beforeEach(async ({ page }) => {
  await seedDevice(page, insertMinimalFirm);
  await page.goto('/catalog');
  await pressControl(page, 'New item');
});

test('an item is added, edited and deleted @desktop', async ({ page }) => {
  await fillFields(page, { Description: 'Grundierung', Price: '6,50' });
  await pressControl(page, 'Save');
  await pressControl(page, 'Grundierung 6.50 / m²');
  await fillFields(page, { Price: 'CHF 7.–' });
  await pressControl(page, 'Save');
  await pressControl(page, 'Grundierung 7.00 / m²');
  await pressControl(page, 'Delete');
  await expect(page.getByText('Your catalogue is empty')).toBeVisible();
});

test('an ambiguous price is not guessed @phone', async ({ page }) => {
  await fillFields(page, { Description: 'Gerüst', Price: '1.234' });
  await getControl(page, 'Save').click();
  await expect(getField(page, 'Price')).toHaveAccessibleDescription(/Write 1234 or 1.2340/);
});
