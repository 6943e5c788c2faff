import type { Formats } from '@craftsman/i18n/formats';
import type { DateFieldProps } from './date-field-props';

export function formatDateValue(
  value: string,
  mode: DateFieldProps['mode'],
  formats: Formats,
): string {
  return mode === 'time' ? formats.formatTime(`2000-01-01T${value}`) : formats.formatDate(value);
}
