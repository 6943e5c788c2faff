import { createRecord, updateRecord } from '@craftsman/domain/records/write-record';
import { unwrapResult } from '@craftsman/domain/result';
import { dismissDisprovedDuplicates } from '../notices/disproved-duplicates';
import { insertEntries } from '../payments/reconcile-invoice';
import { enqueueIds } from '../payments/reconciliation-queue';
import type { Store } from '../store/store';
import type { Booking } from './plan-bookings';

export const BANK_IMPORT_LOCK = 'bankImport';
const PENDING_KEY_PREFIX = 'pendingTransactions/';

type Transaction = Booking['transaction'];

interface PendingBatch {
  key: string;
  transactions: Transaction[];
}

async function saveTransactions(store: Store, transactions: Transaction[]): Promise<void> {
  const fieldsById = new Map(transactions.map(({ id, ...fields }) => [id, fields]));
  await store.modifyMany('bankTransactions', [...fieldsById.keys()], (current, id) => {
    const fields = fieldsById.get(id);
    if (!fields || (current && current.undoCount > fields.undoCount)) return current;
    return unwrapResult(
      current
        ? updateRecord('bankTransactions', current, fields, store.getTime())
        : createRecord('bankTransactions', id, fields, store.getTime()),
    );
  });
  await dismissDisprovedDuplicates(store, transactions);
}

/** No database transaction spans two collections, so the batch is noted on the device in between. */
export async function saveBookings(store: Store, bookings: Booking[]): Promise<void> {
  const key = PENDING_KEY_PREFIX + store.createId();
  const transactions = bookings.map((booking) => booking.transaction);
  const entries = bookings.flatMap((booking) => booking.entries);
  await store.setLocal(key, { key, transactions } satisfies PendingBatch);
  await insertEntries(store, entries);
  await saveTransactions(store, transactions);
  await store.removeLocal(key);
}

/** Saves the transactions whose entries a crashed `saveBookings` wrote, so that no import books them again. */
export function completeInterruptedBookings(store: Store): Promise<void> {
  return store.runExclusive(BANK_IMPORT_LOCK, async () => {
    for (const { key, transactions } of await store.listLocal<PendingBatch>(PENDING_KEY_PREFIX)) {
      const entryIds = transactions.map((transaction) => transaction.ledgerEntryId);
      const entries = await store.getMany('ledgerEntries', entryIds);
      const booked = transactions.filter((transaction) => entries.has(transaction.ledgerEntryId));
      await enqueueIds(store, 'lines', entryIds);
      await saveTransactions(store, booked);
      await store.removeLocal(key);
    }
  });
}
