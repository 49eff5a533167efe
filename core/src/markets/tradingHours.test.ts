import { expect, test } from 'vitest';
import { marketSchema } from './marketSchemas';
import { getTradingDate, getTradingDayStart, getTradingSession } from './tradingHours';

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

test.each([
  ['TWSE', '09:00+08:00', '13:30+08:00'],
  ['TPEX', '09:00+08:00', '13:30+08:00'],
  ['US', '09:30-04:00', '16:00-04:00'],
  ['HK', '09:30+08:00', '16:00+08:00'],
  ['SSE', '09:30+08:00', '15:00+08:00'],
  ['SZSE', '09:30+08:00', '15:00+08:00'],
  ['JP', '09:00+09:00', '15:30+09:00'],
  ['KR', '09:00+09:00', '15:30+09:00'],
])('%s trades from %s to %s', (market, open, close) => {
  expect(getTradingSession(market, '2026-09-11')).toMatchObject({
    openTime: Date.parse(`2026-09-11T${open}`),
    closeTime: Date.parse(`2026-09-11T${close}`),
  });
});

test.each([
  ['HK', '12:00+08:00', '13:00+08:00'],
  ['SSE', '11:30+08:00', '13:00+08:00'],
  ['JP', '11:30+09:00', '12:30+09:00'],
])('%s has a lunch break from %s to %s', (market, start, end) => {
  expect(getTradingSession(market, '2026-09-11').lunchBreak).toEqual({
    startTime: Date.parse(`2026-09-11T${start}`),
    endTime: Date.parse(`2026-09-11T${end}`),
  });
});

test.each([
  ['TWSE', '2026-09-11T00:00:00+08:00'],
  ['FX', '2026-09-10T17:00:00-04:00'],
])('the trading date 2026-09-11 starts in %s at %s', (market, expectedTimestamp) => {
  expect(getTradingDayStart(market, '2026-09-11')).toBe(Date.parse(expectedTimestamp));
});
