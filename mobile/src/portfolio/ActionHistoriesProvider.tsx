import { areHistoriesCurrent } from '@hongpan/core/portfolio/corporateActions';
import { actionHistoriesSchema } from '@hongpan/core/portfolio/portfolioSchemas';
import { listPurchasedSymbols } from '@hongpan/core/watchlists/watchlistQueries';
import { useQuery } from '@tanstack/react-query';
import { use, useCallback, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useQuoteStore } from '../quotes/quoteHooks';
import { MarketStatusContext } from '../quotes/useMarketStatus';
import { useTaipeiDate } from '../quotes/useTaipeiDate';
import { useRuntime } from '../runtime/RuntimeContext';
import { useWatchlistStore } from '../watchlists/useWatchlists';
import { ActionHistoriesContext } from './useActionHistories';

const PATH = '/corporate-actions';

/**
 * Keeps the corporate actions of every purchased symbol as new as its quote. It loads them on any
 * screen, so that they are on the device when the portfolio is opened offline.
 */
export function ActionHistoriesProvider({ children }: PropsWithChildren) {
  const { apiClient, actionHistoryStore } = useRuntime();
  const { dataVersion } = use(MarketStatusContext);
  const today = useTaipeiDate();
  const histories = useStore(actionHistoryStore);
  const symbols = useWatchlistStore(useShallow((state) => listPurchasedSymbols(state.groups)));
  const latestQuoteDate = useQuoteStore(({ quotes }) =>
    symbols
      .map((symbol) => quotes[symbol]?.trading_date ?? '')
      .reduce((latestDate, date) => (date > latestDate ? date : latestDate), ''),
  );
  const isCurrent = areHistoriesCurrent(histories, latestQuoteDate, dataVersion);

  const findHistory = useCallback(
    (symbol: string) => {
      // No action affects a symbol that has no purchase.
      if (!symbols.includes(symbol)) return { symbol, actions: [] };
      return isCurrent ? histories.items.find((history) => history.symbol === symbol) : undefined;
    },
    [histories, isCurrent, symbols],
  );

  const { isFetching } = useQuery({
    queryKey: [PATH, symbols, latestQuoteDate, dataVersion],
    async queryFn() {
      const query = { symbols: symbols.join(',') };
      const reply = await apiClient.sendRequest({
        path: PATH,
        query,
        replySchema: actionHistoriesSchema,
      });
      actionHistoryStore.setState(reply);
      return null;
    },
    enabled: !symbols.every(findHistory),
    staleTime: 0,
  });

  const state = useMemo(
    () => ({ findHistory, today, isLoading: isFetching }),
    [findHistory, today, isFetching],
  );
  return <ActionHistoriesContext value={state}>{children}</ActionHistoriesContext>;
}
