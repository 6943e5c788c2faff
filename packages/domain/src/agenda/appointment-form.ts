import { requiredTextInput } from '../input/form-types';
import { appointmentFields, type AppointmentFields } from '../records/appointment';
import { createProblem, type Problem } from '../result';
import { addMinutes, getInterval } from './appointment-time';

const DEFAULT_DURATION_MINUTES = 60;

export const appointmentForm = appointmentFields.merge({ title: requiredTextInput });

export function checkAppointment(appointment: AppointmentFields): Problem[] {
  const { start, end } = getInterval(appointment);
  return end < start ? [createProblem('endBeforeStart', { field: 'end' })] : [];
}

export function createAppointmentDefaults(start: string): AppointmentFields {
  return {
    title: '',
    type: 'site',
    projectId: null,
    customerId: null,
    workerIds: [],
    start,
    end: addMinutes(start, DEFAULT_DURATION_MINUTES),
    allDay: false,
    notes: '',
  };
}
