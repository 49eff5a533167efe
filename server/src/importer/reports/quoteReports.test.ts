import { expect, test } from 'vitest';
import { createJsonTable, parseReport, parseText } from '../../../test/importFixtures';

const TWSE_HEADER =
  '證券代號|證券名稱|成交股數|成交金額|開盤價|最高價|最低價|收盤價|漲跌(+/-)|漲跌價差';
const TWSE_ROW =
  '1234|甲公司|2,000|60,400|30.50|31.00|30.00|30.10|<p style= color:green>-</p>|0.20';
const TPEX_HEADER = '代號|名稱|收盤 |漲跌|開盤 |最高 |最低|均價|成交股數  | 成交金額(元)|發行股數 ';

const INDEX_TABLE = createJsonTable(
  '指數|收盤指數|漲跌(+/-)|漲跌點數',
  '水泥類指數|150.00|<p>+</p>|1.00',
  '發行量加權股價指數|20,100.10|<p>+</p>|100.20',
);
const TOTALS_TABLE = createJsonTable('成交統計|成交金額(元)', '1.一般股票|60,400');
const QUOTE_TABLE = createJsonTable(TWSE_HEADER, TWSE_ROW);

function formatCsvTable({ fields, data }) {
  const lines = [fields, ...data].map((cells) => cells.map((cell) => `"${cell}",`).join(''));
  return ['"115年09月11日 行情"', ...lines].join('\r\n');
}

test.each([
  [
    'JSON',
    JSON.stringify({ date: '20260911', tables: [INDEX_TABLE, TOTALS_TABLE, QUOTE_TABLE, {}] }),
  ],
  ['CSV', [INDEX_TABLE, TOTALS_TABLE, QUOTE_TABLE].map(formatCsvTable).join('\r\n')],
  [
    'older JSON',
    JSON.stringify({
      date: '20260911',
      fields1: INDEX_TABLE.fields,
      data1: INDEX_TABLE.data,
      fields9: QUOTE_TABLE.fields,
      data9: QUOTE_TABLE.data,
    }),
  ],
])('reads TAIEX and the quotes from the %s edition of MI_INDEX', (_, text) => {
  expect(parseText(text).records.daily_bars).toEqual([
    { symbol: '^TWII', date: '2026-09-11', close: 20100.1, reference_price: 19999.9 },
    {
      symbol: '1234',
      date: '2026-09-11',
      open: 30.5,
      high: 31,
      low: 30,
      close: 30.1,
      volume: 2000,
      trade_value: 60400,
      reference_price: 30.3,
    },
  ]);
});

test('a security without trades gets an instrument and no bar', () => {
  const records = parseReport(TPEX_HEADER, '5678|乙公司  |----|---|----|----|----|0|0|0|9,000');

  expect(records).toEqual({
    instruments: [
      {
        symbol: '5678',
        name: '乙公司',
        kind: 'stock',
        market: 'TPEX',
        currency: 'TWD',
        issued_shares: 9000,
      },
    ],
  });
});

test.each([
  ['TWSE', TWSE_HEADER, '1234|甲|1|30|30|30|30|30|<p>X</p>|0.00'],
  ['TPEx', TPEX_HEADER, '5678|乙|30|除息|30|30|30|30|1|30|9,000'],
])("%s's ex-date flag marks the bar", (_, header, row) => {
  const [bar] = parseReport(header, row).daily_bars;

  expect([bar.is_ex_date, bar.reference_price]).toEqual([true, undefined]);
});

test("keeps TPEx's limits for the next day", () => {
  const header = `${TPEX_HEADER}|次日漲停價 |次日跌停價`;

  expect(parseReport(header, '00999|丙|30|0|30|30|30|30|1|30|9,000|33|27')).toMatchObject({
    daily_bars: [{ next_upper_limit: 33, next_lower_limit: 27 }],
    etf_facts: [{ limit_pct: 10 }],
  });
});
