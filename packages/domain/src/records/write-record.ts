import isDeepEqual from 'fast-deep-equal';
import { createFailure, createSuccess, type Result } from '../result';
import type { CollectionName, FieldsOf, RecordOf } from './collections';
import { getStamp, isGroupLocked, splitIntoGroups } from './field-groups';
import { validateRecord } from './validate-record';

export type RecordChanges<Name extends CollectionName> =
  Partial<FieldsOf<Name>> | { deleted: boolean };

/**
 * A new record has no stamps. If two devices create it under one derived id, an edit on either
 * device therefore outranks the other device's creation.
 */
export function createRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: FieldsOf<Name>,
  nowMs: number,
): Result<RecordOf<Name>> {
  const createdAt = new Date(nowMs).toISOString();
  return validateRecord(collection, {
    ...fields,
    id,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    stamps: {},
  });
}

export function listChangedGroups<Name extends CollectionName>(
  collection: Name,
  previous: RecordOf<Name>,
  next: RecordOf<Name>,
): string[] {
  const previousGroups = splitIntoGroups(collection, previous);
  const nextGroups = splitIntoGroups(collection, next);
  const groups = new Set([...previousGroups.keys(), ...nextGroups.keys()]);
  return [...groups].filter(
    (group) => !isDeepEqual(previousGroups.get(group), nextGroups.get(group)),
  );
}

/**
 * Applies `changes` and stamps the changed groups. A stamp always exceeds its predecessor, so a
 * correction outranks the corrected value even if `nowMs` comes from a wrong clock.
 * Returns `record` itself if nothing changes.
 */
export function updateRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  changes: RecordChanges<Name>,
  nowMs: number,
): Result<RecordOf<Name>> {
  const next = { ...record, ...changes };
  const changedGroups = listChangedGroups(collection, record, next);
  if (changedGroups.length === 0) return createSuccess(record);

  if (changedGroups.some((group) => isGroupLocked(collection, record, group))) {
    return createFailure('recordLocked');
  }

  const stamps = { ...record.stamps };
  for (const group of changedGroups) stamps[group] = Math.max(nowMs, getStamp(record, group) + 1);
  return validateRecord(collection, { ...next, stamps, updatedAt: new Date(nowMs).toISOString() });
}
