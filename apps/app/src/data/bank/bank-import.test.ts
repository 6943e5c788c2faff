import { createCreditorReference } from '@craftsman/domain/qr-bill/reference';
import {
  buildEntry,
  buildPayment,
  buildTransaction,
} from '@craftsman/paperwork/test/build-statement';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  assignEntry,
  bookManualEntry,
  describeLedger,
  importEntries,
  issueInvoice,
  previewEntries,
} from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { updateCompany } from '../company/company';
import { getDocument } from '../documents/drafts';
import { issueDocument } from '../documents/issue-document';
import { cancelAndCopyInvoice, cancelDocument } from '../payments/cancellation';
import { markInvoicePaid, recordPayment, undoEntry } from '../payments/payments';
import { reconcileQueuedInvoices } from '../payments/reconcile-invoice';
import { bookImport } from './book-import';

const OTHER_IBAN = 'CH9300762011623852957';
const DEBIT = buildPayment({
  direction: 'DBIT',
  party: 'Cdtr',
  name: 'Farben AG',
  amount: '108.10',
});

let store;
let invoice;

beforeEach(async () => {
  ({ store } = await openSeededStore());
  invoice = await issueInvoice(store);
});

const buildCredit = (overrides = {}) =>
  buildPayment({ amount: invoice.total, reference: invoice.reference, ...overrides });
const previewEntry = async (entry) => (await previewEntries(store, [entry]))[0];

describe('matching', () => {
  test('the preview books nothing', async () => {
    await previewEntry(buildCredit());
    expect(await describeLedger(store)).toEqual([]);
  });

  test('a credit pays the invoice of its reference, in either form', async () => {
    await importEntries(
      store,
      buildCredit({ reference: createCreditorReference(invoice.id), date: '2027-01-20' }),
    );
    expect(await getDocument(store, invoice.id)).toMatchObject({
      status: 'paid',
      paidAt: '2027-01-20',
    });
  });

  test('the reference of a replaced invoice finds the copy', async () => {
    const copy = await issueDocument(store, (await cancelAndCopyInvoice(store, invoice.id)).id);
    expect((await previewEntry(buildCredit())).action.invoice.id).toBe(copy.id);
  });

  test('the reference of a cancelled invoice is named', async () => {
    await cancelDocument(store, invoice.id);
    expect(await previewEntry(buildCredit())).toMatchObject({
      remark: 'cancelledInvoice',
      action: { type: 'skip' },
    });
  });

  test('a debit with the reference of an invoice is no payment', async () => {
    await importEntries(store, buildCredit({ direction: 'DBIT' }));
    expect(await describeLedger(store)).toEqual([]);
  });

  test('a reversal takes a credit back', async () => {
    await importEntries(store, buildCredit(), buildCredit({ direction: 'DBIT', isReversal: true }));
    expect(await describeLedger(store)).toEqual(['bank 1081.00', 'bank -1081.00']);
  });

  test.each([
    ['amount', { amount: '1081.00' }],
    ['name', { name: 'MUELLER, REGULA' }],
    ['number', { message: 'Rechnung R-2027-0001.' }],
  ])('an invoice is suggested by its %s', async (_, payment) => {
    expect(await previewEntry(buildPayment(payment))).toMatchObject({
      suggestions: [{ id: invoice.id }],
      action: { type: 'skip' },
    });
  });

  test('a debit can become an expense', async () => {
    const action = { type: 'createEntry', category: 'tools', vatRate: '8.1' };
    await bookImport(store, [{ ...(await previewEntry(DEBIT)), action }]);
    expect(await store.list('ledgerEntries', 'byDate')).toMatchObject([
      { kind: 'expense', amount: '108.10', supplier: 'Farben AG', vatSplit: [{ vat: '8.10' }] },
    ]);
  });
});

describe('booking once', () => {
  test('a second import is recognised', async () => {
    await importEntries(store, buildCredit());
    expect((await previewEntry(buildCredit())).blocker).toBe('imported');
  });

  test('a second device books a line under the same entry id', async () => {
    await importEntries(store, buildCredit());
    const [{ id }] = await store.list('ledgerEntries', 'byDate');
    await store.close();

    const { store: secondStore } = await openSeededStore();
    await secondStore.modifyMany('documents', [invoice.id], () => invoice);
    await importEntries(secondStore, buildCredit());
    expect(await secondStore.list('ledgerEntries', 'byDate')).toMatchObject([{ id }]);
  });

  test('one preview booked twice books once', async () => {
    const proposals = await previewEntries(store, [buildCredit()]);
    await Promise.all([bookImport(store, proposals), bookImport(store, proposals)]);
    expect(await describeLedger(store)).toEqual(['bank 1081.00']);
  });

  test('the sum of an imported batch is recognised', async () => {
    const details = ['T1', 'T2']
      .map((id) => buildTransaction({ id, amount: '50.00', reference: invoice.reference }))
      .join('');
    await importEntries(store, buildEntry({ id: 'E1', details }));
    expect((await previewEntry(buildEntry({ id: 'E1' }))).blocker).toBe('imported');
  });

  test('credits confirm "mark paid" up to its amount', async () => {
    await markInvoicePaid(store, invoice.id);
    await importEntries(
      store,
      buildCredit({ amount: '81.00' }),
      buildCredit({ id: 'T2', amount: '1020.00' }),
    );
    expect(await describeLedger(store)).toEqual(['markedPaid 1081.00', 'bank 20.00']);
  });

  test('a credit confirms a part payment that was booked by hand', async () => {
    await recordPayment(store, invoice.id, { date: '2027-01-10', amount: '400.00' });
    await importEntries(store, buildCredit({ amount: '400.00' }));
    expect(await describeLedger(store)).toEqual(['payment 400.00']);
  });

  test('an equal instalment a month later is booked', async () => {
    await recordPayment(store, invoice.id, { date: '2027-01-10', amount: '400.00' });
    await importEntries(store, buildCredit({ amount: '400.00', date: '2027-02-10' }));
    expect(await describeLedger(store)).toEqual(['payment 400.00', 'bank 400.00']);
  });

  test('an imported payment is refused by hand', async () => {
    await importEntries(store, buildCredit({ amount: '400.00' }));
    await expect(
      recordPayment(store, invoice.id, { date: '2027-01-10', amount: '400.00' }),
    ).rejects.toThrow('paymentAlreadyImported');
  });

  test('a debit confirms the expense of its receipt', async () => {
    const { id } = await bookManualEntry(store);
    expect((await previewEntry(DEBIT)).action).toMatchObject({
      type: 'confirmEntry',
      entry: { id },
    });
  });

  test('one entry does not account for two credits', async () => {
    await markInvoicePaid(store, invoice.id);
    const proposals = await previewEntries(store, [
      buildCredit(),
      buildCredit({ id: 'T2', reference: '' }),
    ]);
    expect(proposals.map(({ action }) => action.type)).toEqual(['payInvoice', 'skip']);
  });

  test('a line stays imported while its excess over an undone "mark paid" is booked', async () => {
    await markInvoicePaid(store, invoice.id);
    const [markedPaid] = await store.list('ledgerEntries', 'byDate');
    await importEntries(store, buildCredit({ amount: '1100.00' }));
    await undoEntry(store, invoice.id, markedPaid.id);
    expect((await previewEntry(buildCredit({ amount: '1100.00' }))).blocker).toBe('imported');
  });

  test('an undone line can be booked again', async () => {
    await importEntries(store, buildCredit());
    await undoEntry(store, invoice.id, (await store.list('ledgerEntries', 'byDate'))[0].id);
    await importEntries(store, buildCredit());
    expect(await describeLedger(store)).toEqual(['bank 1081.00', 'undo -1081.00', 'bank 1081.00']);
  });
});

test('a statement of several batches is booked in full', async () => {
  const credits = Array.from({ length: 101 }, (_, index) =>
    buildCredit({ id: `T${index}`, amount: '1.00' }),
  );
  await importEntries(store, ...credits);
  expect((await getDocument(store, invoice.id)).settledAmount).toBe('101.00');
});

function createCrashingStore(crashCollection) {
  const injectCrash =
    (write) =>
    (collection, ...args) =>
      collection === crashCollection
        ? Promise.reject(new Error('crash'))
        : write(collection, ...args);
  return {
    ...store,
    modifyMany: injectCrash(store.modifyMany),
    update: injectCrash(store.update),
  };
}

test('a credit whose import crashed is not booked again from a less detailed statement', async () => {
  const credit = buildCredit({ id: 'T1', amount: '400.00' });
  await expect(importEntries(createCrashingStore('bankTransactions'), credit)).rejects.toThrow(
    'crash',
  );
  await assignEntry(store, buildEntry({ id: 'entry-T1', amount: '400.00' }), invoice);

  expect(await describeLedger(store)).toEqual(['bank 400.00']);
});

test.each(['ledgerEntries', 'bankTransactions', 'documents'])(
  'an import that crashed before writing %s is completed by repeating it',
  async (crashCollection) => {
    const crashingStore = createCrashingStore(crashCollection);
    await recordPayment(store, invoice.id, { date: '2027-01-10', amount: '400.00' });
    const credits = [
      buildCredit({ id: 'T1', amount: '400.00', date: '2027-02-10' }),
      buildCredit({ id: 'T2', amount: '281.00', date: '2027-03-10' }),
    ];

    await expect(importEntries(crashingStore, ...credits)).rejects.toThrow('crash');
    await reconcileQueuedInvoices(store);
    await importEntries(store, ...credits);

    expect(await describeLedger(store)).toEqual(['payment 400.00', 'bank 400.00', 'bank 281.00']);
    expect(await store.list('bankTransactions', 'byDate')).toMatchObject([
      { confirmedEntryId: null },
      { confirmedEntryId: null },
    ]);
    expect((await getDocument(store, invoice.id)).status).toBe('paid');
  },
);

describe('foreign statements', () => {
  test.each([
    ['USD', 'foreignCurrency'],
    ['EUR', 'currencyMismatch'],
  ])('a credit in %s is blocked as %s', async (currency, blocker) => {
    expect(await previewEntry(buildCredit({ currency }))).toMatchObject({
      blocker,
      action: { type: 'skip' },
    });
  });

  test('another account is refused', async () => {
    await updateCompany(store, { iban: OTHER_IBAN, qrIban: '' });
    await expect(previewEntry(buildCredit())).rejects.toThrow('foreignAccount');
  });

  test('with only a QR-IBAN, a matching reference identifies the account', async () => {
    expect(await previewEntries(store, [buildCredit()], OTHER_IBAN)).toHaveLength(1);
  });
});

test('after a confirmed payment is undone, the line gets the entry id that other devices use', async () => {
  await markInvoicePaid(store, invoice.id);
  await importEntries(store, buildCredit());
  const [{ confirmedEntryId, ledgerEntryId }] = await store.list('bankTransactions', 'byDate');
  await undoEntry(store, invoice.id, confirmedEntryId);

  await importEntries(store, buildCredit());

  expect(await store.get('ledgerEntries', ledgerEntryId)).toMatchObject({ amount: invoice.total });
});
