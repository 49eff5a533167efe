import type { Holding, Sale, WatchGroup, WatchItem } from './watchlistSchemas';

export function findGroup(groups: WatchGroup[], groupId: string | null): WatchGroup | undefined {
  return groups.find((group) => group.id === groupId);
}

export function findItem(group: WatchGroup | undefined, symbol: string): WatchItem | undefined {
  return group?.items.find((item) => item.symbol === symbol);
}

export function listItems(groups: WatchGroup[]): WatchItem[] {
  return groups.flatMap((group) => group.items);
}

export function listHoldings(groups: WatchGroup[]): Holding[] {
  return listItems(groups).flatMap((item) => item.holdings);
}

export function listSales(groups: WatchGroup[]): Sale[] {
  return listItems(groups).flatMap((item) => item.sales);
}

/** Returns the distinct symbols that have a purchase, sorted. */
export function listPurchasedSymbols(groups: WatchGroup[]): string[] {
  const items = listItems(groups).filter((item) => item.holdings.length > 0);
  return [...new Set(items.map((item) => item.symbol))].sort();
}

/** Returns the distinct symbols of all groups. */
export function listSymbols(groups: WatchGroup[]): string[] {
  return [...new Set(listItems(groups).map((item) => item.symbol))];
}

/** Returns what `element` would follow if it moved to `newIndex`; undefined for index 0. */
export function findPredecessor<Element>(
  elements: Element[],
  element: Element,
  newIndex: number,
): Element | undefined {
  return elements
    .filter((other) => other !== element)
    .slice(0, Math.max(0, newIndex))
    .at(-1);
}
