import type { CollectionName } from '@craftsman/domain/records/collections';
import { foldText } from '@craftsman/domain/text/fold-text';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { getChangedDocumentsSince } from 'rxdb/plugins/core';
import { getIndexDefinition } from './collection-indexes';
import { writeLocalValue } from './create-writer';
import type { Database } from './database';
import { encodeKey } from './index-keys';
import { getTableName, parseRows, type Row } from './rows';
import { getRows } from './table-access';

const BATCH_SIZE = 500;

export interface IndexedEntry {
  id: string;
  foldedText: string;
  parentIds: (string | null)[];
  tags: string[];
  sortKey: string;
}

/** The search entries of one collection, up to date as of the storage's `checkpoint`. */
export interface SearchEntries {
  checkpoint: unknown;
  entriesById: Map<string | null, IndexedEntry>;
}

interface Snapshot {
  checkpoint: unknown;
  entries: IndexedEntry[];
}

function getSnapshotKey(collection: CollectionName): string {
  return `searchIndex/${collection}`;
}

export async function loadSearchEntries(
  database: Database,
  collection: CollectionName,
): Promise<SearchEntries> {
  const [row] = await getRows(database.local, [getSnapshotKey(collection)]);
  const snapshot = row && (JSON.parse(row.json) as Snapshot);
  return {
    checkpoint: snapshot?.checkpoint,
    entriesById: new Map(snapshot?.entries.map((entry) => [entry.id, entry])),
  };
}

function indexRows(collection: CollectionName, rows: Row[], { entriesById }: SearchEntries): void {
  const { getSearchEntry } = getIndexDefinition(collection);
  for (const record of parseRows(collection, rows)) {
    if (record.deleted || !getSearchEntry) {
      entriesById.delete(record.id);
      continue;
    }
    const { texts, parentIds = [], tags = [], sortKey } = getSearchEntry(record);
    const words = new Set(foldText(joinNonEmpty(texts, ' ')).split(' '));
    entriesById.set(record.id, {
      id: record.id,
      foldedText: [...words].join(' '),
      parentIds,
      tags,
      sortKey: encodeKey(sortKey),
    });
  }
}

/** Indexes the rows written since `entries.checkpoint`, and stores a snapshot if there were many. */
export async function updateSearchEntries(
  database: Database,
  collection: CollectionName,
  entries: SearchEntries,
): Promise<void> {
  const { storageInstance } = database[getTableName(collection)];
  let batchCount = 0;
  let isBatchFull = true;
  while (isBatchFull) {
    const batch = await getChangedDocumentsSince<Row, unknown>(
      storageInstance,
      BATCH_SIZE,
      entries.checkpoint,
    );
    indexRows(collection, batch.documents, entries);
    entries.checkpoint = batch.checkpoint;
    isBatchFull = batch.documents.length === BATCH_SIZE;
    batchCount += 1;
  }
  if (batchCount === 1) return;

  const snapshot: Snapshot = {
    checkpoint: entries.checkpoint,
    entries: [...entries.entriesById.values()],
  };
  // The snapshot is only a cache, so a search must not fail because the storage is full.
  await writeLocalValue(database, getSnapshotKey(collection), snapshot).catch(console.warn);
}
