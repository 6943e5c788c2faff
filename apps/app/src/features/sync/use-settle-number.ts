import { useCallback } from 'react';
import { useStore } from '../../data/store/store-context';
import { settleNumbers } from '../../sync/records/sync-requests';
import { useIsSyncRunning } from './use-is-sync-running';

/** Returns the function to await between issuing a document and reading it for its PDF. */
export function useSettleNumber(): () => Promise<void> {
  const store = useStore();
  const isSyncRunning = useIsSyncRunning();
  return useCallback(async () => {
    if (isSyncRunning) await settleNumbers(store);
  }, [store, isSyncRunning]);
}
