import { sumValues } from '@hongpan/core/numbers/sumValues';
import { requireEntry } from '../collections';
import { createRandom } from '../random';
import {
  calculateMarketCap,
  OTHER_INSTRUMENTS,
  SAMPLE_INSTRUMENTS,
  TAIWAN_STOCKS,
  type SampleEtf,
  type SampleInstrument,
  type SampleStock,
} from './sampleInstruments';

/** A member of an index or a fund. The weights of a basket add up to 1. */
export interface Constituent {
  symbol: string;
  name: string;
  weight: number;
}

const DIVIDEND_BASKET_SIZE = 30;
const DIVIDEND_BASKET_MIN_MARKET_CAP = 5e10;
const BOND_MATURITY_YEARS = [2046, 2047, 2048, 2049, 2050, 2051, 2052, 2053, 2054, 2055];

/** Scales the weights to add up to 1, and sorts by weight, largest first. */
function normalizeWeights(constituents: Constituent[]): Constituent[] {
  const totalWeight = sumValues(constituents.map(({ weight }) => weight));
  return constituents
    .map(({ symbol, name, weight }) => ({ symbol, name, weight: weight / totalWeight }))
    .sort((first, second) => second.weight - first.weight);
}

function weightByMarketCap(members: SampleInstrument[]): Constituent[] {
  return normalizeWeights(
    members.map((member) => ({ ...member, weight: calculateMarketCap(member) })),
  );
}

/** Returns every stock of `market`, weighted by market capitalization. */
export function createMarketBasket(market: SampleInstrument['market']): Constituent[] {
  return weightByMarketCap(
    SAMPLE_INSTRUMENTS.filter((member) => member.market === market && member.kind === 'stock'),
  );
}

function createSingleAssetBasket(symbol: string): Constituent[] {
  const members = OTHER_INSTRUMENTS.filter((instrument) => instrument.symbol === symbol);
  return members.map(({ name }) => ({ symbol, name, weight: 1 }));
}

/** Each fund ranks the earnings yields with its own noise, so no two hold the same stocks. */
function createDividendBasket(etf: SampleEtf, stocks: SampleStock[]): Constituent[] {
  const random = createRandom(`basket ${etf.symbol}`);
  const candidates = stocks
    .filter((stock) => stock.eps > 0 && calculateMarketCap(stock) >= DIVIDEND_BASKET_MIN_MARKET_CAP)
    .map((stock) => ({ ...stock, weight: (stock.eps / stock.price) * random.drawMultiplier(0.3) }));
  return normalizeWeights(candidates).slice(0, DIVIDEND_BASKET_SIZE);
}

function createBondBasket(symbolPrefix: string, namePrefix: string): Constituent[] {
  return BOND_MATURITY_YEARS.map((year, index) => ({
    symbol: `${symbolPrefix}-${year}`,
    name: `${namePrefix} ${year}`,
    weight: 10 + index,
  }));
}

const TREASURY_BONDS = createBondBasket('UST', '美國公債');
const CORPORATE_BONDS = createBondBasket('CORP', '美元公司債');
const TECHNOLOGY_STOCKS = TAIWAN_STOCKS.filter(({ style }) => style === 'technology');

/** The constituents that are not instruments. */
export const BONDS = [...TREASURY_BONDS, ...CORPORATE_BONDS];

function createSectorBasket(sectorCode: string): Constituent[] {
  return weightByMarketCap(TAIWAN_STOCKS.filter(({ sector }) => sector === sectorCode));
}

const BASKET_FACTORIES = new Map<string, (etf: SampleEtf) => Constituent[]>([
  ['taiwan_large', () => createMarketBasket('TWSE').slice(0, 50)],
  ['taiwan_mid', () => createMarketBasket('TWSE').slice(50, 150)],
  ['taiwan_technology', () => weightByMarketCap(TECHNOLOGY_STOCKS)],
  ['taiwan_semiconductor', () => createSectorBasket('24')],
  ['taiwan_financial', () => createSectorBasket('17')],
  ['taiwan_dividend', (etf) => createDividendBasket(etf, TAIWAN_STOCKS)],
  ['taiwan_technology_dividend', (etf) => createDividendBasket(etf, TECHNOLOGY_STOCKS)],
  ['otc', () => createMarketBasket('TPEX').slice(0, 50)],
  ['us', () => createMarketBasket('US')],
  ['china', () => createMarketBasket('SSE').slice(0, 5)],
  ['taiex', () => createSingleAssetBasket('^TWII')],
  ['nikkei', () => createSingleAssetBasket('^N225')],
  ['gold', () => createSingleAssetBasket('GC=F')],
  ['treasury_bonds', () => TREASURY_BONDS],
  ['corporate_bonds', () => CORPORATE_BONDS],
]);

export function createEtfBasket(etf: SampleEtf): Constituent[] {
  return normalizeWeights(requireEntry(BASKET_FACTORIES, etf.basket)(etf));
}
