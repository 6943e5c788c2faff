import { mergeBatch, type MergeTarget } from '@craftsman/domain/merge/merge-batch';
import { mergeRecords } from '@craftsman/domain/merge/merge-records';
import { getClaimedNumber } from '@craftsman/domain/merge/renumber-documents';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import type { Document } from '@craftsman/domain/records/document';
import { getLastSequence } from '../documents/numbering';
import { getIndexDefinition } from '../store/collection-indexes';
import type { Store } from '../store/store';
import { saveNotices } from './notices';

function createMergeTarget<Name extends CollectionName>(
  store: Store,
  collection: Name,
): MergeTarget<Name> {
  async function listDocumentsWithNumberOf(document: Document): Promise<Document[]> {
    const prefix = getIndexDefinition('documents').indexes.bySeries?.(document);
    return prefix ? store.list('documents', 'bySeries', { prefix }) : [];
  }

  return {
    async loadVersions(ids) {
      const records = await store.getMany(collection, ids);
      return [...records.values()].map((record) => ({ record, origins: {} }));
    },
    async listClaims(documents) {
      const candidates = await Promise.all(documents.map(listDocumentsWithNumberOf));
      return candidates.flat().flatMap((candidate) => {
        const number = getClaimedNumber(candidate);
        return number === null ? [] : [{ id: candidate.id, number }];
      });
    },
    getLastSequence: (numberPrefix) => getLastSequence(store, numberPrefix),
  };
}

/**
 * Merges valid `records`, such as a page of a backup, by the rules of sync. A local edit that
 * loses, a conflict copy and a renumbering become notices. Repeating the call changes nothing.
 */
export async function mergeIntoStore<Name extends CollectionName>(
  store: Store,
  collection: Name,
  records: RecordOf<Name>[],
): Promise<void> {
  const timeMs = store.getTime();
  const { changedVersions, conflicts } = await mergeBatch(
    collection,
    records.map((record) => ({ record, replacedValues: {} })),
    { deviceId: store.createId(), timeMs, restoredAfterMs: null },
    createMergeTarget(store, collection),
  );
  await saveNotices(
    store,
    conflicts.map((conflict) => ({ ...conflict, timeMs })),
  );

  const mergedById = new Map(changedVersions.map(({ record }) => [record.id, record]));
  await store.modifyMany(collection, [...mergedById.keys()], (current, id) => {
    const merged = mergedById.get(id);
    // The second merge keeps a write that happened after the records were read.
    return current && merged ? mergeRecords(collection, merged, current).record : merged;
  });
}
