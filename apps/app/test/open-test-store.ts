import { COMPANY_ID } from '@craftsman/domain/records/company';
import {
  buildCompanyFields,
  buildCustomerFields,
  buildProjectFields,
} from '@craftsman/domain/test/record-builders';
import { onTestFinished } from 'vitest';
import { openStore } from '../src/data/store/open-store';
import { createSqliteStorage } from '../src/platform/sqlite/sqlite-storage';
import { createSqlJsDriverFactory } from './sql-js-driver';
import { createTestEnvironment } from './test-environment';

/** Opens an empty store on the phone's SQLite storage, and closes it after the test. */
export async function openTestStore({
  openDriver = createSqlJsDriverFactory(),
  ...environment
} = {}) {
  const options = { name: 'test', storage: createSqliteStorage(openDriver), multiInstance: false };
  const store = await openStore(options, createTestEnvironment(environment));
  onTestFinished(() => store.close());
  return store;
}

/** Opens a store with a company, one customer and one project. */
export async function openSeededStore(companyOverrides = {}, environment = {}) {
  const store = await openTestStore(environment);
  const company = await store.insert('company', buildCompanyFields(companyOverrides), COMPANY_ID);
  const customer = await store.insert('customers', buildCustomerFields());
  const project = await store.insert('projects', buildProjectFields({ customerId: customer.id }));
  return { store, company, customer, project };
}
