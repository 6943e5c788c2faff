import { useId, type ReactNode } from 'react';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';
import { Column } from '../layout';
import { Text } from '../text';
import { createStyles, RADIUS, SPACING } from '../theme';

export interface FieldProps {
  label: string;
  /** For a table cell, whose column has a heading. `label` remains the accessible name. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  /** Styles the hint or the error, which in a narrow table cell must be wider than the control. */
  noteStyle?: StyleProp<TextStyle>;
}

export interface ControlAriaProps {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  labelHidden,
  hint,
  error,
  style,
  noteStyle,
  children,
}: FieldProps & { children: (ariaProps: ControlAriaProps) => ReactNode }): ReactNode {
  const noteId = useId();
  const note = error ?? hint;
  return (
    <Column gap="xs" style={style}>
      {!labelHidden && (
        <Text aria-hidden variant="caption" color="secondaryText" bold>
          {label}
        </Text>
      )}
      {children({
        'aria-label': label,
        'aria-invalid': error !== undefined,
        'aria-describedby': note ? noteId : undefined,
      })}
      {!!note && (
        <Text
          id={noteId}
          style={noteStyle}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

export const useControlStyles = createStyles(({ colors, controlHeight }) => ({
  control: {
    minHeight: controlHeight,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
