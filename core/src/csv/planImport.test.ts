import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createInstrument,
  createPurchase,
  createSale,
  createSplit,
  TODAY,
} from '../../test/portfolioFixtures';
import { createGroups, FREE_CONTEXT, getSymbolsByGroup } from '../../test/watchlistFixtures';
import { applyMutations } from '../watchlists/applyMutation';
import { listHoldings } from '../watchlists/watchlistQueries';
import { countRows, listLookupSymbols, planImport } from './planImport';
import { readImportText } from './readImportText';
import { writeWatchlistCsv } from './writeWatchlistCsv';

const HEADER = 'Symbol,Side,Date,Shares,Price';
const PURCHASE_LINE = '2330,Buy,2025-01-02,1000,1065';
const LOOKUP = {
  instruments: [
    ...['2330', '0050', '00878', '6208'].map((symbol) => createInstrument(symbol)),
    createInstrument('006208', { name: '富邦台50' }),
    createInstrument('^TWII', { kind: 'index' }),
  ],
  histories: [{ symbol: '0050', actions: [createSplit('2025-06-18', 1, 4)] }],
};

function readRows(lines) {
  return readImportText(lines.join('\n'), { today: TODAY, quantityUnit: 'shares' }).rows;
}

/** Returns the plan for `lines`, and the groups after its mutations. */
function importLines(lines, groups = []) {
  const context = { ...FREE_CONTEXT, defaultGroupName: 'Main', today: TODAY, createId: randomUUID };
  const plan = planImport(readRows(lines), LOOKUP, groups, context);
  return { ...plan, groups: applyMutations(groups, plan.mutations, context).groups };
}

describe('duplicates', () => {
  test('importing a file twice adds nothing', () => {
    const lines = [HEADER, PURCHASE_LINE, PURCHASE_LINE, '2330,Sell,2025-03-03,500,1100', '0050'];
    const { groups } = importLines(lines);

    expect(importLines(lines, groups).mutations).toEqual([]);
  });

  test.each([
    ['date', ['Symbol,Date,Shares,Price', '2330,,1000,500', '2330,2025-01-02,1000,500']],
    ['group', ['Group,Symbol,Shares,Price', ',2330,1000,500', 'Tech,2330,1000,500']],
  ])('a second import adds nothing when one of two equal rows has no %s', (_field, lines) => {
    const { groups } = importLines(lines, createGroups({ name: 'Tech', symbols: [] }));

    expect(importLines(lines, groups).mutations).toEqual([]);
  });

  test('a symbol that its group already has is a duplicate', () => {
    expect(countRows(importLines(['2330', '2330']).rows)).toEqual({
      new: 1,
      duplicate: 1,
      invalid: 0,
      rejected: 0,
    });
  });

  test('a duplicate has no warnings', () => {
    const lines = ['Symbol,Shares,Price', '6208,1000,50'];
    const { groups } = importLines(lines);

    expect(importLines(lines, groups).rows).toMatchObject([{ status: 'duplicate', warnings: [] }]);
  });

  test('three identical purchases in one file are three rows', () => {
    const { groups } = importLines([HEADER, PURCHASE_LINE, PURCHASE_LINE, PURCHASE_LINE]);

    expect(listHoldings(groups)).toHaveLength(3);
  });

  test('a saved purchase makes only one identical row a duplicate', () => {
    const { groups } = importLines([HEADER, PURCHASE_LINE]);

    const { rows } = importLines([HEADER, PURCHASE_LINE, PURCHASE_LINE], groups);

    expect(rows.map((row) => row.status)).toEqual(['duplicate', 'new']);
  });

  test('a purchase without a date or a group matches a saved one in any group', () => {
    const groups = createGroups({ name: 'Tech', symbols: ['2330'], holdingCount: 1 });

    expect(importLines(['Symbol,Shares,Price', '2330,1000,500'], groups).mutations).toEqual([]);
  });
});

describe('symbols', () => {
  test('instruments are looked up for every code, and actions only for those that are sold', () => {
    const rows = readRows([HEADER, 'INTC,Buy,2025-01-02,10,20', '50,Sell,2025-07-01,500,48']);

    expect(listLookupSymbols(rows)).toEqual({
      symbols: ['INTC', '50', '0050'],
      soldSymbols: ['50', '0050'],
    });
  });

  test('an index can be watched', () => {
    expect(getSymbolsByGroup(importLines(['^TWII']).groups)).toEqual({ Main: ['^TWII'] });
  });

  test('a list of codes fills the default group, with the zeros that a spreadsheet dropped', () => {
    const { groups } = importLines(['2330 50 878']);

    expect(getSymbolsByGroup(groups)).toEqual({ Main: ['2330', '0050', '00878'] });
  });

  test.each([
    ['6208,富邦台50', { instrument: { symbol: '006208' }, warnings: [] }],
    ['6208,', { instrument: { symbol: '6208' }, warnings: ['ambiguous_symbol'] }],
  ])('the name in "%s" decides between a stock and an ETF', (line, expectedRow) => {
    expect(importLines(['Symbol,Name', line]).rows).toMatchObject([expectedRow]);
  });
});

describe('problems', () => {
  test('are listed first, and do not stop the other rows', () => {
    const { rows } = importLines([HEADER, PURCHASE_LINE, '9999', '^TWII,Buy,2025-01-02,1,23000']);

    expect(rows).toMatchObject([
      { rowNumber: 3, problem: { reason: 'unknown_symbol' } },
      { rowNumber: 4, problem: { reason: 'not_tradable' } },
      { rowNumber: 2, status: 'new' },
    ]);
  });

  test('include a row that cannot be read', () => {
    const { rows } = importLines([HEADER, '2330,Buy,2025-01-02,1000,free']);

    expect(rows).toMatchObject([{ status: 'invalid', problem: { reason: 'invalid_price' } }]);
  });

  test('include a warning for a purchase without a date', () => {
    const { rows } = importLines([HEADER, PURCHASE_LINE, '2330,Buy,,1000,900']);

    expect(rows[0]).toMatchObject({ rowNumber: 3, status: 'new', warnings: ['no_date'] });
  });

  test('include the row that exceeds the holding limit', () => {
    const { rows } = importLines([HEADER, ...Array(6).fill(PURCHASE_LINE)]);

    expect(rows[0]).toMatchObject({ rowNumber: 7, status: 'rejected', reason: 'holding_limit' });
  });

  test.each([
    [4000, []],
    [4001, ['oversold']],
  ])('of selling %d shares after 1,000 split into 4,000 are %j', (shares, expectedWarnings) => {
    const lines = [HEADER, `0050,Sell,2025-07-01,${shares},48`, '0050,Buy,2025-01-02,1000,194.05'];

    expect(importLines(lines).rows[0].warnings).toEqual(expectedWarnings);
  });
});

describe('an export', () => {
  const groups = createGroups({ name: '=SUM(A1)', symbols: ['0050', '2330'] });
  groups[0].items[0].holdings = [createPurchase('2025-01-02', 1000, 194.05)];
  groups[0].items[0].sales = [createSale('2025-07-01', 500, 48.3)];
  const getName = (symbol) => ({ '0050': '元大台灣50', 2330: '台積電' })[symbol];

  test('has a byte order mark, keeps leading zeros and holds no formula of the user', () => {
    expect(writeWatchlistCsv(groups, 'en', getName).split('\r\n')).toEqual([
      '\uFEFFGroup,Symbol,Name,Side,Date,Shares,Price',
      `'=SUM(A1),"=""0050""",元大台灣50,Buy,2025-01-02,1000,194.05`,
      `'=SUM(A1),"=""0050""",元大台灣50,Sell,2025-07-01,500,48.3`,
      `'=SUM(A1),2330,台積電,,,,`,
    ]);
  });

  test("has a symbol's only trade", () => {
    const text = writeWatchlistCsv(
      createGroups({ name: 'Tech', symbols: ['2330'], holdingCount: 1 }),
      'en',
      getName,
    );

    expect(text.split('\r\n')[1]).toBe('Tech,2330,台積電,Buy,2024-08-15,1000,500');
  });

  test.each(['en', 'zh-TW'])(
    'in %s is the same after an import into an empty account',
    (language) => {
      const text = writeWatchlistCsv(groups, language, getName);

      expect(writeWatchlistCsv(importLines([text]).groups, language, getName)).toBe(text);
    },
  );
});
