import { canCombinePrices } from '../quotes/priceDates';
import type { DatedBar } from '../quotes/splitAdjustment';
import { calculateCrossRate, type CrossLeg } from './crossLegs';

/** A daily bar, or an intraday bar if it has `ts`. */
export type LegBar = DatedBar & { ts?: string };

function getBarKey(bar: LegBar): string {
  return bar.ts ?? bar.date;
}

/**
 * Returns a bar, oldest first, for each time at which one leg has a bar and every leg has a price.
 * A leg without a bar at that time keeps its last close.
 */
export function calculateCrossBars<Source extends LegBar>(
  legs: readonly CrossLeg<readonly Source[]>[],
): Source[] {
  const barsByKey = new Map(legs.flatMap((leg) => leg.source.map((bar) => [getBarKey(bar), bar])));
  const timeline = [...barsByKey.values()].sort((first, second) =>
    getBarKey(first) < getBarKey(second) ? -1 : 1,
  );
  const alignedLegs = legs.map((leg) => ({ ...leg, source: alignBars(leg.source, timeline) }));

  return timeline.flatMap((timelineBar, index) => {
    const barLegs = alignedLegs.flatMap(({ source, isInverted }) =>
      source[index] ? { source: source[index], isInverted } : [],
    );
    return barLegs.length === legs.length ? { ...timelineBar, ...multiplyBars(barLegs) } : [];
  });
}

/** Returns one entry for each bar of `timeline`, which is null where `bars` give no price. */
function alignBars(bars: readonly LegBar[], timeline: readonly LegBar[]): (LegBar | null)[] {
  const barsByKey = new Map(bars.map((bar) => [getBarKey(bar), bar]));
  let latestBar: LegBar | undefined;

  return timeline.map((timelineBar) => {
    const bar = barsByKey.get(getBarKey(timelineBar));
    latestBar = bar ?? latestBar;
    if (!latestBar || !canCombinePrices([latestBar.date, timelineBar.date])) return null;
    const { close } = latestBar;
    return bar ?? { ...latestBar, open: close, high: close, low: close };
  });
}

function multiplyBars(legs: CrossLeg<LegBar>[]): Omit<DatedBar, 'date'> {
  const open = calculateCrossRate(legs, (bar) => bar.open);
  const close = calculateCrossRate(legs, (bar) => bar.close);
  // Two legs reach their extremes at different times, so only their open and close are certain.
  const isReciprocal = legs.length === 1;
  return {
    open,
    high: isReciprocal ? calculateCrossRate(legs, (bar) => bar.low) : Math.max(open, close),
    low: isReciprocal ? calculateCrossRate(legs, (bar) => bar.high) : Math.min(open, close),
    close,
    volume: null,
  };
}
