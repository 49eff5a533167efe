import { expect, test } from 'vitest';
import { parseText } from '../../../test/importFixtures';

test.each([
  [
    'ratios',
    'symbol,date,pe,pb,published_yield_pct\n1234,2026-09-11,,1.5,3',
    { pe: null, pb: 1.5 },
  ],
  [
    'corporate_actions',
    'symbol,ex_date,cash_dividend,shares_before,shares_after\n0050,2027-06-18,0,1,4',
    { ex_date: '2027-06-18', cash_dividend: 0, shares_after: 4 },
  ],
  [
    'institutional_trades',
    'symbol,date,foreign_net_shares,trust_net_shares,dealer_net_shares\n1234,2026-09-11,-5,0,7',
    { foreign_net_shares: -5, trust_net_shares: 0, dealer_net_shares: 7 },
  ],
  ['margin_balances', 'symbol,date,margin_lots\n1234,2026-09-11,40', { margin_lots: 40 }],
  [
    'foreign_holdings',
    'symbol,date,foreign_holding_pct\n1234,2026-09-11,7',
    { foreign_holding_pct: 7 },
  ],
  ['monthly_revenue', 'symbol,month,revenue\n1234,2026-08,90', { month: '2026-08', revenue: 90 }],
  ['statements', 'symbol,year,quarter,eps\n1234,2026,2,-1', { quarter: 2, eps: -1, cash: null }],
  ['market_events', 'symbol,type,date\n1234,AGM,2027-06-01', { type: 'agm', date: '2027-06-01' }],
  ['market_closures', 'market,closed_on\nus,2027-07-05', { market: 'US', date: '2027-07-05' }],
  ['etf_facts', 'symbol,expense_ratio\n0050,0.43', { symbol: '0050', expense_ratio: 0.43 }],
  ['etf_navs', 'symbol,date,nav,price\n0050,2026-09-11,50,51', { nav: 50, price: 51 }],
  ['etf_holdings', 'etf_symbol,symbol,weight\n0050,2330.TW,57.5', { symbol: '2330', weight: 57.5 }],
  [
    'instruments',
    'symbol,name,kind,market,currency\n700.hk,騰訊,stock,HK,hkd',
    { symbol: '0700.HK', name: '騰訊', currency: 'HKD' },
  ],
  ['instruments', 'Symbol,Security Name\nABCD,Alpha Bond ETF', { kind: 'etf', market: 'US' }],
])('recognizes a table of %s by its header', (tableName, text, expectedRow) => {
  expect(parseText(text).records).toEqual({ [tableName]: [expect.objectContaining(expectedRow)] });
});

test('rejects a bar whose high is below its low', () => {
  expect(() => parseText('symbol,date,high,low,close\n1234,2026-09-11,9,11,10')).toThrow(
    'high must be at least low (11), received 9',
  );
});
