import { describe, expect, test } from 'vitest';
import { applyLiveQuote, createPriceSeries, fillEmptySlots } from './priceSeries';

const createTimestamp = (localTime) => `2026-09-11T${localTime}:00+08:00`;

function createMinuteSeries(closesByTime, market = 'TWSE') {
  const items = Object.entries(closesByTime).map(([localTime, close]) => ({
    t: createTimestamp(localTime),
    c: close,
    v: 1000,
  }));
  return createPriceSeries({ items, reference_price: 100, interval_minutes: 1 }, market, '1D');
}

const createQuote = (localTime, last) => ({
  last,
  ts: createTimestamp(localTime),
  trading_date: '2026-09-11',
});

describe('createPriceSeries', () => {
  test('the 1D axis spans the whole trading session', () => {
    const series = createMinuteSeries({ '09:00': 100, '09:01': 101 });

    expect(series.lastSlot).toBe(270);
  });

  test('a lunch break takes no width', () => {
    const series = createMinuteSeries({ '11:59': 100, '13:00': 101 }, 'HK');

    expect(series.points.map((point) => point.slot)).toEqual([149, 150]);
  });

  test('bars that are all outside the session are spaced evenly', () => {
    const series = createMinuteSeries({ '20:00': 100, '20:07': 101 });

    expect(series.points.map((point) => point.slot)).toEqual([0, 1]);
  });
});

describe('applyLiveQuote', () => {
  test('a tick in the last minute replaces its price', () => {
    const series = createMinuteSeries({ '09:00': 100, '09:01': 101 });

    const { points } = applyLiveQuote(series, 'TWSE', createQuote('09:01', 102));

    expect(points.map((point) => point.price)).toEqual([100, 102]);
  });

  test('a tick in a new minute adds a point', () => {
    const series = createMinuteSeries({ '09:00': 100 });

    const { points } = applyLiveQuote(series, 'TWSE', createQuote('09:01', 102));

    expect(points.map((point) => point.price)).toEqual([100, 102]);
  });

  test('a quote from another trading day changes nothing', () => {
    const series = createMinuteSeries({ '09:00': 100 });
    const quote = { last: 102, ts: '2026-09-14T09:05:00+08:00', trading_date: '2026-09-14' };

    expect(applyLiveQuote(series, 'TWSE', quote)).toBe(series);
  });
});

test('fillEmptySlots repeats the previous bar over minutes without trades', () => {
  const { points } = createMinuteSeries({ '09:00': 50, '09:02': 52 });

  expect(fillEmptySlots(points).map((point) => point.price)).toEqual([50, 50, 52]);
});
