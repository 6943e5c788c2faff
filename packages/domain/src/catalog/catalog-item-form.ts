import { priceInput, textInput } from '../input/form-types';
import { catalogItemFields, type CatalogItemFields } from '../records/catalog-item';
import { createProblem, type Problem } from '../result';

export const catalogItemForm = catalogItemFields.merge({
  articleNo: textInput,
  unitPrice: priceInput,
});

export function checkCatalogItem({ name }: CatalogItemFields): Problem[] {
  return name.trim() === '' ? [createProblem('required', { field: 'name' })] : [];
}
