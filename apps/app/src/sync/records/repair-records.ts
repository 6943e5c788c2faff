/** Rules that span records, which the merge of a single record cannot keep. */
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import isDeepEqual from 'fast-deep-equal';
import { listAffectedInvoiceIds } from '../../data/payments/list-affected-invoice-ids';
import {
  queueReconciliation,
  reconcileQueuedInvoices,
} from '../../data/payments/reconcile-invoice';
import { restoreRecord } from '../../data/store/record-commands';
import type { Store } from '../../data/store/store';
import { updateCursor, type SyncSession } from './sync-session';

type AnyRecord = RecordOf<CollectionName>;

async function listDeletedCustomerIds(
  store: Store,
  collection: CollectionName,
  records: AnyRecord[],
): Promise<string[]> {
  const invoicedIds = records.flatMap((record) =>
    'kind' in record && record.kind === 'invoice' ? record.customerId : [],
  );
  const customers =
    collection === 'customers'
      ? records
      : [...(await store.getMany('customers', invoicedIds)).values()];
  return customers.filter((customer) => customer.deleted).map((customer) => customer.id);
}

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
  const customerIds = await listDeletedCustomerIds(store, collection, changedRecords);
  if (invoiceIds.length === 0 && customerIds.length === 0) return;

  const queuedIds = session.cursor.repair?.deletedCustomerIds ?? [];
  await updateCursor(session, { repair: { deletedCustomerIds: [...queuedIds, ...customerIds] } });
  await queueReconciliation(store, invoiceIds);
}

/** Call it only after every collection is pulled, because partial data would look inconsistent. */
export async function repairRecords(session: SyncSession): Promise<void> {
  const { store } = session;
  for (const customerId of new Set(session.cursor.repair?.deletedCustomerIds)) {
    const invoiceCount = await store.count('documents', 'byCustomer', {
      prefix: [customerId, 'invoice'],
    });
    const customer = await store.get('customers', customerId);
    if (customer && invoiceCount > 0) await restoreRecord(store, 'customers', customerId);
  }
  await reconcileQueuedInvoices(store);
  await updateCursor(session, { repair: null });
}
