import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

/** Finds a button or a link by its exact name. */
export function getControl(scope: Scope, name: string | RegExp) {
  return scope
    .getByRole('button', { name, exact: true })
    .or(scope.getByRole('link', { name, exact: true }));
}

export function pressControl(scope: Scope, name: string | RegExp) {
  return getControl(scope, name).click();
}

export function getField(scope: Scope, label: string) {
  return scope.getByLabel(label, { exact: true });
}

export async function fillFields(scope: Scope, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(scope, label).fill(text);
}

/** Takes effect with the next page load. */
export function setInterfaceLanguage(page: Page, language: string) {
  return page.evaluate((code) => localStorage.setItem('language', code), language);
}

export async function waitUntilCached(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, {
    timeout: 60_000,
  });
}

/** Waits until the app is cached, and turns the network off. */
export async function disconnectNetwork(page: Page) {
  await waitUntilCached(page);
  await page.context().setOffline(true);
}

/** Starts the app again at `path`, with the network off. */
export async function goOffline(page: Page, path: string) {
  await disconnectNetwork(page);
  await page.goto(path);
}

export async function chooseFiles(
  page: Page,
  openChooser: () => Promise<unknown>,
  files: { name: string; mimeType: string; buffer: Buffer }[] | string[],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles(files);
}

export async function captureDownload(page: Page, startDownload: () => Promise<unknown>) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    startDownload(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
