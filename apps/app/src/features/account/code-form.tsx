import { codeForm, newPasswordForm } from '@craftsman/domain/account/account-forms';
import { MIN_PASSWORD_LENGTH } from '@craftsman/domain/account/account-limits';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../sync/account/account-context';
import { Button } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { Text } from '../../ui/text';
import { FormTextField } from '../forms/form-fields';
import { useFormResolver } from '../forms/use-form-resolver';
import { PasswordField } from './password-field';
import type { ServerRequest } from './use-server-request';

export interface AccountAddress {
  serverUrl: string;
  email: string;
}

export interface CodeFormProps {
  address: AccountAddress;
  request: ServerRequest;
  submitLabel: string;
  hasNewPassword?: boolean;
  destructive?: boolean;
  onSubmit: (fields: typeof codeForm.infer) => Promise<void>;
}

/** Asks for the code that was mailed to `address`. */
export function CodeForm({
  address,
  request,
  submitLabel,
  hasNewPassword,
  destructive,
  onSubmit,
}: CodeFormProps): ReactNode {
  const { t } = useLocalization();
  const { auth } = useAccount();
  const showToast = useToast();
  const codeSentMessage = t('account.codeSent', { email: isolateLeftToRight(address.email) });
  const { control, handleSubmit } = useForm({
    resolver: useFormResolver(hasNewPassword ? newPasswordForm : codeForm),
    defaultValues: { code: '', newPassword: '' },
  });
  const submitForm = (): Promise<void> =>
    handleSubmit((fields) => request.run(() => onSubmit(fields)))();

  async function resendCode(): Promise<void> {
    await auth.requestCode(address.serverUrl, address.email);
    showToast({ message: codeSentMessage });
  }

  return (
    <>
      <Text>{codeSentMessage}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('account.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      {hasNewPassword && (
        <PasswordField
          control={control}
          name="newPassword"
          label={t('account.newPassword')}
          hint={t('problems.passwordTooShort', { min: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
      )}
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={submitLabel}
        onPress={submitForm}
      />
      <Button
        variant="plain"
        label={t('account.resendCode')}
        onPress={() => request.run(resendCode)}
      />
    </>
  );
}
