import type { vatForm } from '@craftsman/domain/company/company-forms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Checkbox } from '../../ui/fields/checkbox';
import { SelectField } from '../../ui/fields/select-field';
import { useLocalization } from '../../ui/localization';
import { FormField, FormTextField } from '../forms/form-fields';
import type { FormFor } from '../forms/use-draft-form';
import { VatRatesField } from './vat-rates-field';

const REGISTERED_METHODS = ['onInvoicing', 'onPayment', 'netTaxRate'] as const;

export function VatFields({
  form: { control, setValue, resetField },
  startFields,
}: {
  form: FormFor<typeof vatForm>;
  /** Follows the fields of the method. */
  startFields?: ReactNode;
}): ReactNode {
  const { t, formats } = useLocalization();
  const [vatMethod, vatRates, defaultVat] = useWatch({
    control,
    name: ['vatMethod', 'vatRates', 'defaultVat'],
  });

  // A field is reset before it is hidden, so that an invalid text in it cannot block saving.
  function setVatMethod(method: typeof vatMethod): void {
    if (method !== 'netTaxRate') resetField('netTaxRate');
    if (method === 'notRegistered') resetField('vatNo');
    setValue('vatMethod', method);
  }

  function setVatRates(rates: string[]): void {
    setValue('vatRates', rates);
    if (!rates.includes(defaultVat)) setValue('defaultVat', rates[0] ?? '0');
  }

  return (
    <>
      <Checkbox
        label={t('company.vatRegistered')}
        hint={t('company.vatRegisteredHint')}
        value={vatMethod !== 'notRegistered'}
        onChange={(isRegistered) => setVatMethod(isRegistered ? 'onInvoicing' : 'notRegistered')}
      />
      {vatMethod !== 'notRegistered' && (
        <>
          <FormTextField
            control={control}
            name="vatNo"
            label={t('company.vatNo')}
            hint={t('company.vatNoHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <SelectField
            label={t('company.vatMethod')}
            value={vatMethod}
            onChange={setVatMethod}
            options={REGISTERED_METHODS.map((value) => ({
              value,
              label: t(`company.vatMethods.${value}`),
            }))}
          />
          {vatMethod === 'netTaxRate' && (
            <FormTextField
              control={control}
              name="netTaxRate"
              label={t('company.netTaxRate')}
              numeric
            />
          )}
        </>
      )}
      {startFields}
      {vatMethod !== 'notRegistered' && (
        <>
          <FormField control={control} name="defaultVat">
            {(field) => (
              <SelectField
                {...field}
                label={t('company.defaultVat')}
                options={vatRates.map((value) => ({ value, label: formats.formatPercent(value) }))}
              />
            )}
          </FormField>
          <VatRatesField rates={vatRates} onChange={setVatRates} />
        </>
      )}
    </>
  );
}
