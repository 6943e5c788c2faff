import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { usePathname } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import Package from 'lucide-react-native/icons/package';
import { memo, type ReactNode } from 'react';
import { listCatalogItems } from '../../data/catalog/catalog-items';
import { usePagedQuery } from '../../data/store/use-query';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { createSplitView } from '../../ui/navigation/split-view';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { NoSearchResults } from '../common/no-search-results';
import { useListFilter, useNameOrder } from '../common/use-list-filter';
import { useTabBackHref } from '../common/use-back-href';
import { RejectionBadge } from '../sync/rejection-badge';
import { formatUnitPrice } from './format-unit-price';

const SORT_COLUMNS = {
  name: 'fields.description',
  articleNo: 'catalog.articleNo',
  unitPrice: 'fields.unitPrice',
} as const;

function CatalogRow({ item, selected }: { item: CatalogItem; selected: boolean }): ReactNode {
  const localization = useLocalization();
  return (
    <ListRow
      title={item.name}
      subtitle={item.articleNo}
      trailing={
        <Text numeric color="secondaryText">
          {formatUnitPrice(item, localization)}
        </Text>
      }
      href={`/catalog/${item.id}`}
      selected={selected}
    >
      <RejectionBadge recordId={item.id} />
    </ListRow>
  );
}

const MemoizedRow = memo(CatalogRow, isDeepEqual);

function CatalogList(): ReactNode {
  const { t } = useLocalization();
  const pathname = usePathname();
  const backHref = useTabBackHref('/more');
  const { filter, filterBar } = useListFilter(['catalogItems'], SORT_COLUMNS, useNameOrder());
  const items = usePagedQuery(listCatalogItems, filter);
  const emptyState = (
    <EmptyState
      icon={Package}
      title={t('catalog.emptyTitle')}
      message={t('catalog.emptyMessage')}
      action={{ label: t('catalog.import'), href: '/settings/import?kind=catalogue' }}
    />
  );

  return (
    <Screen
      title={t('navigation.catalog')}
      backHref={backHref}
      createAction={{ label: t('catalog.new'), href: '/catalog/new' }}
      toolbar={filterBar}
      scrolls={false}
    >
      <PagedList
        {...items}
        emptyState={filter.search === '' ? emptyState : <NoSearchResults />}
        renderRow={(item) => <MemoizedRow item={item} selected={pathname.includes(item.id)} />}
      />
    </Screen>
  );
}

export const { Layout: CatalogLayout, Index: CatalogIndex } = createSplitView({
  href: '/catalog',
  icon: Package,
  List: CatalogList,
});
