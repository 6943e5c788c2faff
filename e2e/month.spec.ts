import { createEmail } from '@craftsman/server/test/sign-in-by-mail';
import * as billing from './month/billing';
import * as closing from './month/closing';
import { runOffline, setDayOfMonth } from './month/devices';
import * as quoting from './month/quoting';
import * as setup from './month/setup';
import * as siteWork from './month/site-work';
import { twoDeviceTest as test } from './support/fixtures';

test.use({ locale: 'de-CH' });

test('a month of a painting firm, on a phone and in the office @phone', async ({
  page: phone,
  office,
}) => {
  test.slow();
  const email = createEmail();
  const runStep = (day, title, runActions) =>
    test.step(`${day} March: ${title}`, async () => {
      await setDayOfMonth([phone, office], day);
      return runActions();
    });

  await runStep(3, 'onboarding', () => setup.setUpCompany(office));
  await runStep(3, 'import', () => setup.importLists(office));
  await runStep(3, 'team', () => setup.addWorkers(office));
  await runStep(3, 'account', () => setup.createAccount(office, email));
  await runStep(3, 'sign-in on the phone', () => setup.signIn(phone, email));
  await runStep(3, 'enquiry', () => quoting.planSiteVisit(office));

  await runStep(4, 'site visit and take-off', async () => {
    await quoting.openPlan(phone);
    await runOffline(phone, () => quoting.measureRooms(phone));
  });
  await runStep(5, 'quote', () => quoting.completeQuote(office));
  await runStep(6, 'signature', async () => {
    await quoting.openQuote(phone);
    await runOffline(phone, () => quoting.signQuote(phone));
  });
  const onAccountSlip = await runStep(6, 'on-account invoice', () =>
    billing.invoiceOnAccount(office),
  );

  await runStep(10, 'planning', async () => {
    await siteWork.planJob(office);
    await siteWork.waitForJob(phone);
  });
  await runOffline(phone, async () => {
    await runStep(10, 'first report', () => siteWork.reportFirstDay(phone));
    await runStep(11, 'photos', () => siteWork.documentDefect(phone));
    await runStep(11, 'report like the last one', () => siteWork.repeatReport(phone));
    await runStep(12, 'receipt', () => siteWork.bookReceipt(phone));
    await runStep(12, 'extra work', () => siteWork.reportExtraWork(phone));
  });

  await runStep(14, 'bank statement', () => billing.bookOnAccountPayment(office, onAccountSlip));
  const finalSlip = await runStep(14, 'final invoice', () => billing.invoiceRemainder(office));
  await runStep(31, 'part payment and a debit', () => billing.bookPartPayment(office, finalSlip));
  await runStep(31, 'reminder', () => billing.remindCustomer(phone, finalSlip));

  await runStep(31, 'project figures', () => closing.completeProject(phone));
  await runStep(31, 'hours sheet', () => closing.checkHours(office));
  await runStep(31, 'VAT', () => closing.checkVat(office));
  await runStep(31, 'backup', () => closing.createBackup(office));
});
