import {
  BOARD_INDEX_SYMBOLS,
  BOARD_MARKETS,
  boardSchema,
  type Market,
} from '@hongpan/core/markets/marketSchemas';
import { requireEntry, requireItem } from '../collections';
import {
  BONDS,
  createEtfBasket,
  createMarketBasket,
  type Constituent,
} from '../instruments/baskets';
import {
  SAMPLE_INSTRUMENTS,
  TAIWAN_ETFS,
  type SampleInstrument,
} from '../instruments/sampleInstruments';

/** The logarithm of a total return, at evenly spaced times. */
export type Path = number[];

/** Returns the path of the random factor named `factorKey`, with a volatility of 1 a year. */
export type FactorGenerator = (factorKey: string) => Path;

/** The share of an instrument's variance that comes from its market. */
const MARKET_VARIANCE_SHARES: Record<SampleInstrument['kind'], number> = {
  stock: 0.3,
  etf: 0.3,
  adr: 0.3,
  index: 0.92,
  fx: 0.4,
  commodity: 0.2,
  crypto: 0.7,
};
const SECTOR_VARIANCE_SHARE = 0.2;
const BOND_VOLATILITY = 0.07;

// Exchanges of one country move together.
const MARKET_FACTOR_ALIASES: Partial<Record<Market, Market>> = { TPEX: 'TWSE', SZSE: 'SSE' };

/** Returns the share of the instrument's variance that comes from each factor. */
function listFactors({ symbol, kind, market, sector }: SampleInstrument) {
  const marketShare = MARKET_VARIANCE_SHARES[kind];
  const sectorShare = sector ? SECTOR_VARIANCE_SHARE : 0;
  return [
    { key: `market ${MARKET_FACTOR_ALIASES[market] ?? market}`, varianceShare: marketShare },
    { key: `sector ${sector}`, varianceShare: sectorShare },
    { key: `symbol ${symbol}`, varianceShare: 1 - marketShare - sectorShare },
  ];
}

function sumPaths(terms: { path: Path; weight: number }[]): Path {
  return requireItem(terms, 0).path.map((_, index) =>
    terms.reduce((sum, { path, weight }) => sum + weight * requireItem(path, index), 0),
  );
}

function calculateBasketPath(basket: Constituent[], pathsBySymbol: Map<string, Path>): Path {
  const terms = basket.map(({ symbol, weight }) => ({
    path: requireEntry(pathsBySymbol, symbol).map(Math.exp),
    weight,
  }));
  return sumPaths(terms).map(Math.log);
}

/**
 * Returns a path for each symbol. A stock moves with its market and sector, and Taiwan's indices
 * and ETFs move with their constituents.
 */
export function generateCorrelatedPaths(generateFactor: FactorGenerator): Map<string, Path> {
  const factorKeys = new Set(SAMPLE_INSTRUMENTS.flatMap(listFactors).map(({ key }) => key));
  const factorPaths = new Map([...factorKeys].map((key) => [key, generateFactor(key)]));

  const paths = new Map<string, Path>();
  for (const instrument of SAMPLE_INSTRUMENTS) {
    const terms = listFactors(instrument).map(({ key, varianceShare }) => ({
      path: requireEntry(factorPaths, key),
      weight: instrument.volatility * Math.sqrt(varianceShare),
    }));
    paths.set(instrument.symbol, sumPaths(terms));
  }

  const bondPath = generateFactor('bonds').map((value) => value * BOND_VOLATILITY);
  for (const { symbol } of BONDS) paths.set(symbol, bondPath);

  for (const board of boardSchema.options) {
    const basket = createMarketBasket(BOARD_MARKETS[board]);
    paths.set(BOARD_INDEX_SYMBOLS[board], calculateBasketPath(basket, paths));
  }
  for (const etf of TAIWAN_ETFS) {
    const path = calculateBasketPath(createEtfBasket(etf), paths);
    paths.set(etf.symbol, sumPaths([{ path, weight: etf.leverage }]));
  }
  return paths;
}
