import { createPairInstrument, parsePairSymbol } from '@hongpan/core/fx/currencyPairs';
import { getSecurityType, isFundCode, isTwdSecurity } from '@hongpan/core/markets/taiwanCodes';
import type { InstrumentRecord } from '../marketData/marketRecords';

type Listing = Pick<InstrumentRecord, 'kind' | 'market' | 'currency'>;

const US_STOCK: Listing = { kind: 'stock', market: 'US', currency: 'USD' };

const SYMBOL_PATTERNS: [RegExp, Listing][] = [
  [/^\^TWII$/, { kind: 'index', market: 'TWSE', currency: 'TWD' }],
  [/^\^TWOII$/, { kind: 'index', market: 'TPEX', currency: 'TWD' }],
  [/^\^/, { kind: 'index', market: 'US', currency: 'USD' }],
  [/\.HK$/, { kind: 'stock', market: 'HK', currency: 'HKD' }],
  [/^900\d{3}\.SS$/, { kind: 'stock', market: 'SSE', currency: 'USD' }],
  [/\.SS$/, { kind: 'stock', market: 'SSE', currency: 'CNY' }],
  [/^20\d{4}\.SZ$/, { kind: 'stock', market: 'SZSE', currency: 'HKD' }],
  [/\.SZ$/, { kind: 'stock', market: 'SZSE', currency: 'CNY' }],
  [/\.T$/, { kind: 'stock', market: 'JP', currency: 'JPY' }],
  [/\.K[SQ]$/, { kind: 'stock', market: 'KR', currency: 'KRW' }],
  [/-USD$/, { kind: 'crypto', market: 'CRYPTO', currency: 'USD' }],
  [/=F$/, { kind: 'commodity', market: 'COMMODITY', currency: 'USD' }],
];

/** Returns what the symbol alone implies. A Taiwan code counts as listed until a report says OTC. */
export function inferInstrument(symbol: string): InstrumentRecord {
  if (getSecurityType(symbol)) return createTaiwanInstrument(symbol, symbol, 'TWSE');
  const pair = parsePairSymbol(symbol);
  if (pair) return createPairInstrument(pair);
  const listing = SYMBOL_PATTERNS.find(([pattern]) => pattern.test(symbol))?.[1] ?? US_STOCK;
  return { symbol, name: symbol, ...listing };
}

export function createTaiwanInstrument(
  symbol: string,
  name: string,
  market: 'TWSE' | 'TPEX',
): InstrumentRecord {
  const kind = isFundCode(symbol) ? 'etf' : 'stock';
  return { symbol, name, kind, market, currency: getTradingCurrency(symbol, name) };
}

/** The code marks an ETF that trades in a foreign currency, and its name ends in R or U for which. */
function getTradingCurrency(code: string, name: string): string {
  if (isTwdSecurity(code)) return 'TWD';
  return name.endsWith('R') ? 'CNY' : 'USD';
}
