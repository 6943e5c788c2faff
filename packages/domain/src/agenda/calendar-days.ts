import { plainDate } from '../records/field-types';
import { addDays, parsePlainDate } from '../time/plain-date';

export type CalendarView = 'month' | 'week' | 'day';

/** Both ends are inclusive. */
export interface DateRange {
  firstDay: string;
  lastDay: string;
}

const DAYS_PER_WEEK = 7;
const THURSDAY = 4;

/** Returns `text` if it is an existing day from 1900 to 2199, and `fallbackDate` otherwise. */
export function parseCalendarDate(text: string | undefined, fallbackDate: string): string {
  return plainDate.allows(text) && /^(19|20|21)/.test(text) ? text : fallbackDate;
}

/** Moves `date` by `stepCount` months, weeks or days. */
export function shiftDate(date: string, view: CalendarView, stepCount: number): string {
  return parsePlainDate(date)
    .plus({ [view]: stepCount })
    .toISODate();
}

export function getMonthRange(date: string): DateRange {
  const day = parsePlainDate(date);
  return { firstDay: day.startOf('month').toISODate(), lastDay: day.endOf('month').toISODate() };
}

/** `firstDayOfWeek` is 1 for Monday and 7 for Sunday. */
export function getWeekRange(date: string, firstDayOfWeek: number): DateRange {
  const offset = (parsePlainDate(date).weekday - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return { firstDay: addDays(date, -offset), lastDay: addDays(date, DAYS_PER_WEEK - 1 - offset) };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: string, firstDayOfWeek: number): DateRange {
  const month = getMonthRange(date);
  return {
    firstDay: getWeekRange(month.firstDay, firstDayOfWeek).firstDay,
    lastDay: getWeekRange(month.lastDay, firstDayOfWeek).lastDay,
  };
}

export function listDays({ firstDay, lastDay }: DateRange, stepDayCount = 1): string[] {
  const days: string[] = [];
  for (let day = firstDay; day <= lastDay; day = addDays(day, stepDayCount)) days.push(day);
  return days;
}

export function splitIntoWeeks(range: DateRange): DateRange[] {
  return listDays(range, DAYS_PER_WEEK).map((firstDay) => ({
    firstDay,
    lastDay: addDays(firstDay, DAYS_PER_WEEK - 1),
  }));
}

/** Returns the ISO 8601 week number of the Thursday in `week`, which may start on any weekday. */
export function getWeekNumber(week: DateRange): number {
  return parsePlainDate(getWeekRange(week.lastDay, THURSDAY).firstDay).weekNumber;
}

export function isInRange(date: string, { firstDay, lastDay }: DateRange): boolean {
  return date >= firstDay && date <= lastDay;
}
