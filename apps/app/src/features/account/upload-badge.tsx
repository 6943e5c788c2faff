import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { use, type ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { findUploadFailure } from '../../sync/files/upload-queue';
import { Badge } from '../../ui/badge';
import { useLocalization } from '../../ui/localization';
import { HasSyncProblemsContext } from '../sync/sync-problems';

function BadgeIfFailed({ fileId }: { fileId: string | null }): ReactNode {
  const { t } = useLocalization();
  const failure = useQuery(findUploadFailure, fileId);
  return failure && <Badge tone="danger" icon={CloudAlert} label={t('account.uploadFailed')} />;
}

/** Renders nothing unless the last attempt to upload the file failed. */
export function UploadBadge({ fileId }: { fileId: string | null }): ReactNode {
  return use(HasSyncProblemsContext) && <BadgeIfFailed fileId={fileId} />;
}
