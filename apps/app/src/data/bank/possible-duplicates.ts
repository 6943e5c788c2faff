import {
  findValidEntry,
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

/** Finds the lines that became a new expense or income, although they could confirm another entry. */
export async function listPossibleDuplicates(
  store: StoreReader,
  states: LineState[],
): Promise<DuplicateEntry[]> {
  const imports = states.flatMap((state) => {
    const entry = findValidEntry(state);
    return entry?.source === 'manual' && state.ownEntries.includes(entry)
      ? [{ ...state, entry }]
      : [];
  });
  if (imports.length === 0) return [];

  const lines = imports.map(({ transaction }) => transaction);
  // An entry near these lines can have been confirmed by a line that is twice as far away.
  const { startDate, endDate } = getSurroundingPeriod(lines);
  const transactions = await listNearbyTransactions(store, [
    { date: startDate },
    { date: endDate },
  ]);
  const findManualEntry = createManualEntryMatcher(
    await listUnconfirmedEntries(store, lines, transactions),
  );

  return imports.flatMap(({ transaction, entry, confirmedEntry, removals }) => {
    const isConfirming = confirmedEntry && !removals.has(confirmedEntry.id);
    const keptEntry = isConfirming
      ? confirmedEntry
      : findManualEntry({ ...transaction, currency: entry.currency });
    return keptEntry && keptEntry.id !== entry.id ? [{ entry, keptEntry, isCertain: false }] : [];
  });
}
