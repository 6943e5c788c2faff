import type { companyDetailsForm } from '@craftsman/domain/company/company-forms';
import type { ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { ContactFields } from '../forms/contact-fields';
import { FormField, FormTextField } from '../forms/form-fields';
import type { FormFor } from '../forms/use-draft-form';
import { LogoField } from './logo-field';

export function CompanyDetailsFields({
  form: { control },
}: {
  form: FormFor<typeof companyDetailsForm>;
}): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('company.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <ContactFields control={control} />
      <FormTextField
        control={control}
        name="website"
        label={t('company.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={control} name="logoFileId">
        {({ value, onChange }) => <LogoField value={value} onChange={onChange} />}
      </FormField>
    </>
  );
}
