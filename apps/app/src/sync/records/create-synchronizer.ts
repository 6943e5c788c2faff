import { COLLECTION_NAMES, type CollectionName } from '@craftsman/domain/records/collections';
import { RECORD_TABLE_NAMES } from '../../data/store/database';
import { getTableName, type RecordTableName } from '../../data/store/rows';
import { pullPage } from './pull-page';
import { pushChanges, retryRejections } from './push-records';
import { refillServer } from './refill-server';
import { repairRecords } from './repair-records';
import { replicateTable } from './replicate-table';
import { sendRequest, ServerRestoredError, updateCursor, type SyncSession } from './sync-session';
import type { SyncProgress } from './sync-status';
import { countUnsentRows } from './unsent-records';

interface SynchronizerListener {
  /** A record was written, in any tab. */
  onRecordWrite?: () => void;
  /** Every change that was written before this call has been pushed. */
  onPushed?: () => Promise<void>;
}

export interface Synchronizer {
  schedulePull(collections: CollectionName[]): void;
  /** Asks the server what has changed. */
  schedulePoll(): void;
  /** Also checks every table for changes, and retries rejected records. */
  scheduleFullSync(): void;
  /** Does the scheduled work, including what is scheduled meanwhile. Calls must not overlap. */
  run(): Promise<void>;
  getProgress(): SyncProgress;
}

/** Observes the store until the session's signal is aborted. */
export function createSynchronizer(
  session: SyncSession,
  listener: SynchronizerListener = {},
): Synchronizer {
  const { store, transport, signal } = session;
  const changedTables = new Set(RECORD_TABLE_NAMES);
  const staleCollections = new Set<CollectionName>();
  const flags = { needsPoll: true, needsRetry: true, hasPulledSincePoll: false };
  let progress: SyncProgress = { doneCount: 0, totalCount: 0 };

  const unsubscribe = store.subscribe((changes) => {
    const recordChanges = changes.filter(({ recordType }) => recordType !== 'local');
    for (const { recordType } of recordChanges)
      changedTables.add(getTableName(recordType as CollectionName));
    if (recordChanges.length > 0) listener.onRecordWrite?.();
  });
  signal.addEventListener('abort', unsubscribe);

  function addProgress(recordCount: number): void {
    const doneCount = progress.doneCount + recordCount;
    progress = { doneCount, totalCount: Math.max(doneCount, progress.totalCount) };
  }

  /** Also unmarks a table that has not changed. A write during the count marks it again. */
  async function countQueuedRows(tableName: RecordTableName): Promise<number> {
    changedTables.delete(tableName);
    const count = await countUnsentRows(store.database[tableName]);
    if (count !== null) changedTables.add(tableName);
    return count ?? 0;
  }

  async function pollServer(): Promise<void> {
    flags.needsPoll = false;
    flags.hasPulledSincePoll = false;
    const { revisions } = session.cursor;
    const counts = await sendRequest(session, (mark) =>
      transport.countChanges({ mark, revisions }, signal),
    );
    if (!counts.company) await updateCursor(session, { hasPulledCompany: true });

    const queuedCounts = await Promise.all([...changedTables].map(countQueuedRows));
    let totalCount = queuedCounts.reduce((sum, count) => sum + count, progress.doneCount);
    for (const collection of COLLECTION_NAMES) {
      if (counts[collection]) staleCollections.add(collection);
      totalCount += counts[collection] ?? 0;
    }
    progress = { ...progress, totalCount };
  }

  async function pushTable(tableName: RecordTableName): Promise<void> {
    changedTables.delete(tableName);
    await replicateTable(store.database[tableName], {
      async pushChanges(changes) {
        const mergedRows = await pushChanges(session, changes);
        addProgress(changes.length);
        return mergedRows;
      },
    });
  }

  async function pullCollection(collection: CollectionName): Promise<void> {
    staleCollections.delete(collection);
    flags.hasPulledSincePoll = true;
    const page = await pullPage(session, collection);
    if (page.hasMore) staleCollections.add(collection);
    addProgress(page.records.length);
  }

  async function retryRejectedRecords(): Promise<void> {
    flags.needsRetry = false;
    await retryRejections(session);
  }

  async function refillAndPoll(): Promise<void> {
    await refillServer(session);
    await pollServer();
  }

  /** Pushing comes first, so work that is done during a long first sync does not wait for it. */
  function findOutgoingStep(): (() => Promise<void>) | undefined {
    if (session.cursor.refill) return refillAndPoll;
    if (flags.needsPoll) return pollServer;
    if (flags.needsRetry) return retryRejectedRecords;
    const tableName = RECORD_TABLE_NAMES.find((name) => changedTables.has(name));
    return tableName && (() => pushTable(tableName));
  }

  function findIncomingStep(): (() => Promise<void>) | undefined {
    const collection = COLLECTION_NAMES.find((name) => staleCollections.has(name));
    if (collection) return () => pullCollection(collection);
    if (!session.cursor.repair) return undefined;
    return flags.hasPulledSincePoll ? pollServer : () => repairRecords(session);
  }

  /** Returns false if there was nothing to do. */
  async function runNextStep(): Promise<boolean> {
    if (!findOutgoingStep()) await listener.onPushed?.();
    const step = findOutgoingStep() ?? findIncomingStep();
    try {
      await step?.();
    } catch (error) {
      synchronizer.scheduleFullSync();
      if (!(error instanceof ServerRestoredError)) throw error;
    }
    return step !== undefined;
  }

  const synchronizer: Synchronizer = {
    schedulePull: (collections) => collections.forEach((name) => staleCollections.add(name)),
    schedulePoll() {
      flags.needsPoll = true;
    },
    scheduleFullSync() {
      flags.needsPoll = true;
      flags.needsRetry = true;
      RECORD_TABLE_NAMES.forEach((name) => changedTables.add(name));
    },
    getProgress: () => progress,
    async run() {
      progress = { doneCount: 0, totalCount: 0 };
      let hasWork = true;
      while (hasWork) hasWork = await runNextStep();
      await updateCursor(session, { firstSyncStartedAt: null });
    },
  };
  return synchronizer;
}
