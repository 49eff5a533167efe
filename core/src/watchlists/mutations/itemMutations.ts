import type { MutationOfType } from '../mutationSchemas';
import { findItem, listItems } from '../watchlistQueries';
import type { WatchGroup } from '../watchlistSchemas';
import { moveElement, updateGroup } from './immutableUpdates';
import {
  acceptMutation,
  rejectMutation,
  type MutationContext,
  type MutationOutcome,
} from './mutationOutcome';

export function addItem(
  groups: WatchGroup[],
  group: WatchGroup,
  { item_id, symbol }: MutationOfType<'add_item'>,
  { limits, timestamp }: MutationContext,
): MutationOutcome {
  if (findItem(group, symbol)) return acceptMutation(groups);
  if (listItems(groups).some((item) => item.id === item_id)) return rejectMutation('invalid');
  if (group.items.length >= limits.maxItemsPerGroup) return rejectMutation('item_limit');

  const item = { id: item_id, symbol, added_at: timestamp, holdings: [], sales: [] };
  return acceptMutation(updateGroup(groups, group, { items: [...group.items, item] }));
}

export function moveItem(
  groups: WatchGroup[],
  group: WatchGroup,
  { symbol, after_symbol }: MutationOfType<'move_item'>,
): MutationOutcome {
  const item = findItem(group, symbol);
  const predecessor = after_symbol === null ? null : findItem(group, after_symbol);
  if (item === undefined || predecessor === undefined) return rejectMutation('not_found');

  const items = moveElement(group.items, item, predecessor);
  return acceptMutation(updateGroup(groups, group, { items }));
}

export function removeItem(
  groups: WatchGroup[],
  group: WatchGroup,
  { symbol }: MutationOfType<'remove_item'>,
): MutationOutcome {
  const items = group.items.filter((item) => item.symbol !== symbol);
  return acceptMutation(updateGroup(groups, group, { items }));
}
