import isDeepEqual from 'fast-deep-equal';
import type { CollectionName, RecordOf } from '../records/collections';
import type { Document } from '../records/document';
import { getStamp, isGroupLocked, splitIntoGroups, type GroupValue } from '../records/field-groups';

/** `existing` is the version that synced first. */
export type Side = 'existing' | 'incoming';
export type Versions<Name extends CollectionName> = Record<Side, RecordOf<Name>>;

export interface GroupDecision {
  group: string;
  winner: Side;
  /** False if only the stamps differ. */
  hasDifferentValues: boolean;
}

const LOCKED_RANK = Number.MAX_SAFE_INTEGER;

/** The higher rank wins, whatever the stamps are. */
function getRank<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  group: string,
): number {
  if (isGroupLocked(collection, record, group)) return LOCKED_RANK;
  if (collection !== 'documents') return 0;

  const { snapshot, number, previousNumbers } = record as Document;
  // A status that was set without knowing of the freeze must not reopen the document.
  if (group === 'status' && snapshot !== null) return 1;
  if (group === 'number' && number !== null) return 1 + previousNumbers.length;
  return 0;
}

/** A missing value sorts first, so a field that only one version knows survives. */
function serializeValue(value: GroupValue | undefined): string {
  return value ? JSON.stringify(value) : '';
}

/** Decides every group in which the two versions differ by value or by stamp. */
export function chooseWinners<Name extends CollectionName>(
  collection: Name,
  { existing, incoming }: Versions<Name>,
): GroupDecision[] {
  const existingValues = splitIntoGroups(collection, existing);
  const incomingValues = splitIntoGroups(collection, incoming);

  function isIncomingWinner(group: string): boolean {
    const existingRank = getRank(collection, existing, group);
    const incomingRank = getRank(collection, incoming, group);
    if (existingRank !== incomingRank) return incomingRank > existingRank;
    if (existingRank === LOCKED_RANK || group === 'number') return false;

    const existingStamp = getStamp(existing, group);
    const incomingStamp = getStamp(incoming, group);
    if (existingStamp !== incomingStamp) return incomingStamp > existingStamp;

    const isOnboardingValue = collection === 'company' && incomingStamp === 0;
    if (isOnboardingValue && existingValues.has(group)) return false;
    return serializeValue(incomingValues.get(group)) > serializeValue(existingValues.get(group));
  }

  // A removed entry has a stamp but no value.
  const groups = new Set([
    ...existingValues.keys(),
    ...incomingValues.keys(),
    ...Object.keys(existing.stamps),
    ...Object.keys(incoming.stamps),
  ]);
  return [...groups].flatMap((group): GroupDecision[] => {
    const hasDifferentValues = !isDeepEqual(existingValues.get(group), incomingValues.get(group));
    if (!hasDifferentValues && getStamp(existing, group) === getStamp(incoming, group)) return [];
    return [
      { group, winner: isIncomingWinner(group) ? 'incoming' : 'existing', hasDifferentValues },
    ];
  });
}
