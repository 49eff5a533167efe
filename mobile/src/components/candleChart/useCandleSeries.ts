import { addIndicators, type ChartCandle } from '@hongpan/core/candles/candleIndicators';
import type { CandlePeriod, CandlesReply, PricedAction } from '@hongpan/core/candles/candleSchemas';
import { updateLastCandle } from '@hongpan/core/candles/liveCandle';
import { useDeferredValue, useMemo } from 'react';
import type { PricedInstrument } from '../../format/prices';
import { useQuote } from '../../quotes/quoteHooks';
import { listExDates, type ExDate } from './exDates';

export interface CandleSeries {
  instrument: PricedInstrument;
  period: CandlePeriod;
  candles: ChartCandle[];
  lastCandle: ChartCandle;
  actions: PricedAction[];
  exDates: ExDate[];
}

/** Returns what the chart draws, ending at the live quote. Null if `reply` has no candles. */
export function useCandleSeries(
  instrument: PricedInstrument,
  period: CandlePeriod,
  reply: CandlesReply,
): CandleSeries | null {
  // A tick redraws the chart at a lower priority than a touch does.
  const quote = useDeferredValue(useQuote(instrument.symbol));
  const loadedCandles = useMemo(() => addIndicators(reply.items, period), [reply, period]);
  const exDates = useMemo(() => listExDates(reply, period), [reply, period]);

  return useMemo(() => {
    const { last_session_volume, actions } = reply;
    const candles = quote
      ? updateLastCandle(loadedCandles, period, last_session_volume, quote)
      : loadedCandles;
    const lastCandle = candles.at(-1);
    return lastCandle ? { instrument, period, candles, lastCandle, actions, exDates } : null;
  }, [instrument, period, reply, loadedCandles, exDates, quote]);
}
