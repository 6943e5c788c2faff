import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { useLocalization } from '../../ui/localization';

export function NoPhotos(): ReactNode {
  const { t } = useLocalization();
  return (
    <EmptyState icon={Camera} title={t('photos.emptyTitle')} message={t('photos.emptyMessage')} />
  );
}
