import type { Problem } from '@craftsman/domain/result';
import { useLocalization } from '../../ui/localization';

/** Returns a function that gives the message of a field's first problem. */
export function useFieldErrors(problems: Problem[]): (field: string) => string | undefined {
  const { translateProblem } = useLocalization();
  return (field) => {
    const fieldProblem = problems.find((problem) => problem.field === field);
    return fieldProblem && translateProblem(fieldProblem);
  };
}
