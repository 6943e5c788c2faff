import { expect, it } from 'vitest';
import { validateForm } from '../input/form-types';
import { codeForm, newPasswordForm, parseServerUrl } from './account-forms';

it.each([
  [' Craftsman.Example.org ', 'https://craftsman.example.org'],
  ['https://example.org:443/', 'https://example.org'],
  ['https://example.org:8443/settings/account', 'https://example.org:8443'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
])('reads the server address %j as %s', (text, expected) => {
  expect(parseServerUrl(text).value).toBe(expected);
});

it.each([
  '',
  'http://example.org',
  'http://localhost.example.org',
  'https://a.example@b.example',
  'a b',
])('refuses the server address %j', (text) => {
  expect(parseServerUrl(text).ok).toBe(false);
});

it('accepts a pasted code with spaces', () => {
  expect(validateForm(codeForm, { code: ' 1234 5678\n', newPassword: '' }).value.code).toBe(
    '12345678',
  );
});

it('refuses a short password at its field', () => {
  expect(
    validateForm(newPasswordForm, { code: '12345678', newPassword: '123456789' }).problems,
  ).toEqual([{ code: 'passwordTooShort', field: 'newPassword', params: { min: 10 } }]);
});
