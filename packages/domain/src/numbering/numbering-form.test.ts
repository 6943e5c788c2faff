import { expect, it } from 'vitest';
import { buildCompanyFields } from '../../test/record-builders';
import { validateForm } from '../input/form-types';
import {
  convertNumberingToChanges,
  createNumberingInput,
  numberingForm,
  numberSeriesForm,
} from './numbering-form';

it("stores a first number for this year's prefix and keeps last year's", () => {
  const company = buildCompanyFields({ firstNumbers: { 'R-2026-': 150 } });
  const input = {
    ...createNumberingInput(company, '', '2027-01-08'),
    invoice: { prefix: 'R-{year}-', firstNumber: '42' },
  };
  const changes = convertNumberingToChanges(
    company,
    validateForm(numberingForm, input).value,
    '2027-01-08',
  );
  expect(changes.firstNumbers).toMatchObject({ 'R-2026-': 150, 'R-2027-': 42 });
});

it('rejects a placeholder other than {year}', () => {
  expect(
    validateForm(numberSeriesForm, { prefix: 'R-{jahr}-', firstNumber: '1' }).problems,
  ).toEqual([{ code: 'invalidPrefix', field: 'prefix' }]);
});
