import Big from 'big.js';
import { Duration } from 'luxon';
import { normalizeDecimal } from '../money/decimal';

const MS_PER_HOUR = 3_600_000;

/** Measures the hours of one time entry. It holds an instant, so it needs no running process. */
export interface ReportTimer {
  reportId: string;
  entryId: string;
  startTimeMs: number;
  /** The entry's hours when the timer was started. */
  initialHours: string;
}

/** Returns the entry's hours at `nowMs`, to 0.01. A clock that was set back subtracts nothing. */
export function calculateTimerHours(timer: ReportTimer, nowMs: number): string {
  const elapsedHours = Big(getElapsedMs(timer, nowMs)).div(MS_PER_HOUR).round(2);
  return normalizeDecimal(elapsedHours.plus(timer.initialHours));
}

/** Returns the entry's time at `nowMs` as `h:mm:ss`. */
export function formatTimer(timer: ReportTimer, nowMs: number): string {
  const totalMs = Number(timer.initialHours) * MS_PER_HOUR + getElapsedMs(timer, nowMs);
  return Duration.fromMillis(Math.round(totalMs), { locale: 'en' }).toFormat('h:mm:ss');
}

function getElapsedMs({ startTimeMs }: ReportTimer, nowMs: number): number {
  return Math.max(0, nowMs - startTimeMs);
}
