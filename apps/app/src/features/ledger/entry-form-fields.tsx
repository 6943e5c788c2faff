import { isVatRegistered } from '@craftsman/domain/company/vat';
import { getVatSettingOn } from '@craftsman/domain/company/vat-history';
import {
  CATEGORIES,
  getUsualVatRate,
  type manualEntryForm,
} from '@craftsman/domain/ledger/manual-entry';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../data/company/use-company';
import { DateField } from '../../ui/fields/date-field';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { SelectField } from '../../ui/fields/select-field';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { FormField, FormTextField } from '../forms/form-fields';
import { CURRENCY_OPTIONS, VatRateField } from '../forms/option-fields';
import type { FormFor } from '../forms/use-draft-form';
import { ProjectField } from '../projects/project-field';
import { CategoryField } from './category-field';
import { ReceiptField } from './receipt-field';

const KINDS = ['expense', 'income'] as const;

export function EntryFormFields({ form }: { form: FormFor<typeof manualEntryForm> }): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  const { control } = form;
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  const showsVat = isVatRegistered(getVatSettingOn(company, date));

  /** The rate follows the category, unless the user has chosen another one. */
  function changeCategory(category: string): void {
    const previous = form.getValues();
    if (previous.vatRate === getUsualVatRate(company, previous.category)) {
      form.setValue('vatRate', getUsualVatRate(company, category));
    }
    form.setValue('category', category);
  }

  function changeKind(newKind: typeof kind): void {
    form.setValue('kind', newKind);
    changeCategory(CATEGORIES[newKind][0]);
  }

  return (
    <>
      <SegmentedField
        label={t('ledger.type')}
        labelHidden
        value={kind}
        onChange={changeKind}
        options={KINDS.map((value) => ({ value, label: t(`ledger.types.${value}`) }))}
      />
      <FormField control={control} name="receiptFileId">
        {({ value, onChange }) => <ReceiptField value={value} onChange={onChange} />}
      </FormField>
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="amount"
          label={t(showsVat ? 'ledger.grossAmount' : 'fields.amount')}
          numeric
          style={{ flex: 3 }}
        />
        <FormField control={control} name="currency">
          {(field) => (
            <SelectField
              {...field}
              label={t('fields.currency')}
              options={CURRENCY_OPTIONS}
              style={{ flex: 2 }}
            />
          )}
        </FormField>
      </Row>
      <Row gap="md" align="flex-start">
        <FormField control={control} name="category">
          {({ value }) => (
            <CategoryField
              kind={kind}
              value={value}
              onChange={changeCategory}
              style={{ flex: 3 }}
            />
          )}
        </FormField>
        {showsVat && (
          <FormField control={control} name="vatRate">
            {(field) => <VatRateField {...field} value={field.value ?? '0'} style={{ flex: 2 }} />}
          </FormField>
        )}
      </Row>
      <FormTextField
        control={control}
        name="supplier"
        label={t(kind === 'expense' ? 'ledger.supplier' : 'fields.customer')}
      />
      <FormField control={control} name="projectId">
        {({ value, onChange }) => (
          <ProjectField
            value={value}
            onSelect={({ id }) => onChange(id)}
            onClear={() => onChange(null)}
          />
        )}
      </FormField>
      <FormField control={control} name="date">
        {(field) => <DateField {...field} label={t('fields.date')} />}
      </FormField>
      <FormTextField control={control} name="note" label={t('fields.notes')} multiline />
    </>
  );
}
