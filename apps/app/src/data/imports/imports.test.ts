import { buildProjectFields } from '@craftsman/domain/test/record-builders';
import { describe, expect, it } from 'vitest';
import { ignoreProgress, importIntoStore } from '../../../test/import-into-store';
import { openSeededStore } from '../../../test/open-test-store';
import { undoImport } from './undo-import';

const CUSTOMERS =
  'Name;Strasse;PLZ;Telefon\nUrs Frei;Seeweg 1;8000;\nRegula Müller;Lindenweg 5b;3600;079 1';
const listCustomers = (store) => store.list('customers', 'byName');

describe('importing', () => {
  it('creates new customers and updates known ones', async () => {
    const { store, customer } = await openSeededStore();
    await importIntoStore(store, 'customers', CUSTOMERS);
    expect(await listCustomers(store)).toMatchObject([
      { id: customer.id, phone: '079 1', town: 'Thun' },
      { name: 'Urs Frei' },
    ]);
  });

  it('changes nothing the second time', async () => {
    const { store } = await openSeededStore();
    await importIntoStore(store, 'customers', CUSTOMERS);
    expect(await importIntoStore(store, 'customers', CUSTOMERS)).toMatchObject({
      created: [],
      updated: [],
    });
  });

  it('treats a namesake at another address as a new customer', async () => {
    const { store } = await openSeededStore();
    await importIntoStore(store, 'customers', 'Name;Ort\nRegula Müller;Chur');
    expect(await listCustomers(store)).toHaveLength(2);
  });

  it('recognises a customer who has moved by the e-mail address', async () => {
    const { store, customer } = await openSeededStore();
    await store.update('customers', customer.id, { email: 'r@example.ch' });
    await importIntoStore(
      store,
      'customers',
      'Name;Adresse;Mail\nRegula Müller;Im Hof, 7000 Chur;r@example.ch',
    );
    expect(await listCustomers(store)).toMatchObject([
      { street: 'Im Hof', houseNo: '', town: 'Chur' },
    ]);
  });

  it('keeps typed notes', async () => {
    const { store, customer } = await openSeededStore();
    await store.update('customers', customer.id, { notes: 'Hund' });
    await importIntoStore(store, 'customers', 'Name;Notizen\nRegula Müller;Code 12');
    expect(await listCustomers(store)).toMatchObject([{ notes: 'Hund\nCode 12' }]);
  });

  it('imports a repeated row once', async () => {
    const { store } = await openSeededStore();
    const { rejected } = await importIntoStore(store, 'catalogue', 'Name;Preis\nGips;5\nGips;5.00');
    expect(rejected).toMatchObject([
      { rowNumber: 3, problems: [{ code: 'duplicateRow', params: { row: 2 } }] },
    ]);
  });

  it('matches items by article number before name', async () => {
    const { store } = await openSeededStore();
    await importIntoStore(store, 'catalogue', 'Art.-Nr.;Name;Preis\n1;Gips;5');
    const plan = await importIntoStore(
      store,
      'catalogue',
      'Art.-Nr.;Name;Preis\n2;Gips;5\n1;Weissgips;6',
    );
    expect(plan).toMatchObject({
      created: [{ rowNumber: 2 }],
      updated: [{ changes: { name: 'Weissgips', unitPrice: '6' } }],
    });
  });
});

describe('undoing', () => {
  it('deletes new records and restores changed values', async () => {
    const { store, customer } = await openSeededStore();
    await importIntoStore(store, 'customers', CUSTOMERS);
    await undoImport(store, ignoreProgress);
    expect(await listCustomers(store)).toMatchObject([{ id: customer.id, phone: '' }]);
  });

  it.each([
    ['edited', (store, id) => store.update('customers', id, { notes: 'Hund' })],
    ['used', (store, customerId) => store.insert('projects', buildProjectFields({ customerId }))],
  ])('keeps a customer who has been %s since', async (_, changeStore) => {
    const { store } = await openSeededStore();
    await importIntoStore(store, 'customers', CUSTOMERS);
    const [, { id }] = await listCustomers(store);
    await changeStore(store, id);
    expect(await undoImport(store, ignoreProgress)).toEqual({ keptCount: 1 });
    expect(await store.get('customers', id)).toMatchObject({ deleted: false });
  });

  it('allows the same import again', async () => {
    const { store } = await openSeededStore();
    await importIntoStore(store, 'customers', CUSTOMERS);
    await undoImport(store, ignoreProgress);
    await importIntoStore(store, 'customers', CUSTOMERS);
    expect(await listCustomers(store)).toHaveLength(2);
  });
});
