import { randomUUID } from 'node:crypto';
import { PortfolioValuer } from '../src/portfolio/portfolioValuer';
import { calculatePosition } from '../src/portfolio/position';

export const TODAY = '2026-12-31';

export function createPurchase(bought_on, shares, cost_price) {
  return { id: randomUUID(), bought_on, shares, cost_price };
}

export function createSale(sold_on, shares, sale_price) {
  return { id: randomUUID(), sold_on, shares, sale_price };
}

export function createSplit(ex_date, shares_before, shares_after) {
  return { ex_date, cash_dividend: 0, payment_date: null, shares_before, shares_after };
}

export function createDividend(ex_date, cash_dividend, overrides = {}) {
  return { ...createSplit(ex_date, 1, 1), cash_dividend, ...overrides };
}

/** Returns the position of one group as of `TODAY`. `events` are purchases, sales and actions. */
export function createPosition(symbol, events) {
  const item = {
    holdings: events.filter((event) => event.bought_on),
    sales: events.filter((event) => event.sold_on),
  };
  const actions = events.filter((event) => event.ex_date);
  return calculatePosition([item], { symbol, actions }, TODAY);
}

/** A symbol of letters is a US stock, one that starts with 00 a Taiwan ETF, and any other a stock. */
export function createInstrument(symbol, overrides = {}) {
  const listing = /^[A-Z]/.test(symbol)
    ? { market: 'US', currency: 'USD' }
    : { market: 'TWSE', currency: 'TWD' };
  const kind = symbol.startsWith('00') ? 'etf' : 'stock';
  return { symbol, name: symbol, name_en: null, kind, sector: null, ...listing, ...overrides };
}

/** `lastPrices` maps symbols to their price on `TODAY`, where each has risen by 1. */
export function createPrices(positions, lastPrices) {
  const quotes = Object.entries(lastPrices).map(([symbol, last]) => [
    symbol,
    { symbol, last, change: 1, trading_date: TODAY },
  ]);
  const instruments = positions.map(({ symbol }) => [symbol, createInstrument(symbol)]);
  return { quotes: Object.fromEntries(quotes), instruments: Object.fromEntries(instruments) };
}

export function valuePortfolio(positions, lastPrices, terms = {}) {
  const valuer = new PortfolioValuer(positions, { brokerDiscount: 1, markets: [], ...terms });
  return valuer.getValue(createPrices(positions, lastPrices));
}

/** Replaces each `Big` with its decimal text, which compares exactly. */
export function serializeDecimals(value) {
  return JSON.parse(JSON.stringify(value));
}
