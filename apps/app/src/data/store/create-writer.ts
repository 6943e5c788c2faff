import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { createRecord, updateRecord } from '@craftsman/domain/records/write-record';
import { createProblem, ProblemError, unwrapResult } from '@craftsman/domain/result';
import type { Database } from './database';
import { convertToLocalRow, convertToRow, getTableName, parseRows } from './rows';
import type { StoreEnvironment, StoreWriter } from './store';
import { modifyRows } from './table-access';

export function createWriter(
  database: Database,
  { getTime, createId }: StoreEnvironment,
): StoreWriter {
  const modifyMany: StoreWriter['modifyMany'] = (collection, ids, modify) =>
    modifyRows(database[getTableName(collection)], ids, (row, id) => {
      const [current] = parseRows(collection, row ? [row] : []);
      const next = modify(current, id);
      return next === undefined || next === current ? undefined : convertToRow(collection, next);
    });

  async function modifyOne<Name extends CollectionName>(
    collection: Name,
    id: string,
    modify: (current: RecordOf<Name> | undefined) => RecordOf<Name>,
  ): Promise<RecordOf<Name>> {
    let storedRecord!: RecordOf<Name>;
    await modifyMany(collection, [id], (current) => {
      storedRecord = modify(current);
      return storedRecord;
    });
    return storedRecord;
  }

  return {
    modifyMany,
    insert: (collection, fields, id = createId()) =>
      modifyOne(
        collection,
        id,
        (current) => current ?? unwrapResult(createRecord(collection, id, fields, getTime())),
      ),
    update: (collection, id, changes) =>
      modifyOne(collection, id, (current) => {
        if (!current) throw new ProblemError(createProblem('recordNotFound'));
        const resolvedChanges = typeof changes === 'function' ? changes(current) : changes;
        return unwrapResult(updateRecord(collection, current, resolvedChanges, getTime()));
      }),
    setLocal: (key, value) =>
      modifyRows(database.local, [key], () => convertToLocalRow(key, value)),
    removeLocal: (key) => modifyRows(database.local, [key], (row) => (row ? null : undefined)),
  };
}
