import { deriveReplacementId } from '../payments/invoice-account';
import type { CollectionName, RecordOf } from '../records/collections';
import type { Document } from '../records/document';
import {
  copyGroups,
  getStamp,
  isGroupLocked,
  splitIntoGroups,
  type GroupValue,
} from '../records/field-groups';
import type { LedgerEntry } from '../records/ledger-entry';
import type { GroupDecision, Side, Versions } from './choose-winners';
import { createConflict, type Conflict } from './conflict';
import type { MergeResult } from './merge-records';
import { createRenumbering } from './renumber-documents';

/** Groups that no user types. A lost number is reported as a renumbering. */
const DERIVED_GROUPS = ['number', 'invoiceId', 'conflictOfId', 'knownEntryIds'];

/** By lost status, the kept statuses that contradict it. Any other pair is progress, or follows from the ledger. */
const CONTRADICTING_STATUSES: Partial<Record<Document['status'], Document['status'][]>> = {
  paid: ['cancelled'],
  accepted: ['rejected'],
  rejected: ['accepted', 'signed'],
};

/** A cancelled invoice and its copy share their payments. */
function isSameAccount(
  { documentId: left }: LedgerEntry,
  { documentId: right }: LedgerEntry,
): boolean {
  return (
    left === right ||
    left === deriveReplacementId(right ?? '') ||
    right === deriveReplacementId(left ?? '')
  );
}

function isUserInput<Name extends CollectionName>(
  collection: Name,
  { kept, loser }: { kept: RecordOf<Name>; loser: RecordOf<Name> },
  group: string,
  lostValue: GroupValue = {},
): boolean {
  if (DERIVED_GROUPS.includes(group)) return false;
  // Automatic entries with one id are the same step, unless a line was assigned to two invoices.
  if (collection === 'ledgerEntries' && isGroupLocked(collection, loser, group)) {
    return group === 'booking' && !isSameAccount(kept as LedgerEntry, loser as LedgerEntry);
  }
  if (collection === 'documents' && group === 'status') {
    const contradictions = CONTRADICTING_STATUSES[(loser as Document).status] ?? [];
    return contradictions.includes((kept as Document).status);
  }
  if (getStamp(loser, group) > 0) return true;
  return Object.values(lostValue).some((value) => value !== '' && value !== null);
}

function listOverwrites<Name extends CollectionName>(
  collection: Name,
  versions: Versions<Name>,
  kept: RecordOf<Name>,
  concurrentDecisions: GroupDecision[],
): Conflict<Name>[] {
  if (concurrentDecisions.length === 0) return [];
  return (['existing', 'incoming'] as const).flatMap((side) => {
    const loser = versions[side];
    const loserValues = splitIntoGroups(collection, loser);
    const groups = concurrentDecisions
      .filter(
        ({ group, winner }) =>
          winner !== side &&
          isUserInput(collection, { kept, loser }, group, loserValues.get(group)),
      )
      .map(({ group }) => group);
    if (groups.length === 0) return [];
    const lostValues = copyGroups(collection, { source: loser, target: kept }, groups);
    const lost = { ...lostValues, stamps: loser.stamps };
    return [createConflict({ type: 'overwritten', collection, kept, lost, groups })];
  });
}

/** A delete and an edit touch different groups, yet the delete hides the edit. */
function listHiddenEdits<Name extends CollectionName>(
  collection: Name,
  versions: Versions<Name>,
  { record: kept, decisions }: MergeResult<Name>,
): Conflict<Name>[] {
  if (!kept.deleted || versions.existing.deleted === versions.incoming.deleted) return [];
  const editingSide: Side = versions.existing.deleted ? 'incoming' : 'existing';
  const hasEdit = decisions.some(
    ({ group, winner, hasDifferentValues }) =>
      winner === editingSide && hasDifferentValues && !DERIVED_GROUPS.includes(group),
  );
  if (!hasEdit) return [];
  const lost = { ...kept, deleted: false };
  return [createConflict({ type: 'overwritten', collection, kept, lost, groups: ['deleted'] })];
}

/** Lists what the user has to be told about `merge`. */
export function listConflicts<Name extends CollectionName>(
  collection: Name,
  versions: Versions<Name>,
  merge: MergeResult<Name>,
  concurrentDecisions: GroupDecision[],
): Conflict[] {
  if (collection === 'bankTransactions') return [];
  const { record: kept, conflictCopy } = merge;
  if (conflictCopy) {
    const statusDecisions = concurrentDecisions.filter(({ group }) => group === 'status');
    return [
      createConflict({ type: 'frozenTwice', collection, kept, lost: conflictCopy, groups: [] }),
      ...listOverwrites(collection, versions, kept, statusDecisions),
    ];
  }
  return [
    ...listOverwrites(collection, versions, kept, concurrentDecisions),
    ...listHiddenEdits(collection, versions, merge),
    // The loser's earlier numbers were reported when they were replaced.
    ...merge.lostNumbers.slice(-1).map((number) => createRenumbering(kept as Document, number)),
  ];
}
