import { describe, expect, test } from 'vitest';
import { TradingCalendar } from './tradingCalendar';

const calendar = new TradingCalendar([
  { market: 'TWSE', date: '2026-09-25' },
  { market: 'TWSE', date: '2026-09-28' },
]);

describe('getMarketState', () => {
  test.each([
    ['TWSE', '2026-09-11T08:59:59+08:00', 'pre_open'],
    ['TWSE', '2026-09-11T09:00:00+08:00', 'open'],
    ['TWSE', '2026-09-11T13:30:00+08:00', 'open'],
    ['TWSE', '2026-09-11T13:30:01+08:00', 'closed'],
    ['TWSE', '2026-09-12T10:00:00+08:00', 'holiday'],
    ['TWSE', '2026-09-25T10:00:00+08:00', 'holiday'],
    ['TPEX', '2026-09-25T10:00:00+08:00', 'holiday'],
    ['HK', '2026-09-25T10:00:00+08:00', 'open'],
    ['HK', '2026-09-11T12:00:00+08:00', 'open'],
    ['HK', '2026-09-11T12:30:00+08:00', 'break'],
    ['HK', '2026-09-11T13:00:00+08:00', 'open'],
    ['JP', '2026-09-11T15:20:00+09:00', 'open'],
    ['US', '2026-07-01T13:30:00Z', 'open'],
    ['US', '2026-12-01T13:30:00Z', 'pre_open'],
    ['FX', '2026-09-11T17:00:00-04:00', 'holiday'],
    ['FX', '2026-09-13T17:00:00-04:00', 'open'],
    ['CRYPTO', '2026-09-12T23:59:59Z', 'open'],
  ])('%s at %s is %s', (market, timestamp, expectedState) => {
    expect(calendar.getMarketState(market, Date.parse(timestamp))).toBe(expectedState);
  });
});

test('getPreviousTradingDate skips weekends and closures', () => {
  expect(calendar.getPreviousTradingDate('TWSE', '2026-09-29')).toBe('2026-09-24');
});

test('getNextTradingDate skips weekends and closures', () => {
  expect(calendar.getNextTradingDate('TWSE', '2026-09-24')).toBe('2026-09-29');
});

test.each([
  ['2026-09-11T08:00:00+08:00', '2026-09-10'],
  ['2026-09-11T09:00:00+08:00', '2026-09-11'],
  ['2026-09-12T10:00:00+08:00', '2026-09-11'],
])('the latest trading date at %s is %s', (timestamp, expectedDate) => {
  expect(calendar.getLatestTradingDate('TWSE', Date.parse(timestamp))).toBe(expectedDate);
});

test.each([
  ['2026-09-11T13:30:00+08:00', '2026-09-10'],
  ['2026-09-11T13:30:01+08:00', '2026-09-11'],
])('the latest close at %s is that of %s', (timestamp, expectedDate) => {
  expect(calendar.getLatestCloseDate('TWSE', Date.parse(timestamp))).toBe(expectedDate);
});

test.each([
  ['2026-09-23', '2026-09-24', true],
  ['2026-09-24', '2026-09-29', true],
  ['2026-09-22', '2026-09-24', false],
])('%s and %s are consecutive sessions: %s', (earlierDate, laterDate, expected) => {
  expect(calendar.areConsecutiveSessions('TWSE', earlierDate, laterDate)).toBe(expected);
});
