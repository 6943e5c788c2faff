import { compareEntries } from './field-groups';
import type { Entry } from './field-types';
import type { RecordMetadata } from './record-definition';

/**
 * Returns the unsaved changes in `draft`, whose `stamps` are those of the version that was edited.
 * A draft holds whole entry lists, so each entry that has changed in `record` since is copied in.
 */
export function rebaseDraft<Value extends RecordMetadata>(
  record: Value,
  draft: Partial<Value>,
): Partial<Value> {
  const { stamps: draftStamps, ...draftFields } = draft;
  const changes: Record<string, unknown> = draftFields;
  const storedFields: Record<string, unknown> = record;

  for (const [group, stamp] of Object.entries(record.stamps)) {
    const [listName = '', entryId] = group.split('/');
    if (entryId === undefined || !(listName in changes) || stamp === draftStamps?.[group]) continue;
    changes[listName] = [
      ...(changes[listName] as Entry[]).filter(({ id }) => id !== entryId),
      ...(storedFields[listName] as Entry[]).filter(({ id }) => id === entryId),
    ].sort(compareEntries);
  }
  return changes as Partial<Value>;
}
