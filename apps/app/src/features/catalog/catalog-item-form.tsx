import { catalogItemForm, checkCatalogItem } from '@craftsman/domain/catalog/catalog-item-form';
import { isVatRegistered } from '@craftsman/domain/company/vat';
import { formatPriceInput } from '@craftsman/domain/input/parse-number';
import type { CatalogItem, CatalogItemFields } from '@craftsman/domain/records/catalog-item';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { FormField, FormTextField } from '../forms/form-fields';
import { UnitField, VatRateField } from '../forms/option-fields';
import type { DraftForm } from '../forms/use-draft-form';
import { useRecordForm } from '../forms/use-record-form';

type CatalogItemForm = DraftForm<CatalogItemFields, CatalogItemFields>;

/** `item` is a stored item, or the initial values of a new one. */
export function useCatalogItemForm(
  item: Partial<CatalogItem>,
  onSaved: (item: CatalogItem) => void,
): CatalogItemForm {
  const { defaultVat } = useCompany();
  const unitPrice = item.unitPrice === undefined ? '' : formatPriceInput(item.unitPrice);
  return useRecordForm('catalogItems', {
    recordId: item.id ?? null,
    definition: catalogItemForm,
    checkFields: checkCatalogItem,
    initialValues: { name: '', articleNo: '', unit: 'm2', vatRate: defaultVat, ...item, unitPrice },
    onSaved,
  });
}

export function CatalogItemFormFields({ form: { control } }: { form: CatalogItemForm }): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  return (
    <>
      <FormTextField control={control} name="name" label={t('fields.description')} multiline />
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="unitPrice"
          label={t('fields.unitPrice')}
          numeric
          style={{ flex: 1 }}
        />
        <FormField control={control} name="unit">
          {(field) => <UnitField {...field} style={{ flex: 1 }} />}
        </FormField>
      </Row>
      {isVatRegistered(company) && (
        <FormField control={control} name="vatRate">
          {(field) => <VatRateField {...field} />}
        </FormField>
      )}
      <FormTextField
        control={control}
        name="articleNo"
        label={t('catalog.articleNo')}
        autoCorrect={false}
      />
    </>
  );
}
