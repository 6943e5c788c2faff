import { getChangedDocumentsSince } from 'rxdb/plugins/core';
import { listRejections } from '../../data/notices/notices';
import { RECORD_TABLE_NAMES, type Table } from '../../data/store/database';
import type { Store } from '../../data/store/store';
import { countRowsWrittenAfter } from '../../data/store/table-access';
import { loadPushCheckpoint, loadServerRows } from './replication-metadata';

/** More than one pulled page, which is the most that lies after a push checkpoint without being unsent. */
const COMPARED_ROW_COUNT = 1_000;

/** Returns `null` if no row lies after the push checkpoint, so that there is nothing to replicate. */
export async function countUnsentRows(table: Table): Promise<number | null> {
  const { documents: rows, checkpoint } = await getChangedDocumentsSince(
    table.storageInstance,
    COMPARED_ROW_COUNT,
    await loadPushCheckpoint(table),
  );
  if (rows.length === 0) return null;
  const serverRows = await loadServerRows(
    table,
    rows.map((row) => row.id),
  );
  const serverJsonById = new Map(serverRows.map((row) => [row.id, row.json]));
  const unsentCount = rows.filter((row) => row.json !== serverJsonById.get(row.id)).length;
  if (rows.length < COMPARED_ROW_COUNT) return unsentCount;
  return unsentCount + (await countRowsWrittenAfter(table, checkpoint.lwt));
}

/** Counts the records with changes that the server does not have: queued or rejected. */
export async function countUnsentRecords(store: Store): Promise<number> {
  const rejections = await listRejections(store);
  const counts = await Promise.all(
    RECORD_TABLE_NAMES.map((name) => countUnsentRows(store.database[name])),
  );
  return counts.reduce<number>((sum, count) => sum + (count ?? 0), rejections.length);
}
