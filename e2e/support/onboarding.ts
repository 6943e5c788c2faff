import { QR_IBAN } from '@craftsman/domain/test/record-builders';
import type { Page } from '@playwright/test';
import { fillFields, pressControl } from './actions';

/** Starts on the welcome screen and ends on the agenda. */
export async function completeOnboarding(page: Page, companyName = 'Malerei Aebi GmbH') {
  await pressControl(page, 'Set up my company');
  await fillFields(page, {
    'Company name': companyName,
    Street: 'Gerbergasse',
    'No.': '9',
    Postcode: '3011',
    Town: 'Bern',
  });
  await pressControl(page, 'Continue');
  await fillFields(page, { 'QR-IBAN': QR_IBAN });
  await pressControl(page, 'Continue');
  await fillFields(page, { 'VAT number': 'CHE-106.017.086' });
  await pressControl(page, 'Finish');
  await page.getByRole('navigation').waitFor();
}
