import { QR_IBAN } from '@craftsman/domain/test/record-builders';
import { chooseFiles, fillFields, getField, pressControl } from './support/actions';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';

function chooseLogo(page, file) {
  return chooseFiles(page, () => pressControl(page, 'Choose logo'), [file]);
}

test('onboarding stores the company @desktop', async ({ page }) => {
  await page.goto('/');
  await completeOnboarding(page);
  await page.goto('/settings/bank');
  await expect(getField(page, 'QR-IBAN')).toHaveValue('CH44 3199 9123 0008 8901 2');
});

test('a German company starts with EUR and German VAT rates @phone', async ({ page }) => {
  await page.goto('/onboarding/company');
  await fillFields(page, { 'Company name': 'Maler Kunz', Postcode: '79539', Town: 'Lörrach' });
  await getField(page, 'Country').selectOption('DE');
  await pressControl(page, 'Continue');
  await expect(page.getByRole('radio', { name: 'EUR' })).toBeChecked();
  await pressControl(page, 'Continue');
  await expect(getField(page, 'Default rate')).toHaveValue('19');
});

test('an IBAN is checked as it is typed @phone', async ({ page }) => {
  await page.goto('/onboarding/bank');
  const ibanField = getField(page, 'IBAN');
  await ibanField.fill('CH58 0079 1123 0008 8901 3');
  await expect(ibanField).toHaveAccessibleDescription(/not valid/);
  await ibanField.fill(QR_IBAN);
  await expect(ibanField).toHaveAccessibleDescription(/This is a QR-IBAN/);
  await ibanField.fill('ch58 0079 1123 0008 8901 2');
  await expect(ibanField).toHaveAccessibleDescription(/This number is valid/);
});

test('typed text survives a reload @phone', async ({ page }) => {
  await page.goto('/onboarding/company');
  await fillFields(page, { 'Company name': 'Gipserei Rossi' });
  await page.reload();
  await expect(getField(page, 'Company name')).toHaveValue('Gipserei Rossi');
});

test('a broken logo gets a message at its field @desktop', async ({ page }) => {
  await page.goto('/onboarding/company');
  await chooseLogo(page, {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByRole('alert')).toContainText('logo.png is damaged');
});

test('a huge SVG logo is rasterised to the logo size @desktop', async ({ page }) => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="40000" height="10000"><script>console.error("executed")</script><rect width="40000" height="10000"/></svg>';
  await page.goto('/onboarding/company');
  await chooseLogo(page, { name: 'logo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) });
  await expect(page.getByRole('img', { name: 'Logo' })).toHaveJSProperty('naturalWidth', 800);
});
