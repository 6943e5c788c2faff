import { sumAmounts } from '@craftsman/domain/money/decimal';
import { buildPayment } from '@craftsman/paperwork/test/build-statement';
import { undoEntry } from '../../src/data/payments/payments';
import { previewEntries } from '../bookkeeping-helpers';
import { createInvoice } from './device-commands';
import { syncInOrder } from './test-devices';

/** The total of the invoice that `createInvoice` issues. */
export const AMOUNT = '108.10';
export const CREDIT = buildPayment({ id: 'credit', amount: AMOUNT });
export const DEBIT = buildPayment({ id: 'debit', amount: AMOUNT, direction: 'DBIT' });

export async function addSyncedInvoices({ phone, office, customerId }) {
  const invoice = await office.run(createInvoice, customerId);
  const otherInvoice = await office.run(createInvoice, customerId);
  await syncInOrder(office, phone);
  return { phone, office, invoice, otherInvoice };
}

export const listEntries = (store) => store.list('ledgerEntries', 'byDate');

/** Sums the entries of `invoice`, or else the whole ledger. */
export async function sumEntries(store, invoice) {
  const entries = (await listEntries(store)).filter(
    ({ documentId }) => !invoice || documentId === invoice.id,
  );
  return sumAmounts(entries.map(({ amount }) => amount));
}

export async function undoPayment(store, invoice, source) {
  const entries = await store.list('ledgerEntries', 'byDocument', { prefix: [invoice.id] });
  await undoEntry(store, invoice.id, entries.findLast((entry) => entry.source === source).id);
}

export async function getBlocker(store, entry) {
  return (await previewEntries(store, [entry]))[0].blocker;
}
