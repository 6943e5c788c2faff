import type { Result } from '@craftsman/domain/result';
import type { FieldValues } from 'react-hook-form';
import { useDraftForm, type DraftForm, type DraftFormOptions } from '../forms/use-draft-form';

interface CommandFormOptions<Input, Output, Value> extends Omit<
  DraftFormOptions<Input, Output>,
  'onSubmit'
> {
  save: (fields: NoInfer<Output>, changes: Partial<NoInfer<Output>>) => Promise<Result<Value>>;
  onSaved: (value: Value) => void;
}

/** A `useDraftForm` that runs a command, and passes its result on if it succeeds. */
export function useCommandForm<Input extends FieldValues, Output extends FieldValues, Value>({
  save,
  onSaved,
  ...options
}: CommandFormOptions<Input, Output, Value>): DraftForm<Input, Output> {
  return useDraftForm<Input, Output>({
    ...options,
    async onSubmit({ fields, changes }) {
      const result = await save(fields, changes);
      if (result.ok) onSaved(result.value);
      return result.ok;
    },
  });
}
