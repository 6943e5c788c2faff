import {
  CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@craftsman/domain/account/account-limits';
import { parseEmail } from '@craftsman/domain/input/form-types';
import * as v from 'valibot';

const MAX_DEVICE_NAME_LENGTH = 100;
const NO_CONTROL_CHARACTERS = /^\P{Cc}+$/u;

const email = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.regex(NO_CONTROL_CHARACTERS),
  v.check((text) => parseEmail(text).ok),
  v.toLowerCase(),
);
const code = v.pipe(v.string(), v.digits(), v.length(CODE_LENGTH));
const deviceName = v.pipe(
  v.string(),
  v.maxLength(MAX_DEVICE_NAME_LENGTH),
  v.regex(NO_CONTROL_CHARACTERS),
);
/** Keyboards encode accented letters differently, so a password is normalised before hashing. */
const password = v.pipe(v.string(), v.maxLength(MAX_PASSWORD_LENGTH), v.normalize('NFKC'));
const newPassword = v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH), password);

export const magicBody = v.object({ email });
export const loginBody = v.object({ email, password, deviceName });
export const verifyBody = v.union([
  v.object({ email, code, deviceName, newPassword: v.optional(newPassword) }),
  v.object({ linkToken: v.string(), deviceName, newPassword: v.optional(newPassword) }),
]);
export const passwordBody = v.object({ code, newPassword });
export const deletionBody = v.object({ code });
export const signInParams = v.object({ signInId: v.pipe(v.string(), v.uuid()) });
