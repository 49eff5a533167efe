import { calculateExDatePrices } from '@hongpan/core/markets/dayPrices';
import { addToDate } from '@hongpan/core/dates/calendarDates';
import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import { requireItem } from '../collections';
import type { SampleInstrument } from '../instruments/sampleInstruments';
import { createRandom } from '../random';
import type { Timeline } from '../timeline';
import type { ScheduledAction } from './actionSchedule';
import type { TargetPriceLookup } from './targetPrices';
import { constrainPrice, getDailyVolatility, roundPrice } from './validPrices';
import { estimateDailyVolume, roundVolume } from './volumes';

export interface SampleBar {
  symbol: string;
  date: string;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number | null;
  reference_price: number;
}

interface SampleAction {
  symbol: string;
  ex_date: string;
  cash_dividend: number;
  payment_date: string | null;
  shares_before: number;
  shares_after: number;
}

export interface DailyHistory {
  /** Oldest first. */
  bars: SampleBar[];
  actions: SampleAction[];
}

/** The part of a day's move that happens between the previous close and the open. */
export const OVERNIGHT_SHARE = 0.25;

const PAYMENT_DELAY_DAYS = 26;
const SHARES_BEFORE_ACTION = 100;

function createAction(
  { symbol, kind }: SampleInstrument,
  { exDate, cashYield, shareRatio }: ScheduledAction,
  previousClose: number,
  timeline: Timeline,
): SampleAction {
  const paymentDate = timeline.rollToTradingDate(addToDate(exDate, { days: PAYMENT_DELAY_DAYS }));
  const sharesBefore = Number.isInteger(shareRatio) ? 1 : SHARES_BEFORE_ACTION;
  return {
    symbol,
    ex_date: exDate,
    cash_dividend: roundToDecimals(previousClose * cashYield, kind === 'etf' ? 3 : 2),
    payment_date: cashYield > 0 ? paymentDate : null,
    shares_before: sharesBefore,
    shares_after: Math.round(sharesBefore * shareRatio),
  };
}

/** Generates a bar for each session, the latest as if it had closed, and the corporate actions. */
export function generateDailyHistory(
  instrument: SampleInstrument,
  scheduledActions: ScheduledAction[],
  getTargetPrice: TargetPriceLookup,
  timeline: Timeline,
): DailyHistory {
  const { symbol } = instrument;
  const random = createRandom(`bars ${symbol}`);
  const volatility = getDailyVolatility(instrument.volatility);
  const typicalVolume = estimateDailyVolume(instrument);

  function createBar(date: string, reference: number): SampleBar {
    const constrainToDay = (price: number) => constrainPrice(instrument, reference, price);
    const drawWickFactor = () => 1 + Math.abs(random.drawNormal(volatility * 0.45));
    const close = constrainToDay(getTargetPrice(symbol, date));
    const move = close / reference - 1;
    const gap = move * OVERNIGHT_SHARE + random.drawNormal(volatility * 0.4);
    const open = constrainToDay(reference * (1 + gap));
    const high = constrainToDay(Math.max(open, close) * drawWickFactor());
    const low = constrainToDay(Math.min(open, close) / drawWickFactor());
    const activity = (0.7 + (0.35 * Math.abs(move)) / volatility) * random.drawMultiplier(0.3);
    const volume = typicalVolume ? roundVolume(instrument, typicalVolume * activity) : null;
    return { symbol, date, open, high, low, close, volume, reference_price: reference };
  }

  const dates = timeline.listTradingDates(instrument.market);
  const pendingActions = new Map(scheduledActions.map((action) => [action.exDate, action]));
  const history: DailyHistory = { bars: [], actions: [] };
  let previousClose = roundPrice(instrument, getTargetPrice(symbol, requireItem(dates, 0)));
  for (const date of dates) {
    let reference = previousClose;
    const scheduledAction = pendingActions.get(date);
    if (scheduledAction) {
      pendingActions.delete(date);
      const action = createAction(instrument, scheduledAction, previousClose, timeline);
      const terms = { ...action, previous_close: previousClose };
      reference = calculateExDatePrices(instrument, terms, null)?.reference_price ?? previousClose;
      history.actions.push(action);
    }
    const bar = createBar(date, reference);
    history.bars.push(bar);
    previousClose = bar.close;
  }

  for (const announcedAction of pendingActions.values()) {
    history.actions.push(createAction(instrument, announcedAction, previousClose, timeline));
  }
  return history;
}
