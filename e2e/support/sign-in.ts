import type { Page } from '@playwright/test';
import { fillFields, getField, pressControl } from './actions';
import { readSignInMail } from './mailbox';

/** Presses "Send code", and enters the code from the mail to `email`. */
export async function enterMailedCode(page: Page, email: string) {
  await pressControl(page, 'Send code');
  await getField(page, 'Code').waitFor();
  await fillFields(page, { Code: (await readSignInMail(email)).code });
}

/** The first sign-in creates the account. A device with data must then press "Add to the account". */
export async function signInWithCode(page: Page, email: string) {
  await page.goto('/sign-in?mode=code');
  await fillFields(page, { 'E-mail': email });
  await enterMailedCode(page, email);
  await pressControl(page, 'Continue');
}
