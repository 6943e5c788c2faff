import {
  checkCustomer,
  createCustomerDefaults,
  customerForm,
} from '@craftsman/domain/customers/customer-form';
import type { Customer, CustomerFields } from '@craftsman/domain/records/customer';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { useLocalization } from '../../ui/localization';
import { ContactFields } from '../forms/contact-fields';
import { FormField, FormTextField } from '../forms/form-fields';
import { LanguageField } from '../forms/option-fields';
import type { DraftForm } from '../forms/use-draft-form';
import { useRecordForm } from '../forms/use-record-form';

type CustomerForm = DraftForm<CustomerFields, CustomerFields>;

/** `customer` is a stored customer, or the initial values of a new one. */
export function useCustomerForm(
  customer: Partial<Customer>,
  onSaved: (customer: Customer) => void,
): CustomerForm {
  const company = useCompany();
  return useRecordForm('customers', {
    recordId: customer.id ?? null,
    definition: customerForm,
    checkFields: checkCustomer,
    initialValues: { ...createCustomerDefaults(company), ...customer },
    onSaved,
  });
}

export function CustomerFormFields({ form: { control } }: { form: CustomerForm }): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="company"
        label={t('customers.company')}
        autoCapitalize="words"
      />
      <ContactFields control={control} />
      <FormField control={control} name="language">
        {(field) => <LanguageField {...field} label={t('fields.documentLanguage')} />}
      </FormField>
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        multiline
        minLineCount={3}
      />
    </>
  );
}
