import type { Mail } from '../src/mail/create-mailer';
import { parseSettings } from '../src/settings';
import { startServer } from '../src/start-server';
import { createTestBackend } from './create-test-backend';
import { requestSignInMail, sendJson, signInByMail } from './sign-in-by-mail';
import { spawnServer } from './spawn-server';

/** Starts the real server in this process. `overrides` are environment variables. */
export async function startTestServer(overrides: Record<string, string> = {}) {
  const mails: Mail[] = [];
  const backend = await createTestBackend((mail) => mails.push(mail));
  const environment = { ...backend.environment, ...overrides };
  const server = await startServer(parseSettings(environment));
  const childProcesses: Awaited<ReturnType<typeof spawnServer>>[] = [];

  return {
    ...server,
    environment,
    mails,
    signIn: (email?: string) => signInByMail(server.url, mails, email),
    requestSignInMail: (email: string) => requestSignInMail(server.url, mails, email),
    sendJson: (method: string, path: string, options?: Parameters<typeof sendJson>[3]) =>
      sendJson(server.url, method, path, options),
    /** Starts the production entry as a child process on the same database and files. */
    async startSecondProcess(processOverrides: Record<string, string> = {}) {
      const childProcess = await spawnServer({ ...environment, ...processOverrides });
      childProcesses.push(childProcess);
      return childProcess;
    },
    async close() {
      await Promise.all(childProcesses.map((childProcess) => childProcess.stop('SIGKILL')));
      await server.close();
      await backend.remove();
    },
  };
}
