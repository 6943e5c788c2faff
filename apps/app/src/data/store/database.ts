import { COLLECTION_NAMES } from '@craftsman/domain/records/collections';
import {
  createRxDatabase,
  type RxCollection,
  type RxDatabase,
  type RxDatabaseCreator,
  type RxJsonSchema,
} from 'rxdb/plugins/core';
import { MAX_KEY_LENGTH } from './index-keys';
import { addRisingWriteTimes } from './rising-write-times';
import { getTableName, listIndexFields, type RecordTableName, type Row } from './rows';

export type Table = RxCollection<Row>;
export type Database = RxDatabase<Record<RecordTableName | 'local', Table>>;
export type DatabaseOptions = Pick<
  RxDatabaseCreator,
  'name' | 'storage' | 'multiInstance' | 'hashFunction'
>;

export const RECORD_TABLE_NAMES = [...new Set(COLLECTION_NAMES.map(getTableName))];

const MAX_ID_LENGTH = 200;

function createTableSchema(indexFields: string[]): RxJsonSchema<Row> {
  const keyProperty = { type: 'string', maxLength: MAX_KEY_LENGTH };
  return {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: MAX_ID_LENGTH },
      recordType: { type: 'string' },
      json: { type: 'string' },
      ...Object.fromEntries(indexFields.map((field) => [field, keyProperty])),
    },
    required: ['id', 'recordType', 'json', ...indexFields],
    indexes: ['id', ...indexFields],
  };
}

export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const database: Database = await createRxDatabase({
    ...options,
    storage: addRisingWriteTimes(options.storage, RECORD_TABLE_NAMES),
  });
  const recordTables = RECORD_TABLE_NAMES.map(
    (tableName) => [tableName, { schema: createTableSchema(listIndexFields(tableName)) }] as const,
  );
  await database.addCollections({
    ...Object.fromEntries(recordTables),
    local: { schema: createTableSchema([]) },
  });
  return database;
}
