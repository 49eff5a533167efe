import type { ExDateTerms } from '@hongpan/core/markets/dayPrices';
import { marketSchema, type Market } from '@hongpan/core/markets/marketSchemas';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { getTradingSession } from '@hongpan/core/markets/tradingHours';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { Tick } from '@hongpan/core/quotes/tickSchemas';
import {
  SAMPLE_INSTRUMENTS,
  type SampleInstrument,
} from '@hongpan/server/sample-data/instruments/sampleInstruments';
import {
  downsampleItems,
  listSessionMinutes,
} from '@hongpan/server/sample-data/prices/sessionMinutes';
import { createRandom } from '@hongpan/server/sample-data/random';
import { PriceWalk } from './priceWalk';
import { openSession, resumeSession } from './walkStarts';

const POPULAR_SYMBOLS = ['2330', '2317', '2454', '0050', '0056', '00878', 'USDTWD', 'BTC-USD'];
const OPEN_TICK_PROBABILITY = 0.25;
const CLOSED_TICK_PROBABILITY = 0.1;
const MAX_BACKFILL_TICK_COUNT = 50;

export interface SimulatorSources {
  calendar: TradingCalendar;
  findQuote(symbol: string): Quote | undefined;
  findAction(symbol: string, exDate: string): ExDateTerms | undefined;
}

interface LatestSession {
  date: string;
  isOpen: boolean;
  /** The current time while the market is open, otherwise the time at which trading stopped. */
  tickTime: number;
}

function getLatestSession(calendar: TradingCalendar, market: Market, time: number): LatestSession {
  const date = calendar.getLatestTradingDate(market, time);
  const state = calendar.getMarketState(market, time);
  const { closeTime, lunchBreak } = getTradingSession(market, date);
  const stopTime = state === 'break' && lunchBreak ? lunchBreak.startTime : closeTime;
  return { date, isOpen: state === 'open', tickTime: Math.min(time, stopTime) };
}

function getTickProbability({ symbol, kind }: SampleInstrument, session: LatestSession): number {
  if (!session.isOpen) return CLOSED_TICK_PROBABILITY;
  return kind === 'index' || POPULAR_SYMBOLS.includes(symbol) ? 1 : OPEN_TICK_PROBABILITY;
}

/** Generates the ticks of every sample instrument that has a quote. */
export class MarketSimulator {
  private readonly walksBySymbol = new Map<string, PriceWalk>();
  private readonly random = createRandom('tick schedule');

  constructor(private readonly sources: SimulatorSources) {}

  /** Returns one batch at `time`, after ticks that fill the session's minutes since the last one. */
  generateTicks(time: number): Tick[] {
    return marketSchema.options.flatMap((market) => {
      const session = getLatestSession(this.sources.calendar, market, time);
      const minutes = listSessionMinutes(market, session.date).filter((minute) => minute <= time);
      return SAMPLE_INSTRUMENTS.filter((instrument) => instrument.market === market).flatMap(
        (instrument) => this.generateInstrumentTicks(instrument, session, minutes),
      );
    });
  }

  /** Returns null if `symbol` is not a sample instrument with a quote. */
  jumpToPrice(symbol: string, last: number, time: number): Tick | null {
    const instrument = SAMPLE_INSTRUMENTS.find((candidate) => candidate.symbol === symbol);
    if (!instrument) return null;
    const session = getLatestSession(this.sources.calendar, instrument.market, time);
    return this.findWalk(instrument, session.date)?.jumpToPrice(last, session.tickTime) ?? null;
  }

  private generateInstrumentTicks(
    instrument: SampleInstrument,
    session: LatestSession,
    elapsedMinutes: number[],
  ): Tick[] {
    const walk = this.findWalk(instrument, session.date);
    if (!walk) return [];

    const missedMinutes = elapsedMinutes.filter((minute) => minute > walk.lastTickTime);
    const times = downsampleItems(missedMinutes, MAX_BACKFILL_TICK_COUNT);
    if (this.random.drawBoolean(getTickProbability(instrument, session))) {
      times.push(session.tickTime);
    }
    return times.map((time) => walk.generateTick(time));
  }

  private findWalk(instrument: SampleInstrument, date: string): PriceWalk | undefined {
    const { symbol } = instrument;
    const currentWalk = this.walksBySymbol.get(symbol);
    if (currentWalk?.tradingDate === date) return currentWalk;

    const quote = this.sources.findQuote(symbol);
    if (!quote) return undefined;
    const previousClose = currentWalk?.lastPrice ?? quote.last;
    const start =
      quote.trading_date === date
        ? resumeSession(quote)
        : openSession(instrument, date, previousClose, this.sources.findAction(symbol, date));
    const walk = new PriceWalk(instrument, start);
    this.walksBySymbol.set(symbol, walk);
    return walk;
  }
}
