import { requestFileContent } from '../../data/files/file-content';
import { getQueuePrefix } from '../../data/files/transfer-queues';
import { observeQuery } from '../../data/store/observe-query';
import type { Store, StoreReader } from '../../data/store/store';
import { getSyncStatus } from '../records/sync-status';

/** The longest wait for the next file. */
const STALL_TIMEOUT_MS = 120_000;

async function countExpectedDownloads(store: StoreReader): Promise<number> {
  const { state } = await getSyncStatus(store);
  return state.phase === 'offline' ? 0 : store.countLocal(getQueuePrefix('download/waiting'));
}

/**
 * Requests the contents of `fileIds`, and waits until the file sync has attempted each. It also
 * resolves if the device is offline or the downloads stall, so contents may still be missing.
 */
export async function downloadFiles(store: Store, fileIds: string[]): Promise<void> {
  await requestFileContent(store, fileIds);
  await new Promise<void>((resolve) => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let previousCount: number | undefined;
    const stopObserving = observeQuery(store, countExpectedDownloads, {
      onValue(count) {
        if (count === 0) return stopWaiting();
        if (count === previousCount) return;
        previousCount = count;
        clearTimeout(timeout);
        timeout = setTimeout(stopWaiting, STALL_TIMEOUT_MS);
      },
      onError: stopWaiting,
    });

    function stopWaiting(): void {
      clearTimeout(timeout);
      stopObserving();
      resolve();
    }
  });
}
