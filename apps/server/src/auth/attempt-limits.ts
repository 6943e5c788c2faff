import { createProblem } from '@craftsman/domain/result';
import { sql } from 'kysely';
import { addMinutesToNow } from '../db/add-minutes-to-now';
import { RequestError } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { hashWithSecret } from './hash-with-secret';

const WINDOW_MINUTES = 15;
const MAX_ATTEMPTS_PER_ADDRESS = { mail: 5, password: 10 };

type AttemptKind = 'ip' | keyof typeof MAX_ATTEMPTS_PER_ADDRESS;

/** Counts in PostgreSQL, across processes. Rejects with status 429 above the limit of `kind`. */
export async function countAttempt(
  { database, settings }: ServerDependencies,
  kind: AttemptKind,
  address: string,
): Promise<void> {
  const isWindowOpen = sql`attempt_counters.expires_at > now()`;
  const counter = await database
    .insertInto('attempt_counters')
    .values({
      key_hash: hashWithSecret(settings, kind, address),
      attempt_count: 1,
      expires_at: addMinutesToNow(WINDOW_MINUTES),
    })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        attempt_count: sql`case when ${isWindowOpen} then attempt_counters.attempt_count + 1 else 1 end`,
        expires_at: sql`case when ${isWindowOpen} then attempt_counters.expires_at else excluded.expires_at end`,
      }),
    )
    .returning('attempt_count')
    .executeTakeFirstOrThrow();
  const limit = kind === 'ip' ? settings.AUTH_ATTEMPTS_PER_IP : MAX_ATTEMPTS_PER_ADDRESS[kind];
  if (counter.attempt_count > limit) throw new RequestError(429, createProblem('tooManyAttempts'));
}

/** Called after a success, so that a team can sign in many devices in a row. */
export async function resetAttempts(
  { database, settings }: ServerDependencies,
  kind: AttemptKind,
  address: string,
): Promise<void> {
  await database
    .deleteFrom('attempt_counters')
    .where('key_hash', '=', hashWithSecret(settings, kind, address))
    .execute();
}
