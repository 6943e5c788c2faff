import type { Customer } from '@craftsman/domain/records/customer';
import { usePathname } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { listCustomers } from '../../data/customers/customers';
import { usePagedQuery } from '../../data/store/use-query';
import { Avatar } from '../../ui/avatar';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { createSplitView } from '../../ui/navigation/split-view';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { NoSearchResults } from '../common/no-search-results';
import { useListFilter, useNameOrder } from '../common/use-list-filter';
import { useTabBackHref } from '../common/use-back-href';
import { RejectionBadge } from '../sync/rejection-badge';
import { describeCustomer } from './describe-customer';

const SORT_COLUMNS = {
  name: 'fields.name',
  postcode: 'fields.postcode',
  town: 'fields.town',
} as const;

function CustomerRow({ customer, selected }: { customer: Customer; selected: boolean }): ReactNode {
  const description = describeCustomer(customer);
  return (
    <ListRow
      {...description}
      leading={<Avatar name={description.title} />}
      href={`/customers/${customer.id}`}
      selected={selected}
    >
      <RejectionBadge recordId={customer.id} />
    </ListRow>
  );
}

const MemoizedRow = memo(CustomerRow, isDeepEqual);

function CustomerList(): ReactNode {
  const { t } = useLocalization();
  const pathname = usePathname();
  const backHref = useTabBackHref('/more');
  const { filter, filterBar } = useListFilter(['customers'], SORT_COLUMNS, useNameOrder());
  const customers = usePagedQuery(listCustomers, filter);
  const emptyState = (
    <EmptyState
      icon={Users}
      title={t('customers.emptyTitle')}
      message={t('customers.emptyMessage')}
      action={{ label: t('customers.import'), href: '/settings/import?kind=customers' }}
    />
  );

  return (
    <Screen
      title={t('navigation.customers')}
      backHref={backHref}
      createAction={{ label: t('customers.new'), href: '/customers/new' }}
      toolbar={filterBar}
      scrolls={false}
    >
      <PagedList
        {...customers}
        emptyState={filter.search === '' ? emptyState : <NoSearchResults />}
        renderRow={(customer) => (
          <MemoizedRow customer={customer} selected={pathname.includes(customer.id)} />
        )}
      />
    </Screen>
  );
}

export const { Layout: CustomersLayout, Index: CustomersIndex } = createSplitView({
  href: '/customers',
  icon: Users,
  List: CustomerList,
});
