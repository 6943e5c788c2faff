/** Any tab asks the leading tab to sync by raising a counter in the store. */
import { observeQuery } from '../../data/store/observe-query';
import type { Store, StoreReader } from '../../data/store/store';
import { retryFileTransfers } from '../files/upload-queue';
import { getSyncStatus } from './sync-status';
import { countUnsentRows } from './unsent-records';

const REQUEST_KEY = 'sync/request';
const PUSH_TIMEOUT_MS = 5_000;

export async function getRequestNumber(store: StoreReader): Promise<number> {
  return (await store.getLocal<number>(REQUEST_KEY)) ?? 0;
}

/** Returns the number of the request. */
export function requestSync(store: Store): Promise<number> {
  return store.runExclusive(REQUEST_KEY, async () => {
    const requestNumber = (await getRequestNumber(store)) + 1;
    await store.setLocal(REQUEST_KEY, requestNumber);
    return requestNumber;
  });
}

/** Also resolves if the push fails or exceeds the timeout. */
async function requestPushAndWait(store: Store): Promise<void> {
  const requestNumber = await requestSync(store);
  await new Promise<void>((resolve) => {
    const timeout = setTimeout(stopWaiting, PUSH_TIMEOUT_MS);
    const stopObserving = observeQuery(store, getSyncStatus, {
      onValue({ handledRequestNumber }) {
        if (handledRequestNumber >= requestNumber) stopWaiting();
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

export async function syncNow(store: Store): Promise<void> {
  await retryFileTransfers(store);
  await requestPushAndWait(store);
}

/** Online, waits until the server has confirmed or changed the numbers of this device's documents. */
export async function settleNumbers(store: Store): Promise<void> {
  if (await countUnsentRows(store.database.documents)) await requestPushAndWait(store);
}
