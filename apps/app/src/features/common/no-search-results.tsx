import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { useLocalization } from '../../ui/localization';

export function NoSearchResults(): ReactNode {
  const { t } = useLocalization();
  return (
    <EmptyState icon={SearchX} title={t('common.noResults')} message={t('common.noResultsHint')} />
  );
}
