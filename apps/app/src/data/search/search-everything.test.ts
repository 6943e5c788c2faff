import { createAppointmentDefaults } from '@craftsman/domain/agenda/appointment-form';
import { buildDocumentFields } from '@craftsman/domain/test/document-builders';
import {
  buildCustomerFields,
  buildLine,
  buildProjectFields,
} from '@craftsman/domain/test/record-builders';
import { buildReportFields } from '@craftsman/domain/test/site-builders';
import { describe, expect, it } from 'vitest';
import { openSeededStore } from '../../../test/open-test-store';
import { searchEverything } from './search-everything';

async function findIds(store, query) {
  const groups = await searchEverything(store, query);
  return groups.flatMap((group) => group.hits.map((hit) => hit.record.id));
}

it('finds a customer together with her projects', async () => {
  const { store, customer, project } = await openSeededStore();
  expect(await findIds(store, 'MULLER')).toEqual([customer.id, project.id]);
});

it.each(['r-2027-0042', 'R-2027-0041', "1'234.50", '21 00000 00003 13947', 'täfer'])(
  'finds a document by %j',
  async (query) => {
    const { store } = await openSeededStore();
    const invoice = await store.insert('documents', {
      ...buildDocumentFields({ lines: [buildLine({ description: 'Täfer lasieren' })] }),
      number: 'R-2027-0042',
      previousNumbers: ['R-2027-0041'],
      total: '1234.50',
      reference: '210000000003139471430009017',
    });
    expect(await findIds(store, query)).toEqual([invoice.id]);
  },
);

it('follows a change made after the first search', async () => {
  const { store, project } = await openSeededStore();
  await findIds(store, 'alpweg');
  await store.update('projects', project.id, { siteAddress: 'Alpweg 3' });
  expect(await findIds(store, 'alpweg')).toEqual([project.id]);
});

it('reports that a group has more hits than its limit', async () => {
  const { store } = await openSeededStore();
  await store.insert('customers', buildCustomerFields());
  const [customers] = await searchEverything(store, 'regula', { customers: 1 });
  expect(customers).toMatchObject({ hits: [{ collection: 'customers' }], hasMore: true });
});

describe.each([
  [
    'workReports',
    (projectId) => buildReportFields({ projectId, description: 'Schimmel entfernt' }),
  ],
  ['appointments', () => ({ ...createAppointmentDefaults('2027-01-08T08:00'), notes: 'Schimmel' })],
])('%s', (collection, buildFields) => {
  async function searchWithLimits(limits) {
    const { store, project } = await openSeededStore();
    await store.insert(collection, buildFields(project.id));
    const groups = await searchEverything(store, 'schimmel', limits);
    return groups.find((group) => group.collection === collection);
  }

  it('are offered without being searched', async () => {
    expect(await searchWithLimits({})).toMatchObject({ hits: [], hasMore: true });
  });

  it('are searched on request', async () => {
    expect((await searchWithLimits({ [collection]: 20 })).hits).toHaveLength(1);
  });
});

describe('ordering by column', () => {
  const listSorted = (store, collection, column, locale = 'de') =>
    store.search(collection, '', { limit: 10, order: { column, descending: false, locale } });

  it.each([
    ['de', 'Öhman'],
    ['sv', 'Regula Müller'],
  ])('follows the collation of %s', async (locale, firstName) => {
    const { store } = await openSeededStore();
    await listSorted(store, 'customers', 'name', locale);
    await store.insert('customers', buildCustomerFields({ name: 'Öhman' }));
    expect((await listSorted(store, 'customers', 'name', locale))[0].name).toBe(firstName);
  });

  it('follows the renaming of a customer', async () => {
    const { store } = await openSeededStore();
    const customer = await store.insert('customers', buildCustomerFields({ name: 'Zeller' }));
    const project = await store.insert('projects', buildProjectFields({ customerId: customer.id }));
    await listSorted(store, 'projects', 'customer.name');
    await store.update('customers', customer.id, { name: 'Aebi' });
    expect((await listSorted(store, 'projects', 'customer.name'))[0].id).toBe(project.id);
  });
});

it('finds the same records while a query is typed as for the query alone', async () => {
  const { store } = await openSeededStore();
  const invoice = await store.insert('documents', {
    ...buildDocumentFields(),
    reference: '210000000003139471430009017',
  });
  // A short number must start a number, so it finds less than the longer one that contains it.
  expect(await findIds(store, '3947')).toEqual([]);
  expect(await findIds(store, '39471')).toEqual([invoice.id]);
});

it('finds more again after a character is deleted', async () => {
  const { store, customer, project } = await openSeededStore();
  await findIds(store, 'mullerx');
  expect(await findIds(store, 'muller')).toEqual([customer.id, project.id]);
});

it('follows a change of the customer in a search that has found no project', async () => {
  const { store, customer, project } = await openSeededStore();
  await findIds(store, 'zbind');
  await store.update('customers', customer.id, { name: 'Regula Zbinden' });
  expect(await findIds(store, 'zbinden')).toEqual([customer.id, project.id]);
});
