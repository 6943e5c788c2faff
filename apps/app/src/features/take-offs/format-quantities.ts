import type { Unit } from '@craftsman/domain/records/field-types';
import type { TakeOffCalculation } from '@craftsman/domain/take-offs/calculate-take-off';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';

export function formatQuantityWithUnit(
  quantity: string,
  unit: Unit,
  { t, formats }: Localization,
): string {
  return `${formats.formatQuantity(quantity)}\u00a0${t(`units.${unit}`)}`;
}

export function formatQuantities(
  quantities: TakeOffCalculation['quantities'],
  localization: Localization,
): string {
  return joinNonEmpty(
    quantities.map(({ quantity, unit }) => formatQuantityWithUnit(quantity, unit, localization)),
  );
}
