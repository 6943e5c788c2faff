import { expect, it } from 'vitest';
import { buildCustomerFields } from '@craftsman/domain/test/record-builders';
import { expectToMatchMemoryStorage } from '../../../test/compare-storages';
import { openTestStore } from '../../../test/open-test-store';
import { createSqlJsDriverFactory } from '../../../test/sql-js-driver';
import { createSqliteStorage } from './sqlite-storage';

it('matches the memory storage under random operations', async () => {
  await expectToMatchMemoryStorage(() => createSqliteStorage(createSqlJsDriverFactory()));
});

it('serves a sorted range from an index, without a sort step', async () => {
  const openDriver = createSqlJsDriverFactory();
  const driver = await openDriver('test');
  const statements = [];
  const execute = (sql, params) => {
    statements.push({ sql, params });
    return driver.execute(sql, params);
  };
  const store = await openTestStore({ openDriver: async () => ({ ...driver, execute }) });

  await store.list('projects', 'byStage', { prefix: ['open'], limit: 10 });

  const { sql, params } = statements.at(-1);
  const plan = await driver.execute(`EXPLAIN QUERY PLAN ${sql}`, params);
  expect(plan.map((step) => step.detail)).toEqual([
    expect.stringMatching(/^SEARCH .* USING INDEX .*projects_byStage/),
  ]);
});

it('accepts writes again after the disk was full', async () => {
  const databases = new Map();
  const store = await openTestStore({ openDriver: createSqlJsDriverFactory(databases) });
  const fields = buildCustomerFields({ notes: 'x'.repeat(40_000) });
  databases.get('test').run('PRAGMA max_page_count = 1');
  await expect(store.insert('customers', fields)).rejects.toThrow('disk is full');

  databases.get('test').run('PRAGMA max_page_count = 10000');
  await store.insert('customers', fields);

  expect(await store.count('customers', 'byName')).toBe(1);
});
