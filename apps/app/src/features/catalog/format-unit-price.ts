import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import type { Localization } from '@craftsman/i18n/localization';

export function formatUnitPrice(
  { unitPrice, unit }: Pick<CatalogItem, 'unitPrice' | 'unit'>,
  { t, formats }: Localization,
): string {
  return `${formats.formatPrice(unitPrice)} / ${t(`units.${unit}`)}`;
}
