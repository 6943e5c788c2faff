import { getCalendarPeriod } from '@craftsman/domain/ledger/period';
import { useEffect } from 'react';
import { listCatalogItems } from '../../data/catalog/catalog-items';
import { listCustomers } from '../../data/customers/customers';
import { loadSummaries } from '../../data/ledger/summary';
import { prepareSearchIndexes } from '../../data/search/search-everything';
import { scheduleWhenIdle } from '../../data/store/observe-query';
import { getToday } from '../../data/store/record-commands';
import type { SearchOrder, Store, StoreReader } from '../../data/store/store';
import { useStore } from '../../data/store/store-context';
import { useQuery } from '../../data/store/use-query';
import { getSyncStatus } from '../../sync/records/sync-status';
import { useNameOrder } from '../common/use-list-filter';

/** The caches wait for this pause in the screens' queries, so that they delay none of them. */
const IDLE_DURATION_MS = 5_000;

async function hasSyncedOnce(store: StoreReader): Promise<boolean> {
  return (await getSyncStatus(store)).lastSyncMs !== null;
}

async function preloadCaches(store: Store, nameOrder: SearchOrder | undefined): Promise<void> {
  await listCustomers(store, { search: '', order: nameOrder }, 1);
  await listCatalogItems(store, { search: '', order: nameOrder }, 1);
  await prepareSearchIndexes(store);
  await loadSummaries(store, getCalendarPeriod('year', getToday(store)));
  await loadSummaries(store, getCalendarPeriod('year', getToday(store), -1));
}

/** Brings the caches up to date after a start and after the first sync, before a screen needs them. */
export function useCachePreload(): void {
  const store = useStore();
  const nameOrder = useNameOrder();
  const hasSynced = useQuery(hasSyncedOnce);
  useEffect(() => {
    // A failure needs no message, because each screen loads its cache itself if it has to.
    return scheduleWhenIdle(
      IDLE_DURATION_MS,
      () => void preloadCaches(store, nameOrder).catch(console.warn),
    );
  }, [store, nameOrder, hasSynced]);
}
