import type { CollectionName, RecordOf } from '../records/collections';
import { deriveId } from '../records/derive-id';
import type { Document } from '../records/document';
import { copyGroups, getStamp, isGroupLocked, splitIntoGroups } from '../records/field-groups';
import type { WorkReport } from '../records/work-report';
import { chooseWinners, type GroupDecision, type Versions } from './choose-winners';

export interface MergeResult<Name extends CollectionName> {
  record: RecordOf<Name>;
  /** The incoming version under an id of its own, if both versions froze different content. */
  conflictCopy: RecordOf<Name> | null;
  decisions: GroupDecision[];
  /** If two devices gave one document different numbers, the loser joins `previousNumbers`. */
  lostNumbers: string[];
}

const FREEZABLE_COLLECTIONS: CollectionName[] = ['documents', 'workReports'];
/** Groups that can be locked without being part of what is issued or signed. */
const LIFECYCLE_GROUPS = ['status', 'deleted'];

function createConflictCopy<Name extends CollectionName>(
  collection: Name,
  { existing, incoming }: Versions<Name>,
  decisions: GroupDecision[],
): RecordOf<Name> | null {
  if (!FREEZABLE_COLLECTIONS.includes(collection)) return null;
  const frozenDifference = decisions.find(
    ({ group, hasDifferentValues }) =>
      hasDifferentValues &&
      !LIFECYCLE_GROUPS.includes(group) &&
      isGroupLocked(collection, existing, group) &&
      isGroupLocked(collection, incoming, group),
  );
  if (!frozenDifference) return null;

  // A report's signature identifies its content, because every signature has its own file id.
  const identifyingGroup = collection === 'workReports' ? 'signature' : frozenDifference.group;
  const frozenValue = splitIntoGroups(collection, incoming).get(identifyingGroup);
  return Object.assign({}, incoming, {
    id: deriveId('conflictCopy', incoming.id, JSON.stringify(frozenValue ?? null)),
    conflictOfId: (incoming as Document | WorkReport).conflictOfId ?? incoming.id,
  });
}

/** Two signatures under equal content leave one document, to which a cancellation or a reminder applies. */
function isSameDocument(collection: CollectionName, decisions: GroupDecision[]): boolean {
  return (
    collection === 'documents' &&
    !decisions.some(({ group, hasDifferentValues }) => group === 'content' && hasDifferentValues)
  );
}

function combineVersions<Name extends CollectionName>(
  collection: Name,
  { existing, incoming }: Versions<Name>,
  decisions: GroupDecision[],
): RecordOf<Name> {
  const groups = decisions.filter(({ winner }) => winner === 'incoming').map(({ group }) => group);
  if (groups.length === 0) return existing;
  if (groups.length === decisions.length) return incoming;

  const stamps = { ...existing.stamps };
  for (const group of groups) stamps[group] = getStamp(incoming, group);
  return {
    ...copyGroups(collection, { source: incoming, target: existing }, groups),
    stamps,
    updatedAt: incoming.updatedAt > existing.updatedAt ? incoming.updatedAt : existing.updatedAt,
  };
}

function listLostNumbers(merged: Document, versions: Document[]): string[] {
  const knownNumbers = new Set([merged.number, ...merged.previousNumbers]);
  return versions
    .flatMap(({ number, previousNumbers }) => (number === null ? [] : [...previousNumbers, number]))
    .filter((number) => !knownNumbers.has(number));
}

/** Merges two versions of a record. Merging either version into the result changes nothing. */
export function mergeRecords<Name extends CollectionName>(
  collection: Name,
  existing: RecordOf<Name>,
  incoming: RecordOf<Name>,
): MergeResult<Name> {
  const versions = { existing, incoming };
  const decisions = chooseWinners(collection, versions);
  const conflictCopy = createConflictCopy(collection, versions, decisions);
  if (conflictCopy && !isSameDocument(collection, decisions)) {
    // The copy's payments stay with `existing`, so a status that lost still has to be reported.
    const statusDecisions = decisions.filter(
      ({ group, winner }) => group === 'status' && winner === 'existing',
    );
    return { record: existing, conflictCopy, decisions: statusDecisions, lostNumbers: [] };
  }

  const record = combineVersions(collection, versions, decisions);
  if (conflictCopy) {
    const sharedDecisions = decisions.filter(({ group }) => group !== 'signature');
    return { record, conflictCopy, decisions: sharedDecisions, lostNumbers: [] };
  }

  const result = { record, conflictCopy: null, decisions, lostNumbers: [] };
  if (collection !== 'documents') return result;

  const lostNumbers = listLostNumbers(record as Document, [
    existing as Document,
    incoming as Document,
  ]);
  if (lostNumbers.length === 0) return result;
  const previousNumbers = [...(record as Document).previousNumbers, ...lostNumbers];
  return { ...result, record: Object.assign({}, record, { previousNumbers }), lostNumbers };
}
