import type { Market } from '@hongpan/core/markets/marketSchemas';
import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import { formatDate, formatTime, getDisplayTimeZone } from '../../format/times';
import type { PriceSeries } from './priceSeries';

export function formatPointTime(time: number, series: PriceSeries, market: Market): string {
  if (series.intervalMs === null) return formatDate(getTradingDate(market, time));
  return formatTime(time, getDisplayTimeZone(market), series.session ? 'HH:mm' : 'MM/dd HH:mm');
}

/** Returns the labels of both ends of the x axis, or one label for a single bar. */
export function getTimeAxisLabels(series: PriceSeries, market: Market): string[] {
  const { session, points } = series;
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  const times = session ? [session.openTime, session.closeTime] : endPoints.map(({ time }) => time);
  return times.map((time) => formatPointTime(time, series, market));
}
