import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildRecord } from '../../test/record-builders';
import { buildAppointmentFields } from '../../test/site-builders';
import { addDays } from '../time/plain-date';
import { layoutBars } from './layout-bars';

const WEEK = { firstDay: '2027-01-04', lastDay: '2027-01-10' };
const NEXT_WEEK = { firstDay: '2027-01-11', lastDay: '2027-01-17' };

function buildAllDay(firstDay, lastDay = firstDay, type = 'job') {
  const time = { start: `${firstDay}T08:00`, end: `${lastDay}T17:00`, allDay: true };
  return buildRecord('appointments', buildAppointmentFields({ ...time, type }));
}

it('a multi-day appointment wraps into one bar per week', () => {
  const appointments = [buildAllDay('2027-01-08', '2027-01-12')];
  const bars = [WEEK, NEXT_WEEK].flatMap((week) => layoutBars(appointments, week, 3).bars);
  expect(bars).toMatchObject([
    { dayIndex: 4, dayCount: 3, continuesBefore: false, continuesAfter: true },
    { dayIndex: 0, dayCount: 2, continuesBefore: true, continuesAfter: false },
  ]);
});

it('a crowded day counts the appointments that do not fit', () => {
  const appointments = Array.from({ length: 5 }, () => buildAllDay('2027-01-05'));
  const { days } = layoutBars(appointments, WEEK, 2);
  expect(days.map((day) => day.hiddenCount)).toEqual([0, 3, 0, 0, 0, 0, 0]);
});

it('a crowded day keeps its deadline visible', () => {
  const deadline = buildAllDay('2027-01-05', '2027-01-05', 'deadline');
  const { bars } = layoutBars([buildAllDay('2027-01-05'), deadline], WEEK, 1);
  expect(bars.map((bar) => bar.appointment)).toEqual([deadline]);
});

it('no two bars share a cell', () => {
  const appointment = fc
    .tuple(fc.integer({ min: -5, max: 8 }), fc.nat(9))
    .map(([offset, length]) =>
      buildAllDay(addDays(WEEK.firstDay, offset), addDays(WEEK.firstDay, offset + length)),
    );
  const property = fc.property(fc.array(appointment), (appointments) => {
    const cells = layoutBars(appointments, WEEK, Infinity).bars.flatMap((bar) =>
      Array.from(
        { length: bar.dayCount },
        (_, index) => `${bar.laneIndex}/${bar.dayIndex + index}`,
      ),
    );
    expect(new Set(cells).size).toBe(cells.length);
  });
  fc.assert(property, { seed: 1 });
});
