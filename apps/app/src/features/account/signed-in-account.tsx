import type { AccountDetails, Session } from '@craftsman/domain/services/auth-session';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../sync/account/account-context';
import { setSyncEnabled } from '../../sync/account/sync-setting';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/card';
import { Checkbox } from '../../ui/fields/checkbox';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { useCommand } from '../common/use-command';
import { SyncStatusCard } from '../sync/sync-status-card';
import { AccountActions } from './account-actions';
import { AccountName } from './account-name';
import { DeviceList } from './device-list';
import { FailedUploadsSection } from './failed-uploads-section';
import { useServerRequest } from './use-server-request';

export function SignedInAccount({ session }: { session: Session }): ReactNode {
  const { t } = useLocalization();
  const { auth, isExpired, isSyncEnabled } = useAccount();
  const runCommand = useCommand();
  const { run: runRequest, errorMessage } = useServerRequest({ retriesWhileOffline: !isExpired });
  const [details, setDetails] = useState<AccountDetails>();

  const loadDetails = useCallback(() => {
    if (!isExpired) void runRequest(() => auth.getAccountDetails().then(setDetails));
  }, [auth, isExpired, runRequest]);
  useEffect(loadDetails, [loadDetails]);

  return (
    <>
      {isExpired && (
        <Banner
          tone="warning"
          message={t('problems.sessionExpired')}
          action={{ label: t('onboarding.signIn'), href: '/sign-in' }}
        />
      )}
      <SyncStatusCard>
        <AccountName session={session} />
        <Checkbox
          label={t('account.syncEnabled')}
          value={isSyncEnabled}
          onChange={(isEnabled) => runCommand(setSyncEnabled, isEnabled)}
        />
      </SyncStatusCard>
      <FailedUploadsSection />
      {!isExpired && (
        <Section title={t('account.devices')}>
          {errorMessage !== undefined && <Banner tone="neutral" message={errorMessage} />}
          {details && <DeviceList devices={details.devices} onChange={loadDetails} />}
          {!details && errorMessage === undefined && <Spinner />}
        </Section>
      )}
      <AccountActions
        session={session}
        hasPassword={details?.hasPassword ?? true}
        onPasswordSet={loadDetails}
      />
    </>
  );
}
