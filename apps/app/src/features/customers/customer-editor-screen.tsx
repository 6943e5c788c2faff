import type { Customer } from '@craftsman/domain/records/customer';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { RouteRecord } from '../common/route-record';
import { FormScreen } from '../forms/form-frame';
import { CustomerFormFields, useCustomerForm } from './customer-form';

export function NewCustomerScreen(): ReactNode {
  const { t } = useLocalization();
  const form = useCustomerForm({}, ({ id }) => router.replace(`/customers/${id}`));
  return (
    <FormScreen form={form} title={t('customers.new')} backHref="/customers">
      <CustomerFormFields form={form} />
    </FormScreen>
  );
}

function CustomerEditor({ customer }: { customer: Customer }): ReactNode {
  const { t } = useLocalization();
  const detailHref = `/customers/${customer.id}`;
  const form = useCustomerForm(customer, () => goBack(detailHref));
  return (
    <FormScreen form={form} title={t('customers.edit')} backHref={detailHref}>
      <CustomerFormFields form={form} />
    </FormScreen>
  );
}

export function EditCustomerScreen(): ReactNode {
  return (
    <RouteRecord collection="customers">
      {(customer) => <CustomerEditor customer={customer} />}
    </RouteRecord>
  );
}
