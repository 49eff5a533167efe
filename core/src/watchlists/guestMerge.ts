import { applyMutations } from './applyMutation';
import type { MutationContext } from './mutations/mutationOutcome';
import type { Mutation } from './mutationSchemas';
import { createTradeMutation, hasTrades, listTrades } from './trades';
import { findGroup, findItem, listItems } from './watchlistQueries';
import type { WatchGroup } from './watchlistSchemas';

// The id matches when an earlier merge created the group, whatever its name is now.
function findMergeTarget(guestGroup: WatchGroup, accountGroups: WatchGroup[]) {
  return (
    findGroup(accountGroups, guestGroup.id) ??
    accountGroups.find((group) => group.name === guestGroup.name)
  );
}

/** Returns `guestGroups` without the groups, items and trades that the account already has. */
export function getUnmergedGroups(
  guestGroups: WatchGroup[],
  accountGroups: WatchGroup[],
): WatchGroup[] {
  const accountTrades = listItems(accountGroups).flatMap(listTrades);
  const accountTradeIds = new Set(accountTrades.map((trade) => trade.id));
  const isUnmerged = ({ id }: { id: string }) => !accountTradeIds.has(id);

  return guestGroups.flatMap((guestGroup) => {
    const target = findMergeTarget(guestGroup, accountGroups);
    const items = guestGroup.items.flatMap((item) => {
      const trades = {
        holdings: item.holdings.filter(isUnmerged),
        sales: item.sales.filter(isUnmerged),
      };
      return findItem(target, item.symbol) && !hasTrades(trades) ? [] : { ...item, ...trades };
    });
    return target && items.length === 0 ? [] : { ...guestGroup, items };
  });
}

function createCopyMutations(
  guestGroup: WatchGroup,
  target: WatchGroup | undefined,
  createId: () => string,
): Mutation[] {
  const group_id = target?.id ?? guestGroup.id;
  const mutations: Mutation[] = [];
  if (!target) mutations.push({ type: 'create_group', group_id, name: guestGroup.name });

  for (const { symbol, ...item } of guestGroup.items) {
    if (!findItem(target, symbol)) {
      mutations.push({ type: 'add_item', group_id, item_id: createId(), symbol });
    }
    // A trade keeps its id, so a repeated merge cannot duplicate it.
    for (const trade of listTrades(item)) {
      mutations.push(createTradeMutation('add', { group_id, symbol }, trade));
    }
  }
  return mutations;
}

/** A sale without all of its item's purchases would take other shares, so it stays with them. */
function omitSalesWithoutPurchases(
  groups: WatchGroup[],
  mutations: Mutation[],
  context: MutationContext,
): Mutation[] {
  const { appliedMutations } = applyMutations(groups, mutations, context);
  const incompleteSymbols = mutations.flatMap((mutation) =>
    mutation.type === 'add_holding' && !appliedMutations.includes(mutation) ? mutation.symbol : [],
  );
  return mutations.filter(
    (mutation) => mutation.type !== 'add_sale' || !incompleteSymbols.includes(mutation.symbol),
  );
}

/** Returns the mutations that copy as much of `guestGroups` into the account as its limits allow. */
export function planGuestMerge(
  guestGroups: WatchGroup[],
  accountGroups: WatchGroup[],
  context: MutationContext,
  createId: () => string,
): Mutation[] {
  let mergedGroups = accountGroups;
  const plannedMutations: Mutation[] = [];
  for (const guestGroup of getUnmergedGroups(guestGroups, accountGroups)) {
    const target = findMergeTarget(guestGroup, mergedGroups);
    const copyMutations = createCopyMutations(guestGroup, target, createId);
    const mutations = omitSalesWithoutPurchases(mergedGroups, copyMutations, context);
    const { groups, appliedMutations } = applyMutations(mergedGroups, mutations, context);
    mergedGroups = groups;
    plannedMutations.push(...appliedMutations);
  }
  return plannedMutations;
}
