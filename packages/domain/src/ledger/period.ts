import { parsePlainDate } from '../time/plain-date';

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both days are included. */
export interface Period {
  startDate: string;
  endDate: string;
}

/** Returns the calendar month, quarter or year that contains `date`, moved by `offset` units. */
export function getCalendarPeriod(unit: PeriodUnit, date: string, offset = 0): Period {
  const start = parsePlainDate(date)
    .startOf(unit)
    .plus({ [unit]: offset });
  return { startDate: start.toISODate(), endDate: start.endOf(unit).toISODate() };
}

export function isInPeriod(date: string, { startDate, endDate }: Period): boolean {
  return date >= startDate && date <= endDate;
}
