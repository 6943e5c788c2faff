import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type TextInputKeyPressEvent } from 'react-native';
import {
  searchEverything,
  type SearchGroup,
  type SearchHit,
  type SearchLimits,
} from '../../data/search/search-everything';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { createStyles, SPACING, useTheme } from '../../ui/theme';
import { NoSearchResults } from '../common/no-search-results';
import { useCommand } from '../common/use-command';
import { getHitHref, SearchHitRow } from './search-hit-row';
import { useSearchResults } from './use-search-results';

const GROUP_TITLE_KEYS = {
  customers: 'navigation.customers',
  projects: 'navigation.projects',
  documents: 'projects.tabs.documents',
  catalogItems: 'navigation.catalog',
} as const;
const ARROW_KEY_STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };
const MORE_HIT_COUNT = 20;
/** How far below the top of the list the highlighted row is kept. */
const HIGHLIGHT_OFFSET = 200;

interface SearchPanelProps {
  query: string;
  onQueryChange: (query: string) => void;
  onOpen: (href: string) => void;
}

/** A hit, or else the "Show more" row of `group`. */
interface ResultRow {
  group: SearchGroup;
  hit?: SearchHit;
}

function listRows(group: SearchGroup): ResultRow[] {
  const rows = group.hits.map((hit) => ({ group, hit }));
  return group.hasMore ? [...rows, { group }] : rows;
}

/** In the search field, the arrow keys move the highlight and Enter opens it. */
export function SearchPanel({ query, onQueryChange, onOpen }: SearchPanelProps): ReactNode {
  const { t } = useLocalization();
  const { hasSidebar } = useTheme();
  const styles = useStyles();
  const runCommand = useCommand();
  const [limits, setLimits] = useState<SearchLimits>({});
  const [highlightedIndex, setHighlightedIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const highlightRef = useRef<View>(null);

  const results = useSearchResults(query, limits);
  const rows = results.groups.flatMap(listRows);
  const highlightedRow = hasSidebar ? rows[highlightedIndex] : undefined;

  useEffect(() => {
    if (!contentRef.current) return;
    highlightRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - HIGHLIGHT_OFFSET, animated: false }),
    );
  }, [highlightedIndex]);

  function changeQuery(text: string): void {
    onQueryChange(text);
    setLimits({});
    setHighlightedIndex(0);
  }

  function moveHighlight(event: TextInputKeyPressEvent): void {
    const step = ARROW_KEY_STEPS[event.nativeEvent.key];
    if (step === undefined || rows.length === 0) return;
    event.preventDefault();
    setHighlightedIndex((highlightedIndex + step + rows.length) % rows.length);
  }

  function activateRow({ group, hit }: ResultRow): void {
    if (hit) onOpen(getHitHref(hit));
    else setLimits({ ...limits, [group.collection]: group.hits.length + MORE_HIT_COUNT });
  }

  /** Enter can arrive before the results of the last keystroke. */
  async function activateHighlightedRow(): Promise<void> {
    const groups = await runCommand(searchEverything, query, limits);
    const row = groups.ok && groups.value.flatMap(listRows)[highlightedIndex];
    if (row) activateRow(row);
  }

  function renderRow(row: ResultRow): ReactNode {
    const isHighlighted = row === highlightedRow;
    return (
      <View
        key={row.hit?.record.id ?? 'more'}
        ref={isHighlighted ? highlightRef : undefined}
        style={isHighlighted && styles.highlight}
      >
        {row.hit ? (
          <SearchHitRow hit={row.hit} onPress={() => activateRow(row)} />
        ) : (
          <ListRow
            icon={ChevronDown}
            title={t('common.showMore')}
            onPress={() => activateRow(row)}
          />
        )}
      </View>
    );
  }

  function renderResults(): ReactNode {
    if (query.trim() === '')
      return <EmptyState icon={Search} title={t('search.title')} message={t('search.hint')} />;
    if (results.query.trim() === '') return <Spinner />;
    if (rows.length === 0) return <NoSearchResults />;
    return results.groups.map((group) => (
      <Section key={group.collection} title={t(GROUP_TITLE_KEYS[group.collection])}>
        <ListCard>{rows.filter((row) => row.group === group).map(renderRow)}</ListCard>
      </Section>
    ));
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
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} aria-busy={results.query !== query} style={styles.content}>
          {renderResults()}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  content: { padding: SPACING.lg, paddingBottom: 2 * SPACING.xxl, gap: SPACING.lg },
  highlight: { backgroundColor: colors.selected },
}));
