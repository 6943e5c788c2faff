import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import {
  preloadSearchIndexes,
  searchEverything,
  type SearchGroup,
  type SearchHit,
  type SearchLimits,
} from '../../data/search/search-everything';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { SPACING, useTheme } from '../../ui/theme';
import { useLatestCallback } from '../../ui/use-latest-callback';
import { useCommand } from '../common/use-command';
import { useDebouncedValue } from '../common/use-debounced-value';
import { getHitHref } from './search-hit-row';
import { listResultRows, SearchResultList } from './search-result-list';
import { useSearchResults } from './use-search-results';

const ARROW_KEY_STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };
const MORE_HIT_COUNT = 20;
/** Results usually arrive sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 300;

interface SearchPanelProps {
  initialQuery?: string;
  onOpen: (href: string, query: string) => void;
}

/** In the search field, the arrow keys move the highlight and Enter opens it. */
export function SearchPanel({ initialQuery = '', onOpen }: SearchPanelProps): ReactNode {
  const { t } = useLocalization();
  const { hasSidebar } = useTheme();
  const runCommand = useCommand();
  const [query, setQuery] = useState(initialQuery);
  const [limits, setLimits] = useState<SearchLimits>({});
  const [highlightedIndex, setHighlightedIndex] = useState(0);
  const debouncedQuery = useDebouncedValue(query, SPINNER_DELAY_MS);
  const results = useSearchResults(query, limits);
  const rowCount = listResultRows(results.groups).length;

  useEffect(() => void runCommand(preloadSearchIndexes), [runCommand]);

  const openHit = useLatestCallback((hit: SearchHit) => onOpen(getHitHref(hit), query));
  const showMoreHits = useCallback(({ collection, hits }: SearchGroup) => {
    setLimits((previous) => ({ ...previous, [collection]: hits.length + MORE_HIT_COUNT }));
  }, []);

  function changeQuery(text: string): void {
    setQuery(text);
    setLimits({});
    setHighlightedIndex(0);
  }

  function moveHighlight(event: TextInputKeyPressEvent): void {
    const step = ARROW_KEY_STEPS[event.nativeEvent.key];
    if (step === undefined || rowCount === 0) return;
    event.preventDefault();
    setHighlightedIndex((highlightedIndex + step + rowCount) % rowCount);
  }

  /** Enter can arrive before the results of the last keystroke. */
  async function activateHighlightedRow(): Promise<void> {
    const groups = await runCommand(searchEverything, query, limits);
    const row = groups.ok && listResultRows(groups.value)[highlightedIndex];
    if (!row) return;
    if (row.hit) openHit(row.hit);
    else showMoreHits(row.group);
  }

  function renderResults(): ReactNode {
    const hasQuery = query.trim() !== '';
    if (hasQuery && results.query.trim() !== '') {
      return (
        <SearchResultList
          groups={results.groups}
          highlightedIndex={hasSidebar ? highlightedIndex : undefined}
          onOpenHit={openHit}
          onShowMore={showMoreHits}
        />
      );
    }
    if (hasQuery && debouncedQuery.trim() !== '') return <Spinner />;
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState icon={Search} title={t('search.title')} message={t('search.hint')} />
      </ScrollView>
    );
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          value={query}
          onChange={changeQuery}
          onKeyPress={moveHighlight}
          onSubmitEditing={hasSidebar ? activateHighlightedRow : undefined}
          blurOnSubmit={!hasSidebar}
        />
      </View>
      <View aria-busy={results.query !== query} style={styles.results}>
        {renderResults()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  results: { flex: 1 },
});
