import { isPricedLine } from '@craftsman/domain/money/totals';
import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { MAX_LONG_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button, IconButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { TextField, type TextFieldProps } from '../../../ui/fields/text-field';
import { useRowFieldStyle } from '../../../ui/fields/use-row-field-style';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useLocalization } from '../../../ui/localization';
import { Sheet } from '../../../ui/overlays/sheet';
import { formatUnitPrice } from '../../catalog/format-unit-price';
import type { LineEditorProps } from './editor-props';
import { LineField } from './line-field';
import { LiveLineTotal } from './live-line-total';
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
  const { line, options } = editor;
  const fieldStyle = useRowFieldStyle(100);
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        {line.type === 'item' && (
          <>
            <LineField field="qty" editor={editor} {...quantityProps} style={fieldStyle} />
            <LineField field="unit" editor={editor} style={fieldStyle} />
          </>
        )}
        <LineField field="unitPrice" editor={editor} style={fieldStyle} />
        <LineField field="discountPct" editor={editor} style={fieldStyle} />
        {options.chargesVat && <LineField field="vatRate" editor={editor} style={fieldStyle} />}
      </Row>
      {options.allowsOptional && <LineField field="optional" editor={editor} />}
    </>
  );
}

function LineForm({ isNew, ...editor }: Omit<LineSheetProps, 'onClose'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { line, actions } = editor;
  const { description, suggestions, changeDescription, applySuggestion } = useCatalogSuggestions(
    line,
    actions,
  );
  const hasDescription = description !== '';
  const quantityRef = useRef<TextInput>(null);

  function selectItem(item: CatalogItem): void {
    applySuggestion(item);
    quantityRef.current?.focus();
  }

  return (
    <>
      <TextField
        multiline
        autoFocus={isNew && !hasDescription}
        maxLength={MAX_LONG_TEXT_LENGTH}
        label={t('fields.description')}
        value={description}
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
      <LineField field="type" editor={editor} />
    </>
  );
}

export function LineSheet({ isNew, onClose, ...editor }: LineSheetProps): ReactNode {
  const { t } = useLocalization();

  function deleteLine(): void {
    editor.actions.deleteLine(editor.line.id);
    onClose();
  }

  return (
    <Sheet
      title={t(`documents.lineTypes.${editor.line.type}`)}
      onClose={onClose}
      footer={
        <Row gap="lg">
          <IconButton
            variant="danger"
            icon={Trash}
            label={t('common.delete')}
            onPress={deleteLine}
          />
          <Column flex={1}>
            <LiveLineTotal {...editor} />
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
      <LineForm {...editor} isNew={isNew} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  doneButton: { minWidth: '40%' },
});
