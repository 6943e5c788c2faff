/** Usage: `npm run simulate -- [seedCount] [firstSeed]`. A single seed prints its steps. */
import { availableParallelism } from 'node:os';
import { startTestServer } from '@craftsman/server/test/start-test-server';
import { startSimulator } from './start-simulator';

const MAX_SIMULATOR_COUNT = 4;
const PROGRESS_INTERVAL = 50;

const [seedCount = 20, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(seedCount) || seedCount < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: npm run simulate -- [seedCount] [firstSeed]');
  process.exit(2);
}

const server = await startTestServer();
const pendingSeeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index).values();
let finishedCount = 0;
let failedCount = 0;

async function runPendingSeeds() {
  const simulator = startSimulator(server);
  for (const seed of pendingSeeds) {
    const trace = [];
    await simulator.runSeed(seed, trace).catch((error) => {
      failedCount += 1;
      console.error(`Seed ${seed}: ${error.message}`);
    });
    if (seedCount === 1) console.log(trace.join('\n'));
    if (++finishedCount % PROGRESS_INTERVAL === 0)
      console.log(`${finishedCount} of ${seedCount} seeds run`);
  }
  simulator.stop();
}

const simulatorCount = Math.min(seedCount, availableParallelism(), MAX_SIMULATOR_COUNT);
await Promise.all(Array.from({ length: simulatorCount }, runPendingSeeds));
await server.close();
console.log(`${seedCount - failedCount} of ${seedCount} seeds passed`);
process.exitCode = failedCount === 0 ? 0 : 1;
