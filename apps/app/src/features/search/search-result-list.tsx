import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SearchGroup, SearchHit } from '../../data/search/search-everything';
import { ListCardRow } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { NoSearchResults } from '../common/no-search-results';
import { SearchHitRow } from './search-hit-row';

const GROUP_TITLE_KEYS = {
  customers: 'navigation.customers',
  projects: 'navigation.projects',
  documents: 'projects.tabs.documents',
  catalogItems: 'navigation.catalog',
  workReports: 'projects.tabs.reports',
  appointments: 'navigation.agenda',
} as const;

/** A hit, or else the row that loads further hits of `group`. */
interface ResultRow {
  group: SearchGroup;
  hit?: SearchHit;
}

interface SearchResultListProps {
  groups: SearchGroup[];
  /** An index into `listResultRows(groups)`. */
  highlightedIndex: number | undefined;
  onOpenHit: (hit: SearchHit) => void;
  onShowMore: (group: SearchGroup) => void;
}

export function listResultRows(groups: SearchGroup[]): ResultRow[] {
  return groups.flatMap((group): ResultRow[] => {
    const rows = group.hits.map((hit) => ({ group, hit }));
    return group.hasMore ? [...rows, { group }] : rows;
  });
}

/** Memoised, so that a keystroke does not render the previous results again. */
export const SearchResultList = memo(function SearchResultList({
  groups,
  highlightedIndex,
  onOpenHit,
  onShowMore,
}: SearchResultListProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const rows = listResultRows(groups);
  const hasHits = rows.some((row) => row.hit);

  function renderRow({ group, hit }: ResultRow, index: number): ReactElement {
    const isFirst = rows[index - 1]?.group !== group;
    const isSearched = group.hits.length > 0;
    return (
      <View>
        {isFirst && (
          <Text bold role="heading" aria-level={2} style={styles.title}>
            {t(GROUP_TITLE_KEYS[group.collection])}
          </Text>
        )}
        <ListCardRow isFirst={isFirst} isLast={rows[index + 1]?.group !== group}>
          <View style={index === highlightedIndex && styles.highlighted}>
            {hit ? (
              <SearchHitRow hit={hit} onOpen={onOpenHit} />
            ) : (
              <ListRow
                icon={isSearched ? ChevronDown : Search}
                title={t(isSearched ? 'common.showMore' : 'common.search')}
                onPress={() => onShowMore(group)}
              />
            )}
          </View>
        </ListCardRow>
      </View>
    );
  }

  return (
    <VirtualList
      items={rows}
      // The index as key lets the next results reuse the mounted rows.
      getKey={(_row, index) => String(index)}
      renderRow={renderRow}
      header={hasHits ? undefined : <NoSearchResults />}
      highlightedIndex={highlightedIndex}
      // A screen reader can thus jump to each group's heading.
      pinnedIndexes={groups.map((group) => rows.findIndex((row) => row.group === group))}
      contentStyle={styles.content}
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: 2 * SPACING.xxl },
  title: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  highlighted: { backgroundColor: colors.selected },
}));
