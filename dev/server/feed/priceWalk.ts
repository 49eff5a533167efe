import { MINUTE_MS } from '@hongpan/core/dates/durations';
import type { Tick } from '@hongpan/core/quotes/tickSchemas';
import type { SampleInstrument } from '@hongpan/server/sample-data/instruments/sampleInstruments';
import {
  constrainPrice,
  getDailyVolatility,
  getPriceStep,
} from '@hongpan/server/sample-data/prices/validPrices';
import { estimateDailyVolume, roundVolume } from '@hongpan/server/sample-data/prices/volumes';
import { createRandom, type Random } from '@hongpan/server/sample-data/random';

// Taiwan's session length scales the moves and the volume of every market.
const SESSION_MS = 270 * MINUTE_MS;
const MEAN_REVERSION_MS = 40 * MINUTE_MS;
const MIN_STEP_MS = 1_000;

export interface WalkStart {
  tradingDate: string;
  referencePrice: number;
  price: number;
  /** The price to which the walk reverts. */
  meanPrice: number;
  volume: number | null;
  /** Epoch milliseconds. */
  time: number;
}

/** One instrument's mean-reverting random walk through one session. */
export class PriceWalk {
  /** The price of the latest tick, which may not be stored yet. */
  lastPrice: number;
  private readonly state: WalkStart;
  private readonly random: Random;

  constructor(
    private readonly instrument: SampleInstrument,
    start: WalkStart,
  ) {
    this.lastPrice = start.price;
    this.state = { ...start };
    this.random = createRandom(`walk ${instrument.symbol} ${start.time}`);
  }

  get tradingDate(): string {
    return this.state.tradingDate;
  }

  get lastTickTime(): number {
    return this.state.time;
  }

  generateTick(time: number): Tick {
    const { instrument, state, random } = this;
    const stepMs = Math.max(time - state.time, MIN_STEP_MS);
    const sessionShare = stepMs / SESSION_MS;

    const deviation = getDailyVolatility(instrument.volatility) * Math.sqrt(sessionShare);
    const gap = (state.price - state.meanPrice) * Math.exp(-stepMs / MEAN_REVERSION_MS);
    state.price = (state.meanPrice + gap) * random.drawMultiplier(deviation);
    if (state.volume !== null) {
      const tradedShares = estimateDailyVolume(instrument) * sessionShare;
      state.volume += tradedShares * random.drawMultiplier(0.5);
    }

    // A trade is at the bid or the ask, so the last price changes more often than the walk's price.
    const bounce = getPriceStep(instrument, state.price) * random.drawUniform(-1, 1);
    const last = constrainPrice(instrument, state.referencePrice, state.price + bounce);
    return this.recordTick(last, time);
  }

  /** Returns a tick at exactly `last`, around which the walk continues. */
  jumpToPrice(last: number, time: number): Tick {
    this.state.price = last;
    this.state.meanPrice = last;
    return this.recordTick(last, time);
  }

  private recordTick(last: number, time: number): Tick {
    const { instrument, state } = this;
    this.lastPrice = last;
    state.time = Math.max(state.time, time);
    return {
      symbol: instrument.symbol,
      last,
      volume: state.volume === null ? null : roundVolume(instrument, state.volume),
      ts: new Date(state.time).toISOString(),
      reference_price: state.referencePrice,
    };
  }
}
