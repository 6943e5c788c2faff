import { getLocalInstant } from '@craftsman/domain/time/plain-date';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { countNotices } from '../../data/notices/notices';
import { useQuery } from '../../data/store/use-query';
import { syncNow } from '../../sync/records/sync-requests';
import { getSyncStatus } from '../../sync/records/sync-status';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { useCommand } from '../common/use-command';
import { SyncProgressBar } from './sync-progress-bar';
import { useIsSyncRunning } from './use-is-sync-running';
import { useSyncSummary } from './use-sync-summary';

/** `children` stand above the state, such as the switch that turns sync off. */
export function SyncStatusCard({ children }: { children?: ReactNode }): ReactNode {
  const { t, formats, translateProblem } = useLocalization();
  const runCommand = useCommand();
  const summary = useSyncSummary();
  const isRunning = useIsSyncRunning();
  const status = useQuery(getSyncStatus);
  const noticeCount = useQuery(countNotices) ?? 0;
  if (!summary || !status) return null;

  const { state, lastSyncMs } = status;
  return (
    <Card>
      {children}
      <Column gap="sm" role="status">
        <Badge label={summary.label} tone={summary.tone} icon={summary.icon} />
        {lastSyncMs !== null && (
          <Text color="secondaryText">
            {t('sync.lastSync', { time: formats.formatDateTime(getLocalInstant(lastSyncMs)) })}
          </Text>
        )}
      </Column>
      {isRunning && <SyncProgressBar state={state} />}
      {isRunning && state.phase === 'failed' && (
        <Banner
          tone="danger"
          message={
            typeof state.reason === 'string'
              ? state.reason
              : state.reason.map(translateProblem).join('\n')
          }
        />
      )}
      <Row wrap>
        <Button
          label={t('sync.syncNow')}
          icon={RefreshCw}
          disabled={!isRunning}
          onPress={() => runCommand(syncNow)}
        />
        {noticeCount > 0 && (
          <Button
            label={t('notices.count', { number: noticeCount })}
            icon={TriangleAlert}
            href="/notices"
          />
        )}
      </Row>
    </Card>
  );
}
