import { groupBy } from '@hongpan/core/collections/groupBy';
import { listKnownCurrencies } from '@hongpan/core/fx/currencyPairs';
import { COMMODITY_TERMS } from '@hongpan/core/globalMarkets/commodities';
import {
  globalGroupSchema,
  type GlobalCategory,
  type GlobalGroup,
} from '@hongpan/core/globalMarkets/globalSchemas';
import type { Instrument, InstrumentKind } from '@hongpan/core/instruments/instrumentSchemas';
import { isTaiwanMarket, type Market } from '@hongpan/core/markets/marketSchemas';
import type { InstrumentCatalog } from '../instruments/instrumentCatalog';

export interface ListEntry {
  instrument: Instrument;
  group: GlobalGroup | null;
}

const KIND_CATEGORIES: Partial<Record<InstrumentKind, GlobalCategory>> = {
  index: 'indices',
  fx: 'fx',
  adr: 'adrs',
  commodity: 'commodities',
  crypto: 'crypto',
};

const STOCK_CATEGORIES: Partial<Record<Market, GlobalCategory>> = {
  US: 'us',
  HK: 'hk',
  SSE: 'china',
  SZSE: 'china',
};

const INDEX_GROUPS: Partial<Record<Market, GlobalGroup>> = {
  US: 'us',
  JP: 'japan',
  KR: 'korea',
  HK: 'hong_kong',
  SSE: 'shanghai',
  SZSE: 'shenzhen',
};

/** These have no market value to sort by, so they lead their groups in this order. */
const LEADING_SYMBOLS = [
  ...['^DJI', '^GSPC', '^IXIC', '^SOX', '^N225', '^KS11', '^HSI', '000001.SS', '399001.SZ'],
  ...['BTC-USD', 'ETH-USD', 'BNB-USD', 'XRP-USD', 'SOL-USD'],
  ...COMMODITY_TERMS.keys(),
];

function getCategory({ kind, market }: Instrument): GlobalCategory | undefined {
  return isTaiwanMarket(market) ? undefined : (KIND_CATEGORIES[kind] ?? STOCK_CATEGORIES[market]);
}

function getGroup({ symbol, kind, market }: Instrument): GlobalGroup | null {
  if (kind === 'index') return INDEX_GROUPS[market] ?? 'other';
  if (kind === 'commodity') return COMMODITY_TERMS.get(symbol)?.group ?? 'other';
  if (kind !== 'fx') return null;
  if (symbol.endsWith('TWD')) return 'in_twd';
  return symbol.startsWith('USD') ? 'per_usd' : 'other';
}

function getGroupIndex({ group }: ListEntry): number {
  return group ? globalGroupSchema.options.indexOf(group) : 0;
}

/** Sorts `storedSymbols`, largest first, into lists. Every currency gets a TWD and a USD rate. */
export function createGlobalLists(
  storedSymbols: readonly string[],
  catalog: InstrumentCatalog,
): Map<GlobalCategory, ListEntry[]> {
  const rateSymbols = listKnownCurrencies(storedSymbols).flatMap((code) => [
    `${code}TWD`,
    `USD${code}`,
  ]);
  const symbols = new Set([...LEADING_SYMBOLS, ...rateSymbols, ...storedSymbols]);
  const entries = [...symbols].flatMap((symbol) => {
    const instrument = catalog.findInstrument(symbol);
    const category = instrument && getCategory(instrument);
    return category ? { instrument, category, group: getGroup(instrument) } : [];
  });
  entries.sort((first, second) => getGroupIndex(first) - getGroupIndex(second));
  return groupBy(entries, (entry) => entry.category);
}
