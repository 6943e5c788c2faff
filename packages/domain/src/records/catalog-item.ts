import { type } from '../arktype';
import { decimal, longText, shortText, unit } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

export const catalogItemFields = type({
  name: longText,
  /** The company's or the supplier's article number, or empty. */
  articleNo: shortText,
  unit,
  unitPrice: decimal,
  vatRate: decimal,
});

export type CatalogItemFields = typeof catalogItemFields.infer;
export type CatalogItem = StoredRecord<CatalogItemFields>;

export const catalogItemDefinition: RecordDefinition<CatalogItemFields> = {
  fields: catalogItemFields,
  groups: { price: ['unit', 'unitPrice'] },
};
