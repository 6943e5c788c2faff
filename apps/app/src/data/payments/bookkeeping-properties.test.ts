import { calculateSummaries } from '@craftsman/domain/ledger/summary';
import { sumSplits } from '@craftsman/domain/ledger/vat-split';
import {
  isPositive,
  negateAmount,
  subtractAmount,
  sumAmounts,
} from '@craftsman/domain/money/decimal';
import { getOpenAmount } from '@craftsman/domain/payments/open-items';
import { ProblemError } from '@craftsman/domain/result';
import { buildLine } from '@craftsman/domain/test/record-builders';
import { buildPayment } from '@craftsman/paperwork/test/build-statement';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftClock } from '../../../dev/sample/shift-clock';
import {
  ALL_TIME,
  importEntries,
  issueCreditNote,
  issueInvoice,
} from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { updateVatSettings } from '../company/company';
import { issueDocument } from '../documents/issue-document';
import { loadPeriodRecords, loadSummaries } from '../ledger/summary';
import { getToday } from '../store/record-commands';
import { cancelAndCopyInvoice, cancelDocument } from './cancellation';
import { loadInvoiceAccount } from './load-invoice-account';
import { listOpenInvoices } from './open-items';
import {
  markInvoicePaid,
  recordPayment,
  recordRefund,
  undoEntry,
  writeOffOpenAmount,
} from './payments';

const STEPS = {
  markPaid: (store, { invoice }) => markInvoicePaid(store, invoice.id),
  pay: (store, { invoice }, amount) =>
    recordPayment(store, invoice.id, { date: getToday(store), amount }),
  refund: (store, { invoice }, amount) =>
    recordRefund(store, invoice.id, { date: getToday(store), amount }),
  importCredit: (store, { invoice: { reference, currency } }, amount) =>
    importEntries(store, buildPayment({ reference, currency, amount, date: getToday(store) })),
  writeOff: (store, { invoice }) => writeOffOpenAmount(store, invoice.id),
  undo: (store, { invoice, entries }) => undoEntry(store, invoice.id, entries[0]?.id),
  credit: (store, { invoice }, amount) => issueCreditNote(store, invoice.id, amount),
  cancel: (store, { invoice, creditNotes }) =>
    cancelDocument(store, (creditNotes[0] ?? invoice).id),
  cancelAndCopy: async (store, { invoice }) =>
    issueDocument(store, (await cancelAndCopyInvoice(store, invoice.id)).id),
};

const amountArbitrary = fc
  .integer({ min: 1, max: 99_999 })
  .map((cents) => (cents / 100).toFixed(2));
const lineArbitrary = fc.record({
  qty: fc.constantFrom('1', '2.5', '3.33'),
  unitPrice: amountArbitrary,
  vatRate: fc.constantFrom('8.1', '2.6', '0'),
});
const invoiceArbitrary = fc.record({
  currency: fc.constantFrom('CHF', 'EUR'),
  docDiscountPct: fc.constantFrom('0', '3'),
  lines: fc.array(lineArbitrary.map(buildLine), { minLength: 1, maxLength: 3 }),
});
const stepArbitrary = fc.record({
  name: fc.constantFrom('pay', 'pay', 'credit', ...Object.keys(STEPS)),
  invoiceIndex: fc.nat(),
  amount: amountArbitrary,
});

async function runSteps(store, steps) {
  for (const [dayOffset, { name, invoiceIndex, amount }] of steps.entries()) {
    const invoices = await store.list('documents', 'bySeries', { prefix: ['R-2027-'] });
    const account = await loadInvoiceAccount(store, invoices[invoiceIndex % invoices.length].id);
    await STEPS[name](shiftClock(store, dayOffset), account, amount).catch((error) => {
      if (!(error instanceof ProblemError)) throw error;
    });
  }
}

function listTaxedTurnovers(summaries) {
  return summaries.map(({ currency, vat }) => ({
    currency,
    turnover: sumSplits(vat.parts.map((part) => part.turnover)),
    owed: vat.owed,
  }));
}

async function summarizeUnder(store, vatMethod) {
  const records = await loadPeriodRecords(store, ALL_TIME);
  return listTaxedTurnovers(
    calculateSummaries({ ...records, company: { ...records.company, vatMethod } }),
  );
}

/** Runs `check` on the books that random histories leave behind. */
function checkRandomBooks(seed, check) {
  const property = fc.asyncProperty(
    fc.array(invoiceArbitrary, { minLength: 1, maxLength: 3 }),
    fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }),
    async (invoices, steps) => {
      const { store } = await openSeededStore();
      try {
        for (const content of invoices) await issueInvoice(store, content);
        await runSteps(store, steps);
        await check(store);
      } finally {
        await store.close();
      }
    },
  );
  return fc.assert(property, { seed, numRuns: 15, unbiased: true });
}

test('the invoiced turnover less the ledger income equals the open items', () =>
  checkRandomBooks(1, async (store) => {
    const openInvoices = await listOpenInvoices(store);
    const entries = await store.list('ledgerEntries', 'byDate');
    for (const { currency, turnover } of await summarizeUnder(store, 'onInvoicing')) {
      const incomeAmounts = entries
        .filter((entry) => entry.kind === 'income' && entry.currency === currency)
        .map((entry) => entry.amount);
      const openAmounts = openInvoices
        .filter((invoice) => invoice.currency === currency)
        .map(getOpenAmount);
      expect(subtractAmount(turnover.amount, sumAmounts(incomeAmounts))).toBe(
        sumAmounts(openAmounts),
      );
    }
  }));

test('both VAT bases agree per rate once everything is settled', () =>
  checkRandomBooks(2, async (store) => {
    for (const invoice of await listOpenInvoices(store)) {
      const refund = { date: '2027-03-01', amount: negateAmount(getOpenAmount(invoice)) };
      await (isPositive(refund.amount)
        ? recordRefund(store, invoice.id, refund)
        : markInvoicePaid(store, invoice.id));
    }
    expect(await summarizeUnder(store, 'onPayment')).toEqual(
      await summarizeUnder(store, 'onInvoicing'),
    );
  }));

test('some days on the payment basis change neither the turnover nor the VAT in all', () =>
  checkRandomBooks(3, async (store) => {
    const expected = await summarizeUnder(store, 'onInvoicing');
    const laterStore = shiftClock(store, 30);
    await updateVatSettings(laterStore, { vatMethod: 'onPayment' }, '2027-01-10');
    await updateVatSettings(laterStore, { vatMethod: 'onInvoicing' }, '2027-01-15');
    expect(listTaxedTurnovers(await loadSummaries(store, ALL_TIME))).toEqual(expected);
  }));
