import type { IndexedEntry, SearchEntries } from './search-entries';
import type { SearchOrder } from './store';

/** Above this number of changed entries, sorting again is faster than inserting each of them. */
const MAX_INSERTION_COUNT = 200;

type CompareEntries = (left: IndexedEntry, right: IndexedEntry) => number;

/** The entries of one collection in each order that has been requested. */
export interface SortedViews {
  listEntries: (order: SearchOrder | undefined) => IndexedEntry[];
  applyChanges: (changedIds: Set<string>) => void;
}

const compareSortKeys: CompareEntries = (left, right) => {
  if (left.sortKey === right.sortKey) return left.id < right.id ? -1 : 1;
  return left.sortKey < right.sortKey ? -1 : 1;
};

function createComparator({ column, descending, locale }: SearchOrder): CompareEntries {
  const collator = new Intl.Collator(locale, { numeric: true });
  return (left, right) => {
    const leftValue = left.sortValues?.[column] ?? '';
    const rightValue = right.sortValues?.[column] ?? '';
    const difference =
      typeof leftValue === 'number' && typeof rightValue === 'number'
        ? leftValue - rightValue
        : collator.compare(String(leftValue), String(rightValue));
    return (descending ? -difference : difference) || compareSortKeys(left, right);
  };
}

function insertSorted(entries: IndexedEntry[], entry: IndexedEntry, compare: CompareEntries): void {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compare(entries[middleIndex] as IndexedEntry, entry) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  entries.splice(lowIndex, 0, entry);
}

export function createSortedViews({ entriesById }: SearchEntries): SortedViews {
  const views = new Map<string, { compare: CompareEntries; entries: IndexedEntry[] }>();
  return {
    listEntries(order) {
      const key = JSON.stringify(order ?? null);
      const cachedView = views.get(key);
      if (cachedView) return cachedView.entries;

      const compare = order ? createComparator(order) : compareSortKeys;
      const entries = [...entriesById.values()].sort(compare);
      views.set(key, { compare, entries });
      return entries;
    },
    applyChanges(changedIds) {
      if (changedIds.size > MAX_INSERTION_COUNT) views.clear();
      for (const view of views.values()) {
        view.entries = view.entries.filter((entry) => !changedIds.has(entry.id));
        for (const id of changedIds) {
          const entry = entriesById.get(id);
          if (entry) insertSorted(view.entries, entry, view.compare);
        }
      }
    },
  };
}
