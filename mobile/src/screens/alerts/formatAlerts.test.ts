import { expect, test } from 'vitest';
import { formatDistance } from './formatAlerts';

test.each([
  ['above', 110, 100, '+7.84%'],
  ['below', 101.9, 100, '−0.10%'],
  ['pct_down', 3, 100, '−4.90%'],
  ['pct_up', 2, 100, 'alerts.reached'],
  ['pct_up', 2, null, '—'],
])('from 102, %s %d with reference %s is at %s', (type, value, reference_price, expected) => {
  const quote = { last: 102, reference_price };

  expect(formatDistance({ type, value }, quote, (key) => key)).toBe(expected);
});
