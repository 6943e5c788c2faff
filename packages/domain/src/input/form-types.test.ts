import { expect, it } from 'vitest';
import { type } from '../arktype';
import { emailInput, percentInput, requiredTextInput, validateForm } from './form-types';

const form = type({ name: requiredTextInput, email: emailInput, discount: percentInput });

it('returns the parsed values', () => {
  expect(validateForm(form, { name: ' Aebi ', email: '', discount: '2,5' }).value).toEqual({
    name: 'Aebi',
    email: '',
    discount: '2.5',
  });
});

it('reports a problem for every invalid field', () => {
  expect(validateForm(form, { name: '', email: 'aebi@', discount: '120' }).problems).toEqual([
    { code: 'numberOutOfRange', field: 'discount', params: { min: 0, max: 100 } },
    { code: 'invalidEmail', field: 'email' },
    { code: 'required', field: 'name' },
  ]);
});

it('reports the limit of a text that is too long', () => {
  expect(validateForm(form, { name: 'x'.repeat(501), email: '', discount: '' }).problems).toEqual([
    { code: 'textTooLong', field: 'name', params: { max: 500 } },
  ]);
});
