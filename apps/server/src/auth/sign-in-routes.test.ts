import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmail } from '../../test/sign-in-by-mail';
import { findFreePort } from '../../test/spawn-server';
import { startSuiteServer } from '../../test/start-suite-server';
import { startTestServer } from '../../test/start-test-server';

const server = await startSuiteServer();
const PASSWORD = 'Pinsel und Rölleli';

function post(path, fields, targetServer = server) {
  return targetServer.sendJson('POST', path, { json: { deviceName: 'Phone', ...fields } });
}

async function requestProof(email = createEmail()) {
  return { email, ...(await server.requestSignInMail(email)) };
}

async function signInWithNewPassword(newPassword, accountEmail?) {
  const { email, code } = await requestProof(accountEmail);
  return (await post('/auth/verify', { email, code, newPassword })).body;
}

async function startOtherServer(overrides) {
  const otherServer = await startTestServer(overrides);
  onTestFinished(otherServer.close);
  return otherServer;
}

function getWrongCode(code) {
  return code === '00000000' ? '00000001' : '00000000';
}

describe('mailed codes and links', () => {
  it('responds identically for a known and an unknown address', async () => {
    const { email } = await server.signIn();
    expect(await post('/auth/magic', { email })).toEqual(
      await post('/auth/magic', { email: createEmail() }),
    );
  });

  it('finds the same account whatever the letter case', async () => {
    const { email, accountId } = await server.signIn();
    const { code } = await requestProof(email);
    const { body } = await post('/auth/verify', { email: email.toUpperCase(), code });
    expect(body.accountId).toBe(accountId);
  });

  it('puts the token in the fragment of the link', async () => {
    const { link, linkToken } = await requestProof();
    expect(link).toBe(`${server.settings.PUBLIC_URL}/sign-in#token=${linkToken}`);
  });

  it('accepts only one of several concurrent uses of a code and its link', async () => {
    const { email, code, linkToken } = await requestProof();
    const proofs = [{ email, code }, { email, code }, { linkToken }, { linkToken }];
    const responses = await Promise.all(proofs.map((proof) => post('/auth/verify', proof)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('refuses a code and a link after ten minutes', async () => {
    const { email, code, linkToken } = await requestProof();
    await server.pool.query(
      `update mail_proofs set expires_at = expires_at - interval '10 minutes'`,
    );
    expect((await post('/auth/verify', { email, code })).body.code).toBe('expiredCode');
    expect((await post('/auth/verify', { linkToken })).body.code).toBe('invalidLink');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong codes, the right one gets status %i', async (length, expectedStatus) => {
    const { email, code } = await requestProof();
    await Promise.all(
      Array.from({ length }, () => post('/auth/verify', { email, code: getWrongCode(code) })),
    );
    expect((await post('/auth/verify', { email, code })).status).toBe(expectedStatus);
  });

  it("refuses another address's code", async () => {
    const [{ email }, { code }] = [await requestProof(), await requestProof()];
    expect((await post('/auth/verify', { email, code })).body.code).toBe('wrongCode');
  });

  it('stores neither the code nor the token', async () => {
    const { code, linkToken } = await requestProof();
    const { rows } = await server.pool.query('select * from mail_proofs');
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${linkToken}`));
  });

  it.each([
    ['de-CH,en;q=0.5', 'Ihr Craftsman-Code'],
    ['ar', 'رمزك في Craftsman'],
  ])('writes the mail in the language %s', async (language, expectedSubject) => {
    await server.sendJson('POST', '/auth/magic', {
      json: { email: createEmail() },
      headers: { 'accept-language': language },
    });
    expect(server.mails.at(-1).subject).toBe(expectedSubject);
  });

  it.each([
    'a@example.org\r\nBcc: b@example.org',
    'a@example.org,b@example.org',
    'a\0@example.org',
    '',
  ])('refuses the address %j', async (email) => {
    expect((await post('/auth/magic', { email })).status).toBe(400);
  });

  it('reports an unreachable mail server', async () => {
    const otherServer = await startOtherServer({
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      LOG_LEVEL: 'silent',
    });
    expect((await post('/auth/magic', { email: createEmail() }, otherServer)).body.code).toBe(
      'mailNotSent',
    );
  });

  it('admits only existing accounts if sign-up is closed', async () => {
    const { email } = await server.signIn();
    const closedServer = await startOtherServer({
      DATABASE_URL: server.settings.DATABASE_URL,
      SIGN_UP: 'closed',
    });
    await expect(closedServer.signIn(email)).resolves.toMatchObject({ email });
    await expect(closedServer.signIn()).rejects.toThrow('status 403');
  });
});

describe('passwords', () => {
  it('accepts the password in another Unicode normal form', async () => {
    const { email, accountId } = await signInWithNewPassword(PASSWORD);
    const { body } = await post('/auth/login', { email, password: PASSWORD.normalize('NFD') });
    expect(body.accountId).toBe(accountId);
  });

  it('stores an argon2id hash', async () => {
    const { accountId } = await signInWithNewPassword(PASSWORD);
    const { rows } = await server.pool.query('select password_hash from accounts where id = $1', [
      accountId,
    ]);
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  });

  it('refuses a wrong password like an unknown address', async () => {
    const { email } = await signInWithNewPassword(PASSWORD);
    const response = await post('/auth/login', { email, password: 'wrong' });
    expect(response.status).toBe(401);
    expect(await post('/auth/login', { email: createEmail(), password: 'wrong' })).toEqual(
      response,
    );
  });

  it('refuses an empty password for an account without one', async () => {
    const { email } = await server.signIn();
    expect((await post('/auth/login', { email, password: '' })).status).toBe(401);
  });

  it('refuses a short new password', async () => {
    expect((await signInWithNewPassword('short')).code).toBe('invalidRequest');
  });

  it('invalidates the old password and its sign-ins on a reset', async () => {
    const { email, token } = await signInWithNewPassword(PASSWORD);
    await signInWithNewPassword('another password', email);
    expect((await post('/auth/login', { email, password: PASSWORD })).status).toBe(401);
    expect((await server.sendJson('GET', '/auth/account', { token })).status).toBe(401);
  });
});

describe('attempt limits', () => {
  it('sends at most five mails to an address in 15 minutes', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 7 }, () => post('/auth/magic', { email })));
    expect(server.mails.filter((mail) => mail.to === email)).toHaveLength(5);

    await server.pool.query(
      `update attempt_counters set expires_at = expires_at - interval '15 minutes'`,
    );
    expect((await post('/auth/magic', { email })).status).toBe(200);
  });

  it.each([
    ['', 429],
    ['127.0.0.1', 400],
  ])(
    'with TRUSTED_PROXIES=%s, a second forwarded address gets status %i',
    async (TRUSTED_PROXIES, expectedStatus) => {
      const otherServer = await startOtherServer({ AUTH_ATTEMPTS_PER_IP: '1', TRUSTED_PROXIES });
      const sendFrom = (address) =>
        otherServer.sendJson('POST', '/auth/login', {
          json: {},
          headers: { 'x-forwarded-for': address },
        });
      await sendFrom('192.0.2.1');
      expect((await sendFrom('192.0.2.2')).status).toBe(expectedStatus);
    },
  );
});
