import type { bankAccountForm } from '@craftsman/domain/company/company-forms';
import { hasFullIbanLength, parseOrdinaryIban, parseQrIban } from '@craftsman/domain/company/iban';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { useLocalization } from '../../ui/localization';
import { FormField, FormTextField } from '../forms/form-fields';
import { CURRENCY_OPTIONS } from '../forms/option-fields';
import type { FormFor } from '../forms/use-draft-form';

const IBAN_PARSERS = { iban: parseOrdinaryIban, qrIban: parseQrIban };

interface BankAccountFieldsProps {
  form: FormFor<typeof bankAccountForm>;
}

/** Validates as soon as the IBAN has its country's length, without waiting for the field to be left. */
function IbanField({
  form: { control, trigger },
  name,
}: BankAccountFieldsProps & { name: keyof typeof IBAN_PARSERS }): ReactNode {
  const { t } = useLocalization();
  const text = useWatch({ control, name });
  const isValid = text.trim() !== '' && IBAN_PARSERS[name](text).ok;
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`company.${name}`)}
      hint={t(isValid ? 'company.ibanValid' : `company.${name}Hint`)}
      onChange={(newText) => hasFullIbanLength(newText) && trigger(name)}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function BankAccountFields({ form }: BankAccountFieldsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <IbanField form={form} name="iban" />
      <IbanField form={form} name="qrIban" />
      <FormTextField
        control={form.control}
        name="bic"
        label={t('company.bic')}
        hint={t('company.bicHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField control={form.control} name="currency">
        {(field) => (
          <SegmentedField {...field} label={t('fields.currency')} options={CURRENCY_OPTIONS} />
        )}
      </FormField>
    </>
  );
}
