import { writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestBackend } from '@craftsman/server/test/create-test-backend';
import { BUILT_ENTRY, spawnServer } from '@craftsman/server/test/spawn-server';
import { getMailPath } from './mailbox';

/** Starts the production build with a throwaway database and an SMTP receiver. */
export default async function startAppServer() {
  const mailDirectory = await mkdtemp(join(tmpdir(), 'craftsman-mail-'));
  process.env.E2E_MAIL_DIR = mailDirectory;
  const backend = await createTestBackend((mail) =>
    writeFileSync(getMailPath(mail.to), JSON.stringify(mail)),
  );

  async function removeData() {
    await backend.remove();
    await rm(mailDirectory, { recursive: true });
  }

  const server = await spawnServer(backend.environment, BUILT_ENTRY).catch(async (error) => {
    await removeData();
    throw error;
  });
  process.env.E2E_BASE_URL = server.url;
  return async () => {
    await server.stop();
    process.stderr.write(server.getOutput());
    await removeData();
  };
}
