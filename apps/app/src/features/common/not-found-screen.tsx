import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('shell.notFound')} backHref="/">
      <EmptyState icon={SearchX} title={t('problems.recordNotFound')} />
    </Screen>
  );
}
