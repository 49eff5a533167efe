import { sumValues } from '@hongpan/core/numbers/sumValues';
import type { IntradayBarRecord } from '../../src/marketData/marketRecords';
import { requireItem } from '../collections';
import type { SampleInstrument } from '../instruments/sampleInstruments';
import { createRandom } from '../random';
import { generateCorrelatedPaths, type Path } from './correlatedPaths';
import { OVERNIGHT_SHARE, type SampleBar } from './dailyBars';
import { constrainPrice, getDailyVolatility } from './validPrices';
import { roundVolume } from './volumes';

// After the overnight share, one step is left for each minute of Taiwan's session.
const STEPS_PER_DAY = 360;

/** Returns a Brownian bridge: a random walk over one day that starts and ends at 0. */
function generateBridge(randomKey: string): Path {
  const random = createRandom(randomKey);
  const stepDeviation = getDailyVolatility(1) / Math.sqrt(STEPS_PER_DAY);
  const walk = [0];
  let position = 0;
  while (walk.length <= STEPS_PER_DAY) {
    position += random.drawNormal(stepDeviation);
    walk.push(position);
  }
  return walk.map((value, index) => value - (position * index) / STEPS_PER_DAY);
}

/** Returns each symbol's deviation from a straight line between its reference price and close. */
export function generateSessionPaths(sessionIndex: number): Map<string, Path> {
  return generateCorrelatedPaths((key) => generateBridge(`session ${sessionIndex} ${key}`));
}

/** Returns the part of the day's volume traded by the end of each bar. Midday is the quietest. */
function drawCumulativeShares(randomKey: string, barCount: number): number[] {
  const random = createRandom(randomKey);
  const weights = Array.from(
    { length: barCount },
    (_, index) => (1 + 8 * (index / barCount - 0.55) ** 2) * random.drawMultiplier(0.5),
  );
  const totalWeight = sumValues(weights);
  let cumulativeWeight = 0;
  return weights.map((weight) => (cumulativeWeight += weight) / totalWeight);
}

/** Generates the bars that start at `startTimes` and lead to the close and volume of `dailyBar`. */
export function generateIntradayBars(
  instrument: SampleInstrument,
  dailyBar: SampleBar,
  sessionPath: Path,
  startTimes: number[],
): IntradayBarRecord[] {
  const { symbol, date, close, volume, reference_price: reference } = dailyBar;
  const prices = sessionPath
    .map((deviation, index) => {
      const trendPrice = reference + ((close - reference) * index) / STEPS_PER_DAY;
      return constrainPrice(instrument, reference, trendPrice * Math.exp(deviation));
    })
    .slice(STEPS_PER_DAY * OVERNIGHT_SHARE);
  const volumeShares = drawCumulativeShares(`volume ${symbol} ${date}`, startTimes.length);
  const getPriceIndex = (barIndex: number) =>
    Math.round((barIndex * (prices.length - 1)) / startTimes.length);

  return startTimes.map((startTime, barIndex) => {
    const barPrices = prices.slice(getPriceIndex(barIndex), getPriceIndex(barIndex + 1) + 1);
    const volumeShare = requireItem(volumeShares, barIndex);
    return {
      symbol,
      ts: new Date(startTime).toISOString(),
      open: requireItem(barPrices, 0),
      high: Math.max(...barPrices),
      low: Math.min(...barPrices),
      close: requireItem(barPrices, -1),
      cumulative_volume: volume === null ? null : roundVolume(instrument, volume * volumeShare),
    };
  });
}

/** Returns `dailyBar` with the prices and volume of its `intradayBars`. */
export function summarizeSession(
  dailyBar: SampleBar,
  intradayBars: IntradayBarRecord[],
): SampleBar {
  const lastBar = requireItem(intradayBars, -1);
  return {
    ...dailyBar,
    open: requireItem(intradayBars, 0).open,
    high: Math.max(...intradayBars.map((bar) => bar.high)),
    low: Math.min(...intradayBars.map((bar) => bar.low)),
    close: lastBar.close,
    volume: lastBar.cumulative_volume,
  };
}
