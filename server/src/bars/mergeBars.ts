import type { Bar } from '@hongpan/core/quotes/barSchemas';

/** Merges bars, oldest first, that share a key. A merged bar has the `ts` of its last bar. */
export function mergeBars<Source extends Bar>(
  bars: readonly Source[],
  getKey: (bar: Source) => string | number,
): Bar[] {
  const mergedBars = new Map<string | number, Bar>();
  for (const bar of bars) {
    const key = getKey(bar);
    const earlierBar = mergedBars.get(key);
    mergedBars.set(key, earlierBar ? extendBar(earlierBar, bar) : bar);
  }
  return [...mergedBars.values()];
}

function extendBar(earlierBar: Bar, bar: Bar): Bar {
  return {
    ts: bar.ts,
    open: earlierBar.open,
    high: Math.max(earlierBar.high, bar.high),
    low: Math.min(earlierBar.low, bar.low),
    close: bar.close,
    volume: bar.volume === null ? earlierBar.volume : (earlierBar.volume ?? 0) + bar.volume,
  };
}
