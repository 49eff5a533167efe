import { MAX_SALE_COUNT } from '../limits';
import type { MutationOfType } from '../mutationSchemas';
import { findItem, listSales } from '../watchlistQueries';
import type { WatchGroup } from '../watchlistSchemas';
import { updateItem } from './immutableUpdates';
import { acceptMutation, rejectMutation, type MutationOutcome } from './mutationOutcome';

// A sale is never rejected for exceeding the shares held, which depend on corporate actions and on
// edits from other devices. `calculatePosition` reports the excess instead.

export function addSale(
  groups: WatchGroup[],
  group: WatchGroup,
  { symbol, sale_id, shares, sale_price, sold_on }: MutationOfType<'add_sale'>,
): MutationOutcome {
  const item = findItem(group, symbol);
  if (!item) return rejectMutation('not_found');

  const allSales = listSales(groups);
  if (allSales.some((sale) => sale.id === sale_id)) return acceptMutation(groups);
  if (allSales.length >= MAX_SALE_COUNT) return rejectMutation('sale_limit');

  const sales = [...item.sales, { id: sale_id, shares, sale_price, sold_on }];
  return acceptMutation(updateItem(groups, group, item, { sales }));
}

export function updateSale(
  groups: WatchGroup[],
  group: WatchGroup,
  { symbol, sale_id, shares, sale_price, sold_on }: MutationOfType<'update_sale'>,
): MutationOutcome {
  const item = findItem(group, symbol);
  if (!item?.sales.some(({ id }) => id === sale_id)) return rejectMutation('not_found');

  const sales = item.sales.map((sale) =>
    sale.id === sale_id ? { ...sale, shares, sale_price, sold_on } : sale,
  );
  return acceptMutation(updateItem(groups, group, item, { sales }));
}

export function removeSale(
  groups: WatchGroup[],
  group: WatchGroup,
  { symbol, sale_id }: MutationOfType<'remove_sale'>,
): MutationOutcome {
  const item = findItem(group, symbol);
  if (!item) return acceptMutation(groups);

  const sales = item.sales.filter((sale) => sale.id !== sale_id);
  return acceptMutation(updateItem(groups, group, item, { sales }));
}
