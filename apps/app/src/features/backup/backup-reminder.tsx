import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { getBackupStatus, postponeBackupReminder } from '../../data/backup/backup-status';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { createStyles, RADIUS } from '../../ui/theme';
import { useCommand } from '../common/use-command';
import { describeBackupAge } from './describe-backup-age';

/** For a device without sync. Renders nothing unless a backup is due. */
export function BackupReminder(): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const runCommand = useCommand();
  const status = useQuery(getBackupStatus, useToday());
  if (!status?.isReminderDue) return null;
  return (
    <Column style={styles.reminder}>
      <ListRow
        icon={DatabaseBackup}
        title={t('backup.create')}
        subtitle={describeBackupAge(status.ageDays, t)}
        href="/settings/backup"
        action={
          <IconButton
            icon={X}
            label={t('backup.postpone')}
            onPress={() => runCommand(postponeBackupReminder)}
          />
        }
      />
    </Column>
  );
}

const useStyles = createStyles(({ tones }) => ({
  reminder: {
    backgroundColor: tones.warning.background,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
}));
