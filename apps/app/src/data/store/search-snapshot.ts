/** The lines of an index are stored in pages, so that neither reading nor writing them blocks the screen. */
import type { CollectionName } from '@craftsman/domain/records/collections';
import type { RxStorageDefaultCheckpoint } from 'rxdb/plugins/core';
import { writeCacheTexts } from './cache-texts';
import type { Database } from './database';
import { getRowsBatched } from './get-rows-batched';

const PAGE_SIZE = 2_000;
/** A snapshot of another version is discarded and built again. */
const SNAPSHOT_VERSION = 2;

export type Checkpoint = RxStorageDefaultCheckpoint | undefined;

interface Snapshot {
  checkpoint: Checkpoint;
  lines: string[];
}

interface SnapshotHeader {
  version: number;
  checkpoint: Checkpoint;
  pageCount: number;
}

function getKey(collection: CollectionName, part: 'header' | number): string {
  return `searchIndex/${collection}/${part}`;
}

export async function readSnapshotHeader(
  database: Database,
  collection: CollectionName,
): Promise<SnapshotHeader | null> {
  const [row] = await getRowsBatched(database.local, [getKey(collection, 'header')]);
  const header = row && (JSON.parse(row.json) as SnapshotHeader);
  return header?.version === SNAPSHOT_VERSION ? header : null;
}

/** Returns `null` unless each page starts with the header: a write may be incomplete or interrupted. */
export async function readSnapshot(
  database: Database,
  collection: CollectionName,
): Promise<Snapshot | null> {
  const header = await readSnapshotHeader(database, collection);
  if (!header) return null;
  const keys = Array.from({ length: header.pageCount }, (_, index) => getKey(collection, index));
  const prefix = `${JSON.stringify(header)}\n`;
  const pages = (await getRowsBatched(database.local, keys))
    .map((row) => row.json)
    .filter((page) => page.startsWith(prefix));
  if (pages.length < header.pageCount) return null;
  const lines = pages.flatMap((page) => page.slice(prefix.length).split('\n'));
  return { checkpoint: header.checkpoint, lines };
}

export async function writeSnapshot(
  database: Database,
  collection: CollectionName,
  { checkpoint, lines }: Snapshot,
): Promise<void> {
  const pageCount = Math.ceil(lines.length / PAGE_SIZE);
  const header = JSON.stringify({
    version: SNAPSHOT_VERSION,
    checkpoint,
    pageCount,
  } satisfies SnapshotHeader);
  for (let index = 0; index < pageCount; index += 1) {
    const page = [header, ...lines.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE)].join('\n');
    await writeCacheTexts(database, new Map([[getKey(collection, index), page]]));
  }
  await writeCacheTexts(database, new Map([[getKey(collection, 'header'), header]]));
}
