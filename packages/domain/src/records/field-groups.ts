import { getRecordDefinition, type CollectionName, type RecordOf } from './collections';
import type { Entry } from './field-types';
import { pickFields } from './pick-fields';
import type { RecordMetadata } from './record-definition';

/** The fields of one group, or one element of an entry list. */
export type GroupValue = Record<string, unknown>;

const UNGROUPED_METADATA = ['id', 'createdAt', 'updatedAt', 'stamps'];

/** Splits `record` into the units that are stamped and merged, by group name. */
export function splitIntoGroups<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): Map<string, GroupValue> {
  const { groups, entryLists = [] } = getRecordDefinition(collection);
  const fields: GroupValue = record;
  const values = new Map<string, GroupValue>();

  for (const [group, fieldNames] of Object.entries(groups)) {
    values.set(group, pickFields(fields, fieldNames));
  }
  for (const listName of entryLists) {
    for (const entry of fields[listName] as Entry[]) values.set(`${listName}/${entry.id}`, entry);
  }
  const handledFields = new Set([
    ...UNGROUPED_METADATA,
    ...entryLists,
    ...Object.values<readonly string[]>(groups).flat(),
  ]);
  for (const [fieldName, value] of Object.entries(fields)) {
    if (!handledFields.has(fieldName)) values.set(fieldName, { [fieldName]: value });
  }
  return values;
}

export function compareEntries(left: Entry, right: Entry): number {
  return left.position - right.position || (left.id < right.id ? -1 : 1);
}

/** Returns the entry list that `group` is an element of, or `undefined` for a group of fields. */
function findEntryList(collection: CollectionName, group: string): string | undefined {
  const entryLists: readonly string[] = getRecordDefinition(collection).entryLists ?? [];
  return entryLists.find((listName) => group.startsWith(`${listName}/`));
}

/** Returns `target` with the values that `source` has in `groups`. The stamps do not change. */
export function copyGroups<Name extends CollectionName>(
  collection: Name,
  { source, target }: { source: RecordOf<Name>; target: RecordOf<Name> },
  groups: string[],
): RecordOf<Name> {
  const sourceFields: GroupValue = source;
  const sourceValues = splitIntoGroups(collection, source);
  const fields: GroupValue = { ...target };
  const changedLists = new Set<string>();

  for (const group of groups) {
    const listName = findEntryList(collection, group);
    if (listName === undefined) Object.assign(fields, sourceValues.get(group));
    else changedLists.add(listName);
  }
  const copiedGroups = new Set(groups);
  for (const listName of changedLists) {
    const isCopied = (entry: Entry): boolean => copiedGroups.has(`${listName}/${entry.id}`);
    fields[listName] = [
      ...(fields[listName] as Entry[]).filter((entry) => !isCopied(entry)),
      ...(sourceFields[listName] as Entry[]).filter(isCopied),
    ].sort(compareEntries);
  }
  return fields as RecordOf<Name>;
}

/** A group that has not changed since the record was created has the stamp 0. */
export function getStamp({ stamps }: RecordMetadata, group: string): number {
  return stamps[group] ?? 0;
}

export function isConflictCopy(record: RecordMetadata): boolean {
  return 'conflictOfId' in record && record.conflictOfId !== null;
}

/** A conflict copy is locked like its original, except that the user can discard it. */
export function isGroupLocked<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  group: string,
): boolean {
  if (group === 'deleted' && isConflictCopy(record)) return false;
  return getRecordDefinition(collection).isGroupLocked?.(record, group) ?? false;
}
