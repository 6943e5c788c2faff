import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { LocalizedUi } from './localized-ui';

function ErrorMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const { t } = useLocalization();
  return (
    <Column role="alert" flex={1} justify="center">
      <EmptyState
        icon={TriangleAlert}
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Column>
  );
}

/** Replaces the root layout after a rendering error, so it brings its own providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LocalizedUi>
      <ErrorMessage retry={retry} />
    </LocalizedUi>
  );
}
