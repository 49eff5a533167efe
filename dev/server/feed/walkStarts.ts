import { calculateDayPrices, type ExDateTerms } from '@hongpan/core/markets/dayPrices';
import { getTradingSession } from '@hongpan/core/markets/tradingHours';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { requireEntry, requireItem } from '@hongpan/server/sample-data/collections';
import type { SampleInstrument } from '@hongpan/server/sample-data/instruments/sampleInstruments';
import {
  generateCorrelatedPaths,
  type Path,
} from '@hongpan/server/sample-data/prices/correlatedPaths';
import { getDailyVolatility } from '@hongpan/server/sample-data/prices/validPrices';
import { createRandom } from '@hongpan/server/sample-data/random';
import type { WalkStart } from './priceWalk';

const dayPathsByDate = new Map<string, Map<string, Path>>();

/** Returns a day's log return, which is correlated across symbols like the sample history. */
function getDayReturn(symbol: string, date: string): number {
  const paths =
    dayPathsByDate.get(date) ??
    generateCorrelatedPaths((factorKey) => [
      createRandom(`feed ${date} ${factorKey}`).drawNormal(getDailyVolatility(1)),
    ]);
  dayPathsByDate.set(date, paths);
  return requireItem(requireEntry(paths, symbol), 0);
}

/** Continues the session of `quote`. */
export function resumeSession(quote: Quote): WalkStart {
  return {
    tradingDate: quote.trading_date,
    referencePrice: quote.reference_price ?? quote.last,
    price: quote.last,
    meanPrice: quote.last,
    volume: quote.volume,
    time: Date.parse(quote.ts),
  };
}

/** Opens the session of `tradingDate`. `action` is the one whose ex-date is that day. */
export function openSession(
  instrument: SampleInstrument,
  tradingDate: string,
  previousClose: number,
  action: ExDateTerms | undefined,
): WalkStart {
  const dayPrices = calculateDayPrices(instrument, { previousClose, action });
  const referencePrice = dayPrices.reference_price ?? previousClose;
  return {
    tradingDate,
    referencePrice,
    price: referencePrice,
    meanPrice: referencePrice * Math.exp(getDayReturn(instrument.symbol, tradingDate)),
    volume: instrument.shareCount > 0 ? 0 : null,
    time: getTradingSession(instrument.market, tradingDate).openTime,
  };
}
