import { randomUUID } from 'node:crypto';
import {
  buildReportFields,
  buildTimeEntry,
  buildWorkerFields,
} from '@craftsman/domain/test/site-builders';
import { expect, it } from 'vitest';
import { openSeededStore } from '../../../test/open-test-store';
import { deleteRecord } from '../store/record-commands';
import { loadHoursSheet } from './load-hours-sheet';

async function openStoreWithWorker() {
  const { store, project } = await openSeededStore();
  const worker = await store.insert('workers', buildWorkerFields());
  const insertHours = (date, hours, overrides = {}) => {
    const timeEntries = [buildTimeEntry({ workerId: worker.id, hours })];
    const fields = buildReportFields({ projectId: project.id, date, timeEntries, ...overrides });
    return store.insert('workReports', fields);
  };
  return { store, worker, insertHours };
}

it("sums a worker's hours from the first to the last day of the month", async () => {
  const { store, insertHours } = await openStoreWithWorker();
  await insertHours('2026-12-31', '1');
  await insertHours('2027-01-01', '7.5');
  await insertHours('2027-01-31', '0.75');
  await insertHours('2027-02-01', '1');
  expect(await loadHoursSheet(store, '2027-01-08')).toMatchObject([{ totalHours: '8.25' }]);
});

it('ignores a conflict copy', async () => {
  const { store, insertHours } = await openStoreWithWorker();
  await insertHours('2027-01-08', '8', { conflictOfId: randomUUID() });
  expect(await loadHoursSheet(store, '2027-01-08')).toEqual([]);
});

it('lists a renamed worker under the new name', async () => {
  const { store, worker, insertHours } = await openStoreWithWorker();
  await insertHours('2027-01-08', '8');
  await store.update('workers', worker.id, { name: 'Luca Rossi' });
  expect(await loadHoursSheet(store, '2027-01-08')).toMatchObject([{ name: 'Luca Rossi' }]);
});

it('keeps the hours of a deleted worker', async () => {
  const { store, worker, insertHours } = await openStoreWithWorker();
  await insertHours('2027-01-08', '8');
  await deleteRecord(store, 'workers', worker.id);
  expect(await loadHoursSheet(store, '2027-01-08')).toMatchObject([{ name: worker.name }]);
});
