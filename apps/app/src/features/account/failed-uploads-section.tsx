import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { listUploadFailures, retryFileTransfers } from '../../sync/files/upload-queue';
import { Button } from '../../ui/button';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { useCommand } from '../common/use-command';

const MAX_ROW_COUNT = 10;

export function FailedUploadsSection(): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const failures = useQuery(listUploadFailures, MAX_ROW_COUNT) ?? [];
  if (failures.length === 0) return null;
  return (
    <Section
      title={t('account.uploadFailed')}
      action={
        <Button
          variant="plain"
          label={t('common.retry')}
          onPress={() => runCommand(retryFileTransfers)}
        />
      }
    >
      <ListCard>
        {failures.map(({ fileId, name, message }) => (
          <ListRow
            key={fileId}
            icon={CloudAlert}
            destructive
            title={name}
            subtitle={message ?? t('account.retrying')}
          />
        ))}
      </ListCard>
    </Section>
  );
}
