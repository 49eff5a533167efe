import { PortfolioValuer, type PortfolioValue } from '@hongpan/core/portfolio/portfolioValuer';
import type { Position } from '@hongpan/core/portfolio/position';
import { listItems } from '@hongpan/core/watchlists/watchlistQueries';
import { use, useMemo } from 'react';
import { usePositions } from '../../portfolio/usePositions';
import { useQuoteStore } from '../../quotes/quoteHooks';
import { MarketStatusContext } from '../../quotes/useMarketStatus';
import { useSettings } from '../../settings/useSettings';
import { useWatchGroups } from '../../watchlists/useWatchlists';

/** It changes with the user's trades and the corporate actions, and not with a price. */
export interface Portfolio {
  /** Undefined for all groups. */
  groupId: string | undefined;
  /** In watchlist order. A position is null while its corporate actions are unknown. */
  positionsBySymbol: Map<string, Position | null>;
  positions: Position[];
  valuer: PortfolioValuer;
}

export function usePortfolio(groupId: string | undefined): Portfolio {
  const groups = useWatchGroups();
  const { brokerDiscount } = useSettings().settings;
  const { items: markets } = use(MarketStatusContext);
  const items = useMemo(
    () => listItems(groups.filter((group) => groupId === undefined || group.id === groupId)),
    [groups, groupId],
  );
  const positionsBySymbol = usePositions(items);

  return useMemo(() => {
    const positions = [...positionsBySymbol.values()].filter((position) => position !== null);
    const valuer = new PortfolioValuer(positions, { brokerDiscount, markets });
    return { groupId, positionsBySymbol, positions, valuer };
  }, [groupId, positionsBySymbol, brokerDiscount, markets]);
}

/** Re-renders when a price changes what `selector` returns. */
export function usePortfolioValue<Selection>(
  { valuer }: Portfolio,
  selector: (value: PortfolioValue) => Selection,
): Selection {
  return useQuoteStore((state) => selector(valuer.getValue(state)));
}
