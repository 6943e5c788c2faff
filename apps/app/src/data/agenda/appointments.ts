import {
  compareAppointments,
  getCoveredRange,
  overlapsRange,
} from '@craftsman/domain/agenda/appointment-time';
import type { DateRange } from '@craftsman/domain/agenda/calendar-days';
import { listDoubleBookedWorkerIds, type Booking } from '@craftsman/domain/agenda/double-bookings';
import type { Appointment } from '@craftsman/domain/records/appointment';
import { addDays } from '@craftsman/domain/time/plain-date';
import type { StoreReader } from '../store/store';
import { listWorkers } from '../team/workers';
import { DURATION_CLASS_DAYS } from './appointment-indexes';

/** Lists the appointments that cover a day of `range`. A `workerId` keeps only that worker's. */
export async function listAppointments(
  store: StoreReader,
  range: DateRange,
  workerId: string | null = null,
): Promise<Appointment[]> {
  const candidatesPerClass = await Promise.all(
    DURATION_CLASS_DAYS.map((maxDayCount) =>
      store.list('appointments', 'byDuration', {
        prefix: [String(maxDayCount)],
        from: Number.isFinite(maxDayCount) ? addDays(range.firstDay, -maxDayCount) : undefined,
        to: range.lastDay,
      }),
    ),
  );
  return candidatesPerClass
    .flat()
    .filter((appointment) => overlapsRange(appointment, range))
    .filter((appointment) => workerId === null || appointment.workerIds.includes(workerId))
    .sort(compareAppointments);
}

/** Lists the appointments of a project that end on `today` or later. */
export async function listUpcomingAppointments(
  store: StoreReader,
  projectId: string,
  today: string,
): Promise<Appointment[]> {
  const range = { prefix: [projectId], from: today };
  return (await store.list('appointments', 'byProject', range)).sort(compareAppointments);
}

interface DoubleBooking {
  appointment: Appointment;
  workerName: string;
}

export async function listDoubleBookings(
  store: StoreReader,
  booking: Booking,
): Promise<DoubleBooking[]> {
  if (booking.workerIds.length === 0) return [];
  const [appointments, workers] = await Promise.all([
    listAppointments(store, getCoveredRange(booking)),
    listWorkers(store),
  ]);
  return appointments.flatMap((appointment) => {
    const workerIds = listDoubleBookedWorkerIds(booking, appointment);
    return workers
      .filter((worker) => workerIds.includes(worker.id))
      .map((worker) => ({ appointment, workerName: worker.name }));
  });
}

export async function hasProjects(store: StoreReader): Promise<boolean> {
  return (await store.list('projects', 'byStage', { limit: 1 })).length > 0;
}
