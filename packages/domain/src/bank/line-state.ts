import { compareDecimals } from '../money/decimal';
import type { BankTransaction } from '../records/bank-transaction';
import { getStamp } from '../records/field-groups';
import type { LedgerEntry } from '../records/ledger-entry';
import { listOverlaps, type Overlap } from './line-identity';
import { getSignedAmount } from './statement-line';

/** Everything that any device has booked for one statement line. */
export interface LineState {
  transaction: BankTransaction;
  /** The entries that were created for the line. The index of each is its `undoCount`. */
  ownEntries: LedgerEntry[];
  confirmedEntry: LedgerEntry | undefined;
  /** By entry id, its undo, or the entry itself if it is deleted. */
  removals: Map<string, LedgerEntry>;
  /** The invoices that are cancelled, and have no copy to which their payments could move. */
  voidInvoiceIds: Set<string | null>;
}

/** `entry` books the money of `transaction`, which `keptEntry` books too. */
export interface DuplicateEntry {
  transaction: BankTransaction;
  entry: LedgerEntry;
  keptEntry: LedgerEntry;
  /** False if only the user can tell which entry has to go. */
  isCertain: boolean;
  /** True if `keptEntry` belongs to another line, which reports the money in more or less detail. */
  isOverlap: boolean;
}

export function isValidEntry(
  { removals, voidInvoiceIds }: Pick<LineState, 'removals' | 'voidInvoiceIds'>,
  entry: LedgerEntry,
): boolean {
  return !removals.has(entry.id) && !voidInvoiceIds.has(entry.documentId);
}

/** Lists the line's entries in the order of their booking. A confirmation precedes its excess. */
function listBookedEntries({ transaction, ownEntries, confirmedEntry }: LineState): LedgerEntry[] {
  const entries = [...ownEntries];
  if (confirmedEntry && !transaction.isSuperseded)
    entries.splice(transaction.undoCount, 0, confirmedEntry);
  return entries;
}

/** Finds the entry of the line's latest booking that still counts. */
export function findValidEntry(state: LineState): LedgerEntry | undefined {
  return listBookedEntries(state)
    .filter((entry) => isValidEntry(state, entry))
    .pop();
}

/** False while an entry that the transaction refers to has not reached this device. */
export function hasAllEntries({ transaction, ownEntries, confirmedEntry }: LineState): boolean {
  if (transaction.confirmedEntryId === null) return ownEntries.length > transaction.undoCount;
  return confirmedEntry !== undefined && ownEntries.length >= transaction.undoCount;
}

export function isLineBooked(state: LineState): boolean {
  return !hasAllEntries(state) || findValidEntry(state) !== undefined;
}

/** Finds the entry that held the line's money, if a device removed it without knowing of the line. */
export function findLostConfirmedEntry(state: LineState): LedgerEntry | undefined {
  const { transaction, ownEntries, confirmedEntry, removals } = state;
  const removal = confirmedEntry && removals.get(confirmedEntry.id);
  if (!removal || transaction.isSuperseded) return undefined;
  if (removal.knownEntryIds.includes(transaction.ledgerEntryId)) return undefined;
  const wasBookedInFull = ownEntries
    .slice(transaction.undoCount)
    .some(
      ({ source, amount }) =>
        source === 'manual' || compareDecimals(amount, getSignedAmount(transaction)) === 0,
    );
  return wasBookedInFull ? undefined : confirmedEntry;
}

/** Whether `entry` was deleted without knowing of the line that confirms it, and then restored. */
export function isRestoredEntry({ transaction }: LineState, entry: LedgerEntry): boolean {
  return (
    !entry.deleted &&
    getStamp(entry, 'deleted') > 0 &&
    !entry.knownEntryIds.includes(transaction.ledgerEntryId)
  );
}

function listRemainingEntries({ ownEntries, removals }: LineState): LedgerEntry[] {
  return ownEntries.filter((entry) => !removals.has(entry.id));
}

/** Lists the entries that a later booking of the same line has replaced. */
export function listSupersededEntries(state: LineState): DuplicateEntry[] {
  const keptEntry = findValidEntry(state);
  if (!keptEntry) return [];
  const { transaction } = state;
  const entries = listBookedEntries(state);
  return listRemainingEntries(state)
    .filter((entry) => entries.indexOf(entry) < entries.indexOf(keptEntry))
    .map((entry) => ({ transaction, entry, keptEntry, isCertain: true, isOverlap: false }));
}

/**
 * Compares lines that report the same money. A summary is superseded once all its details are
 * booked under its entry reference. Otherwise the user has to decide.
 */
export function compareOverlappingLines(states: LineState[]): {
  supersededLines: BankTransaction[];
  duplicates: DuplicateEntry[];
} {
  const bookedStates = states.filter(isLineBooked);
  const statesById = new Map(bookedStates.map((state) => [state.transaction.id, state]));
  const transactions = bookedStates.map((state) => state.transaction);

  function listDuplicates(
    lineId: string,
    keptLineId: string,
    isCertain: boolean,
  ): DuplicateEntry[] {
    const state = statesById.get(lineId);
    const keptState = statesById.get(keptLineId);
    const keptEntry = keptState && findValidEntry(keptState);
    if (!state || !keptEntry) return [];
    const { transaction } = state;
    return listRemainingEntries(state)
      .filter((entry) => entry.id !== keptEntry.id && (isCertain || isValidEntry(state, entry)))
      .map((entry) => ({ transaction, entry, keptEntry, isCertain, isOverlap: true }));
  }

  /** A payment on an invoice says more than the sum of its batch, so it is the one to keep. */
  function listPartialDuplicates(summaryId: string, detailId: string): DuplicateEntry[] {
    return statesById
      .get(detailId)
      ?.ownEntries.some((entry) => entry.source === 'manual' && !entry.deleted)
      ? listDuplicates(detailId, summaryId, false)
      : listDuplicates(summaryId, detailId, false);
  }

  function isDistinctFrom(lineId: string, otherLineId: string): boolean {
    const distinctIds = statesById.get(lineId)?.transaction.distinctEntryIds ?? [];
    const otherState = statesById.get(otherLineId);
    const otherEntries = otherState ? listBookedEntries(otherState) : [];
    return otherEntries.some(({ id }) => distinctIds.includes(id));
  }

  /** "Keep both" for one detail answers the question for its whole batch. */
  function isDeclaredDistinct({ summaryId, detailIds }: Overlap): boolean {
    return detailIds.some((id) => isDistinctFrom(summaryId, id) || isDistinctFrom(id, summaryId));
  }

  function listOverlapDuplicates(overlap: Overlap): DuplicateEntry[] {
    const { summaryId, detailIds, isComplete, hasEqualReference } = overlap;
    const isCertain = isComplete && hasEqualReference;
    if (!isCertain && isDeclaredDistinct(overlap)) return [];
    return isComplete
      ? listDuplicates(summaryId, detailIds[0] ?? '', isCertain)
      : detailIds.flatMap((detailId) => listPartialDuplicates(summaryId, detailId));
  }

  function confirmsSameEntry({ summaryId, detailIds }: Overlap): boolean {
    const entry = statesById.get(summaryId)?.confirmedEntry;
    return (
      entry !== undefined &&
      detailIds.some((id) => statesById.get(id)?.confirmedEntry?.id === entry.id)
    );
  }

  const overlaps = listOverlaps(transactions);
  const supersededIds = new Set(
    overlaps
      .filter((overlap) => overlap.isComplete)
      .filter((overlap) => overlap.hasEqualReference || confirmsSameEntry(overlap))
      .map((overlap) => overlap.summaryId),
  );
  return {
    supersededLines: transactions.filter(({ id }) => supersededIds.has(id)),
    duplicates: overlaps.flatMap(listOverlapDuplicates),
  };
}
