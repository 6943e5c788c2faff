import type { ImportCollection, ImportField } from '@craftsman/domain/imports/import-definition';
import type { MatchedRow } from '@craftsman/domain/imports/plan-import';
import type { RejectedRow, ValidRow } from '@craftsman/domain/imports/read-rows';
import type { FieldsOf } from '@craftsman/domain/records/collections';
import type { Company } from '@craftsman/domain/records/company';
import type { Unit } from '@craftsman/domain/records/field-types';
import { isVatRegistered } from '@craftsman/domain/company/vat';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { Localization } from '@craftsman/i18n/localization';
import { formatUnitPrice } from '../catalog/format-unit-price';
import { describeCustomer } from '../customers/describe-customer';

export type PlannedRow = ValidRow<ImportCollection> | MatchedRow<ImportCollection> | RejectedRow;

interface DescriptionContext extends Localization {
  company: Company;
  labels: Record<ImportField, string>;
}

interface RowDescription {
  title: string;
  details: string[];
}

function formatValue(field: string, value: string, { t, formats }: Localization): string {
  if (value === '') return '–';
  switch (field) {
    case 'unit':
      return t(`units.${value as Unit}`);
    case 'unitPrice':
      return formats.formatPrice(value);
    case 'vatRate':
      return formats.formatPercent(value);
    case 'phone':
      return isolateLeftToRight(value);
    default:
      return value;
  }
}

function describeFields(
  fields: FieldsOf<ImportCollection>,
  context: DescriptionContext,
): RowDescription {
  const { company, formats } = context;
  if ('unitPrice' in fields) {
    const vatRate = isVatRegistered(company) && formats.formatPercent(fields.vatRate);
    return {
      title: fields.name,
      details: [joinNonEmpty([fields.articleNo, formatUnitPrice(fields, context), vatRate])],
    };
  }
  const { title, subtitle } = describeCustomer(fields);
  const country = fields.country !== company.country && formats.formatCountry(fields.country);
  return {
    title,
    details: [
      joinNonEmpty([subtitle, country]),
      joinNonEmpty([isolateLeftToRight(fields.phone), fields.email]),
    ],
  };
}

export function describePlannedRow(row: PlannedRow, context: DescriptionContext): RowDescription {
  const { t, translateProblem, labels } = context;
  if ('problems' in row) {
    return {
      title: t('imports.row', { number: row.rowNumber, text: row.excerpt }),
      details: row.problems.map(translateProblem),
    };
  }
  if (!('existing' in row)) return describeFields(row.fields, context);

  const previousValues: Record<string, unknown> = row.existing;
  const changes = Object.entries(row.changes).map(([field, value]) =>
    t('imports.change', {
      field: labels[field as ImportField],
      value: formatValue(field, value, context),
      previous: formatValue(field, String(previousValues[field]), context),
    }),
  );
  const { title, details } = describeFields(row.existing, context);
  return { title, details: changes.length > 0 ? changes : details };
}
