import { loadTranslator } from '@craftsman/i18n/translator';
import type { Page } from '@playwright/test';
import { getControl } from './actions';
import { expect } from './fixtures';
import { navigateInApp, waitUntilIdle } from './navigation';
import type { ExampleName } from './sample-app';
import type { Screen } from './screens';

interface RunningApp {
  page: Page;
  examples?: Record<ExampleName, { id: string }>;
}

async function openScreen({ page, examples }: RunningApp, screen: Screen) {
  const { route, example, dialogButton } = screen;
  await navigateInApp(page, example ? route.replace('[id]', examples[example].id) : route);
  const { t } = await loadTranslator(await page.evaluate(() => document.documentElement.lang));
  if (route !== '/+not-found') expect(await page.title(), route).not.toContain(t('shell.notFound'));
  if (!dialogButton) return;
  await getControl(page, t(dialogButton)).first().press('Enter');
  await page.getByRole('dialog').waitFor();
  await waitUntilIdle(page);
}

async function closeDialog(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Opens each of `screens`, and returns what `findProblems` reports there, prefixed with the route. */
export async function collectProblems(
  app: RunningApp,
  screens: Screen[],
  findProblems: () => Promise<string[]>,
) {
  const problems: string[] = [];
  for (const screen of screens) {
    await openScreen(app, screen);
    const screenName = [screen.route, screen.dialogButton].filter(Boolean).join(' > ');
    for (const problem of await findProblems()) problems.push(`${screenName}: ${problem}`);
    if (screen.dialogButton) await closeDialog(app.page);
  }
  return problems;
}
