import type { CollectionName } from '@craftsman/domain/records/collections';
import { aggregateRanges } from './aggregate-ranges';
import type { Database, Table } from './database';
import { getRowsBatched } from './get-rows-batched';
import { encodeKeyRange, type KeyRange } from './index-keys';
import { getIndexField, getTableName, parseRows } from './rows';
import type { SearchIndex } from './search-index';
import type { StoreReader } from './store';
import { countRows, queryRows, type RowRange } from './table-access';

function createIndexRange(collection: CollectionName, index: string, range: KeyRange): RowRange {
  return { field: getIndexField(collection, index), bounds: encodeKeyRange(range) };
}

function createLocalRange(keyPrefix: string): RowRange {
  return { field: 'id', bounds: { $gte: keyPrefix, $lte: `${keyPrefix}\ud7ff` } };
}

export function createReader(database: Database, searchIndex: SearchIndex): StoreReader {
  const getTable = (collection: CollectionName): Table => database[getTableName(collection)];

  const reader: StoreReader = {
    async get(collection, id) {
      return (await reader.getMany(collection, [id])).get(id);
    },
    async getMany(collection, ids) {
      const rows = await getRowsBatched(
        getTable(collection),
        ids.filter((id) => id !== null),
      );
      return new Map(parseRows(collection, rows).map((record) => [record.id, record]));
    },
    async list(collection, index, range = {}) {
      const rowRange = { ...createIndexRange(collection, index, range), limit: range.limit };
      return parseRows(collection, await queryRows(getTable(collection), rowRange));
    },
    count(collection, index, range = {}) {
      return countRows(getTable(collection), createIndexRange(collection, index, range));
    },
    aggregate: (aggregate, ranges) => aggregateRanges(database, aggregate, ranges),
    async search(collection, query, options) {
      const ids = await searchIndex.findIds(collection, query, options);
      const records = await reader.getMany(collection, ids);
      return ids.map((id) => records.get(id)).filter((record) => record !== undefined);
    },
    async getLocal<Value>(key: string) {
      const [row] = await getRowsBatched(database.local, [key]);
      return row && (JSON.parse(row.json) as Value);
    },
    async listLocal<Value>(keyPrefix: string, limit?: number) {
      const rows = await queryRows(database.local, { ...createLocalRange(keyPrefix), limit });
      return rows.map((row) => JSON.parse(row.json) as Value);
    },
    countLocal(keyPrefix) {
      return countRows(database.local, createLocalRange(keyPrefix));
    },
  };
  return reader;
}
