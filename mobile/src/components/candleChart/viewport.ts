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
  return { min: MIN_SLOT_COUNT, max: clampValue(candleCount, MIN_SLOT_COUNT, MAX_SLOT_COUNT) };
}

/** Limits `viewport` to a series, whose length a reload can change. */
export function fitViewport(viewport: Viewport, candleCount: number): Viewport {
  const { min, max } = getSlotCountLimits(candleCount);
  const slotCount = clampValue(viewport.slotCount, min, max);
  return { slotCount, endOffset: clampValue(viewport.endOffset, 0, candleCount - slotCount) };
}

/** Moves the candles right by `deltaX` points, up to either end of the series. */
export function panViewport(
  viewport: Viewport,
  { width, candleCount }: PlotExtent,
  deltaX: number,
): Viewport {
  const { slotCount, endOffset } = fitViewport(viewport, candleCount);
  const deltaCount = (deltaX / width) * slotCount;
  return fitViewport({ slotCount, endOffset: endOffset + deltaCount }, candleCount);
}

/** Widens the candles by `factor`, and keeps the one at `focalX` where it is. */
export function zoomViewport(
  viewport: Viewport,
  { width, candleCount }: PlotExtent,
  factor: number,
  focalX: number,
): Viewport {
  const { slotCount, endOffset } = fitViewport(viewport, candleCount);
  const { min, max } = getSlotCountLimits(candleCount);
  const newSlotCount = clampValue(slotCount / factor, min, max);
  const deltaCount = (slotCount - newSlotCount) * (1 - focalX / width);
  return fitViewport({ slotCount: newSlotCount, endOffset: endOffset + deltaCount }, candleCount);
}

export type TimeScale = ReturnType<typeof createTimeScale>;

/** Converts between a candle's index and x. A series that is too short starts at the left edge. */
export function createTimeScale(viewport: Viewport, { width, candleCount }: PlotExtent) {
  const { slotCount, endOffset } = fitViewport(viewport, candleCount);
  const slotWidth = width / slotCount;
  const leftEdgeIndex = Math.max(0, candleCount - endOffset - slotCount);
  const firstIndex = Math.floor(leftEdgeIndex);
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
