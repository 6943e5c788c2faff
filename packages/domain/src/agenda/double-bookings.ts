import type { AppointmentFields } from '../records/appointment';
import { getInterval, type AppointmentTime } from './appointment-time';

/** `id` is `null` for an appointment that is not saved yet. */
export type Booking = AppointmentTime &
  Pick<AppointmentFields, 'type' | 'workerIds'> & { id: string | null };

/** Lists the workers that both bookings occupy at the same time. A deadline occupies nobody. */
export function listDoubleBookedWorkerIds(left: Booking, right: Booking): string[] {
  if (left.id === right.id || left.type === 'deadline' || right.type === 'deadline') return [];
  const leftInterval = getInterval(left);
  const rightInterval = getInterval(right);
  const overlaps = leftInterval.start < rightInterval.end && rightInterval.start < leftInterval.end;
  return overlaps ? left.workerIds.filter((workerId) => right.workerIds.includes(workerId)) : [];
}
