import { useState, type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { createStyles, RADIUS, SPACING, useTheme } from './theme';
import { Touchable, type PressTarget } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'primary',
  danger: 'danger',
} as const;

export interface Action extends PressTarget {
  label: string;
  icon?: IconGlyph;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  /** Shows the icon alone. `label` remains the accessible name. */
  iconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** While a promise returned by `onPress` is pending, the button shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'secondary',
  iconOnly,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors[LABEL_COLORS[variant]];
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    if (isBusy) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    setIsBusy(true);
    await result.finally(() => setIsBusy(false));
  }

  return (
    <Touchable
      {...props}
      aria-label={iconOnly ? label : undefined}
      aria-busy={isBusy}
      onPress={onPress && handlePress}
      style={[styles.button, styles[variant], iconOnly && styles.iconOnly, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon glyph={icon} color={color} />
      )}
      {!iconOnly && (
        <Text bold align="center" color={LABEL_COLORS[variant]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton(props: ButtonProps & { icon: IconGlyph }): ReactNode {
  return <Button variant="plain" {...props} iconOnly />;
}

const useStyles = createStyles(({ colors, tones, controlHeight }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: controlHeight,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  plain: { paddingHorizontal: SPACING.md },
  danger: { backgroundColor: tones.danger.background },
  iconOnly: { width: controlHeight, paddingHorizontal: 0 },
}));
