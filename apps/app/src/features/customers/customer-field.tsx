import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { Customer } from '@craftsman/domain/records/customer';
import type { ReactNode } from 'react';
import { listCustomers } from '../../data/customers/customers';
import { useRecord } from '../../data/store/use-record';
import { PickerField } from '../../ui/fields/picker-field';
import { useLocalization } from '../../ui/localization';
import { useNameOrder } from '../common/use-list-filter';
import { FormSheet } from '../forms/form-frame';
import {
  RecordPicker,
  usePicker,
  type PickerCallbacks,
  type RecordFieldProps,
} from '../forms/record-picker';
import { CustomerFormFields, useCustomerForm } from './customer-form';
import { describeCustomer } from './describe-customer';

function NewCustomerSheet({
  name,
  onSelect,
  onClose,
}: PickerCallbacks<Customer> & { name: string }): ReactNode {
  const { t } = useLocalization();
  const form = useCustomerForm({ name }, onSelect);
  return (
    <FormSheet form={form} title={t('customers.new')} onClose={onClose}>
      <CustomerFormFields form={form} />
    </FormSheet>
  );
}

export function CustomerField({
  value,
  onSelect,
  ...fieldProps
}: RecordFieldProps<Customer>): ReactNode {
  const { t } = useLocalization();
  const customer = useRecord('customers', value);
  const order = useNameOrder();
  const { picker, openPicker } = usePicker(onSelect);
  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('fields.customer')}
        valueText={customer ? getCustomerName(customer) : undefined}
        onPress={openPicker}
      />
      {picker && (
        <RecordPicker
          {...picker}
          title={t('fields.customer')}
          query={listCustomers}
          getFilter={(search) => ({ search, order })}
          describeItem={describeCustomer}
          selectedId={value}
          createLabel={t('customers.new')}
          renderCreateSheet={(name) => <NewCustomerSheet {...picker} name={name} />}
        />
      )}
    </>
  );
}
