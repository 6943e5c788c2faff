import { createLineSet } from '@craftsman/domain/bank/line-identity';
import type { LineProposal } from '@craftsman/domain/bank/line-proposal';
import { createRecord, updateRecord } from '@craftsman/domain/records/write-record';
import { unwrapResult } from '@craftsman/domain/result';
import { dismissDisprovedDuplicates } from '../notices/disproved-duplicates';
import { changeInvoiceAccounts, insertEntries } from '../payments/reconcile-invoice';
import type { Store } from '../store/store';
import { listBookedTransactions, listNearbyTransactions } from './booked-transactions';
import { planBookings, type Booking } from './plan-bookings';

export const BANK_IMPORT_LOCK = 'bankImport';
/** A batch shares its database commits, and blocks other payments while it is booked. */
const BATCH_SIZE = 100;

function saveTransactions(store: Store, bookings: Booking[]): Promise<void> {
  const fieldsById = new Map(bookings.map(({ transaction: { id, ...fields } }) => [id, fields]));
  return store.modifyMany('bankTransactions', [...fieldsById.keys()], (current, id) => {
    const fields = fieldsById.get(id);
    if (!fields) return current;
    return unwrapResult(
      current
        ? updateRecord('bankTransactions', current, fields, store.getTime())
        : createRecord('bankTransactions', id, fields, store.getTime()),
    );
  });
}

/** Writes the ledger entries before the transactions, so repeating the import completes a crashed one. */
export function bookBatch(store: Store, proposals: LineProposal[]): Promise<void> {
  const invoiceIds = proposals.flatMap(({ action }) =>
    action.type === 'payInvoice' ? [action.invoice.id] : [],
  );
  return changeInvoiceAccounts(store, invoiceIds, async () => {
    const bookings = await planBookings(store, proposals);
    const entries = bookings.flatMap((booking) => booking.entries);
    await insertEntries(store, entries);
    await saveTransactions(store, bookings);
    const transactions = bookings.map((booking) => booking.transaction);
    await dismissDisprovedDuplicates(store, transactions);
  });
}

/** Carries out the actions of `proposals`, except on lines that were booked since the preview. */
export async function bookImport(
  store: Store,
  proposals: LineProposal[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const selected = proposals.filter(({ action, blocker }) => action.type !== 'skip' && !blocker);
  if (selected.length === 0) return;

  await store.runExclusive(BANK_IMPORT_LOCK, async () => {
    const lines = selected.map((proposal) => proposal.line);
    const transactions = await listNearbyTransactions(store, lines);
    const bookedLines = createLineSet(await listBookedTransactions(store, lines, transactions));
    const unbooked = selected.filter((proposal) => !bookedLines.has(proposal.line));
    for (let startIndex = 0; startIndex < unbooked.length; startIndex += BATCH_SIZE) {
      const batch = unbooked.slice(startIndex, startIndex + BATCH_SIZE);
      await bookBatch(store, batch);
      onProgress?.((startIndex + batch.length) / unbooked.length);
    }
  });
}
