import { buildServer } from './build-server';
import { migrateDatabase } from './db/migrate-database';
import { createDependencies, type ServerDependencies } from './server-dependencies';
import type { Settings } from './settings';

export interface RunningServer extends ServerDependencies {
  url: string;
  close: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  webDirectory?: string,
): Promise<RunningServer> {
  const dependencies = createDependencies(settings);
  await migrateDatabase(dependencies.database);
  const server = await buildServer(dependencies, webDirectory);
  dependencies.pool.on('error', (error) =>
    server.log.warn({ err: error }, 'database connection lost'),
  );
  const url = await server.listen({ host: settings.HOST, port: settings.PORT });
  return {
    ...dependencies,
    url,
    async close() {
      await server.close();
      await dependencies.pool.end();
    },
  };
}
