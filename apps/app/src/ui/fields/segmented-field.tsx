import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { createStyles, RADIUS, SPACING } from '../theme';
import { Touchable } from '../touchable';
import { Field } from './field';
import type { OptionFieldProps } from './option-sheet-field';

/** Chooses one of a few options, all of them visible. With `labelHidden` it serves as a list filter. */
export function SegmentedField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      {(ariaProps) => (
        <View {...ariaProps} role="radiogroup" style={styles.track}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                disabled={option.disabled}
                onPress={() => onChange(option.value)}
                style={[styles.segment, isSelected && styles.selected]}
              >
                <Text
                  variant="caption"
                  bold
                  align="center"
                  color={isSelected ? 'primary' : 'secondaryText'}
                >
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, tones, controlHeight }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: tones.neutral.background,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: controlHeight,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.card, borderColor: colors.primary },
}));
