import { buildCustomerFields } from '@craftsman/domain/test/record-builders';
import { expect, test } from 'vitest';
import { openTestStore } from '../../../test/open-test-store';
import { readSnapshot, writeSnapshot } from './search-snapshot';
import { getRows, modifyRows } from './table-access';

function buildSnapshot(lwt, entryCount) {
  return {
    checkpoint: { lwt },
    lines: Array.from({ length: entryCount }, (_, index) => String(index)),
  };
}

test.each([0, 1_999, 2_000, 4_001])(
  'a snapshot of %i entries replaces a longer one',
  async (entryCount) => {
    const { database } = await openTestStore();
    await writeSnapshot(database, 'customers', buildSnapshot(1, 6_100));
    await writeSnapshot(database, 'customers', buildSnapshot(2, entryCount));
    expect(await readSnapshot(database, 'customers')).toEqual(buildSnapshot(2, entryCount));
  },
);

test('pages of two snapshots are not combined', async () => {
  const store = await openTestStore();
  await writeSnapshot(store.database, 'customers', buildSnapshot(1, 2_100));
  const [oldLastPage] = await getRows(store.database.local, ['searchIndex/customers/1']);
  await writeSnapshot(store.database, 'customers', buildSnapshot(2, 2_200));
  await modifyRows(store.database.local, [oldLastPage.id], () => oldLastPage);
  expect(await readSnapshot(store.database, 'customers')).toBeNull();
});

test('preparing a search stores the entries of a large collection', async () => {
  const store = await openTestStore();
  for (let index = 0; index < 200; index += 1)
    await store.insert('customers', buildCustomerFields());
  await store.prepareSearch('customers');
  expect((await readSnapshot(store.database, 'customers')).lines).toHaveLength(200);
});
