/** Search entries are stored in pages, so that neither reading nor writing them blocks the screen. */
import type { CollectionName } from '@craftsman/domain/records/collections';
import isDeepEqual from 'fast-deep-equal';
import type { RxStorageDefaultCheckpoint } from 'rxdb/plugins/core';
import { writeCacheValues } from './cache-values';
import type { Database } from './database';
import { getRows } from './table-access';

const PAGE_SIZE = 500;
/** A snapshot of another version is discarded and built again. */
const SNAPSHOT_VERSION = 1;

export type Checkpoint = RxStorageDefaultCheckpoint | undefined;

/** A page has the same shape. */
interface Snapshot<Entry> {
  checkpoint: Checkpoint;
  entries: Entry[];
}

interface SnapshotHeader {
  version: number;
  checkpoint: Checkpoint;
  pageCount: number;
}

function getKey(collection: CollectionName, part: 'header' | number): string {
  return `searchIndex/${collection}/${part}`;
}

async function readValue<Value>(database: Database, key: string): Promise<Value | undefined> {
  const [row] = await getRows(database.local, [key]);
  return row && (JSON.parse(row.json) as Value);
}

export async function readSnapshotHeader(
  database: Database,
  collection: CollectionName,
): Promise<SnapshotHeader | null> {
  const header = await readValue<SnapshotHeader>(database, getKey(collection, 'header'));
  return header?.version === SNAPSHOT_VERSION ? header : null;
}

/** Returns `null` unless all pages are of one snapshot: a write may be incomplete or interrupted. */
export async function readSnapshot<Entry>(
  database: Database,
  collection: CollectionName,
): Promise<Snapshot<Entry> | null> {
  const header = await readSnapshotHeader(database, collection);
  if (!header) return null;
  const { checkpoint, pageCount } = header;
  const pages = await Promise.all(
    Array.from({ length: pageCount }, (_, pageIndex) =>
      readValue<Snapshot<Entry>>(database, getKey(collection, pageIndex)),
    ),
  );
  if (!pages.every((page) => page && isDeepEqual(page.checkpoint, checkpoint))) return null;
  return { checkpoint, entries: pages.flatMap((page) => page?.entries ?? []) };
}

export async function writeSnapshot<Entry>(
  database: Database,
  collection: CollectionName,
  { checkpoint, entries }: Snapshot<Entry>,
): Promise<void> {
  const pageCount = Math.ceil(entries.length / PAGE_SIZE);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const offset = pageIndex * PAGE_SIZE;
    const page: Snapshot<Entry> = {
      checkpoint,
      entries: entries.slice(offset, offset + PAGE_SIZE),
    };
    await writeCacheValues(database, new Map([[getKey(collection, pageIndex), page]]));
  }
  const header: SnapshotHeader = { version: SNAPSHOT_VERSION, checkpoint, pageCount };
  await writeCacheValues(database, new Map([[getKey(collection, 'header'), header]]));
}
