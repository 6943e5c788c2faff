import { buildAppointmentFields, buildWorkerFields } from '@craftsman/domain/test/site-builders';
import { addDays } from '@craftsman/domain/time/plain-date';
import { expect, it } from 'vitest';
import { openSeededStore, openTestStore } from '../../../test/open-test-store';
import { deleteRecord } from '../store/record-commands';
import { listAppointmentDetails } from './appointment-details';
import { listAppointments, listDoubleBookings } from './appointments';

const JANUARY = { firstDay: '2027-01-01', lastDay: '2027-01-31' };

function insertAppointment(store, overrides) {
  return store.insert('appointments', buildAppointmentFields(overrides));
}

function insertAllDay(store, firstDay, lastDay) {
  return insertAppointment(store, {
    start: `${firstDay}T08:00`,
    end: `${lastDay}T08:00`,
    allDay: true,
  });
}

it('finds appointments of every duration that end on the first day of the range', async () => {
  const store = await openTestStore();
  const dayCounts = [0, 7, 8, 60, 61, 400, 401, 3000];
  for (const dayCount of dayCounts)
    await insertAllDay(store, addDays(JANUARY.firstDay, -dayCount), JANUARY.firstDay);
  expect(await listAppointments(store, JANUARY)).toHaveLength(dayCounts.length);
});

it('includes the last day of the range, and neither adjacent day', async () => {
  const store = await openTestStore();
  await insertAllDay(store, '2026-12-20', '2026-12-31');
  await insertAllDay(store, '2027-02-01', '2027-02-01');
  const lastAppointment = await insertAllDay(store, '2027-01-31', '2027-02-03');
  expect(await listAppointments(store, JANUARY)).toEqual([lastAppointment]);
});

it('filters by worker', async () => {
  const store = await openTestStore();
  const worker = await store.insert('workers', buildWorkerFields());
  const assigned = await insertAppointment(store, { workerIds: [worker.id] });
  await insertAppointment(store, {});
  expect(await listAppointments(store, JANUARY, worker.id)).toEqual([assigned]);
});

it('names the worker and the appointment of a double booking', async () => {
  const store = await openTestStore();
  const worker = await store.insert('workers', buildWorkerFields());
  const appointment = await insertAppointment(store, { workerIds: [worker.id] });
  expect(await listDoubleBookings(store, { ...appointment, id: null })).toEqual([
    { appointment, workerName: worker.name },
  ]);
});

it('drops the link to a deleted project', async () => {
  const { store, project } = await openSeededStore();
  await insertAppointment(store, { projectId: project.id, customerId: project.customerId });
  await deleteRecord(store, 'projects', project.id);
  expect(await listAppointmentDetails(store, JANUARY, null)).toMatchObject([
    { projectId: null, customerName: 'Regula Müller' },
  ]);
});
