import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { listNotices } from '../../data/notices/notices';
import { getTableName, parseRows } from '../../data/store/rows';
import { queueAllUploads } from '../files/upload-queue';
import { pushVersions } from './push-records';
import { PUSH_BATCH_SIZE } from './replicate-table';
import { loadServerRows } from './replication-metadata';
import { updateCursor, type SyncSession } from './sync-session';

async function refillCollection(session: SyncSession, collection: CollectionName): Promise<void> {
  const { store } = session;
  const table = store.database[getTableName(collection)];

  async function pushUnchanged(records: RecordOf<CollectionName>[]): Promise<void> {
    const versions = records.map((record) => ({ record, replacedValues: {} }));
    await pushVersions(session, collection, versions);
  }

  for await (const records of store.scan(collection, PUSH_BATCH_SIZE)) {
    const ids = records.map((record) => record.id);
    await pushUnchanged(parseRows(collection, await loadServerRows(table, ids)));
  }
  // A conflict copy that no device has pulled yet exists only in its notice.
  for (const notice of await listNotices(store)) {
    if (notice.type === 'frozenTwice' && notice.collection === collection) {
      await pushUnchanged([notice.lost]);
    }
  }
}

/**
 * Sends a restored server every record as this device last had it from the server. Unsent changes
 * follow through the ordinary push, so they are still recognised as changes.
 */
export async function refillServer(session: SyncSession): Promise<void> {
  if (session.cursor.refill === null) return;
  const { lostMark, collections } = session.cursor.refill;
  for (const [index, collection] of collections.entries()) {
    await refillCollection(session, collection);
    await updateCursor(session, {
      refill: { lostMark, collections: collections.slice(index + 1) },
    });
  }
  await queueAllUploads(session.store);
  await updateCursor(session, { refill: null });
}
