import type { Database } from './database';
import { modifyRows } from './table-access';

/**
 * Stores derived data as device state, in a text format of the caller's choice. It never rejects:
 * a read must succeed on a full disk.
 */
export async function writeCacheTexts(
  database: Database,
  textsByKey: Map<string, string>,
): Promise<void> {
  await modifyRows(database.local, [...textsByKey.keys()], (_current, id) => ({
    id,
    recordType: 'local',
    json: textsByKey.get(id) ?? '',
  })).catch(console.warn);
}
