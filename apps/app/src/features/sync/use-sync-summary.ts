import type { Localization } from '@craftsman/i18n/localization';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { StoreReader } from '../../data/store/store';
import { useQuery } from '../../data/store/use-query';
import { useAccount } from '../../sync/account/account-context';
import { countUploads } from '../../sync/files/upload-queue';
import { getSyncStatus, type SyncState } from '../../sync/records/sync-status';
import type { BadgeAppearance } from '../../ui/badge';
import { useLocalization } from '../../ui/localization';

export interface SyncSummary extends BadgeAppearance {
  label: string;
  /** A count or a percentage, for where the label does not fit. */
  figure?: string;
}

interface Transfers {
  state: SyncState;
  uploads: { waitingCount: number; failedCount: number };
}

async function loadTransfers(store: StoreReader): Promise<Transfers> {
  const [{ state }, uploads] = await Promise.all([getSyncStatus(store), countUploads(store)]);
  return { state, uploads };
}

function summarizeTransfers(
  { state, uploads }: Transfers,
  { t, formats }: Localization,
): SyncSummary {
  const unsentRecordCount = 'unsentCount' in state ? state.unsentCount : 0;
  const waitingCount = unsentRecordCount + uploads.waitingCount + uploads.failedCount;
  const figure = waitingCount > 0 ? formats.formatQuantity(waitingCount) : undefined;

  if (state.phase === 'offline') {
    const label = figure ? t('sync.offlineWaiting', { number: figure }) : t('sync.offline');
    return { tone: 'neutral', icon: CloudOff, label, figure };
  }
  if (state.phase === 'syncing') {
    const { doneCount, totalCount } = state.progress;
    if (doneCount === totalCount)
      return { tone: 'info', icon: RefreshCw, label: t('sync.syncing') };
    const percent = formats.formatPercent(String(Math.floor((100 * doneCount) / totalCount)));
    return {
      tone: 'info',
      icon: RefreshCw,
      label: t('sync.syncingPercent', { percent }),
      figure: percent,
    };
  }
  if (state.phase === 'failed' || uploads.failedCount > 0) {
    return { tone: 'danger', icon: CloudAlert, label: t('sync.failed'), figure };
  }
  return figure
    ? { tone: 'info', icon: CloudUpload, label: t('sync.waiting', { number: figure }), figure }
    : { tone: 'success', icon: CloudCheck, label: t('sync.synced') };
}

/** The state of records and files in one line. `null` without an account, and while it loads. */
export function useSyncSummary(): SyncSummary | null {
  const localization = useLocalization();
  const { t } = localization;
  const { session, isExpired, isSyncEnabled } = useAccount();
  const transfers = useQuery(loadTransfers);

  if (!session || !transfers) return null;
  if (isExpired) return { tone: 'danger', icon: CloudAlert, label: t('sync.signInAgain') };
  if (!isSyncEnabled) return { tone: 'neutral', icon: CloudOff, label: t('sync.off') };
  return summarizeTransfers(transfers, localization);
}
