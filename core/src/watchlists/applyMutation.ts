import { isGroupReadOnly } from './limits';
import { createGroup, moveGroup, setColumns } from './mutations/groupMutations';
import { addHolding, removeHolding, updateHolding } from './mutations/holdingMutations';
import { updateGroup } from './mutations/immutableUpdates';
import { addItem, moveItem, removeItem } from './mutations/itemMutations';
import {
  acceptMutation,
  rejectMutation,
  type MutationContext,
  type MutationOutcome,
} from './mutations/mutationOutcome';
import { addSale, removeSale, updateSale } from './mutations/saleMutations';
import type { Mutation, RejectionReason } from './mutationSchemas';
import { findGroup } from './watchlistQueries';
import type { WatchGroup } from './watchlistSchemas';

/**
 * Returns the groups after `mutation`, or the reason for rejecting it. `groups` is not modified.
 * Guests, signed-in devices and the server all edit watchlists through this function.
 */
export function applyMutation(
  groups: WatchGroup[],
  mutation: Mutation,
  context: MutationContext,
): MutationOutcome {
  if (mutation.type === 'create_group') return createGroup(groups, mutation, context);

  // A removal always succeeds, even if its target is already gone or is read-only.
  const isRemoval = mutation.type.startsWith('remove_');
  const group = findGroup(groups, mutation.group_id);
  if (!group) return isRemoval ? acceptMutation(groups) : rejectMutation('not_found');
  if (!isRemoval && isGroupReadOnly(group, groups, context.limits)) {
    return rejectMutation('read_only');
  }

  switch (mutation.type) {
    case 'rename_group':
      return acceptMutation(updateGroup(groups, group, { name: mutation.name }));
    case 'move_group':
      return moveGroup(groups, group, mutation);
    case 'set_columns':
      return setColumns(groups, group, mutation, context);
    case 'remove_group':
      return acceptMutation(groups.filter((other) => other !== group));
    case 'add_item':
      return addItem(groups, group, mutation, context);
    case 'move_item':
      return moveItem(groups, group, mutation);
    case 'remove_item':
      return removeItem(groups, group, mutation);
    case 'add_holding':
      return addHolding(groups, group, mutation, context);
    case 'update_holding':
      return updateHolding(groups, group, mutation);
    case 'remove_holding':
      return removeHolding(groups, group, mutation);
    case 'add_sale':
      return addSale(groups, group, mutation);
    case 'update_sale':
      return updateSale(groups, group, mutation);
    case 'remove_sale':
      return removeSale(groups, group, mutation);
  }
}

/** Applies `mutations` in order, and skips those that are rejected. */
export function applyMutations(
  initialGroups: WatchGroup[],
  mutations: Mutation[],
  context: MutationContext,
): { groups: WatchGroup[]; appliedMutations: Mutation[]; rejectionReasons: RejectionReason[] } {
  let groups = initialGroups;
  const appliedMutations: Mutation[] = [];
  const rejectionReasons: RejectionReason[] = [];
  for (const mutation of mutations) {
    const outcome = applyMutation(groups, mutation, context);
    if (outcome.status === 'applied') {
      groups = outcome.groups;
      appliedMutations.push(mutation);
    } else {
      rejectionReasons.push(outcome.reason);
    }
  }
  return { groups, appliedMutations, rejectionReasons };
}
