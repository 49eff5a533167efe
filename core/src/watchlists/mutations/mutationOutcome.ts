import type { WatchlistLimits } from '../limits';
import type { RejectionReason } from '../mutationSchemas';
import type { WatchGroup } from '../watchlistSchemas';

export interface MutationContext {
  limits: WatchlistLimits;
  /** Becomes the `added_at` of a new item. */
  timestamp: string;
}

export type MutationOutcome =
  { status: 'applied'; groups: WatchGroup[] } | { status: 'rejected'; reason: RejectionReason };

export function acceptMutation(groups: WatchGroup[]): MutationOutcome {
  return { status: 'applied', groups };
}

export function rejectMutation(reason: RejectionReason): MutationOutcome {
  return { status: 'rejected', reason };
}
