import { createProblem, ProblemError, type Problem } from '@craftsman/domain/result';
import { listNearbyTransactions } from '../bank/booked-transactions';
import { filterValidEntries } from '../bank/load-line-states';
import { rebookLine } from '../bank/rebook-line';
import { reconcileLines, removeDuplicateEntry } from '../bank/reconcile-lines';
import { deleteManualEntry } from '../ledger/manual-entry-commands';
import type { Store } from '../store/store';
import { isDisprovedBy } from './disproved-duplicates';
import { dismissNotices, type PossibleDuplicate } from './notices';

/** Declares the two entries to be different payments. A further match gets a notice of its own. */
export async function keepDuplicateEntry(store: Store, notice: PossibleDuplicate): Promise<void> {
  await store.update('bankTransactions', notice.lineId, ({ distinctEntryIds }) => ({
    distinctEntryIds: [...distinctEntryIds, notice.kept.id],
  }));
  await dismissNotices(store, [notice]);
  await reconcileLines(store, [notice.lineId]);
}

async function rejectStaleNotice(
  store: Store,
  notice: PossibleDuplicate,
  problem: Problem,
): Promise<never> {
  await dismissNotices(store, [notice]);
  throw new ProblemError(problem);
}

/**
 * Removes the line's entry, and lets the line confirm the kept one. The sum of a batch confirms
 * nothing, so that the rest of the batch can be imported.
 */
export async function discardDuplicateEntry(
  store: Store,
  notice: PossibleDuplicate,
): Promise<void> {
  const { lost } = notice;
  const kept = await store.get('ledgerEntries', notice.kept.id);
  const line = await store.get('bankTransactions', notice.lineId);
  if (!kept || !line || (await filterValidEntries(store, [kept])).length === 0) {
    return rejectStaleNotice(store, notice, createProblem('recordNotFound'));
  }
  const nearbyLines = await listNearbyTransactions(store, [kept]);
  if (nearbyLines.some((nearbyLine) => isDisprovedBy(notice, nearbyLine))) {
    return rejectStaleNotice(store, notice, createProblem('paymentAlreadyImported'));
  }

  // A restored entry is deleted while the line still confirms it, or a sync could restore it again.
  const isRestored = line.confirmedEntryId === lost.id;
  if (isRestored) await deleteManualEntry(store, lost.id);
  const isBatchSum = notice.isOverlap && line.amount === line.entryAmount;
  if (!isBatchSum) await rebookLine(store, lost, { type: 'confirmEntry', entry: kept });
  if (!isRestored) await removeDuplicateEntry(store, lost);
  await dismissNotices(store, [notice]);
}
