/** Rules that span records, which the merge of a single record cannot keep. */
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import isDeepEqual from 'fast-deep-equal';
import {
  affectsLines,
  queueLineReconciliation,
  reconcileQueuedLines,
} from '../../data/bank/reconcile-lines';
import { listAffectedInvoiceIds } from '../../data/payments/list-affected-invoice-ids';
import {
  queueReconciliation,
  reconcileQueuedInvoices,
} from '../../data/payments/reconcile-invoice';
import { listDeletedParentIds, restoreUsedParents } from './deleted-parents';
import { updateCursor, type SyncSession } from './sync-session';

type AnyRecord = RecordOf<CollectionName>;

/** Notes what has to be checked because of `serverRecords`. Call it before they are stored. */
export async function queueRepairs(
  session: SyncSession,
  collection: CollectionName,
  serverRecords: AnyRecord[],
): Promise<void> {
  if (serverRecords.length === 0) return;
  const { store } = session;
  const localById = await store.getMany(
    collection,
    serverRecords.map((record) => record.id),
  );
  const changedRecords = serverRecords.filter(
    (record) => !isDeepEqual(record, localById.get(record.id)),
  );
  const replacedRecords = changedRecords.flatMap((record) => localById.get(record.id) ?? []);

  const invoiceIds = listAffectedInvoiceIds([...changedRecords, ...replacedRecords]);
  const parentIds = await listDeletedParentIds(store, collection, changedRecords);
  const lineRecords = affectsLines(collection) ? changedRecords : [];
  if (invoiceIds.length + parentIds.length + lineRecords.length === 0) return;

  const queuedIds = session.cursor.repair?.deletedParentIds ?? [];
  await updateCursor(session, { repair: { deletedParentIds: [...queuedIds, ...parentIds] } });
  await queueReconciliation(store, invoiceIds);
  await queueLineReconciliation(store, lineRecords);
}

/** Call it only after every collection is pulled, because partial data would look inconsistent. */
export async function repairRecords(session: SyncSession): Promise<void> {
  const { store } = session;
  await restoreUsedParents(store, session.cursor.repair?.deletedParentIds ?? []);
  await reconcileQueuedLines(store);
  await reconcileQueuedInvoices(store);
  await updateCursor(session, { repair: null });
}
