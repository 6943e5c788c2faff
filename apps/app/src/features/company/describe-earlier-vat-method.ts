import type { EarlierVatMethod } from '@craftsman/domain/records/company';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';

export function describeEarlierVatMethod(
  { vatMethod, netTaxRate, endDate }: EarlierVatMethod,
  { t, formats }: Localization,
): string {
  const rate = vatMethod === 'netTaxRate' && formats.formatPercent(netTaxRate);
  return t('company.vatMethodUntil', {
    date: formats.formatDate(endDate),
    method: joinNonEmpty([t(`company.vatMethods.${vatMethod}`), rate], ' '),
  });
}
