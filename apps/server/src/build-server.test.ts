import { expect, it, onTestFinished } from 'vitest';
import { startSuiteServer } from '../test/start-suite-server';
import { startTestServer } from '../test/start-test-server';

const server = await startSuiteServer({ LOG_LEVEL: 'silent' });
const { token } = await server.signIn();

async function postText(path, body, headers = {}) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

it.each([
  ['/auth/login', 16 * 1024],
  ['/sync/customers', 16 * 1024 * 1024],
])('%s refuses more than %i bytes', async (path, limit) => {
  expect(await postText(path, ' '.repeat(limit + 1))).toMatchObject({
    status: 413,
    code: 'requestTooLarge',
  });
});

it.each([
  ['/auth/login', 33],
  ['/sync/customers', 1_000_000],
])('%s refuses %i levels of nesting', async (path, depth) => {
  expect(await postText(path, '['.repeat(depth) + ']'.repeat(depth))).toMatchObject({
    status: 400,
    code: 'requestTooDeep',
  });
});

it('does not count brackets inside a string as nesting', async () => {
  const body = JSON.stringify({
    email: 'a@example.org',
    deviceName: '\\',
    password: `"${'['.repeat(99)}`,
  });
  expect((await postText('/auth/login', body)).code).toBe('wrongPassword');
});

it('counts the nesting after a string that ends with a backslash', async () => {
  const body = `["\\\\",${'['.repeat(40)}${']'.repeat(40)}]`;
  expect((await postText('/auth/login', body)).code).toBe('requestTooDeep');
});

it.each(['{', '"', 'null', '{"__proto__":{}}'])('refuses the body %s', async (body) => {
  expect(await postText('/auth/login', body)).toMatchObject({
    status: 400,
    code: 'invalidRequest',
  });
});

it('refuses in the language of the request', async () => {
  const { message } = await postText('/auth/login', '{}', { 'accept-language': 'de' });
  expect(message).toContain('Der Server hat die Anfrage nicht verstanden');
});

it('refuses requests above the rate limit, also without a token', async () => {
  const limitedServer = await startTestServer({ REQUESTS_PER_MINUTE: '2' });
  onTestFinished(limitedServer.close);
  const responses = await Promise.all([1, 2, 3].map(() => limitedServer.sendJson('GET', '/sync')));
  expect(responses.map(({ body }) => body.code).sort()).toEqual([
    'sessionExpired',
    'sessionExpired',
    'tooManyRequests',
  ]);
});

it('allows no other origin to read a response', async () => {
  const response = await fetch(`${server.url}/health`, {
    headers: { origin: 'https://other.example' },
  });
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
});

it('recovers after PostgreSQL has closed its connections', async () => {
  await server.pool.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await expect
    .poll(() => server.sendJson('GET', '/health'))
    .toEqual({ status: 200, body: { status: 'ok' } });
});
