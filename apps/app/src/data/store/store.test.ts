import { COMPANY_ID } from '@craftsman/domain/records/company';
import {
  buildCustomerFields,
  buildProjectFields,
  buildRecord,
} from '@craftsman/domain/test/record-builders';
import { describe, expect, it, vi } from 'vitest';
import { openSeededStore, openTestStore } from '../../../test/open-test-store';
import { createSqlJsDriverFactory } from '../../../test/sql-js-driver';
import { observeQuery } from './observe-query';

async function insertCustomers(store, names) {
  const records = new Map(
    names
      .map((name) => buildRecord('customers', buildCustomerFields({ name })))
      .map((record) => [record.id, record]),
  );
  await store.modifyMany('customers', [...records.keys()], (current, id) => records.get(id));
}

const createNames = (count) => Array.from({ length: count }, (_, index) => `Kunde ${index}`);
const getNames = (records) => records.map((record) => record.name);

describe('writing', () => {
  it('returns the existing record when an id is inserted twice', async () => {
    const { store, customer } = await openSeededStore();
    const repeated = await store.insert(
      'customers',
      buildCustomerFields({ name: 'Other' }),
      customer.id,
    );
    expect(repeated).toEqual(customer);
  });

  it('keeps both of two concurrent updates', async () => {
    const { store, customer } = await openSeededStore();
    await Promise.all([
      store.update('customers', customer.id, { phone: '031' }),
      store.update('customers', customer.id, { email: 'a@b.ch' }),
    ]);
    expect(await store.get('customers', customer.id)).toMatchObject({
      phone: '031',
      email: 'a@b.ch',
    });
  });

  it('rejects an invalid record', async () => {
    const store = await openTestStore();
    await expect(
      store.insert('customers', buildCustomerFields({ country: 'Schweiz' })),
    ).rejects.toMatchObject({ problems: [{ code: 'invalidRecord', field: 'country' }] });
  });

  it('stores NUL and an unpaired surrogate unchanged', async () => {
    const store = await openTestStore();
    const { id } = await store.insert('customers', buildCustomerFields({ name: 'a\u0000b\ud83d' }));
    expect((await store.get('customers', id)).name).toBe('a\u0000b\ud83d');
  });

  it('keeps more than 500 records across a restart', async () => {
    const openDriver = createSqlJsDriverFactory();
    const store = await openTestStore({ openDriver });
    await insertCustomers(store, createNames(1200));
    await store.close();
    const reopenedStore = await openTestStore({ openDriver });
    expect(await reopenedStore.count('customers', 'byName')).toBe(1200);
  });
});

describe('list', () => {
  it('sorts by the folded key', async () => {
    const store = await openTestStore();
    await insertCustomers(store, ['Zaugg', 'Äbi', 'amrein', '🙂']);
    expect(getNames(await store.list('customers', 'byName'))).toEqual([
      'Äbi',
      'amrein',
      'Zaugg',
      '🙂',
    ]);
  });

  it('returns the newest record first for an inverted key part', async () => {
    const { store, customer } = await openSeededStore();
    const newest = await store.insert('projects', buildProjectFields({ customerId: customer.id }));
    expect(await store.list('projects', 'byCustomer', { prefix: [customer.id], limit: 1 })).toEqual(
      [newest],
    );
  });

  it('excludes deleted records', async () => {
    const { store, customer } = await openSeededStore();
    await store.update('customers', customer.id, { deleted: true });
    expect(await store.list('customers', 'byName')).toEqual([]);
  });

  it('separates collections that share a table', async () => {
    const { store } = await openSeededStore();
    expect([
      await store.count('workers', 'byName'),
      await store.get('workers', COMPANY_ID),
    ]).toEqual([0, undefined]);
  });
});

describe('search', () => {
  it('ignores case and accents', async () => {
    const { store, customer } = await openSeededStore();
    expect(await store.search('customers', 'MULLER', { limit: 5 })).toEqual([customer]);
  });

  it('combines words from a record and from its parent', async () => {
    const { store, project } = await openSeededStore();
    await store.insert('projects', buildProjectFields());
    expect(await store.search('projects', 'müller wohnung', { limit: 5 })).toEqual([project]);
  });

  it('reflects a change made after the snapshot was stored', async () => {
    const openDriver = createSqlJsDriverFactory();
    const store = await openTestStore({ openDriver });
    await insertCustomers(store, createNames(600));
    const [customer] = await store.search('customers', 'kunde 599', { limit: 5 });
    await store.update('customers', customer.id, { name: 'Renamed' });
    await store.close();
    const reopenedStore = await openTestStore({ openDriver });
    expect(getNames(await reopenedStore.search('customers', 'renam', { limit: 5 }))).toEqual([
      'Renamed',
    ]);
  });
});

describe('scan', () => {
  it('returns every record in pages', async () => {
    const store = await openTestStore();
    await insertCustomers(store, createNames(25));
    const pageSizes = [];
    for await (const page of store.scan('customers', 10)) pageSizes.push(page.length);
    expect(pageSizes).toEqual([10, 10, 5]);
  });
});

describe('local state', () => {
  it('lists the values under a key prefix', async () => {
    const store = await openTestStore();
    await Promise.all([
      store.setLocal('a/2', 2),
      store.setLocal('a/1', 1),
      store.setLocal('b/1', 3),
    ]);
    expect(await store.listLocal('a/')).toEqual([1, 2]);
  });

  it('can set a key again after removing it', async () => {
    const store = await openTestStore();
    await store.setLocal('key', 1);
    await store.removeLocal('key');
    await store.setLocal('key', 2);
    expect(await store.getLocal('key')).toBe(2);
  });
});

describe('observeQuery', () => {
  it('runs again only for changes to what the query read', async () => {
    const { store, customer, project } = await openSeededStore();
    const names = [];
    const unsubscribe = observeQuery(store, (reader) => reader.get('customers', customer.id), {
      onValue: (record) => names.push(record.name),
      onError: expect.unreachable,
    });
    await store.update('projects', project.id, { title: 'Fassade' });
    await store.update('customers', customer.id, { name: 'Renamed' });
    await vi.waitFor(() => expect(names).toEqual(['Regula Müller', 'Renamed']));
    unsubscribe();
  });
});
