import { removeLine } from '@craftsman/domain/take-offs/edit-take-off';
import {
  createDeduction,
  createSiblingLine,
  FACTORS_BY_TYPE,
  isBlankLine,
} from '@craftsman/domain/take-offs/take-off-line';
import Plus from 'lucide-react-native/icons/plus';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useCompany } from '../../data/company/use-company';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card } from '../../ui/card';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { SPACING } from '../../ui/theme';
import { ValueRow } from '../../ui/value-row';
import { formatUnitPrice } from '../catalog/format-unit-price';
import { formatQuantityWithUnit } from './format-quantities';
import { RemoveDeductionButton } from './line-actions';
import {
  CatalogItemField,
  FactorField,
  LabelField,
  useTypeFieldProps,
  type LineProps,
  type PositionProps,
} from './line-fields';
import { hasInvalidInput } from './use-take-off-editor';

/** A new line opens the keypad at once, and the return key moves to the next factor. */
function FactorFields({ line, editor }: LineProps): ReactNode {
  const inputs = useRef<(TextInput | null)[]>([]);
  const factors = FACTORS_BY_TYPE[line.type];
  return (
    <Row align="flex-start">
      {factors.map((factor, index) => (
        <FactorField
          key={factor}
          ref={(input) => void (inputs.current[index] = input)}
          line={line}
          editor={editor}
          factor={factor}
          autoFocus={index === 0 && isBlankLine(line)}
          enterKeyHint={index === factors.length - 1 ? 'done' : 'next'}
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          style={styles.field}
        />
      ))}
    </Row>
  );
}

function DeductionCard(props: LineProps): ReactNode {
  const label = useLocalization().t('takeOffs.types.deduction');
  return (
    <Card role="group" aria-label={label} style={styles.deduction}>
      <Row align="flex-end">
        <LabelField {...props} label={label} style={styles.field} />
        <RemoveDeductionButton {...props} />
      </Row>
      <FactorFields {...props} />
    </Card>
  );
}

interface PositionSheetProps extends PositionProps {
  roomName: string;
  onClose: () => void;
}

/** Edits one position on a narrow screen. Its result and the next step stay above the keypad. */
export function PositionSheet({
  position,
  editor,
  roomName,
  onClose,
}: PositionSheetProps): ReactNode {
  const localization = useLocalization();
  const { t, formats, translateProblem } = localization;
  const { currency } = useCompany();
  const typeFieldProps = useTypeFieldProps({ position, editor });
  const { line, deductions, isBlank, netQuantity, unit, item, problem, total } = position;

  function removeBlankLines(): void {
    for (const blankLine of isBlank ? [line] : deductions.filter(isBlankLine)) {
      if (!hasInvalidInput(blankLine, editor)) editor.applyEdit(removeLine, blankLine.id);
    }
  }

  function closeSheet(): void {
    removeBlankLines();
    onClose();
  }

  function addNextLine(): void {
    editor.addLine(createSiblingLine(editor.createId(), line), line.id);
    removeBlankLines();
  }

  const footer = (
    <Column gap="sm">
      {problem && <Banner tone="danger" message={translateProblem(problem)} />}
      <ValueRow
        bold
        label={formatQuantityWithUnit(netQuantity, unit, localization)}
        value={total === null ? '' : formats.formatMoney(total, currency)}
      />
      <ButtonBar>
        <Button icon={Plus} label={t('takeOffs.nextLine')} onPress={addNextLine} />
        <Button variant="primary" label={t('common.done')} onPress={closeSheet} />
      </ButtonBar>
    </Column>
  );

  return (
    <Sheet title={roomName || t('create.takeOff')} onClose={closeSheet} footer={footer}>
      <Column key={line.id} gap="md">
        {deductions.length === 0 && <SegmentedField {...typeFieldProps} labelHidden />}
        <FactorFields line={line} editor={editor} />
        <LabelField line={line} editor={editor} />
        <CatalogItemField
          position={position}
          editor={editor}
          hint={item && formatUnitPrice(item, localization)}
        />
        {deductions.map((deduction) => (
          <DeductionCard key={deduction.id} line={deduction} editor={editor} />
        ))}
        {line.type === 'area' && (
          <Button
            icon={SquareMinus}
            label={t('takeOffs.addDeduction')}
            onPress={() => editor.addLine(createDeduction(editor.createId(), line))}
          />
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  deduction: { padding: SPACING.md, gap: SPACING.sm },
});
