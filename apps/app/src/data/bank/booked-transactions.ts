import { MAX_PAYMENT_DELAY_DAYS } from '@craftsman/domain/bank/match-manual-entries';
import type { StatementLine } from '@craftsman/domain/bank/statement-line';
import type { Period } from '@craftsman/domain/ledger/period';
import { deriveUndoId } from '@craftsman/domain/payments/payment-entries';
import type { BankTransaction } from '@craftsman/domain/records/bank-transaction';
import { addDays } from '@craftsman/domain/time/plain-date';
import type { StoreReader } from '../store/store';

/** The days on which records that concern `lines` can be dated. `lines` must not be empty. */
export function getSurroundingPeriod(lines: StatementLine[]): Period {
  const dates = lines.map((line) => line.date).sort();
  return {
    startDate: addDays(dates[0] ?? '', -MAX_PAYMENT_DELAY_DAYS),
    endDate: addDays(dates[dates.length - 1] ?? '', MAX_PAYMENT_DELAY_DAYS),
  };
}

/** Returns those of `entryIds` that a user has undone or deleted. */
export async function findUndoneEntryIds(
  store: StoreReader,
  entryIds: string[],
): Promise<Set<string>> {
  const records = await store.getMany('ledgerEntries', [
    ...entryIds,
    ...entryIds.map(deriveUndoId),
  ]);
  return new Set(
    [...records.values()]
      .filter((entry) => entry.deleted || entry.source === 'undo')
      .map((entry) => entry.originalEntryId ?? entry.id),
  );
}

/** Lists the booked transactions around `lines`. One whose entries are all undone can be booked again. */
export async function listBookedTransactions(
  store: StoreReader,
  lines: StatementLine[],
): Promise<BankTransaction[]> {
  const { startDate, endDate } = getSurroundingPeriod(lines);
  const transactions = await store.getMany(
    'bankTransactions',
    lines.map((line) => line.id),
  );
  const nearby = await store.list('bankTransactions', 'byDate', { from: startDate, to: endDate });
  for (const transaction of nearby) transactions.set(transaction.id, transaction);

  const candidates = [...transactions.values()];
  const ownEntries = await store.getMany(
    'ledgerEntries',
    candidates
      .filter(({ confirmedEntryId }) => confirmedEntryId !== null)
      .map(({ ledgerEntryId }) => ledgerEntryId),
  );

  /** A line that confirms an entry can have its own too: for an excess, or from another device. */
  function listEntryIds({ ledgerEntryId, confirmedEntryId }: BankTransaction): string[] {
    if (confirmedEntryId === null) return [ledgerEntryId];
    return ownEntries.has(ledgerEntryId) ? [confirmedEntryId, ledgerEntryId] : [confirmedEntryId];
  }

  const undoneIds = await findUndoneEntryIds(store, candidates.flatMap(listEntryIds));
  return candidates.filter((transaction) =>
    listEntryIds(transaction).some((id) => !undoneIds.has(id)),
  );
}
