import type { CollectionName } from '@craftsman/domain/records/collections';
import type { MessageKey } from '@craftsman/i18n/message-key';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useMemo, useState, type ReactNode } from 'react';
import type { ListFilter } from '../../data/store/list-filter';
import type { SearchOrder } from '../../data/store/store';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { ActionMenu } from '../../ui/overlays/action-menu';
import { RecordSearchField } from './record-search-field';

/** The order of a list of names, or `undefined` if the storage index already has that order. */
export function useNameOrder(): SearchOrder | undefined {
  const { needsCollation, locale } = useLocalization().formats;
  return useMemo(
    () => (needsCollation ? { column: 'name', descending: false, locale } : undefined),
    [needsCollation, locale],
  );
}

/** A search field with a sort menu. Choosing the current column again reverses the order. */
export function useListFilter(
  collections: CollectionName[],
  labelsByColumn: Record<string, MessageKey>,
  defaultOrder?: SearchOrder,
): { filter: ListFilter; filterBar: ReactNode } {
  const { t, formats } = useLocalization();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<SearchOrder>();
  const directionIcon = order?.descending ? ArrowDown : ArrowUp;

  const actions = Object.entries(labelsByColumn).map(([column, labelKey]) => {
    const isCurrent = column === order?.column;
    return {
      label: t(labelKey),
      icon: isCurrent ? directionIcon : ArrowUpDown,
      onPress: () =>
        setOrder({ column, descending: isCurrent && !order.descending, locale: formats.locale }),
    };
  });

  const filterBar = (
    <Row gap="xs">
      <Column flex={1}>
        <RecordSearchField collections={collections} value={search} onChange={setSearch} />
      </Column>
      <ActionMenu
        title={t('common.sortBy')}
        actions={actions}
        renderTrigger={(openMenu) => (
          <IconButton
            label={t('common.sortBy')}
            icon={order ? directionIcon : ArrowUpDown}
            onPress={openMenu}
          />
        )}
      />
    </Row>
  );
  return { filter: { search, order: order ?? defaultOrder }, filterBar };
}
