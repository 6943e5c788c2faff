import { createServer } from 'node:http';
import { fillFields, getField, goOffline, pressControl, waitUntilCached } from './support/actions';
import { expect, offlineTest } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';

/** Serves the app through a proxy that can change the service worker, as a deployment does. */
const updateTest = offlineTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  deployment: ({}, provide) => provide({ version: 1 }),
  baseURL: async ({ baseURL, deployment }, provide) => {
    const proxy = createServer(async (request, response) => {
      const upstream = await fetch(baseURL + request.url, {
        headers: { accept: request.headers.accept },
      });
      response.writeHead(upstream.status, { 'content-type': upstream.headers.get('content-type') });
      response.write(Buffer.from(await upstream.arrayBuffer()));
      response.end(request.url === '/sw.js' ? `\n// ${deployment.version}` : '');
    });
    await new Promise((resolve) => proxy.listen(0, '127.0.0.1', resolve));
    await provide(`http://127.0.0.1:${proxy.address().port}`);
    proxy.close();
  },
});

offlineTest('the app starts and stores data with the network off @phone', async ({ page }) => {
  await page.goto('/');
  await goOffline(page, '/');
  await completeOnboarding(page);
  await page.goto('/settings/company');
  await expect(getField(page, 'Company name')).toHaveValue('Malerei Aebi GmbH');
});

offlineTest('the app is installable @desktop', async ({ page, context }) => {
  await page.goto('/onboarding');
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors).toEqual([]);
  expect(await session.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Craftsman', display: 'kStandalone' },
  });
});

updateTest('an update keeps the open form @desktop', async ({ page, deployment }) => {
  await page.goto('/onboarding/company');
  await waitUntilCached(page);
  await fillFields(page, { 'Company name': 'Gipserei Rossi' });

  deployment.version = 2;
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await Promise.all([page.waitForEvent('load'), pressControl(page, 'Update now')]);

  await expect(getField(page, 'Company name')).toHaveValue('Gipserei Rossi');
  await expect(page.getByText('A new version is ready')).toBeHidden();
});
