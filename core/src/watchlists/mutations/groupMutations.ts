import { isIndicatorKey } from '../../indicators/indicatorCatalog';
import type { MutationOfType } from '../mutationSchemas';
import { findGroup } from '../watchlistQueries';
import type { WatchGroup } from '../watchlistSchemas';
import { moveElement, updateGroup } from './immutableUpdates';
import {
  acceptMutation,
  rejectMutation,
  type MutationContext,
  type MutationOutcome,
} from './mutationOutcome';

export function createGroup(
  groups: WatchGroup[],
  { group_id, name }: MutationOfType<'create_group'>,
  { limits }: MutationContext,
): MutationOutcome {
  if (findGroup(groups, group_id)) return acceptMutation(groups);
  if (groups.length >= limits.maxGroupCount) return rejectMutation('group_limit');

  const creation_index = Math.max(-1, ...groups.map((group) => group.creation_index)) + 1;
  return acceptMutation([
    ...groups,
    { id: group_id, name, creation_index, columns: [], items: [] },
  ]);
}

export function moveGroup(
  groups: WatchGroup[],
  group: WatchGroup,
  { after_group_id }: MutationOfType<'move_group'>,
): MutationOutcome {
  const predecessor = after_group_id === null ? null : findGroup(groups, after_group_id);
  if (predecessor === undefined) return rejectMutation('not_found');
  return acceptMutation(moveElement(groups, group, predecessor));
}

export function setColumns(
  groups: WatchGroup[],
  group: WatchGroup,
  { columns }: MutationOfType<'set_columns'>,
  { limits }: MutationContext,
): MutationOutcome {
  if (!limits.canSetColumns) return rejectMutation('vip_required');
  if (!columns.every(isIndicatorKey)) return rejectMutation('invalid');
  return acceptMutation(updateGroup(groups, group, { columns }));
}
