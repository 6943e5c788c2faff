import { countMinutes, MINUTES_PER_DAY } from '@craftsman/domain/agenda/appointment-time';
import type { Appointment } from '@craftsman/domain/records/appointment';
import type { IndexDefinition } from '../store/index-definition';
import { invertKeyPart } from '../store/index-keys';

/**
 * Appointments are indexed by the smallest of these durations that they fit in. A range query then
 * looks back only that many days per class, and never scans the history for long appointments.
 */
export const DURATION_CLASS_DAYS = [7, 60, 400, Infinity];

function getDurationClass(appointment: Appointment): string {
  const durationDays = countMinutes(appointment) / MINUTES_PER_DAY;
  return String(DURATION_CLASS_DAYS.find((maxDayCount) => durationDays <= maxDayCount));
}

export const appointmentIndexes = {
  indexes: {
    byDuration: (appointment) => [getDurationClass(appointment), appointment.start],
    byProject: ({ projectId, end }) => (projectId === null ? null : [projectId, end]),
  },
  getSearchEntry: (appointment) => ({
    texts: [appointment.title, appointment.notes],
    parentIds: [appointment.projectId, appointment.customerId],
    sortKey: [invertKeyPart(appointment.start)],
  }),
} satisfies IndexDefinition<Appointment>;
