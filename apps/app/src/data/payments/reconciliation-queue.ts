/** Device-local queues of record ids, which let a reconciliation survive a crash. */
import type { Store } from '../store/store';

type QueueName = 'invoices' | 'lines';

interface QueueItem {
  key: string;
  recordIds: string[];
}

function getKeyPrefix(queueName: QueueName): string {
  return `reconciliationQueue/${queueName}/`;
}

/** Returns the local key of the new item. Empty `recordIds` write nothing. */
export async function enqueueIds(
  store: Store,
  queueName: QueueName,
  recordIds: string[],
): Promise<string> {
  const key = getKeyPrefix(queueName) + store.createId();
  if (recordIds.length > 0) await store.setLocal(key, { key, recordIds } satisfies QueueItem);
  return key;
}

/** Removes the queued ids once `reconcile` has succeeded for them. An empty queue costs one read. */
export async function drainQueue(
  store: Store,
  queueName: QueueName,
  reconcile: (store: Store, recordIds: string[]) => Promise<void>,
): Promise<void> {
  const items = await store.listLocal<QueueItem>(getKeyPrefix(queueName));
  if (items.length === 0) return;
  await reconcile(store, [...new Set(items.flatMap((item) => item.recordIds))]);
  for (const { key } of items) await store.removeLocal(key);
}
