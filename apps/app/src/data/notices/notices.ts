import type { ReplacedValues } from '@craftsman/domain/merge/detect-concurrency';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import type { Problem } from '@craftsman/domain/result';
import type { CommittedConflict } from '@craftsman/domain/services/sync-transport';
import type { Store, StoreReader } from '../store/store';

const NOTICE_PREFIX = 'notice/';

/** A record that the server refused. It stays here even if a later pull replaces the local record. */
export interface Rejection {
  id: 'rejection';
  type: 'rejected';
  collection: CollectionName;
  lost: RecordOf<CollectionName>;
  replacedValues: ReplacedValues | null;
  problems: Problem[];
  timeMs: number;
}

/** `lost` books the line `lineId`, whose money `kept` may book too. Each device finds this itself. */
export interface PossibleDuplicate {
  id: 'possibleDuplicate';
  type: 'possibleDuplicate';
  collection: 'ledgerEntries';
  kept: LedgerEntry;
  lost: LedgerEntry;
  lineId: string;
  /** True if `kept` belongs to another line, which may report the money in more or less detail. */
  isOverlap: boolean;
  timeMs: number;
}

export type Notice = CommittedConflict | Rejection | PossibleDuplicate;

export function getNoticeKey({ id, lost }: Pick<Notice, 'id'> & { lost: { id: string } }): string {
  return `${NOTICE_PREFIX}${lost.id}/${id}`;
}

export async function saveNotices(store: Store, notices: Notice[]): Promise<void> {
  for (const notice of notices) await store.setLocal(getNoticeKey(notice), notice);
}

export async function dismissNotices(store: Store, notices: Notice[]): Promise<void> {
  for (const notice of notices) await store.removeLocal(getNoticeKey(notice));
}

export function countNotices(store: StoreReader): Promise<number> {
  return store.countLocal(NOTICE_PREFIX);
}

/** Lists the open notices, newest first: all of them, or those of the record with `recordId`. */
export async function listNotices(store: StoreReader, recordId = ''): Promise<Notice[]> {
  const notices = await store.listLocal<Notice>(NOTICE_PREFIX + recordId);
  return notices.sort((left, right) => right.timeMs - left.timeMs);
}

export async function listRejections(store: StoreReader): Promise<Rejection[]> {
  return (await listNotices(store)).filter((notice) => notice.type === 'rejected');
}

export async function isRejected(store: StoreReader, recordId: string): Promise<boolean> {
  const key = getNoticeKey({ id: 'rejection', lost: { id: recordId } });
  return (await store.getLocal(key)) !== undefined;
}
