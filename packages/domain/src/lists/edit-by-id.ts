interface Identified {
  id: string;
}

export function updateById<Item extends Identified>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export function removeById<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Inserts `newItems` after the item `previousId`, or at the end if there is no such item. */
export function insertAfterId<Item extends Identified>(
  items: Item[],
  newItems: Item[],
  previousId?: string,
): Item[] {
  const previousIndex = items.findIndex((item) => item.id === previousId);
  const index = previousIndex === -1 ? items.length : previousIndex + 1;
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}
