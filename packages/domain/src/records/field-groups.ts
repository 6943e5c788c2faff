import { getRecordDefinition, type CollectionName, type RecordOf } from './collections';
import type { Entry } from './field-types';
import { pickFields } from './pick-fields';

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
