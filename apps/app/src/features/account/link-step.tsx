import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import type { SubmitCredentials } from './address-step';
import { SignInFrame } from './sign-in-frame';
import { useServerRequest } from './use-server-request';
import { createAppLink, type SignInLink } from './use-sign-in-link';

/** Mail scanners open links, so only the button uses the token. */
export function LinkStep({
  link,
  onSubmit,
}: {
  link: SignInLink;
  onSubmit: SubmitCredentials;
}): ReactNode {
  const { t } = useLocalization();
  const request = useServerRequest({ retriesWhileOffline: true });
  const { serverUrl, linkToken } = link;
  return (
    <SignInFrame
      title={t('onboarding.signIn')}
      request={request}
      alternatives={
        <Button variant="plain" label={t('account.modes.code')} href="/sign-in?mode=code" />
      }
    >
      <Text>{t('account.linkHint', { server: isolateLeftToRight(serverUrl) })}</Text>
      <Button
        variant="primary"
        label={t('onboarding.signIn')}
        onPress={() => request.run(() => onSubmit(serverUrl, { linkToken }))}
      />
      {Platform.OS === 'web' && (
        <Button
          label={t('account.openInApp')}
          onPress={() => Linking.openURL(createAppLink(link))}
        />
      )}
    </SignInFrame>
  );
}
