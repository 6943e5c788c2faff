import type { DocumentLine } from '@craftsman/domain/records/document';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { Checkbox } from '../../../ui/fields/checkbox';
import { NUMBER_FORMATS, NumberField } from '../../../ui/fields/number-field';
import { SelectField } from '../../../ui/fields/select-field';
import type { TextFieldProps } from '../../../ui/fields/text-field';
import { useLocalization } from '../../../ui/localization';
import { UnitField, VatRateField } from '../../forms/option-fields';
import type { LineEditorProps } from './editor-props';
import { LINE_TYPES } from './line-types';
import { useLiveLineField } from './live-draft';

const NUMBER_FIELDS = {
  qty: { labelKey: 'fields.quantity', numberFormat: NUMBER_FORMATS.quantity },
  unitPrice: { labelKey: 'fields.unitPrice', numberFormat: NUMBER_FORMATS.price },
  discountPct: { labelKey: 'documents.lines.discount', numberFormat: NUMBER_FORMATS.percent },
} as const;

interface LineFieldProps extends Pick<
  TextFieldProps,
  'labelHidden' | 'style' | 'noteStyle' | 'id' | 'autoFocus' | 'ref'
> {
  field: Exclude<keyof DocumentLine, 'id' | 'description'>;
  editor: LineEditorProps;
}

function LineControl({
  field,
  editor: { line: settledLine, invalidTexts, actions },
  ...props
}: LineFieldProps): ReactNode {
  const { t } = useLocalization();
  const line = { ...settledLine, [field]: useLiveLineField(settledLine, field) };
  const changeValue = (value: string | boolean): void =>
    actions.changeLine(line.id, { [field]: value });

  switch (field) {
    case 'unit':
      return <UnitField {...props} value={line.unit} onChange={changeValue} />;
    case 'vatRate':
      return <VatRateField {...props} value={line.vatRate} onChange={changeValue} />;
    case 'optional':
      return (
        <Checkbox
          {...props}
          label={t('documents.lines.makeOptional')}
          value={line.optional}
          onChange={changeValue}
        />
      );
    case 'type':
      return (
        <SelectField
          {...props}
          label={t('documents.lines.type')}
          options={LINE_TYPES.map(({ type }) => ({
            value: type,
            label: t(`documents.lineTypes.${type}`),
          }))}
          value={line.type}
          onChange={(type) => actions.changeLineType(line.id, type)}
        />
      );
    default:
      return (
        <NumberField
          {...props}
          autoComplete="off"
          label={t(NUMBER_FIELDS[field].labelKey)}
          numberFormat={NUMBER_FIELDS[field].numberFormat}
          value={line[field]}
          onChange={changeValue}
          invalidText={invalidTexts[field]}
          onInvalidTextChange={(text) => actions.setInvalidText(`${line.id}/${field}`, text)}
        />
      );
  }
}

function listUsedValues({
  editor: { line, invalidTexts, actions },
  ...props
}: LineFieldProps): unknown[] {
  return [props, line.id, invalidTexts, actions];
}

/** The control of one field of a line. A change of another field does not render it again. */
export const LineField = memo(LineControl, (previous, next) =>
  isDeepEqual(listUsedValues(previous), listUsedValues(next)),
);
