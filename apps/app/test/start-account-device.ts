import { createServices } from '@craftsman/api-client/create-services';
import { expect, onTestFinished } from 'vitest';
import { openStore } from '../src/data/store/open-store';
import { createLockManager } from '../src/platform/create-lock-manager';
import { createSqliteStorage } from '../src/platform/sqlite/sqlite-storage';
import { createAccountController } from '../src/sync/account/create-account-controller';
import { startFileSync } from '../src/sync/files/start-file-sync';
import { runSyncLoop } from '../src/sync/records/run-sync-loop';
import { createSqlJsDriverFactory } from './sql-js-driver';
import { createMemoryBlobStore, createTestEnvironment } from './test-environment';

function createStoreOpener() {
  const blobStores = new Map();
  const storage = createSqliteStorage(createSqlJsDriverFactory());
  return (name) => {
    if (!blobStores.has(name)) blobStores.set(name, createMemoryBlobStore());
    const environment = createTestEnvironment({ blobs: blobStores.get(name), getTime: Date.now });
    return openStore({ name, storage, multiInstance: false }, environment);
  };
}

function startSync(services, store, session) {
  const controller = new AbortController();
  // Node 20 has no WebSocket, so the device polls.
  const transport = {
    ...services.createSyncTransport(session),
    watchChanges: () => () => undefined,
  };
  const recordSync = runSyncLoop(store, transport, controller.signal);
  const fileSync = startFileSync(store, services.createFileStore(session));
  return async () => {
    controller.abort();
    await Promise.all([recordSync, fileSync.stop()]);
  };
}

/** Runs the account controller, the API client and both sync engines on SQLite, without screens. */
export async function startAccountDevice() {
  const values = new Map();
  const readValue = (key) => values.get(key) ?? null;
  const device = { isOnline: true, requestCount: 0, state: null, controller: null, restart };
  const services = createServices({
    defaultServerUrl: null,
    deviceName: 'Phone',
    sessionStorage: {
      read: async () => readValue('session'),
      write: async (value) => void values.set('session', value),
      onExternalChange: () => undefined,
    },
    fetch(...args) {
      device.requestCount++;
      return device.isOnline
        ? fetch(...args)
        : Promise.reject(new TypeError('Network request failed'));
    },
  });
  const environment = {
    auth: services.auth,
    preferences: {
      readPreference: readValue,
      writePreference: (key, value) => values.set(key, value),
      removePreferences: () => undefined,
    },
    openStore: createStoreOpener(),
    runExclusive: createLockManager(),
    startSync: (store, session) => startSync(services, store, session),
  };

  async function restart() {
    await device.controller?.close();
    device.controller = createAccountController(environment, {
      onState: (state) => (device.state = state),
      onError: (error) => expect.unreachable(error),
    });
    await expect.poll(() => device.state, { timeout: 20_000 }).not.toBeNull();
  }

  await restart();
  onTestFinished(() => device.controller.close());
  return device;
}
