import type { Candle, CandlePeriod } from '@hongpan/core/candles/candleSchemas';
import { getYearMonth } from '@hongpan/core/dates/calendarDates';
import { formatPrice, type PricedInstrument } from '../../format/prices';
import { formatDate } from '../../format/times';

/** A month's candle is `2026/09`. Any other has the date of its last session. */
export function formatCandleDate({ date }: Candle, period: CandlePeriod): string {
  return formatDate(period === 'month' ? getYearMonth(date) : date);
}

/** Returns the label that sizes the price axis. A low price can be the longest, by its decimals. */
export function getLongestPriceLabel(candles: Candle[], instrument: PricedInstrument): string {
  const closes = candles.map((candle) => candle.close);
  const lowLabel = formatPrice(Math.min(...closes), instrument);
  const highLabel = formatPrice(Math.max(...closes), instrument);
  return lowLabel.length > highLabel.length ? lowLabel : highLabel;
}
