import { rm } from 'node:fs/promises';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { copyProfile } from './browser-profiles';

/** Collects console errors, uncaught exceptions and requests to any host but the app's own. */
export function collectViolations(context: BrowserContext, baseURL: string) {
  const violations: string[] = [];
  context.on('console', (message) => {
    // Chromium requests this icon for the JSON file that `seedDevice` opens. The app names another.
    if (message.location().url.endsWith('/favicon.ico')) return;
    if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (webError) =>
    violations.push(`Uncaught error: ${webError.error().stack}`),
  );
  context.on('request', (request) => {
    const { protocol, host } = new URL(request.url());
    if (protocol.startsWith('http') && host !== new URL(baseURL).host)
      violations.push(`Foreign request: ${request.url()}`);
  });
  return violations;
}

/** Runs in a browser that has never loaded the app. */
export const firstVisitTest = baseTest.extend<{
  expectedErrors: RegExp | null;
  violationGuard: void;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  baseURL: ({}, provide) => provide(process.env.E2E_BASE_URL),
  /** Matches the console errors that a test provokes, such as the browser's report of a refused request. */
  expectedErrors: [null, { option: true }],
  violationGuard: [
    async ({ context, baseURL, expectedErrors }, provide) => {
      const violations = collectViolations(context, baseURL);
      await provide();
      expect(violations.filter((violation) => !expectedErrors?.test(violation))).toEqual([]);
    },
    { auto: true },
  ],
});

/** Runs in its own copy of a browser profile in which the app is cached and has no data. */
export const test = firstVisitTest.extend({
  context: async ({ playwright, serviceWorkers }, provide) => {
    const profileDirectory = await copyProfile(serviceWorkers);
    const context = await playwright.chromium.launchPersistentContext(profileDirectory);
    await provide(context);
    await context.close();
    await rm(profileDirectory, { recursive: true });
  },
  page: ({ context }, provide) => provide(context.pages()[0]),
});

/** For tests that call `goOffline`. Other tests run without the service worker. */
export const offlineTest = test.extend({ serviceWorkers: 'allow' });

const FILE_NOT_UPLOADED = /status of 404/;

/** Adds `office`, a desktop browser with storage of its own. `page` may go offline. */
export const twoDeviceTest = offlineTest.extend<{ office: Page }>({
  expectedErrors: /ERR_INTERNET_DISCONNECTED/,
  office: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext({
      viewport: { width: 1440, height: 900 },
      isMobile: false,
      hasTouch: false,
      serviceWorkers: 'block',
    });
    const violations = collectViolations(context, baseURL);
    await provide(await context.newPage());
    await context.close();
    expect(violations.filter((violation) => !FILE_NOT_UPLOADED.test(violation))).toEqual([]);
  },
});

export { expect };
