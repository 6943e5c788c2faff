import type { Database } from './database';
import { convertToLocalRow } from './rows';
import { modifyRows } from './table-access';

/** Stores derived data as device state. It never rejects: a read must succeed on a full disk. */
export async function writeCacheValues(
  database: Database,
  valuesByKey: Map<string, unknown>,
): Promise<void> {
  await modifyRows(database.local, [...valuesByKey.keys()], (_current, key) =>
    convertToLocalRow(key, valuesByKey.get(key)),
  ).catch(console.warn);
}
