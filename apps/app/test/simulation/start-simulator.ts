import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createSyncTransport } from '@craftsman/api-client/create-sync-transport';
import { createHttpClient } from '@craftsman/api-client/http-client';
import { TEST_TIME_MS } from '@craftsman/domain/test/record-builders';
import { backUpAccount } from '@craftsman/server/test/back-up-account';
import { listByCollection, listServerRecords } from '../sync/list-records';
import { checkInvariants } from './check-invariants';
import { createRandom } from './create-random';

const STEP_COUNT = 70;
const MAX_FINAL_ROUND_COUNT = 6;
const STEP_DURATION_MS = 60_000;
const HOUR_MS = 60 * 60 * 1000;
const CLOCK_ERRORS_MS = [0, 0, 5 * HOUR_MS, -5 * HOUR_MS, 20_000 * HOUR_MS, -20_000 * HOUR_MS];
const STEP_WEIGHTS = {
  doRandomWork: 26,
  syncUnreliably: 6,
  syncReliably: 3,
  changeClock: 2,
  crashDuringSync: 1,
  crashDuringWork: 1,
  restartApp: 1,
};
const STEPS = Object.entries(STEP_WEIGHTS).flatMap(([step, weight]) => Array(weight).fill(step));

function startDeviceProcess(name: string) {
  const child = fork(fileURLToPath(new URL('device-process.ts', import.meta.url)), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = new AbortController();
  child.on('exit', () => exit.abort());
  return {
    name,
    stop: () => child.kill(),
    async callMethod(method: string, ...args) {
      child.send({ method, args });
      const [{ value, errorStack }] = await once(child, 'message', { signal: exit.signal });
      if (errorStack) throw new Error(`${method} failed on the ${name}: ${errorStack}`);
      return value;
    },
  };
}

/** Starts three device processes, which run one seed at a time against `server`. */
export function startSimulator(server) {
  const devices = ['phone', 'tablet', 'office'].map(startDeviceProcess);

  async function syncAllDevices() {
    for (const device of devices) await device.callMethod('syncReliably');
  }

  async function runSteps(seed: number, accountId: string, trace: string[]) {
    const random = createRandom(String(seed));
    const backupIndex = random.drawInteger(STEP_COUNT / 2);
    const restoreIndex = backupIndex + 1 + random.drawInteger(STEP_COUNT / 2);
    const clockErrors = new Map();
    let restoreAccount;

    for (let index = 0; index < STEP_COUNT; index += 1) {
      if (index === backupIndex) {
        restoreAccount = await backUpAccount(server.pool, accountId);
        trace.push('server: backup');
      }
      if (index === restoreIndex) {
        await restoreAccount();
        trace.push('server: restore');
      }
      const device = random.pickItem(devices);
      const step = random.pickItem(STEPS);
      if (step === 'changeClock') {
        clockErrors.set(device, random.pickItem(CLOCK_ERRORS_MS));
        continue;
      }
      await device.callMethod(
        'setClock',
        TEST_TIME_MS + (index + 1) * STEP_DURATION_MS + (clockErrors.get(device) ?? 0),
      );
      trace.push(`${device.name}: ${step} ${(await device.callMethod(step)) ?? ''}`);
    }
  }

  /** A sync can write, for example a reversal. A round without a commit is the last. */
  async function syncUntilIdle(transport) {
    const getMark = async () => (await transport.countChanges({ mark: null, revisions: {} })).mark;
    for (let round = 0; round < MAX_FINAL_ROUND_COUNT; round += 1) {
      const mark = await getMark();
      await syncAllDevices();
      if ((await getMark()) === mark) return;
    }
    throw new Error(`The devices still write after ${MAX_FINAL_ROUND_COUNT} rounds of syncing`);
  }

  return {
    stop: () => devices.forEach((device) => device.stop()),
    /** Rejects if an invariant is violated. Each step is appended to `trace`. */
    async runSeed(seed: number, trace: string[] = []) {
      const session = await server.signIn();
      const transport = createSyncTransport(createHttpClient(session));
      await Promise.all(
        devices.map((device) => device.callMethod('create', device.name, seed, session)),
      );
      let states;
      try {
        await devices[0].callMethod('createFirm');
        await syncAllDevices();
        await runSteps(seed, session.accountId, trace);
        await syncUntilIdle(transport);
      } finally {
        states = await Promise.all(devices.map((device) => device.callMethod('shutDown')));
      }
      checkInvariants(
        await listByCollection((collection) => listServerRecords(transport, collection)),
        states,
      );
    },
  };
}
