import type { DocumentLine } from '@craftsman/domain/records/document';
import { getUnitLabels } from '@craftsman/paperwork/exports/field-labels';
import { readPastedLines } from '@craftsman/paperwork/imports/pasted-lines';
import isDeepEqual from 'fast-deep-equal';
import {
  memo,
  useState,
  type ClipboardEvent,
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { flushSync } from 'react-dom';
import { View } from 'react-native';
import { useLocalization } from '../../../../ui/localization';
import { useToast } from '../../../../ui/overlays/toast';
import { Text } from '../../../../ui/text';
import { createStyles, RADIUS, SPACING, useTheme } from '../../../../ui/theme';
import { useLatestCallback } from '../../../../ui/use-latest-callback';
import { VirtualRows } from '../../../../ui/virtual-rows.web';
import type { LineEditorProps, LinesEditorProps } from '../editor-props';
import { LinesSection } from '../lines-section';
import { focusCell } from './cell-focus.web';
import { LineTableRow } from './line-table-row.web';
import { COLUMNS, TableRowLayout } from './table-layout.web';

/** The suggestions of the focused row overlap the next rows. */
const FOCUSED_ROW_STYLE: CSSProperties = { position: 'relative', zIndex: 1 };

interface BodyRowProps {
  editor: LineEditorProps;
  isFocused: boolean;
  onKeyDown: (event: KeyboardEvent, lineId: string) => void;
  onPaste: (event: ClipboardEvent, lineId: string) => void;
  onFocus: (lineId: string) => void;
}

function BodyRow({ editor, isFocused, onKeyDown, onPaste, onFocus }: BodyRowProps): ReactNode {
  const lineId = editor.line.id;
  return (
    <div
      style={isFocused ? FOCUSED_ROW_STYLE : undefined}
      onKeyDownCapture={(event) => onKeyDown(event, lineId)}
      onPaste={(event) => onPaste(event, lineId)}
      onFocus={() => onFocus(lineId)}
    >
      <LineTableRow {...editor} />
    </div>
  );
}

const MemoizedRow = memo(BodyRow, isDeepEqual);

/** The browser's search and screen readers thus find the lines outside the viewport. */
function renderDescriptions(rows: LineEditorProps[], lineHeight: number): ReactNode {
  return (
    <div role="row">
      <div
        role="cell"
        style={{ whiteSpace: 'pre', color: 'transparent', lineHeight: `${lineHeight}px` }}
      >
        {rows.map(({ line }) => line.description.replaceAll('\n', ' ')).join('\n')}
      </div>
    </div>
  );
}

function HeaderRow({ chargesVat }: { chargesVat: boolean }): ReactNode {
  const { t } = useLocalization();
  const cells = COLUMNS.filter(({ name }) => chargesVat || name !== 'vatRate').map(
    ({ name, labelKey }) => [
      name,
      <Text variant="caption" color="secondaryText" align={name === 'total' ? 'end' : 'start'}>
        {labelKey && t(labelKey)}
      </Text>,
    ],
  );
  return <TableRowLayout cellRole="columnheader" cells={Object.fromEntries(cells)} />;
}

/** The lines on a desktop: a table that works by keyboard alone and takes rows from a spreadsheet. */
export function LineTable({ rows, actions, error }: LinesEditorProps): ReactNode {
  const { t, translateProblem } = useLocalization();
  const styles = useStyles();
  const { controlHeight } = useTheme();
  const showToast = useToast();
  const [focusedLineId, setFocusedLineId] = useState<string>();
  const focusedIndex = rows.findIndex((row) => row.line.id === focusedLineId);
  const [firstRow] = rows;

  function addAndFocusLines(contents: Partial<DocumentLine>[], previousLineId?: string): boolean {
    const lineId = actions.addLines(contents, previousLineId);
    // The new row must be in the DOM before it can take the focus.
    flushSync(() => setFocusedLineId(lineId));
    focusCell(lineId, contents.at(-1)?.unit ? 'qty' : 'description');
    return lineId !== undefined;
  }

  function deleteBlankLine(lineId: string): void {
    const index = rows.findIndex((row) => row.line.id === lineId);
    focusCell((rows[index - 1] ?? rows[index + 1])?.line.id, 'description');
    actions.deleteLine(lineId);
  }

  const handleKeyDown = useLatestCallback((event: KeyboardEvent, lineId: string): void => {
    const target = event.target as HTMLElement;
    const isChoosingSuggestion = target.hasAttribute('aria-activedescendant');
    if (
      !target.matches('input, textarea, select') ||
      isChoosingSuggestion ||
      event.nativeEvent.isComposing
    )
      return;
    const isRemovable =
      rows.length > 1 && target.matches('textarea') && actions.isLineBlank(lineId) && !event.repeat;

    if (event.key === 'Enter' && !event.shiftKey) addAndFocusLines([{}], lineId);
    else if (event.key === 'ArrowUp' && event.altKey) actions.shiftLine(lineId, -1);
    else if (event.key === 'ArrowDown' && event.altKey) actions.shiftLine(lineId, 1);
    else if (event.key === 'Backspace' && isRemovable) deleteBlankLine(lineId);
    else return;
    event.preventDefault();
  });

  const handlePaste = useLatestCallback((event: ClipboardEvent, lineId: string): void => {
    const pastedLines = readPastedLines(
      event.clipboardData.getData('text/plain'),
      getUnitLabels(t),
    );
    if (pastedLines === null) return;
    event.preventDefault();
    if (!pastedLines.ok) {
      showToast({ message: pastedLines.problems.map(translateProblem).join('\n'), isError: true });
    } else if (addAndFocusLines(pastedLines.value, lineId) && actions.isLineBlank(lineId)) {
      actions.deleteLine(lineId);
    }
  });

  return (
    <View style={styles.raised}>
      <LinesSection onAdd={(content) => addAndFocusLines([content])} error={error}>
        {firstRow && (
          <View style={[styles.card, styles.raised]}>
            <div role="table" aria-label={t('documents.lines.title')}>
              <HeaderRow chargesVat={firstRow.options.chargesVat} />
              <VirtualRows
                items={rows}
                getKey={(row) => row.line.id}
                estimatedRowHeight={controlHeight + SPACING.sm}
                pinnedIndexes={[focusedIndex - 1, focusedIndex, focusedIndex + 1]}
                renderGap={renderDescriptions}
                renderRow={(row, index) => (
                  <MemoizedRow
                    editor={row}
                    isFocused={index === focusedIndex}
                    onKeyDown={handleKeyDown}
                    onPaste={handlePaste}
                    onFocus={setFocusedLineId}
                  />
                )}
              />
            </div>
            <Text variant="caption" color="secondaryText" style={styles.hint}>
              {t('documents.lines.keyboardHint')}
            </Text>
          </View>
        )}
      </LinesSection>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  raised: { zIndex: 1 },
  card: {
    paddingTop: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  hint: { padding: SPACING.sm },
}));
