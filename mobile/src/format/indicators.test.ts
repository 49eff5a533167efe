import { expect, test } from 'vitest';
import { formatIndicatorValue } from './indicators';

const STOCK = { symbol: '2330', kind: 'stock', market: 'TWSE' };

test.each([
  ['pe', 15, '15.00倍'],
  ['pe', null, '—'],
  ['revenue_yoy_pct', 12.5, '+12.50%'],
  ['foreign_net_lots', -3616.962, '−3,617 張'],
  ['volume', 1_234_000, '1,234 張'],
  ['market_cap', 123_456_789_000, '1,235億'],
  ['cash_dividend', 26.0001, '26.00'],
])('formats %s of %d as %s', (key, value, expectedText) => {
  expect(formatIndicatorValue(key, value, STOCK, 'zh-TW')).toBe(expectedText);
});
