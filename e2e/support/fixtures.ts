import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

/** Collects console errors, uncaught exceptions and requests to any host but the app's own. */
export function collectViolations(context: BrowserContext, baseURL: string) {
  const violations: string[] = [];
  context.on('console', (message) => {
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

export const test = baseTest.extend<{ expectedErrors: RegExp | null; violationGuard: void }>({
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

/** For tests that call `goOffline`. Other tests skip the service worker's installation. */
export const offlineTest = test.extend({ serviceWorkers: 'allow' });

export { expect };
