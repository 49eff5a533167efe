import { describe, expect, test } from 'vitest';
import {
  createDividend,
  createPosition,
  createPrices,
  createPurchase,
  createSale,
  createSplit,
  serializeDecimals,
  TODAY,
  valuePortfolio,
} from '../../test/portfolioFixtures';
import { PortfolioValuer } from './portfolioValuer';

const TAIWAN_POSITION = createPosition('2330', [createPurchase('2025-01-02', 10, 2000)]);
const US_POSITION = createPosition('INTC', [createPurchase('2025-01-02', 1, 20)]);
const POSITIONS = [TAIWAN_POSITION, US_POSITION];
const LAST_PRICES = { 2330: 2100, INTC: 30, USDTWD: 32 };

function createValuer(positions) {
  return new PortfolioValuer(positions, { brokerDiscount: 1, markets: [] });
}

test("1,000 shares of 0050 from before its split show the split's shares, gain and dividends", () => {
  const position = createPosition('0050', [
    createPurchase('2025-01-02', 1000, 194.05),
    createDividend('2025-01-17', 2.7),
    createSplit('2025-06-18', 1, 4),
    createDividend('2025-07-21', 0.36),
    createDividend('2026-01-22', 1),
    createDividend('2026-07-21', 0.6),
  ]);

  const { positionValues } = valuePortfolio([position], { '0050': 90.9 });

  expect(serializeDecimals(positionValues)).toMatchObject([
    { position: { shares: '4000' }, unrealizedProfit: '169550', dividendIncome: '10540' },
  ]);
});

describe('totals', () => {
  test('convert cost and value to TWD at the same rate', () => {
    const { totals } = valuePortfolio(POSITIONS, LAST_PRICES);

    expect(serializeDecimals(totals)).toMatchObject({
      cost: '20640',
      marketValue: '21960',
      unrealizedProfit: '1320',
    });
  });

  test('convert purchases, sales and dividends to TWD', () => {
    const position = createPosition('INTC', [
      createPurchase('2025-01-02', 10, 20),
      createDividend('2025-05-07', 0.5),
      createSale('2025-06-02', 10, 30),
    ]);

    const { totals } = valuePortfolio([position], LAST_PRICES);

    expect(serializeDecimals(totals)).toMatchObject({
      investment: '6400',
      realizedProfit: '3200',
      dividendIncome: '160',
    });
  });

  test.each([
    ['price', { 2330: 2100, USDTWD: 32 }],
    ['rate', { 2330: 2100, INTC: 30 }],
  ])('flag a position without a %s, and count neither its cost nor its value', (_name, prices) => {
    expect(serializeDecimals(valuePortfolio(POSITIONS, prices))).toMatchObject({
      totals: { cost: '20000', unrealizedProfit: '1000' },
      unpricedSymbols: ['INTC'],
    });
  });

  test('flag a position whose instrument is not loaded', () => {
    const { quotes } = createPrices([TAIWAN_POSITION], LAST_PRICES);

    const value = createValuer([TAIWAN_POSITION]).getValue({ quotes, instruments: {} });

    expect(value.unpricedSymbols).toEqual(['2330']);
  });

  test('are unknown if no position has a price', () => {
    expect(valuePortfolio(POSITIONS, {}).totals).toBeNull();
  });

  test('include the realized profit of a sold-out position that has no quote', () => {
    const position = createPosition('2888', [
      createPurchase('2024-01-02', 1000, 9),
      createSale('2025-01-02', 1000, 12),
    ]);

    expect(valuePortfolio([position], {}).totals.realizedProfit.toFixed()).toBe('3000');
  });

  test.each([
    ['count a quote of the latest session in', TODAY, '42'],
    ['leave a quote of an earlier session out of', '2027-01-04', '32'],
  ])("%s today's profit", (_description, latest_trading_date, expectedProfit) => {
    const markets = [{ market: 'TWSE', latest_trading_date }];

    const { totals } = valuePortfolio(POSITIONS, LAST_PRICES, { markets });

    expect(totals.dayProfit.toFixed()).toBe(expectedProfit);
  });
});

describe('fees and tax', () => {
  const purchase = createPurchase('2026-01-05', 1000, 100);

  test('turn a realized gain of 500 into a net loss of 86', () => {
    const position = createPosition('2317', [purchase, createSale('2026-02-02', 1000, 100.5)]);

    const { totals } = valuePortfolio([position], {});

    expect(totals.realizedProfit.minus(totals.realizedCharges).toFixed()).toBe('-86');
  });

  test("of held shares assume a sale at the last price, with the broker's discount", () => {
    const position = createPosition('2317', [purchase]);

    const { totals } = valuePortfolio([position], { 2317: 100.5 }, { brokerDiscount: 0.6 });

    expect(totals.unrealizedCharges.toNumber()).toBe(85 + 85 + 301);
  });

  test("divide a purchase's fee between its sold and held shares", () => {
    const position = createPosition('2317', [purchase, createSale('2026-02-02', 500, 100)]);

    const { totals } = valuePortfolio([position], { 2317: 100 });

    expect(serializeDecimals(totals)).toMatchObject({
      realizedCharges: '292',
      unrealizedCharges: '292',
    });
  });
});

describe('as prices change', () => {
  test('a quote from before a split is restated in the new shares', () => {
    const position = createPosition('0050', [
      createPurchase('2025-01-02', 1000, 180),
      createSplit(TODAY, 1, 4),
    ]);
    const prices = createPrices([position], { '0050': 188 });
    prices.quotes['0050'].trading_date = '2026-12-30';

    const { totals } = createValuer([position]).getValue(prices);

    expect(serializeDecimals(totals)).toMatchObject({ unrealizedProfit: '8000', dayProfit: null });
  });

  test('the same prices give the same object', () => {
    const valuer = createValuer(POSITIONS);
    const prices = createPrices(POSITIONS, LAST_PRICES);
    const before = valuer.getValue(prices);

    expect(valuer.getValue(prices)).toBe(before);
  });

  test('a new quote revalues its position', () => {
    const valuer = createValuer([TAIWAN_POSITION]);
    const { quotes, instruments } = createPrices([TAIWAN_POSITION], LAST_PRICES);
    valuer.getValue({ quotes, instruments });

    const { totals } = valuer.getValue({
      quotes: { 2330: { ...quotes[2330], last: 2200 } },
      instruments,
    });

    expect(totals.marketValue.toFixed()).toBe('22000');
  });

  test('a changed instrument replaces that of its position', () => {
    const valuer = createValuer([TAIWAN_POSITION]);
    const { quotes, instruments } = createPrices([TAIWAN_POSITION], LAST_PRICES);
    valuer.getValue({ quotes, instruments });

    const { positionValues } = valuer.getValue({
      quotes,
      instruments: { 2330: { ...instruments[2330], sector: '24' } },
    });

    expect(positionValues[0].instrument.sector).toBe('24');
  });

  test('a new exchange rate revalues only the positions in that currency', () => {
    const valuer = createValuer(POSITIONS);
    const { quotes, instruments } = createPrices(POSITIONS, LAST_PRICES);
    const before = valuer.getValue({ quotes, instruments });

    const after = valuer.getValue({ quotes: { ...quotes, USDTWD: { last: 33 } }, instruments });

    expect(after.positionValues[0]).toBe(before.positionValues[0]);
    expect(after.totals.unrealizedProfit.toFixed()).toBe('1330');
  });
});
