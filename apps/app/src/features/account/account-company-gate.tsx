import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { useAccount } from '../../sync/account/account-context';
import { hasPulledCompany } from '../../sync/records/sync-cursor';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { SessionButton } from './session-button';

/** Holds onboarding back on a signed-in device until it is known that the account has no company. */
export function AccountCompanyGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalization();
  const { session, isExpired } = useAccount();
  const isPulled = useQuery(hasPulledCompany);
  if (!session || isPulled) return children;
  if (isPulled === undefined) return null;
  return (
    <Column role="main" flex={1} align="center" justify="center" gap="sm">
      <EmptyState
        icon={CloudDownload}
        title={t('account.fetchingCompany')}
        message={t(isExpired ? 'problems.sessionExpired' : 'account.fetchingCompanyHint')}
        action={isExpired ? { label: t('onboarding.signIn'), href: '/sign-in' } : undefined}
      />
      {!isExpired && <Spinner />}
      <SessionButton />
    </Column>
  );
}
