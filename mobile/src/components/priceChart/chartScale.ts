import { createValueScale } from '../charts/valueScale';
import type { PriceSeries } from './priceSeries';

/** Keeps the line and the crosshair's dot inside the plot. */
const PLOT_INSET = 5;

/** Leaves room for a price label above the highest point and below the lowest. */
export const LABEL_HEIGHT = 20;

export interface ChartScale {
  width: number;
  height: number;
  minPrice: number;
  maxPrice: number;
  slotWidth: number;
  getX: (slot: number) => number;
  /** Measured from the top of the plot. */
  getY: (price: number) => number;
}

/** Fits the prices and the reference price into a plot. A single or constant value is centered. */
export function createChartScale(series: PriceSeries, width: number, height: number): ChartScale {
  const prices = series.points.map((point) => point.price);
  if (series.referencePrice !== null) prices.push(series.referencePrice);
  const { min, max, getY } = createValueScale(prices, LABEL_HEIGHT, height - LABEL_HEIGHT);
  const slotWidth = (width - 2 * PLOT_INSET) / Math.max(series.lastSlot, 1);

  function getX(slot: number): number {
    return series.lastSlot === 0 ? width / 2 : PLOT_INSET + slot * slotWidth;
  }

  return { width, height, minPrice: min, maxPrice: max, slotWidth, getX, getY };
}
