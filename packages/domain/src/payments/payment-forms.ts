import { type } from '../arktype';
import { defineInput } from '../input/form-types';
import { parseAmount } from '../input/parse-number';
import { isPositive } from '../money/decimal';
import { plainDate } from '../records/field-types';
import { createFailure, type Result } from '../result';

function parsePositiveAmount(text: string): Result<string> {
  const amount = parseAmount(text);
  return !amount.ok || isPositive(amount.value) ? amount : createFailure('amountNotPositive');
}

export const dateForm = type({ date: plainDate });
export const creditNoteForm = type({ amount: defineInput(parsePositiveAmount) });
export const refundForm = dateForm.merge(creditNoteForm);
export const paymentForm = refundForm.merge({ writesOffRest: 'boolean', isAdditional: 'boolean' });
