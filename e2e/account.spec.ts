import { createEmail, sendJson } from '@craftsman/server/test/sign-in-by-mail';
import { fillFields, getControl, pressControl } from './support/actions';
import { expect, firstVisitTest, test } from './support/fixtures';
import { readSignInMail } from './support/mailbox';
import { insertMinimalFirm, seedDevice } from './support/seed-device';
import { enterMailedCode, signInWithCode } from './support/sign-in';

const PASSWORD = 'Pinsel und Roller';

async function requestMail(baseURL, email) {
  await sendJson(baseURL, 'POST', '/auth/magic', { json: { email } });
  return readSignInMail(email);
}

async function signInOtherDevice(baseURL, email) {
  const { code } = await requestMail(baseURL, email);
  const json = { email, code, deviceName: 'Tablet' };
  return (await sendJson(baseURL, 'POST', '/auth/verify', { json })).body;
}

/** Ends on the account settings, with the firm synced to a new account. */
async function joinNewAccount(page) {
  const email = createEmail();
  await seedDevice(page, insertMinimalFirm);
  await signInWithCode(page, email);
  await pressControl(page, 'Add to the account');
  await page.getByRole('navigation').waitFor();
  await page.goto('/settings/account');
  await page.getByText(/Last sync/).waitFor();
  return email;
}

firstVisitTest('a signed-out app calls no API route @desktop', async ({ page }) => {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  page.on('websocket', (socket) => paths.push(new URL(socket.url()).pathname));
  await seedDevice(page, insertMinimalFirm);
  await page.goto('/settings/account');
  await pressControl(page, 'Sign in');
  await fillFields(page, { 'E-mail': createEmail() });
  expect(paths.filter((path) => /^\/(auth|sync|files|health)/.test(path))).toEqual([]);
});

test('a screen is served compressed and under a strict policy @desktop', async ({ request }) => {
  const response = await request.get('/settings/account', { headers: { accept: 'text/html' } });
  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining(
      "default-src 'none';script-src 'self' 'wasm-unsafe-eval';",
    ),
  });
});

test('a mailed link is used by its button, and a new account onboards @phone', async ({
  page,
  baseURL,
}) => {
  const { link } = await requestMail(baseURL, createEmail());
  await page.goto(link);
  await getControl(page, 'Open in the phone app').waitFor();
  await page.reload();
  await pressControl(page, 'Sign in');
  await expect(getControl(page, 'Set up my company')).toBeVisible();
  expect(page.url()).not.toContain('token');
});

test('a device without data fetches the company instead of onboarding @phone', async ({ page }) => {
  const email = await joinNewAccount(page);
  await pressControl(page, 'Set a password');
  await enterMailedCode(page, email);
  await fillFields(page, { 'New password': PASSWORD });
  await pressControl(page, 'Save');
  await pressControl(page, 'Sign out');
  await page.getByRole('checkbox', { name: 'Remove the data' }).click();
  await pressControl(page.getByRole('dialog'), 'Sign out');

  await pressControl(page, 'Sign in');
  await fillFields(page, { 'E-mail': email, Password: PASSWORD });
  const firstSyncRoute = new Promise((resolve) => page.route(/\/sync\?/, resolve, { times: 1 }));
  await pressControl(page, 'Sign in');
  await expect(page.getByText('Loading your company')).toBeVisible();
  await (await firstSyncRoute).continue();
  await pressControl(page, 'Projects');
  await expect(getControl(page, /Wohnung streichen/)).toBeVisible();
});

test('data that was kept separate returns after signing out @desktop', async ({ page }) => {
  const email = createEmail();
  await seedDevice(page, insertMinimalFirm);
  await page.goto('/settings/account');
  await pressControl(page, 'Create an account');
  await fillFields(page, { 'E-mail': email });
  await enterMailedCode(page, email);
  await fillFields(page, { 'New password': PASSWORD });
  await pressControl(page, 'Continue');
  await pressControl(page, 'Keep separate');
  await expect(getControl(page, 'Set up my company')).toBeVisible();

  await pressControl(page, 'Sign out');
  await pressControl(page, 'Customers');
  await expect(getControl(page, /Regula Müller/)).toBeVisible();
});

test('another device can be signed out @desktop', async ({ page, baseURL }) => {
  const { token } = await signInOtherDevice(baseURL, await joinNewAccount(page));
  await page.reload();
  await pressControl(page, 'Sign out Tablet');
  await pressControl(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByText('Tablet')).toBeHidden();
  expect((await sendJson(baseURL, 'GET', '/auth/account', { token })).status).toBe(401);
});

test.describe('with failing requests', () => {
  test.use({ expectedErrors: /Failed to load resource|WebSocket/ });

  test("signing in retries, then shows the server's refusal @phone", async ({ page, context }) => {
    await page.goto('/sign-in');
    await fillFields(page, { 'E-mail': createEmail(), Password: PASSWORD });
    await context.setOffline(true);
    await pressControl(page, 'Sign in');
    await expect(page.getByRole('alert')).toContainText('The app keeps trying');
    await context.setOffline(false);
    await expect(page.getByRole('alert')).toContainText('the password is wrong');
  });

  test('deleting the account empties every tab @desktop', async ({ page, context, baseURL }) => {
    const email = await joinNewAccount(page);
    const { token } = await signInOtherDevice(baseURL, email);
    const otherTab = await context.newPage();
    await otherTab.goto('/customers');
    await getControl(otherTab, /Regula Müller/).waitFor();

    await pressControl(page, 'Delete account');
    await enterMailedCode(page, email);
    await pressControl(page.getByRole('dialog'), 'Delete account');
    await expect(getControl(page, 'Set up my company')).toBeVisible();
    await expect(getControl(otherTab, 'Set up my company')).toBeVisible();
    expect((await sendJson(baseURL, 'GET', '/auth/account', { token })).status).toBe(401);
  });

  test('fault 17: signing out shows the count of unsent work @desktop', async ({
    page,
    context,
  }) => {
    await joinNewAccount(page);
    await context.setOffline(true);
    await pressControl(page, 'Company');
    await fillFields(page, { Town: 'Thun' });
    await pressControl(page, 'Save');
    await pressControl(page, 'Account and sync');
    await pressControl(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('Changes not yet sent: 1.');
  });

  test('fault 26: a revoked device asks to sign in again @phone', async ({ page, baseURL }) => {
    const email = await joinNewAccount(page);
    const { token } = await signInOtherDevice(baseURL, email);
    const { devices } = (await sendJson(baseURL, 'GET', '/auth/account', { token })).body;
    await sendJson(baseURL, 'DELETE', `/auth/sign-ins/${devices.at(-1).signInId}`, { token });
    await page.reload();

    await pressControl(page, 'Sign in');
    await pressControl(page, 'Reset password');
    await enterMailedCode(page, email);
    await fillFields(page, { 'New password': PASSWORD });
    await pressControl(page, 'Continue');
    await pressControl(page, 'Projects');
    await expect(getControl(page, /Wohnung streichen/)).toBeVisible();
  });
});
