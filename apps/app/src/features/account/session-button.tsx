import type { ReactNode } from 'react';
import { useAccount } from '../../sync/account/account-context';
import { Button } from '../../ui/button';
import { useLocalization } from '../../ui/localization';

/** Signs in or out during onboarding, when the settings cannot be reached yet. */
export function SessionButton(): ReactNode {
  const { t } = useLocalization();
  const { session, signOut } = useAccount();
  if (!session) return <Button label={t('onboarding.signIn')} href="/sign-in" />;
  return <Button label={t('account.signOut')} onPress={() => signOut({ removesData: false })} />;
}
