import { isPricedLine } from '@craftsman/domain/money/totals';
import { pickFields } from '@craftsman/domain/records/pick-fields';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../../ui/localization';
import { Text } from '../../../../ui/text';
import { createStyles } from '../../../../ui/theme';
import type { LineEditorProps } from '../editor-props';
import { LineField } from '../line-field';
import { LiveLineTotal } from '../live-line-total';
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
        qty: isItem && <LineField {...inputProps} field="qty" id={getCellId(line.id, 'qty')} />,
        unit: isItem && <LineField {...inputProps} field="unit" />,
        unitPrice: isPriced && <LineField {...inputProps} field="unitPrice" />,
        discountPct: isPriced && <LineField {...inputProps} field="discountPct" />,
        vatRate: isPriced && options.chargesVat && <LineField {...inputProps} field="vatRate" />,
        total: (
          <View style={styles.total}>
            <LiveLineTotal line={line} total={total} />
            {line.optional && (
              <Text variant="caption" color="secondaryText" align="end">
                {t('documents.lines.optional')}
              </Text>
            )}
          </View>
        ),
        menu: (
          <LineMenu
            line={pickFields(line, ['id', 'type', 'optional'])}
            options={options}
            actions={actions}
          />
        ),
      }}
    />
  );
}

const useStyles = createStyles(({ controlHeight, textAlign }) => ({
  error: { width: 220, alignSelf: 'flex-end', textAlign: textAlign.end },
  total: { minHeight: controlHeight, alignItems: 'flex-end', justifyContent: 'center' },
}));
