import type { CollectionName } from '@craftsman/domain/records/collections';
import { getChangedDocumentsSince } from 'rxdb/plugins/core';
import { writeCacheTexts } from './cache-texts';
import type { Database, Table } from './database';
import { encodeKeyRange, type KeyRange } from './index-keys';
import { findNextWriteTime } from './rising-write-times';
import { getIndexField, getTableName, parseRows, type Row } from './rows';
import type { Aggregate } from './store';
import { getRows, queryRows } from './table-access';

/** Beyond this, reading the ranges again is faster than checking each changed row. */
const MAX_CHANGED_ROW_COUNT = 500;

interface CachedValue<Value> {
  /** `value` reflects every write before this time. */
  nextWriteTime: number;
  /** The rows that were in the range. They reveal a row that has left it since. */
  rowIds: string[];
  value: Value;
}

interface TableChanges {
  nextWriteTime: number;
  /** `null` if any row may have changed. */
  rows: Row[] | null;
}

async function loadChanges(
  table: Table,
  cachedValues: CachedValue<unknown>[],
): Promise<TableChanges> {
  if (cachedValues.length > 0) {
    const lwt = Math.min(...cachedValues.map((cached) => cached.nextWriteTime));
    const { documents: rows } = await getChangedDocumentsSince(
      table.storageInstance,
      MAX_CHANGED_ROW_COUNT,
      { id: '', lwt },
    );
    const nextWriteTime = Math.max(lwt, ...rows.map((row) => row._meta.lwt + 1));
    if (rows.length < MAX_CHANGED_ROW_COUNT) return { rows, nextWriteTime };
  }
  return { rows: null, nextWriteTime: await findNextWriteTime(table.storageInstance, 1) };
}

/**
 * Reduces each of `ranges`, and caches the values on the device. No writer has to invalidate them:
 * each read checks them against the rows that were written since, by whichever tab or process.
 */
export async function aggregateRanges<Name extends CollectionName, Value>(
  database: Database,
  { name, collection, index, reduce }: Aggregate<Name, Value>,
  ranges: KeyRange[],
): Promise<Value[]> {
  const table = database[getTableName(collection)];
  const field = getIndexField(collection, index);
  const getCacheKey = (range: KeyRange): string => `aggregate/${name}/${JSON.stringify(range)}`;
  const cacheRows = await getRows(database.local, ranges.map(getCacheKey));
  const cache = new Map(
    cacheRows.map((row) => [row.id, JSON.parse(row.json) as CachedValue<Value>]),
  );
  // The changes are read before the ranges, so a write in between is found by the next call.
  const { rows: changedRows, nextWriteTime } = await loadChanges(table, [...cache.values()]);
  const cacheUpdates = new Map<string, string>();

  function isCurrent({ rowIds }: CachedValue<Value>, range: KeyRange): boolean {
    const { $gte, $lte } = encodeKeyRange(range);
    const isInRange = (key = ''): boolean => key >= $gte && key <= $lte;
    return changedRows?.every((row) => !isInRange(row[field]) && !rowIds.includes(row.id)) ?? false;
  }

  async function reduceRange(range: KeyRange): Promise<CachedValue<Value>> {
    const rows = await queryRows(table, { field, bounds: encodeKeyRange(range) });
    const value = reduce(parseRows(collection, rows));
    return { nextWriteTime, rowIds: rows.map((row) => row.id), value };
  }

  async function loadValue(range: KeyRange): Promise<Value> {
    const cached = cache.get(getCacheKey(range));
    const current = cached && isCurrent(cached, range) ? cached : await reduceRange(range);
    if (cached?.nextWriteTime !== nextWriteTime) {
      cacheUpdates.set(getCacheKey(range), JSON.stringify({ ...current, nextWriteTime }));
    }
    return current.value;
  }

  const values = await Promise.all(ranges.map(loadValue));
  await writeCacheTexts(database, cacheUpdates);
  return values;
}
