import { buildCustomerFields } from '@craftsman/domain/test/record-builders';
import { fillFields, getControl, getField, pressControl } from './support/actions';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

test('search ignores case and accents @phone', async ({ page }) => {
  await seedDevice(page, async (store) => {
    await insertMinimalFirm(store);
    await store.insert('customers', buildCustomerFields({ name: 'Beat Zaugg' }));
  });
  await page.goto('/customers');
  await expect(getControl(page, /Zaugg/)).toBeVisible();
  await page.getByRole('searchbox').fill('muller');
  await expect(getControl(page, /Zaugg/)).toBeHidden();
  await expect(getControl(page, /Regula Müller/)).toBeVisible();
});

test('markup and emoji in a name stay text @phone', async ({ page }) => {
  const name = '<script>alert(1)</script> 🎨';
  await seedDevice(page, insertMinimalFirm);
  await page.goto('/customers');
  await pressControl(page, 'New customer');
  await fillFields(page, { Name: name });
  await pressControl(page, 'Save');
  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test('a deletion can be undone @desktop', async ({ page }) => {
  const { customer } = await seedDevice(page, insertMinimalFirm);
  await page.goto(`/customers/${customer.id}`);
  await pressControl(page, 'Delete');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await pressControl(page, 'Undo');
  await expect(getControl(page, /Regula Müller/)).toBeVisible();
});

test('a full disk is reported, and the input survives a reload @desktop', async ({ page }) => {
  await seedDevice(page, insertMinimalFirm);
  await page.goto('/customers/new');
  await fillFields(page, { Name: 'Beat Zaugg' });
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await pressControl(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('storage is full');

  await page.reload();
  await expect(getField(page, 'Name')).toHaveValue('Beat Zaugg');
});
