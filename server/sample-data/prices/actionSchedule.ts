import { addToDate } from '@hongpan/core/dates/calendarDates';
import {
  calculateMarketCap,
  TAIWAN_ETFS,
  TAIWAN_STOCKS,
  type SampleEtf,
  type SampleStock,
} from '../instruments/sampleInstruments';
import { createRandom, type Random } from '../random';
import type { Timeline } from '../timeline';

/** A corporate action before the prices are generated, which set its cash amount. */
export interface ScheduledAction {
  exDate: string;
  /** The cash dividend as a fraction of the previous close. */
  cashYield: number;
  /** The shares held from the ex-date for each share held before it. */
  shareRatio: number;
}

const ANNOUNCEMENT_LEAD_DAYS = 60;
const QUARTERLY_DIVIDEND_SYMBOL = '2330';
const LOSS_MAKER_MIN_MARKET_CAP = 5e10;

/** Each splits 1 into 4 on this month and day, two calendar years ago. */
const SPLIT_DAYS = new Map([
  ['0050', '06-03'],
  ['2327', '09-22'],
]);

export function getStockPayoutsPerYear(symbol: string): number {
  return symbol === QUARTERLY_DIVIDEND_SYMBOL ? 4 : 1;
}

/** Returns the ex-dates of a payout that recurs around `anchorDate`, oldest first. */
function listExDates(timeline: Timeline, anchorDate: string, payoutsPerYear: number): string[] {
  const firstDate = addToDate(timeline.today, { years: -5 });
  const lastDate = addToDate(timeline.today, { days: ANNOUNCEMENT_LEAD_DAYS });
  const dates: string[] = [];
  for (let months = -72; months <= 24; months += 12 / payoutsPerYear) {
    dates.push(timeline.rollToTradingDate(addToDate(anchorDate, { months })));
  }
  return dates.filter((date) => date > firstDate && date <= lastDate);
}

function drawAnnualYield(stock: SampleStock, random: Random): number {
  if (stock.eps > 0) return (stock.eps / stock.price) * random.drawUniform(0.45, 0.8);
  // A large loss-maker still pays a small dividend from its reserves.
  return calculateMarketCap(stock) >= LOSS_MAKER_MIN_MARKET_CAP ? 0.015 : 0;
}

function scheduleStockDividends(stock: SampleStock, timeline: Timeline): ScheduledAction[] {
  const { today, year } = timeline;
  const random = createRandom(`dividends ${stock.symbol}`);
  const annualYield = drawAnnualYield(stock, random);
  if (annualYield === 0) return [];

  const payoutsPerYear = getStockPayoutsPerYear(stock.symbol);
  const schedulePayouts = (anchorDate: string) =>
    listExDates(timeline, anchorDate, payoutsPerYear).map((exDate) => ({
      exDate,
      cashYield: annualYield / payoutsPerYear,
      shareRatio: 1,
    }));
  const shareRatio = 1 + random.drawInteger(1, 6) / 100;

  if (payoutsPerYear > 1) return schedulePayouts(`${year}-03-16`);

  // Some ex-dates surround today, so that the calendar has both kinds in any season.
  if (random.drawBoolean(0.2)) {
    const hasStockDividend = random.drawBoolean(0.4);
    return schedulePayouts(random.drawDate(today, -20, 45)).map((action) =>
      hasStockDividend && action.exDate > today ? { ...action, shareRatio } : action,
    );
  }

  // Share counts change only between a filing deadline and the end of the next quarter. Each
  // statement's per-share figures are then the same at its period's end and at its publication.
  if (random.drawBoolean(stock.style === 'financial' ? 0.6 : 0.04)) {
    const actions = schedulePayouts(random.drawDate(`${year}-08-17`, 0, 25));
    return actions.map((action) => ({ ...action, shareRatio }));
  }
  return schedulePayouts(random.drawDate(`${year}-06-20`, 0, 70));
}

function scheduleEtfDividends(etf: SampleEtf, timeline: Timeline): ScheduledAction[] {
  if (etf.payouts_per_year === 0) return [];
  const random = createRandom(`dividends ${etf.symbol}`);
  const anchorDate = addToDate(`${timeline.year}-01-15`, {
    months: random.drawInteger(0, 11),
    days: random.drawInteger(0, 6),
  });
  return listExDates(timeline, anchorDate, etf.payouts_per_year).map((exDate) => ({
    exDate,
    cashYield: etf.yield_pct / 100 / etf.payouts_per_year,
    shareRatio: 1,
  }));
}

/** Returns the past and the announced actions of each Taiwan security. */
export function scheduleActions(timeline: Timeline): Map<string, ScheduledAction[]> {
  const actionsBySymbol = new Map<string, ScheduledAction[]>();
  for (const stock of TAIWAN_STOCKS) {
    actionsBySymbol.set(stock.symbol, scheduleStockDividends(stock, timeline));
  }
  for (const etf of TAIWAN_ETFS) {
    actionsBySymbol.set(etf.symbol, scheduleEtfDividends(etf, timeline));
  }
  for (const [symbol, monthAndDay] of SPLIT_DAYS) {
    const exDate = timeline.rollToTradingDate(`${timeline.year - 2}-${monthAndDay}`);
    actionsBySymbol.get(symbol)?.push({ exDate, cashYield: 0, shareRatio: 4 });
  }
  return actionsBySymbol;
}
