import { type } from '../arktype';
import { longText, optionalRecordId, plainDateTime, recordId, shortText } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

export const APPOINTMENT_TYPES = ['site', 'quoteVisit', 'job', 'deadline'] as const;

export const appointmentFields = type({
  title: shortText,
  type: type.enumerated(...APPOINTMENT_TYPES),
  projectId: optionalRecordId,
  customerId: optionalRecordId,
  workerIds: recordId.array().atMostLength(200),
  /** Wall-clock time. An all-day appointment covers the days of `start` to `end`, inclusive. */
  start: plainDateTime,
  end: plainDateTime,
  allDay: 'boolean',
  notes: longText,
});

export type AppointmentFields = typeof appointmentFields.infer;
export type Appointment = StoredRecord<AppointmentFields>;

export const appointmentDefinition: RecordDefinition<AppointmentFields> = {
  fields: appointmentFields,
  groups: { time: ['start', 'end', 'allDay'], links: ['projectId', 'customerId'] },
};
