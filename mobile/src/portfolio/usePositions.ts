import { groupBy } from '@hongpan/core/collections/groupBy';
import { calculatePosition, type Position } from '@hongpan/core/portfolio/position';
import { hasTrades } from '@hongpan/core/watchlists/trades';
import type { WatchItem } from '@hongpan/core/watchlists/watchlistSchemas';
import { useMemo } from 'react';
import { useActionHistories } from './useActionHistories';

/**
 * Returns the position of each traded symbol of `items`, which must be memoized. A position is null
 * while its corporate actions are unknown, because any figure could then be wrong.
 */
export function usePositions(items: readonly WatchItem[]): Map<string, Position | null> {
  const { findHistory, today } = useActionHistories();
  return useMemo(() => {
    const itemsBySymbol = groupBy(items.filter(hasTrades), (item) => item.symbol);
    return new Map(
      [...itemsBySymbol].map(([symbol, symbolItems]) => {
        const history = findHistory(symbol);
        return [symbol, history ? calculatePosition(symbolItems, history, today) : null];
      }),
    );
  }, [items, findHistory, today]);
}
