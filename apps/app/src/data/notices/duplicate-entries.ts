import { compareDecimals } from '@craftsman/domain/money/decimal';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { loadRemovals } from '../bank/load-line-states';
import { rebookLine } from '../bank/rebook-line';
import { deleteRecord, findRecord } from '../store/record-commands';
import type { Store } from '../store/store';
import { dismissNotices, type PossibleDuplicate } from './notices';

/** Declares the two entries to be different payments. */
export async function keepDuplicateEntry(store: Store, notice: PossibleDuplicate): Promise<void> {
  await store.update('ledgerEntries', notice.lost.id, ({ knownEntryIds }) => ({
    knownEntryIds: [...knownEntryIds, notice.kept.id],
  }));
  await dismissNotices(store, [notice]);
}

/**
 * Deletes the imported entry, and lets its line confirm the kept one. The sum of a batch confirms
 * nothing, so that the rest of the batch can be imported.
 */
export async function discardDuplicateEntry(
  store: Store,
  notice: PossibleDuplicate,
): Promise<void> {
  const { lost } = notice;
  const kept = await findRecord(store, 'ledgerEntries', notice.kept.id);
  if (!kept || (await loadRemovals(store, [kept])).size > 0) {
    throw new ProblemError(createProblem('recordNotFound'));
  }
  if (compareDecimals(lost.amount, kept.amount) <= 0) {
    await rebookLine(store, lost, { type: 'confirmEntry', entry: kept });
  }
  await deleteRecord(store, 'ledgerEntries', lost.id);
  await dismissNotices(store, [notice]);
}
