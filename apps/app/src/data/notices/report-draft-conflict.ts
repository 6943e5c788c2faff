import { createConflict } from '@craftsman/domain/merge/conflict';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { rebaseDraft } from '@craftsman/domain/records/rebase-draft';
import type { RecordMetadata } from '@craftsman/domain/records/record-definition';
import { listChangedGroups } from '@craftsman/domain/records/write-record';
import type { Store } from '../store/store';
import { saveNotices } from './notices';

/** If restoring `draft` overwrites values that changed in `record` since, keeps them in a notice. */
export async function reportDraftConflict(
  store: Store,
  collection: CollectionName,
  record: RecordMetadata,
  draft: Partial<RecordMetadata>,
): Promise<void> {
  const lost = record as RecordOf<CollectionName>;
  const kept = { ...lost, ...rebaseDraft(record, draft) };
  const groups = listChangedGroups(collection, lost, kept).filter(
    (group) => record.stamps[group] !== draft.stamps?.[group],
  );
  if (groups.length === 0) return;
  const conflict = createConflict({ type: 'overwritten', collection, kept, lost, groups });
  await saveNotices(store, [{ ...conflict, timeMs: store.getTime() }]);
}
