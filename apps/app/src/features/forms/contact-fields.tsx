import type { Address } from '@craftsman/domain/records/field-types';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { FormField, FormTextField } from './form-fields';
import { CountryField } from './option-fields';

interface Contact extends Address {
  phone: string;
  email: string;
}

/** The address, phone and e-mail fields of a customer or of the company. */
export function ContactFields<Input extends Contact, Output>(props: {
  control: Control<Input, unknown, Output>;
}): ReactNode {
  const { t } = useLocalization();
  // `Control` is invariant in its values, although only the `Contact` fields are accessed here.
  const control = props.control as unknown as Control<Contact>;
  return (
    <>
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="street"
          label={t('fields.street')}
          style={{ flex: 5 }}
        />
        <FormTextField
          control={control}
          name="houseNo"
          label={t('fields.houseNo')}
          style={{ flex: 2 }}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="postcode"
          label={t('fields.postcode')}
          keyboardType="numbers-and-punctuation"
          style={{ flex: 3 }}
        />
        <FormTextField control={control} name="town" label={t('fields.town')} style={{ flex: 5 }} />
      </Row>
      <FormField control={control} name="country">
        {(field) => <CountryField {...field} />}
      </FormField>
      <FormTextField control={control} name="phone" label={t('fields.phone')} inputMode="tel" />
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
