import type { Session } from '@craftsman/domain/services/auth-session';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { Button } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { AccountName } from './account-name';
import { SignInFrame } from './sign-in-frame';

interface JoinStepProps {
  session: Session;
  onAnswer: (joinsLocalData: boolean) => Promise<void>;
}

export function JoinStep({ session, onAnswer }: JoinStepProps): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  return (
    <SignInFrame title={t('account.join.title')}>
      <AccountName session={session} />
      <Text>{t('account.join.message', { name: company.name })}</Text>
      <Button variant="primary" label={t('account.join.accept')} onPress={() => onAnswer(true)} />
      <Button label={t('account.join.decline')} onPress={() => onAnswer(false)} />
      <Text variant="caption" color="secondaryText">
        {t('account.join.declineHint')}
      </Text>
    </SignInFrame>
  );
}
