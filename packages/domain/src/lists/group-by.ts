/** Like `Map.groupBy`, which Hermes lacks, but an item may have several keys. */
export function groupBy<Item, Key>(
  items: Item[],
  getKeys: (item: Item) => Key[],
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}
