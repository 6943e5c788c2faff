import { getCalendarPeriod } from '@craftsman/domain/ledger/period';
import { loadTranslator } from '@craftsman/i18n/translator';
import { expect, test } from 'vitest';
import { bookManualEntry, issueInvoice, loadSummary } from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { updateVatSettings } from '../company/company';
import { loadProjectFigures } from '../money/project-figures';
import { markInvoicePaid, recordPayment } from '../payments/payments';
import { exportJournal, exportSummary } from './bookkeeping-exports';

const LAST_YEAR = getCalendarPeriod('year', '2026-01-01');
const THIS_YEAR = getCalendarPeriod('year', '2027-01-01');
const { t } = await loadTranslator('en');

/** An invoice of 1081.00 with 81.00 VAT. One half is paid before `changes` apply, the other after. */
async function openChangedBooks(vatMethod, changes) {
  const { store } = await openSeededStore({ vatMethod, netTaxRate: '5.3' });
  const invoice = await issueInvoice(store, { date: '2026-12-01' });
  await recordPayment(store, invoice.id, { date: '2026-12-31', amount: '540.50' });
  await markInvoicePaid(store, invoice.id, '2027-01-01');
  const filedSummary = await loadSummary(store, LAST_YEAR);
  await updateVatSettings(store, changes, '2027-01-01');
  return { store, filedSummary };
}

const loadVatOwed = async (store, period) => (await loadSummary(store, period)).vat?.owed;
const readText = async (bytes) => Buffer.from(await bytes).toString();

test.each([
  ['onInvoicing', { vatMethod: 'onPayment' }],
  ['onInvoicing', { vatMethod: 'netTaxRate' }],
  ['onPayment', { vatMethod: 'notRegistered' }],
  ['notRegistered', { vatMethod: 'onInvoicing' }],
  ['netTaxRate', { netTaxRate: '6.2' }],
])('a year under %s keeps its summary after the change %j', async (vatMethod, changes) => {
  const { store, filedSummary } = await openChangedBooks(vatMethod, changes);
  expect(await loadSummary(store, LAST_YEAR)).toEqual(filedSummary);
});

test.each([
  ['onInvoicing', 'onPayment', ['81.00', '0.00']],
  ['onInvoicing', 'netTaxRate', ['81.00', '0.00']],
  ['onInvoicing', 'notRegistered', ['81.00', undefined]],
  ['onPayment', 'onInvoicing', ['40.50', '40.50']],
  ['onPayment', 'netTaxRate', ['40.50', '40.50']],
  ['onPayment', 'notRegistered', ['40.50', '40.50']],
  // 40.50 on the payment, less the 5.3% of 540.50 that last year included.
  ['netTaxRate', 'onPayment', ['57.29', '11.85']],
  ['notRegistered', 'onPayment', [undefined, '0.00']],
])('from %s to %s an open invoice is taxed once', async (previous, vatMethod, expected) => {
  const { store } = await openChangedBooks(previous, { vatMethod });
  expect([await loadVatOwed(store, LAST_YEAR), await loadVatOwed(store, THIS_YEAR)]).toEqual(
    expected,
  );
});

test('a cached month is split at a change of the net tax rate', async () => {
  const { store } = await openSeededStore({ vatMethod: 'netTaxRate', netTaxRate: '5.3' });
  await issueInvoice(store, { date: '2027-01-04' });
  await issueInvoice(store, { date: '2027-01-05' });
  await loadSummary(store, THIS_YEAR);
  await updateVatSettings(store, { netTaxRate: '6.2' }, '2027-01-05');
  expect((await loadSummary(store, THIS_YEAR)).vat).toMatchObject({
    parts: [
      { endDate: '2027-01-04', owed: '57.29' },
      { startDate: '2027-01-05', owed: '67.02' },
    ],
    owed: '124.31',
  });
});

test("a project's expense counts by the method of its date", async () => {
  const { store, project } = await openSeededStore();
  await bookManualEntry(store, { projectId: project.id, date: '2026-12-31' });
  await bookManualEntry(store, { projectId: project.id, date: '2027-01-01' });
  await updateVatSettings(store, { vatMethod: 'notRegistered' }, '2027-01-01');
  expect(await loadProjectFigures(store, project.id)).toMatchObject([{ spent: '208.10' }]);
});

test('the journal of a registered year keeps its VAT after deregistration', async () => {
  const { store } = await openChangedBooks('onInvoicing', { vatMethod: 'notRegistered' });
  expect(await readText(exportJournal(store, LAST_YEAR, t))).toContain(';8.1%;500.00;40.50;');
});

test('the exported summary lists the invoices that were open at the change', async () => {
  const { store } = await openChangedBooks('onPayment', { vatMethod: 'onInvoicing' });
  expect(await readText(exportSummary(store, THIS_YEAR, t))).toContain(
    '2027-01-01;2027-01-01;CHF;Invoices open at the change of method;540.50;',
  );
});

test('a start date in the future is refused', async () => {
  const { store } = await openSeededStore();
  await expect(updateVatSettings(store, { vatMethod: 'onPayment' }, '2027-01-09')).rejects.toThrow(
    'dateInFuture',
  );
});

test('saving other VAT settings ignores the start date', async () => {
  const { store } = await openChangedBooks('onInvoicing', { vatMethod: 'onPayment' });
  expect(await updateVatSettings(store, { defaultVat: '2.6' }, '2026-01-01')).toMatchObject({
    earlierVatMethods: [{ endDate: '2026-12-31' }],
  });
});
