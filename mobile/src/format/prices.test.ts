import { describe, expect, test } from 'vitest';
import { formatPrice, formatPriceChange, formatVolume } from './prices';

const TAIWAN_STOCK = { symbol: '2330', kind: 'stock', market: 'TWSE' };
const TAIWAN_ETF = { symbol: '0050', kind: 'etf', market: 'TWSE' };
const TAIWAN_INDEX = { symbol: '^TWII', kind: 'index', market: 'TWSE' };
const US_STOCK = { symbol: 'INTC', kind: 'stock', market: 'US' };
const CURRENCY_PAIR = { symbol: 'TWDGBP', kind: 'fx', market: 'FX' };
const COIN = { symbol: 'SHIB-USD', kind: 'crypto', market: 'CRYPTO' };

describe('formatPrice', () => {
  test.each([
    [2410, '2,410', TAIWAN_STOCK],
    [145, '145.0', TAIWAN_STOCK],
    [14.3, '14.30', TAIWAN_STOCK],
    [105, '105.00', TAIWAN_ETF],
    [46184.85, '46,184.85', TAIWAN_INDEX],
    [21.5, '21.50', US_STOCK],
    [0.0246813, '0.02468', CURRENCY_PAIR],
    [32.1, '32.100', CURRENCY_PAIR],
    [0.00001234, '0.00001234', COIN],
  ])('formats %d as %s', (price, expectedText, instrument) => {
    expect(formatPrice(price, instrument)).toBe(expectedText);
  });
});

describe('formatPriceChange', () => {
  test('marks a fall with a down arrow, at the precision of the price', () => {
    expect(formatPriceChange(-40, 2410, TAIWAN_STOCK)).toBe('▼40');
  });

  test('keeps the decimals of a change that crosses into a larger tick size', () => {
    expect(formatPriceChange(0.15, 50.1, TAIWAN_STOCK)).toBe('▲0.15');
  });

  test('shows no arrow for a change that rounds to zero', () => {
    expect(formatPriceChange(0.0002, 23.231, CURRENCY_PAIR)).toBe('0.000');
  });

  test('shows no arrow for an unchanged price', () => {
    expect(formatPriceChange(0, 14.3, TAIWAN_STOCK)).toBe('0.00');
  });
});

describe('formatVolume', () => {
  test('counts Taiwan volume in lots', () => {
    expect(formatVolume(1_234_000, TAIWAN_STOCK, 'zh-TW')).toBe('1,234 張');
  });

  test('counts less than one lot in shares', () => {
    expect(formatVolume(350, TAIWAN_STOCK, 'zh-TW')).toBe('350 股');
  });

  test('counts the volume of other markets in shares', () => {
    expect(formatVolume(1_234_000, US_STOCK, 'zh-TW')).toBe('123.4萬');
  });
});
