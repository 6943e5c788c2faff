import { useState, type ChangeEvent, type ReactNode } from 'react';
import type { DateFieldProps } from './date-field-props';
import { Field } from './field';
import { useDomControlStyle } from './use-dom-control-style';

const DATE_RANGE = { min: '1970-01-01', max: '2199-12-31' };

export function DateField({
  value,
  onChange,
  onClear,
  mode = 'date',
  ...fieldProps
}: DateFieldProps): ReactNode {
  const style = useDomControlStyle(fieldProps.error);
  // While a year is typed, the input passes through values such as 0020, which must not be saved.
  const [incompleteValue, setIncompleteValue] = useState<string>();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const isComplete = target.value !== '' && target.validity.valid;
    setIncompleteValue(isComplete ? undefined : target.value);
    if (isComplete) onChange(target.value);
    else if (target.value === '') onClear?.();
  }

  return (
    <Field {...fieldProps}>
      {(ariaProps) => (
        <input
          {...ariaProps}
          {...(mode === 'date' && DATE_RANGE)}
          type={mode}
          value={incompleteValue ?? value ?? ''}
          onChange={handleChange}
          onBlur={() => setIncompleteValue(undefined)}
          style={style}
        />
      )}
    </Field>
  );
}
