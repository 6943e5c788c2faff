import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { SearchGroup, SearchHit } from '../../data/search/search-everything';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { useTheme } from '../../ui/theme';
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
  /** An index into `listResultRows(groups)`, or -1 for no highlight. */
  highlightedIndex: number;
  highlightRef: Ref<View>;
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
  highlightRef,
  onOpenHit,
  onShowMore,
}: SearchResultListProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const rows = listResultRows(groups);

  // Keys by position let the next results reuse the mounted rows.
  function renderRow(row: ResultRow, index: number): ReactNode {
    const isSearched = row.group.hits.length > 0;
    const isHighlighted = row === rows[highlightedIndex];
    return (
      <View
        key={index}
        ref={isHighlighted ? highlightRef : undefined}
        style={isHighlighted && { backgroundColor: colors.selected }}
      >
        {row.hit ? (
          <SearchHitRow hit={row.hit} onOpen={onOpenHit} />
        ) : (
          <ListRow
            icon={isSearched ? ChevronDown : Search}
            title={t(isSearched ? 'common.showMore' : 'common.search')}
            onPress={() => onShowMore(row.group)}
          />
        )}
      </View>
    );
  }

  return groups.map((group) => (
    <Section key={group.collection} title={t(GROUP_TITLE_KEYS[group.collection])}>
      <ListCard>{rows.filter((row) => row.group === group).map(renderRow)}</ListCard>
    </Section>
  ));
});
