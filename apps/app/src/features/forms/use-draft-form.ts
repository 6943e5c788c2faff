import { pickFields } from '@craftsman/domain/records/pick-fields';
import type { Problem } from '@craftsman/domain/result';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDraftStorage } from './use-draft-storage';
import { useFormResolver, type FormDefinition } from './use-form-resolver';

interface Submission<Output> {
  fields: Output;
  /** The subset of `fields` that the user changed. */
  changes: Partial<Output>;
}

export interface DraftFormOptions<Input, Output> {
  /** Identifies the unsaved input, such as `customers/<id>`. */
  draftKey: string;
  definition: FormDefinition<Input, Output>;
  /** Rules that span several fields. They run once each field is valid. */
  checkFields?: (fields: Output) => Problem[];
  initialValues: NoInfer<Input>;
  /** Resolves to whether the submission was saved. */
  onSubmit: (submission: Submission<NoInfer<Output>>) => Promise<boolean>;
}

export interface DraftForm<Input extends FieldValues, Output = unknown> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submitForm: () => Promise<void>;
  /** True if the form opened with unsaved input from earlier. */
  hasRestoredDraft: boolean;
  discardDraft: () => void;
}

export type FormFor<Definition extends { inferIn: FieldValues; infer: unknown }> = DraftForm<
  Definition['inferIn'],
  Definition['infer']
>;

function listChangedFields<Input extends FieldValues>(baseline: Input, values: Input): string[] {
  return Object.keys(values).filter((field) => !isDeepEqual(baseline[field], values[field]));
}

/** A form with a save button, whose unsaved input survives navigation and reload. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>({
  draftKey,
  definition,
  checkFields,
  initialValues,
  onSubmit,
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const { readDraft, writeDraft } = useDraftStorage<Input>(draftKey);
  const [baseline, setBaseline] = useState<Input>(initialValues);
  const [restoredDraft, setRestoredDraft] = useState(readDraft);

  const resolver = useFormResolver(definition, checkFields);
  const form = useForm<Input, unknown, Output>({
    mode: 'onTouched',
    resolver,
    defaultValues: { ...baseline, ...restoredDraft } as DefaultValues<Input>,
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          writeDraft(pickFields(values, listChangedFields(baseline, values)) as Partial<Input>),
      }),
    [subscribe, baseline, writeDraft],
  );

  function clearDraft(): void {
    writeDraft({});
    setRestoredDraft({});
  }

  const submitForm = form.handleSubmit(async (fields) => {
    const values = structuredClone(form.getValues());
    const changes = pickFields(fields, listChangedFields(baseline, values)) as Partial<Output>;
    if (!(await onSubmit({ fields, changes }))) return;
    setBaseline(values);
    clearDraft();
  });

  function discardDraft(): void {
    form.reset(baseline);
    clearDraft();
  }

  return {
    ...form,
    submitForm: () => submitForm(),
    hasRestoredDraft: Object.keys(restoredDraft).length > 0,
    discardDraft,
  };
}
