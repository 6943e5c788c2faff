/**
 * RxDB's Dexie storage reads with a cursor, which costs one task per row. It also finds changes by
 * scanning every row that has the checkpoint's write time. These methods read a range at once.
 */
import type {
  PreparedQuery,
  RxDocumentData,
  RxStorage,
  RxStorageDefaultCheckpoint,
  RxStorageInstance,
} from 'rxdb/plugins/core';
import {
  fromDexieToStorage,
  getKeyRangeByQueryPlan,
  type RxStorageDexie,
  type RxStorageInstanceDexie,
} from 'rxdb/plugins/storage-dexie';

type ReadMethods<Doc> = Pick<
  RxStorageInstance<Doc, unknown, unknown, RxStorageDefaultCheckpoint>,
  'query' | 'getChangedDocumentsSince' | 'findDocumentsById'
>;

/** An empty or inverted range is excluded, because `IDBKeyRange` throws for it. */
function isIndexRange<Doc>({ query, queryPlan }: PreparedQuery<Doc>): boolean {
  const { selectorSatisfiedByIndex, sortSatisfiedByIndex, startKeys, endKeys } = queryPlan;
  const isAscending = indexedDB.cmp(startKeys.map(String), endKeys.map(String)) < 0;
  return selectorSatisfiedByIndex && sortSatisfiedByIndex && !query.skip && isAscending;
}

function createReadMethods<Doc>(instance: RxStorageInstanceDexie<Doc>): ReadMethods<Doc> {
  const queryWithCursor = instance.query.bind(instance);

  async function readRange(
    indexFields: string[],
    { lower, upper, lowerOpen, upperOpen }: IDBKeyRange,
    limit = Infinity,
  ): Promise<RxDocumentData<Doc>[]> {
    const { dexieTable, booleanIndexes } = await instance.internals;
    const rows = await dexieTable
      .where(`[${indexFields.join('+')}]`)
      .between(lower, upper, !lowerOpen, !upperOpen)
      .limit(limit)
      .toArray();
    return rows.map((row) => fromDexieToStorage<Doc>(booleanIndexes, row));
  }

  return {
    async query(preparedQuery) {
      if (!isIndexRange(preparedQuery)) return queryWithCursor(preparedQuery);
      const { query, queryPlan } = preparedQuery;
      const range = getKeyRangeByQueryPlan(
        (await instance.internals).booleanIndexes,
        queryPlan,
        IDBKeyRange,
      );
      return { documents: await readRange(queryPlan.index, range, query.limit) };
    },
    async getChangedDocumentsSince(limit, previousCheckpoint) {
      const checkpoint = previousCheckpoint ?? { id: '', lwt: 0 };
      const range = IDBKeyRange.bound([checkpoint.lwt, checkpoint.id], [Infinity], true);
      const documents = await readRange(['_meta.lwt', instance.primaryPath], range, limit);
      const lastDocument = documents.at(-1);
      if (!lastDocument) return { documents, checkpoint };
      const id = String(lastDocument[instance.primaryPath]);
      return { documents, checkpoint: { id, lwt: lastDocument._meta.lwt } };
    },
    async findDocumentsById(ids, withDeleted) {
      const { dexieTable, booleanIndexes } = await instance.internals;
      return (await dexieTable.bulkGet(ids))
        .filter((row) => row !== undefined)
        .map((row) => fromDexieToStorage<Doc>(booleanIndexes, row))
        .filter((document) => withDeleted || !document._deleted);
    },
  };
}

export function addBulkReads(storage: RxStorageDexie): RxStorage<unknown, unknown> {
  return {
    ...storage,
    async createStorageInstance(params) {
      const instance = await storage.createStorageInstance({ ...params, options: {} });
      return Object.assign(instance, createReadMethods(instance));
    },
  };
}
