import { COMPANY_ID, type CompanyFields } from '@craftsman/domain/records/company';
import {
  buildCompanyFields,
  buildCustomerFields,
  buildProjectFields,
} from '@craftsman/domain/test/record-builders';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { openStore } from '../../apps/app/src/data/store/open-store';
import type { Store } from '../../apps/app/src/data/store/store';
import { queryRows } from '../../apps/app/src/data/store/table-access';
import { createTestEnvironment } from '../../apps/app/test/test-environment';

const STORE_NAME = 'craftsman';
const ROWS_PER_TRANSFER = 5_000;

/** `json` is an array of rows, or of `[key, base64]` pairs for the object store `blobs`. */
function writeToIndexedDb(page: Page, databaseName: string, objectStoreName: string, json: string) {
  return page.evaluate(
    (args) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(args.databaseName);
        request.onsuccess = () => {
          const transaction = request.result.transaction(args.objectStoreName, 'readwrite');
          const objectStore = transaction.objectStore(args.objectStoreName);
          for (const item of JSON.parse(args.json)) {
            if (!Array.isArray(item)) objectStore.put(item);
            else
              objectStore.put(
                new Blob([Uint8Array.from(atob(item[1]), (character) => character.charCodeAt(0))]),
                item[0],
              );
          }
          transaction.oncomplete = () => resolve(request.result.close());
          transaction.onerror = () => reject(transaction.error);
        };
      }),
    { databaseName, objectStoreName, json },
  );
}

/** Ends on the app's origin. The app is started only if it has yet to create its database. */
async function prepareDatabase(page: Page) {
  await page.goto('/manifest.json');
  if ((await page.evaluate(() => indexedDB.databases())).length > 0) return;
  await page.goto('/onboarding');
  await page.getByRole('heading').waitFor();
}

async function copyStoreToBrowser(store: Store, page: Page) {
  for (const table of Object.values(store.database.collections)) {
    const rows = await queryRows(table, { field: 'id', bounds: { $gte: '' } });
    for (let offset = 0; offset < rows.length; offset += ROWS_PER_TRANSFER) {
      // The Dexie storage stores indexed booleans as strings.
      const batch = rows
        .slice(offset, offset + ROWS_PER_TRANSFER)
        .map((row) => ({ ...row, _deleted: '0' }));
      await writeToIndexedDb(
        page,
        `rxdb-dexie-${STORE_NAME}--0--${table.name}`,
        'docs',
        JSON.stringify(batch),
      );
    }
  }
  for await (const files of store.scan('files', 50)) {
    const contents = await Promise.all(
      files.map(async ({ id }) => ({ id, bytes: await store.blobs.read(id) })),
    );
    const pairs = contents.flatMap(({ id, bytes }) =>
      bytes ? [[id, Buffer.from(bytes).toString('base64')]] : [],
    );
    await writeToIndexedDb(page, `${STORE_NAME}-blobs`, 'blobs', JSON.stringify(pairs));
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
    const [value] = await Promise.all([populateStore(store), prepareDatabase(page)]);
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
