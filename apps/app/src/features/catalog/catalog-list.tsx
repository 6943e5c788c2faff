import { usePathname } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import { listCatalogItems } from '../../data/catalog/catalog-items';
import { usePagedQuery } from '../../data/store/use-query';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { createSplitView } from '../../ui/navigation/split-view';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { NoSearchResults } from '../common/no-search-results';
import { useTabBackHref } from '../common/use-back-href';
import { formatUnitPrice } from './format-unit-price';

function CatalogList(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const pathname = usePathname();
  const backHref = useTabBackHref('/more');
  const [search, setSearch] = useState('');
  const items = usePagedQuery(listCatalogItems, search);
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
      toolbar={<SearchField value={search} onChange={setSearch} />}
      scrolls={false}
    >
      <PagedList
        {...items}
        emptyState={search === '' ? emptyState : <NoSearchResults />}
        renderRow={(item) => (
          <ListRow
            title={item.name}
            subtitle={item.articleNo}
            trailing={
              <Text numeric color="secondaryText">
                {formatUnitPrice(item, localization)}
              </Text>
            }
            href={`/catalog/${item.id}`}
            selected={pathname.includes(item.id)}
          />
        )}
      />
    </Screen>
  );
}

export const { Layout: CatalogLayout, Index: CatalogIndex } = createSplitView({
  href: '/catalog',
  icon: Package,
  List: CatalogList,
});
