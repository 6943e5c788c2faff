import {
  cancelRxStorageReplication,
  defaultConflictHandler,
  replicateRxStorageInstance,
  type RxReplicationWriteToMasterRow,
  type WithDeleted,
} from 'rxdb/plugins/core';
import { firstValueFrom, NEVER, skip } from 'rxjs';
import type { Table } from '../../data/store/database';
import type { Row } from '../../data/store/rows';
import { getMetadataInstance } from './replication-metadata';

export const PUSH_BATCH_SIZE = 200;

export type RowChange = RxReplicationWriteToMasterRow<Row>;

interface ReplicationHandlers {
  /** Returns the rows that the server stored differently. */
  pushChanges: (changes: RowChange[]) => Promise<Row[]>;
  pullRows?: () => Promise<Row[]>;
}

/** A deleted record is a row like any other, so RxDB keeps its tombstone for ever. */
function addDeletedFlag(row: Row): WithDeleted<Row> {
  return { ...row, _deleted: false } as WithDeleted<Row>;
}

/**
 * Runs RxDB's replication protocol once: it pushes every change of `table`, and only then pulls one
 * page. RxDB drops a pulled row whose push is in flight, so the two must never overlap.
 */
export async function replicateTable(
  table: Table,
  { pushChanges, pullRows }: ReplicationHandlers,
): Promise<void> {
  let lastPush = Promise.resolve<Row[]>([]);
  const errors: unknown[] = [];

  const replication = replicateRxStorageInstance<Row>({
    identifier: 'server',
    // Without a change stream, RxDB finds changes by its checkpoint only, and starts no later push.
    forkInstance: { ...table.storageInstance, changeStream: () => NEVER },
    metaInstance: await getMetadataInstance(table),
    hashFunction: table.database.hashFunction,
    conflictHandler: {
      ...defaultConflictHandler,
      isEqual: (left, right) => left.json === right.json,
    },
    skipStoringPullMeta: false,
    pushBatchSize: PUSH_BATCH_SIZE,
    // RxDB stops after a page that is shorter than this.
    pullBatchSize: Infinity,
    replicationHandler: {
      masterChangeStream$: NEVER,
      async masterWrite(changes) {
        // RxDB sends batches in parallel. The chain serialises them, and ends at the first failure.
        lastPush = lastPush.then(() => pushChanges(changes));
        return (await lastPush).map(addDeletedFlag);
      },
      async masterChangesSince() {
        await replication.streamQueue.up;
        const rows = errors.length === 0 && pullRows ? await pullRows() : [];
        // The sync cursor holds the pull checkpoint, because two collections can share a table.
        return { documents: rows.map(addDeletedFlag), checkpoint: undefined };
      },
    },
  });

  // After an error, RxDB would continue and move its checkpoint past the failed rows.
  replication.events.error.subscribe((error) => {
    errors.push(error);
    replication.events.canceled.next(true);
  });

  try {
    // The pull is queued asynchronously. Its first event follows the subject's initial value.
    await firstValueFrom(replication.events.active.down.pipe(skip(1)));
    await replication.streamQueue.down;
    await replication.checkpointQueue;
  } finally {
    await cancelRxStorageReplication(replication);
  }
  if (errors.length > 0) throw errors[0];
}
