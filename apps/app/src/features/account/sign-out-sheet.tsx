import { useState, type ReactNode } from 'react';
import type { Store } from '../../data/store/store';
import { useAccount } from '../../sync/account/account-context';
import { countUnsentWork } from '../../sync/account/count-unsent-work';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Checkbox } from '../../ui/fields/checkbox';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { useCommand } from '../common/use-command';

export function SignOutSheet({
  unsentCount,
  onClose,
}: {
  unsentCount: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const { signOut } = useAccount();
  const runCommand = useCommand();
  const [removesData, setRemovesData] = useState(false);

  async function confirmSignOut(store: Store): Promise<void> {
    // Another tab may have added work since the sheet opened.
    await signOut({ removesData: removesData && (await countUnsentWork(store)) === 0 });
  }

  return (
    <Sheet
      title={t('account.signOut')}
      onClose={onClose}
      footer={
        <ButtonBar>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            variant="primary"
            label={t('account.signOut')}
            onPress={() => runCommand(confirmSignOut)}
          />
        </ButtonBar>
      }
    >
      <Text>{t('account.signOutHint')}</Text>
      {unsentCount > 0 ? (
        <Banner tone="warning" message={t('account.unsentWork', { number: unsentCount })} />
      ) : (
        <Checkbox
          label={t('account.removeData')}
          hint={t('account.removeDataHint')}
          value={removesData}
          onChange={setRemovesData}
        />
      )}
    </Sheet>
  );
}
