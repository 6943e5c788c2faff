import { convertToManualEntry } from '@craftsman/domain/ledger/manual-entry';
import {
  buildEntry,
  buildPayment,
  buildTransaction,
} from '@craftsman/paperwork/test/build-statement';
import { describe, expect, it } from 'vitest';
import {
  assignEntry,
  bookManualEntry,
  importAsNewEntry,
  importEntries,
} from '../../../test/bookkeeping-helpers';
import { AMOUNT, CREDIT, DEBIT, listEntries, sumEntries } from '../../../test/sync/bank-helpers';
import { createInvoice } from '../../../test/sync/device-commands';
import { setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { queueLineReconciliation } from '../../data/bank/reconcile-lines';
import { updateManualEntry } from '../../data/ledger/ledger-entries';
import { addManualEntry, deleteManualEntry } from '../../data/ledger/manual-entry-commands';
import { discardDuplicateEntry, keepDuplicateEntry } from '../../data/notices/duplicate-entries';
import { listNotices } from '../../data/notices/notices';
import { cancelDocument } from '../../data/payments/cancellation';
import {
  markInvoicePaid,
  recordPayment,
  recordRefund,
  undoEntry,
} from '../../data/payments/payments';
import { resumeReconciliation } from './resume-reconciliation';

const { createFirm } = setUpSyncTests();

const DATE = '2027-01-08';

const keepBoth = async (store) => keepDuplicateEntry(store, (await listNotices(store))[0]);
const discardOther = async (store) => discardDuplicateEntry(store, (await listNotices(store))[0]);

describe('a refund', () => {
  const REFUND = { date: DATE, amount: '20.00' };

  async function createOverpayment() {
    const { phone, office, customerId } = await createFirm();
    const invoice = await office.run(createInvoice, customerId);
    await office.run(recordPayment, invoice.id, { date: DATE, amount: '128.10' });
    await syncInOrder(office, phone);
    return { phone, office, invoice };
  }

  it('counts once if it is recorded again while a line confirms it', async () => {
    const { phone, office, invoice } = await createOverpayment();
    await phone.run(recordRefund, invoice.id, REFUND);
    await syncInOrder(phone, office);
    await office.run(importEntries, buildPayment({ ...REFUND, direction: 'DBIT' }));
    const refund = (await phone.run(listEntries)).find(({ source }) => source === 'refund');
    await phone.run(undoEntry, invoice.id, refund.id);
    await phone.run(recordRefund, invoice.id, REFUND);
    await syncInOrder(office, phone, office);

    expect(await office.run(sumEntries)).toBe(AMOUNT);
  });

  it('counts beside a concurrent bank reversal of the same amount', async () => {
    const { phone, office, invoice } = await createOverpayment();
    const reversal = { direction: 'DBIT', isReversal: true, reference: invoice.reference };
    await phone.run(recordRefund, invoice.id, REFUND);
    await office.run(importEntries, buildPayment({ ...REFUND, ...reversal }));
    await syncInOrder(office, phone, office);

    expect(await office.run(sumEntries)).toBe('88.10');
  });
});

describe('an expense that is deleted and entered again while a line confirms it', () => {
  async function enterAgain() {
    const { phone, office } = await createFirm();
    const first = await phone.run(bookManualEntry);
    await syncInOrder(phone, office);
    await office.run(importEntries, DEBIT);
    await phone.run(deleteManualEntry, first.id);
    const second = await phone.run(bookManualEntry);
    await syncInOrder(office, phone, office);
    return { phone, office, first, second };
  }

  it('gives a notice', async () => {
    const { office, first, second } = await enterAgain();

    expect(await office.run(listNotices)).toMatchObject([
      { kept: { id: second.id }, lost: { id: first.id } },
    ]);
  });

  it('counts once after the restored entry is discarded', async () => {
    const { phone, office, second } = await enterAgain();
    await phone.run(discardOther);
    await syncInOrder(phone, office);

    expect(await office.run(listEntries)).toMatchObject([{ id: second.id }]);
    expect(await office.run(listNotices)).toEqual([]);
  });
});

describe('a line and a batch of equal day and amount', () => {
  const details =
    buildTransaction({ id: 'T1', amount: '60.00' }) +
    buildTransaction({ id: 'T2', amount: '40.00' });

  async function bookLineAndBatch(batchReference) {
    const { phone, office, customerId } = await createFirm();
    const invoice = await phone.run(createInvoice, customerId);
    await phone.run(assignEntry, buildEntry({ id: 'E1' }), invoice);
    await office.run(importAsNewEntry, buildEntry({ id: batchReference, details }));
    await syncInOrder(office, phone, office);
    return { phone, office, invoice };
  }

  it('count once if their entry references are equal', async () => {
    const { office } = await bookLineAndBatch('E1');

    expect(await office.run(sumEntries)).toBe('100.00');
    expect(await office.run(listNotices)).toEqual([]);
  });

  it.each(['E2', ''])('give a notice if the batch has the reference "%s"', async (reference) => {
    const { office, invoice } = await bookLineAndBatch(reference);

    expect(await office.run(sumEntries)).toBe('200.00');
    expect(await office.run(listNotices)).toMatchObject([{ lost: { documentId: invoice.id } }]);
  });

  it.each([
    ['Keep both', keepBoth, '200.00'],
    ['Discard other version', discardOther, '100.00'],
  ])('are settled on every device by "%s"', async (_, settleNotice, expectedSum) => {
    const { phone, office } = await bookLineAndBatch('E2');
    await phone.run(settleNotice);
    await syncInOrder(phone, office, phone);

    expect(await office.run(sumEntries)).toBe(expectedSum);
    expect(await office.run(listNotices)).toEqual([]);
    expect(await phone.run(listNotices)).toEqual([]);
  });

  it('both stay as expenses if their entry references differ', async () => {
    const { phone, office } = await createFirm();
    await phone.run(importAsNewEntry, buildEntry({ id: 'E1', direction: 'DBIT' }));
    await office.run(importAsNewEntry, buildEntry({ id: 'E2', direction: 'DBIT', details }));
    await syncInOrder(office, phone, office);

    expect(await office.run(sumEntries)).toBe('200.00');
    expect(await office.run(listNotices)).toMatchObject([{ lost: { amount: '100.00' } }]);
  });
});

describe('the notice for a receipt that is entered after a debit', () => {
  const LATER_DEBIT = buildPayment({
    id: 'later',
    amount: AMOUNT,
    direction: 'DBIT',
    date: '2027-01-12',
  });

  async function enterReceipt() {
    const { phone, office } = await createFirm();
    await office.run(importAsNewEntry, DEBIT);
    const [imported] = await office.run(listEntries);
    await office.run(addManualEntry, convertToManualEntry(imported));
    return { phone, office, imported };
  }

  it('is dismissed on every device once another line confirms the receipt', async () => {
    const { phone, office } = await enterReceipt();
    await syncInOrder(office, phone);
    await office.run(importEntries, LATER_DEBIT);
    expect(await office.run(listNotices)).toEqual([]);

    await syncInOrder(office, phone);
    expect(await phone.run(listNotices)).toEqual([]);
  });

  it('discards nothing once another line confirms the receipt', async () => {
    const { office } = await enterReceipt();
    const [notice] = await office.run(listNotices);
    await office.run(importEntries, LATER_DEBIT);

    await expect(office.run(discardDuplicateEntry, notice)).rejects.toThrow(
      'paymentAlreadyImported',
    );
    expect(await office.run(sumEntries)).toBe('216.20');
  });

  it('does not return if the imported entry is edited after "Keep both"', async () => {
    const { phone, office, imported } = await enterReceipt();
    await office.run(keepBoth);
    await office.run(updateManualEntry, imported.id, { note: 'Primer' });
    await syncInOrder(office, phone);

    expect(await phone.run(listNotices)).toEqual([]);
  });

  it('appears for a second receipt after "Keep both"', async () => {
    const { office, imported } = await enterReceipt();
    await office.run(keepBoth);
    const fields = { ...convertToManualEntry(imported), date: '2027-01-05' };
    const { id } = await office.run(addManualEntry, fields);

    expect(await office.run(listNotices)).toMatchObject([{ kept: { id } }]);
  });
});

describe('"mark paid" on an invoice that is cancelled without a copy', () => {
  async function markPaidAndImport() {
    const { phone, office, customerId } = await createFirm();
    const invoice = await phone.run(createInvoice, customerId);
    await phone.run(markInvoicePaid, invoice.id);
    await office.run(importAsNewEntry, CREDIT);
    return { phone, office, invoice };
  }

  it('is no duplicate of imported income', async () => {
    const { phone, office, invoice } = await markPaidAndImport();
    await phone.run(cancelDocument, invoice.id);
    await syncInOrder(phone, office);

    expect(await office.run(listNotices)).toEqual([]);
  });

  it('cannot replace imported income through an earlier notice', async () => {
    const { phone, office, invoice } = await markPaidAndImport();
    await syncInOrder(phone, office);
    await office.run(cancelDocument, invoice.id);

    await expect(office.run(discardOther)).rejects.toThrow('recordNotFound');
    expect(await office.run(sumEntries)).toBe(AMOUNT);
  });
});

it('queued lines are reconciled at start-up', async () => {
  const { office } = await createFirm();
  await office.run(importAsNewEntry, DEBIT);
  await office.run(queueLineReconciliation, [await office.run(bookManualEntry)]);
  await office.run(resumeReconciliation);

  expect(await office.run(listNotices)).toHaveLength(1);
});

it('a confirmed expense stays deleted if another device changes its VAT rate later', async () => {
  const { phone, office } = await createFirm();
  const { id } = await office.run(bookManualEntry);
  await office.run(importEntries, DEBIT);
  await syncInOrder(office, phone);
  await office.run(deleteManualEntry, id);
  await phone.run(updateManualEntry, id, { vatRate: '3.8' });
  await phone.run(updateManualEntry, id, { vatRate: '2.6' });
  await syncInOrder(office, phone, office);

  expect(await office.run(listEntries)).toEqual([]);
  expect(await office.run(listNotices)).toMatchObject([{ groups: ['deleted'] }]);
});
