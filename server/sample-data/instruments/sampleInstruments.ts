import { FINANCIAL_SECTOR } from '@hongpan/core/markets/sectors';
import type { InstrumentRecord } from '../../src/marketData/marketRecords';
import { readInstrumentFiles, type EtfRow, type OtherRow, type StockRow } from './instrumentFiles';

/** An instrument with the parameters from which its figures are generated. */
export type SampleInstrument = InstrumentRecord & {
  /** The close of today's session. */
  price: number;
  /** 0 for an instrument without shares, such as an index. */
  shareCount: number;
  /** The standard deviation of a year's return: 0.2 means 20%. */
  volatility: number;
  /** Absent for a Taiwan security, whose prices follow the exchange's tick sizes. */
  decimals?: number;
};

export type StockStyle = 'technology' | 'financial' | 'traditional';
export type SampleStock = SampleInstrument & StockRow & { style: StockStyle };
export type SampleEtf = SampleInstrument & EtfRow;

const ELECTRONICS_SECTORS = ['24', '25', '26', '27', '28', '29', '30', '31'];
const TELECOM_SYMBOLS = ['2412', '3045', '4904'];

const STOCK_VOLATILITIES = { technology: 0.36, financial: 0.17, traditional: 0.24 };
const ETF_VOLATILITY = 0.15;
const LARGE_MARKET_CAP = 1e12;
const LARGE_CAP_VOLATILITY_FACTOR = 0.7;

function getStockStyle({ symbol, sector }: StockRow): StockStyle {
  if (sector === FINANCIAL_SECTOR) return 'financial';
  const isTechnology = ELECTRONICS_SECTORS.includes(sector) && !TELECOM_SYMBOLS.includes(symbol);
  return isTechnology ? 'technology' : 'traditional';
}

function convertToStock(row: StockRow): SampleStock {
  const style = getStockStyle(row);
  const shareCount = row.shares_millions * 1e6;
  const isLargeCap = row.price * shareCount >= LARGE_MARKET_CAP;
  const volatility = STOCK_VOLATILITIES[style] * (isLargeCap ? LARGE_CAP_VOLATILITY_FACTOR : 1);
  return { ...row, kind: 'stock', currency: 'TWD', shareCount, volatility, style };
}

function convertToEtf(row: EtfRow): SampleEtf {
  const shareCount = row.shares_millions * 1e6;
  const volatility = ETF_VOLATILITY * Math.abs(row.leverage);
  return { ...row, kind: 'etf', currency: 'TWD', shareCount, volatility };
}

function convertToInstrument(row: OtherRow): SampleInstrument {
  return { ...row, shareCount: row.shares_millions * 1e6, volatility: row.volatility_pct / 100 };
}

const { stockRows, etfRows, otherRows } = readInstrumentFiles();

export const TAIWAN_STOCKS = stockRows.map(convertToStock);
export const TAIWAN_ETFS = etfRows.map(convertToEtf);
/** Every index, and every instrument outside Taiwan. */
export const OTHER_INSTRUMENTS = otherRows.map(convertToInstrument);
export const SAMPLE_INSTRUMENTS = [...TAIWAN_STOCKS, ...TAIWAN_ETFS, ...OTHER_INSTRUMENTS];

export function calculateMarketCap({ price, shareCount }: SampleInstrument): number {
  return price * shareCount;
}
