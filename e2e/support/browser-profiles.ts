import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type PlaywrightTestOptions } from '@playwright/test';
import { waitUntilCached } from './actions';
import { getLaunchOptions } from './chromium';

type ServiceWorkerPolicy = PlaywrightTestOptions['serviceWorkers'];

/** Chromium stores the compiled code of a script on its second load, and reads it from the third. */
const LOAD_COUNT = 3;

function getProfileDirectory(serviceWorkers: ServiceWorkerPolicy) {
  return join(process.env.E2E_PROFILES_DIR, serviceWorkers);
}

async function createProfile(serviceWorkers: ServiceWorkerPolicy) {
  const context = await chromium.launchPersistentContext(getProfileDirectory(serviceWorkers), {
    ...getLaunchOptions(),
    baseURL: process.env.E2E_BASE_URL,
    locale: 'en-GB',
    serviceWorkers,
  });
  try {
    const [page] = context.pages();
    for (let index = 0; index < LOAD_COUNT; index += 1) {
      await page.goto('/onboarding');
      await page.getByRole('heading').waitFor();
      if (serviceWorkers === 'allow') await waitUntilCached(page);
    }
  } finally {
    await context.close();
  }
}

/** Copies the profile of a browser that has shown the welcome screen: it has caches and no data. */
export async function copyProfile(serviceWorkers: ServiceWorkerPolicy) {
  const directory = await mkdtemp(join(process.env.E2E_PROFILES_DIR, 'copy-'));
  await cp(getProfileDirectory(serviceWorkers), directory, { recursive: true });
  return directory;
}

/** A global setup, which needs the running server. Its teardown also removes the copies. */
export default async function createProfiles() {
  process.env.E2E_PROFILES_DIR = await mkdtemp(join(tmpdir(), 'craftsman-profiles-'));
  await Promise.all([createProfile('allow'), createProfile('block')]);
  return () => rm(process.env.E2E_PROFILES_DIR, { recursive: true });
}
