import type { UnitLabels } from '@craftsman/domain/imports/find-unit';
import type { ImportField } from '@craftsman/domain/imports/import-definition';
import type { ImportKind } from '@craftsman/domain/imports/import-kinds';
import { UNITS } from '@craftsman/domain/records/field-types';
import type { Translate } from '@craftsman/i18n/translator';

/** Returns the column headings of an export, which also label the fields in an import. */
export function getFieldLabels(kind: ImportKind, t: Translate): Record<ImportField, string> {
  return {
    name: t(kind === 'customers' ? 'fields.name' : 'fields.description'),
    firstName: t('imports.firstName'),
    lastName: t('imports.lastName'),
    company: t('customers.company'),
    street: t('fields.street'),
    houseNo: t('fields.houseNo'),
    postcode: t('fields.postcode'),
    town: t('fields.town'),
    country: t('fields.country'),
    email: t('fields.email'),
    phone: t('fields.phone'),
    notes: t('fields.notes'),
    language: t('fields.language'),
    articleNo: t('catalog.articleNo'),
    unit: t('fields.unit'),
    unitPrice: t('fields.unitPrice'),
    vatRate: t('fields.vatRate'),
  };
}

export function getUnitLabels(t: Translate): UnitLabels {
  return Object.fromEntries(UNITS.map((unit) => [unit, t(`units.${unit}`)]));
}
