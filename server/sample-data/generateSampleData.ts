import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import type { MarketRecords } from '../src/marketData/marketRecords';
import { convertToInstrumentRecord } from './bundledInstruments';
import { SAMPLE_INSTRUMENTS } from './instruments/sampleInstruments';
import { generatePriceHistories } from './prices/priceHistories';
import { createTimeline } from './timeline';

/** Generates every table as of `time` (epoch milliseconds). Equal arguments give equal records. */
export function generateSampleData(calendar: TradingCalendar, time: number): MarketRecords {
  const timeline = createTimeline(calendar, time);
  const historiesBySymbol = generatePriceHistories(timeline);
  const histories = [...historiesBySymbol.values()];

  return {
    instruments: SAMPLE_INSTRUMENTS.map((instrument) => ({
      ...convertToInstrumentRecord(instrument),
      issued_shares: instrument.shareCount || null,
    })),
    daily_bars: histories.flatMap(({ bars }) => bars),
    intraday_bars: histories.flatMap(({ intradayBars }) => intradayBars),
    corporate_actions: histories.flatMap(({ actions }) => actions),
  };
}
