import type { Localization } from '@craftsman/i18n/localization';

export function formatHours(hours: string, { t, formats }: Localization): string {
  return `${formats.formatQuantity(hours)}\u00a0${t('units.h')}`;
}
