import { defaultExclude, defineConfig } from 'vitest/config';

/** These call `vi.mock`. All other files share their modules, which saves a third of the time. */
const ISOLATED_FILES = ['apps/server/src/files/file-routes.test.ts'];

export default defineConfig({
  test: {
    env: { TZ: 'Europe/Zurich' },
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
      {
        extends: true,
        test: {
          name: 'shared',
          isolate: false,
          include: ['{apps,packages}/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_FILES],
        },
      },
    ],
  },
});
