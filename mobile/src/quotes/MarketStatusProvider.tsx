import { MINUTE_MS } from '@hongpan/core/dates/durations';
import { marketsReplySchema } from '@hongpan/core/markets/marketSchemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, type PropsWithChildren } from 'react';
import { createQueryOptions } from '../api/useApiQuery';
import { useRuntime } from '../runtime/RuntimeContext';
import { MarketStatusContext } from './useMarketStatus';

/** Polls the markets' states, and reloads market data when the server's copy is replaced. */
export function MarketStatusProvider({ children }: PropsWithChildren) {
  const { apiClient, queryClient, quoteStore, quoteSubscriptions } = useRuntime();
  const { data: markets, dataUpdatedAt } = useQuery(
    createQueryOptions(
      apiClient,
      { path: '/markets', replySchema: marketsReplySchema },
      { refetchInterval: 15_000, staleTime: 0, isPersisted: true },
    ),
  );

  const { data_version: dataVersion, is_sample: isSample, items } = markets ?? {};
  const previousDataVersion = useRef(dataVersion);
  useEffect(() => {
    if (isSample === undefined) return;
    const wasSampleReplaced = quoteStore.getState().isSample && !isSample;
    const wasImported = (previousDataVersion.current ?? dataVersion) !== dataVersion;
    previousDataVersion.current = dataVersion;

    quoteStore.setState({ isSample });
    if (wasSampleReplaced) {
      quoteStore.setState({ quotes: {} });
      queryClient.removeQueries({ type: 'inactive' });
    }
    if (wasSampleReplaced || wasImported) {
      quoteSubscriptions.reloadSymbols();
      void queryClient.invalidateQueries();
    }
  }, [dataVersion, isSample, queryClient, quoteStore, quoteSubscriptions]);

  const stalledMarkets = markets?.stalled_markets;
  useEffect(() => {
    if (stalledMarkets) quoteStore.setState({ stalledMarkets });
  }, [quoteStore, stalledMarkets]);

  // Rounded to minutes, so that network latency does not re-render every consumer on each poll.
  const clockOffsetMinutes = markets
    ? Math.round((Date.parse(markets.server_time) - dataUpdatedAt) / MINUTE_MS)
    : 0;
  const marketStatus = useMemo(
    () => ({
      items: items ?? [],
      clockOffsetMs: clockOffsetMinutes * MINUTE_MS,
      dataVersion: dataVersion ?? 0,
    }),
    [items, clockOffsetMinutes, dataVersion],
  );

  return <MarketStatusContext value={marketStatus}>{children}</MarketStatusContext>;
}
