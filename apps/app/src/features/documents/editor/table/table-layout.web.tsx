import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, SPACING } from '../../../../ui/theme';

export const COLUMNS = [
  { name: 'description', labelKey: 'fields.description' },
  { name: 'qty', labelKey: 'fields.quantity' },
  { name: 'unit', labelKey: 'fields.unit' },
  { name: 'unitPrice', labelKey: 'fields.unitPrice' },
  { name: 'discountPct', labelKey: 'documents.lines.discount' },
  { name: 'vatRate', labelKey: 'fields.vatRate' },
  { name: 'total', labelKey: 'fields.amount' },
  { name: 'menu', labelKey: null },
] as const;

type Column = (typeof COLUMNS)[number];

interface TableRowLayoutProps {
  cellRole: 'cell' | 'columnheader';
  /** A column without an entry is left out, and the description takes its width. */
  cells: Partial<Record<Column['name'], ReactNode>>;
  isShaded?: boolean;
}

export function TableRowLayout({ cellRole, cells, isShaded }: TableRowLayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, isShaded && styles.shaded]}>
      {COLUMNS.filter(({ name }) => cells[name]).map(({ name, labelKey }) => (
        <View key={name} role={labelKey ? cellRole : 'cell'} style={styles[name]}>
          {cells[name]}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingStart: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  shaded: { backgroundColor: colors.hover },
  description: { flex: 1, zIndex: 1 },
  qty: { width: 82 },
  unit: { width: 76 },
  unitPrice: { width: 92 },
  discountPct: { width: 62 },
  vatRate: { width: 76 },
  total: { minWidth: 82 },
  menu: { width: controlHeight },
}));
