import { ServiceError } from '@craftsman/domain/services/service-error';
import type { SyncTransport } from '@craftsman/domain/services/sync-transport';
import { listProblems } from '../../data/store/list-problems';
import { observeQuery } from '../../data/store/observe-query';
import type { Store } from '../../data/store/store';
import { createChangeWatcher } from './create-change-watcher';
import { createRunTimer } from './create-run-timer';
import { createSynchronizer } from './create-synchronizer';
import { loadCursor } from './sync-cursor';
import { getRequestNumber } from './sync-requests';
import { updateSyncStatus, type SyncState } from './sync-status';
import { countUnsentRecords } from './unsent-records';

/** Lets the writes of one command, or of fast typing, share a push. */
const PUSH_DELAY_MS = 200;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 10_000;
const DISCONNECTED_POLL_INTERVAL_MS = 5_000;
const CONNECTED_POLL_INTERVAL_MS = 120_000;
/** A sync that is over sooner is never shown, so the status does not flicker while typing. */
const PROGRESS_INTERVAL_MS = 500;

async function describeFailure(store: Store, error: unknown): Promise<SyncState> {
  const unsentCount = await countUnsentRecords(store);
  if (!(error instanceof ServiceError))
    return { phase: 'failed', unsentCount, reason: listProblems(error) };
  if (!error.refusal) return { phase: 'offline', unsentCount };
  return { phase: 'failed', unsentCount, reason: error.refusal.message };
}

/** Keeps `store` in sync until `signal` is aborted. Only one loop may run per store, over all tabs. */
export async function runSyncLoop(
  store: Store,
  transport: SyncTransport,
  signal: AbortSignal,
): Promise<void> {
  const session = { store, transport, signal, cursor: await loadCursor(store) };
  if (signal.aborted) return;
  const timer = createRunTimer(signal);
  let unhandledRequestNumber: number | null = null;
  let failureCount = 0;

  async function acknowledgeRequest(): Promise<void> {
    const handledRequestNumber = unhandledRequestNumber;
    unhandledRequestNumber = null;
    if (handledRequestNumber !== null) await updateSyncStatus(store, { handledRequestNumber });
  }

  const synchronizer = createSynchronizer(session, {
    onRecordWrite: () => timer.trigger(PUSH_DELAY_MS),
    onPushed: acknowledgeRequest,
  });

  function pollNow(): void {
    synchronizer.schedulePoll();
    timer.trigger();
  }

  const watcher = createChangeWatcher(transport, {
    onConnectionChange: pollNow,
    onChange(collections) {
      synchronizer.schedulePull(collections);
      timer.trigger();
    },
  });

  const stopObservingRequests = observeQuery(store, getRequestNumber, {
    onError: console.error,
    onValue(requestNumber) {
      unhandledRequestNumber = requestNumber;
      synchronizer.scheduleFullSync();
      timer.trigger();
    },
  });

  async function runWithProgress(): Promise<void> {
    const interval = setInterval(() => {
      const progress = synchronizer.getProgress();
      // A retry shows the previous failure until it gets somewhere.
      if (failureCount > 0 && progress.totalCount === 0) return;
      void updateSyncStatus(store, { state: { phase: 'syncing', progress } });
    }, PROGRESS_INTERVAL_MS);
    await synchronizer.run().finally(() => clearInterval(interval));
  }

  /** Returns the delay until the next poll. */
  async function syncOnce(): Promise<number> {
    try {
      await runWithProgress();
      await updateSyncStatus(store, { state: { phase: 'synced' }, lastSyncMs: store.getTime() });
      failureCount = 0;
      watcher.connect();
      return watcher.isConnected() ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS;
    } catch (error) {
      if (signal.aborted) return 0;
      await describeFailure(store, error).then(
        (state) => updateSyncStatus(store, { state }),
        console.error,
      );
      await acknowledgeRequest();
      watcher.disconnect();
      return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    }
  }

  while (!signal.aborted) {
    const pollTimeout = setTimeout(pollNow, await syncOnce());
    await timer.waitForTrigger();
    clearTimeout(pollTimeout);
  }
  stopObservingRequests();
  watcher.disconnect();
}
