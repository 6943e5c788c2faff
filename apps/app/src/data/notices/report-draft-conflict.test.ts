import { expect, it } from 'vitest';
import { openSeededStore } from '../../../test/open-test-store';
import { listNotices } from './notices';
import { reportDraftConflict } from './report-draft-conflict';

async function listNoticesAfter(laterChanges) {
  const { store, customer } = await openSeededStore();
  const draft = { notes: 'Unsaved', stamps: customer.stamps };
  const changedCustomer = await store.update('customers', customer.id, laterChanges);
  await reportDraftConflict(store, 'customers', changedCustomer, draft);
  return listNotices(store);
}

it('keeps a later value that the draft overwrites', async () => {
  expect(await listNoticesAfter({ notes: 'Synced' })).toMatchObject([
    { groups: ['notes'], lost: { notes: 'Synced' } },
  ]);
});

it('reports nothing if the later change is in another group', async () => {
  expect(await listNoticesAfter({ phone: '031' })).toEqual([]);
});
