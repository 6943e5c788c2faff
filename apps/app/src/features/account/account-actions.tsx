import type { Session } from '@craftsman/domain/services/auth-session';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../sync/account/account-context';
import { countUnsentWork } from '../../sync/account/count-unsent-work';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { useCommand } from '../common/use-command';
import type { CodeFormProps } from './code-form';
import { OwnerCheckSheet } from './owner-check-sheet';
import { SignOutSheet } from './sign-out-sheet';

type OpenSheet = { name: 'password' | 'deletion' } | { name: 'signOut'; unsentCount: number };

interface AccountActionsProps {
  session: Session;
  hasPassword: boolean;
  onPasswordSet: () => void;
}

export function AccountActions({
  session,
  hasPassword,
  onPasswordSet,
}: AccountActionsProps): ReactNode {
  const { t } = useLocalization();
  const { auth, isExpired, signOut } = useAccount();
  const runCommand = useCommand();
  const showToast = useToast();
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const passwordTitle = t(hasPassword ? 'account.changePassword' : 'account.setPassword');

  async function openSignOutSheet(): Promise<void> {
    const result = await runCommand(countUnsentWork);
    if (result.ok) setSheet({ name: 'signOut', unsentCount: result.value });
  }

  const setPassword: CodeFormProps['onSubmit'] = async ({ code, newPassword = '' }) => {
    await auth.setPassword(code, newPassword);
    closeSheet();
    showToast({ message: t('common.saved') });
    onPasswordSet();
  };

  const deleteAccount: CodeFormProps['onSubmit'] = async ({ code }) => {
    await auth.deleteAccount(code);
    await signOut({ removesData: true });
  };

  return (
    <>
      <ListCard>
        {!isExpired && (
          <ListRow
            icon={KeyRound}
            title={passwordTitle}
            onPress={() => setSheet({ name: 'password' })}
          />
        )}
        <ListRow icon={LogOut} title={t('account.signOut')} onPress={openSignOutSheet} />
        {!isExpired && (
          <ListRow
            icon={UserX}
            title={t('account.delete')}
            destructive
            onPress={() => setSheet({ name: 'deletion' })}
          />
        )}
      </ListCard>
      {sheet?.name === 'signOut' && (
        <SignOutSheet unsentCount={sheet.unsentCount} onClose={closeSheet} />
      )}
      {sheet?.name === 'password' && (
        <OwnerCheckSheet
          title={passwordTitle}
          warning={hasPassword ? t('account.changePasswordWarning') : undefined}
          address={session}
          submitLabel={t('common.save')}
          hasNewPassword
          onSubmit={setPassword}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'deletion' && (
        <OwnerCheckSheet
          title={t('account.delete')}
          warning={t('account.deleteWarning')}
          address={session}
          submitLabel={t('account.delete')}
          destructive
          onSubmit={deleteAccount}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
