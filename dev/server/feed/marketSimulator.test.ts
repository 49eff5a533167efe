import { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { expect, test } from 'vitest';
import { MarketSimulator } from './marketSimulator';

/** A Thursday. New York is closed, and Tokyo is on its lunch break. */
const START_TIME = Date.parse('2026-09-10T11:15:00+08:00');
const NEXT_DAY_TIME = Date.parse('2026-09-11T11:15:00+08:00');

const TSMC_QUOTE = {
  symbol: '2330',
  last: 2400,
  reference_price: 2400,
  volume: 5_000_000,
  trading_date: '2026-09-10',
  ts: '2026-09-10T03:15:00.000Z',
};

function createSimulator(quoteOverrides = {}, action = undefined) {
  const quote = { ...TSMC_QUOTE, ...quoteOverrides };
  return new MarketSimulator({
    calendar: new TradingCalendar([]),
    findQuote: (symbol) => (symbol === quote.symbol ? quote : undefined),
    findAction: () => action,
  });
}

function runSimulator(simulator, secondCount = 100) {
  const times = Array.from({ length: secondCount }, (_, index) => START_TIME + index * 1000);
  return times.flatMap((time) => simulator.generateTicks(time));
}

test('generates the same ticks on every run', () => {
  expect(runSimulator(createSimulator())).toEqual(runSimulator(createSimulator()));
});

test('changes a popular price at least every other second on average', () => {
  const ticks = runSimulator(createSimulator());

  const changes = ticks.slice(1).filter((tick, index) => tick.last !== ticks[index].last);
  expect(changes.length).toBeGreaterThanOrEqual(50);
});

test('trades on valid ticks', () => {
  const ticks = runSimulator(createSimulator());

  expect(new Set(ticks.map(({ last }) => last % 5))).toEqual(new Set([0]));
});

test('stays within the upper limit', () => {
  const ticks = runSimulator(createSimulator({ last: 2640 }));

  expect(Math.max(...ticks.map(({ last }) => last))).toBeLessThanOrEqual(2640);
});

test('continues from the stored volume', () => {
  const volumes = runSimulator(createSimulator()).map(({ volume }) => volume);

  const decreases = volumes.filter((volume, index) => volume < (volumes[index - 1] ?? 5_000_000));
  expect(decreases).toEqual([]);
});

test('stamps the ticks of a closed market with its closing time', () => {
  const quote = { symbol: 'INTC', trading_date: '2026-09-09', ts: '2026-09-09T19:59:00.000Z' };

  const ticks = runSimulator(createSimulator(quote));

  expect(new Set(ticks.map(({ ts }) => ts))).toEqual(new Set(['2026-09-09T20:00:00.000Z']));
});

test('stamps the ticks of a lunch break with its start', () => {
  const ticks = runSimulator(createSimulator({ symbol: '^N225', ts: '2026-09-10T02:29:00.000Z' }));

  expect(new Set(ticks.map(({ ts }) => ts))).toEqual(new Set(['2026-09-10T02:30:00.000Z']));
});

test('fills a new session from its open', () => {
  const ticks = createSimulator().generateTicks(NEXT_DAY_TIME);

  expect([ticks[0].ts, ticks.at(-1).ts]).toEqual([
    '2026-09-11T01:01:00.000Z',
    '2026-09-11T03:15:00.000Z',
  ]);
});

test('restarts the volume in a new session', () => {
  const [firstTick] = createSimulator().generateTicks(NEXT_DAY_TIME);

  expect(firstTick.volume).toBeLessThan(1_000_000);
});

test('takes a new session’s reference price from the last tick', () => {
  const simulator = createSimulator();
  simulator.jumpToPrice('2330', 2500, START_TIME);

  const [firstTick] = simulator.generateTicks(NEXT_DAY_TIME);

  expect(firstTick.reference_price).toBe(2500);
});

test('lowers the reference price on an ex-date', () => {
  const simulator = createSimulator({}, { cash_dividend: 20, shares_before: 1, shares_after: 1 });

  const [firstTick] = simulator.generateTicks(NEXT_DAY_TIME);

  expect(firstTick.reference_price).toBe(2380);
});

test('stays near a set price until the close', () => {
  const simulator = createSimulator();
  simulator.jumpToPrice('2330', 2550, START_TIME);

  const ticks = simulator.generateTicks(Date.parse('2026-09-10T13:30:00+08:00'));

  expect(Math.abs(ticks.at(-1).last - 2550)).toBeLessThan(40);
});
