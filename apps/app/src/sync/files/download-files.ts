import { listMissingContent, requestFileContent } from '../../data/files/file-content';
import { getQueuePrefix } from '../../data/files/transfer-queues';
import { observeQuery } from '../../data/store/observe-query';
import type { Store, StoreReader } from '../../data/store/store';
import { getSyncStatus } from '../records/sync-status';

/** The longest wait for the next file. */
const STALL_TIMEOUT_MS = 120_000;
/** The queue is counted after each file, so it has to stay short. */
const BATCH_SIZE = 50;

async function countExpectedDownloads(store: StoreReader): Promise<number> {
  const { state } = await getSyncStatus(store);
  return state.phase === 'offline' ? 0 : store.countLocal(getQueuePrefix('download/waiting'));
}

/** Resolves to false if the downloads stall. */
function waitForDownloads(store: Store): Promise<boolean> {
  return new Promise((resolve) => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let previousCount: number | undefined;
    const stopObserving = observeQuery(store, countExpectedDownloads, {
      onValue(count) {
        if (count === 0) return stopWaiting(true);
        if (count === previousCount) return;
        previousCount = count;
        clearTimeout(timeout);
        timeout = setTimeout(() => stopWaiting(false), STALL_TIMEOUT_MS);
      },
      onError: () => stopWaiting(false),
    });

    function stopWaiting(isComplete: boolean): void {
      clearTimeout(timeout);
      stopObserving();
      resolve(isComplete);
    }
  });
}

/**
 * Requests the contents of `fileIds`, and waits until the file sync has attempted each. It also
 * resolves if the device is offline or the downloads stall, so contents may still be missing.
 */
export async function downloadFiles(
  store: Store,
  fileIds: string[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const missingIds = await listMissingContent(store, fileIds);
  for (let startIndex = 0; startIndex < missingIds.length; startIndex += BATCH_SIZE) {
    onProgress?.(startIndex / missingIds.length);
    await requestFileContent(store, missingIds.slice(startIndex, startIndex + BATCH_SIZE));
    if (!(await waitForDownloads(store))) return;
  }
}
