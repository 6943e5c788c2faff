import type { SyncTransport } from '@craftsman/domain/services/sync-transport';
import type { Store } from '../../data/store/store';
import { subscribeToConnectivity } from '../../platform/connectivity';
import { runAsLeader } from '../../platform/leadership';
import { runSyncLoop } from './run-sync-loop';
import { requestSync } from './sync-requests';

export interface RecordSync {
  /** Resolves once the store is no longer in use. */
  stop(): Promise<void>;
}

/** Call it in every tab. One of them syncs, and another takes over when that one closes. */
export function startRecordSync(store: Store, transport: SyncTransport): RecordSync {
  const controller = new AbortController();
  const { signal } = controller;
  const unsubscribe = subscribeToConnectivity(() => void requestSync(store).catch(console.warn));
  const completion = runAsLeader(`recordSync/${store.name}`, signal, () =>
    runSyncLoop(store, transport, signal),
  ).catch(console.error);
  return {
    stop() {
      unsubscribe();
      controller.abort();
      return completion;
    },
  };
}
