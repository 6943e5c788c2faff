import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { useAccount } from '../../sync/account/account-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { useListBackHref } from '../common/use-back-href';
import { SignedInAccount } from './signed-in-account';

export function AccountSettingsScreen(): ReactNode {
  const { t } = useLocalization();
  const { session } = useAccount();
  return (
    <Screen
      title={t('settings.sections.account')}
      backHref={useListBackHref('/settings')}
      width="form"
    >
      {session ? (
        <SignedInAccount session={session} />
      ) : (
        <Card>
          <EmptyState
            icon={Cloud}
            title={t('account.localOnly')}
            message={t('account.localOnlyHint')}
          />
          <Row wrap justify="center">
            <Button label={t('account.modes.create')} href="/sign-in?mode=create" />
            <Button variant="primary" label={t('onboarding.signIn')} href="/sign-in" />
          </Row>
        </Card>
      )}
    </Screen>
  );
}
