import { expect, it } from 'vitest';
import { codeForm } from '../account/account-forms';
import { parseOrdinaryIban } from '../company/iban';
import { parseVatNumber } from '../company/vat';
import { validateForm } from '../input/form-types';
import { normalizeSlipText } from '../qr-bill/characters';

it('a sign-in code takes Arabic-Indic digits', () => {
  expect(validateForm(codeForm, { code: '١٢٣٤ ٥٦٧٨', newPassword: '' })).toMatchObject({
    value: { code: '12345678' },
  });
});

it('an IBAN takes Persian digits', () => {
  expect(parseOrdinaryIban('CH۵۸ ۰۰۷۹ ۱۱۲۳ ۰۰۰۸ ۸۹۰۱ ۲').value).toBe('CH5800791123000889012');
});

it('a VAT number takes Arabic-Indic digits', () => {
  expect(parseVatNumber('CHE-١٠٦.٠١٧.٠٨٦').value).toBe('CHE-106.017.086 MWST');
});

it('a postcode in Arabic-Indic digits reaches the slip', () => {
  expect(normalizeSlipText('٨٠٠١')).toBe('8001');
});
