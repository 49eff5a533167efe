import { expect, test } from 'vitest';
import { parseReport } from '../../../test/importFixtures';

const KEY = { symbol: '1234', date: '2026-09-11' };

test.each([
  [
    'TWSE',
    '證券代號|外陸資買賣超股數(不含外資自營商)|外資自營商買賣超股數|投信買賣超股數|自營商買賣超股數',
    '1234|-1,000|200|30|9',
  ],
  ['TPEx', `代號${'|買賣超股數'.repeat(7)}`, '1234|-1,000|200|-800|30|4|5|9'],
])("%s's foreign net purchases include foreign dealers", (_, header, row) => {
  expect(parseReport(header, row).institutional_trades).toEqual([
    { ...KEY, foreign_net_shares: -800, trust_net_shares: 30, dealer_net_shares: 9 },
  ]);
});

test.each([
  ['TWSE', '代號|今日餘額|次一營業日限額|今日餘額|次一營業日限額'],
  ['TPEx', '代號|資餘額|資限額|券餘額|券限額'],
])("reads %s's margin and short balances", (_, header) => {
  expect(parseReport(header, '1234|500|9,000|20|8,000').margin_balances).toEqual([
    { ...KEY, margin_lots: 500, margin_limit_lots: 9000, short_lots: 20 },
  ]);
});

test.each([
  ['TWSE', '證券代號|全體外資及陸資持股比率', '1234|12.5'],
  ['TPEx', '代號|僑外資及陸資持股比率(E=C/A)', '1234|12.5%'],
])("reads %s's foreign holdings", (_, header, row) => {
  expect(parseReport(header, row).foreign_holdings).toEqual([
    { ...KEY, foreign_holding_pct: 12.5 },
  ]);
});

test("a report marks its day of the market's institutional trades as reported", () => {
  const records = parseReport(`代號${'|買賣超股數'.repeat(7)}`, '1234|1|0|1|0|0|0|0');

  expect(records.reported_periods).toEqual([
    { market: 'TPEX', topic: 'institutional_trades', period: '2026-09-11' },
  ]);
});
