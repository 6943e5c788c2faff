import type { IndexedEntry } from './indexed-entry';
import type { SearchOrder } from './store';

/** Above this number of changed entries, sorting again is faster than inserting each of them. */
const MAX_INSERTION_COUNT = 200;
const CUSTOMER_COLUMN_PREFIX = 'customer.';

export type CompareEntries = (left: IndexedEntry, right: IndexedEntry) => number;
/** By id, the new entry, or `null` for a removed one. */
export type EntryChanges = Map<string, IndexedEntry | null>;

export function compareSortKeys(left: IndexedEntry, right: IndexedEntry): number {
  if (left.sortKey === right.sortKey) return left.id < right.id ? -1 : 1;
  return left.sortKey < right.sortKey ? -1 : 1;
}

export function dependsOnCustomers({ column }: SearchOrder): boolean {
  return column.startsWith(CUSTOMER_COLUMN_PREFIX);
}

/** An entry's customer is its first parent. `customers` may be empty unless `order` depends on them. */
export function createComparator(order: SearchOrder, customers: IndexedEntry[]): CompareEntries {
  const valueName = order.column.replace(CUSTOMER_COLUMN_PREFIX, '');
  const customersById =
    dependsOnCustomers(order) && new Map(customers.map((customer) => [customer.id, customer]));
  const collator = new Intl.Collator(order.locale, { numeric: true });

  function getValue(entry: IndexedEntry): string | number {
    const source = customersById ? customersById.get(entry.parentIds[0] ?? '') : entry;
    return source?.details.sortValues?.[valueName] ?? '';
  }

  return (left, right) => {
    const leftValue = getValue(left);
    const rightValue = getValue(right);
    const difference =
      typeof leftValue === 'number' && typeof rightValue === 'number'
        ? leftValue - rightValue
        : collator.compare(String(leftValue), String(rightValue));
    return (order.descending ? -difference : difference) || compareSortKeys(left, right);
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

/** `entries` and the result are ordered by `compare`. */
export function applyChanges(
  entries: IndexedEntry[],
  changes: EntryChanges,
  compare: CompareEntries,
): IndexedEntry[] {
  if (changes.size === 0) return entries;
  const result = entries.filter((entry) => !changes.has(entry.id));
  const newEntries = [...changes.values()].filter((entry) => entry !== null);
  if (newEntries.length > MAX_INSERTION_COUNT) return [...result, ...newEntries].sort(compare);
  for (const entry of newEntries) insertSorted(result, entry, compare);
  return result;
}
