import { type } from '../arktype';
import { defineInput, parseEmail } from '../input/form-types';
import { createFailure, createSuccess, type Result } from '../result';
import { convertToLatinDigits } from '../text/convert-to-latin-digits';
import { CODE_LENGTH, MAX_EMAIL_LENGTH, MIN_PASSWORD_LENGTH } from './account-limits';

const HTTPS_ORIGIN = /^https:\/\/[\p{L}\d.-]+(:\d{1,5})?$/u;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d{1,5})?$/;

/** Returns the origin of a typed or pasted address. Only loopback may go without TLS. */
export function parseServerUrl(text: string): Result<string> {
  const address = text.trim().toLowerCase();
  const url = address.includes('://') ? address : `https://${address}`;
  const origin = url.split('/', 3).join('/').replace(/:443$/, '');
  const isValid = HTTPS_ORIGIN.test(origin) || LOOPBACK_ORIGIN.test(origin);
  return isValid ? createSuccess(origin) : createFailure('invalidServerUrl');
}

function parseAccountEmail(text: string): Result<string> {
  const email = text.trim().toLowerCase();
  if (email === '') return createFailure('required');
  return email.length > MAX_EMAIL_LENGTH ? createFailure('invalidEmail') : parseEmail(email);
}

function parseCode(text: string): Result<string> {
  const code = convertToLatinDigits(text).replace(/\D/g, '');
  return code.length === CODE_LENGTH ? createSuccess(code) : createFailure('wrongCode');
}

function parsePassword(text: string): Result<string> {
  return text === '' ? createFailure('required') : createSuccess(text);
}

function parseNewPassword(text: string): Result<string | undefined> {
  if (text.length >= MIN_PASSWORD_LENGTH) return createSuccess(text);
  return createFailure('passwordTooShort', { params: { min: MIN_PASSWORD_LENGTH } });
}

/** A password field that the form does not show. */
const ignoredInput = defineInput<string | undefined>(() => createSuccess(undefined));

export const codeRequestForm = type({
  serverUrl: defineInput(parseServerUrl),
  email: defineInput(parseAccountEmail),
  password: ignoredInput,
});
export const passwordSignInForm = codeRequestForm.merge({
  password: defineInput<string | undefined>(parsePassword),
});

export const codeForm = type({ code: defineInput(parseCode), newPassword: ignoredInput });
export const newPasswordForm = type({
  code: defineInput(parseCode),
  newPassword: defineInput(parseNewPassword),
});
