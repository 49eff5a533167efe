import type { AcceptedTick } from '../quotes/tickObserver';

/** Consecutive ticks of one symbol that share a trading date and a reference price. */
export interface TickSeries extends Pick<
  AcceptedTick,
  'symbol' | 'trading_date' | 'reference_price' | 'previous_last'
> {
  ticks: AcceptedTick[];
  min_last: number;
  max_last: number;
}

function createSeries(tick: AcceptedTick): TickSeries {
  const { symbol, trading_date, reference_price, previous_last, last } = tick;
  const range = { min_last: last, max_last: last };
  return { symbol, trading_date, reference_price, previous_last, ticks: [], ...range };
}

/** Keeps the order of each symbol's ticks, within a series and among series. */
export function groupIntoSeries(ticks: readonly AcceptedTick[]): TickSeries[] {
  const allSeries: TickSeries[] = [];
  const latestSeriesBySymbol = new Map<string, TickSeries>();
  for (const tick of ticks) {
    let series = latestSeriesBySymbol.get(tick.symbol);
    if (
      series?.trading_date !== tick.trading_date ||
      series.reference_price !== tick.reference_price
    ) {
      series = createSeries(tick);
      allSeries.push(series);
      latestSeriesBySymbol.set(tick.symbol, series);
    }
    series.ticks.push(tick);
    series.min_last = Math.min(series.min_last, tick.last);
    series.max_last = Math.max(series.max_last, tick.last);
  }
  return allSeries;
}
