import type { Problem } from '@craftsman/domain/result';
import type { Store, StoreReader } from '../../data/store/store';

const STATUS_KEY = 'sync/status';

export interface SyncProgress {
  doneCount: number;
  totalCount: number;
}

export type SyncState =
  | { phase: 'synced' }
  | { phase: 'syncing'; progress: SyncProgress }
  | { phase: 'offline'; unsentCount: number }
  /** `reason` is the server's message, or a problem on this device. */
  | { phase: 'failed'; unsentCount: number; reason: string | Problem[] };

/** Stored on the device by the leading tab, so that every tab can show it. */
export interface SyncStatus {
  state: SyncState;
  lastSyncMs: number | null;
  /** The last request whose push has ended, successfully or not. */
  handledRequestNumber: number;
}

const INITIAL_STATUS: SyncStatus = {
  state: { phase: 'syncing', progress: { doneCount: 0, totalCount: 0 } },
  lastSyncMs: null,
  handledRequestNumber: 0,
};

export async function getSyncStatus(store: StoreReader): Promise<SyncStatus> {
  return (await store.getLocal<SyncStatus>(STATUS_KEY)) ?? INITIAL_STATUS;
}

/** Never rejects: sync has to go on even if the device's storage is too full for its status. */
export function updateSyncStatus(store: Store, changes: Partial<SyncStatus>): Promise<void> {
  return store
    .runExclusive(STATUS_KEY, async () =>
      store.setLocal(STATUS_KEY, { ...(await getSyncStatus(store)), ...changes }),
    )
    .catch(console.warn);
}
