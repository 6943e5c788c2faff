import type { CollectionName, RecordOf } from '../records/collections';
import { deriveId } from '../records/derive-id';
import { getStamp, splitIntoGroups } from '../records/field-groups';

/** A version that lost in a merge. The server keeps it, and devices show it as a notice. */
export interface Conflict<Name extends CollectionName = CollectionName> {
  id: string;
  /**
   * - `overwritten`: `lost` is `kept` with the losing values in `groups`.
   * - `frozenTwice`: `lost` is the conflict copy of `kept`.
   * - `renumbered`: `lost` is `kept` with its previous number.
   */
  type: 'overwritten' | 'frozenTwice' | 'renumbered';
  collection: Name;
  kept: RecordOf<Name>;
  lost: RecordOf<Name>;
  groups: string[];
}

/** The id derives from what was lost, so a repeated push reports a conflict once. */
export function createConflict<Name extends CollectionName>(
  conflict: Omit<Conflict<Name>, 'id'>,
): Conflict<Name> {
  const { type, collection, lost, groups } = conflict;
  const values = splitIntoGroups(collection, lost);
  const lostValues = groups.map((group) => [group, getStamp(lost, group), values.get(group)]);
  // A delete hides the whole record, so every further edit is a new loss.
  const hiddenValues = groups.includes('deleted') ? [lost.stamps, ...values] : null;
  const id = deriveId(type, collection, lost.id, JSON.stringify([lostValues, hiddenValues]));
  return { id, ...conflict };
}
