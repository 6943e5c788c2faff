import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { useState, type ReactNode } from 'react';
import { getBackupStatus } from '../../data/backup/backup-status';
import { createBackup, listBackupFileIds } from '../../data/backup/create-backup';
import { useCompany } from '../../data/company/use-company';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { exportStream } from '../../platform/export-stream';
import { downloadFiles } from '../../sync/files/download-files';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card, ListCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useListBackHref } from '../common/use-back-href';
import { useProgressCommand } from '../common/use-progress-command';
import { useIsSyncRunning } from '../sync/use-is-sync-running';
import { describeBackupAge } from './describe-backup-age';

export function BackupScreen(): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  const isSyncRunning = useIsSyncRunning();
  const today = useToday();
  const status = useQuery(getBackupStatus, today);
  const { progress, runWithProgress } = useProgressCommand();
  const [missingFileCount, setMissingFileCount] = useState(0);

  async function saveBackup(): Promise<void> {
    const file = {
      name: `${t('settings.sections.backup')} ${today} ${company.name}.zip`,
      mime: 'application/zip',
    };
    const result = await runWithProgress(async (store, onProgress) => {
      const fileIds = isSyncRunning ? await listBackupFileIds(store) : [];
      await downloadFiles(store, fileIds, (fraction) => onProgress(fraction / 2));
      return createBackup(
        store,
        (chunks) => exportStream(file, chunks),
        (fraction) => onProgress((1 + fraction) / 2),
      );
    });
    if (result.ok) setMissingFileCount(result.value.missingFileCount);
  }

  return (
    <Screen
      title={t('settings.sections.backup')}
      backHref={useListBackHref('/settings')}
      width="form"
    >
      <Card>
        <Column gap="xs">
          <Text bold role="status">
            {status && describeBackupAge(status.ageDays, t)}
          </Text>
          <Text color="secondaryText">{t('backup.hint')}</Text>
        </Column>
        {missingFileCount > 0 && (
          <Banner tone="warning" message={t('backup.missingFiles', { number: missingFileCount })} />
        )}
        {progress === undefined ? (
          <ButtonBar>
            <Button
              variant="primary"
              icon={DatabaseBackup}
              label={t('backup.create')}
              onPress={saveBackup}
            />
          </ButtonBar>
        ) : (
          <ProgressBar label={t('backup.working')} fraction={progress} />
        )}
      </Card>
      <ListCard>
        <ListRow icon={ArchiveRestore} title={t('onboarding.restore')} href="/restore" />
      </ListCard>
    </Screen>
  );
}
