import { fileURLToPath } from 'node:url';
import { parseSettings } from './settings';
import { startServer } from './start-server';

const WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

try {
  const server = await startServer(parseSettings(process.env), WEB_DIRECTORY);
  // The listeners stay registered, because npm forwards a second signal after Ctrl+C.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
