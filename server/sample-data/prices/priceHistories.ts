import type { IntradayBarRecord } from '../../src/marketData/marketRecords';
import { requireEntry, requireItem } from '../collections';
import { SAMPLE_INSTRUMENTS, type SampleInstrument } from '../instruments/sampleInstruments';
import type { Timeline } from '../timeline';
import { scheduleActions } from './actionSchedule';
import type { Path } from './correlatedPaths';
import { generateDailyHistory, type DailyHistory, type SampleBar } from './dailyBars';
import { generateIntradayBars, generateSessionPaths, summarizeSession } from './intradayBars';
import { downsampleItems, listSessionMinutes } from './sessionMinutes';
import { generateTargetPrices } from './targetPrices';

export interface PriceHistory extends DailyHistory {
  /** The bars through Taiwan's latest close. */
  closedBars: SampleBar[];
  intradayBars: IntradayBarRecord[];
}

/** The most bars in each of the last five sessions: enough for the 5D chart, then the 1D chart. */
const MAX_BAR_COUNTS = [60, 60, 60, 60, 300];

/** Adds the intraday bars up to `time`, and replaces their daily bars with their summaries. */
function addIntradayBars(
  instrument: SampleInstrument,
  { bars, actions }: DailyHistory,
  sessionPaths: Path[],
  { time, latestCloseDate }: Timeline,
): PriceHistory {
  const sessions = bars.slice(-MAX_BAR_COUNTS.length).map((dailyBar, index) => {
    const minutes = listSessionMinutes(instrument.market, dailyBar.date);
    const startTimes = downsampleItems(minutes, requireItem(MAX_BAR_COUNTS, index));
    const path = requireItem(sessionPaths, index);
    const intradayBars = generateIntradayBars(instrument, dailyBar, path, startTimes).filter(
      ({ ts }) => Date.parse(ts) <= time,
    );
    return { intradayBars, dailyBar: summarizeSession(dailyBar, intradayBars) };
  });
  const allBars = [...bars.slice(0, -sessions.length), ...sessions.map(({ dailyBar }) => dailyBar)];
  return {
    bars: allBars,
    closedBars: allBars.filter(({ date }) => date <= latestCloseDate),
    intradayBars: sessions.flatMap(({ intradayBars }) => intradayBars),
    actions,
  };
}

/** Returns the bars and corporate actions of each symbol. */
export function generatePriceHistories(timeline: Timeline): Map<string, PriceHistory> {
  const actionsBySymbol = scheduleActions(timeline);
  const getTargetPrice = generateTargetPrices(timeline, actionsBySymbol);
  const pathsBySession = MAX_BAR_COUNTS.map((_, index) => generateSessionPaths(index));

  const histories = new Map<string, PriceHistory>();
  for (const instrument of SAMPLE_INSTRUMENTS) {
    const { symbol } = instrument;
    const actions = actionsBySymbol.get(symbol) ?? [];
    const dailyHistory = generateDailyHistory(instrument, actions, getTargetPrice, timeline);
    const sessionPaths = pathsBySession.map((paths) => requireEntry(paths, symbol));
    histories.set(symbol, addIntradayBars(instrument, dailyHistory, sessionPaths, timeline));
  }
  return histories;
}
