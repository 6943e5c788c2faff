import type { ReactNode } from 'react';
import { NUMBER_FORMATS, NumberField } from '../../ui/fields/number-field';
import type { ReportEditorProps } from './use-report-editor';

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
  return (
    <NumberField
      {...props}
      numberFormat={NUMBER_FORMATS[format]}
      invalidText={editor.invalidTexts[fieldKey]}
      onInvalidTextChange={(text) => editor.setInvalidText(fieldKey, text)}
      error={editor.getFieldError(fieldKey)}
      style={{ flex: 1 }}
    />
  );
}
