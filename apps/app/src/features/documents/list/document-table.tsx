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

interface TableColumn {
  column: ColumnName;
  style?: Pick<ViewStyle, 'flex' | 'width'>;
}

/** A narrow window has no room for the secondary columns. */
function useColumns(): TableColumn[] {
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
  const texts = {
    date: formats.formatDate(document.date),
    'customer.name': document.customerName,
    title: getListedTitle(document, t),
    dueDate: document.dueDate && formats.formatDate(document.dueDate),
    total: formats.formatMoney(getListedAmount(document, 'total'), document.currency),
  };

  function renderCell({ column, style }: TableColumn): ReactNode {
    const cellProps = { role: 'cell' as const, style: [styles.cell, style] };
    switch (column) {
      case 'number':
        return (
          <View key={column} {...cellProps}>
            <Touchable href={href}>
              <Text bold color="primary">
                {document.number ?? t('documents.status.draft')}
              </Text>
            </Touchable>
          </View>
        );
      case 'stage':
        return (
          <Column key={column} gap="xs" {...cellProps}>
            <DocumentStatusBadge document={document} />
            <RejectionBadge recordId={document.id} />
          </Column>
        );
      case 'customer.name':
      case 'title':
        return (
          <Text key={column} numberOfLines={1} {...cellProps}>
            {texts[column]}
          </Text>
        );
      default:
        return (
          <Text key={column} numeric align={column === 'total' ? 'end' : 'start'} {...cellProps}>
            {texts[column]}
          </Text>
        );
    }
  }

  return (
    <Touchable role="row" tabIndex={-1} onPress={() => router.push(href)} style={styles.row}>
      {columns.map(renderCell)}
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
