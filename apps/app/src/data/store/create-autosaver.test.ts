import { buildReportFields, buildTimeEntry } from '@craftsman/domain/test/site-builders';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openSeededStore } from '../../../test/open-test-store';
import { createAutosaver } from './create-autosaver';

async function createFixture({ draft = {}, saveError } = {}) {
  const { store, customer } = await openSeededStore();
  const storage = { draft };
  const overwrites = [];
  const autosaver = createAutosaver(customer, {
    saveEdit: (edit) =>
      saveError ? Promise.reject(saveError) : store.update('customers', customer.id, edit),
    onOverwrite: (overwrite) => overwrites.push(overwrite),
    readDraft: () => storage.draft,
    writeDraft: (changes) => (storage.draft = changes),
  });
  return { store, customer, storage, autosaver, overwrites };
}

it('applies an edit to a version that was stored after the edit was made', async () => {
  const { store, customer, autosaver } = await createFixture();
  autosaver.editRecord((record) => ({ notes: `${record.notes}B` }));
  await store.update('customers', customer.id, { notes: 'A' });
  await autosaver.flushEdits();
  expect((await store.get('customers', customer.id)).notes).toBe('AB');
});

it('ignores a query result that a save has superseded', async () => {
  const { customer, autosaver } = await createFixture();
  autosaver.editRecord({ notes: 'Saved' });
  await autosaver.flushEdits();
  autosaver.setStoredRecord(customer);
  expect(autosaver.getState().record.notes).toBe('Saved');
});

it('keeps the edit as a draft when the disk is full', async () => {
  const { storage, autosaver } = await createFixture({
    saveError: new DOMException('', 'QuotaExceededError'),
  });
  autosaver.editRecord({ notes: 'Unsaved' });
  await autosaver.flushEdits();
  expect([autosaver.getState().saveProblems, storage.draft]).toEqual([
    [{ code: 'storageFull' }],
    { notes: 'Unsaved', stamps: {} },
  ]);
});

it('saves a draft that was left by a reload', async () => {
  const { store, customer, autosaver } = await createFixture({ draft: { notes: 'Restored' } });
  await autosaver.flushEdits();
  expect((await store.get('customers', customer.id)).notes).toBe('Restored');
});

it('a draft that was left by a crash keeps the entries that have synced since', async () => {
  const { store, project } = await openSeededStore();
  const {
    id,
    stamps,
    timeEntries: [entry],
  } = await store.insert('workReports', buildReportFields({ projectId: project.id }));
  const syncedEntry = buildTimeEntry({ worker: 'Ana', position: 2 });
  const report = await store.update('workReports', id, { timeEntries: [entry, syncedEntry] });

  await createAutosaver(report, {
    saveEdit: (edit) => store.update('workReports', id, edit),
    readDraft: () => ({ timeEntries: [{ ...entry, hours: '8' }], stamps }),
    writeDraft: () => undefined,
  }).flushEdits();

  expect((await store.get('workReports', id)).timeEntries).toMatchObject([
    { hours: '8' },
    { worker: 'Ana' },
  ]);
});

it('saves continuous typing once, at the pause', async () => {
  const { customer } = await openSeededStore();
  const saveEdit = vi.fn(async (edit) => ({ ...customer, ...edit(customer) }));
  const autosaver = createAutosaver(customer, { saveEdit, readDraft: () => ({}), writeDraft() {} });
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  for (const notes of ['A', 'AB', 'ABC']) {
    autosaver.editRecord({ notes });
    await vi.advanceTimersByTimeAsync(300);
  }
  await vi.advanceTimersByTimeAsync(100);
  expect(saveEdit.mock.settledResults).toMatchObject([{ value: { notes: 'ABC' } }]);
});

it('reports a value that arrived during typing and that the save replaces', async () => {
  const { store, customer, autosaver, overwrites } = await createFixture();
  autosaver.editRecord({ notes: 'A' });
  autosaver.setStoredRecord(await store.update('customers', customer.id, { notes: 'Synced' }));
  autosaver.editRecord({ notes: 'AB' });
  await autosaver.flushEdits();
  expect(overwrites).toMatchObject([{ lost: { notes: 'Synced' }, kept: { notes: 'AB' } }]);
});

it('does not report a value that was shown before typing began', async () => {
  const { store, customer, autosaver, overwrites } = await createFixture();
  autosaver.setStoredRecord(await store.update('customers', customer.id, { notes: 'Synced' }));
  autosaver.editRecord({ notes: 'A' });
  await autosaver.flushEdits();
  expect(overwrites).toEqual([]);
});

it('does not report a change of another field during typing', async () => {
  const { store, customer, autosaver, overwrites } = await createFixture();
  autosaver.editRecord({ notes: 'A' });
  await store.update('customers', customer.id, { phone: '031' });
  await autosaver.flushEdits();
  expect(overwrites).toEqual([]);
});
