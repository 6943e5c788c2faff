import { documentDefaultsForm } from '@craftsman/domain/company/company-forms';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { Divider } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { FormField, FormTextField } from '../forms/form-fields';
import { LanguageField } from '../forms/option-fields';
import { useDraftForm } from '../forms/use-draft-form';
import { SettingsFormScreen } from './settings-form-screen';
import { useSaveCompany } from './use-save-company';

const TEXT_FIELDS = [
  'quoteOpeningText',
  'quoteClosingText',
  'invoiceOpeningText',
  'invoiceClosingText',
] as const;
const WINDOW_SIDES = ['left', 'right'] as const;

export function DocumentSettingsScreen(): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  const saveCompany = useSaveCompany();
  const form = useDraftForm({
    draftKey: 'settings/documents',
    definition: documentDefaultsForm,
    initialValues: {
      ...company,
      paymentTermDays: String(company.paymentTermDays),
      quoteValidityDays: String(company.quoteValidityDays),
    },
    onSubmit: saveCompany,
  });
  const { control } = form;

  return (
    <SettingsFormScreen section="documents" form={form}>
      <FormTextField
        control={control}
        name="paymentTermDays"
        label={t('settings.paymentTermDays')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="quoteValidityDays"
        label={t('settings.quoteValidityDays')}
        inputMode="numeric"
      />
      <FormField control={control} name="language">
        {(field) => (
          <LanguageField
            {...field}
            label={t('fields.documentLanguage')}
            hint={t('settings.documentLanguageHint')}
          />
        )}
      </FormField>
      <FormField control={control} name="addressWindow">
        {(field) => (
          <SegmentedField
            {...field}
            label={t('settings.addressWindow')}
            options={WINDOW_SIDES.map((value) => ({
              value,
              label: t(`settings.windowSides.${value}`),
            }))}
          />
        )}
      </FormField>
      <Divider />
      <Text color="secondaryText">{t('settings.standardTextsHint')}</Text>
      {TEXT_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`settings.${name}`)}
          placeholder={t(`standardTexts.${name}`)}
          multiline
          minLineCount={2}
        />
      ))}
    </SettingsFormScreen>
  );
}
