import {
  findValidEntry,
  isRestoredEntry,
  isValidEntry,
  type DuplicateEntry,
  type LineState,
} from '@craftsman/domain/bank/line-state';
import { createManualEntryMatcher } from '@craftsman/domain/bank/match-manual-entries';
import type { StoreReader } from '../store/store';
import {
  getSurroundingPeriod,
  listNearbyTransactions,
  listUnconfirmedEntries,
} from './booked-transactions';

/** Finds the lines that created or restored a manual entry, although they could confirm another one. */
export async function listPossibleDuplicates(
  store: StoreReader,
  states: LineState[],
): Promise<DuplicateEntry[]> {
  const imports = states.flatMap((state) => {
    const entry = findValidEntry(state);
    if (entry?.source !== 'manual') return [];
    return state.ownEntries.includes(entry) || isRestoredEntry(state, entry)
      ? [{ state, entry }]
      : [];
  });
  if (imports.length === 0) return [];

  const lines = imports.map(({ state }) => state.transaction);
  // An entry near these lines can have been confirmed by a line that is twice as far away.
  const { startDate, endDate } = getSurroundingPeriod(lines);
  const transactions = await listNearbyTransactions(store, [
    { date: startDate },
    { date: endDate },
  ]);
  const findManualEntry = createManualEntryMatcher(
    await listUnconfirmedEntries(store, lines, transactions),
  );

  return imports.flatMap(({ state, entry }) => {
    const { transaction, confirmedEntry } = state;
    const confirmsOtherEntry =
      confirmedEntry &&
      !transaction.isSuperseded &&
      confirmedEntry.id !== entry.id &&
      isValidEntry(state, confirmedEntry);
    const keptEntry = confirmsOtherEntry
      ? confirmedEntry
      : findManualEntry({ ...transaction, currency: entry.currency }, [
          entry.id,
          ...transaction.distinctEntryIds,
        ]);
    return keptEntry ? [{ transaction, entry, keptEntry, isCertain: false, isOverlap: false }] : [];
  });
}
