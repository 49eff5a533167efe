import { describe, expect, test } from 'vitest';
import { readImportText } from './readImportText';

const OPTIONS = { today: '2026-12-31', quantityUnit: 'shares' };
const HEADER = 'Symbol,Side,Date,Shares,Price';

function readLines(...lines) {
  return readImportText(lines.join('\r\n'), OPTIONS);
}

describe('tables', () => {
  test.each([
    ['English titles', [HEADER, '2330,Buy,2025-01-02,2000,1065.5']],
    [
      'Chinese titles and an ROC date',
      ['股票代號,買賣別,成交日期,成交股數,成交價', '2330,現買,114/01/02,2000,1065.5'],
    ],
    ['numbers with exponents', [HEADER, '2330,Buy,2025-01-02,2E+03,1.0655E+03']],
    ['a column of lots', ['代號,日期,張數,價格（元）', '2330,1140102,2,1065.5']],
    ['a unit in the cell', ['代號,日期,數量,價格', '2330,114年1月2日,2張,1065.5']],
    [
      'cells pasted from a spreadsheet',
      ['Ticker\tTrade date\tShares\tAvg. cost', '2330.TW\t2025/1/2\t2,000\t$1,065.50'],
    ],
    ['a name beside the code', ['股票,日期,股數,均價', '台積電(2330),2025/1/2,"2,000","1,065.5"']],
    ['a Latin name beside the code', ['股票,日期,股數,均價', '2330 TSMC,2025/1/2,2000,1065.5']],
    ['a date with a time', [HEADER, '2330,Buy,2025/1/2 09:05:31,2000,1065.5']],
    ['a price in 元', [HEADER, '2330,Buy,2025-01-02,2000,1065.5 元']],
    [
      'a trade date beside the date of a quote',
      ['Symbol,Date,Trade Date,Purchase Price,Quantity', '2330.TW,2026/12/30,20250102,1065.5,2000'],
    ],
    [
      'title and total rows',
      ['庫存明細', '', '代號,日期,股數,均價', '2330,2025/1/2,2000,1065.5', '合計,,2000,'],
    ],
    [
      'a table under a title that is also a column title',
      ['股票', HEADER, '2330,Buy,2025-01-02,2000,1065.5'],
    ],
    [
      'a table whose header is in row 20',
      [...Array(19).fill('庫存明細'), HEADER, '2330,Buy,2025-01-02,2000,1065.5'],
    ],
    ['a table that repeats its header', [HEADER, '2330,Buy,2025-01-02,2000,1065.5', HEADER]],
    [
      'a dated table with market values',
      ['Symbol,Date,Shares,Price,Market Value', '2330,2025-01-02,2000,1065.5,4300000'],
    ],
  ])('reads a purchase from %s', (_name, lines) => {
    expect(readLines(...lines).rows).toMatchObject([
      {
        record: {
          symbol: '2330',
          trade: { side: 'buy', date: '2025-01-02', shares: 2000, price: 1065.5 },
        },
      },
    ]);
  });

  test.each(['Sell', '賣', '賣出', '現股賣出'])('reads "%s" as a sale', (side) => {
    const { rows } = readLines(HEADER, `2330,${side},2025-01-02,1000,1100`);

    expect(rows[0].record.trade.side).toBe('sell');
  });

  test.each([
    ['2', '500', 2500],
    ['2', '2500', 2500],
    ['2', '', 2000],
    ['0.5', '500', 500],
  ])('reads %s lots beside "%s" shares as %d shares', (lots, shares, expectedShares) => {
    const { rows } = readLines('代號,張,股,價格', `2330,${lots},${shares},1100`);

    expect(rows[0].record.trade.shares).toBe(expectedShares);
  });

  test('does not take a group named Total for a total row', () => {
    expect(readLines('Group,Symbol', 'Total,2330').rows).toMatchObject([
      { record: { groupName: 'Total' } },
    ]);
  });

  test('asks for the unit of a quantity column that names none', () => {
    const result = readImportText('代號,數量,價格\n2330,2,1100', {
      ...OPTIONS,
      quantityUnit: 'lots',
    });

    expect(result).toMatchObject({
      needsUnit: true,
      rows: [{ record: { trade: { shares: 2000 } } }],
    });
  });

  test('applies the chosen unit of lots to Taiwan codes only', () => {
    const { rows } = readImportText('代號,數量,價格\n50,2,60\nAAPL,10,230', {
      ...OPTIONS,
      quantityUnit: 'lots',
    });

    expect(rows.map(({ record }) => record.trade.shares)).toEqual([2000, 10]);
  });

  test.each([
    ['張數', '1'],
    ['股數', '1張'],
  ])('reports a Hong Kong stock whose %s is "%s"', (title, quantity) => {
    const { rows } = readLines(`代號,${title},價格`, `0700.HK,${quantity},600`);

    expect(rows[0].problem).toEqual({ reason: 'foreign_lots', text: '0700.HK' });
  });

  test.each([
    '代號,庫存股數,成交價,成本均價',
    '代號,庫存股數,成交價,單位成本',
    'Symbol,Shares,Price,Avg Price',
    'Symbol,Shares,Price,Cost/Share',
    'Symbol,Shares,Price,成本價',
  ])('prefers the average cost to the last price in %s', (header) => {
    const { rows } = readLines(header, '2330,1000,2150,985');

    expect(rows[0].record.trade).toEqual({ side: 'buy', date: null, shares: 1000, price: 985 });
  });

  test.each([
    ['台積電,Buy,2025-01-02,1000,500', 'unknown_symbol', '台積電'],
    ['2330,融券賣出,2025-01-02,1000,500', 'invalid_side', '融券賣出'],
    ['2330,Buy,01/02/2025,1000,500', 'invalid_date', '01/02/2025'],
    ['2330,Sell,,1000,500', 'invalid_date', ''],
    ['2330,Buy,2027-01-01,1000,500', 'future_date', '2027-01-01'],
    ['2330,Buy,2025-01-02,-1000,500', 'invalid_shares', '-1000'],
    ['2330,Buy,2025-01-02,1000,"41,39"', 'invalid_price', '41,39'],
    ['2330,Buy,2025-01-02,1,500,985', 'extra_cells', '985'],
  ])('reports the row "%s" as %s', (line, reason, text) => {
    expect(readLines(HEADER, '', line).rows).toEqual([{ rowNumber: 3, problem: { reason, text } }]);
  });

  test.each(['賣出', '普賣', '現沖賣', '盤後零股賣出', '融券', 'Sale', 'Market sell', 'SLD'])(
    'does not read "%s" in an unknown column as a purchase',
    (text) => {
      const { rows } = readLines('代號,委託別,股數,價格', `2330,${text},1000,500`);

      expect(rows[0].problem).toEqual({ reason: 'invalid_side', text });
    },
  );
});

describe('lists of codes', () => {
  test.each([
    ['2330 0050 aapl'],
    ['2330', '', '0050', 'AAPL'],
    ['2330、0050，AAPL'],
    ['２３３０ 台積電', '0050元大台灣50', 'AAPL'],
  ])('reads %s', (...lines) => {
    const symbols = readLines(...lines).rows.map(({ record }) => record.symbol);

    expect(symbols).toEqual(['2330', '0050', 'AAPL']);
  });

  test('reports a line without a code', () => {
    expect(readLines('2330', '鴻海').rows[1]).toEqual({
      rowNumber: 2,
      problem: { reason: 'unknown_symbol', text: '鴻海' },
    });
  });
});

test.each([
  ['empty', [HEADER]],
  ['no_header', ['2330,2025/1/2,1000,2317']],
  ['no_header', ['2330,1000,985.5']],
  ['no_price_column', ['Symbol,Shares,Cost', '2330,1000,985000']],
  ['no_price_column', ['Symbol,Qty,Price,Market Value,Cost Basis', 'INTC,10,40,400,215']],
  ['no_price_column', ['代號,股數,成交價,參考市值,投資成本', '2330,1000,2150,2150000,985000']],
  ['sale_columns', ['代號,數量,價格,賣出數量', '2330,1000,985,1000']],
  ['no_shares_column', ['Symbol,Units,Price', '2330,1000,985']],
  ['sale_columns', ['代號,股數,買進價,賣出價', '2330,1000,985,1100']],
  ['unclosed_quote', [HEADER, '2330,Buy,2025-01-02,1000,"1,0']],
  ['too_large', Array(5001).fill('2330')],
  ['too_large', ['2330'.padEnd(1_000_001)]],
])('rejects a whole text as %s', (fileProblem, lines) => {
  expect(readLines(...lines)).toEqual({ fileProblem });
});

test.each([
  ['5,000 rows', Array(5000).fill('2330'), 5000],
  ['1,000,000 characters', ['2330'.padEnd(1_000_000)], 1],
])('reads a text at the limit of %s', (_limit, lines, expectedRowCount) => {
  expect(readLines(...lines).rows).toHaveLength(expectedRowCount);
});
