import type { MutationOfType } from '../mutationSchemas';
import { findItem, listHoldings } from '../watchlistQueries';
import type { WatchGroup } from '../watchlistSchemas';
import { updateItem } from './immutableUpdates';
import {
  acceptMutation,
  rejectMutation,
  type MutationContext,
  type MutationOutcome,
} from './mutationOutcome';

export function addHolding(
  groups: WatchGroup[],
  group: WatchGroup,
  { symbol, holding_id, shares, cost_price, bought_on }: MutationOfType<'add_holding'>,
  { limits }: MutationContext,
): MutationOutcome {
  const item = findItem(group, symbol);
  if (!item) return rejectMutation('not_found');

  const allHoldings = listHoldings(groups);
  if (allHoldings.some((holding) => holding.id === holding_id)) return acceptMutation(groups);
  if (allHoldings.length >= limits.maxHoldingCount) return rejectMutation('holding_limit');

  const holdings = [...item.holdings, { id: holding_id, shares, cost_price, bought_on }];
  return acceptMutation(updateItem(groups, group, item, { holdings }));
}

export function updateHolding(
  groups: WatchGroup[],
  group: WatchGroup,
  { symbol, holding_id, shares, cost_price, bought_on }: MutationOfType<'update_holding'>,
): MutationOutcome {
  const item = findItem(group, symbol);
  if (!item?.holdings.some(({ id }) => id === holding_id)) return rejectMutation('not_found');

  const holdings = item.holdings.map((holding) =>
    holding.id === holding_id ? { ...holding, shares, cost_price, bought_on } : holding,
  );
  return acceptMutation(updateItem(groups, group, item, { holdings }));
}

export function removeHolding(
  groups: WatchGroup[],
  group: WatchGroup,
  { symbol, holding_id }: MutationOfType<'remove_holding'>,
): MutationOutcome {
  const item = findItem(group, symbol);
  if (!item) return acceptMutation(groups);

  const holdings = item.holdings.filter((holding) => holding.id !== holding_id);
  return acceptMutation(updateItem(groups, group, item, { holdings }));
}
