import type { Appointment } from '@craftsman/domain/records/appointment';
import type { IndexDefinition } from '../store/index-definition';

export const appointmentIndexes = {
  indexes: { byEnd: (appointment) => [appointment.end] },
} satisfies IndexDefinition<Appointment>;
