import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabase,
  DATABASE_URL_HINT,
  executeStatement,
  getDatabaseUrl,
} from '../dev/local-postgres';
import { startSmtpReceiver } from '../dev/start-smtp-receiver';
import type { Mail } from '../src/mail/create-mailer';

/** Creates a throwaway database, files directory and SMTP receiver, and the settings that name them. */
export async function createTestBackend(onMail: (mail: Mail) => void) {
  const databaseName = `craftsman_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(databaseName).catch((cause) => {
    throw new Error(`Creating a test database failed: ${cause.message}\n${DATABASE_URL_HINT}`, {
      cause,
    });
  });
  const filesDirectory = await mkdtemp(join(tmpdir(), 'craftsman-files-'));
  const smtpReceiver = await startSmtpReceiver(onMail);

  return {
    environment: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      JWT_SECRET: randomBytes(32).toString('base64'),
      SMTP_URL: smtpReceiver.url,
      MAIL_FROM: 'Craftsman <craftsman@example.org>',
      PUBLIC_URL: 'http://127.0.0.1',
      FILES_DIR: filesDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      // All clients of a test have the same IP address.
      REQUESTS_PER_MINUTE: '10000000',
      AUTH_ATTEMPTS_PER_IP: '10000000',
    },
    async remove() {
      await smtpReceiver.close();
      await rm(filesDirectory, { recursive: true, force: true });
      await executeStatement(
        getDatabaseUrl('postgres'),
        `drop database ${databaseName} with (force)`,
      );
    },
  };
}
