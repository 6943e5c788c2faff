import { createProblem } from '@craftsman/domain/result';
import fastifyJwt from '@fastify/jwt';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { RequestError } from '../http/request-error';
import type { ServerDependencies } from '../server-dependencies';
import { touchSignIn, type SignIn } from './sign-ins';

declare module 'fastify' {
  interface FastifyInstance {
    createToken: (signIn: SignIn) => string;
    /** Rejects with status 401 unless `token` is valid and its sign-in still exists. */
    verifySignIn: (token: string) => Promise<SignIn>;
    /** The `onRequest` hook of every protected route. It sets `request.signIn`. */
    authenticate: (request: FastifyRequest) => Promise<void>;
  }
  interface FastifyRequest {
    signIn: SignIn;
  }
}

const TOKEN_LIFETIME = '365d';

const uuid = v.pipe(v.string(), v.uuid());
const claimsSchema = v.object({ sub: uuid, sid: uuid, exp: v.number() });

export async function registerAuthentication(
  server: FastifyInstance,
  { settings, pool }: ServerDependencies,
): Promise<void> {
  await server.register(fastifyJwt, {
    secret: settings.JWT_SECRET,
    sign: { algorithm: 'HS256', expiresIn: TOKEN_LIFETIME },
    verify: { algorithms: ['HS256'] },
  });

  function parseToken(token: string): SignIn | null {
    try {
      const claims = v.parse(claimsSchema, server.jwt.verify(token));
      return { id: claims.sid, accountId: claims.sub };
    } catch {
      return null;
    }
  }

  server.decorateRequest('signIn');
  server.decorate('createToken', ({ id, accountId }) =>
    server.jwt.sign({ sub: accountId, sid: id }),
  );
  server.decorate('verifySignIn', async (token) => {
    const signIn = parseToken(token);
    if (signIn && (await touchSignIn(pool, signIn))) return signIn;
    throw new RequestError(401, createProblem('sessionExpired'));
  });
  server.decorate('authenticate', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.signIn = await server.verifySignIn(token ?? '');
  });
}
