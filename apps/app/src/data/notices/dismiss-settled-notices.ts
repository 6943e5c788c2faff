import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { getStamp, isConflictCopy } from '@craftsman/domain/records/field-groups';
import type { Store } from '../store/store';
import { dismissNotices, listNotices, type Notice } from './notices';
import { listLostGroups } from './restore-version';

type AnyRecord = RecordOf<CollectionName>;

function isSettledBy(notice: Notice, record: AnyRecord): boolean {
  if (notice.type === 'frozenTwice') return record.deleted || !isConflictCopy(record);
  if (notice.type !== 'overwritten') return false;
  // A restored server can send the losing values too, but with their old stamps.
  const isRewritten = (group: string): boolean =>
    getStamp(record, group) > getStamp(notice.lost, group);
  return notice.groups.every(isRewritten) && listLostGroups(notice, record).length === 0;
}

/** Dismisses the notices that `serverRecords` show to have been restored or settled on another device. */
export async function dismissSettledNotices(
  store: Store,
  serverRecords: AnyRecord[],
): Promise<void> {
  const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
  const settledNotices = (await listNotices(store)).filter((notice) => {
    const record = recordsById.get(notice.lost.id);
    return record !== undefined && isSettledBy(notice, record);
  });
  await dismissNotices(store, settledNotices);
}
