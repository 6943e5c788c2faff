import { getEntryType } from '@craftsman/domain/ledger/entry-type';
import { getCategory } from '@craftsman/domain/ledger/manual-entry';
import { getSignedEntryAmount } from '@craftsman/domain/ledger/signed-entry-amount';
import { isPositive } from '@craftsman/domain/money/decimal';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import BookOpen from 'lucide-react-native/icons/book-open';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, useState, type ReactNode } from 'react';
import { listLedgerEntries, type LedgerFilter } from '../../data/ledger/ledger-entries';
import { usePagedQuery } from '../../data/store/use-query';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { createSplitView } from '../../ui/navigation/split-view';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { NoSearchResults } from '../common/no-search-results';
import { useTabBackHref } from '../common/use-back-href';
import { LedgerFilterBar } from './ledger-filter-bar';

function LedgerRow({ entry, selected }: { entry: LedgerEntry; selected: boolean }): ReactNode {
  const { t, formats } = useLocalization();
  const amount = getSignedEntryAmount(entry);
  const label =
    entry.source === 'manual'
      ? t(`ledger.categories.${getCategory(entry)}`)
      : t(`ledger.types.${getEntryType(entry)}`);
  // An automatic entry's note is its invoice number.
  const note = entry.source === 'manual' ? entry.note : isolateLeftToRight(entry.note);
  const [title = label, ...details] = [entry.supplier, label, note].filter(Boolean);
  return (
    <ListRow
      title={title}
      subtitle={joinNonEmpty(details)}
      href={`/ledger/${entry.id}`}
      selected={selected}
      trailing={
        <Column align="flex-end">
          <Text numeric bold={isPositive(amount)} tone={isPositive(amount) ? 'success' : undefined}>
            {formats.formatMoney(amount, entry.currency)}
          </Text>
          <Row gap="xs">
            {entry.receiptFileId !== null && <Icon glyph={Paperclip} size={14} />}
            <Text variant="caption" color="secondaryText" numeric>
              {formats.formatDate(entry.date)}
            </Text>
          </Row>
        </Column>
      }
    />
  );
}

const MemoizedRow = memo(LedgerRow, isDeepEqual);

function LedgerList(): ReactNode {
  const { t } = useLocalization();
  const pathname = usePathname();
  const backHref = useTabBackHref('/money');
  const { projectId = '' } = useGlobalSearchParams<{ projectId?: string }>();
  const [filter, setFilter] = useState<LedgerFilter>({
    search: '',
    type: '',
    datePrefix: '',
    projectId,
  });
  const entries = usePagedQuery(listLedgerEntries, filter);
  const newEntryHref =
    filter.projectId === '' ? '/ledger/new' : `/ledger/new?projectId=${filter.projectId}`;
  const emptyState = (
    <EmptyState
      icon={BookOpen}
      title={t('ledger.emptyTitle')}
      message={t('ledger.emptyMessage')}
      action={{ label: t('bank.title'), href: '/money/bank' }}
    />
  );

  return (
    <Screen
      title={t('navigation.ledger')}
      backHref={backHref}
      createAction={{ label: t('ledger.new'), href: newEntryHref }}
      toolbar={
        <LedgerFilterBar
          filter={filter}
          onChange={(changes) => setFilter({ ...filter, ...changes })}
        />
      }
      scrolls={false}
    >
      <PagedList
        {...entries}
        emptyState={Object.values(filter).some(Boolean) ? <NoSearchResults /> : emptyState}
        renderRow={(entry) => <MemoizedRow entry={entry} selected={pathname.includes(entry.id)} />}
      />
    </Screen>
  );
}

export const { Layout: LedgerLayout, Index: LedgerIndex } = createSplitView({
  href: '/ledger',
  icon: BookOpen,
  List: LedgerList,
});
