/**
 * Reads and writes go to RxDB's storage instance and bypass its query and document caches.
 * Those caches lag behind writes from other tabs, which would allow duplicate document numbers.
 */
import {
  getDefaultRevision,
  getDefaultRxDocumentMeta,
  normalizeMangoQuery,
  prepareQuery,
  type BulkWriteRow,
  type MangoQuerySelector,
  type PreparedQuery,
  type RxDocumentData,
} from 'rxdb/plugins/core';
import type { Table } from './database';
import type { Row } from './rows';

const CONFLICT_STATUS = 409;

export interface RowRange {
  field: string;
  bounds: { $gte?: string; $gt?: string; $lte?: string };
  limit?: number;
}

function prepareRangeQuery(table: Table, { field, bounds, limit }: RowRange): PreparedQuery<Row> {
  const index = [...new Set(['_deleted', field, 'id'])];
  const schema = table.schema.jsonSchema;
  const query = normalizeMangoQuery<Row>(schema, {
    selector: { _deleted: { $eq: false }, [field]: bounds } as MangoQuerySelector<Row>,
    sort: index.map((sortField) => ({ [sortField]: 'asc' })),
    index,
    limit,
  });
  return prepareQuery(schema, query);
}

export async function queryRows(table: Table, range: RowRange): Promise<Row[]> {
  const { documents } = await table.storageInstance.query(prepareRangeQuery(table, range));
  return documents;
}

export async function countRows(table: Table, range: RowRange): Promise<number> {
  const { count } = await table.storageInstance.count(prepareRangeQuery(table, range));
  return count;
}

export async function countRowsWrittenAfter(table: Table, writeTime: number): Promise<number> {
  const schema = table.schema.jsonSchema;
  const query = normalizeMangoQuery<Row>(schema, {
    selector: { '_meta.lwt': { $gt: writeTime } } as MangoQuerySelector<object>,
    index: ['_meta.lwt', 'id'],
  });
  const { count } = await table.storageInstance.count(prepareQuery(schema, query));
  return count;
}

export function getRows(table: Table, ids: string[]): Promise<Row[]> {
  return table.storageInstance.findDocumentsById([...new Set(ids)], false);
}

/** Returns the row to store, `null` to remove the row, or `undefined` to leave it unchanged. */
export type RowModifier = (current: Row | undefined, id: string) => Row | null | undefined;

function createWrite(
  previous: RxDocumentData<Row> | undefined,
  next: Row | null | undefined,
): BulkWriteRow<Row>[] {
  const row = next ?? previous;
  if (next === undefined || row === undefined) return [];
  const metadata = {
    _deleted: next === null,
    _attachments: {},
    _meta: getDefaultRxDocumentMeta(),
    _rev: getDefaultRevision(),
  };
  return [{ previous, document: { ...row, ...metadata } as RxDocumentData<Row> }];
}

/** Writes in one transaction. If a row changed concurrently, `modify` runs again on its new state. */
export async function modifyRows(table: Table, ids: string[], modify: RowModifier): Promise<void> {
  let pendingIds = [...new Set(ids)];
  while (pendingIds.length > 0) {
    const storedRows = await table.storageInstance.findDocumentsById(pendingIds, true);
    const rowsById = new Map(storedRows.map((row) => [row.id, row]));
    const writes = pendingIds.flatMap((id) => {
      const previous = rowsById.get(id);
      return createWrite(previous, modify(previous?._deleted ? undefined : previous, id));
    });
    if (writes.length === 0) return;

    const { error: errors } = await table.storageInstance.bulkWrite(writes, 'store-write');
    const fatalError = errors.find((error) => error.status !== CONFLICT_STATUS);
    if (fatalError) {
      throw new Error(
        `Writing row ${fatalError.documentId} to ${table.name} failed with status ${fatalError.status}`,
      );
    }
    pendingIds = errors.map((error) => error.documentId);
  }
}
