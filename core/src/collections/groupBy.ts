/** Groups `items` by key, in the order in which each key first occurs. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const itemsByKey = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const keyItems = itemsByKey.get(key);
    if (keyItems) keyItems.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}
