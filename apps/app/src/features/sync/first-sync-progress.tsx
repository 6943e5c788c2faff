import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { getSyncStatus } from '../../sync/records/sync-status';
import { SyncProgressBar } from './sync-progress-bar';
import { useIsSyncRunning } from './use-is-sync-running';

/** Explains why lists are still filling while a device syncs for the first time. */
export function FirstSyncProgress(): ReactNode {
  const isRunning = useIsSyncRunning();
  const status = useQuery(getSyncStatus);
  return isRunning && status?.lastSyncMs === null && <SyncProgressBar state={status.state} />;
}
