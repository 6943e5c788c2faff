import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';

const COLUMNS = [
  { name: 'type', heading: 'takeOffs.type' },
  { name: 'label', heading: 'fields.description' },
  { name: 'a', heading: 'takeOffs.factors.a', align: 'end' },
  { name: 'b', heading: 'takeOffs.factors.b', align: 'end' },
  { name: 'count', heading: 'takeOffs.factors.count', align: 'end' },
  { name: 'quantity', heading: 'fields.quantity', align: 'end' },
  { name: 'item', heading: 'takeOffs.catalogItem' },
  { name: 'price', heading: 'fields.unitPrice', align: 'end' },
  { name: 'total', heading: 'fields.total', align: 'end' },
] as const;

export type Cells = Partial<Record<(typeof COLUMNS)[number]['name'] | 'actions', ReactNode>>;

export function TableRow({
  cellRole = 'cell',
  ...cells
}: Cells & { cellRole?: 'cell' | 'columnheader' }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="row" gap="xs" align="flex-start">
      {COLUMNS.map(({ name }) => (
        <View key={name} role={cellRole} style={styles[name]}>
          {cells[name]}
        </View>
      ))}
      <View role="cell" style={styles.actions}>
        {cells.actions}
      </View>
    </Row>
  );
}

export function TableHeader(): ReactNode {
  const { t } = useLocalization();
  const cells: Cells = {};
  for (const column of COLUMNS) {
    cells[column.name] = (
      <Text
        variant="caption"
        color="secondaryText"
        bold
        align={'align' in column ? column.align : 'start'}
      >
        {t(column.heading)}
      </Text>
    );
  }
  return <TableRow cellRole="columnheader" {...cells} />;
}

/** A value that is centred on the inputs beside it. */
export function CellText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Column justify="center" style={useStyles().cellText}>
      <Text numeric align="end" color={props.bold ? 'text' : 'secondaryText'} {...props} />
    </Column>
  );
}

const useStyles = createStyles(({ controlHeight }) => ({
  type: { width: 116 },
  label: { flex: 4 },
  a: { width: 72 },
  b: { width: 72 },
  count: { width: 60 },
  quantity: { width: 104, paddingEnd: 8 },
  item: { flex: 5 },
  price: { width: 68 },
  total: { width: 88 },
  actions: { width: 2 * controlHeight },
  cellText: { minHeight: controlHeight },
}));
