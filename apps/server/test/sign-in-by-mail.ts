import { randomUUID } from 'node:crypto';
import type { Session } from '@craftsman/domain/services/auth-session';
import type { Mail } from '../src/mail/create-mailer';

export function createEmail() {
  return `${randomUUID()}@example.org`;
}

export function parseSignInMail({ text }: Mail) {
  const link = text.match(/^http\S+/m)![0];
  const linkToken = new URLSearchParams(new URL(link).hash.slice(1)).get('token');
  return { code: text.match(/^\d{8}$/m)![0], link, linkToken };
}

/** Sends `json` as the body, and returns the status and the parsed body of the response. */
export async function sendJson(
  serverUrl: string,
  method: string,
  path: string,
  { json, token, headers }: { json?: unknown; token?: string; headers?: object } = {},
) {
  const response = await fetch(serverUrl + path, {
    method,
    headers: {
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: JSON.stringify(json),
  });
  return { status: response.status, body: await response.json() };
}

/** `mails` is the list that the server's SMTP receiver appends to. */
export async function requestSignInMail(serverUrl: string, mails: Mail[], email: string) {
  const { status } = await sendJson(serverUrl, 'POST', '/auth/magic', { json: { email } });
  if (status !== 200) throw new Error(`POST /auth/magic returned status ${status}`);
  return parseSignInMail(mails.filter((mail) => mail.to === email).at(-1)!);
}

/** Signs in through the real routes. The first sign-in of `email` creates its account. */
export async function signInByMail(
  serverUrl: string,
  mails: Mail[],
  email = createEmail(),
): Promise<Session> {
  const { code } = await requestSignInMail(serverUrl, mails, email);
  const json = { email, code, deviceName: 'Test device' };
  const { status, body } = await sendJson(serverUrl, 'POST', '/auth/verify', { json });
  if (status !== 200) throw new Error(`POST /auth/verify returned status ${status}`);
  return { ...body, serverUrl };
}
