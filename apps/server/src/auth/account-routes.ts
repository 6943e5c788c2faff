import type { AccountDetails } from '@craftsman/domain/services/auth-session';
import type { FastifyInstance } from 'fastify';
import { parseRequest } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { deleteAccount, getAccount, setPassword, type Account } from './accounts';
import { deletionBody, passwordBody, signInParams } from './auth-schemas';
import { consumeMailProof } from './mail-proofs';
import { deleteSignIn, listDevices } from './sign-ins';

export async function registerAccountRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database } = dependencies;

  /** A whole team shares the account, so a token alone must not take it over or delete it. */
  async function confirmOwner(accountId: string, code: string): Promise<Account> {
    const account = await getAccount(dependencies, accountId);
    await consumeMailProof(dependencies, { email: account.email, code });
    return account;
  }

  server.addHook('onRequest', server.authenticate);

  server.get('/auth/account', async ({ signIn }): Promise<AccountDetails> => {
    const account = await getAccount(dependencies, signIn.accountId);
    return {
      hasPassword: account.password_hash !== null,
      devices: await listDevices(database, account.id),
    };
  });

  server.delete('/auth/account', async ({ signIn, body }) => {
    const account = await confirmOwner(signIn.accountId, parseRequest(deletionBody, body).code);
    await deleteAccount(dependencies, account.id);
    return {};
  });

  server.put('/auth/password', async ({ signIn, body }) => {
    const { code, newPassword } = parseRequest(passwordBody, body);
    const account = await confirmOwner(signIn.accountId, code);
    await setPassword(dependencies, account, newPassword, signIn.id);
    return {};
  });

  server.delete('/auth/sign-ins/:signInId', async ({ signIn, params }) => {
    const { signInId } = parseRequest(signInParams, params);
    await deleteSignIn(database, { id: signInId, accountId: signIn.accountId });
    return {};
  });
}
