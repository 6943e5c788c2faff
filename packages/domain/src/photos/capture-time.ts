import { DateTime } from 'luxon';
import { getLocalInstant } from '../time/plain-date';

/** A camera whose clock was never set reports a date up to this year. */
const UNSET_CLOCK_YEAR = 2000;

/** Returns when a photo was taken: its EXIF wall-clock time if that is plausible, otherwise `nowMs`. */
export function getCaptureTime(exifDateTime: string | undefined, nowMs: number): string {
  const time = DateTime.fromSQL(exifDateTime?.replace(/^(\d{4}):(\d\d):/, '$1-$2-') ?? '');
  const isPlausible = time.isValid && time.year > UNSET_CLOCK_YEAR && time.toMillis() <= nowMs;
  return getLocalInstant(isPlausible ? time.toMillis() : nowMs);
}
