import { calculateAdjustedAverageCost } from '@hongpan/core/candles/averageCost';
import type { ShareAction } from '@hongpan/core/quotes/splitAdjustment';
import { findItem } from '@hongpan/core/watchlists/watchlistQueries';
import { useMemo } from 'react';
import { useWatchGroups } from '../../watchlists/useWatchlists';

/** Returns the user's split-adjusted cost of one share across all groups, or null if none is held. */
export function useAverageCost(
  symbol: string,
  actions: readonly ShareAction[],
  asOfDate: string,
): number | null {
  const groups = useWatchGroups();
  return useMemo(() => {
    const holdings = groups.flatMap((group) => findItem(group, symbol)?.holdings ?? []);
    return calculateAdjustedAverageCost(holdings, actions, asOfDate);
  }, [groups, symbol, actions, asOfDate]);
}
