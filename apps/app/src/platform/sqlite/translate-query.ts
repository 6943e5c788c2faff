import type { FilledMangoQuery } from 'rxdb/plugins/core';
import type { SqlValue } from './sqlite-driver';
import { convertToSqlValue, quoteIdentifier, type SqliteTable } from './sqlite-table';

const SQL_OPERATORS: Partial<Record<string, string>> = {
  $eq: '=',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

export interface TranslatedQuery {
  whereClause: string;
  orderClause: string;
  params: SqlValue[];
  /** If false, `whereClause` selects a superset that must be filtered and sorted in JavaScript. */
  isComplete: boolean;
}

/** Translates comparisons and sorting on indexed fields to SQL. */
export function translateQuery<Doc>(
  { columnFields }: SqliteTable,
  query: FilledMangoQuery<Doc>,
): TranslatedQuery {
  const sortTerms = query.sort.flatMap((term) => Object.entries(term));
  const conditions = ['TRUE'];
  const params: SqlValue[] = [];
  let isComplete = sortTerms.every(([field]) => columnFields.includes(field));

  for (const [field, comparisons] of Object.entries(query.selector as Record<string, object>)) {
    for (const [operator, operand] of Object.entries(comparisons)) {
      const sqlOperator = SQL_OPERATORS[operator];
      const value = convertToSqlValue(operand);
      if (sqlOperator === undefined || value === null || !columnFields.includes(field)) {
        isComplete = false;
        continue;
      }
      conditions.push(`${quoteIdentifier(field)} ${sqlOperator} ?`);
      params.push(value);
    }
  }

  const orderTerms = sortTerms.map(
    ([field, order]) => `${quoteIdentifier(field)} ${order === 'desc' ? 'DESC' : 'ASC'}`,
  );
  return {
    whereClause: `WHERE ${conditions.join(' AND ')}`,
    orderClause: `ORDER BY ${orderTerms.join(', ')}`,
    params,
    isComplete,
  };
}
