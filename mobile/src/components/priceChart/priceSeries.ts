import { MINUTE_MS } from '@hongpan/core/dates/durations';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import {
  getTradingDate,
  getTradingSession,
  type TradingSession,
} from '@hongpan/core/markets/tradingHours';
import { clampValue } from '@hongpan/core/numbers/clampValue';
import type { BarsReply, ChartRange } from '@hongpan/core/quotes/barSchemas';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';

export interface PricePoint {
  time: number;
  price: number;
  volume: number | null;
  /** The position on the x axis, from 0 to `lastSlot`. */
  slot: number;
}

export interface PriceSeries {
  points: PricePoint[];
  lastSlot: number;
  referencePrice: number | null;
  /** The length of an intraday bar. Null for daily and weekly bars. */
  intervalMs: number | null;
  /** Set when the x axis spans one whole trading session. */
  session: TradingSession | null;
}

/** Returns the number of whole intervals of trading before `time`. A lunch break takes none. */
function getSessionSlot(time: number, session: TradingSession, intervalMs: number): number {
  const { openTime, closeTime, lunchBreak } = session;
  const sessionTime = clampValue(time, openTime, closeTime);
  const breakMs = lunchBreak
    ? Math.max(0, Math.min(sessionTime, lunchBreak.endTime) - lunchBreak.startTime)
    : 0;
  return Math.floor((sessionTime - openTime - breakMs) / intervalMs);
}

/** Positions bars on the x axis: by time within the session for 1D, and evenly otherwise. */
export function createPriceSeries(
  reply: BarsReply,
  market: Market,
  range: ChartRange,
): PriceSeries {
  const intervalMs = reply.interval_minutes === null ? null : reply.interval_minutes * MINUTE_MS;
  const points = reply.items.map((bar, index) => ({
    time: Date.parse(bar.t),
    price: bar.c,
    volume: bar.v,
    slot: index,
  }));
  const series = {
    points,
    lastSlot: points.length - 1,
    referencePrice: reply.reference_price,
    intervalMs,
    session: null,
  };

  const [firstPoint] = points;
  if (range !== '1D' || !intervalMs || !firstPoint) return series;

  const session = getTradingSession(market, getTradingDate(market, firstPoint.time));
  const isInSession = ({ time }: PricePoint) =>
    time >= session.openTime && time <= session.closeTime;
  if (!points.some(isInSession)) return series;

  return {
    ...series,
    session,
    points: points.map((point) => ({
      ...point,
      slot: getSessionSlot(point.time, session, intervalMs),
    })),
    lastSlot: getSessionSlot(session.closeTime, session, intervalMs),
  };
}

/** Ends the series at the live price, if `quote` is from the same trading day as the last bar. */
export function applyLiveQuote(series: PriceSeries, market: Market, quote: Quote): PriceSeries {
  const { points, session, intervalMs } = series;
  const lastPoint = points.at(-1);
  if (!lastPoint || getTradingDate(market, lastPoint.time) !== quote.trading_date) return series;

  const time = Date.parse(quote.ts);
  const slot = session && intervalMs ? getSessionSlot(time, session, intervalMs) : lastPoint.slot;
  if (slot > lastPoint.slot) {
    return { ...series, points: [...points, { time, price: quote.last, volume: null, slot }] };
  }
  if (slot < lastPoint.slot || quote.last === lastPoint.price) return series;
  return { ...series, points: [...points.slice(0, -1), { ...lastPoint, price: quote.last }] };
}

/** Returns one point for each slot from the first bar to the last, repeating a bar over a gap. */
export function fillEmptySlots(points: PricePoint[]): PricePoint[] {
  return points.flatMap((point, index) => {
    const nextSlot = points[index + 1]?.slot ?? point.slot + 1;
    return Array.from({ length: nextSlot - point.slot }, () => point);
  });
}
