import { expect, test } from 'vitest';
import { sanitizeLink } from './sanitizeLink';

test.each([
  ['keeps a link without a query', 'stock/2330', 'stock/2330'],
  ['normalizes symbols', 'compare?first=2330.tw&second=intc', 'compare?first=2330&second=INTC'],
  ['removes an unknown parameter', 'vip?reason=anything', 'vip'],
  ['removes an invalid value', 'alerts?tab=settings', 'alerts'],
  ['removes a malformed escape', 'compare?first=%E0%A4%A', 'compare'],
  [
    'keeps the first of a repeated parameter',
    'compare?first=2330&first=2317',
    'compare?first=2330',
  ],
])('%s', (_behavior, link, expectedLink) => {
  expect(sanitizeLink(link)).toBe(expectedLink);
});
