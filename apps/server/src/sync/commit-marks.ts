import { randomBytes } from 'node:crypto';

/** The mark of an account without commits. */
export const INITIAL_MARK = '0';
export const MARK_PATTERN = /^\d{1,15}(-[0-9a-f]{16})?$/;

/** Returns the commit time in epoch milliseconds. */
export function getMarkTime(mark: string): number {
  return Number.parseInt(mark, 10);
}

/** Returns `<commit time>-<random>`. The time exceeds that of `previousMark`, whatever the clock says. */
export function createNextMark(previousMark: string): string {
  const timeMs = Math.max(Date.now(), getMarkTime(previousMark) + 1);
  return `${timeMs}-${randomBytes(8).toString('hex')}`;
}
