/** The commands on a manual entry that have to consider imported statement lines. */
import type { ManualEntry } from '@craftsman/domain/ledger/manual-entry';
import { listConfirmationIds } from '@craftsman/domain/payments/bank-confirmation';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { listNearbyTransactions } from '../bank/booked-transactions';
import { reconcileLines } from '../bank/reconcile-lines';
import { dismissSettledNotices } from '../notices/dismiss-settled-notices';
import type { Store } from '../store/store';
import { createManualEntry } from './ledger-entries';

/** Creates the entry, and a notice if a statement line may already have booked its money. */
export async function addManualEntry(store: Store, fields: ManualEntry): Promise<LedgerEntry> {
  const entry = await createManualEntry(store, fields);
  await reconcileLines(store, [entry.id]);
  return entry;
}

/** Records which lines confirmed the entry, because a sync restores it for any other line. */
export async function deleteManualEntry(store: Store, entryId: string): Promise<void> {
  const entry = await store.get('ledgerEntries', entryId);
  const transactions = await listNearbyTransactions(store, entry ? [entry] : []);
  const deletedEntry = await store.update('ledgerEntries', entryId, ({ knownEntryIds }) => ({
    deleted: true,
    knownEntryIds: [...new Set([...knownEntryIds, ...listConfirmationIds(transactions, entryId)])],
  }));
  await dismissSettledNotices(store, [deletedEntry]);
}
