import { sumValues } from '@hongpan/core/numbers/sumValues';
import { expect, test } from 'vitest';
import { listTopHoldings } from './etfRecords';
import { TAIWAN_ETFS } from './instruments/sampleInstruments';

test('the top holdings of every ETF weigh more than 0% and at most 100%', () => {
  const totals = TAIWAN_ETFS.map((etf) =>
    sumValues(listTopHoldings(etf).map(({ weight }) => weight)),
  );

  expect(totals.filter((total) => !(total > 0 && total <= 100))).toEqual([]);
});

test('TSMC is the largest holding of 0050', () => {
  const holdings = listTopHoldings(TAIWAN_ETFS.find(({ symbol }) => symbol === '0050'));

  expect(holdings[0]).toMatchObject({ etf_symbol: '0050', symbol: '2330' });
});
