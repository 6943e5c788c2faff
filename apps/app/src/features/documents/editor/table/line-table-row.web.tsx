import { isPricedLine } from '@craftsman/domain/money/totals';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../../ui/localization';
import { Text } from '../../../../ui/text';
import { createStyles } from '../../../../ui/theme';
import { UnitField, VatRateField } from '../../../forms/option-fields';
import { LineTotal } from '../../line-row';
import type { LineEditorProps } from '../editor-props';
import { LineNumberInput } from '../line-number-input';
import { getCellId } from './cell-focus.web';
import { DescriptionCell } from './description-cell.web';
import { LineMenu } from './line-menu';
import { TableRowLayout } from './table-layout.web';

export function LineTableRow(editor: LineEditorProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const { line, total, options, actions } = editor;
  const isItem = line.type === 'item';
  const isPriced = isPricedLine(line);

  const inputProps = { editor, labelHidden: true, noteStyle: styles.error };
  return (
    <TableRowLayout
      cellRole="cell"
      isShaded={line.type === 'heading'}
      cells={{
        description: <DescriptionCell {...editor} />,
        qty: isItem && (
          <LineNumberInput {...inputProps} field="qty" id={getCellId(line.id, 'qty')} />
        ),
        unit: isItem && (
          <UnitField
            labelHidden
            value={line.unit}
            onChange={(unit) => actions.changeLine(line.id, { unit })}
          />
        ),
        unitPrice: isPriced && <LineNumberInput {...inputProps} field="unitPrice" />,
        discountPct: isPriced && <LineNumberInput {...inputProps} field="discountPct" />,
        vatRate: isPriced && options.chargesVat && (
          <VatRateField
            labelHidden
            value={line.vatRate}
            onChange={(vatRate) => actions.changeLine(line.id, { vatRate })}
          />
        ),
        total: (
          <View style={styles.total}>
            <LineTotal line={line} total={total} />
            {line.optional && (
              <Text variant="caption" color="secondaryText" align="end">
                {t('documents.lines.optional')}
              </Text>
            )}
          </View>
        ),
        menu: <LineMenu {...editor} />,
      }}
    />
  );
}

const useStyles = createStyles(({ controlHeight, textAlign }) => ({
  error: { width: 220, alignSelf: 'flex-end', textAlign: textAlign.end },
  total: { minHeight: controlHeight, alignItems: 'flex-end', justifyContent: 'center' },
}));
