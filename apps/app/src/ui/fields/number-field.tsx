import {
  formatPriceInput,
  parseDecimal,
  parseHours,
  parsePercent,
  parsePrice,
} from '@craftsman/domain/input/parse-number';
import type { Result } from '@craftsman/domain/result';
import { useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocalization } from '../localization';
import { TextField, type TextFieldProps } from './text-field';

export interface NumberFormat {
  parse: (text: string) => Result<string>;
  /** Returns a text that `parse` reads as `value`. */
  format: (value: string) => string;
}

export const NUMBER_FORMATS = {
  quantity: { parse: parseDecimal, format: String },
  price: { parse: parsePrice, format: formatPriceInput },
  percent: { parse: parsePercent, format: (percent) => (percent === '0' ? '' : percent) },
  hours: { parse: parseHours, format: String },
} satisfies Record<string, NumberFormat>;

/** These occur on the way to a valid number, so they are shown only after the field loses focus. */
const INCOMPLETE_INPUT_CODES = ['required', 'invalidNumber', 'ambiguousPrice'];

const PLATFORM_PROPS = Platform.select<Partial<TextFieldProps>>({
  // The decimal pad has no minus sign and no colon.
  ios: { inputMode: undefined, keyboardType: 'numbers-and-punctuation', selectTextOnFocus: true },
  android: { inputMode: undefined, keyboardType: 'numeric', selectTextOnFocus: true },
  // react-native-web applies selectTextOnFocus after a timeout, which can discard a typed digit.
  web: { onFocus: ({ target }) => (target as unknown as HTMLInputElement).select() },
});

interface NumberFieldProps extends TextFieldProps {
  numberFormat: NumberFormat;
  /** The text to show instead of `value`, as last reported by `onInvalidTextChange`. */
  invalidText: string | undefined;
  onInvalidTextChange: (text: string | undefined) => void;
}

/** A field of an autosaving editor: `onChange` receives valid, normalised decimals only. */
export function NumberField({
  numberFormat,
  value,
  onChange,
  invalidText,
  onInvalidTextChange,
  ...props
}: NumberFieldProps): ReactNode {
  const { translateProblem } = useLocalization();
  const [typedText, setTypedText] = useState<string>();
  const valueBeforeEdit = useRef(value);
  const result = invalidText === undefined ? undefined : numberFormat.parse(invalidText);
  const problem = result?.ok === false ? result.problems[0] : undefined;
  const isProblemShown =
    problem && (typedText === undefined || !INCOMPLETE_INPUT_CODES.includes(problem.code));

  function handleChange(text: string): void {
    const parsed = numberFormat.parse(text);
    if (typedText === undefined) valueBeforeEdit.current = value;
    setTypedText(text);
    if (!parsed.ok || invalidText !== undefined) onInvalidTextChange(parsed.ok ? undefined : text);
    // An invalid text restores the value, so that typing 120 % does not leave 12 % in the record.
    const newValue = parsed.ok ? parsed.value : valueBeforeEdit.current;
    if (newValue !== value) onChange(newValue);
  }

  return (
    <TextField
      numeric
      {...PLATFORM_PROPS}
      {...props}
      value={typedText ?? invalidText ?? numberFormat.format(value)}
      onChange={handleChange}
      onBlur={() => setTypedText(undefined)}
      error={isProblemShown ? translateProblem(problem) : props.error}
    />
  );
}
