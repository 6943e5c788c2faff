import { buildCustomerFields } from '@craftsman/domain/test/record-builders';
import { expect, test } from 'vitest';
import { openTestStore } from '../../../test/open-test-store';
import { readSnapshot, writeSnapshot } from './search-snapshot';

function buildSnapshot(lwt, entryCount) {
  return { checkpoint: { lwt }, entries: Array.from({ length: entryCount }, (_, index) => index) };
}

test.each([0, 499, 500, 1_001])(
  'a snapshot of %i entries replaces a longer one',
  async (entryCount) => {
    const { database } = await openTestStore();
    await writeSnapshot(database, 'customers', buildSnapshot(1, 1_600));
    await writeSnapshot(database, 'customers', buildSnapshot(2, entryCount));
    expect(await readSnapshot(database, 'customers')).toEqual(buildSnapshot(2, entryCount));
  },
);

test('pages of two snapshots are not combined', async () => {
  const store = await openTestStore();
  await writeSnapshot(store.database, 'customers', buildSnapshot(1, 600));
  const oldLastPage = await store.getLocal('searchIndex/customers/1');
  await writeSnapshot(store.database, 'customers', buildSnapshot(2, 700));
  await store.setLocal('searchIndex/customers/1', oldLastPage);
  expect(await readSnapshot(store.database, 'customers')).toBeNull();
});

test('preparing a search stores the entries of a large collection', async () => {
  const store = await openTestStore();
  for (let index = 0; index < 200; index += 1)
    await store.insert('customers', buildCustomerFields());
  await store.prepareSearch('customers');
  expect((await readSnapshot(store.database, 'customers')).entries).toHaveLength(200);
});
