import { applyMutations } from './applyMutation';
import type { MutationContext } from './mutations/mutationOutcome';
import type { Mutation } from './mutationSchemas';
import { findGroup, findItem, listHoldings } from './watchlistQueries';
import type { WatchGroup } from './watchlistSchemas';

// The id matches when an earlier merge created the group, whatever its name is now.
function findMergeTarget(guestGroup: WatchGroup, accountGroups: WatchGroup[]) {
  return (
    findGroup(accountGroups, guestGroup.id) ??
    accountGroups.find((group) => group.name === guestGroup.name)
  );
}

/** Returns `guestGroups` without the groups, items and holdings that the account already has. */
export function getUnmergedGroups(
  guestGroups: WatchGroup[],
  accountGroups: WatchGroup[],
): WatchGroup[] {
  const accountHoldingIds = new Set(listHoldings(accountGroups).map((holding) => holding.id));

  return guestGroups.flatMap((guestGroup) => {
    const target = findMergeTarget(guestGroup, accountGroups);
    const items = guestGroup.items.flatMap((item) => {
      const holdings = item.holdings.filter((holding) => !accountHoldingIds.has(holding.id));
      return findItem(target, item.symbol) && holdings.length === 0 ? [] : { ...item, holdings };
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

  for (const { symbol, holdings } of guestGroup.items) {
    if (!findItem(target, symbol)) {
      mutations.push({ type: 'add_item', group_id, item_id: createId(), symbol });
    }
    // A holding keeps its id, so a repeated merge cannot duplicate it.
    for (const { id, ...fields } of holdings) {
      mutations.push({ type: 'add_holding', group_id, symbol, holding_id: id, ...fields });
    }
  }
  return mutations;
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
    const mutations = createCopyMutations(guestGroup, target, createId);
    const { groups, appliedMutations } = applyMutations(mergedGroups, mutations, context);
    mergedGroups = groups;
    plannedMutations.push(...appliedMutations);
  }
  return plannedMutations;
}
