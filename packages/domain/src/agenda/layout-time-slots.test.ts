import { expect, it } from 'vitest';
import { buildAppointmentFields } from '../../test/site-builders';
import { layoutTimeSlots } from './layout-time-slots';

const DATE = '2027-01-08';

function layoutTimes(...timeRanges) {
  const appointments = timeRanges.map(([start, end]) =>
    buildAppointmentFields({ start: `${DATE}T${start}`, end: `${DATE}T${end}` }),
  );
  return layoutTimeSlots(appointments, DATE);
}

it('overlapping appointments sit side by side, and reuse a free column', () => {
  const slots = layoutTimes(['08:00', '12:00'], ['09:00', '10:00'], ['10:00', '11:00']);
  expect(slots).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
  ]);
});

it('an appointment after an overlap has the full width', () => {
  const slots = layoutTimes(['08:00', '10:00'], ['09:00', '10:00'], ['10:00', '11:00']);
  expect(slots.at(-1)).toMatchObject({ columnIndex: 0, columnCount: 1 });
});

it('short appointments that are enlarged do not cover each other', () => {
  const slots = layoutTimes(['08:00', '08:05'], ['08:10', '08:15']);
  expect(slots.map((slot) => slot.columnIndex)).toEqual([0, 1]);
});

it('a slot just before midnight stays inside the day', () => {
  expect(layoutTimes(['23:50', '23:55'])).toMatchObject([{ endMinute: 24 * 60 }]);
});
