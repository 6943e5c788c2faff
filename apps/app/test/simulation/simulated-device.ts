import { hash } from 'node:crypto';
import { createSyncTransport } from '@craftsman/api-client/create-sync-transport';
import { createHttpClient } from '@craftsman/api-client/http-client';
import { deriveId } from '@craftsman/domain/records/derive-id';
import { ProblemError } from '@craftsman/domain/result';
import type { Session } from '@craftsman/domain/services/auth-session';
import {
  buildCompanyFields,
  buildCustomerFields,
  buildProjectFields,
  TEST_TIME_MS,
} from '@craftsman/domain/test/record-builders';
import { createCompany } from '../../src/data/company/company';
import { issueDocument } from '../../src/data/documents/issue-document';
import { listNotices } from '../../src/data/notices/notices';
import { resumeReconciliation } from '../../src/sync/records/resume-reconciliation';
import { openStore } from '../../src/data/store/open-store';
import { createSqliteStorage } from '../../src/platform/sqlite/sqlite-storage';
import { countUnsentRecords } from '../../src/sync/records/unsent-records';
import { createSqlJsDriverFactory } from '../sql-js-driver';
import { listByCollection, listRecords } from '../sync/list-records';
import { syncOnce } from '../sync/sync-once';
import { createTestEnvironment } from '../test-environment';
import { createRandom } from './create-random';
import { createJournal, formatTypedText, recordChanges } from './journal';
import { addDraft, addReport, USER_ACTIONS } from './user-actions';

export class SimulatedFault extends Error {}

const hashFunction = async (text: string) => hash('sha256', text);

/** The app's real store, commands and sync, with a disk, a clock and a network that can fail. */
export async function createSimulatedDevice(name: string, seed: number, session: Session) {
  const random = createRandom(`${seed}/${name}`);
  const journal = createJournal();
  const databases = new Map();
  let timeMs = TEST_TIME_MS;
  let idCount = 0;
  let textCount = 0;
  let commitsUntilCrash = Infinity;

  // RxDB and the storage read the wall clock. This process runs nothing but this device.
  Date.now = () => timeMs;
  const environment = createTestEnvironment({
    getTime: () => timeMs++,
    createId: () => deriveId(seed, name, idCount++),
  });

  async function openDriver(databaseName: string) {
    const driver = await createSqlJsDriverFactory(databases)(databaseName);
    // sql.js emulates its file system in JavaScript, which is slow.
    await driver.execute('PRAGMA locking_mode = EXCLUSIVE');
    await driver.execute('PRAGMA journal_mode = MEMORY');
    const execute = (sql: string, params) =>
      sql === 'COMMIT' && commitsUntilCrash-- <= 0
        ? Promise.reject(new SimulatedFault('crash'))
        : driver.execute(sql, params);
    return { ...driver, execute };
  }

  async function startApp() {
    commitsUntilCrash = Infinity;
    const options = {
      name,
      storage: createSqliteStorage(openDriver),
      multiInstance: false,
      hashFunction,
    };
    const openedStore = await openStore(options, environment);
    await resumeReconciliation(openedStore);
    return openedStore;
  }

  let store = await startApp();
  const listAllRecords = () => listByCollection((collection) => listRecords(store, collection));
  const getUser = () => ({ ...random, store, typeText: () => formatTypedText(name, textCount++) });

  async function doRandomWork() {
    const before = await listAllRecords();
    const listTargets = ({ collection, isApplicable = () => true }) =>
      before[collection].filter((record) => !record.deleted && isApplicable(record));
    const actions = USER_ACTIONS.filter((action) => listTargets(action).length > 0);
    const action = random.pickItem(actions.flatMap((item) => Array(item.weight).fill(item)));
    const target = random.pickItem(listTargets(action));
    try {
      await action.run(getUser(), target);
      return `${action.name} ${target.id}`;
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      return `${action.name} was refused`;
    } finally {
      recordChanges(journal, before, await listAllRecords());
    }
  }

  async function sendUnreliably(url, init) {
    const outcome = random.drawInteger(12);
    if (outcome === 0) throw new SimulatedFault('lost request');
    const response = await fetch(url, init);
    if (outcome === 1) await doRandomWork();
    if (outcome !== 2) return response;
    await response.arrayBuffer();
    throw new SimulatedFault('lost response');
  }

  function syncThrough(sendRequest: typeof fetch) {
    return syncOnce(
      store,
      createSyncTransport(createHttpClient({ ...session, fetch: sendRequest })),
    );
  }

  function describeFault(error) {
    const fault = error.cause ?? error;
    if (fault instanceof SimulatedFault) return fault.message;
    throw error;
  }

  async function restartApp() {
    await store.close();
    store = await startApp();
  }

  async function crashDuring(task: () => Promise<unknown>, maxCommitCount: number) {
    commitsUntilCrash = random.drawInteger(maxCommitCount);
    const outcome = await task().catch(describeFault);
    await restartApp();
    return outcome;
  }

  return {
    doRandomWork,
    restartApp,
    syncReliably: () => syncThrough(fetch),
    syncUnreliably: () => syncThrough(sendUnreliably).catch(describeFault),
    crashDuringSync: () => crashDuring(() => syncThrough(fetch), 20),
    crashDuringWork: () => crashDuring(doRandomWork, 4),
    setClock(newTimeMs: number) {
      timeMs = newTimeMs;
    },
    /** Creates few records, so that the devices often work on the same one. */
    async createFirm() {
      await createCompany(store, buildCompanyFields());
      await store.insert('customers', buildCustomerFields());
      const customer = await store.insert('customers', buildCustomerFields());
      await addReport(
        getUser(),
        await store.insert('projects', buildProjectFields({ customerId: customer.id })),
      );
      await addDraft(getUser(), customer, 'invoice');
      for (const kind of ['quote', 'invoice'])
        await issueDocument(store, (await addDraft(getUser(), customer, kind)).id);
    },
    /** Returns the final state, and frees the device. */
    async shutDown() {
      const [records, notices, unsentCount] = await Promise.all([
        listAllRecords(),
        listNotices(store),
        countUnsentRecords(store),
      ]);
      await store.close();
      databases.forEach((database) => database.close());
      return { records, notices, unsentCount, journal };
    },
  };
}
