import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { SearchPanel } from './search-panel';

/** The query goes into the URL, so that Back returns to the same results. */
function openHit(href: string, query: string): void {
  router.setParams({ query });
  // In the same task, the router would merge both changes into the new history entry.
  setTimeout(() => router.push(href));
}

export function SearchScreen(): ReactNode {
  const { t } = useLocalization();
  const { query = '' } = useLocalSearchParams();
  return (
    <Screen title={t('common.search')} backHref="/" width="form" scrolls={false}>
      <SearchPanel initialQuery={String(query)} onOpen={openHit} />
    </Screen>
  );
}
