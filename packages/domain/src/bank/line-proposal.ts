import type { Document } from '../records/document';
import type { LedgerEntry } from '../records/ledger-entry';
import type { StatementLine } from './statement-line';

/** What booking a statement line does. */
export type LineAction =
  | { type: 'skip' }
  | { type: 'payInvoice'; invoice: Document }
  | { type: 'confirmEntry'; entry: LedgerEntry }
  | { type: 'createEntry'; category: string; vatRate: string | null };

/** Why a line cannot be booked. */
type LineBlocker = 'imported' | 'foreignCurrency' | 'currencyMismatch' | 'batchSum';

export interface LineProposal {
  id: string;
  line: StatementLine;
  action: LineAction;
  blocker?: LineBlocker;
  /** What the user should know about a line that has an invoice's reference. */
  remark?: 'bookedByHand' | 'partPayment' | 'overpayment' | 'takenBack' | 'cancelledInvoice';
  suggestions: Document[];
  /** The entry that the preview proposed to confirm. It stays set if the user changes `action`. */
  matchedEntryId?: string;
}

export function createProposal(
  line: StatementLine,
  details: Partial<LineProposal> = {},
): LineProposal {
  return { id: line.id, line, action: { type: 'skip' }, suggestions: [], ...details };
}
