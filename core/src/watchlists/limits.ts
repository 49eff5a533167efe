import type { Tier } from '../auth/authSchemas';
import type { WatchGroup } from './watchlistSchemas';

export interface WatchlistLimits {
  maxGroupCount: number;
  maxItemsPerGroup: number;
  /** Counts holding rows across all groups, sold or not. */
  maxHoldingCount: number;
  canSetColumns: boolean;
}

/** Guests have the free limits. */
export const TIER_LIMITS: Record<Tier, WatchlistLimits> = {
  free: { maxGroupCount: 2, maxItemsPerGroup: 20, maxHoldingCount: 5, canSetColumns: false },
  vip: { maxGroupCount: 20, maxItemsPerGroup: 50, maxHoldingCount: 200, canSetColumns: true },
};

/** Sales count toward no tier's limit. This one only bounds the size of an account. */
export const MAX_SALE_COUNT = 2_000;

/** When there are more groups than `limits` allows, only the oldest ones stay editable. */
export function isGroupReadOnly(
  group: WatchGroup,
  groups: WatchGroup[],
  limits: WatchlistLimits,
): boolean {
  const olderGroups = groups.filter((other) => other.creation_index < group.creation_index);
  return olderGroups.length >= limits.maxGroupCount;
}
