import { expect, test } from 'vitest';
import { createChartCandles } from '../../test/candleFixtures';
import { addIndicators } from './candleIndicators';

/** Returns the 5-candle averages of closes that rise from 10 by 10 on each of `days` in 2026. */
function listAverages(period, days) {
  const candles = days.map((day, index) => ({ date: `2026-${day}`, close: 10 * (index + 1) }));
  return addIndicators(candles, period).map((candle) => candle.ma5);
}

test('the moving averages span 5, 20 and 60 candles', () => {
  const closes = Array.from({ length: 60 }, (_, index) => index + 1);

  expect(createChartCandles(closes).at(-1)).toMatchObject({ ma5: 58, ma20: 50.5, ma60: 30.5 });
});

test.each([
  ['day', ['02-09', '02-10', '02-11', '02-23', '02-24']],
  ['week', ['01-30', '02-06', '02-11', '02-26', '03-06']],
  ['month', ['01-30', '02-26', '03-31', '04-30', '05-29']],
])('an average of %s candles spans the Lunar New Year closure', (period, days) => {
  expect(listAverages(period, days)).toEqual([null, null, null, null, 30]);
});

test.each([
  ['day', ['05-25', '05-26', '05-27', '05-28', '05-29', '07-31']],
  ['week', ['04-30', '05-08', '05-15', '05-22', '05-29', '07-31']],
  ['month', ['01-30', '02-26', '03-31', '04-30', '05-29', '07-31']],
])('an average of %s candles restarts after two months without prices', (period, days) => {
  expect(listAverages(period, days)).toEqual([null, null, null, null, 30, null]);
});

test("a daily average restarts after a gap of 15 days, as the screener's does", () => {
  const days = ['07-01', '07-16', '07-17', '07-20', '07-21', '07-22'];

  expect(listAverages('day', days)).toEqual([null, null, null, null, null, 40]);
});
