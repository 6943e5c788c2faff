import { isPricedLine } from '@craftsman/domain/money/totals';
import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { MAX_LONG_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button, IconButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { Checkbox } from '../../../ui/fields/checkbox';
import { SelectField } from '../../../ui/fields/select-field';
import { TextField, type TextFieldProps } from '../../../ui/fields/text-field';
import { useRowFieldStyle } from '../../../ui/fields/use-row-field-style';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useLocalization } from '../../../ui/localization';
import { Sheet } from '../../../ui/overlays/sheet';
import { formatUnitPrice } from '../../catalog/format-unit-price';
import { UnitField, VatRateField } from '../../forms/option-fields';
import { LineTotal } from '../line-row';
import type { LineEditorProps } from './editor-props';
import { LineNumberInput } from './line-number-input';
import { LINE_TYPES } from './line-types';
import { useCatalogSuggestions } from './use-catalog-suggestions';

/** More would be hidden by the keyboard. */
const MAX_SUGGESTION_COUNT = 3;

interface LineSheetProps extends LineEditorProps {
  /** A new line opens the keyboard at its first missing value. */
  isNew: boolean;
  onClose: () => void;
}

interface PricingFieldsProps extends LineEditorProps {
  quantityProps: Pick<TextFieldProps, 'autoFocus' | 'ref'>;
}

function PricingFields({ quantityProps, ...editor }: PricingFieldsProps): ReactNode {
  const { t } = useLocalization();
  const { line, options, actions } = editor;
  const fieldStyle = useRowFieldStyle(100);
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        {line.type === 'item' && (
          <>
            <LineNumberInput field="qty" editor={editor} {...quantityProps} style={fieldStyle} />
            <UnitField
              value={line.unit}
              onChange={(unit) => actions.changeLine(line.id, { unit })}
              style={fieldStyle}
            />
          </>
        )}
        <LineNumberInput field="unitPrice" editor={editor} style={fieldStyle} />
        <LineNumberInput field="discountPct" editor={editor} style={fieldStyle} />
        {options.chargesVat && (
          <VatRateField
            value={line.vatRate}
            onChange={(vatRate) => actions.changeLine(line.id, { vatRate })}
            style={fieldStyle}
          />
        )}
      </Row>
      {options.allowsOptional && (
        <Checkbox
          label={t('documents.lines.makeOptional')}
          value={line.optional}
          onChange={(optional) => actions.changeLine(line.id, { optional })}
        />
      )}
    </>
  );
}

export function LineSheet({ isNew, onClose, ...editor }: LineSheetProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { line, total, actions } = editor;
  const { suggestions, changeDescription, applySuggestion } = useCatalogSuggestions(line, actions);
  const hasDescription = line.description !== '';
  const quantityRef = useRef<TextInput>(null);

  function selectItem(item: CatalogItem): void {
    applySuggestion(item);
    quantityRef.current?.focus();
  }

  return (
    <Sheet
      title={t(`documents.lineTypes.${line.type}`)}
      onClose={onClose}
      footer={
        <Row gap="lg">
          <IconButton
            variant="danger"
            icon={Trash}
            label={t('common.delete')}
            onPress={() => {
              actions.deleteLine(line);
              onClose();
            }}
          />
          <Column flex={1}>
            <LineTotal line={line} total={total} />
          </Column>
          <Button
            variant="primary"
            label={t('common.done')}
            onPress={onClose}
            style={styles.doneButton}
          />
        </Row>
      }
    >
      <TextField
        multiline
        autoFocus={isNew && !hasDescription}
        maxLength={MAX_LONG_TEXT_LENGTH}
        label={t('fields.description')}
        value={line.description}
        onChange={changeDescription}
      />
      <ListCard>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            subtitle={formatUnitPrice(item, localization)}
            onPress={() => selectItem(item)}
          />
        ))}
      </ListCard>
      {isPricedLine(line) && (
        <PricingFields
          {...editor}
          quantityProps={{ autoFocus: isNew && hasDescription, ref: quantityRef }}
        />
      )}
      <SelectField
        label={t('documents.lines.type')}
        options={LINE_TYPES.map(({ type }) => ({
          value: type,
          label: t(`documents.lineTypes.${type}`),
        }))}
        value={line.type}
        onChange={(type) => actions.changeLineType(line, type)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  doneButton: { minWidth: '40%' },
});
