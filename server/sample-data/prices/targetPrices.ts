import { isWeekend } from '@hongpan/core/dates/calendarDates';
import { DAYS_PER_YEAR } from '@hongpan/core/dates/durations';
import { ADR_TERMS } from '@hongpan/core/instruments/adrs';
import { requireEntry, requireItem } from '../collections';
import { SAMPLE_INSTRUMENTS } from '../instruments/sampleInstruments';
import { createRandom } from '../random';
import type { Timeline } from '../timeline';
import type { ScheduledAction } from './actionSchedule';
import { generateCorrelatedPaths, type Path } from './correlatedPaths';
import { getDailyVolatility } from './validPrices';

/** Returns a symbol's close on a date, before tick sizes and daily limits apply. */
export type TargetPriceLookup = (symbol: string, date: string) => number;

/** The part of a factor's deviation from its trend that is left after a day. */
const DAILY_PERSISTENCE = 0.998;
const WEEKEND_VOLATILITY_FACTOR = 0.25;
const ADR_PREMIUM = 0.02;

/** Yearly trends, as multiples of the volatility. Other factors have none. */
const FACTOR_TRENDS: Partial<Record<string, number>> = {
  'market TWSE': 1,
  'market US': 0.8,
  'market JP': 0.7,
  'market KR': 0.6,
  'market COMMODITY': 0.4,
  'market CRYPTO': 0.3,
};

/** Walks backwards from today, so that the path ends at 0. */
function generateDailyFactor(factorKey: string, dailyDeviations: number[]): Path {
  const random = createRandom(`daily ${factorKey}`);
  const dailyTrend = (FACTOR_TRENDS[factorKey] ?? 0) / DAYS_PER_YEAR;
  const path: Path = [];
  let deviation = 0;
  for (const dailyDeviation of dailyDeviations.toReversed()) {
    path.push(deviation - dailyTrend * path.length);
    // A random scale gives fat tails: most days are quiet and a few move far. Its mean square is 1.
    const scale = 0.7 * random.drawMultiplier(0.6);
    deviation = deviation * DAILY_PERSISTENCE + random.drawNormal(dailyDeviation * scale);
  }
  return path.reverse();
}

/** Returns how much higher a price on `date` was for the actions between it and `today`. */
function calculateActionFactor(actions: ScheduledAction[], date: string, today: string): number {
  let factor = 1;
  for (const { exDate, cashYield, shareRatio } of actions) {
    if (exDate > date && exDate <= today) factor *= shareRatio / (1 - cashYield);
  }
  return factor;
}

export function generateTargetPrices(
  { dates, today }: Timeline,
  actionsBySymbol: Map<string, ScheduledAction[]>,
): TargetPriceLookup {
  const dailyDeviations = dates.map((date) =>
    getDailyVolatility(isWeekend(date) ? WEEKEND_VOLATILITY_FACTOR : 1),
  );
  const paths = generateCorrelatedPaths((key) => generateDailyFactor(key, dailyDeviations));
  const indexByDate = new Map(dates.map((date, index) => [date, index]));
  const priceBySymbol = new Map(SAMPLE_INSTRUMENTS.map(({ symbol, price }) => [symbol, price]));

  return function getTargetPrice(symbol, date): number {
    const adrTerms = ADR_TERMS.get(symbol);
    if (adrTerms) {
      const homeValue = getTargetPrice(adrTerms.homeSymbol, date) * adrTerms.sharesPerAdr;
      return (homeValue / getTargetPrice('USDTWD', date)) * (1 + ADR_PREMIUM);
    }
    const logReturn = requireItem(requireEntry(paths, symbol), requireEntry(indexByDate, date));
    const actionFactor = calculateActionFactor(actionsBySymbol.get(symbol) ?? [], date, today);
    return requireEntry(priceBySymbol, symbol) * Math.exp(logReturn) * actionFactor;
  };
}
