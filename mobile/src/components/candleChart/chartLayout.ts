import type { ChartCandle } from '@hongpan/core/candles/candleIndicators';
import { createValueScale, type ValueScale } from '../charts/valueScale';
import { AVERAGE_LINES } from './indicatorStyles';
import { createTimeScale, type TimeScale, type Viewport } from './viewport';

// From the top: the average cost's legend, the candles, the ex-date markers, and a fifth for volume.
export const PRICE_PANE_HEIGHT = 270;
const CANDLES_TOP_Y = 24;
const CANDLES_BOTTOM_Y = 190;
export const MARKERS_TOP_Y = 192;
export const VOLUME_TOP_Y = 216;

// Without a margin, the rounding error in the average of a constant price would fill the pane.
const PRICE_MARGIN_RATIO = 0.005;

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
  const hasVolume = candles.some((candle) => candle.volume);
  const bottomY = hasVolume ? CANDLES_BOTTOM_Y : PRICE_PANE_HEIGHT;
  const priceScale = createValueScale(prices, CANDLES_TOP_Y, bottomY);
  return { visibleCandles, timeScale, priceScale };
}
