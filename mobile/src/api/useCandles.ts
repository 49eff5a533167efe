import { candlesReplySchema, type CandlePeriod } from '@hongpan/core/candles/candleSchemas';
import { useEffect } from 'react';
import { useQuoteStore } from '../quotes/quoteHooks';
import { useApiQuery } from './useApiQuery';

/** Quotes keep the last candle live, so this does not poll. It reloads when a new session starts. */
export function useCandles(symbol: string, period: CandlePeriod) {
  const candlesQuery = useApiQuery({
    path: '/candles',
    query: { symbol, period },
    replySchema: candlesReplySchema,
  });
  const { data, refetch } = candlesQuery;
  const quoteDate = useQuoteStore((state) => state.quotes[symbol]?.trading_date);
  const isOutdated = quoteDate && data?.items.every((candle) => candle.date < quoteDate);

  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);

  return candlesQuery;
}
