import { addDays, MIN_DATE, parsePlainDate } from '../time/plain-date';

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const MONTH_COUNTS: Record<PeriodUnit, number> = { month: 1, quarter: 3, year: 12 };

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

export function getPeriodBefore(date: string): Period {
  return { startDate: MIN_DATE, endDate: addDays(date, -1) };
}

export function isInPeriod(date: string, { startDate, endDate }: Period): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the months of a calendar month, quarter or year, and `null` for any other period. */
export function splitIntoMonths({ startDate, endDate }: Period): Period[] | null {
  const unit = PERIOD_UNITS.find((candidate) => {
    const calendarPeriod = getCalendarPeriod(candidate, startDate);
    return calendarPeriod.startDate === startDate && calendarPeriod.endDate === endDate;
  });
  if (!unit) return null;
  return Array.from({ length: MONTH_COUNTS[unit] }, (_, offset) =>
    getCalendarPeriod('month', startDate, offset),
  );
}
