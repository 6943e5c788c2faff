import { startTestServer } from '@craftsman/server/test/start-test-server';
import { afterAll, beforeAll, it } from 'vitest';
import { startSimulator } from './start-simulator';

let server;
let simulator;
beforeAll(async () => {
  server = await startTestServer();
  simulator = startSimulator(server);
});
afterAll(() => {
  simulator.stop();
  return server.close();
});

it.each([1, 2, 3])('three devices converge and lose nothing with seed %i', (seed) =>
  simulator.runSeed(seed),
);
