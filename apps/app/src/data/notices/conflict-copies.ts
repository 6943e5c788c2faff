import { createConflict } from '@craftsman/domain/merge/conflict';
import { updateRecord } from '@craftsman/domain/records/write-record';
import { unwrapResult } from '@craftsman/domain/result';
import { listAffectedInvoiceIds } from '../payments/list-affected-invoice-ids';
import { queueReconciliation, reconcileQueuedInvoices } from '../payments/reconcile-invoice';
import { deleteRecord, findRecord } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';
import { mergeIntoStore } from './merge-into-store';
import { dismissNotices, type Notice } from './notices';

/** Returns the notice of an unsettled conflict copy, also on a device that joined after the conflict. */
export async function findCopyNotice(store: StoreReader, recordId: string): Promise<Notice | null> {
  for (const collection of ['documents', 'workReports'] as const) {
    const lost = await findRecord(store, collection, recordId);
    const kept = await store.get(collection, lost?.conflictOfId ?? null);
    if (!lost || !kept) continue;
    const conflict = createConflict({ type: 'frozenTwice', collection, kept, lost, groups: [] });
    return { ...conflict, timeMs: Date.parse(lost.updatedAt) };
  }
  return null;
}

/** Makes the copy a record in its own right. A document gets a new number if its number is taken. */
export async function keepConflictCopy(store: Store, notice: Notice): Promise<void> {
  const { collection, lost } = notice;
  const copy = (await store.get(collection, lost.id)) ?? lost;
  const record = unwrapResult(
    updateRecord(collection, copy, { conflictOfId: null }, store.getTime()),
  );
  await queueReconciliation(store, listAffectedInvoiceIds([record]));
  await mergeIntoStore(store, collection, [record]);
  await reconcileQueuedInvoices(store);
  await dismissNotices(store, [notice]);
}

export async function discardConflictCopy(store: Store, notice: Notice): Promise<void> {
  await deleteRecord(store, notice.collection, notice.lost.id);
  await dismissNotices(store, [notice]);
}
