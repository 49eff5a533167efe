import { expect, test } from 'vitest';
import { calculateValues, createAction, createBar, createBars } from '../../../test/stockFixtures';
import { addToDate } from '../../dates/calendarDates';

const yearBars = createBars([...Array(364).fill(100), 132, 99]);

test('bias is the distance of the close from its average', () => {
  expect(calculateValues({ bars: createBars([...Array(19).fill(99), 119]) }).bias_20d_pct).toBe(19);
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
  const bars = [
    ...createBars(Array(6).fill(100)).slice(0, 5),
    createBar('2026-12-31', 100, { volume: 2500 }),
  ];

  expect(calculateValues({ bars }).volume_ratio_5d).toBe(2.5);
});

test('the drawdown is measured from the highest price of the year', () => {
  expect(calculateValues({ bars: yearBars }).drawdown_52w_pct).toBe(-25);
});

test('volatility annualizes the deviation of log returns', () => {
  // ln(1.32), ln(0.75) and 363 zeros have a sample standard deviation of 0.020955.
  expect(calculateValues({ bars: yearBars }).volatility_1y_pct).toBe(33.27);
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
