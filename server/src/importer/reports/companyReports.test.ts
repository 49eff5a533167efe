import { expect, test } from 'vitest';
import { parseReport } from '../../../test/importFixtures';

test.each([
  ['TWSE', '公司代號|公司名稱|公司簡稱|產業別|上市日期|英文簡稱|已發行普通股數或TDR原股發行股數'],
  [
    'TPEX',
    'SecuritiesCompanyCode|CompanyName|CompanyAbbreviation|SecuritiesIndustryCode|DateOfListing|Symbol|IssueShares',
  ],
])('reads a %s company profile', (market, header) => {
  const records = parseReport(header, '1234|甲股份有限公司|甲|01|19990208|ALPHA\u3000|5000');

  expect(records.instruments).toEqual([
    {
      symbol: '1234',
      name: '甲',
      name_en: 'ALPHA',
      full_name: '甲股份有限公司',
      kind: 'stock',
      market,
      currency: 'TWD',
      sector: '01',
      listed_on: '1999-02-08',
      issued_shares: 5000,
    },
  ]);
});

test.each([
  ['證券代號|殖利率(%)|本益比|股價淨值比', '-'],
  ['Code|DividendYield|PEratio|PBratio', ''],
  ['SecuritiesCompanyCode|YieldRatio|PriceEarningRatio|PriceBookRatio', 'N/A'],
])('reads ratios without a PE under %s', (header, missingPe) => {
  expect(parseReport(header, `1234|0.00|${missingPe}|0.8`).ratios).toEqual([
    { symbol: '1234', date: '2026-09-11', pe: null, pb: 0.8, published_yield_pct: 0 },
  ]);
});

test('a revenue report also gives the two months that it compares with', () => {
  const header =
    '資料年月|公司代號|營業收入-當月營收|營業收入-上月營收|營業收入-去年當月營收|累計營業收入-當月累計營收|累計營業收入-去年累計營收';

  expect(parseReport(header, '11501|1234|300|200|100|300|100').monthly_revenue).toEqual([
    { symbol: '1234', month: '2026-01', revenue: 300, revenue_ytd: 300 },
    { symbol: '1234', month: '2025-12', revenue: 200 },
    { symbol: '1234', month: '2025-01', revenue: 100, revenue_ytd: 100 },
  ]);
});

test.each([
  ['80.00', 80],
  ['', 100],
])(
  'with a parent share of "%s" and a total of 100, net income is %d',
  (parentCell, expectedIncome) => {
    const header =
      '年度|季別|公司代號|本期淨利（淨損）|淨利（淨損）歸屬於母公司業主|基本每股盈餘（元）';

    expect(parseReport(header, `115|2|1234|100.00|${parentCell}|0.38`).statements).toMatchObject([
      { year: 2026, quarter: 2, net_income: expectedIncome, eps: 0.38 },
    ]);
  },
);

test("a balance sheet's equity is the parent's share", () => {
  const header =
    '年度|季別|公司代號|資產總計|負債總計|歸屬於母公司業主之權益合計|權益總計|每股參考淨值';

  expect(parseReport(header, '115|2|1234|900|400|450|500|30.5').statements).toMatchObject([
    { total_assets: 900, total_liabilities: 400, equity: 450, book_value_per_share: 30.5 },
  ]);
});
