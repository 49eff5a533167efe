import { addToDate } from '../dates/calendarDates';
import type { InstrumentProfile } from '../instruments/instrumentSchemas';
import { canCombinePrices, selectDailyRun } from './priceDates';
import type { DatedBar } from './splitAdjustment';

/** Both prices are null unless `yearBars` cover the whole year, or all of it since `listedOn`. */
export function calculateYearRange(
  yearBars: readonly DatedBar[],
  listedOn: string | null,
): Pick<InstrumentProfile, 'high_52w' | 'low_52w'> {
  const bars = selectDailyRun(yearBars);
  if (!coversYear(bars, listedOn)) return { high_52w: null, low_52w: null };
  return {
    high_52w: Math.max(...bars.map((bar) => bar.high)),
    low_52w: Math.min(...bars.map((bar) => bar.low)),
  };
}

function coversYear(bars: readonly DatedBar[], listedOn: string | null): boolean {
  const firstDate = bars[0]?.date;
  const lastDate = bars.at(-1)?.date;
  if (!firstDate || !lastDate) return false;
  return (
    firstDate === listedOn || canCombinePrices([addToDate(lastDate, { years: -1 }), firstDate])
  );
}
