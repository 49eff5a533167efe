import type { ChartCandle } from '@hongpan/core/candles/candleIndicators';
import { AVERAGE_LINES } from './indicatorStyles';
import { createValueScale, type ValueScale } from './valueScale';
import { createTimeScale, type TimeScale, type Viewport } from './viewport';

// The price pane holds, from the top: the candles, the ex-date markers, and volume in its last fifth.
export const PRICE_PANE_HEIGHT = 250;
const CANDLES_TOP_Y = 12;
const CANDLES_BOTTOM_Y = 172;
export const MARKERS_TOP_Y = 176;
export const VOLUME_TOP_Y = 200;

// Without a margin, the rounding error in the average of a constant price would fill the pane.
const PRICE_MARGIN_RATIO = 0.002;

export type VisibleCandle = ChartCandle & { x: number };

export interface ChartLayout {
  visibleCandles: VisibleCandle[];
  timeScale: TimeScale;
  priceScale: ValueScale;
}

/** Positions the candles of `viewport`, and fits the price scale to them and their averages. */
export function createChartLayout(
  candles: readonly ChartCandle[],
  viewport: Viewport,
  width: number,
): ChartLayout {
  const timeScale = createTimeScale(viewport, { width, candleCount: candles.length });
  const { firstIndex, lastIndex, getX } = timeScale;
  const visibleCandles = candles
    .slice(firstIndex, lastIndex + 1)
    .map((candle, offset) => ({ ...candle, x: getX(firstIndex + offset) }));
  const prices = visibleCandles.flatMap((candle) => [
    candle.high * (1 + PRICE_MARGIN_RATIO),
    candle.low * (1 - PRICE_MARGIN_RATIO),
    ...AVERAGE_LINES.map(({ key }) => candle[key]),
  ]);
  const priceScale = createValueScale(prices, CANDLES_TOP_Y, CANDLES_BOTTOM_Y);
  return { visibleCandles, timeScale, priceScale };
}
