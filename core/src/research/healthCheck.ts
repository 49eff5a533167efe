import { calculateMean, calculatePercent, isKnown, roundValue } from '../indicators/arithmetic';
import type { InstrumentFigures } from '../indicators/closingFigures';
import { getIndicator, type ClosingIndicatorKey } from '../indicators/indicatorCatalog';
import {
  dimensionKeySchema,
  type HealthCheck,
  type HealthMetric,
  type Score,
} from './healthCheckSchemas';
import { DIMENSION_METRICS, isFinancialCompany, isMetricApplicable } from './healthDimensions';

const MIN_SECTOR_PEER_COUNT = 5;

const NOT_APPLICABLE: Score = { score: null, reason: 'not_applicable' };
const NOT_ENOUGH_DATA: Score = { score: null, reason: 'not_enough_data' };

/** Returns a number that is higher for a better stock, or null if the stock has no rank. */
function getRankValue(key: ClosingIndicatorKey, { instrument, figures }: InstrumentFigures) {
  if (!isMetricApplicable(key, instrument)) return null;
  if (key === 'pe' && figures.isLossMaking) return -Infinity;
  const value = figures.values[key];
  return value !== null && getIndicator(key).better === 'lower' ? -value : value;
}

/** `peerValues` includes `value` itself. Tied peers count as half. */
function calculatePercentile(value: number, peerValues: number[]): number | null {
  const worseCount = peerValues.filter((peerValue) => peerValue < value).length;
  const tiedCount = peerValues.filter((peerValue) => peerValue === value).length - 1;
  return roundValue(calculatePercent(worseCount + tiedCount / 2, peerValues.length - 1));
}

function scoreMetric(
  key: ClosingIndicatorKey,
  stock: InstrumentFigures,
  peersByScope: Record<'sector' | 'market', readonly InstrumentFigures[]>,
): HealthMetric {
  if (!isMetricApplicable(key, stock.instrument)) {
    return { key, value: null, peers: null, ...NOT_APPLICABLE };
  }

  const listRankValues = (peers: readonly InstrumentFigures[]) =>
    peers.map((peer) => getRankValue(key, peer)).filter(isKnown);
  const sectorValues = listRankValues(peersByScope.sector);
  const scope = sectorValues.length >= MIN_SECTOR_PEER_COUNT ? 'sector' : 'market';
  const peerValues = scope === 'sector' ? sectorValues : listRankValues(peersByScope.market);

  const value = stock.figures.values[key];
  const rankValue = getRankValue(key, stock);
  const score = rankValue === null ? null : calculatePercentile(rankValue, peerValues);
  if (score === null) return { key, value, peers: null, ...NOT_ENOUGH_DATA };
  return { key, value, peers: { scope, count: peerValues.length }, score, reason: null };
}

/** Averages the available scores, which must be at least half of those that apply. */
function combineScores(parts: Score[]): Score {
  const applicableCount = parts.filter(({ reason }) => reason !== 'not_applicable').length;
  if (applicableCount === 0) return NOT_APPLICABLE;

  const scores = parts.map(({ score }) => score).filter(isKnown);
  if (scores.length < applicableCount / 2) return NOT_ENOUGH_DATA;
  return { score: roundValue(calculateMean(scores)), reason: null };
}

/** Ranks `stock` among `marketStocks`, which are all listed and OTC stocks, itself included. */
export function calculateHealthCheck(
  stock: InstrumentFigures,
  marketStocks: readonly InstrumentFigures[],
): HealthCheck {
  const { symbol, sector } = stock.instrument;
  const peersByScope = {
    sector: marketStocks.filter((peer) => sector !== null && peer.instrument.sector === sector),
    market: marketStocks,
  };
  const dimensions = dimensionKeySchema.options.map((key) => {
    const metrics = DIMENSION_METRICS[key].map((metricKey) =>
      scoreMetric(metricKey, stock, peersByScope),
    );
    return { key, ...combineScores(metrics), metrics };
  });

  return {
    symbol,
    ...combineScores(dimensions),
    is_financial: isFinancialCompany(stock.instrument),
    dimensions,
    as_of: stock.figures.dates,
  };
}
