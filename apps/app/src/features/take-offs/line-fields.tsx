import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { MAX_SHORT_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import type { TakeOffLine } from '@craftsman/domain/records/take-off';
import type { Position } from '@craftsman/domain/take-offs/calculate-take-off';
import {
  parseCount,
  parseLength,
  POSITION_TYPES,
  type Factor,
} from '@craftsman/domain/take-offs/take-off-line';
import type { ReactNode } from 'react';
import type { FieldProps } from '../../ui/fields/field';
import { NumberField } from '../../ui/fields/number-field';
import type { OptionFieldProps } from '../../ui/fields/option-sheet-field';
import { PickerField } from '../../ui/fields/picker-field';
import { TextField, type TextFieldProps } from '../../ui/fields/text-field';
import { useLocalization } from '../../ui/localization';
import { CatalogPicker } from '../catalog/catalog-picker';
import { usePicker } from '../forms/record-picker';
import { getInputKey, type TakeOffEditor } from './use-take-off-editor';

const LENGTH_FORMAT = { parse: parseLength, format: String };
const COUNT_FORMAT = { parse: parseCount, format: String };

export interface LineProps {
  line: TakeOffLine;
  editor: TakeOffEditor;
}

export interface PositionProps {
  position: Position;
  editor: TakeOffEditor;
}

type LineFieldProps = LineProps & Partial<TextFieldProps>;

export function LabelField({ line, editor, ...props }: LineFieldProps): ReactNode {
  const { t } = useLocalization();
  return (
    <TextField
      label={t('fields.description')}
      {...props}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      value={line.label}
      onChange={(label) => editor.updateLine(line.id, { label })}
    />
  );
}

export function FactorField({
  line,
  editor,
  factor,
  ...props
}: LineFieldProps & { factor: Factor }): ReactNode {
  const { t } = useLocalization();
  const inputKey = getInputKey(line, factor);
  const isCount = factor === 'count';
  return (
    <NumberField
      {...props}
      label={t(`takeOffs.factors.${factor}`)}
      keyboardType={isCount ? 'number-pad' : 'decimal-pad'}
      numberFormat={isCount ? COUNT_FORMAT : LENGTH_FORMAT}
      value={String(line[factor] ?? '')}
      onChange={(value) =>
        editor.updateLine(line.id, isCount ? { count: Number(value) } : { [factor]: value || null })
      }
      invalidText={editor.invalidTexts[inputKey]}
      onInvalidTextChange={(text) => editor.setInvalidText(inputKey, text)}
    />
  );
}

export function CatalogItemField({
  position: { line, item },
  editor,
  ...props
}: PositionProps & Omit<FieldProps, 'label'>): ReactNode {
  const { t } = useLocalization();
  const { picker, openPicker } = usePicker<CatalogItem>(({ id }) =>
    editor.updateLine(line.id, { catalogItemId: id }),
  );
  return (
    <>
      <PickerField
        {...props}
        label={t('takeOffs.catalogItem')}
        valueText={item?.name}
        onPress={openPicker}
        onClear={() => editor.updateLine(line.id, { catalogItemId: null })}
      />
      {picker && <CatalogPicker {...picker} />}
    </>
  );
}

/** A line that has deductions must remain an area. */
export function useTypeFieldProps({
  position: { line, deductions },
  editor,
}: PositionProps): OptionFieldProps<TakeOffLine['type']> {
  const { t } = useLocalization();
  const types = POSITION_TYPES.filter((type) => type === 'area' || deductions.length === 0);
  return {
    label: t('takeOffs.type'),
    value: line.type,
    options: types.map((value) => ({ value, label: t(`takeOffs.types.${value}`) })),
    onChange: (type) => editor.updateLine(line.id, { type }),
  };
}
