import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { SearchPanel } from './search-panel';

export function SearchScreen(): ReactNode {
  const { t } = useLocalization();
  const params = useLocalSearchParams();
  const [query, setQuery] = useState(String(params.query ?? ''));

  /** The URL follows the query, so that Back and a reload return to the same results. */
  function changeQuery(text: string): void {
    setQuery(text);
    router.setParams({ query: text });
  }

  return (
    <Screen title={t('common.search')} backHref="/" width="form" scrolls={false}>
      <SearchPanel query={query} onQueryChange={changeQuery} onOpen={(href) => router.push(href)} />
    </Screen>
  );
}
