import type { BankTransaction } from '@craftsman/domain/records/bank-transaction';
import { enqueueIds } from '../payments/reconciliation-queue';
import type { Store } from '../store/store';
import { dismissNotices, listNotices, type PossibleDuplicate } from './notices';

type BookedLine = Pick<BankTransaction, 'id' | 'confirmedEntryId' | 'distinctEntryIds'>;

/** Whether `line` shows that the two entries of `notice` are different payments. */
export function isDisprovedBy(
  { kept, lineId, isOverlap }: PossibleDuplicate,
  line: BookedLine,
): boolean {
  if (line.id === lineId) return line.distinctEntryIds.includes(kept.id);
  return !isOverlap && line.confirmedEntryId === kept.id;
}

/** Queues the line of each dismissed notice, because another entry may match it. */
export async function dismissDisprovedDuplicates(store: Store, lines: BookedLine[]): Promise<void> {
  if (lines.length === 0) return;
  const notices = (await listNotices(store))
    .filter((notice) => notice.type === 'possibleDuplicate')
    .filter((notice) => lines.some((line) => isDisprovedBy(notice, line)));
  const lineIds = notices.map((notice) => notice.lineId);
  await enqueueIds(store, 'lines', lineIds);
  await dismissNotices(store, notices);
}
