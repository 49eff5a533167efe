import { expect, test } from 'vitest';
import { createChartCandles } from '../../test/candleFixtures';

test('the moving averages span 5, 20 and 60 candles', () => {
  const closes = Array.from({ length: 60 }, (_, index) => index + 1);

  expect(createChartCandles(closes).at(-1)).toMatchObject({ ma5: 58, ma20: 50.5, ma60: 30.5 });
});
