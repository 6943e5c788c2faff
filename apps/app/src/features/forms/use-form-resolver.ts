import type { type } from '@craftsman/domain/arktype';
import { validateForm } from '@craftsman/domain/input/form-types';
import { createResult, type Problem } from '@craftsman/domain/result';
import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import { useLocalization } from '../../ui/localization';

/** An arktype form definition. */
export type FormDefinition<Input, Output> = { inferIn: Input; infer: Output } & ((
  values: unknown,
) => unknown);

/** Validates a form, with errors in the interface language. `checkFields` runs once each field is valid. */
export function useFormResolver<Input extends FieldValues, Output>(
  definition: FormDefinition<Input, Output>,
  checkFields?: (fields: Output) => Problem[],
): Resolver<Input, unknown, Output> {
  const { translateProblem } = useLocalization();
  return (values) => {
    const parsed = validateForm(definition as (values: unknown) => Output | type.errors, values);
    const result = parsed.ok
      ? createResult(parsed.value, checkFields?.(parsed.value) ?? [])
      : parsed;
    if (result.ok) return { values: result.value, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const problem of result.problems)
      set(errors, problem.field ?? 'root', {
        type: problem.code,
        message: translateProblem(problem),
      });
    return { values: {}, errors };
  };
}
