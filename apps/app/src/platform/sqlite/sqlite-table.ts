import { getPrimaryFieldOfPrimaryKey, toArray, type RxJsonSchema } from 'rxdb/plugins/core';
import type { SqlValue } from './sqlite-driver';

export const WRITE_TIME_FIELD = '_meta.lwt';

/** A table stores each document as JSON in `data`, with a column for every indexed field. */
export interface SqliteTable {
  quotedName: string;
  primaryField: string;
  columnFields: string[];
  createStatements: string[];
}

export function quoteIdentifier(identifier: string): string {
  return `"${identifier.replaceAll('"', '""')}"`;
}

export function convertToSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' || typeof value === 'number' ? value : null;
}

export function defineTable<Doc>(collectionName: string, schema: RxJsonSchema<Doc>): SqliteTable {
  const name = `${collectionName}-${schema.version}`;
  const quotedName = quoteIdentifier(name);
  const primaryField: string = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const indexes = [
    ...(schema.indexes ?? []).map((index) => toArray<string>(index)),
    [WRITE_TIME_FIELD, primaryField],
  ];
  const columnFields = [...new Set([primaryField, '_deleted', ...indexes.flat()])];

  const columnList = columnFields.map(quoteIdentifier).join(', ');
  const createTable = `CREATE TABLE IF NOT EXISTS ${quotedName} (${columnList}, data TEXT NOT NULL, PRIMARY KEY (${quoteIdentifier(primaryField)}))`;
  const createIndexes = indexes.map((fields) => {
    const indexName = quoteIdentifier([name, ...fields].join('|'));
    return `CREATE INDEX IF NOT EXISTS ${indexName} ON ${quotedName} (${fields.map(quoteIdentifier).join(', ')})`;
  });
  return {
    quotedName,
    primaryField,
    columnFields,
    createStatements: [createTable, ...new Set(createIndexes)],
  };
}
