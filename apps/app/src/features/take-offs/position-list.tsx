import { formatFactors } from '@craftsman/domain/take-offs/take-off-line';
import type { Position } from '@craftsman/domain/take-offs/calculate-take-off';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { formatQuantityWithUnit } from './format-quantities';
import { PositionMenu } from './line-actions';
import type { PositionProps } from './line-fields';
import { hasInvalidInput, type TakeOffEditor } from './use-take-off-editor';

interface PositionListProps {
  positions: Position[];
  editor: TakeOffEditor;
  onOpen: (lineId: string) => void;
}

const PositionRow = memo(function PositionRow({
  position,
  editor,
  onOpen,
}: PositionProps & Pick<PositionListProps, 'onOpen'>): ReactNode {
  const localization = useLocalization();
  const { t, formats, translateProblem } = localization;
  const { line, deductions, netQuantity, unit, item, problem, total } = position;
  const isInputInvalid = [line, ...deductions].some((part) => hasInvalidInput(part, editor));
  const error = isInputInvalid ? t('takeOffs.invalidInput') : problem && translateProblem(problem);
  return (
    <>
      <ListRow
        title={line.label || t(`takeOffs.types.${line.type}`)}
        subtitle={item?.name}
        onPress={() => onOpen(line.id)}
        action={<PositionMenu line={line} editor={editor} />}
        trailing={
          <Column align="flex-end">
            <Text bold numeric color={error ? 'danger' : 'text'}>
              {formatQuantityWithUnit(netQuantity, unit, localization)}
            </Text>
            {total !== null && (
              <Text variant="caption" color="secondaryText" numeric>
                {formats.formatAmount(total)}
              </Text>
            )}
          </Column>
        }
      >
        <Text variant="caption">
          {isolateLeftToRight(formatFactors(line, formats.formatPrice))}
        </Text>
        {deductions.map((deduction) => (
          <Text key={deduction.id} variant="caption">
            {joinNonEmpty([
              isolateLeftToRight(`− ${formatFactors(deduction, formats.formatPrice)}`),
              deduction.label,
            ])}
          </Text>
        ))}
        {error !== undefined && (
          <Text variant="caption" color="danger">
            {error}
          </Text>
        )}
      </ListRow>
      <Divider />
    </>
  );
}, isDeepEqual);

/** The positions of a room on a narrow screen. A row opens the sheet that edits it. */
export function PositionList({ positions, ...rowProps }: PositionListProps): ReactNode {
  return positions.map((position) => (
    <PositionRow key={position.line.id} position={position} {...rowProps} />
  ));
}
