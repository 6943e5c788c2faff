import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { AddressStep, type SignInMode, type SubmitCredentials } from './address-step';
import { CodeForm, type AccountAddress } from './code-form';
import { SignInFrame } from './sign-in-frame';
import { useServerRequest } from './use-server-request';

interface CodeStepProps {
  mode: SignInMode;
  address: AccountAddress;
  onCancel: () => void;
  onSubmit: SubmitCredentials;
}

function CodeStep({ mode, address, onCancel, onSubmit }: CodeStepProps): ReactNode {
  const { t } = useLocalization();
  const request = useServerRequest({ retriesWhileOffline: true });
  return (
    <SignInFrame
      title={t(`account.modes.${mode}`)}
      request={request}
      alternatives={<Button variant="plain" label={t('account.changeEmail')} onPress={onCancel} />}
    >
      {mode === 'reset' && <Banner message={t('account.changePasswordWarning')} />}
      <CodeForm
        address={address}
        request={request}
        submitLabel={t('common.continue')}
        hasNewPassword={mode !== 'code'}
        onSubmit={(fields) => onSubmit(address.serverUrl, { email: address.email, ...fields })}
      />
    </SignInFrame>
  );
}

interface CredentialStepsProps {
  initialMode: SignInMode;
  initialAddress: AccountAddress;
  onSubmit: SubmitCredentials;
}

/** Asks for the address with a password, or for the address and then a mailed code. */
export function CredentialSteps({
  initialMode,
  initialAddress,
  onSubmit,
}: CredentialStepsProps): ReactNode {
  const [mode, setMode] = useState(initialMode);
  const [{ address, isCodeSent }, setStep] = useState({
    address: initialAddress,
    isCodeSent: false,
  });
  if (isCodeSent) {
    return (
      <CodeStep
        mode={mode}
        address={address}
        onCancel={() => setStep({ address, isCodeSent: false })}
        onSubmit={onSubmit}
      />
    );
  }
  return (
    <AddressStep
      mode={mode}
      initialAddress={address}
      onChangeMode={setMode}
      onCodeSent={(sentAddress) => setStep({ address: sentAddress, isCodeSent: true })}
      onSubmit={onSubmit}
    />
  );
}
