import { codeRequestForm, passwordSignInForm } from '@craftsman/domain/account/account-forms';
import type { Credentials } from '@craftsman/domain/services/auth-session';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { useAccount } from '../../sync/account/account-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { FormTextField } from '../forms/form-fields';
import { useFormResolver } from '../forms/use-form-resolver';
import type { AccountAddress } from './code-form';
import { PasswordField } from './password-field';
import { SignInFrame } from './sign-in-frame';
import { useServerRequest } from './use-server-request';

const MAIL_MODES = ['code', 'create', 'reset'] as const;

export type SignInMode = 'password' | (typeof MAIL_MODES)[number];
export type SubmitCredentials = (serverUrl: string, credentials: Credentials) => Promise<void>;

interface AddressStepProps {
  mode: SignInMode;
  initialAddress: AccountAddress;
  onChangeMode: (mode: SignInMode) => void;
  onCodeSent: (address: AccountAddress) => void;
  onSubmit: SubmitCredentials;
}

export function AddressStep({
  mode,
  initialAddress,
  onChangeMode,
  onCodeSent,
  onSubmit,
}: AddressStepProps): ReactNode {
  const { t } = useLocalization();
  const { auth } = useAccount();
  const request = useServerRequest({ retriesWhileOffline: true });
  const usesPassword = mode === 'password';
  const { control, handleSubmit } = useForm({
    resolver: useFormResolver(usesPassword ? passwordSignInForm : codeRequestForm),
    defaultValues: { ...initialAddress, password: '' },
  });

  async function sendFields({
    serverUrl,
    email,
    password,
  }: typeof codeRequestForm.infer): Promise<void> {
    if (password !== undefined) return onSubmit(serverUrl, { email, password });
    await auth.requestCode(serverUrl, email);
    onCodeSent({ serverUrl, email });
  }
  const submitForm = (): Promise<void> =>
    handleSubmit((fields) => request.run(() => sendFields(fields)))();

  function changeMode(newMode: SignInMode): void {
    request.reset();
    onChangeMode(newMode);
  }

  const alternatives = (
    <Column gap="xs">
      {(usesPassword ? MAIL_MODES : (['password'] as const)).map((otherMode) => (
        <Button
          key={otherMode}
          variant="plain"
          label={t(`account.modes.${otherMode}`)}
          onPress={() => changeMode(otherMode)}
        />
      ))}
    </Column>
  );
  const addressProps = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: submitForm,
  } as const;
  return (
    <SignInFrame
      title={t(usesPassword ? 'onboarding.signIn' : `account.modes.${mode}`)}
      request={request}
      alternatives={alternatives}
    >
      {!usesPassword && <Text color="secondaryText">{t('account.codeHint')}</Text>}
      {Platform.OS !== 'web' && (
        <FormTextField
          {...addressProps}
          name="serverUrl"
          label={t('account.server')}
          inputMode="url"
        />
      )}
      <FormTextField
        {...addressProps}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoComplete="email"
      />
      {usesPassword && (
        <PasswordField
          control={control}
          name="password"
          label={t('account.password')}
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
      )}
      <Button
        variant="primary"
        label={t(usesPassword ? 'onboarding.signIn' : 'account.sendCode')}
        onPress={submitForm}
      />
    </SignInFrame>
  );
}
