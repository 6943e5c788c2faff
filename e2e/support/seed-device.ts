import { COMPANY_ID, type CompanyFields } from '@craftsman/domain/records/company';
import {
  buildCompanyFields,
  buildCustomerFields,
  buildProjectFields,
} from '@craftsman/domain/test/record-builders';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { DexieStorageInternals } from 'rxdb/plugins/core';
import { getDexieStoreSchema } from 'rxdb/plugins/storage-dexie';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import type { Table } from '../../apps/app/src/data/store/database';
import { openStore } from '../../apps/app/src/data/store/open-store';
import type { Store } from '../../apps/app/src/data/store/store';
import { queryRows } from '../../apps/app/src/data/store/table-access';
import { createTestEnvironment } from '../../apps/app/test/test-environment';
import { SEED_PATH } from './actions';

/** Defined in the page by the script at `DEXIE_SCRIPT_PATH`. */
declare const Dexie: new (name: string) => Awaited<DexieStorageInternals>['dexieDb'];

const STORE_NAME = 'craftsman';
const ROWS_PER_TRANSFER = 5_000;
const DEXIE_SCRIPT_PATH = createRequire(import.meta.resolve('rxdb')).resolve('dexie');

/** Creates the table as RxDB's Dexie storage would, which saves a start of the app. */
async function copyTableToBrowser(table: Table, page: Page) {
  const rows = await queryRows(table, { field: 'id', bounds: { $gte: '' } });
  const databaseName = `rxdb-dexie-${STORE_NAME}--0--${table.name}`;
  const docs = getDexieStoreSchema(table.schema.jsonSchema);
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_TRANSFER) {
    await page.evaluate(
      async (args) => {
        const database = new Dexie(args.databaseName);
        database
          .version(1)
          .stores({ docs: args.docs, changes: '++sequence, id', attachments: 'id' });
        // The Dexie storage stores indexed booleans as strings.
        await database
          .table('docs')
          .bulkPut(JSON.parse(args.json).map((row: object) => ({ ...row, _deleted: '0' })));
        database.close();
      },
      { databaseName, docs, json: JSON.stringify(rows.slice(offset, offset + ROWS_PER_TRANSFER)) },
    );
  }
}

function copyFileToBrowser(fileId: string, bytes: Uint8Array, page: Page) {
  return page.evaluate(
    (args) =>
      new Promise((resolve, reject) => {
        const content = Uint8Array.from(atob(args.base64), (character) => character.charCodeAt(0));
        const request = indexedDB.open(args.databaseName, 1);
        request.onupgradeneeded = () => request.result.createObjectStore('blobs');
        request.onsuccess = () => {
          const transaction = request.result.transaction('blobs', 'readwrite');
          transaction
            .objectStore('blobs')
            .put(new Blob([content], { type: 'application/octet-stream' }), args.fileId);
          transaction.oncomplete = () => resolve(request.result.close());
          transaction.onerror = () => reject(transaction.error);
        };
      }),
    { databaseName: `${STORE_NAME}-blobs`, fileId, base64: Buffer.from(bytes).toString('base64') },
  );
}

async function copyStoreToBrowser(store: Store, page: Page) {
  await page.goto(SEED_PATH);
  await page.evaluate(await readFile(DEXIE_SCRIPT_PATH, 'utf8'));
  for (const table of Object.values(store.database.collections))
    await copyTableToBrowser(table, page);
  for await (const files of store.scan('files', 50)) {
    for (const { id } of files) {
      const bytes = await store.blobs.read(id);
      if (bytes) await copyFileToBrowser(id, bytes, page);
    }
  }
}

/**
 * Runs the app's own commands on a store in Node, and copies the result into the browser's
 * database. The production build therefore needs no test hook. Call `page.goto` afterwards.
 */
export async function seedDevice<Value>(
  page: Page,
  populateStore: (store: Store) => Promise<Value>,
) {
  const options = { name: randomUUID(), storage: getRxStorageMemory(), multiInstance: false };
  const store = await openStore(options, createTestEnvironment({ getTime: Date.now }));
  try {
    const value = await populateStore(store);
    await copyStoreToBrowser(store, page);
    return value;
  } finally {
    await store.database.remove();
  }
}

/** Inserts a company, the customer "Regula Müller" and her project "Wohnung streichen". */
export async function insertMinimalFirm(
  store: Store,
  companyOverrides: Partial<CompanyFields> = {},
) {
  const company = await store.insert('company', buildCompanyFields(companyOverrides), COMPANY_ID);
  const customer = await store.insert('customers', buildCustomerFields());
  const project = await store.insert('projects', buildProjectFields({ customerId: customer.id }));
  return { company, customer, project };
}
