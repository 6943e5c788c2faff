import { buildCustomerFields, buildRecord } from '@craftsman/domain/test/record-builders';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openTestStore } from '../../../test/open-test-store';
import { createSqlJsDriverFactory } from '../../../test/sql-js-driver';

const reduce = vi.fn((customers) => customers.map((customer) => customer.name));
const NAMES = { name: 'names', collection: 'customers', index: 'byName', reduce };
const RANGES = [
  { from: 'a', to: 'a' },
  { from: 'b', to: 'b' },
];

let openDriver;
let store;
let anna;

const insertCustomer = (name) => store.insert('customers', buildCustomerFields({ name }));
const loadNames = () => store.aggregate(NAMES, RANGES);

beforeEach(async () => {
  openDriver = createSqlJsDriverFactory();
  store = await openTestStore({ openDriver });
  anna = await insertCustomer('Anna');
  await insertCustomer('Beat');
  await loadNames();
  reduce.mockClear();
});

afterEach(() => vi.restoreAllMocks());

test('only a range with a changed record is reduced again', async () => {
  await insertCustomer('Bruno');
  expect(await loadNames()).toEqual([['Anna'], ['Beat', 'Bruno']]);
  expect(reduce).toHaveBeenCalledOnce();
});

test('cached values outlast a restart', async () => {
  await store.close();
  store = await openTestStore({ openDriver });
  expect(await loadNames()).toEqual([['Anna'], ['Beat']]);
  expect(reduce).not.toHaveBeenCalled();
});

test.each([
  [{ name: 'Berta' }, [[], ['Beat', 'Berta']]],
  [{ name: 'Zoé' }, [[], ['Beat']]],
  [{ deleted: true }, [[], ['Beat']]],
])('a record leaves its range after the change %j', async (changes, expected) => {
  await store.update('customers', anna.id, changes);
  expect(await loadNames()).toEqual(expected);
});

test('a change is found without its event, as after a write by another tab', async () => {
  await store.update('customers', anna.id, { name: 'Alma' });
  await store.close();
  store = await openTestStore({ openDriver });
  expect(await loadNames()).toEqual([['Alma'], ['Beat']]);
});

test('a change is found after the clock was set back', async () => {
  vi.spyOn(Date, 'now').mockReturnValue(1_000);
  await insertCustomer('Alma');
  expect(await loadNames()).toEqual([['Alma', 'Anna'], ['Beat']]);
});

test('reading one range does not hide a change from another', async () => {
  await insertCustomer('Alma');
  await store.aggregate(NAMES, RANGES.slice(1));
  expect(await loadNames()).toEqual([['Alma', 'Anna'], ['Beat']]);
});

test('a change is found behind more changes than are checked', async () => {
  const ids = Array.from({ length: 501 }, () => store.createId());
  await store.modifyMany('customers', ids, (_, id) =>
    buildRecord('customers', buildCustomerFields({ name: 'Zoé' }), id),
  );
  await insertCustomer('Alma');
  expect(await loadNames()).toEqual([['Alma', 'Anna'], ['Beat']]);
});
