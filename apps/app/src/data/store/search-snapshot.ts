/** Search entries are stored in pages, so that neither reading nor writing them blocks the screen. */
import type { CollectionName } from '@craftsman/domain/records/collections';
import isDeepEqual from 'fast-deep-equal';
import { writeCacheValues } from './cache-values';
import type { Database } from './database';
import { getRows } from './table-access';

const PAGE_SIZE = 500;
/** A snapshot of another version is discarded and built again. */
const SNAPSHOT_VERSION = 1;

interface Snapshot<Entry> {
  checkpoint: unknown;
  entries: Entry[];
}

interface SnapshotPage<Entry> extends Snapshot<Entry> {
  version: number;
}

function getPageKey(collection: CollectionName, offset: number): string {
  return `searchIndex/${collection}/${offset}`;
}

/** Returns `null` unless all pages are of one snapshot: a write may be incomplete or interrupted. */
export async function readSnapshot<Entry>(
  database: Database,
  collection: CollectionName,
): Promise<Snapshot<Entry> | null> {
  const entries: Entry[] = [];
  let checkpoint: unknown;
  let isPageFull = true;
  while (isPageFull) {
    const [row] = await getRows(database.local, [getPageKey(collection, entries.length)]);
    const page = row && (JSON.parse(row.json) as SnapshotPage<Entry>);
    checkpoint ??= page?.checkpoint;
    if (page?.version !== SNAPSHOT_VERSION || !isDeepEqual(page.checkpoint, checkpoint))
      return null;
    entries.push(...page.entries);
    isPageFull = page.entries.length === PAGE_SIZE;
  }
  return { checkpoint, entries };
}

/** The last page is never full, and may be empty. */
export async function writeSnapshot<Entry>(
  database: Database,
  collection: CollectionName,
  { checkpoint, entries }: Snapshot<Entry>,
): Promise<void> {
  for (let offset = 0; offset <= entries.length; offset += PAGE_SIZE) {
    const page: SnapshotPage<Entry> = {
      version: SNAPSHOT_VERSION,
      checkpoint,
      entries: entries.slice(offset, offset + PAGE_SIZE),
    };
    await writeCacheValues(database, new Map([[getPageKey(collection, offset), page]]));
  }
}
