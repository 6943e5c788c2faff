import type { ReactNode } from 'react';
import { NUMBER_FORMATS, NumberField } from '../../ui/fields/number-field';
import { useRowFieldStyle } from '../../ui/fields/use-row-field-style';
import type { ReportEditorProps } from './use-report-editor';

export const ENTRY_FIELD_WIDTH = 72;

interface EntryNumberFieldProps extends ReportEditorProps {
  /** `<entry id>/<field name>`. */
  fieldKey: string;
  format: keyof typeof NUMBER_FORMATS;
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function EntryNumberField({
  editor,
  fieldKey,
  format,
  ...props
}: EntryNumberFieldProps): ReactNode {
  const fieldStyle = useRowFieldStyle(ENTRY_FIELD_WIDTH);
  return (
    <NumberField
      {...props}
      numberFormat={NUMBER_FORMATS[format]}
      invalidText={editor.invalidTexts[fieldKey]}
      onInvalidTextChange={(text) => editor.setInvalidText(fieldKey, text)}
      error={editor.getFieldError(fieldKey)}
      style={fieldStyle}
    />
  );
}
