import { getListedAmount } from '@craftsman/domain/documents/listed-amount';
import { router } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { DocumentListItem } from '../../../data/documents/list-documents';
import type { SearchOrder } from '../../../data/store/store';
import type { PagedResult } from '../../../data/store/use-query';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { PagedList } from '../../../ui/paged-list';
import { useScreenContentStyle } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { createStyles, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { RejectionBadge } from '../../sync/rejection-badge';
import { getDocumentHref } from '../document-href';
import { getListedTitle } from '../document-name';
import { DocumentStatusBadge } from '../document-status-badge';

/** Named after their sort values. `width` is in multiples of the font size; the others share the rest. */
const COLUMNS = [
  { name: 'number', width: 8.6, isSecondary: false },
  { name: 'date', width: 7, isSecondary: false },
  { name: 'customer.name', width: null, isSecondary: false },
  { name: 'title', width: null, isSecondary: true },
  { name: 'dueDate', width: 7.4, isSecondary: true },
  { name: 'total', width: 9.6, isSecondary: false },
  { name: 'stage', width: 10, isSecondary: false },
] as const;

const ROW_HEIGHT = 47;

type ColumnName = (typeof COLUMNS)[number]['name'];

const useColumnStyles = createStyles(({ fontSizes }) =>
  Object.fromEntries(
    COLUMNS.map(({ name, width }) => [
      name,
      width === null ? { flex: 1 } : { width: width * fontSizes.body },
    ]),
  ),
);

/** A narrow window has no room for the secondary columns. */
function useColumns(): { column: ColumnName; style?: ViewStyle }[] {
  const { hasPreviewPane } = useTheme();
  const columnStyles = useColumnStyles();
  return COLUMNS.filter(({ isSecondary }) => hasPreviewPane || !isSecondary).map(({ name }) => ({
    column: name,
    style: columnStyles[name],
  }));
}

type ColumnOrder = Pick<SearchOrder, 'column' | 'descending'>;

interface HeaderRowProps {
  dueDateLabel: string;
  order: ColumnOrder;
  onOrderChange: (order: ColumnOrder) => void;
}

function HeaderRow({ dueDateLabel, order, onOrderChange }: HeaderRowProps): ReactNode {
  const { t } = useLocalization();
  const columns = useColumns();
  const { controlHeight } = useTheme();
  const { paddingHorizontal } = useScreenContentStyle();
  const direction = order.descending ? 'descending' : 'ascending';
  const labels: Record<ColumnName, string> = {
    number: t('documents.number'),
    date: t('fields.date'),
    'customer.name': t('fields.customer'),
    title: t('fields.title'),
    dueDate: dueDateLabel,
    total: t('fields.total'),
    stage: t('fields.status'),
  };
  return (
    <View role="row" style={[styles.row, { marginHorizontal: paddingHorizontal }]}>
      {columns.map(({ column, style }) => {
        const isSorted = column === order.column;
        return (
          <View
            key={column}
            role="columnheader"
            aria-sort={isSorted ? direction : undefined}
            style={style}
          >
            <Touchable
              onPress={() => onOrderChange({ column, descending: isSorted && !order.descending })}
              style={[
                styles.sortButton,
                { minHeight: controlHeight },
                column === 'total' && styles.atEnd,
              ]}
            >
              <Text variant="caption" bold color={isSorted ? 'text' : 'secondaryText'}>
                {labels[column]}
              </Text>
              {isSorted && <Icon glyph={order.descending ? ArrowDown : ArrowUp} size={14} />}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

function BodyRow({ document }: { document: DocumentListItem }): ReactNode {
  const { t, formats } = useLocalization();
  const columns = useColumns();
  const href = getDocumentHref(document);
  const cells: Record<ColumnName, ReactNode> = {
    number: (
      <Touchable href={href}>
        <Text bold color="primary">
          {document.number ?? t('documents.status.draft')}
        </Text>
      </Touchable>
    ),
    date: <Text numeric>{formats.formatDate(document.date)}</Text>,
    'customer.name': <Text numberOfLines={1}>{document.customerName}</Text>,
    title: <Text numberOfLines={1}>{getListedTitle(document, t)}</Text>,
    dueDate: <Text numeric>{document.dueDate && formats.formatDate(document.dueDate)}</Text>,
    total: (
      <Text numeric align="end">
        {formats.formatMoney(getListedAmount(document, 'total'), document.currency)}
      </Text>
    ),
    stage: (
      <Column gap="xs">
        <DocumentStatusBadge document={document} />
        <RejectionBadge recordId={document.id} />
      </Column>
    ),
  };
  return (
    <Touchable role="row" tabIndex={-1} onPress={() => router.push(href)} style={styles.row}>
      {columns.map(({ column, style }) => (
        <View key={column} role="cell" style={[styles.cell, style]}>
          {cells[column]}
        </View>
      ))}
    </Touchable>
  );
}

const MemoizedRow = memo(BodyRow, isDeepEqual);

export function DocumentTable({
  documents,
  ...headerProps
}: HeaderRowProps & { documents: PagedResult<DocumentListItem> }): ReactNode {
  return (
    <Column role="table" flex={1}>
      <HeaderRow {...headerProps} />
      <PagedList
        {...documents}
        renderRow={(document) => <MemoizedRow document={document} />}
        emptyState={<View />}
        estimatedRowHeight={ROW_HEIGHT}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  cell: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  atEnd: { justifyContent: 'flex-end' },
});
