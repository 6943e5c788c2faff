import type { ReactNode } from 'react';
import { NUMBER_FORMATS, NumberField } from '../../../ui/fields/number-field';
import type { TextFieldProps } from '../../../ui/fields/text-field';
import { useLocalization } from '../../../ui/localization';
import type { LineEditorProps } from './editor-props';
import type { LineNumberField } from './invalid-inputs';

const FIELDS = {
  qty: { labelKey: 'fields.quantity', numberFormat: NUMBER_FORMATS.quantity },
  unitPrice: { labelKey: 'fields.unitPrice', numberFormat: NUMBER_FORMATS.price },
  discountPct: { labelKey: 'documents.lines.discount', numberFormat: NUMBER_FORMATS.percent },
} as const;

interface LineNumberInputProps extends Partial<TextFieldProps> {
  field: LineNumberField;
  editor: LineEditorProps;
}

export function LineNumberInput({
  field,
  editor: { line, invalidTexts, actions },
  ...inputProps
}: LineNumberInputProps): ReactNode {
  const { t } = useLocalization();
  const { labelKey, numberFormat } = FIELDS[field];
  return (
    <NumberField
      {...inputProps}
      autoComplete="off"
      label={t(labelKey)}
      numberFormat={numberFormat}
      value={line[field]}
      onChange={(value) => actions.changeLine(line.id, { [field]: value })}
      invalidText={invalidTexts[field]}
      onInvalidTextChange={(text) => actions.setInvalidText(`${line.id}/${field}`, text)}
    />
  );
}
