import type { Translate } from '@craftsman/i18n/translator';
import type { MailSecrets } from '../auth/mail-proofs';
import type { Mail } from './create-mailer';

export function createSignInMail(
  t: Translate,
  publicUrl: string,
  email: string,
  { code, linkToken }: MailSecrets,
): Mail {
  // A browser does not send the fragment, so the token reaches no access log.
  const link = `${publicUrl}/sign-in#token=${linkToken}`;
  const paragraphs = [
    t('signInMail.code'),
    code,
    t('signInMail.link'),
    link,
    t('signInMail.validity'),
  ];
  return { to: email, subject: t('signInMail.subject'), text: paragraphs.join('\n\n') };
}
