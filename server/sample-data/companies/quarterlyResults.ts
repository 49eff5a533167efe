import { getYearMonth } from '@hongpan/core/dates/calendarDates';
import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import { requireEntry, requireItem } from '../collections';
import type { SampleStock, StockStyle } from '../instruments/sampleInstruments';
import type { DailyHistory } from '../prices/dailyBars';
import { createRandom } from '../random';
import type { Quarter, ReportingPeriods } from './reportingPeriods';
import { calculateShareFactor } from './shareHistory';

/** One quarter's figures. Those per share count the shares of the latest day. */
export interface QuarterlyResult extends Quarter {
  /** Thousand TWD. */
  revenue: number;
  eps: number;
  bookValuePerShare: number;
}

/** Returns the company's market value in a month, as a fraction of today's. */
type ValueLookup = (month: string) => number;

type Range = [min: number, max: number];

const NET_MARGIN_PCT_RANGES: Record<StockStyle, Range> = {
  technology: [7, 26],
  financial: [18, 36],
  traditional: [4, 16],
};
const RETURN_ON_EQUITY_RANGES: Record<StockStyle, Range> = {
  technology: [0.11, 0.34],
  financial: [0.09, 0.15],
  traditional: [0.05, 0.2],
};

// A loss-maker earned this fraction of its price before its losses began.
const NORMAL_EARNINGS_YIELD = 0.07;
const LOSS_QUARTER_COUNT = 6;

function getNormalEps({ eps, price }: SampleStock): number {
  return eps > 0 ? eps : price * NORMAL_EARNINGS_YIELD;
}

function createValueLookup(stock: SampleStock, history: DailyHistory): ValueLookup {
  const lastBarByMonth = new Map(history.bars.map((bar) => [getYearMonth(bar.date), bar]));
  return (month) => {
    const { date, close } = lastBarByMonth.get(month) ?? requireItem(history.bars, 0);
    return close / calculateShareFactor(history, date) / stock.price;
  };
}

function generateRevenue(stock: SampleStock, months: string[], getValue: ValueLookup) {
  const random = createRandom(`revenue ${stock.symbol}`);
  const marginPct =
    stock.net_margin_pct ?? random.drawUniform(...NET_MARGIN_PCT_RANGES[stock.style]);
  const annualRevenue = (getNormalEps(stock) * stock.shareCount) / 1000 / (marginPct / 100);
  const peakMonth = random.drawInteger(1, 12);

  return new Map(
    months.map((month) => {
      const seasonality = 1 + 0.07 * Math.cos(((Number(month.slice(5)) - peakMonth) * Math.PI) / 6);
      const level = getValue(month) ** 0.6 * seasonality * random.drawMultiplier(0.04);
      return [month, Math.round((annualRevenue / 12) * level)];
    }),
  );
}

/** Returns each quarter's EPS in whole cents. The last four add up to `stock.eps` exactly. */
function generateEps(stock: SampleStock, quarters: Quarter[], getValue: ValueLookup): number[] {
  const random = createRandom(`earnings ${stock.symbol}`);
  const levels = quarters.map(
    ({ endDate }) => getValue(getYearMonth(endDate)) ** 0.7 * random.drawMultiplier(0.09),
  );
  const trailingLevel = sumValues(levels.slice(-4));
  const earlierEps = levels.slice(0, -1).map((level, index) => {
    const annualEps = index >= levels.length - LOSS_QUARTER_COUNT ? stock.eps : getNormalEps(stock);
    return roundToDecimals((annualEps * level) / trailingLevel, 2);
  });
  return [...earlierEps, roundToDecimals(stock.eps - sumValues(earlierEps.slice(-3)), 2)];
}

/** Revenue, earnings and equity follow the price loosely, so that past ratios stay plausible. */
export function generateResults(
  stock: SampleStock,
  history: DailyHistory,
  { months, quarters }: ReportingPeriods,
): { revenueByMonth: Map<string, number>; quarterlyResults: QuarterlyResult[] } {
  const random = createRandom(`equity ${stock.symbol}`);
  const getValue = createValueLookup(stock, history);
  const revenueByMonth = generateRevenue(stock, months, getValue);
  const quarterlyEps = generateEps(stock, quarters, getValue);
  const returnOnEquity = random.drawUniform(...RETURN_ON_EQUITY_RANGES[stock.style]);
  const latestBookValue = getNormalEps(stock) / returnOnEquity;
  const retentionRatio = random.drawUniform(0.3, 0.6);

  const quarterlyResults = quarters.map((quarter, index) => {
    const laterRetainedEps = sumValues(quarterlyEps.slice(index + 1)) * retentionRatio;
    return {
      ...quarter,
      revenue: sumValues(quarter.months.map((month) => requireEntry(revenueByMonth, month))),
      eps: requireItem(quarterlyEps, index),
      // Compounding, unlike subtraction, keeps the earliest book values positive.
      bookValuePerShare: latestBookValue * Math.exp(-laterRetainedEps / latestBookValue),
    };
  });
  return { revenueByMonth, quarterlyResults };
}
