import { DateTime } from 'luxon';

export const MIN_DATE = '0000-01-01';
export const MAX_DATE = '9999-12-31';
const MS_PER_DAY = 86_400_000;

/** Plain dates are calculated in UTC, where every day has 24 hours. */
export function parsePlainDate(date: string): DateTime<true> {
  const dateTime = DateTime.fromISO(date, { zone: 'utc' });
  if (!dateTime.isValid) throw new RangeError(`date is not an ISO 8601 date: ${date}`);
  return dateTime;
}

function convertToLocalTime(epochMs: number): DateTime<true> {
  const dateTime = DateTime.fromMillis(epochMs);
  if (!dateTime.isValid) throw new RangeError(`epochMs is out of range: ${epochMs}`);
  return dateTime;
}

/** Returns the calendar day of `epochMs` in the device's time zone. */
export function getLocalDate(epochMs: number): string {
  return convertToLocalTime(epochMs).toISODate();
}

/** Returns `epochMs` as an ISO 8601 instant with the device's UTC offset. */
export function getLocalInstant(epochMs: number): string {
  return convertToLocalTime(epochMs).toISO();
}

/** Avoids Luxon's parser, because a month grid calls this for every day. */
export function addDays(date: string, dayCount: number): string {
  const result = new Date(Date.parse(`${date}T00:00Z`) + dayCount * MS_PER_DAY);
  return result.toISOString().replace(/T.*/, '');
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return parsePlainDate(endDate).diff(parsePlainDate(startDate), 'days').days;
}
