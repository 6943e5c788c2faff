import { expect, it } from 'vitest';
import { buildCustomerFields, buildRecord, TEST_TIME_MS } from '../../test/record-builders';
import { updateRecord } from './write-record';

const customer = buildRecord('customers', buildCustomerFields());

it('stamps only the groups that changed', () => {
  const { value } = updateRecord(
    'customers',
    customer,
    { name: customer.name, town: 'Spiez' },
    TEST_TIME_MS,
  );
  expect(value.stamps).toEqual({ address: TEST_TIME_MS });
});

it('stamps a correction later than the corrected value when the clock is behind', () => {
  const stampedCustomer = { ...customer, stamps: { phone: TEST_TIME_MS } };
  expect(
    updateRecord('customers', stampedCustomer, { phone: '031' }, 1000).value.stamps.phone,
  ).toBe(TEST_TIME_MS + 1);
});

it('returns the same object when nothing changes', () => {
  expect(updateRecord('customers', customer, { name: customer.name }, TEST_TIME_MS).value).toBe(
    customer,
  );
});

it('keeps fields that this version does not know', () => {
  expect(
    updateRecord('customers', { ...customer, rating: 5 }, { phone: '031' }, TEST_TIME_MS).value
      .rating,
  ).toBe(5);
});
