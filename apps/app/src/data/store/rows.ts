import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { getIndexDefinition } from './collection-indexes';
import { encodeKey } from './index-keys';

/**
 * What RxDB stores: a record as JSON text, plus one key field per index. The text keeps the
 * record's wire shape, including `deleted` and fields that this version does not know.
 */
export interface Row {
  id: string;
  /** A `CollectionName`, or `local` for device state. */
  recordType: string;
  json: string;
  [indexField: string]: string;
}

export function getIndexField(collection: CollectionName, index: string): string {
  return `${collection}_${index}`;
}

export function listIndexFields(collection: CollectionName): string[] {
  return Object.keys(getIndexDefinition(collection).indexes).map((index) =>
    getIndexField(collection, index),
  );
}

export function convertToRow<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): Row {
  const row: Row = { id: record.id, recordType: collection, json: JSON.stringify(record) };
  for (const field of listIndexFields(getTableName(collection))) row[field] = encodeKey(null);
  if (record.deleted) return row;

  for (const [index, getKeyParts] of Object.entries(getIndexDefinition(collection).indexes)) {
    row[getIndexField(collection, index)] = encodeKey(getKeyParts(record));
  }
  return row;
}

export function convertToLocalRow(key: string, value: unknown): Row {
  return { id: key, recordType: 'local', json: JSON.stringify(value) };
}

export function parseRows<Name extends CollectionName>(
  collection: Name,
  rows: Row[],
): RecordOf<Name>[] {
  return rows
    .filter((row) => row.recordType === collection)
    .map((row) => JSON.parse(row.json) as RecordOf<Name>);
}

export type RecordTableName = Exclude<CollectionName, 'company'>;

/**
 * A table is an RxDB collection. RxDB's free edition opens at most 13, so the single company
 * record, which has no index, shares the workers' table.
 */
export function getTableName(collection: CollectionName): RecordTableName {
  return collection === 'company' ? 'workers' : collection;
}
