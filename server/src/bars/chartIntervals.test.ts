import { addToDate } from '@hongpan/core/dates/calendarDates';
import { expect, test } from 'vitest';
import { createDailySeries, createIntradaySeries } from './chartIntervals';

function createBar(date, close, overrides = {}) {
  return { date, open: close, high: close, low: close, close, volume: 10, ...overrides };
}

function createMinuteBar(ts, close = 100) {
  return createBar(ts.slice(0, 10), close, { ts });
}

test.each([
  ['TWSE', 1, 1],
  ['SSE', 1, 1],
  ['US', 1, 2],
  ['CRYPTO', 1, 5],
  ['TWSE', 5, 5],
  ['FX', 5, 30],
])('gives %s over %i days an interval of %i minutes', (market, dayCount, expectedMinutes) => {
  const bars = Array.from({ length: dayCount }, (_, index) =>
    createMinuteBar(`2026-09-${14 + index}T02:00:00.000Z`),
  );

  expect(createIntradaySeries(bars, market).interval_minutes).toBe(expectedMinutes);
});

test('widens the interval when ticks outside the session make more than 300 bars', () => {
  const bars = Array.from({ length: 400 }, (_, minute) =>
    createMinuteBar(new Date(Date.UTC(2026, 8, 11, 1, minute)).toISOString()),
  );

  expect(createIntradaySeries(bars, 'TWSE').bars).toHaveLength(200);
});

test('times a merged intraday bar at the start of its interval', () => {
  const bars = [
    createMinuteBar('2026-09-11T02:01:00.000Z', 12),
    createMinuteBar('2026-09-11T02:04:00.000Z', 11),
  ];

  expect(createIntradaySeries(bars, 'CRYPTO').bars).toEqual([
    { ts: '2026-09-11T02:00:00.000Z', open: 12, high: 12, low: 11, close: 11, volume: 20 },
  ]);
});

test('merges 5Y into weeks, each timed at its last close', () => {
  const bars = [
    createBar('2026-09-07', 10),
    createBar('2026-09-11', 14),
    createBar('2026-09-14', 13),
  ];

  expect(createDailySeries(bars, 'TWSE', '5Y').bars).toMatchObject([
    { ts: '2026-09-11T05:30:00.000Z', open: 10, high: 14, low: 10, close: 14, volume: 20 },
    { ts: '2026-09-14T05:30:00.000Z', close: 13 },
  ]);
});

test('merges a year without closed days into bars of two days', () => {
  const bars = Array.from({ length: 365 }, (_, days) =>
    createBar(addToDate('2026-01-01', { days }), 1),
  );

  expect(createDailySeries(bars, 'CRYPTO', '1Y').bars).toHaveLength(183);
});

test('keeps an unknown volume null in a merged bar', () => {
  const bars = ['2026-09-07', '2026-09-08'].map((date) => createBar(date, 32, { volume: null }));

  expect(createDailySeries(bars, 'FX', '5Y').bars).toMatchObject([{ volume: null }]);
});
