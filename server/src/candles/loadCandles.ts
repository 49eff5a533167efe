import type { Candle, CandlePeriod, CandlesReply } from '@hongpan/core/candles/candleSchemas';
import { getPeriodKey, MAX_PERIOD_DAYS } from '@hongpan/core/candles/periodKeys';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { selectDailyBars } from '../bars/barTables';
import { mergeBars } from '../bars/mergeBars';
import type { Queryable } from '../database/pool';
import { selectActions } from '../events/eventTables';
import { loadBars } from '../fx/crossBars';
import { createDailyCandles, selectPublishedReferences } from './dailyCandles';

// About 5, 10 and 20 years.
const CANDLE_COUNTS: Record<CandlePeriod, number> = { day: 1_250, week: 520, month: 240 };

/** Returns the latest split-adjusted candles of `period`, oldest first. */
export async function loadCandles(
  database: Queryable,
  calendar: TradingCalendar,
  instrument: Instrument,
  period: CandlePeriod,
): Promise<CandlesReply> {
  const { symbol } = instrument;
  const candleCount = CANDLE_COUNTS[period];
  // One more candle is loaded than returned, since the oldest can lack its first sessions.
  const bars = await loadBars(database, symbol, (storedSymbol) =>
    selectDailyBars(database, storedSymbol, (candleCount + 1) * MAX_PERIOD_DAYS[period]),
  );
  const lastBar = bars.at(-1);
  if (!lastBar) return { items: [], last_session_volume: null, actions: [] };

  const [actions, publishedReferences] = await Promise.all([
    selectActions(database, { symbols: [symbol], to: lastBar.date }),
    selectPublishedReferences(database, symbol, bars.length),
  ]);
  const candles = createDailyCandles(instrument, calendar, { bars, actions, publishedReferences });
  return {
    items: mergeCandles(candles, period).slice(-candleCount),
    last_session_volume: lastBar.volume,
    actions: actions.sort((first, second) => first.ex_date.localeCompare(second.ex_date)),
  };
}

function mergeCandles(dailyCandles: Candle[], period: CandlePeriod): Candle[] {
  const sessions = dailyCandles.map((candle) => ({
    ts: candle.date,
    key: getPeriodKey(candle.date, period),
    ...candle,
  }));
  const firstSessions = sessions.filter(({ key }, index) => key !== sessions[index - 1]?.key);
  return mergeBars(sessions, ({ key }) => key).map((bar, index) => {
    const { ts: date, open, high, low, close, volume } = bar;
    const reference_price = firstSessions[index]?.reference_price ?? null;
    return { date, open, high, low, close, volume, reference_price };
  });
}
