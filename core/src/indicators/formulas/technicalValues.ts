import { addToDate } from '../../dates/calendarDates';
import { selectDailyRun } from '../../quotes/priceDates';
import { adjustBars, type DatedBar } from '../../quotes/splitAdjustment';
import { calculateGrowthPercent, calculateMean, calculateRatio, calculateSum } from '../arithmetic';
import type { StockHistory } from '../stockHistory';
import { calculateKd, calculateMacd, calculateRsi } from '../technicalSeries';
import { calculateGrowthFactors, calculateTotalReturn } from '../totalReturn';

const SESSIONS_PER_YEAR = 252;
const SESSIONS_PER_MONTH = 20;
const VOLUME_RATIO_SESSIONS = 5;

function calculateBias(closes: number[], period: number): number | null {
  if (closes.length < period) return null;
  return calculateGrowthPercent(closes.at(-1), calculateMean(closes.slice(-period)));
}

function calculateVolumeRatio(bars: DatedBar[]): number | null {
  if (bars.length <= VOLUME_RATIO_SESSIONS) return null;
  const earlierVolumes = bars.slice(-VOLUME_RATIO_SESSIONS - 1, -1).map((bar) => bar.volume);
  return calculateRatio(bars.at(-1)?.volume, calculateMean(earlierVolumes));
}

/** Returns the annualized sample standard deviation of daily log returns, in percent. */
function calculateVolatility(growthFactors: number[]): number | null {
  const logReturns = growthFactors.map(Math.log);
  const mean = calculateMean(logReturns) ?? 0;
  const sumOfSquares = calculateSum(logReturns.map((value) => (value - mean) ** 2));
  const variance = calculateRatio(sumOfSquares, logReturns.length - 1);
  return variance === null ? null : Math.sqrt(variance * SESSIONS_PER_YEAR) * 100;
}

function calculateYearValues({ bars, actions, date }: StockHistory, adjustedBars: DatedBar[]) {
  const startDate = addToDate(date, { years: -1 });
  const yearBars = adjustedBars.filter((bar) => bar.date > startDate);
  if (yearBars.length === bars.length) {
    return { total_return_1y_pct: null, drawdown_52w_pct: null, volatility_1y_pct: null };
  }

  const yearHigh = Math.max(...yearBars.map((bar) => bar.high));
  const growthFactors = calculateGrowthFactors(bars.slice(-yearBars.length - 1), actions);
  return {
    total_return_1y_pct: calculateTotalReturn(bars, actions, startDate),
    drawdown_52w_pct: calculateGrowthPercent(bars.at(-1)?.close, yearHigh),
    volatility_1y_pct: calculateVolatility(growthFactors),
  };
}

export function calculateTechnicalValues(history: StockHistory) {
  const { actions, date } = history;
  const bars = selectDailyRun(history.bars);
  const adjustedBars = adjustBars(bars, actions, date);
  const closes = adjustedBars.map((bar) => bar.close);
  const kd = calculateKd(adjustedBars).at(-1);
  const monthStartBar = bars.at(-SESSIONS_PER_MONTH - 1);
  return {
    bias_20d_pct: calculateBias(closes, 20),
    bias_60d_pct: calculateBias(closes, 60),
    stochastic_k: kd?.k,
    stochastic_d: kd?.d,
    rsi_14d: calculateRsi(closes).at(-1),
    macd_histogram: calculateMacd(adjustedBars).at(-1)?.histogram,
    volume_ratio_5d: calculateVolumeRatio(adjustedBars),
    total_return_20d_pct: monthStartBar && calculateTotalReturn(bars, actions, monthStartBar.date),
    ...calculateYearValues({ ...history, bars }, adjustedBars),
  };
}
