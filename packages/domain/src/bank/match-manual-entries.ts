import { getSignedEntryAmount } from '../ledger/signed-entry-amount';
import { groupBy } from '../lists/group-by';
import { MAX_BOOKING_DELAY_DAYS } from '../payments/bank-confirmation';
import type { LedgerEntry } from '../records/ledger-entry';
import { addDays } from '../time/plain-date';
import { getSignedAmount, type LineIdentity } from './statement-line';

/** A supplier's bill is booked on its date and paid up to this much later. */
export const MAX_PAYMENT_DELAY_DAYS = 45;

const MANUAL_SOURCES: LedgerEntry['source'][] = ['manual', 'markedPaid', 'payment', 'refund'];

/** Returns a function that finds the entry that booked a line's money by hand. Each is found once. */
export function createManualEntryMatcher(
  unconfirmedEntries: LedgerEntry[],
): (line: LineIdentity & { currency: string }, excludedIds?: string[]) => LedgerEntry | undefined {
  const entriesByAmount = groupBy(
    unconfirmedEntries.filter((entry) => MANUAL_SOURCES.includes(entry.source)),
    (entry) => [entry.currency + getSignedEntryAmount(entry)],
  );
  return (line, excludedIds = []) => {
    const entries = entriesByAmount.get(line.currency + getSignedAmount(line));
    if (!entries) return undefined;
    const minDate = addDays(line.date, -MAX_PAYMENT_DELAY_DAYS);
    const maxDate = addDays(line.date, MAX_BOOKING_DELAY_DAYS);
    const index = entries.findIndex(
      ({ id, date }) => date >= minDate && date <= maxDate && !excludedIds.includes(id),
    );
    return index === -1 ? undefined : entries.splice(index, 1)[0];
  };
}
