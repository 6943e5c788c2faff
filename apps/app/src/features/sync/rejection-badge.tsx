import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { isRejected } from '../../data/notices/notices';
import { useQuery } from '../../data/store/use-query';
import { Badge } from '../../ui/badge';
import { useLocalization } from '../../ui/localization';

/** Marks the list row of a record that the server refused. */
export function RejectionBadge({ recordId }: { recordId: string }): ReactNode {
  const { t } = useLocalization();
  return (
    useQuery(isRejected, recordId) && (
      <Badge tone="danger" icon={CloudAlert} label={t('sync.notSynced')} />
    )
  );
}
