import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DocumentListItem } from '../../../data/documents/list-documents';
import type { SearchOrder } from '../../../data/store/store';
import type { PagedResult } from '../../../data/store/use-query';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { PagedList } from '../../../ui/paged-list';
import { useScreenContentStyle } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { RejectionBadge } from '../../sync/rejection-badge';
import { getDocumentHref } from '../document-href';
import { getKindLabel } from '../document-name';
import { DocumentStatusBadge } from '../document-status-badge';

/** The relative width of each column, by the name of its sort value. */
const COLUMN_WEIGHTS = {
  number: 12,
  date: 10,
  'customer.name': 19,
  title: 23,
  dueDate: 11,
  total: 14,
  stage: 15,
};
type ColumnName = keyof typeof COLUMN_WEIGHTS;
const COLUMN_NAMES = Object.keys(COLUMN_WEIGHTS) as ColumnName[];

type ColumnOrder = Pick<SearchOrder, 'column' | 'descending'>;

interface HeaderRowProps {
  dueDateLabel: string;
  order: ColumnOrder;
  onOrderChange: (order: ColumnOrder) => void;
}

function HeaderRow({ dueDateLabel, order, onOrderChange }: HeaderRowProps): ReactNode {
  const { t } = useLocalization();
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
      {COLUMN_NAMES.map((column) => {
        const isSorted = column === order.column;
        return (
          <View
            key={column}
            role="columnheader"
            aria-sort={isSorted ? direction : undefined}
            style={{ flex: COLUMN_WEIGHTS[column] }}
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
  const href = getDocumentHref(document);
  const kindLabel = getKindLabel(document, t);
  const hasSpecialKind = document.kind === 'creditNote' || document.invoiceType !== 'standard';
  const cells: Record<ColumnName, ReactNode> = {
    number: (
      <Touchable href={href}>
        <Text bold color="primary" numberOfLines={1}>
          {document.number ?? kindLabel}
        </Text>
      </Touchable>
    ),
    date: <Text numeric>{formats.formatDate(document.date)}</Text>,
    'customer.name': <Text numberOfLines={1}>{document.customerName}</Text>,
    title: (
      <Text numberOfLines={1}>{joinNonEmpty([hasSpecialKind && kindLabel, document.title])}</Text>
    ),
    dueDate: <Text numeric>{document.dueDate && formats.formatDate(document.dueDate)}</Text>,
    total: (
      <Text numeric align="end">
        {formats.formatMoney(document.total, document.currency)}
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
      {COLUMN_NAMES.map((column) => (
        <View key={column} role="cell" style={{ flex: COLUMN_WEIGHTS[column] }}>
          <View style={styles.cell}>{cells[column]}</View>
        </View>
      ))}
    </Touchable>
  );
}

export function DocumentTable({
  documents,
  ...headerProps
}: HeaderRowProps & { documents: PagedResult<DocumentListItem> }): ReactNode {
  return (
    <Column role="table" flex={1}>
      <HeaderRow {...headerProps} />
      <PagedList
        {...documents}
        renderRow={(document) => <BodyRow document={document} />}
        emptyState={<View />}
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
