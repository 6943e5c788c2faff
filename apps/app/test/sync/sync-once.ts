import type { SyncTransport } from '@craftsman/domain/services/sync-transport';
import type { Store } from '../../src/data/store/store';
import { createSynchronizer } from '../../src/sync/records/create-synchronizer';
import { loadCursor } from '../../src/sync/records/sync-cursor';

/** Pushes and pulls until nothing is left. Rejects with the first error. */
export async function syncOnce(store: Store, transport: SyncTransport) {
  const controller = new AbortController();
  const session = { store, transport, signal: controller.signal, cursor: await loadCursor(store) };
  await createSynchronizer(session)
    .run()
    .finally(() => controller.abort());
}
