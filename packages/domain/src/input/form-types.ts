import { type, type ArkError, type Out, type Type } from '../arktype';
import { shortText } from '../records/field-types';
import { createFailure, createProblem, createSuccess, type Problem, type Result } from '../result';
import { parsePercent, parsePrice } from './parse-number';

declare global {
  interface ArkEnv {
    meta(): { inputProblem?: Problem };
  }
}

type InputType<Value> = Type<(text: string) => Out<Value>>;

/** Defines a form field that holds typed text and yields the value that `parse` returns. */
export function defineInput<Value>(parse: (text: string) => Result<Value>): InputType<Value> {
  return shortText.pipe((text, context) => {
    const result = parse(text);
    if (result.ok) return result.value;
    return context.error({
      code: 'predicate',
      expected: 'valid input',
      meta: { inputProblem: result.problems[0] },
    });
  }) as unknown as InputType<Value>;
}

function parseRequiredText(text: string): Result<string> {
  return text.trim() === '' ? createFailure('required') : createSuccess(text.trim());
}

/** Accepts an empty text or one e-mail address. */
export function parseEmail(text: string): Result<string> {
  const email = text.trim();
  const isValid = email === '' || /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(email);
  return isValid ? createSuccess(email) : createFailure('invalidEmail');
}

export const textInput = defineInput((text) => createSuccess(text.trim()));
export const requiredTextInput = defineInput(parseRequiredText);
export const emailInput = defineInput(parseEmail);
export const priceInput = defineInput(parsePrice);
export const percentInput = defineInput(parsePercent);

function convertToProblem(error: ArkError): Problem {
  const field = error.path.join('.');
  if (error.hasCode('maxLength'))
    return createProblem('textTooLong', { field, params: { max: error.rule } });
  return { ...(error.meta?.inputProblem ?? createProblem('required')), field };
}

/** Runs an arktype form definition on `values`, and converts its errors to problems. */
export function validateForm<Output>(
  form: (values: unknown) => Output | type.errors,
  values: unknown,
): Result<Output> {
  const output = form(values);
  if (output instanceof type.errors)
    return { ok: false, problems: Array.from(output, convertToProblem) };
  return createSuccess(output);
}
