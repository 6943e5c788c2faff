import type { MaterialEntry } from '@craftsman/domain/records/work-report';
import { calculateMaterialAmount } from '@craftsman/domain/reports/report-totals';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { useRowFieldStyle } from '../../ui/fields/use-row-field-style';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { SPACING } from '../../ui/theme';
import { ValueRow } from '../../ui/value-row';
import { UnitField } from '../forms/option-fields';
import { ENTRY_FIELD_WIDTH, EntryNumberField } from './entry-number-field';
import { useEntryList } from './use-entry-list';
import type { ReportEditorProps } from './use-report-editor';

interface MaterialRowProps extends ReportEditorProps {
  entry: MaterialEntry;
  autoFocus: boolean;
}

export function MaterialRow({ editor, entry, autoFocus }: MaterialRowProps): ReactNode {
  const { t, formats } = useLocalization();
  const { editEntry, deleteEntry } = useEntryList(editor, 'materials');
  const unitStyle = useRowFieldStyle(ENTRY_FIELD_WIDTH);
  const name = entry.description || t('reports.material');
  return (
    <Column role="group" aria-label={name} gap="sm" style={{ padding: SPACING.lg }}>
      <Row align="flex-start">
        <TextField
          label={t('fields.description')}
          labelHidden
          placeholder={t('fields.description')}
          value={entry.description}
          onChange={(description) => editEntry(entry.id, { description })}
          error={editor.getFieldError(`${entry.id}/description`)}
          multiline
          autoFocus={autoFocus}
          style={{ flex: 1 }}
        />
        <IconButton
          label={t('common.removeItem', { name })}
          icon={Trash}
          onPress={() => deleteEntry(entry, name)}
        />
      </Row>
      <Row wrap align="flex-start">
        <EntryNumberField
          editor={editor}
          fieldKey={`${entry.id}/qty`}
          format="quantity"
          label={t('fields.quantity')}
          value={entry.qty}
          onChange={(qty) => editEntry(entry.id, { qty })}
        />
        <UnitField
          value={entry.unit}
          onChange={(unit) => editEntry(entry.id, { unit })}
          style={unitStyle}
        />
        <EntryNumberField
          editor={editor}
          fieldKey={`${entry.id}/unitPrice`}
          format="price"
          label={t('fields.unitPrice')}
          value={entry.unitPrice}
          onChange={(unitPrice) => editEntry(entry.id, { unitPrice })}
        />
      </Row>
      <ValueRow
        label={t('fields.amount')}
        value={formats.formatAmount(calculateMaterialAmount(entry))}
      />
    </Column>
  );
}
