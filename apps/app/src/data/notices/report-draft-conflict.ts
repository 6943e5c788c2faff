import { createConflict } from '@craftsman/domain/merge/conflict';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { rebaseDraft } from '@craftsman/domain/records/rebase-draft';
import type { RecordMetadata } from '@craftsman/domain/records/record-definition';
import { listChangedGroups } from '@craftsman/domain/records/write-record';
import type { Overwrite } from '../store/create-autosaver';
import type { Store } from '../store/store';
import { saveNotices } from './notices';

/** Keeps, in a notice, the groups of `lost` that changed after `baseStamps` and that `kept` replaces. */
export async function reportOverwrite(
  store: Store,
  collection: CollectionName,
  { baseStamps, ...versions }: Overwrite,
): Promise<void> {
  const { kept, lost } = versions as Record<'kept' | 'lost', RecordOf<CollectionName>>;
  const groups = listChangedGroups(collection, lost, kept).filter(
    (group) => lost.stamps[group] !== baseStamps[group],
  );
  if (groups.length === 0) return;
  const conflict = createConflict({ type: 'overwritten', collection, kept, lost, groups });
  await saveNotices(store, [{ ...conflict, timeMs: store.getTime() }]);
}

/** If restoring `draft` overwrites values that changed in `record` since, keeps them in a notice. */
export function reportDraftConflict(
  store: Store,
  collection: CollectionName,
  record: RecordMetadata,
  draft: Partial<RecordMetadata>,
): Promise<void> {
  const kept = { ...record, ...rebaseDraft(record, draft) };
  return reportOverwrite(store, collection, { lost: record, kept, baseStamps: draft.stamps ?? {} });
}
