import type { AppointmentFields } from '../records/appointment';
import { addDays, parsePlainDate } from '../time/plain-date';
import type { DateRange } from './calendar-days';

export const MINUTES_PER_DAY = 24 * 60;

export type AppointmentTime = Pick<AppointmentFields, 'start' | 'end' | 'allDay'>;

export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: string): string {
  return dateTime.slice(11, 16);
}

export function getMinuteOfDay(dateTime: string): number {
  return Number(dateTime.slice(11, 13)) * 60 + Number(dateTime.slice(14, 16));
}

/** Wall-clock times are calculated in UTC, so a clock change never shifts them. */
export function addMinutes(dateTime: string, minuteCount: number): string {
  return parsePlainDate(dateTime).plus({ minutes: minuteCount }).toISO().slice(0, 16);
}

export function countMinutes({ start, end }: Pick<AppointmentTime, 'start' | 'end'>): number {
  return (Date.parse(`${end}Z`) - Date.parse(`${start}Z`)) / 60_000;
}

/** An appointment that ends at midnight does not cover the day that begins then. */
export function getCoveredRange({ start, end, allDay }: AppointmentTime): DateRange {
  const endsAtMidnight = !allDay && end > start && getTimePart(end) === '00:00';
  const endDate = getDatePart(end);
  return { firstDay: getDatePart(start), lastDay: endsAtMidnight ? addDays(endDate, -1) : endDate };
}

export function overlapsRange(time: AppointmentTime, range: DateRange): boolean {
  const { firstDay, lastDay } = getCoveredRange(time);
  return firstDay <= range.lastDay && lastDay >= range.firstDay;
}

/** Whether the appointment has a start and an end time on a single day. */
export function isTimeSlot(time: AppointmentTime): boolean {
  const { firstDay, lastDay } = getCoveredRange(time);
  return !time.allDay && firstDay === lastDay;
}

/** Returns the occupied wall-clock interval as sortable texts. `end` is exclusive. */
export function getInterval({ start, end, allDay }: AppointmentTime): {
  start: string;
  end: string;
} {
  return allDay
    ? { start: `${getDatePart(start)}T00:00`, end: `${getDatePart(end)}T24:00` }
    : { start, end };
}

/** Returns the end that keeps the duration of `time` when its start moves to `newStart`. */
export function getMovedEnd(time: AppointmentTime, newStart: string): string {
  return addMinutes(newStart, Math.max(0, countMinutes(time)));
}

/** Orders by start. Of two appointments with the same start, the longer one comes first. */
export function compareAppointments(left: AppointmentTime, right: AppointmentTime): number {
  const leftInterval = getInterval(left);
  const rightInterval = getInterval(right);
  return (
    countMinutes({ start: rightInterval.start, end: leftInterval.start }) ||
    countMinutes(rightInterval) - countMinutes(leftInterval)
  );
}
