import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../ui/fields/text-field';

interface Binding<Input extends FieldValues, Output, Name> {
  control: Control<Input, unknown, Output>;
  name: Name;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds any field component to a form. */
export function FormField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  children,
  ...binding
}: Binding<Input, Output, Name> & {
  children: (field: BoundField<FieldPathValue<Input, Name>>) => ReactNode;
}): ReactNode {
  const { field, fieldState } = useController(binding);
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  });
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...props
}: Binding<Input, Output, FieldPath<Input>> &
  Omit<TextFieldProps, 'value' | 'onChange'> &
  Partial<Pick<TextFieldProps, 'onChange'>>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function handleChange(text: string): void {
    field.onChange(text);
    onChange?.(text);
  }

  // An untouched empty field is validated on submit only, so that leaving a form shifts no layout.
  function handleBlur(): void {
    if (field.value !== '') field.onBlur();
  }

  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChange={handleChange}
      onBlur={handleBlur}
      error={fieldState.error?.message}
    />
  );
}
