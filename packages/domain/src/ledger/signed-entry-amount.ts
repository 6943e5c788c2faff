import { negateAmount } from '../money/decimal';
import type { LedgerEntryFields } from '../records/ledger-entry';

/** Positive for money that comes in, and negative for money that goes out or is written off. */
export function getSignedEntryAmount({ kind, amount }: LedgerEntryFields): string {
  return kind === 'income' ? amount : negateAmount(amount);
}
