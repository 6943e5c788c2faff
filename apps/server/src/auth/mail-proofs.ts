import { randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@craftsman/domain/account/account-limits';
import { createProblem } from '@craftsman/domain/result';
import type { MailProof } from '@craftsman/domain/services/auth-session';
import { sql } from 'kysely';
import { addMinutesToNow } from '../db/add-minutes-to-now';
import { RequestError } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { resetAttempts } from './attempt-limits';
import { hashWithSecret } from './hash-with-secret';

const MAX_CODE_ATTEMPTS = 5;

export interface MailSecrets {
  code: string;
  linkToken: string;
}

/** Replaces any earlier code and link of `email`. */
export async function createMailProof(
  { database, settings }: ServerDependencies,
  email: string,
): Promise<MailSecrets> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const linkToken = randomBytes(32).toString('base64url');
  const row = {
    email,
    code_hash: hashWithSecret(settings, 'code', email, code),
    link_token_hash: hashWithSecret(settings, 'link', linkToken),
    attempt_count: 0,
    expires_at: addMinutesToNow(CODE_LIFETIME_MINUTES),
  };
  await database
    .insertInto('mail_proofs')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
    .execute();
  return { code, linkToken };
}

async function consumeLinkToken(
  { database, settings }: ServerDependencies,
  linkToken: string,
): Promise<string> {
  const proof = await database
    .deleteFrom('mail_proofs')
    .where('link_token_hash', '=', hashWithSecret(settings, 'link', linkToken))
    .where('expires_at', '>', sql<Date>`now()`)
    .returning('email')
    .executeTakeFirst();
  if (!proof) throw new RequestError(400, createProblem('invalidLink'));
  return proof.email;
}

async function consumeCode(
  { database, settings }: ServerDependencies,
  email: string,
  code: string,
): Promise<string> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const { numUpdatedRows } = await database
    .updateTable('mail_proofs')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('email', '=', email)
    .where('attempt_count', '<', MAX_CODE_ATTEMPTS)
    .where('expires_at', '>', sql<Date>`now()`)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new RequestError(400, createProblem('expiredCode'));

  const { numDeletedRows } = await database
    .deleteFrom('mail_proofs')
    .where('email', '=', email)
    .where('code_hash', '=', hashWithSecret(settings, 'code', email, code))
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw new RequestError(400, createProblem('wrongCode'));
  return email;
}

/** Invalidates both the code and the link. Returns the proven e-mail address. */
export async function consumeMailProof(
  dependencies: ServerDependencies,
  proof: MailProof,
): Promise<string> {
  const email =
    'linkToken' in proof
      ? await consumeLinkToken(dependencies, proof.linkToken)
      : await consumeCode(dependencies, proof.email, proof.code);
  await resetAttempts(dependencies, 'mail', email);
  return email;
}
