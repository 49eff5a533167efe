import { expect, test } from 'vitest';
import { calculateValues, createAction, createBar, createBars } from '../../../test/stockFixtures';
import { addToDate } from '../../dates/calendarDates';

const yearBars = createBars([...Array(364).fill(100), 132, 99]);

test.each([
  ['bias_20d_pct', [...Array(19).fill(99), 119], 19],
  ['bias_60d_pct', [...Array(59).fill(99), 159], 59],
])('%s is the distance of the close from its average', (key, closes, expectedBias) => {
  expect(calculateValues({ bars: createBars(closes) })[key]).toBe(expectedBias);
});

test('the oscillators include the last bar', () => {
  // RSV is 100. MACD is 10 × (2/13 − 2/27), of which the signal line takes a fifth.
  expect(calculateValues({ bars: createBars([...Array(26).fill(100), 110]) })).toMatchObject({
    stochastic_k: 66.67,
    stochastic_d: 55.56,
    rsi_14d: 100,
    macd_histogram: 0.6382,
  });
});

test('the one-month return starts from the close 20 sessions earlier', () => {
  const bars = createBars([50, 80, ...Array(19).fill(90), 100]);

  expect(calculateValues({ bars }).total_return_20d_pct).toBe(25);
});

test('bias is null with fewer bars than its period', () => {
  expect(calculateValues({ bars: createBars(Array(59).fill(100)) }).bias_60d_pct).toBeNull();
});

test('a split moves no technical indicator', () => {
  const values = calculateValues({
    bars: createBars([...Array(30).fill(400), 100]),
    actions: [createAction('2026-12-31', 0, 4)],
  });

  expect(values).toMatchObject({
    bias_20d_pct: 0,
    stochastic_k: 50,
    rsi_14d: 50,
    total_return_20d_pct: 0,
  });
});

test('the volume ratio compares the last session with the five before it', () => {
  const volumes = [9000, 500, 1000, 1000, 1000, 1500, 2500];
  const bars = createBars(Array(7).fill(100)).map((bar, index) => ({
    ...bar,
    volume: volumes[index],
  }));

  expect(calculateValues({ bars }).volume_ratio_5d).toBe(2.5);
});

test('five sessions give no volume ratio', () => {
  expect(calculateValues({ bars: createBars(Array(5).fill(100)) }).volume_ratio_5d).toBeNull();
});

test('the drawdown is measured from the highest price of the year', () => {
  expect(calculateValues({ bars: yearBars }).drawdown_52w_pct).toBe(-25);
});

test('volatility annualizes the deviation of log returns', () => {
  // ln(1.32), ln(0.75) and 363 zeros have a sample standard deviation of 0.020955.
  expect(calculateValues({ bars: yearBars }).volatility_1y_pct).toBe(33.27);
});

test.each([
  ['the same return every day', Array.from({ length: 366 }, (_, index) => 100 * 1.001 ** index)],
  ['a move before the year', [50, ...Array(366).fill(100)]],
])('%s gives a volatility of 0', (_description, closes) => {
  expect(calculateValues({ bars: createBars(closes) }).volatility_1y_pct).toBe(0);
});

test('one-year figures are null for a shorter history', () => {
  expect(calculateValues({ bars: yearBars.slice(1) })).toMatchObject({
    total_return_1y_pct: null,
    drawdown_52w_pct: null,
    volatility_1y_pct: null,
  });
});

test('bars from before a gap of three weeks go into no indicator', () => {
  const bars = [...yearBars.slice(0, -22), ...yearBars.slice(-1)];

  expect(calculateValues({ bars })).toMatchObject({
    bias_20d_pct: null,
    rsi_14d: null,
    volume_ratio_5d: null,
    drawdown_52w_pct: null,
  });
});

test('20 weekly bars give no 20-day average', () => {
  const bars = Array.from({ length: 20 }, (_, index) =>
    createBar(addToDate('2026-08-20', { days: 7 * index }), 100),
  );

  expect(calculateValues({ bars }).bias_20d_pct).toBeNull();
});
