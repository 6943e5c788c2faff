import { Settings } from 'luxon';
import { afterEach, describe, expect, it } from 'vitest';
import { buildAppointmentFields } from '../../test/site-builders';
import { checkAppointment } from './appointment-form';
import { getCoveredRange, getMovedEnd } from './appointment-time';
import { listDays } from './calendar-days';
import { listDoubleBookedWorkerIds } from './double-bookings';

afterEach(() => {
  Settings.defaultZone = 'system';
});

it.each(['Europe/Zurich', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  '12–14 July covers those three days in %s',
  (timeZone) => {
    Settings.defaultZone = timeZone;
    const time = { start: '2027-07-12T00:00', end: '2027-07-14T00:00', allDay: true };
    expect(listDays(getCoveredRange(time))).toEqual(['2027-07-12', '2027-07-13', '2027-07-14']);
  },
);

it('an appointment that ends at midnight does not cover the next day', () => {
  const time = { start: '2027-01-08T20:00', end: '2027-01-09T00:00', allDay: false };
  expect(getCoveredRange(time).lastDay).toBe('2027-01-08');
});

it('moving an appointment across the clock change keeps its wall-clock end', () => {
  const time = { start: '2027-01-08T07:30', end: '2027-01-10T17:00', allDay: false };
  expect(getMovedEnd(time, '2027-03-27T07:30')).toBe('2027-03-29T17:00');
});

describe('checkAppointment', () => {
  it('rejects an end before the start', () => {
    const appointment = buildAppointmentFields({ end: '2027-01-08T07:00' });
    expect(checkAppointment(appointment)).toEqual([{ code: 'endBeforeStart', field: 'end' }]);
  });

  it('ignores the hidden times of an all-day appointment', () => {
    const appointment = buildAppointmentFields({ end: '2027-01-08T07:00', allDay: true });
    expect(checkAppointment(appointment)).toEqual([]);
  });

  it('rejects an all-day appointment that ends the day before it starts', () => {
    const appointment = buildAppointmentFields({ end: '2027-01-07T12:00', allDay: true });
    expect(checkAppointment(appointment)).toHaveLength(1);
  });
});

describe('listDoubleBookedWorkerIds', () => {
  const morning = { ...buildAppointmentFields({ workerIds: ['luca', 'arta'] }), id: 'morning' };

  it.each([
    ['an overlapping time', { start: '2027-01-08T11:00' }, ['luca']],
    ['an all-day appointment', { start: '2027-01-08T13:00', allDay: true }, ['luca']],
    ['an adjacent time', { start: '2027-01-08T12:00' }, []],
    ['a deadline', { type: 'deadline' }, []],
    ['another worker', { workerIds: ['noah'] }, []],
    ['the same appointment', { id: 'morning' }, []],
  ])('with %s', (_name, overrides, expected) => {
    const other = { ...morning, id: 'other', end: '2027-01-08T14:00', workerIds: ['luca'] };
    expect(listDoubleBookedWorkerIds(morning, { ...other, ...overrides })).toEqual(expected);
  });
});
