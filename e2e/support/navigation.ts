import type { Page } from '@playwright/test';

/** Lets `waitUntilIdle` see the app's pending queries. Call it before the page loads. */
export function trackTransactions(page: Page) {
  return page.addInitScript(() => {
    const { transaction: openTransaction } = IDBDatabase.prototype;
    window.pendingTransactionCount = 0;
    IDBDatabase.prototype.transaction = function (...args) {
      const transaction = openTransaction.apply(this, args);
      window.pendingTransactionCount += 1;
      window.hasActivity = true;
      for (const type of ['complete', 'abort'])
        transaction.addEventListener(type, () => (window.pendingTransactionCount -= 1));
      return transaction;
    };
  });
}

/** Waits for a screen with a heading, and without a spinner, a pending query or a DOM change. */
export function waitUntilIdle(page: Page) {
  return page.evaluate(async () => {
    const observer = new MutationObserver(() => (window.hasActivity = true));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    do {
      window.hasActivity = window.pendingTransactionCount > 0;
      await new Promise((resolve) => setTimeout(resolve, 20));
      await scheduler.postTask(() => undefined, { priority: 'background' });
    } while (
      window.hasActivity ||
      !document.querySelector('h1') ||
      document.querySelector('[role=progressbar]:not([aria-valuenow])')
    );
    observer.disconnect();
  });
}

/** Changes the route without a page load, as the browser's Forward button does. */
export async function navigateInApp(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitUntilIdle(page);
}

/** Changes the language of the open screen, as a choice in another browser tab does. */
export async function switchLanguage(page: Page, code: string) {
  await page.evaluate(async (language) => {
    localStorage.setItem('language', language);
    dispatchEvent(new StorageEvent('storage', { key: 'language' }));
    while (document.documentElement.lang !== language)
      await new Promise((resolve) => setTimeout(resolve));
  }, code);
  await waitUntilIdle(page);
}
