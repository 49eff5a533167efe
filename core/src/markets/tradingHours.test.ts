import { expect, test } from 'vitest';
import { marketSchema } from './marketSchemas';
import { getTradingDate, getTradingSession } from './tradingHours';

test('a US trade after midnight in Taipei belongs to the New York date', () => {
  expect(getTradingDate('US', Date.parse('2026-09-12T02:00:00+08:00'))).toBe('2026-09-11');
});

test('the FX date rolls over at 17:00 in New York', () => {
  expect(getTradingDate('FX', Date.parse('2026-09-10T17:00:00-04:00'))).toBe('2026-09-11');
});

test.each(marketSchema.options)('the closing trade in %s belongs to its own date', (market) => {
  const { closeTime } = getTradingSession(market, '2026-09-11');

  expect(getTradingDate(market, closeTime)).toBe('2026-09-11');
});
