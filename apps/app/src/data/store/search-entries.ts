import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { foldText } from '@craftsman/domain/text/fold-text';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { getChangedDocumentsSince } from 'rxdb/plugins/core';
import { getIndexDefinition } from './collection-indexes';
import type { Database } from './database';
import type { SearchEntry } from './index-definition';
import { encodeKey } from './index-keys';
import { getTableName, parseRows, type Row } from './rows';
import {
  readSnapshot,
  readSnapshotHeader,
  writeSnapshot,
  type Checkpoint,
} from './search-snapshot';
import { countRowsWrittenAfter } from './table-access';

const BATCH_SIZE = 250;
/** Fewer changes are indexed again each time the snapshot is loaded. */
const MIN_CHANGE_COUNT_FOR_SNAPSHOT = 200;

export interface IndexedEntry extends Pick<SearchEntry, 'sortValues'> {
  id: string;
  foldedText: string;
  parentIds: (string | null)[];
  tags: string[];
  sortKey: string;
}

/** The search entries of one collection, up to date as of the storage's `checkpoint`. */
export interface SearchEntries {
  checkpoint: Checkpoint;
  entriesById: Map<string | null, IndexedEntry>;
}

export function compareSortKeys(left: IndexedEntry, right: IndexedEntry): number {
  if (left.sortKey === right.sortKey) return left.id < right.id ? -1 : 1;
  return left.sortKey < right.sortKey ? -1 : 1;
}

export async function loadSearchEntries(
  database: Database,
  collection: CollectionName,
): Promise<SearchEntries> {
  const snapshot = await readSnapshot<IndexedEntry>(database, collection);
  return {
    checkpoint: snapshot?.checkpoint,
    entriesById: new Map(snapshot?.entries.map((entry) => [entry.id, entry])),
  };
}

function createEntry<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): IndexedEntry | undefined {
  const { getSearchEntry } = getIndexDefinition(collection);
  if (record.deleted || !getSearchEntry) return undefined;
  const { texts, parentIds = [], tags = [], sortKey, sortValues } = getSearchEntry(record);
  const words = new Set(foldText(joinNonEmpty(texts, ' ')).split(' '));
  return {
    id: record.id,
    foldedText: [...words].join(' '),
    parentIds,
    tags,
    sortKey: encodeKey(sortKey),
    sortValues,
  };
}

/**
 * Indexes the rows written since `entries.checkpoint`, and stores a snapshot if there were many.
 * Returns the ids of those rows.
 */
export async function updateSearchEntries(
  database: Database,
  collection: CollectionName,
  entries: SearchEntries,
): Promise<Set<string>> {
  const { storageInstance } = database[getTableName(collection)];
  const changedIds = new Set<string>();
  let isBatchFull = true;
  while (isBatchFull) {
    const batch = await getChangedDocumentsSince<Row, Checkpoint>(
      storageInstance,
      BATCH_SIZE,
      entries.checkpoint,
    );
    for (const record of parseRows(collection, batch.documents)) {
      const entry = createEntry(collection, record);
      if (entry) entries.entriesById.set(record.id, entry);
      else entries.entriesById.delete(record.id);
      changedIds.add(record.id);
    }
    entries.checkpoint = batch.checkpoint;
    isBatchFull = batch.documents.length === BATCH_SIZE;
  }

  if (changedIds.size >= MIN_CHANGE_COUNT_FOR_SNAPSHOT) {
    await writeSnapshot(database, collection, {
      checkpoint: entries.checkpoint,
      // Sorted entries make the sort after the next start quick.
      entries: [...entries.entriesById.values()].sort(compareSortKeys),
    });
  }
  return changedIds;
}

/** Replaces a snapshot that lacks many changes. It reads no entry unless it has to. */
export async function refreshSnapshot(
  database: Database,
  collection: CollectionName,
): Promise<void> {
  const header = await readSnapshotHeader(database, collection);
  const table = database[getTableName(collection)];
  const changeCount = await countRowsWrittenAfter(table, header?.checkpoint?.lwt ?? 0);
  if (changeCount < MIN_CHANGE_COUNT_FOR_SNAPSHOT) return;
  await updateSearchEntries(database, collection, await loadSearchEntries(database, collection));
}
