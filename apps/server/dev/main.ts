import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mail } from '../src/mail/create-mailer';
import { parseSettings } from '../src/settings';
import { startServer } from '../src/start-server';
import {
  createDatabase,
  DATABASE_URL_HINT,
  executeStatement,
  getDatabaseUrl,
} from './local-postgres';
import { startSmtpReceiver } from './start-smtp-receiver';

const APP_URL = 'http://localhost:8081';
const DATA_DIRECTORY = join(import.meta.dirname, '.data');
const UNKNOWN_DATABASE_CODE = '3D000';

/** The secret is random per checkout and stored, so that sign-ins survive a restart. */
async function loadSecret(): Promise<string> {
  const path = join(DATA_DIRECTORY, 'jwt-secret');
  await mkdir(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(path)) await writeFile(path, randomBytes(32).toString('base64'), { mode: 0o600 });
  return readFile(path, 'utf8');
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await executeStatement(databaseUrl, 'select 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    return createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  });
}

/** Exits with code 0, which leaves the app's development server running. */
function exitWithoutDatabase(error: NodeJS.ErrnoException): never {
  console.log(`\nPostgreSQL does not answer: ${error.message || error.code}\n${DATABASE_URL_HINT}`);
  console.log(`The app still runs, without accounts and sync: ${APP_URL}\n`);
  process.exit(0);
}

function printMail({ to, subject, text }: Mail): void {
  console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}\n---\n`);
}

await createDatabaseIfMissing(getDatabaseUrl()).catch(exitWithoutDatabase);
const smtpReceiver = await startSmtpReceiver(printMail);
const server = await startServer(
  parseSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    JWT_SECRET: await loadSecret(),
    SMTP_URL: smtpReceiver.url,
    MAIL_FROM: 'Craftsman <craftsman@localhost>',
    PUBLIC_URL: APP_URL,
    FILES_DIR: join(DATA_DIRECTORY, 'files'),
    HOST: '127.0.0.1',
    PORT: '3000',
  }),
);
console.log(
  `\nCraftsman runs at ${APP_URL}\nIts server listens on ${server.url} and prints mails here.\n`,
);
