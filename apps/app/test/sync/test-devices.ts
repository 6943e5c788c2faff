import { createSyncTransport } from '@craftsman/api-client/create-sync-transport';
import { createHttpClient } from '@craftsman/api-client/http-client';
import { COMPANY_ID } from '@craftsman/domain/records/company';
import type { Session } from '@craftsman/domain/services/auth-session';
import {
  buildCompanyFields,
  buildCustomerFields,
  buildProjectFields,
  TEST_TIME_MS,
} from '@craftsman/domain/test/record-builders';
import { startTestServer } from '@craftsman/server/test/start-test-server';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { WebSocket } from 'ws';
import { openStore } from '../../src/data/store/open-store';
import type { Store } from '../../src/data/store/store';
import { createSqliteStorage } from '../../src/platform/sqlite/sqlite-storage';
import { createSqlJsDriverFactory } from '../sql-js-driver';
import { createTestEnvironment } from '../test-environment';
import { syncOnce } from './sync-once';

/** RxDB's free edition has room for one open store, so using a device closes the previous one. */
let active: { environment: unknown; store: Store } | null = null;
let sharedTimeMs = TEST_TIME_MS;

export async function closeActiveStore() {
  await active?.store.close();
  active = null;
}

export function connectTransport(session: Session, sendRequest = fetch) {
  return createSyncTransport(
    createHttpClient({ ...session, fetch: sendRequest }),
    (url) => new WebSocket(url),
  );
}

export function createDevice(session: Session) {
  const storage = createSqliteStorage(createSqlJsDriverFactory());
  const environment = createTestEnvironment({
    getTime: () => ++sharedTimeMs + device.clockErrorMs,
  });
  const device = {
    storage,
    clockErrorMs: 0,
    /** Calls `command(store, ...args)`. */
    async run(command, ...args) {
      if (active?.environment !== environment) {
        await closeActiveStore();
        const store = await openStore(
          { name: 'device', storage, multiInstance: false },
          environment,
        );
        active = { environment, store };
      }
      return command(active.store, ...args);
    },
    sync: (sendRequest = fetch) => device.run(syncOnce, connectTransport(session, sendRequest)),
    get: (...args) => device.run((store) => store.get(...args)),
    insert: (...args) => device.run((store) => store.insert(...args)),
    update: (...args) => device.run((store) => store.update(...args)),
  };
  return device;
}

export async function syncInOrder(...devices: ReturnType<typeof createDevice>[]) {
  for (const device of devices) await device.sync();
}

/** A `fetch` whose pushes reach the server, and whose responses to them are lost. */
export async function losePushResponse(url, init) {
  const response = await fetch(url, init);
  if (init.method === 'POST') throw new TypeError('The connection was reset');
  return response;
}

/** Starts the server for the calling test file. */
export function setUpSyncTests() {
  const context = {
    server: undefined,
    /** Returns two synced devices of a new account with a company, a customer and a project. */
    async createFirm() {
      const session = await context.server.signIn();
      const [phone, office] = [createDevice(session), createDevice(session)];
      await office.insert('company', buildCompanyFields(), COMPANY_ID);
      const customer = await office.insert('customers', buildCustomerFields());
      const project = await office.insert(
        'projects',
        buildProjectFields({ customerId: customer.id }),
      );
      await syncInOrder(office, phone);
      return { session, phone, office, customerId: customer.id, projectId: project.id };
    },
    /** Adds the record that `createRecord(store, firm)` returns to both devices of a new firm. */
    async createFirmWith(createRecord) {
      const firm = await context.createFirm();
      const { id } = await firm.phone.run(createRecord, firm);
      await syncInOrder(firm.phone, firm.office);
      return { ...firm, id };
    },
  };
  beforeAll(async () => {
    context.server = await startTestServer();
  });
  afterEach(closeActiveStore);
  afterAll(() => context.server.close());
  return context;
}
