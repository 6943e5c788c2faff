import { createProblem } from '@craftsman/domain/result';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { RequestError } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { countAttempt, resetAttempts } from './attempt-limits';

export interface Account {
  id: string;
  email: string;
  password_hash: string | null;
}

function findAccount(
  { database }: ServerDependencies,
  email: string,
): Promise<Account | undefined> {
  return database.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getAccount({ database }: ServerDependencies, id: string): Promise<Account> {
  return database.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** The caller must have verified access to `email`. */
export async function findOrCreateAccount(
  dependencies: ServerDependencies,
  email: string,
): Promise<Account> {
  if (dependencies.settings.SIGN_UP === 'open') {
    await dependencies.database
      .insertInto('accounts')
      .values({ email })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const account = await findAccount(dependencies, email);
  if (!account) throw new RequestError(403, createProblem('signUpClosed'));
  return account;
}

/** The library's defaults are argon2id with 19 MiB of memory and two iterations. */
export async function setPassword(
  dependencies: ServerDependencies,
  account: Account,
  password: string,
): Promise<void> {
  await dependencies.database
    .updateTable('accounts')
    .set({ password_hash: await hashPassword(password) })
    .where('id', '=', account.id)
    .execute();
  await resetAttempts(dependencies, 'password', account.email);
}

export async function checkPassword(
  dependencies: ServerDependencies,
  email: string,
  password: string,
): Promise<Account> {
  await countAttempt(dependencies, 'password', email);
  const account = await findAccount(dependencies, email);
  if (!account?.password_hash) {
    // Hashing takes as long as verifying, so the response time does not reveal unknown addresses.
    await hashPassword(password);
  } else if (await verifyPassword(account.password_hash, password)) {
    await resetAttempts(dependencies, 'password', email);
    return account;
  }
  throw new RequestError(401, createProblem('wrongPassword'));
}
