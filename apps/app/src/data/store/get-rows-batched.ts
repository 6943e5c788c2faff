import type { Table } from './database';
import type { Row } from './rows';
import { getRows } from './table-access';

interface Batch {
  ids: Set<string>;
  rowsById: Promise<Map<string, Row>>;
}

const pendingBatches = new WeakMap<Table, Batch>();

function createBatch(table: Table): Batch {
  const ids = new Set<string>();
  const rowsById = Promise.resolve().then(async () => {
    pendingBatches.delete(table);
    const rows = await getRows(table, [...ids]);
    return new Map(rows.map((row) => [row.id, row]));
  });
  return { ids, rowsById };
}

/**
 * Like `getRows`, but calls in the same microtask share one read, as those of a list's rows do.
 * The read starts after the last of them, so none gets an outdated row.
 */
export async function getRowsBatched(table: Table, ids: string[]): Promise<Row[]> {
  if (ids.length === 0) return [];
  const batch = pendingBatches.get(table) ?? createBatch(table);
  pendingBatches.set(table, batch);
  for (const id of ids) batch.ids.add(id);
  const rowsById = await batch.rowsById;
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
