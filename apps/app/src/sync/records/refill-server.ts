import { getTableName, parseRows } from '../../data/store/rows';
import { queueAllUploads } from '../files/upload-queue';
import { pushVersions } from './push-records';
import { PUSH_BATCH_SIZE } from './replicate-table';
import { loadServerRows } from './replication-metadata';
import { updateCursor, type SyncSession } from './sync-session';

/**
 * Sends a restored server every record as this device last had it from the server. Unsent changes
 * follow through the ordinary push, so they are still recognised as changes.
 */
export async function refillServer(session: SyncSession): Promise<void> {
  const { store, cursor } = session;
  if (cursor.refill === null) return;
  const { lostMark, collections } = cursor.refill;

  for (const [index, collection] of collections.entries()) {
    const table = store.database[getTableName(collection)];
    for await (const records of store.scan(collection, PUSH_BATCH_SIZE)) {
      const serverRows = await loadServerRows(
        table,
        records.map((record) => record.id),
      );
      const versions = parseRows(collection, serverRows).map((record) => ({
        record,
        replacedValues: {},
      }));
      await pushVersions(session, collection, versions);
    }
    await updateCursor(session, {
      refill: { lostMark, collections: collections.slice(index + 1) },
    });
  }
  await queueAllUploads(store);
  await updateCursor(session, { refill: null });
}
