import { DateTime } from 'luxon';
import { plainDate } from '../records/field-types';

/** Whether `value` is a day that exists, written as `2027-01-31`. */
export function isCalendarDate(value: unknown): value is string {
  return plainDate.allows(value) && DateTime.fromISO(value, { zone: 'utc' }).isValid;
}
