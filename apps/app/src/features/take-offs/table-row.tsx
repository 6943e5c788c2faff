import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const COLUMNS = [
  { name: 'type', heading: 'takeOffs.type', style: { width: 116 } },
  { name: 'label', heading: 'fields.description', style: { flex: 4 } },
  { name: 'a', heading: 'takeOffs.factors.a', style: { width: 72 }, align: 'end' },
  { name: 'b', heading: 'takeOffs.factors.b', style: { width: 72 }, align: 'end' },
  { name: 'count', heading: 'takeOffs.factors.count', style: { width: 60 }, align: 'end' },
  {
    name: 'quantity',
    heading: 'fields.quantity',
    style: { width: 104, paddingEnd: 8 },
    align: 'end',
  },
  { name: 'item', heading: 'takeOffs.catalogItem', style: { flex: 5 } },
  { name: 'price', heading: 'fields.unitPrice', style: { width: 68 }, align: 'end' },
  { name: 'total', heading: 'fields.total', style: { width: 88 }, align: 'end' },
] as const;

export type Cells = Partial<Record<(typeof COLUMNS)[number]['name'] | 'actions', ReactNode>>;

export function TableRow({
  cellRole = 'cell',
  ...cells
}: Cells & { cellRole?: 'cell' | 'columnheader' }): ReactNode {
  const { controlHeight } = useTheme();
  return (
    <Row role="row" gap="xs" align="flex-start">
      {COLUMNS.map(({ name, style }) => (
        <View key={name} role={cellRole} style={style}>
          {cells[name]}
        </View>
      ))}
      <View role="cell" style={{ width: 2 * controlHeight }}>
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
  const { controlHeight } = useTheme();
  return (
    <Column justify="center" style={{ minHeight: controlHeight }}>
      <Text numeric align="end" color={props.bold ? 'text' : 'secondaryText'} {...props} />
    </Column>
  );
}
