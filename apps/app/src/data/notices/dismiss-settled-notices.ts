import { isBankTransaction } from '@craftsman/domain/records/bank-transaction';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { getStamp, isConflictCopy } from '@craftsman/domain/records/field-groups';
import { isLedgerEntry, type LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import type { Store } from '../store/store';
import { dismissDisprovedDuplicates } from './disproved-duplicates';
import { dismissNotices, listNotices, type Notice } from './notices';
import { findLostAssignment, listLostGroups } from './restore-version';

type AnyRecord = RecordOf<CollectionName>;

function isSettledBy(notice: Notice, record: AnyRecord): boolean {
  if (notice.type === 'frozenTwice') return record.deleted || !isConflictCopy(record);
  if (notice.type === 'possibleDuplicate') return record.deleted;
  if (notice.type !== 'overwritten') return false;
  // A restored server can send the losing values too, but with their old stamps.
  const isRewritten = (group: string): boolean =>
    getStamp(record, group) > getStamp(notice.lost, group);
  return notice.groups.every(isRewritten) && listLostGroups(notice, record).length === 0;
}

/** Notices about ledger entries are also settled by entries other than the lost one. */
function isSettledByEntry(notice: Notice, entry: LedgerEntry): boolean {
  if (notice.type === 'possibleDuplicate') {
    if (entry.id === notice.kept.id) return entry.deleted;
    return (
      entry.source === 'undo' &&
      [notice.kept, notice.lost].some(({ id }) => id === entry.originalEntryId)
    );
  }
  const lost = findLostAssignment(notice);
  if (!lost || entry.id === lost.id) return false;
  return (
    entry.source === 'bank' &&
    entry.documentId === lost.documentId &&
    entry.date === lost.date &&
    entry.amount === lost.amount
  );
}

/** Dismisses the notices that `serverRecords` show to have been restored or settled on another device. */
export async function dismissSettledNotices(
  store: Store,
  serverRecords: AnyRecord[],
): Promise<void> {
  const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
  const entries = serverRecords.filter(isLedgerEntry);
  const settledNotices = (await listNotices(store)).filter((notice) => {
    if (entries.some((entry) => isSettledByEntry(notice, entry))) return true;
    const record = recordsById.get(notice.lost.id);
    return record !== undefined && isSettledBy(notice, record);
  });
  await dismissNotices(store, settledNotices);
  await dismissDisprovedDuplicates(store, serverRecords.filter(isBankTransaction));
}
