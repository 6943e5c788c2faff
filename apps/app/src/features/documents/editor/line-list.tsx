import type { DocumentLine } from '@craftsman/domain/records/document';
import isDeepEqual from 'fast-deep-equal';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { Column, Divider, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useLocalization } from '../../../ui/localization';
import { Touchable } from '../../../ui/touchable';
import { LineRow } from '../line-row';
import type { LineEditorProps, LinesEditorProps } from './editor-props';
import { containsInvalidText } from './invalid-inputs';
import { LineSheet } from './line-sheet';
import { LinesSection } from './lines-section';

interface Selection {
  lineId?: string;
  isNew?: boolean;
}

interface EditableRowProps extends LineEditorProps {
  isReordering: boolean;
  onSelect: (selection: Selection) => void;
}

function EditableRow({
  line,
  total,
  invalidTexts,
  actions,
  isReordering,
  onSelect,
}: EditableRowProps): ReactNode {
  const { t } = useLocalization();
  if (isReordering) {
    return (
      <ListRow
        title={line.description}
        selected={line.type === 'heading'}
        action={
          <Row gap="xs">
            <IconButton
              icon={ArrowUp}
              label={t('documents.lines.moveUp')}
              onPress={() => actions.shiftLine(line.id, -1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('documents.lines.moveDown')}
              onPress={() => actions.shiftLine(line.id, 1)}
            />
          </Row>
        }
      />
    );
  }
  const error = containsInvalidText(invalidTexts) ? t('problems.documentInputInvalid') : undefined;
  const description = line.description || t(`documents.lineTypes.${line.type}`);
  return (
    <Touchable onPress={() => onSelect({ lineId: line.id })}>
      <LineRow line={{ ...line, description }} total={total} maxLineCount={3} error={error} />
    </Touchable>
  );
}

/** Includes the divider, which `ListCard` would render again for every row on each change. */
function DividedRow({
  hasDivider,
  ...props
}: EditableRowProps & { hasDivider: boolean }): ReactNode {
  return (
    <>
      {hasDivider && <Divider />}
      <EditableRow {...props} />
    </>
  );
}

const MemoizedRow = memo(DividedRow, isDeepEqual);

/** The lines on a touch screen: a list whose rows open in a sheet. */
export function LineList({ rows, actions, error }: LinesEditorProps): ReactNode {
  const { t } = useLocalization();
  const [selection, setSelection] = useState<Selection>({});
  const [isReordering, setIsReordering] = useState(false);
  const selectedRow = rows.find((row) => row.line.id === selection.lineId);

  function addLine(content: Partial<DocumentLine>): void {
    setIsReordering(false);
    setSelection({ lineId: actions.addLines([content]), isNew: true });
  }

  function closeSheet(row: LineEditorProps): void {
    if (actions.isLineBlank(row.line.id) && !containsInvalidText(row.invalidTexts))
      actions.deleteLine(row.line.id);
    setSelection({});
  }

  return (
    <LinesSection
      onAdd={addLine}
      error={error}
      action={
        rows.length > 1 && (
          <Button
            variant="plain"
            label={t(isReordering ? 'common.done' : 'documents.lines.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
    >
      <ListCard>
        {rows.length > 0 && (
          <Column>
            {rows.map((row, index) => (
              <MemoizedRow
                key={row.line.id}
                {...row}
                hasDivider={index > 0}
                isReordering={isReordering}
                onSelect={setSelection}
              />
            ))}
          </Column>
        )}
      </ListCard>
      {selectedRow && (
        <LineSheet
          {...selectedRow}
          isNew={selection.isNew === true}
          onClose={() => closeSheet(selectedRow)}
        />
      )}
    </LinesSection>
  );
}
