import { readdirSync } from 'node:fs';
import { buildPayment, buildStatement } from '@craftsman/paperwork/test/build-statement';
import { createEmail } from '@craftsman/server/test/sign-in-by-mail';
import { chooseFiles, fillFields, getField, pressControl } from './support/actions';
import { findAxeViolations, installAxe } from './support/axe';
import { chooseStatement, seedInvoice } from './support/bookkeeping';
import { expect, test } from './support/fixtures';
import { readSignInMail } from './support/mailbox';
import { navigateInApp, trackTransactions, waitUntilIdle } from './support/navigation';
import { openSampleApp } from './support/sample-app';
import { COMPANY_SCREENS, DIALOGS, ONBOARDING_SCREENS, PHONE_DIALOGS } from './support/screens';
import { collectProblems } from './support/visit-screens';

function listRoutes() {
  return readdirSync(new URL('../apps/app/src/app', import.meta.url), { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace('.tsx', '').split(/[\\/]/))
    .map((segments) => segments.filter((segment) => !['(main)', 'index'].includes(segment)))
    .map((segments) => `/${segments.join('/')}`);
}

async function expectNoViolations(page) {
  await waitUntilIdle(page);
  expect.soft(await findAxeViolations(page)).toEqual([]);
}

test.beforeEach(async ({ page, isMobile }) => {
  await installAxe(page);
  // Each screen is thereby checked at both widths and in both colour schemes, in two visits.
  await page.emulateMedia({ colorScheme: isMobile ? 'light' : 'dark' });
});

test('every route is among the checked screens @desktop', () => {
  const screens = [...ONBOARDING_SCREENS, ...COMPANY_SCREENS];
  expect(new Set(screens.map(({ route }) => route.split('?')[0]))).toEqual(new Set(listRoutes()));
});

test('the screens and dialogs meet WCAG 2.2 AA', async ({ page, isMobile }) => {
  test.slow();
  const app = await openSampleApp(page);
  const screens = [...COMPANY_SCREENS, ...DIALOGS, ...(isMobile ? PHONE_DIALOGS : [])];
  expect(await collectProblems(app, screens, () => findAxeViolations(page))).toEqual([]);
});

test('the screens without a company meet WCAG 2.2 AA', async ({ page }) => {
  await trackTransactions(page);
  await page.goto('/onboarding/company');
  // The VAT step opens only after the company step.
  await fillFields(page, { 'Company name': 'Malerei Aebi', Postcode: '3011', Town: 'Bern' });
  await pressControl(page, 'Continue');
  await page.waitForURL('/onboarding/bank');
  const findViolations = () => findAxeViolations(page);
  expect(await collectProblems({ page }, ONBOARDING_SCREENS, findViolations)).toEqual([]);
});

test('the later steps of forms, imports and sign-in meet WCAG 2.2 AA', async ({ page }) => {
  await trackTransactions(page);
  await seedInvoice(page);

  await page.goto('/customers/new');
  await pressControl(page, 'Save');
  await page.getByRole('alert').first().waitFor();
  await expectNoViolations(page);

  await navigateInApp(page, '/money/bank');
  await chooseStatement(page, buildStatement([buildPayment({ id: 'T1', name: 'MUELLER' })]));
  await page.getByText('MUELLER').waitFor();
  await expectNoViolations(page);

  await navigateInApp(page, '/settings/import');
  const file = { name: 'Kunden.csv', mimeType: 'text/csv', buffer: Buffer.from('Name\nJörg Näf') };
  await chooseFiles(page, () => pressControl(page, 'Choose file'), [file]);
  await page.getByText('Jörg Näf').waitFor();
  await expectNoViolations(page);

  const email = createEmail();
  await navigateInApp(page, '/sign-in?mode=code');
  await fillFields(page, { 'E-mail': email });
  await pressControl(page, 'Send code');
  await getField(page, 'Code').waitFor();
  await expectNoViolations(page);

  await fillFields(page, { Code: (await readSignInMail(email)).code });
  await pressControl(page, 'Continue');
  await page.getByText('Add to the account').waitFor();
  await expectNoViolations(page);

  await pressControl(page, 'Add to the account');
  await page.getByRole('navigation').waitFor();
  await navigateInApp(page, '/settings/account');
  await page.getByText('This device', { exact: true }).waitFor();
  await expectNoViolations(page);
});
