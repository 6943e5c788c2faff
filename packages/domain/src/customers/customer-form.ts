import { emailInput, textInput } from '../input/form-types';
import type { CompanyFields } from '../records/company';
import { customerFields, type CustomerFields } from '../records/customer';
import { createProblem, type Problem } from '../result';

export const customerForm = customerFields.merge({
  name: textInput,
  company: textInput,
  street: textInput,
  houseNo: textInput,
  postcode: textInput,
  town: textInput,
  email: emailInput,
  phone: textInput,
});

export function checkCustomer({ name, company }: CustomerFields): Problem[] {
  return name === '' && company === ''
    ? [createProblem('customerNameRequired', { field: 'name' })]
    : [];
}

export function createCustomerDefaults({
  country,
  language,
}: Pick<CompanyFields, 'country' | 'language'>): CustomerFields {
  return {
    name: '',
    company: '',
    street: '',
    houseNo: '',
    postcode: '',
    town: '',
    country,
    email: '',
    phone: '',
    notes: '',
    language,
  };
}
