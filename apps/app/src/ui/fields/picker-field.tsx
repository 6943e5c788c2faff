import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../button';
import { Icon, type IconGlyph } from '../icon';
import { useLocalization } from '../localization';
import { Text } from '../text';
import { createStyles, SPACING } from '../theme';
import { Touchable } from '../touchable';
import { Field, useControlStyles, type FieldProps } from './field';

interface PickerFieldProps extends FieldProps {
  /** The text of the chosen value, or `undefined` if there is none. */
  valueText: string | undefined;
  icon?: IconGlyph;
  onPress: () => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

/** A field that shows a chosen value and opens a picker. */
export function PickerField({
  valueText,
  icon = ChevronDown,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const isClearable = onClear !== undefined && valueText !== undefined;
  const text = valueText ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      {(ariaProps) => (
        <View>
          <Touchable
            aria-label={`${fieldProps.label}: ${text}`}
            aria-describedby={ariaProps['aria-describedby']}
            onPress={onPress}
            style={[
              controlStyles.control,
              styles.button,
              isClearable && styles.clearable,
              ariaProps['aria-invalid'] && controlStyles.invalid,
            ]}
          >
            <Text numberOfLines={1} color={valueText === undefined ? 'placeholder' : 'text'}>
              {text}
            </Text>
            {!isClearable && <Icon glyph={icon} />}
          </Touchable>
          {isClearable && (
            <IconButton
              label={t('common.clearField', { field: fieldProps.label })}
              icon={X}
              onPress={onClear}
              style={styles.clearButton}
            />
          )}
        </View>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ controlHeight }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  clearable: { paddingEnd: controlHeight },
  clearButton: { position: 'absolute', end: 0 },
}));
