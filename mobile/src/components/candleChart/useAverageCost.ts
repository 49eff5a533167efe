import type { CorporateAction } from '@hongpan/core/portfolio/portfolioSchemas';
import { calculatePosition } from '@hongpan/core/portfolio/position';
import { findItem } from '@hongpan/core/watchlists/watchlistQueries';
import { useMemo } from 'react';
import { useWatchGroups } from '../../watchlists/useWatchlists';

/** Returns the user's split-adjusted cost of one share across all groups, or null if none is held. */
export function useAverageCost(
  symbol: string,
  actions: CorporateAction[],
  asOfDate: string,
): number | null {
  const groups = useWatchGroups();
  return useMemo(() => {
    const items = groups.flatMap((group) => findItem(group, symbol) ?? []);
    return calculatePosition(items, { symbol, actions }, asOfDate).averageCost?.toNumber() ?? null;
  }, [groups, symbol, actions, asOfDate]);
}
