import { containsLine, type CalculatedRoom } from '@craftsman/domain/take-offs/calculate-take-off';
import {
  calculateQuantity,
  createDeduction,
  createSiblingLine,
  FACTORS_BY_TYPE,
} from '@craftsman/domain/take-offs/take-off-line';
import isDeepEqual from 'fast-deep-equal';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { SelectField } from '../../ui/fields/select-field';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { SPACING } from '../../ui/theme';
import { formatQuantityWithUnit } from './format-quantities';
import { PositionMenu, RemoveDeductionButton } from './line-actions';
import {
  CatalogItemField,
  FactorField,
  LabelField,
  useTypeFieldProps,
  type LineProps,
  type PositionProps,
} from './line-fields';
import { CellText, TableHeader, TableRow, type Cells } from './table-row';
import type { TakeOffEditor } from './use-take-off-editor';

const MIN_TABLE_WIDTH = 960;

/** Tab moves through these inputs, and Enter adds a line of the same type below. */
function renderInputCells({ line, editor }: LineProps, activeId: string | undefined): Cells {
  const inputProps = {
    line,
    editor,
    labelHidden: true,
    onSubmitEditing: () => editor.addLine(createSiblingLine(editor.createId(), line), line.id),
  };
  const cells: Cells = { label: <LabelField {...inputProps} autoFocus={line.id === activeId} /> };
  for (const factor of FACTORS_BY_TYPE[line.type]) {
    cells[factor] = <FactorField {...inputProps} factor={factor} />;
  }
  return cells;
}

const PositionRows = memo(function PositionRows({
  position,
  editor,
  activeId,
}: PositionProps & { activeId: string | undefined }): ReactNode {
  const localization = useLocalization();
  const { t, formats, translateProblem } = localization;
  const typeFieldProps = useTypeFieldProps({ position, editor });
  const { line, deductions, netQuantity, unit, item, problem, total } = position;
  const formatQuantity = (quantity: string): string =>
    formatQuantityWithUnit(quantity, unit, localization);
  const resultCells: Cells = {
    quantity: (
      <CellText bold color={problem ? 'danger' : 'text'}>
        {formatQuantity(netQuantity)}
      </CellText>
    ),
    price: item && <CellText>{formats.formatPrice(item.unitPrice)}</CellText>,
    total: total !== null && <CellText bold>{formats.formatAmount(total)}</CellText>,
  };
  const hasDeductions = deductions.length > 0;

  return (
    <Column role="rowgroup" gap="xs">
      <TableRow
        type={<SelectField {...typeFieldProps} labelHidden />}
        item={<CatalogItemField position={position} editor={editor} labelHidden />}
        {...renderInputCells({ line, editor }, activeId)}
        {...(hasDeductions
          ? { quantity: <CellText>{formatQuantity(calculateQuantity(line))}</CellText> }
          : resultCells)}
        actions={
          <Row justify="flex-end" style={styles.actions}>
            {line.type === 'area' && (
              <IconButton
                icon={SquareMinus}
                label={t('takeOffs.addDeduction')}
                onPress={() => editor.addLine(createDeduction(editor.createId(), line))}
              />
            )}
            <PositionMenu line={line} editor={editor} />
          </Row>
        }
      />
      {deductions.map((deduction) => (
        <TableRow
          key={deduction.id}
          type={<CellText>{t('takeOffs.types.deduction')}</CellText>}
          {...renderInputCells({ line: deduction, editor }, activeId)}
          quantity={<CellText>{formatQuantity(`-${calculateQuantity(deduction)}`)}</CellText>}
          actions={
            <Row justify="flex-end">
              <RemoveDeductionButton line={deduction} editor={editor} />
            </Row>
          }
        />
      ))}
      {hasDeductions && (
        <TableRow count={<CellText>{t('takeOffs.net')}</CellText>} {...resultCells} />
      )}
      {problem && (
        <View role="row">
          <View role="cell">
            <Banner tone="danger" message={translateProblem(problem)} />
          </View>
        </View>
      )}
    </Column>
  );
}, isDeepEqual);

interface PositionTableProps {
  room: CalculatedRoom;
  editor: TakeOffEditor;
  /** The line that receives the focus when it appears. */
  activeId: string | undefined;
}

/** The positions of a room on a wide screen. */
export function PositionTable({ room, editor, activeId }: PositionTableProps): ReactNode {
  const { t } = useLocalization();
  if (room.positions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <Column role="table" aria-label={room.name || t('takeOffs.room')} flex={1} gap="sm">
        <TableHeader />
        {room.positions.map((position) => (
          <PositionRows
            key={position.line.id}
            position={position}
            editor={editor}
            activeId={containsLine(position, activeId) ? activeId : undefined}
          />
        ))}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    width: '100%',
    minWidth: MIN_TABLE_WIDTH,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  actions: { gap: 0 },
});
