import type { WatchGroup, WatchItem } from '../watchlistSchemas';

export function updateGroup(
  groups: WatchGroup[],
  group: WatchGroup,
  changes: Partial<WatchGroup>,
): WatchGroup[] {
  return groups.map((other) => (other === group ? { ...group, ...changes } : other));
}

export function updateItem(
  groups: WatchGroup[],
  group: WatchGroup,
  item: WatchItem,
  changes: Partial<WatchItem>,
): WatchGroup[] {
  const items = group.items.map((other) => (other === item ? { ...item, ...changes } : other));
  return updateGroup(groups, group, { items });
}

/** Moves `element` to just after `predecessor`, or to index 0 if `predecessor` is null. */
export function moveElement<Element>(
  elements: Element[],
  element: Element,
  predecessor: Element | null,
): Element[] {
  if (element === predecessor) return elements;

  const others = elements.filter((other) => other !== element);
  const index = predecessor === null ? 0 : others.indexOf(predecessor) + 1;
  return [...others.slice(0, index), element, ...others.slice(index)];
}
