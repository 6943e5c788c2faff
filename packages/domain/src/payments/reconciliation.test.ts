import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildDocumentFields } from '../../test/document-builders';
import { buildLine, buildRecord } from '../../test/record-builders';
import { sumSplits } from '../ledger/vat-split';
import { calculateOpenAmount, listOriginalEntries } from './invoice-account';
import {
  planBankPayment,
  planMarkPaid,
  planPayment,
  planUndo,
  planWriteOff,
} from './payment-entries';
import { planCorrections } from './reconciliation';

const date = '2027-01-20';
const invoice = buildRecord(
  'documents',
  buildDocumentFields({ status: 'sent', lines: [buildLine({ unitPrice: '1000' })] }),
  '00000000-0000-4000-8000-00000000000a',
);
const WHOLE_INVOICE = {
  amount: '1081.00',
  vatSplit: [{ vatRate: '8.1', net: '1000.00', vat: '81.00' }],
};
const EMPTY_ACCOUNT = { invoice, creditNotes: [], entries: [], bankTransactions: [] };

const STEPS = {
  markPaid: (account) => planMarkPaid(account, date).value,
  pay400: (account) => planPayment(account, { date, amount: '400.00' }).value,
  pay700: (account) => planPayment(account, { date, amount: '700.00' }).value,
  import400: (account) => planBankPayment(account, { id: 'bank', date, amount: '400.00' }).entries,
  writeOff: (account) => planWriteOff(account, date).value,
  undo: (account) => planUndo(account, listOriginalEntries(account)[0]?.id, date).value,
};

/** Adds `entries` and reconciles. Of two entries with one id the first stays, as on the server. */
function addEntries(account, entries = []) {
  const newEntries = entries.filter(({ id }) => !account.entries.some((entry) => entry.id === id));
  const merged = { ...account, entries: [...account.entries, ...newEntries] };
  return { ...merged, entries: [...merged.entries, ...planCorrections(merged)] };
}

function runOffline(stepNames) {
  return stepNames.reduce(
    (account, name) => addEntries(account, STEPS[name](account)),
    EMPTY_ACCOUNT,
  );
}

function syncDevices(...stepsPerDevice) {
  return stepsPerDevice
    .map(runOffline)
    .reduce((server, device) => addEntries(server, device.entries));
}

describe('concurrent bookings', () => {
  test.each([
    [['markPaid'], ['markPaid']],
    [['markPaid'], ['pay400']],
    [['markPaid'], ['pay400', 'markPaid']],
    [['markPaid'], ['pay400', 'undo']],
    [['markPaid'], ['pay700', 'writeOff']],
    [['pay400', 'markPaid'], ['import400']],
  ])('%j and %j settle the invoice exactly, in either order', (first, second) => {
    expect(sumSplits(syncDevices(first, second).entries)).toEqual(WHOLE_INVOICE);
    expect(sumSplits(syncDevices(second, first).entries)).toEqual(WHOLE_INVOICE);
  });

  test.each(['pay400', 'import400'])('a payment and a concurrent %s count once', (name) => {
    expect(calculateOpenAmount(syncDevices(['pay400'], [name]))).toBe('681.00');
  });

  test('a payment made in view of "mark paid" is an overpayment', () => {
    expect(calculateOpenAmount(runOffline(['markPaid', 'pay400']))).toBe('-400.00');
  });

  test('a payment that meets a cancellation is reversed', () => {
    const account = {
      ...EMPTY_ACCOUNT,
      invoice: { ...invoice, status: 'cancelled', cancelledAt: date },
    };
    const { entries } = addEntries(account, runOffline(['markPaid']).entries);
    expect(entries.map((entry) => entry.amount)).toEqual(['1081.00', '-1081.00']);
  });
});

test('reconciling after each arriving entry ends like reconciling once', () => {
  const deviceArbitrary = fc.array(fc.constantFrom(...Object.keys(STEPS)), { maxLength: 4 });
  const arrivalsArbitrary = fc
    .array(deviceArbitrary, { minLength: 2, maxLength: 3 })
    .chain((devices) => {
      const allEntries = devices.flatMap((stepNames) => runOffline(stepNames).entries);
      const entries = [...new Map(allEntries.map((entry) => [entry.id, entry])).values()];
      return fc.shuffledSubarray(entries, { minLength: entries.length });
    });
  const property = fc.property(arrivalsArbitrary, (entries) => {
    const account = entries.reduce((current, entry) => addEntries(current, [entry]), EMPTY_ACCOUNT);
    expect(planCorrections(account)).toEqual([]);
    expect(calculateOpenAmount(account)).toBe(
      calculateOpenAmount(addEntries(EMPTY_ACCOUNT, entries)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
