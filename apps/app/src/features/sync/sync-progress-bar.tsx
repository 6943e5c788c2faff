import type { ReactNode } from 'react';
import type { SyncState } from '../../sync/records/sync-status';
import { useLocalization } from '../../ui/localization';
import { ProgressBar } from '../../ui/progress';

export function SyncProgressBar({ state }: { state: SyncState }): ReactNode {
  const { t, formats } = useLocalization();
  if (state.phase !== 'syncing' || state.progress.totalCount === 0) return null;
  const { doneCount, totalCount } = state.progress;
  const label = t('sync.progress', {
    done: formats.formatQuantity(doneCount),
    total: formats.formatQuantity(totalCount),
  });
  return <ProgressBar label={label} fraction={doneCount / totalCount} />;
}
