import { createHmac, randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, it } from 'vitest';
import { startSuiteServer } from '../../test/start-suite-server';

/** The socket receives its token as a message, which the sync tests cover. */
const PUBLIC_PATHS = ['/auth/magic', '/auth/verify', '/auth/login', '/health', '/sync/changes'];

// The routes are collected from the server, so a new route is covered without a change here.
const protectedRoutes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'OPTIONS' && !PUBLIC_PATHS.includes(url)) protectedRoutes.push([method, url]);
  }),
);
const server = await startSuiteServer();
const [session, otherSession, revokedSession, idleSession] = await Promise.all(
  Array.from({ length: 4 }, () => server.signIn()),
);
await server.sendJson('DELETE', `/auth/sign-ins/${revokedSession.signInId}`, revokedSession);
await server.pool.query(
  `update sign_ins set last_seen_at = now() - interval '91 days' where id = $1`,
  [idleSession.signInId],
);

function createToken(claimOverrides, { secret = server.settings.JWT_SECRET, alg = 'HS256' } = {}) {
  const claims = {
    sub: session.accountId,
    sid: session.signInId,
    exp: Math.round(Date.now() / 1000) + 3600,
    ...claimOverrides,
  };
  const content = [{ alg, typ: 'JWT' }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${content}.${alg === 'none' ? '' : createHmac('sha256', secret).update(content).digest('base64url')}`;
}

it('accepts the token that the invalid tokens are derived from', async () => {
  expect((await server.sendJson('GET', '/auth/account', { token: createToken({}) })).status).toBe(
    200,
  );
});

it('covers the account, sync and file routes', () => {
  expect(new Set(protectedRoutes.map(([, url]) => url.split('/')[1]))).toEqual(
    new Set(['auth', 'sync', 'files']),
  );
});

describe.each([
  ['missing', undefined],
  ['forged', createToken({}, { secret: 'the secret of another server' })],
  ['unsigned', createToken({}, { alg: 'none' })],
  ['expired', createToken({ exp: 1_000_000_000 })],
  ['idle', idleSession.token],
  ['revoked', revokedSession.token],
  ['foreign', createToken({ sub: otherSession.accountId })],
])('%s token', (kind, token) => {
  it.each(protectedRoutes)('is refused by %s %s', async (method, url) => {
    const path = url.replace(':collection', 'customers').replace(/:\w+/, randomUUID());
    const response = await fetch(server.url + path, {
      method,
      headers: token && { authorization: `Bearer ${token}` },
    });
    expect(response.status).toBe(401);
  });
});
