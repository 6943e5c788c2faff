import { expect, it } from 'vitest';
import { calculateTimerHours, formatTimer } from './report-timer';

const MINUTE_MS = 60_000;
const timer = { reportId: '', entryId: '', startTimeMs: 0, initialHours: '1.5' };

it('adds the elapsed time to the initial hours, to 0.01', () => {
  expect(calculateTimerHours(timer, 140 * MINUTE_MS)).toBe('3.83');
});

it('subtracts nothing if the clock was set back', () => {
  expect(calculateTimerHours(timer, -60 * MINUTE_MS)).toBe('1.5');
});

it('formats more than a day in hours', () => {
  expect(formatTimer(timer, 24 * 60 * MINUTE_MS + 5_000)).toBe('25:30:05');
});
