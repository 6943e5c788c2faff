import { reconcileQueuedLines } from '../../data/bank/reconcile-lines';
import { completeInterruptedBookings } from '../../data/bank/save-bookings';
import { reconcileQueuedInvoices } from '../../data/payments/reconcile-invoice';
import type { Store } from '../../data/store/store';
import { CURSOR_KEY, type SyncCursor } from './sync-cursor';

/**
 * Drains the reconciliation queues at start-up. Lines wait for the end of an interrupted pull,
 * because an undo or a deletion that was derived from partial data is not corrected later.
 */
export async function resumeReconciliation(store: Store): Promise<void> {
  await completeInterruptedBookings(store);
  const cursor = await store.getLocal<SyncCursor>(CURSOR_KEY);
  if (!cursor?.repair) await reconcileQueuedLines(store);
  await reconcileQueuedInvoices(store);
}
