import { addIndicators } from '../src/candles/candleIndicators';
import { addToDate } from '../src/dates/calendarDates';

/** Returns a chart candle for each of `closes`, on consecutive days that end on 2026-09-11. */
export function createChartCandles(closes, overrides = {}) {
  return addIndicators(
    closes.map((close, index) => ({
      date: addToDate('2026-09-11', { days: index + 1 - closes.length }),
      open: close,
      high: close,
      low: close,
      close,
      volume: 1000,
      reference_price: null,
      ...overrides,
    })),
    'day',
  );
}
