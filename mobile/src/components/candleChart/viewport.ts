import { clampValue } from '@hongpan/core/numbers/clampValue';

const MIN_SLOT_COUNT = 15;
const MAX_SLOT_COUNT = 250;
const BAR_WIDTH_RATIO = 0.7;

/** The part of a series that the plot shows. Both counts can be fractional. */
export interface Viewport {
  /** The number of candles that fit the plot's width. */
  slotCount: number;
  /** The number of candles beyond the right edge. At 0 the viewport follows new candles. */
  endOffset: number;
}

export interface PlotExtent {
  width: number;
  candleCount: number;
}

export const DEFAULT_VIEWPORT: Viewport = { slotCount: 60, endOffset: 0 };

export function getSlotCountLimits(candleCount: number): { min: number; max: number } {
  const max = clampValue(candleCount, DEFAULT_VIEWPORT.slotCount, MAX_SLOT_COUNT);
  return { min: MIN_SLOT_COUNT, max };
}

function createViewport(slotCount: number, endOffset: number, candleCount: number): Viewport {
  return { slotCount, endOffset: clampValue(endOffset, 0, candleCount - slotCount) };
}

/** Moves the candles right by `deltaX` points, up to either end of the series. */
export function panViewport(viewport: Viewport, extent: PlotExtent, deltaX: number): Viewport {
  const { slotCount, endOffset } = viewport;
  const deltaCount = (deltaX / extent.width) * slotCount;
  return createViewport(slotCount, endOffset + deltaCount, extent.candleCount);
}

/** Widens the candles by `factor`, and keeps the one at `focalX` where it is. */
export function zoomViewport(
  viewport: Viewport,
  { width, candleCount }: PlotExtent,
  factor: number,
  focalX: number,
): Viewport {
  const { min, max } = getSlotCountLimits(candleCount);
  const slotCount = clampValue(viewport.slotCount / factor, min, max);
  const deltaCount = (viewport.slotCount - slotCount) * (1 - focalX / width);
  return createViewport(slotCount, viewport.endOffset + deltaCount, candleCount);
}

export type TimeScale = ReturnType<typeof createTimeScale>;

/** Converts between a candle's index and x. A series that is too short ends at the right edge. */
export function createTimeScale({ slotCount, endOffset }: Viewport, extent: PlotExtent) {
  const { width, candleCount } = extent;
  const slotWidth = width / slotCount;
  const leftEdgeIndex = candleCount - endOffset - slotCount;
  const firstIndex = Math.max(0, Math.floor(leftEdgeIndex));
  const lastIndex = Math.ceil(candleCount - endOffset) - 1;

  return {
    width,
    barWidth: slotWidth * BAR_WIDTH_RATIO,
    /** The first and the last candle of which any part is visible. */
    firstIndex,
    lastIndex,
    /** Returns the center of a candle. */
    getX: (index: number) => (index - leftEdgeIndex + 0.5) * slotWidth,
    /** Returns the index of the visible candle that is nearest to `x`. */
    findIndex: (x: number) =>
      clampValue(Math.floor(leftEdgeIndex + x / slotWidth), firstIndex, lastIndex),
  };
}
