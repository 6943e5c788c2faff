import { expect, it } from 'vitest';
import {
  getMonthGridRange,
  getWeekNumber,
  getWeekRange,
  parseCalendarDate,
  shiftDate,
} from './calendar-days';

it.each([
  [1, '2026-12-28', '2027-01-31'],
  [6, '2026-12-26', '2027-02-05'],
  [7, '2026-12-27', '2027-02-06'],
])('with weekday %i first, January 2027 shows %s to %s', (firstDayOfWeek, firstDay, lastDay) => {
  expect(getMonthGridRange('2027-01-08', firstDayOfWeek)).toEqual({ firstDay, lastDay });
});

it.each([
  ['2027-01-03', 1, 53],
  ['2027-01-04', 1, 1],
  ['2027-01-03', 7, 1],
  ['2027-01-02', 6, 1],
])('%s, with weekday %i first, is in week %i', (date, firstDayOfWeek, expected) => {
  expect(getWeekNumber(getWeekRange(date, firstDayOfWeek))).toBe(expected);
});

it('moving from 31 January by a month does not skip February', () => {
  expect(shiftDate('2027-01-31', 'month', 1)).toBe('2027-02-28');
});

it.each([undefined, '', '2027-02-30', '0020-01-01', '2027-01-08T10:00'])(
  'the date parameter %s yields the fallback',
  (text) => {
    expect(parseCalendarDate(text, '2027-01-08')).toBe('2027-01-08');
  },
);
