import { deriveLineEntryId } from '@craftsman/domain/bank/line-identity';
import { isValidEntry, type LineState } from '@craftsman/domain/bank/line-state';
import { deriveUndoId } from '@craftsman/domain/payments/invoice-account';
import type { BankTransaction } from '@craftsman/domain/records/bank-transaction';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { listReplacements } from '../payments/load-invoice-account';
import type { StoreReader } from '../store/store';

/** Maps the id of each of `entries` to its undo, or to the entry itself if it is deleted. */
async function loadRemovals(
  store: StoreReader,
  entries: LedgerEntry[],
): Promise<Map<string, LedgerEntry>> {
  const undoIds = entries.filter((entry) => entry.documentId !== null).map(deriveUndoId);
  const undos = await store.getMany('ledgerEntries', undoIds);
  const removals = [...entries.filter((entry) => entry.deleted), ...undos.values()];
  return new Map(removals.map((entry) => [entry.originalEntryId ?? entry.id, entry]));
}

/** A transaction names only one entry, and another device may have booked earlier or later ones. */
async function loadOwnEntries(
  store: StoreReader,
  lineIds: string[],
  undoCount = 0,
): Promise<Map<string, LedgerEntry[]>> {
  if (lineIds.length === 0) return new Map();
  const links = lineIds.map((lineId) => ({
    lineId,
    entryId: deriveLineEntryId(lineId, undoCount),
  }));
  const entries = await store.getMany(
    'ledgerEntries',
    links.map((link) => link.entryId),
  );
  const bookings = links.flatMap(({ lineId, entryId }) => {
    const entry = entries.get(entryId);
    return entry ? [{ lineId, entry }] : [];
  });
  const laterEntries = await loadOwnEntries(
    store,
    bookings.map(({ lineId }) => lineId),
    undoCount + 1,
  );
  return new Map(
    bookings.map(({ lineId, entry }) => [lineId, [entry, ...(laterEntries.get(lineId) ?? [])]]),
  );
}

async function findVoidInvoiceIds(
  store: StoreReader,
  entries: LedgerEntry[],
): Promise<Set<string>> {
  const invoices = await store.getMany(
    'documents',
    entries.map((entry) => entry.documentId),
  );
  const voidIds = new Set<string>();
  for (const invoice of invoices.values()) {
    const latestInvoice = (await listReplacements(store, invoice)).pop() ?? invoice;
    if (latestInvoice.status === 'cancelled') voidIds.add(invoice.id);
  }
  return voidIds;
}

/** Omits the entries that are deleted or undone, or whose invoice is cancelled without a copy. */
export async function filterValidEntries(
  store: StoreReader,
  entries: LedgerEntry[],
): Promise<LedgerEntry[]> {
  const removals = await loadRemovals(store, entries);
  const voidInvoiceIds = await findVoidInvoiceIds(store, entries);
  return entries.filter((entry) => isValidEntry({ removals, voidInvoiceIds }, entry));
}

export async function loadLineStates(
  store: StoreReader,
  transactions: BankTransaction[],
): Promise<LineState[]> {
  if (transactions.length === 0) return [];
  const ownEntries = await loadOwnEntries(
    store,
    transactions.map(({ id }) => id),
  );
  const confirmedEntries = await store.getMany(
    'ledgerEntries',
    transactions.map(({ confirmedEntryId }) => confirmedEntryId),
  );
  const entries = [...ownEntries.values(), ...confirmedEntries.values()].flat();
  const removals = await loadRemovals(store, entries);
  const voidInvoiceIds = await findVoidInvoiceIds(store, entries);
  return transactions.map((transaction) => ({
    transaction,
    ownEntries: ownEntries.get(transaction.id) ?? [],
    confirmedEntry: confirmedEntries.get(transaction.confirmedEntryId),
    removals,
    voidInvoiceIds,
  }));
}

/**
 * Maps each of `lineIds` that was booked before to the `undoCount` of its next booking. A mere
 * confirmation does not count: another device may have booked the line under the unused entry id.
 */
export async function loadUndoCounts(
  store: StoreReader,
  lineIds: string[],
): Promise<Map<string, number>> {
  const transactions = await store.getMany('bankTransactions', lineIds);
  const ownEntries = await loadOwnEntries(
    store,
    Array.from(transactions.values(), ({ id }) => id),
  );
  return new Map(Array.from(ownEntries, ([lineId, entries]) => [lineId, entries.length]));
}
