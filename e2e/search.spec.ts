import {
  buildCustomerFields,
  buildLine,
  buildProjectFields,
} from '@craftsman/domain/test/record-builders';
import { createDraft } from '../apps/app/src/data/documents/drafts';
import { issueDocument } from '../apps/app/src/data/documents/issue-document';
import { getControl, getField, pressControl } from './support/actions';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

test('opens a result by keyboard alone, from inside a form @desktop', async ({ page }) => {
  const { project } = await seedDevice(page, insertMinimalFirm);
  await page.goto('/customers/new');
  await getField(page, 'Name').press('Control+k');
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('lindenweg');
  await expect(page.getByRole('dialog').getByRole('link')).toHaveCount(2);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`/projects/${project.id}`);
});

test('finds an invoice by its amount, and returns to the results @phone', async ({ page }) => {
  const invoice = await seedDevice(page, async (store) => {
    const { project } = await insertMinimalFirm(store);
    const lines = [buildLine({ unitPrice: '1142' })];
    const draft = await createDraft(store, { kind: 'invoice', projectId: project.id, lines });
    return issueDocument(store, draft.id);
  });
  await page.goto('/projects');
  await pressControl(page, 'Search everything');
  await page.getByRole('searchbox').pressSequentially("1'234.50");
  await pressControl(page, new RegExp(invoice.number));
  await expect(page).toHaveURL(`/invoices/${invoice.id}`);
  await page.goBack();
  await expect(getControl(page, new RegExp(invoice.number))).toBeVisible();
});

test('the arrow keys reach a result below the visible ones @desktop', async ({ page }) => {
  await seedDevice(page, async (store) => {
    await insertMinimalFirm(store);
    for (let index = 0; index < 6; index += 1) {
      const { id } = await store.insert('customers', buildCustomerFields());
      await store.insert('projects', buildProjectFields({ customerId: id }));
    }
  });
  await page.goto('/search?query=regula');
  await expect(page.getByRole('main').getByRole('heading', { name: 'Agenda' })).toBeAttached();
  await page.getByRole('searchbox').press('ArrowUp');

  await expect(getControl(page, 'Search').last()).toBeInViewport();
});
