import { getCalendarPeriod, PERIOD_UNITS } from '@craftsman/domain/ledger/period';
import { calculateSummaries } from '@craftsman/domain/ledger/summary';
import { ProblemError } from '@craftsman/domain/result';
import { buildLine } from '@craftsman/domain/test/record-builders';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftClock } from '../../../dev/sample/shift-clock';
import { createBackupBytes, restoreBackupBytes } from '../../../test/backup-helpers';
import {
  bookManualEntry,
  issueCreditNote,
  issueInvoice,
  loadSummary,
} from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { updateVatSettings } from '../company/company';
import { cancelDocument } from '../payments/cancellation';
import { markInvoicePaid, writeOffOpenAmount } from '../payments/payments';
import { deleteRecord, getToday } from '../store/record-commands';
import { updateManualEntry } from './ledger-entries';
import { loadPeriodRecords, loadSummaries } from './summary';

/** `latest` holds the entry and the invoice that later steps change. */
const STEPS = {
  async bookEntry(store, latest, { amount, currency, vatRate, type }) {
    latest.entry = await bookManualEntry(store, { amount, currency, vatRate, ...type });
  },
  async issue(store, latest, { amount, currency, vatRate }) {
    const lines = [buildLine({ unitPrice: amount, vatRate })];
    latest.invoice = await issueInvoice(store, { currency, lines });
  },
  moveEntry: (store, { entry }) => updateManualEntry(store, entry.id, { date: getToday(store) }),
  deleteEntry: (store, { entry }) => deleteRecord(store, 'ledgerEntries', entry.id),
  markPaid: (store, { invoice }) => markInvoicePaid(store, invoice.id),
  writeOff: (store, { invoice }) => writeOffOpenAmount(store, invoice.id),
  credit: (store, { invoice }) => issueCreditNote(store, invoice.id, '1.00'),
  cancel: (store, { invoice }) => cancelDocument(store, invoice.id),
  changeVatMethod: (store, _, { vatMethod }) =>
    updateVatSettings(store, { vatMethod }, getToday(store)),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom('bookEntry', 'bookEntry', 'issue', ...Object.keys(STEPS)),
  dayOffset: fc.constantFrom(-8, -7, 0, 0, 23, 24, 90),
  amount: fc.integer({ min: 500, max: 99_999 }).map((cents) => (cents / 100).toFixed(2)),
  currency: fc.constantFrom('CHF', 'CHF', 'EUR'),
  vatRate: fc.constantFrom('8.1', '2.6'),
  type: fc.constantFrom({}, { category: 'tools' }, { kind: 'income', category: 'sales' }),
  vatMethod: fc.constantFrom('onInvoicing', 'onPayment', 'netTaxRate', 'notRegistered'),
  unit: fc.constantFrom(...PERIOD_UNITS),
});

test('a cached summary equals the summary of the records after each change', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 30 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { store } = await openSeededStore({ netTaxRate: '5.3' });
    try {
      const latest = { entry: await bookManualEntry(store), invoice: await issueInvoice(store) };
      for (const step of steps) {
        await STEPS[step.name](shiftClock(store, step.dayOffset), latest, step).catch((error) => {
          if (!(error instanceof ProblemError)) throw error;
        });
        const period = getCalendarPeriod(step.unit, getToday(store));
        const expected = calculateSummaries(await loadPeriodRecords(store, period));
        expect(await loadSummaries(store, period)).toEqual(expected);
      }
    } finally {
      await store.close();
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 5, unbiased: true });
});

test('a cached summary includes the entries of a restored backup', async () => {
  const year = getCalendarPeriod('year', '2027-01-08');
  const { store: source } = await openSeededStore();
  await bookManualEntry(source);
  const backupBytes = await createBackupBytes(source);
  await source.close();

  const { store } = await openSeededStore();
  await loadSummary(store, year);
  await restoreBackupBytes(store, backupBytes);
  expect((await loadSummary(store, year)).expenses).toBe('100.00');
});
