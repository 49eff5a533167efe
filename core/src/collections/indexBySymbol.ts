/** Of two items with one symbol, the later replaces the earlier at the earlier's position. */
export function indexBySymbol<Item extends { symbol: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [item.symbol, item]));
}
