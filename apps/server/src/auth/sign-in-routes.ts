import { createProblem } from '@craftsman/domain/result';
import type { Session } from '@craftsman/domain/services/auth-session';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { getRequestTranslator } from '../http/get-request-translator';
import { parseRequest, RequestError } from '../http/request-error';
import { createSignInMail } from '../mail/create-sign-in-mail';
import type { ServerDependencies } from '../server-dependencies';
import { checkPassword, findOrCreateAccount, setPassword, type Account } from './accounts';
import { countAttempt } from './attempt-limits';
import { loginBody, magicBody, verifyBody } from './auth-schemas';
import { consumeMailProof, createMailProof } from './mail-proofs';
import { insertSignIn } from './sign-ins';

/** The routes that need no token. */
export async function registerSignInRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database, mailer, settings } = dependencies;

  async function createSession(
    account: Account,
    deviceName: string,
  ): Promise<Omit<Session, 'serverUrl'>> {
    const signIn = await insertSignIn(database, account.id, deviceName);
    return {
      accountId: account.id,
      signInId: signIn.id,
      email: account.email,
      token: server.createToken(signIn),
    };
  }

  server.addHook('onRequest', (request) =>
    countAttempt(dependencies, 'ip', normalizeIP(request.ip)),
  );

  // This route does not read the accounts table, so it responds identically for every address.
  server.post('/auth/magic', async (request) => {
    const { email } = parseRequest(magicBody, request.body);
    await countAttempt(dependencies, 'mail', email);
    const secrets = await createMailProof(dependencies, email);
    const { t } = await getRequestTranslator(request);
    await mailer
      .sendMail(createSignInMail(t, settings.PUBLIC_URL, email, secrets))
      .catch((cause) => {
        throw new RequestError(502, createProblem('mailNotSent'), { cause });
      });
    return {};
  });

  server.post('/auth/verify', async (request) => {
    const { deviceName, newPassword, ...proof } = parseRequest(verifyBody, request.body);
    const email = await consumeMailProof(dependencies, proof);
    const account = await findOrCreateAccount(dependencies, email);
    const session = await createSession(account, deviceName);
    if (newPassword) await setPassword(dependencies, account, newPassword, session.signInId);
    return session;
  });

  server.post('/auth/login', async (request) => {
    const { email, password, deviceName } = parseRequest(loginBody, request.body);
    return createSession(await checkPassword(dependencies, email, password), deviceName);
  });
}
