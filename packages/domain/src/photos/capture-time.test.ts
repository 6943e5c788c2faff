import { expect, it } from 'vitest';
import { TEST_TIME_MS } from '../../test/record-builders';
import { getCaptureTime } from './capture-time';

it("reads the EXIF time in the device's zone", () => {
  expect(getCaptureTime('2026:07:14 09:30:05', TEST_TIME_MS)).toBe('2026-07-14T09:30:05.000+02:00');
});

it.each([undefined, '0000:00:00 00:00:00', '1980:01:01 00:00:00', '2099:01:01 12:00:00'])(
  'uses the time of import instead of %s',
  (exifDateTime) => {
    expect(getCaptureTime(exifDateTime, TEST_TIME_MS)).toBe('2027-01-08T10:00:00.000+01:00');
  },
);
