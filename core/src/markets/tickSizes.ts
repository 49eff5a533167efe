import Big from 'big.js';
import { isFundCode } from './taiwanCodes';

function getStockTickSize(price: number): number {
  if (price < 10) return 0.01;
  if (price < 50) return 0.05;
  if (price < 100) return 0.1;
  if (price < 500) return 0.5;
  if (price < 1000) return 1;
  return 5;
}

function getFundTickSize(price: number): number {
  return price < 50 ? 0.01 : 0.05;
}

/** Returns the smallest price step of a Taiwan security at `price`. */
export function getTickSize(code: string, price: number): number {
  return isFundCode(code) ? getFundTickSize(price) : getStockTickSize(price);
}

export function roundToTick(
  code: string,
  price: Big.BigSource,
  roundingMode: Big.RoundingMode = Big.roundHalfUp,
): number {
  const decimalPrice = new Big(price);
  const tickSize = getTickSize(code, decimalPrice.toNumber());
  return decimalPrice.div(tickSize).round(0, roundingMode).times(tickSize).toNumber();
}
