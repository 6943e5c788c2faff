import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { Column } from '../layout';
import { SPACING, useTheme } from '../theme';
import { Field } from './field';
import type { OptionFieldProps } from './option-sheet-field';
import { useDomControlStyle } from './use-dom-control-style';

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactNode {
  const { iconSize } = useTheme();
  const style = {
    ...useDomControlStyle(fieldProps.error),
    paddingInline: `${SPACING.md}px ${iconSize + SPACING.xs}px`,
  };
  return (
    <Field {...fieldProps}>
      {(ariaProps) => (
        <Column justify="center">
          <select
            {...ariaProps}
            value={value}
            onChange={(event) => onChange(event.target.value as Value)}
            style={style}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <View style={styles.chevron}>
            <Icon glyph={ChevronDown} />
          </View>
        </Column>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chevron: { position: 'absolute', end: SPACING.sm, pointerEvents: 'none' },
});
