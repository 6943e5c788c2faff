import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseSignInMail } from '@craftsman/server/test/sign-in-by-mail';

/** The SMTP receiver runs in Playwright's main process, and passes mails to the workers as files. */
export function getMailPath(email: string) {
  return join(process.env.E2E_MAIL_DIR!, encodeURIComponent(email));
}

/** Returns the code and the link of the latest mail to `email`. */
export async function readSignInMail(email: string) {
  return parseSignInMail(JSON.parse(await readFile(getMailPath(email), 'utf8')));
}
