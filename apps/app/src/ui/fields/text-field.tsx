import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../theme';
import { Field, useControlStyles, type FieldProps } from './field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  /** Aligns the text at the end, with tabular figures. */
  numeric?: boolean;
  bold?: boolean;
  /** The minimum height of a `multiline` field, which grows with its text. */
  minLineCount?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  style,
  noteStyle,
  onChange,
  numeric,
  bold,
  minLineCount = 1,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, controlHeight, fontSizes } = useTheme();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const minHeight = controlHeight + (minLineCount - 1) * getLineHeight(fontSizes.body);
  return (
    <Field
      label={label}
      labelHidden={labelHidden}
      hint={hint}
      error={error}
      style={style}
      noteStyle={noteStyle}
    >
      {(ariaProps) => (
        <TextInput
          {...ariaProps}
          inputMode={numeric ? 'decimal' : undefined}
          placeholderTextColor={colors.placeholder}
          // iOS scrolls the screen to the caret only if the input does not scroll by itself.
          scrollEnabled={false}
          {...inputProps}
          onChangeText={onChange}
          style={[
            controlStyles.control,
            styles.input,
            numeric && styles.numeric,
            bold && styles.bold,
            inputProps.multiline && [styles.multiline, { minHeight }],
            error !== undefined && controlStyles.invalid,
          ]}
        />
      )}
    </Field>
  );
}

function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * 1.35);
}

const useStyles = createStyles(({ colors, fontSizes, inputTextAlign, controlHeight }) => ({
  input: {
    width: '100%',
    color: colors.text,
    fontSize: fontSizes.body,
    textAlign: inputTextAlign.start,
  },
  bold: { fontWeight: '600' },
  numeric: { textAlign: inputTextAlign.end, fontVariant: ['tabular-nums'] },
  multiline: {
    maxHeight: Platform.select({ web: 320 }),
    lineHeight: getLineHeight(fontSizes.body),
    paddingVertical: (controlHeight - getLineHeight(fontSizes.body)) / 2 - 1,
    textAlignVertical: 'top',
    fieldSizing: 'content',
  },
}));
