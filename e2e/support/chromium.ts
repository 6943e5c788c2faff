import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Prefers the headless shell, which needs a third less CPU time but has no camera permission. */
export function getLaunchOptions({ needsCamera = false } = {}): LaunchOptions {
  const names = needsCamera ? BROWSER_NAMES : ['chromium-headless-shell', ...BROWSER_NAMES];
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = names.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to its executable.');
  return { executablePath, args: ['--disable-gpu'] };
}
