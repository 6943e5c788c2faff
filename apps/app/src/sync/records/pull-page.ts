import type { CollectionName } from '@craftsman/domain/records/collections';
import type { PullPage } from '@craftsman/domain/services/sync-transport';
import { dismissSettledNotices } from '../../data/notices/dismiss-settled-notices';
import { convertToRow, getTableName, type Row } from '../../data/store/rows';
import { pushChanges } from './push-records';
import { queueRepairs } from './repair-records';
import { replicateTable } from './replicate-table';
import { sendRequest, updateCursor, type SyncSession } from './sync-session';

/** A page is stored in one transaction, during which screens cannot read its table. */
const PAGE_SIZE = 500;

/** Pulls and stores the next page of `collection`. */
export async function pullPage(
  session: SyncSession,
  collection: CollectionName,
): Promise<PullPage<CollectionName>> {
  const { store, transport, signal } = session;
  const { revisions, firstSyncStartedAt, hasPulledCompany } = session.cursor;
  const afterRevision = revisions[collection] ?? 0;
  let page: PullPage<CollectionName> = { records: [], revision: afterRevision, hasMore: false };

  async function pullRows(): Promise<Row[]> {
    page = await sendRequest(session, (mark) =>
      transport.pull(collection, { mark, afterRevision, limit: PAGE_SIZE }, signal),
    );
    // What is older than this device's first sync was repaired by the other devices.
    const recentRecords = page.records.filter(
      ({ updatedAt }) => updatedAt >= (firstSyncStartedAt ?? ''),
    );
    await queueRepairs(session, collection, recentRecords);
    await dismissSettledNotices(store, page.records);
    return page.records.map((record) => convertToRow(collection, record));
  }

  await replicateTable(store.database[getTableName(collection)], {
    pushChanges: (changes) => pushChanges(session, changes),
    pullRows,
  });
  await updateCursor(session, {
    revisions: { ...revisions, [collection]: page.revision },
    hasPulledCompany: hasPulledCompany || collection === 'company',
  });
  return page;
}
