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
  previewEntries,
} from '../../../test/bookkeeping-helpers';
import {
  addSyncedInvoices,
  AMOUNT,
  CREDIT,
  DEBIT,
  getBlocker,
  listEntries,
  sumEntries,
  undoPayment,
} from '../../../test/sync/bank-helpers';
import { createInvoice } from '../../../test/sync/device-commands';
import { createDevice, setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { bookImport } from '../../data/bank/book-import';
import { addManualEntry, deleteManualEntry } from '../../data/ledger/manual-entry-commands';
import { discardDuplicateEntry, keepDuplicateEntry } from '../../data/notices/duplicate-entries';
import { listNotices } from '../../data/notices/notices';
import { markInvoicePaid, recordPayment } from '../../data/payments/payments';

const { createFirm } = setUpSyncTests();

const CREDIT_SUMMARY = buildEntry({ id: 'entry-credit', amount: AMOUNT });
const DEBIT_SUMMARY = buildEntry({ id: 'entry-debit', amount: AMOUNT, direction: 'DBIT' });

const createFirmWithInvoices = () => createFirm().then(addSyncedInvoices);

it.each([
  ['"mark paid"', (store, id) => markInvoicePaid(store, id)],
  [
    'an earlier payment',
    (store, id) => recordPayment(store, id, { date: '2026-12-01', amount: AMOUNT }),
  ],
])(
  'the reversal of a credit that was concurrent with %s reopens the invoice',
  async (_, payInvoice) => {
    const { phone, office, invoice } = await createFirmWithInvoices();
    const credit = { amount: AMOUNT, reference: invoice.reference };
    await phone.run(payInvoice, invoice.id);
    await office.run(importEntries, buildPayment(credit));
    await syncInOrder(phone, office);
    await office.run(
      importEntries,
      buildPayment({ ...credit, direction: 'DBIT', isReversal: true }),
    );

    expect(await office.run(sumEntries)).toBe('0.00');
  },
);

describe('a line that two devices book under different entry ids', () => {
  it('counts once if one device had deleted its first booking', async () => {
    const { phone, office, invoice } = await createFirmWithInvoices();
    await phone.run(importAsNewEntry, CREDIT);
    await phone.run(deleteManualEntry, (await phone.run(listEntries))[0].id);
    await phone.run(assignEntry, CREDIT, invoice);
    await office.run(assignEntry, CREDIT, invoice);
    await syncInOrder(office, phone, office);

    expect(await office.run(sumEntries)).toBe(AMOUNT);
  });

  it.each(['invoice', 'otherInvoice'])(
    'counts as its detailed report, if its summary went to %s',
    async (name) => {
      const firm = await createFirmWithInvoices();
      const { phone, office, invoice } = firm;
      await office.run(assignEntry, CREDIT, invoice);
      await phone.run(assignEntry, CREDIT_SUMMARY, firm[name]);
      await syncInOrder(office, phone, office);

      expect(await office.run(sumEntries)).toBe(AMOUNT);
      expect(await office.run(sumEntries, invoice)).toBe(AMOUNT);
    },
  );

  it('counts once as an expense', async () => {
    const { phone, office } = await createFirm();
    await office.run(importAsNewEntry, DEBIT);
    await phone.run(importAsNewEntry, DEBIT_SUMMARY);
    await syncInOrder(office, phone, office);

    expect(await office.run(sumEntries)).toBe(AMOUNT);
  });

  it('counts once if a third device booked a summary that has been superseded', async () => {
    const { session, phone, office, customerId } = await createFirm();
    const tablet = createDevice(session);
    const invoice = await office.run(createInvoice, customerId);
    await office.run(markInvoicePaid, invoice.id);
    await syncInOrder(office, phone, tablet);
    await tablet.run(importAsNewEntry, CREDIT_SUMMARY);
    await phone.run(assignEntry, CREDIT_SUMMARY, invoice);
    await office.run(assignEntry, CREDIT, invoice);
    await syncInOrder(office, phone, tablet, office);

    expect(await office.run(sumEntries)).toBe(AMOUNT);
  });

  it('gives a notice if the surplus expense was edited', async () => {
    const { phone, office } = await createFirm();
    await office.run(importAsNewEntry, DEBIT);
    await phone.run(importAsNewEntry, DEBIT_SUMMARY);
    await phone.update('ledgerEntries', (await phone.run(listEntries))[0].id, { note: 'Primer' });
    await syncInOrder(office, phone, office);

    expect(await office.run(listNotices)).toMatchObject([{ lost: { note: 'Primer' } }]);
  });

  it('gives a notice if one device booked a batch and the other a part of it', async () => {
    const { phone, office } = await createFirm();
    const batch = { id: 'batch', direction: 'DBIT' };
    const details = ['T1', 'T2'].map((id) => buildTransaction({ id, amount: '50.00' })).join('');
    const [proposal] = await office.run(previewEntries, [buildEntry({ ...batch, details })]);
    const action = { type: 'createEntry', category: 'tools', vatRate: null };
    await office.run(bookImport, [{ ...proposal, action }]);
    await phone.run(importAsNewEntry, buildEntry(batch));
    await syncInOrder(office, phone, office);

    expect(await office.run(listNotices)).toMatchObject([
      { kept: { amount: '100.00' }, lost: { amount: '50.00' } },
    ]);
  });
});

describe('a receipt on one device and its debit on another', () => {
  async function bookOnBothDevices() {
    const { phone, office } = await createFirm();
    const receipt = await phone.run(bookManualEntry);
    await office.run(importAsNewEntry, DEBIT);
    await syncInOrder(office, phone, office);
    return { phone, office, receipt, notice: (await phone.run(listNotices))[0] };
  }

  it('give a notice on both devices', async () => {
    const { office, receipt, notice } = await bookOnBothDevices();

    expect(notice).toMatchObject({ type: 'possibleDuplicate', kept: { id: receipt.id } });
    expect(await office.run(listNotices)).toMatchObject([{ id: notice.id }]);
  });

  it('count once after the imported entry is discarded', async () => {
    const { phone, office, receipt, notice } = await bookOnBothDevices();
    await phone.run(discardDuplicateEntry, notice);
    await syncInOrder(phone, office);

    expect(await office.run(listEntries)).toMatchObject([{ id: receipt.id }]);
    expect(await office.run(getBlocker, DEBIT)).toBe('imported');
    expect(await office.run(listNotices)).toEqual([]);
  });

  it('both stay without a notice after "Keep both"', async () => {
    const { phone, office, notice } = await bookOnBothDevices();
    await phone.run(keepDuplicateEntry, notice);
    await syncInOrder(phone, office);

    expect(await office.run(sumEntries)).toBe('216.20');
    expect(await office.run(listNotices)).toEqual([]);
  });

  it('give no notice if the import had proposed the receipt', async () => {
    const { phone, office } = await createFirm();
    await office.run(bookManualEntry);
    await office.run(importAsNewEntry, DEBIT);
    await syncInOrder(office, phone);

    expect(await phone.run(listNotices)).toEqual([]);
  });
});

it('a receipt that is entered after its debit was imported gives a notice', async () => {
  const { office } = await createFirm();
  await office.run(importAsNewEntry, DEBIT);
  const [imported] = await office.run(listEntries);
  await office.run(addManualEntry, convertToManualEntry(imported));

  expect(await office.run(listNotices)).toMatchObject([{ lost: { id: imported.id } }]);
});

describe('an entry that one device removes while a line confirms it on another', () => {
  async function undoAndConfirm(credit) {
    const firm = await createFirmWithInvoices();
    const { phone, office, invoice } = firm;
    await phone.run(markInvoicePaid, invoice.id);
    await syncInOrder(phone, office);
    await phone.run(undoPayment, invoice, 'markedPaid');
    await office.run(assignEntry, credit, invoice);
    return firm;
  }

  it.each(['40.00', AMOUNT, '120.00'])('is replaced by the credit of %s', async (amount) => {
    const { phone, office } = await undoAndConfirm(buildPayment({ amount }));
    await syncInOrder(office, phone, office);

    expect(await office.run(sumEntries)).toBe(amount);
  });

  it('counts once if it was marked paid again', async () => {
    const { phone, office, invoice } = await undoAndConfirm(CREDIT);
    await phone.run(markInvoicePaid, invoice.id);
    await syncInOrder(office, phone, office);

    expect(await office.run(sumEntries)).toBe(AMOUNT);
  });

  it('is not replaced again after the credit is undone', async () => {
    const { phone, office, invoice } = await undoAndConfirm(CREDIT);
    await syncInOrder(office, phone);
    await phone.run(undoPayment, invoice, 'bank');
    await syncInOrder(phone, office);

    expect(await office.run(sumEntries)).toBe('0.00');
  });

  it('is restored if it is an expense', async () => {
    const { phone, office } = await createFirm();
    const { id } = await phone.run(bookManualEntry);
    await syncInOrder(phone, office);
    await phone.run(deleteManualEntry, id);
    await office.run(importEntries, DEBIT);
    await syncInOrder(office, phone, office);

    expect(await office.run(listEntries)).toMatchObject([{ id }]);
  });
});

describe('an entry that is removed after a line confirmed it', () => {
  it('stays undone', async () => {
    const { phone, office, invoice } = await createFirmWithInvoices();
    await office.run(markInvoicePaid, invoice.id);
    await office.run(assignEntry, CREDIT, invoice);
    await office.run(undoPayment, invoice, 'markedPaid');
    await syncInOrder(office, phone);

    expect(await phone.run(sumEntries)).toBe('0.00');
  });

  it('stays deleted', async () => {
    const { phone, office } = await createFirm();
    const { id } = await office.run(bookManualEntry);
    await office.run(importEntries, DEBIT);
    await office.run(deleteManualEntry, id);
    await syncInOrder(office, phone);

    expect(await phone.run(listEntries)).toEqual([]);
  });
});
