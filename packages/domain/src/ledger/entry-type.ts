import { isPositive } from '../money/decimal';
import type { LedgerEntryFields } from '../records/ledger-entry';

type EntryType =
  | LedgerEntryFields['kind']
  | Exclude<LedgerEntryFields['source'], 'manual' | 'markedPaid' | 'undo'>;

/** Classifies `entry` for display. Users need not tell all sources apart. */
export function getEntryType({ kind, source, amount }: LedgerEntryFields): EntryType {
  switch (source) {
    case 'manual':
      return kind;
    case 'markedPaid':
      return 'payment';
    case 'undo':
      return 'reversal';
    case 'bank':
      return isPositive(amount) ? 'bank' : 'reversal';
    default:
      return source;
  }
}
