import { createLineSet } from '@craftsman/domain/bank/line-identity';
import type { LineProposal } from '@craftsman/domain/bank/line-proposal';
import { changeInvoiceAccounts } from '../payments/reconcile-invoice';
import type { Store } from '../store/store';
import { listBookedTransactions, listNearbyTransactions } from './booked-transactions';
import { planBookings } from './plan-bookings';
import { BANK_IMPORT_LOCK, completeInterruptedBookings, saveBookings } from './save-bookings';

/** A batch shares its database commits, and blocks other payments while it is booked. */
const BATCH_SIZE = 100;

/** The caller holds `BANK_IMPORT_LOCK`. */
export function bookBatch(store: Store, proposals: LineProposal[]): Promise<void> {
  const invoiceIds = proposals.flatMap(({ action }) =>
    action.type === 'payInvoice' ? [action.invoice.id] : [],
  );
  return changeInvoiceAccounts(store, invoiceIds, async () => {
    await saveBookings(store, await planBookings(store, proposals));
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

  await completeInterruptedBookings(store);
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
