import { countDays } from '../dates/calendarDates';

// Longer than the Lunar New Year closure. A wider gap means that prices are missing.
const MAX_GAP_DAYS = 14;

// Sessions average 1.5 days apart, and a thinly traded stock skips some.
const MAX_MEAN_INTERVAL_DAYS = 2;

/** True if prices from `dates` are close enough in time to go into one figure. */
export function canCombinePrices(dates: readonly string[]): boolean {
  return dates.every((fromDate) =>
    dates.every((toDate) => countDays(fromDate, toDate) <= MAX_GAP_DAYS),
  );
}

/**
 * Splits `bars`, oldest first, into runs that an indicator can span. Going back in time, a run ends
 * at a gap, or where bars that cover `daysPerBar` days each become too sparse.
 */
export function splitIntoRuns<Bar extends { date: string }>(
  bars: readonly Bar[],
  daysPerBar: number,
): Bar[][] {
  const runs: Bar[][] = [];
  let run: Bar[] = [];
  for (const bar of [...bars].reverse()) {
    if (!canExtendRun(run, bar.date, daysPerBar)) {
      run = [];
      runs.unshift(run);
    }
    run.push(bar);
  }
  return runs.map((newestFirst) => newestFirst.reverse());
}

/** True if a bar of the earlier `date` belongs to `run`, which is newest first. */
function canExtendRun(run: readonly { date: string }[], date: string, daysPerBar: number): boolean {
  const [newestBar, oldestBar] = [run[0], run.at(-1)];
  if (!newestBar || !oldestBar) return false;

  // A bar has the date of its last session, so its own earlier days are not part of the gap.
  const gapDays = countDays(date, oldestBar.date) - (daysPerBar - 1);
  const maxAgeDays = MAX_GAP_DAYS + run.length * daysPerBar * MAX_MEAN_INTERVAL_DAYS;
  return gapDays <= MAX_GAP_DAYS && countDays(date, newestBar.date) <= maxAgeDays;
}

/** Returns the latest run of daily `bars`. */
export function selectDailyRun<Bar extends { date: string }>(bars: readonly Bar[]): Bar[] {
  return splitIntoRuns(bars, 1).at(-1) ?? [];
}

/**
 * Returns the day that a ranking of `quotes` describes, since figures of different days do not
 * compare. It is their median date, so that a few newer quotes do not empty the ranking.
 */
export function getRankingDate(quotes: readonly { trading_date: string }[]): string | undefined {
  const dates = quotes.map((quote) => quote.trading_date).sort();
  return dates[Math.floor(dates.length / 2)];
}
