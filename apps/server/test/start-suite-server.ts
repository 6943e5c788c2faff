import { afterAll } from 'vitest';
import { startTestServer } from './start-test-server';

/** Starts one server for all tests of a file. */
export async function startSuiteServer(overrides?: Record<string, string>) {
  const server = await startTestServer(overrides);
  afterAll(server.close);
  return server;
}
