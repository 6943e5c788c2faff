import type { CollectionName } from '@craftsman/domain/records/collections';
import type { CommitMark, NumberByCollection } from '@craftsman/domain/services/sync-transport';
import type { Store, StoreReader } from '../../data/store/store';

export const CURSOR_KEY = 'sync/cursor';

/** How far this device has synced. Every field is stored before the step that depends on it. */
export interface SyncCursor {
  deviceId: string;
  mark: CommitMark;
  /** The last pulled revision of each collection. */
  revisions: NumberByCollection;
  hasPulledCompany: boolean;
  /** When the first sync began. `null` once it is complete. */
  firstSyncStartedAt: string | null;
  /** The collections that still have to be sent to a restored server. */
  refill: { lostMark: CommitMark; collections: CollectionName[] } | null;
  /** Set while rules that span records wait for the end of the pull. */
  repair: { deletedParentIds: string[] } | null;
}

export async function loadCursor(store: Store): Promise<SyncCursor> {
  return (
    (await store.getLocal<SyncCursor>(CURSOR_KEY)) ?? {
      deviceId: store.createId(),
      mark: null,
      revisions: {},
      hasPulledCompany: false,
      firstSyncStartedAt: new Date(store.getTime()).toISOString(),
      refill: null,
      repair: null,
    }
  );
}

/** True once this device has the account's company, or knows that there is none. */
export async function hasPulledCompany(store: StoreReader): Promise<boolean> {
  return (await store.getLocal<SyncCursor>(CURSOR_KEY))?.hasPulledCompany ?? false;
}
