import { useState, type ChangeEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../layout';
import { useLocalization } from '../localization';
import { Text } from '../text';
import { SPACING } from '../theme';
import type { DateFieldProps } from './date-field-props';
import { Field } from './field';
import { formatDateValue } from './format-date-value';
import { useDomControlStyle } from './use-dom-control-style';

const DATE_RANGE = { min: '1970-01-01', max: '2199-12-31' };

/**
 * The browser formats its input in its own language, such as 03/04/2027 for 4 March. Except while
 * it is edited, the value is therefore drawn over it in the app's format.
 */
export function DateField({
  value,
  onChange,
  onClear,
  mode = 'date',
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formats, direction } = useLocalization();
  const [isFocused, setIsFocused] = useState(false);
  const style = useDomControlStyle(fieldProps.error);
  // While a year is typed, the input passes through values such as 0020, which must not be saved.
  const [incompleteValue, setIncompleteValue] = useState<string>();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const isComplete = target.value !== '' && target.validity.valid;
    setIncompleteValue(isComplete ? undefined : target.value);
    if (isComplete) onChange(target.value);
    else if (target.value === '') onClear?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    setIncompleteValue(undefined);
  }

  return (
    <Field {...fieldProps}>
      {(ariaProps) => (
        <Column justify="center">
          <input
            {...ariaProps}
            {...(mode === 'date' && DATE_RANGE)}
            type={mode}
            value={incompleteValue ?? value ?? ''}
            onChange={handleChange}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={isFocused ? style : { ...style, WebkitTextFillColor: 'transparent' }}
          />
          {!isFocused && value !== null && (
            <Text aria-hidden numeric style={[styles.formattedValue, styles[direction]]}>
              {formatDateValue(value, mode, formats)}
            </Text>
          )}
        </Column>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  formattedValue: { position: 'absolute', pointerEvents: 'none' },
  ltr: { start: SPACING.md + 1 },
  // The browser's language decides on which side the input's calendar button is.
  rtl: { alignSelf: 'center' },
});
