import { expect, test } from 'vitest';
import { createJsonReport, parseReport, parseText } from '../../../test/importFixtures';

const RESULT_HEADER =
  '資料日期|股票代號|除權息前收盤價|除權息參考價|權值+息值|權/息|漲停價格|跌停價格|開盤競價基準|減除股利參考價';
const NOTICE_HEADER =
  'Date|Code|Exdividend|StockDividendRatio|SubscriptionRatio|SubscriptionPricePerShare|CashDividend';
const RESUMPTION_HEADER =
  '恢復買賣日期|股票代號|停止買賣前收盤價格|恢復買賣參考價|漲停價格|跌停價格|開盤競價基準';

test('a cash dividend result without limits has its amount and null limits', () => {
  const records = parseReport(
    RESULT_HEADER,
    '115年07月01日|00999|20|19.5|0.5|息|9,999.95|0.01|19.5|19.5',
  );

  expect(records.corporate_actions).toMatchObject([
    { ex_date: '2026-07-01', cash_dividend: 0.5, upper_limit: null, lower_limit: null },
  ]);
});

test.each([
  ['a combined result', RESULT_HEADER, '115/07/01|1234|22|20|2|權息|22|18|20|20'],
  [
    'a reduction that refunds cash',
    `${RESUMPTION_HEADER}|減資原因`,
    '115/07/01|1234|22|20|22|18|20|退還股款',
  ],
])('%s has prices and no terms', (_, header, row) => {
  expect(parseReport(header, row).corporate_actions).toEqual([
    {
      symbol: '1234',
      ex_date: '2026-07-01',
      previous_close: 22,
      reference_price: 20,
      upper_limit: 22,
      lower_limit: 18,
    },
  ]);
});

test.each([
  ['a stock dividend', 1.05, RESULT_HEADER, '115/07/01|1234|40|38.09|1.9|權|41.85|34.3|38.1|38.09'],
  ['a subscription', 1, RESULT_HEADER, '115/07/01|1234|40|39|1|權|44|35.1|40|40'],
  [
    'a reduction for losses',
    0.6,
    `${RESUMPTION_HEADER}|減資原因`,
    '115/07/01|1234|10|16.66|18.3|15|16.65|彌補虧損',
  ],
])('the prices of %s imply the ratio %d', (_, expectedRatio, header, row) => {
  const { inferredRecords } = parseText(createJsonReport(header, row));

  expect(inferredRecords.corporate_actions).toMatchObject([
    { shares_before: 1, shares_after: expectedRatio },
  ]);
});

test.each([
  ['188.65|47.16', 1, 4],
  ['3.01|18.05', 6, 1],
])('a split with the prices %s is %d into %d', (prices, shares_before, shares_after) => {
  const records = parseReport(
    `${RESUMPTION_HEADER}|分割(反分割)`,
    `115/07/01|00999|${prices}|--|--|20|`,
  );

  expect(records.corporate_actions).toMatchObject([{ shares_before, shares_after }]);
});

test.each([
  ['an unannounced dividend', '息||||', { cash_dividend: null, shares_after: 1 }],
  ['cash and stock', '權息|0.08|||0.4', { cash_dividend: 0.4, shares_after: 1.08 }],
  [
    'an unpriced subscription',
    '權||0.1|尚未公告|0',
    { subscription_ratio: 0.1, subscription_price: null },
  ],
])('reads a notice of %s', (_, cells, expectedTerms) => {
  const records = parseReport(NOTICE_HEADER, `1160201|1234|${cells}`);

  expect(records.corporate_actions).toMatchObject([{ ex_date: '2027-02-01', ...expectedTerms }]);
});

test.each([
  ['00999', '21.45|17.55', [{ symbol: '00999', limit_pct: 10 }]],
  ['00999L', '23.4|15.6', [{ symbol: '00999L', limit_pct: 20 }]],
  ['00999B', '9,999.95|0.01', undefined],
  ['1234', '21.45|17.55', undefined],
])('a result of %s with the limits %s gives the fund facts %j', (symbol, limits, expectedFacts) => {
  const records = parseReport(
    RESULT_HEADER,
    `115/07/01|${symbol}|20|19.5|0.5|息|${limits}|19.5|19.5`,
  );

  expect(records.etf_facts).toEqual(expectedFacts);
});

test("a result marks its month of the market's ex-dates as reported", () => {
  const records = parseReport(RESULT_HEADER, '115/07/01|1234|22|20|2|息|22|18|20|20');

  expect(records.reported_periods).toEqual([
    { market: 'TWSE', topic: 'ex_dates', period: '2026-07' },
  ]);
});
