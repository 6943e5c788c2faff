import type { Localization } from '@craftsman/i18n/localization';
import { formatQuantityWithUnit } from '../take-offs/format-quantities';

export function formatHours(hours: string, localization: Localization): string {
  return formatQuantityWithUnit(hours, 'h', localization);
}
