import { createProposal, type LineAction } from '@craftsman/domain/bank/line-proposal';
import { findValidEntry, type LineState } from '@craftsman/domain/bank/line-state';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import type { Store } from '../store/store';
import { bookBatch } from './book-import';
import { listNearbyTransactions } from './booked-transactions';
import { loadLineStates } from './load-line-states';
import { queueLineReconciliation, reconcileQueuedLines } from './reconcile-lines';
import { BANK_IMPORT_LOCK } from './save-bookings';

type RebookAction = LineAction & { type: 'payInvoice' | 'confirmEntry' };

function isAlreadyBooked(state: LineState, action: RebookAction): boolean {
  const validEntry = findValidEntry(state);
  return action.type === 'payInvoice'
    ? validEntry?.documentId === action.invoice.id
    : validEntry?.id === action.entry.id;
}

/** Books the statement line of `entry` again. The new booking supersedes `entry`. */
export async function rebookLine(
  store: Store,
  entry: LedgerEntry,
  action: RebookAction,
): Promise<void> {
  await store.runExclusive(BANK_IMPORT_LOCK, async () => {
    const states = await loadLineStates(store, await listNearbyTransactions(store, [entry]));
    const state =
      states.find(({ ownEntries }) => ownEntries.some(({ id }) => id === entry.id)) ??
      states.find(
        ({ transaction, confirmedEntry }) =>
          !transaction.isSuperseded && confirmedEntry?.id === entry.id,
      );
    if (!state) throw new ProblemError(createProblem('recordNotFound'));
    if (isAlreadyBooked(state, action)) return;

    const line = {
      ...state.transaction,
      currency: entry.currency,
      // Only a preview or a new manual entry reads the following fields.
      account: '',
      reference: '',
      counterparty: '',
      message: '',
      isReversal: false,
      isBatchSum: false,
    };
    await queueLineReconciliation(store, [line]);
    await bookBatch(store, [createProposal(line, { action })]);
  });
  await reconcileQueuedLines(store);
}
