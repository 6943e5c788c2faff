import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { Touchable } from '../touchable';
import type { FieldProps } from './field';

interface CheckboxProps extends Omit<FieldProps, 'error'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  labelHidden,
  hint,
  value,
  onChange,
  disabled,
  style,
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={labelHidden ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, labelHidden && styles.centered, style]}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon glyph={Check} color={colors.onPrimary} size={16} />}
      </View>
      {!labelHidden && (
        <View style={styles.texts}>
          <Text>{label}</Text>
          {!!hint && (
            <Text variant="caption" color="secondaryText">
              {hint}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, controlHeight, iconSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: controlHeight,
    minWidth: controlHeight,
    borderRadius: RADIUS.control,
  },
  centered: { justifyContent: 'center' },
  box: {
    width: iconSize + 4,
    height: iconSize + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flexShrink: 1 },
}));
