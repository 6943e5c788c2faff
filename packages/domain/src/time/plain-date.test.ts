import { expect, it } from 'vitest';
import { addDays, getLocalDate } from './plain-date';

it("takes the day from the device's time zone, not from UTC", () => {
  expect(getLocalDate(Date.parse('2027-01-01T00:20:00+01:00'))).toBe('2027-01-01');
});

it('adds days across a daylight saving change', () => {
  expect(addDays('2027-10-15', 30)).toBe('2027-11-14');
});
