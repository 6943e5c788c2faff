/**
 * RxDB stamps each write with the wall clock, and replication and search resume from that time.
 * After the clock is set back, or if another tab commits late, they would skip the write for ever.
 */
import {
  getChangedDocumentsSince,
  type RxStorage,
  type RxStorageInstance,
} from 'rxdb/plugins/core';
import { runExclusive } from '../../platform/locks';

/** RxDB's schema allows no later write time. */
const MAX_WRITE_TIME = 1e15;

type Storage = RxStorage<unknown, unknown>;
type Instance<Doc> = RxStorageInstance<Doc, unknown, unknown>;

/** Returns the earliest time, from `minimumTime` on, that is after every write to `instance`. */
export async function findNextWriteTime<Doc>(
  instance: Instance<Doc>,
  minimumTime: number,
): Promise<number> {
  async function hasWriteSince(lwt: number): Promise<boolean> {
    const { documents } = await getChangedDocumentsSince(instance, 1, { id: '', lwt });
    return documents.length > 0;
  }
  if (!(await hasWriteSince(minimumTime))) return minimumTime;

  // A binary search, because the Dexie storage cannot read an index backwards.
  let usedTime = minimumTime;
  let freeTime = MAX_WRITE_TIME;
  while (freeTime - usedTime > 1) {
    const middleTime = Math.floor((usedTime + freeTime) / 2);
    if (await hasWriteSince(middleTime)) usedTime = middleTime;
    else freeTime = middleTime;
  }
  return freeTime;
}

function orderWrites<Doc>(instance: Instance<Doc>): void {
  const bulkWrite = instance.bulkWrite.bind(instance);
  const lockName = `write/${instance.databaseName}/${instance.collectionName}`;
  let lwt = 0;
  instance.bulkWrite = (writes, context) =>
    runExclusive(lockName, async () => {
      lwt = await findNextWriteTime(instance, Math.max(Date.now(), lwt + 1));
      const stampedWrites = writes.map(({ previous, document }) => ({
        previous,
        document: { ...document, _meta: { ...document._meta, lwt } },
      }));
      return bulkWrite(stampedWrites, context);
    });
}

/** Returns a storage in which the write times of `tableNames` rise in commit order. */
export function addRisingWriteTimes(storage: Storage, tableNames: string[]): Storage {
  return {
    ...storage,
    async createStorageInstance(params) {
      const instance = await storage.createStorageInstance(params);
      if (tableNames.includes(params.collectionName)) orderWrites(instance);
      return instance;
    },
  };
}
