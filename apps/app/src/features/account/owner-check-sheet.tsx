import { useState, type ReactNode } from 'react';
import { useAccount } from '../../sync/account/account-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { CodeForm, type CodeFormProps } from './code-form';
import { RequestErrorBanner } from './request-error-banner';
import { useServerRequest } from './use-server-request';

interface OwnerCheckSheetProps extends Omit<CodeFormProps, 'request'> {
  title: string;
  warning?: string;
  onClose: () => void;
}

/** Confirms a change to the account with a mailed code. */
export function OwnerCheckSheet({
  title,
  warning,
  onClose,
  ...formProps
}: OwnerCheckSheetProps): ReactNode {
  const { t } = useLocalization();
  const { auth } = useAccount();
  const request = useServerRequest();
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(): Promise<void> {
    await auth.requestCode(formProps.address.serverUrl, formProps.address.email);
    setIsCodeSent(true);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {warning !== undefined && <Banner tone="warning" message={warning} />}
      <RequestErrorBanner request={request} />
      {isCodeSent ? (
        <CodeForm {...formProps} request={request} />
      ) : (
        <>
          <Text>{t('account.codeHint')}</Text>
          <Button
            variant="primary"
            label={t('account.sendCode')}
            onPress={() => request.run(sendCode)}
          />
        </>
      )}
    </Sheet>
  );
}
