import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { use, type ReactNode } from 'react';
import { isRejected } from '../../data/notices/notices';
import { useQuery } from '../../data/store/use-query';
import { Badge } from '../../ui/badge';
import { useLocalization } from '../../ui/localization';
import { HasSyncProblemsContext } from './sync-problems';

function BadgeIfRejected({ recordId }: { recordId: string }): ReactNode {
  const { t } = useLocalization();
  return (
    useQuery(isRejected, recordId) && (
      <Badge tone="danger" icon={CloudAlert} label={t('sync.notSynced')} />
    )
  );
}

/** Marks the list row of a record that the server refused. */
export function RejectionBadge({ recordId }: { recordId: string }): ReactNode {
  return use(HasSyncProblemsContext) && <BadgeIfRejected recordId={recordId} />;
}
