import { compareSortKeys, type IndexedEntry, type SearchEntries } from './search-entries';
import type { SearchOrder } from './store';

/** Above this number of changed entries, sorting again is faster than inserting each of them. */
const MAX_INSERTION_COUNT = 200;
const CUSTOMER_COLUMN_PREFIX = 'customer.';

type FindCustomer = (entry: IndexedEntry) => IndexedEntry | undefined;
type CompareEntries = (left: IndexedEntry, right: IndexedEntry) => number;

/** The entries of one collection in each order that has been requested. */
export interface SortedViews {
  listEntries: (order: SearchOrder | undefined) => IndexedEntry[];
  applyChanges: (changedIds: Set<string>) => void;
  /** Discards the views whose order depends on the customers. */
  applyCustomerChanges: () => void;
}

function createComparator(
  { column, descending, locale }: SearchOrder,
  findCustomer: FindCustomer,
): CompareEntries {
  const valueName = column.replace(CUSTOMER_COLUMN_PREFIX, '');
  const getValue = (entry: IndexedEntry): string | number =>
    (valueName === column ? entry : findCustomer(entry))?.sortValues?.[valueName] ?? '';
  const collator = new Intl.Collator(locale, { numeric: true });
  return (left, right) => {
    const leftValue = getValue(left);
    const rightValue = getValue(right);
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

export function createSortedViews(
  { entriesById }: SearchEntries,
  findCustomer: FindCustomer,
): SortedViews {
  const views = new Map<string, { compare: CompareEntries; entries: IndexedEntry[] }>();
  return {
    listEntries(order) {
      const key = JSON.stringify(order ?? null);
      const cachedView = views.get(key);
      if (cachedView) return cachedView.entries;

      const compare = order ? createComparator(order, findCustomer) : compareSortKeys;
      const entries = [...entriesById.values()].sort(compare);
      views.set(key, { compare, entries });
      return entries;
    },
    applyCustomerChanges() {
      for (const key of views.keys()) {
        if (key.includes(CUSTOMER_COLUMN_PREFIX)) views.delete(key);
      }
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
