import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import { expect, test } from 'vitest';
import { generateSampleTables } from '../test/sampleTables';

// A Monday, so the days before it include a weekend.
const TIMESTAMP = '2026-09-14T03:15:00.000Z';

const { all, bySymbol } = generateSampleTables(TIMESTAMP);
const titles = all.news_items.map((item) => item.title);
const dates = all.news_items.map((item) => getTradingDate('TWSE', Date.parse(item.published_at)));

test.each(['2026-09-11', '2026-09-12', '2026-09-13'])('%s has more than 2,000 items', (date) => {
  expect(dates.filter((itemDate) => itemDate === date).length).toBeGreaterThan(2_000);
});

test('no item is dated after the clock', () => {
  expect(all.news_items.filter((item) => item.published_at > TIMESTAMP)).toEqual([]);
});

test('no headline repeats', () => {
  expect(new Set(titles).size).toBe(titles.length);
});

test('no headline has a missing figure', () => {
  expect(titles.filter((title) => /undefined|null|NaN|Infinity/.test(title))).toEqual([]);
});

test('a reported close is that of the daily bar', () => {
  const symbolsById = new Map(all.news_symbols.map((tag) => [tag.news_id, tag.symbol]));

  const differences = all.news_items.flatMap(({ id, title }) => {
    const [, day, close] = / 9\/(\d\d) 收在 ([\d,.]+)/.exec(title) ?? [];
    const bar =
      day && bySymbol.daily_bars[symbolsById.get(id)].findLast(({ date }) => date.endsWith(day));
    return bar ? Number(close.replaceAll(',', '')) - bar.close : [];
  });

  expect(new Set(differences)).toEqual(new Set([0]));
});
