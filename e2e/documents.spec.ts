import { buildLine } from '@craftsman/domain/test/record-builders';
import { loadTranslator } from '@craftsman/i18n/translator';
import { createDraft } from '../apps/app/src/data/documents/drafts';
import { issueDocument, signDocument } from '../apps/app/src/data/documents/issue-document';
import { buildSignatureInput } from '../apps/app/test/signature-builders';
import {
  fillFields,
  getControl,
  getField,
  goOffline,
  pressControl,
  setInterfaceLanguage,
} from './support/actions';
import { addLine, getValueRow, insertFirmWithDraft } from './support/documents';
import { expect, offlineTest, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

async function insertTwoInvoices(store) {
  const { customer } = await insertMinimalFirm(store);
  const contents = [
    { title: 'Küche', date: '2020-03-02', lines: [buildLine({ unitPrice: '90' })] },
    { title: 'Bad', lines: [buildLine({ unitPrice: '1000' })] },
  ];
  for (const content of contents) {
    const draft = await createDraft(store, {
      kind: 'invoice',
      customerId: customer.id,
      ...content,
    });
    await issueDocument(store, draft.id);
  }
  return customer;
}

offlineTest('acceptance 2: totals follow the formula and round to 0.05', async ({ page }) => {
  await seedDevice(page, insertMinimalFirm);
  await goOffline(page, '/quotes/new');
  await addLine(page, {
    Description: 'Wände',
    Quantity: '12,5',
    Price: '48.50',
    'Discount %': '10',
  });
  await addLine(page, { Description: 'Regie', Quantity: '3', Price: '95.–' });
  await fillFields(page, { 'Overall discount %': '5' });

  await expect(getValueRow(page, 'Subtotal')).toContainText('830.63');
  await expect(getValueRow(page, 'VAT 8.1% on 789.10')).toContainText('63.92');
  await expect(getValueRow(page, 'Rounding')).toContainText('-0.02');
  await expect(getValueRow(page, 'Total')).toContainText('CHF 853.00');
});

offlineTest(
  'acceptance 3: a signed quote is locked and converts to a draft invoice',
  async ({ page, isMobile }) => {
    const lines = [buildLine({ qty: '4' }), buildLine({ description: 'Decke streichen' })];
    const quote = await seedDevice(page, async (store) =>
      signDocument(store, (await insertFirmWithDraft(store, { lines })).id, buildSignatureInput()),
    );
    await goOffline(page, `/quotes/${quote.id}?mode=edit`);
    await page.getByText('Wände streichen').first().click();
    await expect(page.getByText('This quote is signed and locked.')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);

    await pressControl(page, 'Create invoice');
    await expect(page.getByRole('heading', { name: 'Invoice', exact: true })).toBeVisible();
    await expect(page.getByText('Draft', { exact: true }).first()).toBeVisible();
    await expect(getValueRow(page, 'Total')).toContainText('CHF 540.50');
    const descriptions = isMobile
      ? getControl(page, /streichen .* ×/)
      : getField(page, 'Description');
    await expect(descriptions).toContainText(['Wände streichen', 'Decke streichen']);
  },
);

offlineTest('acceptance 11: the editor is mirrored in Arabic', async ({ page }) => {
  const { t } = await loadTranslator('ar');
  const quote = await seedDevice(page, insertFirmWithDraft);
  await setInterfaceLanguage(page, 'ar');
  await goOffline(page, `/quotes/${quote.id}`);
  const getLeft = async (locator) => (await locator.boundingBox()).x;
  const totalRow = getValueRow(page, t('fields.total'));

  expect(await getLeft(getControl(page, t('common.back')))).toBeGreaterThan(
    await getLeft(getControl(page, t('common.moreActions'))),
  );
  expect(await getLeft(totalRow.getByText(t('fields.total')))).toBeGreaterThan(
    await getLeft(totalRow.getByText('108.10')),
  );
});

test('signing requires a stroke and a name @phone', async ({ page }) => {
  const quote = await seedDevice(page, insertFirmWithDraft);
  await page.goto(`/quotes/${quote.id}`);
  await pressControl(page, 'Sign');
  await fillFields(page, { 'Vor- und Nachname': ' ' });
  await page.getByRole('img', { name: 'Unterschrift' }).tap();
  await pressControl(page, 'Unterschrift bestätigen');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText([
    'Namen',
    'weissen Feld',
  ]);
});

test('the invoice table keeps its order after Back @desktop', async ({ page }) => {
  await seedDevice(page, insertTwoInvoices);
  await page.goto('/invoices');
  const rows = page.getByRole('row').filter({ hasText: 'Regula Müller' });
  await expect(rows).toContainText(['Bad', 'Küche']);
  await pressControl(page, 'Total');
  await expect(rows).toContainText(['Küche', 'Bad']);
  await rows.first().click();
  await page.getByRole('heading', { name: 'Invoice R-2020-0001' }).waitFor();
  await page.goBack();
  await expect(rows).toContainText(['Küche', 'Bad']);
});

test('the invoice list filters overdue invoices @phone', async ({ page }) => {
  await seedDevice(page, insertTwoInvoices);
  await page.goto('/invoices');
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(getControl(page, /Regula Müller/)).toHaveText([/Küche.*Overdue/]);
});

test('deleting a customer is refused with the count of invoices @desktop', async ({ page }) => {
  const customer = await seedDevice(page, insertTwoInvoices);
  await page.goto(`/customers/${customer.id}`);
  await pressControl(page, 'Delete');
  await expect(page.getByRole('alert')).toContainText('This customer has 2 invoices');
});
