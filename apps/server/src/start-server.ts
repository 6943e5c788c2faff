import { access, constants, mkdir } from 'node:fs/promises';
import { buildServer } from './build-server';
import { migrateDatabase } from './db/migrate-database';
import { removeExpiredData } from './remove-expired-data';
import { createDependencies, type ServerDependencies } from './server-dependencies';
import type { Settings } from './settings';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

interface RunningServer extends ServerDependencies {
  url: string;
  close: () => Promise<void>;
}

function throwSettingError(name: keyof Settings, cause: NodeJS.ErrnoException): never {
  throw new Error(`${name} is not usable: ${cause.message || cause.code}`, { cause });
}

export async function startServer(
  settings: Settings,
  webDirectory?: string,
): Promise<RunningServer> {
  await mkdir(settings.FILES_DIR, { recursive: true })
    .then(() => access(settings.FILES_DIR, constants.W_OK))
    .catch((error) => throwSettingError('FILES_DIR', error));
  const dependencies = createDependencies(settings);
  await migrateDatabase(dependencies.database).catch((error) =>
    throwSettingError('DATABASE_URL', error),
  );
  await removeExpiredData(dependencies);

  const server = await buildServer(dependencies, webDirectory);
  const url = await server.listen({ host: settings.HOST, port: settings.PORT });
  const cleanupInterval = setInterval(() => {
    removeExpiredData(dependencies).catch((error) =>
      server.log.error({ err: error }, 'cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);

  return {
    ...dependencies,
    url,
    async close() {
      clearInterval(cleanupInterval);
      await server.close();
      await dependencies.pool.end();
    },
  };
}
