import { buildWallWithWindows, WALL_PAINT } from '@craftsman/domain/test/take-off-builders';
import { expect, it } from 'vitest';
import { openSeededStore } from '../../../test/open-test-store';
import { deleteRecord } from '../store/record-commands';
import { convertTakeOffToQuote } from './convert-take-off-to-quote';
import { createTakeOff } from './take-offs';

async function openStoreWithTakeOff() {
  const { store, project } = await openSeededStore();
  const item = await store.insert('catalogItems', WALL_PAINT);
  const { id } = await createTakeOff(store, project.id);
  await store.update('takeOffs', id, buildWallWithWindows({ catalogItemId: item.id }).content);
  return { store, project, item, convertTakeOff: () => convertTakeOffToQuote(store, id) };
}

it("creates a draft quote for the project's customer", async () => {
  const { project, convertTakeOff } = await openStoreWithTakeOff();
  expect(await convertTakeOff()).toMatchObject({
    kind: 'quote',
    status: 'draft',
    customerId: project.customerId,
    subtotal: '233.10',
  });
});

it('returns the same quote if nothing has changed', async () => {
  const { convertTakeOff } = await openStoreWithTakeOff();
  expect((await convertTakeOff()).id).toBe((await convertTakeOff()).id);
});

it('creates a new quote after a price has changed', async () => {
  const { store, item, convertTakeOff } = await openStoreWithTakeOff();
  await convertTakeOff();
  await store.update('catalogItems', item.id, { unitPrice: '20' });
  expect((await convertTakeOff()).subtotal).toBe('252.00');
});

it('creates a new quote after the first was deleted', async () => {
  const { store, convertTakeOff } = await openStoreWithTakeOff();
  await deleteRecord(store, 'documents', (await convertTakeOff()).id);
  expect((await convertTakeOff()).deleted).toBe(false);
});

it('keeps the price of a deleted catalogue item', async () => {
  const { store, item, convertTakeOff } = await openStoreWithTakeOff();
  await deleteRecord(store, 'catalogItems', item.id);
  expect((await convertTakeOff()).subtotal).toBe('233.10');
});
