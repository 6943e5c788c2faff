import { createLineSet } from '@craftsman/domain/bank/line-identity';
import { isLineBooked } from '@craftsman/domain/bank/line-state';
import { MAX_PAYMENT_DELAY_DAYS } from '@craftsman/domain/bank/match-manual-entries';
import type { StatementLine } from '@craftsman/domain/bank/statement-line';
import type { Period } from '@craftsman/domain/ledger/period';
import type { BankTransaction } from '@craftsman/domain/records/bank-transaction';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { addDays } from '@craftsman/domain/time/plain-date';
import { getNewestFirstRange } from '../ledger/ledger-entries';
import type { StoreReader } from '../store/store';
import { filterValidEntries, loadLineStates } from './load-line-states';

/** The days on which records that concern `items` can be dated. `items` must not be empty. */
export function getSurroundingPeriod(items: { date: string }[]): Period {
  const dates = items.map((item) => item.date).sort();
  return {
    startDate: addDays(dates[0] ?? '', -MAX_PAYMENT_DELAY_DAYS),
    endDate: addDays(dates[dates.length - 1] ?? '', MAX_PAYMENT_DELAY_DAYS),
  };
}

export async function listNearbyTransactions(
  store: StoreReader,
  items: { date: string }[],
): Promise<BankTransaction[]> {
  if (items.length === 0) return [];
  const { startDate, endDate } = getSurroundingPeriod(items);
  return store.list('bankTransactions', 'byDate', { from: startDate, to: endDate });
}

/** Lists the transactions that have booked any of `lines`, and whose entries still count. */
export async function listBookedTransactions(
  store: StoreReader,
  lines: StatementLine[],
  nearbyTransactions: BankTransaction[],
): Promise<BankTransaction[]> {
  const transactions = await store.getMany(
    'bankTransactions',
    lines.map((line) => line.id),
  );
  for (const transaction of nearbyTransactions.filter(createLineSet(lines).has)) {
    transactions.set(transaction.id, transaction);
  }
  const states = await loadLineStates(store, [...transactions.values()]);
  return states.filter(isLineBooked).map((state) => state.transaction);
}

/** Lists the valid entries around `lines` that none of `transactions` has created or confirmed. */
export async function listUnconfirmedEntries(
  store: StoreReader,
  lines: { date: string }[],
  transactions: BankTransaction[],
): Promise<LedgerEntry[]> {
  const confirmedIds = new Set(
    transactions.flatMap((transaction) => [
      transaction.ledgerEntryId,
      transaction.isSuperseded ? null : transaction.confirmedEntryId,
    ]),
  );
  const range = getNewestFirstRange(getSurroundingPeriod(lines));
  const entries = (await store.list('ledgerEntries', 'byDate', range)).filter(
    (entry) => !confirmedIds.has(entry.id),
  );
  return filterValidEntries(store, entries);
}
