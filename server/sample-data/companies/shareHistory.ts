import { requireItem } from '../collections';
import type { DailyHistory } from '../prices/dailyBars';

/** Returns how many of the latest day's shares one share held on `date` has become. */
export function calculateShareFactor({ bars, actions }: DailyHistory, date: string): number {
  const latestDate = requireItem(bars, -1).date;
  return actions
    .filter(({ ex_date }) => ex_date > date && ex_date <= latestDate)
    .reduce((factor, action) => (factor * action.shares_after) / action.shares_before, 1);
}
