import type { Page } from '@playwright/test';
import { issueInvoice } from '../../apps/app/test/bookkeeping-helpers';
import { chooseFiles, fillFields, pressControl } from './actions';
import { expect } from './fixtures';
import { insertMinimalFirm, seedDevice } from './seed-device';

/** Seeds the minimal firm with a sent invoice of CHF 1081.00. */
export function seedInvoice(page: Page) {
  return seedDevice(page, async (store) => {
    await insertMinimalFirm(store);
    return issueInvoice(store);
  });
}

/** Matches `amount`, whatever its thousands separator is. */
function createAmountPattern(amount: string) {
  return new RegExp(`(?<![-\\d])${amount.replace(/\B(?=\d{3}\.)/, '\\D?')}(?!\\d)`);
}

export function expectAmount(page: Page, label: string, amount: string) {
  const row = page.getByRole('group', { name: label, exact: true }).first();
  return expect(row).toContainText(createAmountPattern(amount));
}

/** Presses each of `names` in the dialog that is open at that moment. */
export async function pressInDialogs(page: Page, ...names: string[]) {
  for (const name of names) {
    const dialog = page.getByRole('dialog').last();
    await dialog
      .getByRole('button', { name, exact: true })
      .or(page.getByRole('menuitem', { name, exact: true }))
      .click();
  }
}

/** Opens the sheet behind the button `name`, fills it in and submits it. */
export async function submitSheet(
  page: Page,
  name: string,
  textsByLabel = {},
  submitLabel = 'Save',
) {
  await pressControl(page, name);
  await fillFields(page.getByRole('dialog'), textsByLabel);
  await pressInDialogs(page, submitLabel);
}

export function chooseStatement(page: Page, xml: string) {
  const file = { name: 'camt.xml', mimeType: 'text/xml', buffer: Buffer.from(xml) };
  return chooseFiles(page, () => pressControl(page, 'Choose statement'), [file]);
}
