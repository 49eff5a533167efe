import { expect, test } from 'vitest';
import { parseText } from '../../test/importFixtures';
import { formatRejection, formatSummary } from './formatOutcome';

const HEADER = 'symbol,date,close,volume';
const ROW = '0050,2026-09-11,50.5,1200';

function getRejection(text) {
  try {
    parseText(text);
  } catch (error) {
    return formatRejection('a.csv', error);
  }
}

test.each([
  ['mixed line ends', `Prices\r${HEADER}\r\n${ROW}\n`],
  [
    'title, totals and footer rows',
    `Prices\nBy:,me\n${HEADER}\n${ROW}\nTotal,,,1200\n"說明:\n1. 股"`,
  ],
  ['empty rows', `${HEADER}\n\n  \n${ROW}\n,,,\n`],
  ['semicolons below a title', `Prices, daily\n${`${HEADER}\n${ROW}`.replaceAll(',', ';')}`],
  ['tabs and thousands commas', 'symbol\tdate\tclose\tvolume\n0050\t2026-09-11\t50.5\t1,200'],
  [
    'another letter case and padding',
    'SYMBOL , Date, Close, Volume\n0050 , 2026-09-11, 50.5, 1200',
  ],
  ['moved and added columns', 'volume,note,close,date,symbol\n1200,x,50.5,2026-09-11,0050'],
  ['trailing separators', `${HEADER},\n${ROW},`],
  ['a formula cell and an ROC date', `${HEADER}\n="0050",115/09/11,50.5,"1,200"`],
  ['an exchange suffix', `${HEADER}\n0050.tw,2026-09-11,50.5,1200`],
  ['two overlapping downloads joined', `${HEADER}\n${ROW}\n${HEADER}\n${ROW}`],
])('reads a file with %s', (_, text) => {
  expect(parseText(text).records.daily_bars).toMatchObject([
    { symbol: '0050', date: '2026-09-11', close: 50.5, volume: 1200 },
  ]);
});

test.each([
  ['a bad number', '0050,2026-09-14,5O,1', 'close must be a positive number'],
  ['a negative price', '0050,2026-09-14,-5,1', 'close must be a positive number'],
  ['an ambiguous date', '0050,01/02/2026,50,1', 'date must be a date with the year first'],
  ['a future date', '0050,2027-01-04,50,1', 'the date 2027-01-04 is in the future'],
  ['a code without its leading zeros', '50,2026-09-14,50,1', 'symbol must be a symbol'],
  ['a truncated row', '0050,2026-09-14,5', 'expected 4 cells, received 3'],
  ['a row truncated in its first cell', '00', 'expected 4 cells, received 1'],
  ['a row truncated inside quotes', '0050,2026-09-14,50,"1,2', 'the CSV is truncated'],
  ['a row with another separator', '0050;2026-09-14;50;1', 'expected 4 cells, received 1'],
  ['an unquoted thousands comma', '0050,2026-09-14,1,250,1', 'expected 4 cells, received 5'],
  ['two closes for one day', '0050,2026-09-11,51,1200', 'an earlier row has other values'],
])('rejects a file with %s, and names the row', (_, badRow, expectedCause) => {
  expect(getRejection(`${HEADER}\n${ROW}\n${badRow}`)).toContain(`a.csv row 3: ${expectedCause}`);
});

test.each([
  ['an empty file', '', 'the file is empty'],
  ['truncated JSON', '{"stat":"OK","data":[["11', 'the JSON is truncated'],
  ['an error page', '<html>\n<p>Too many requests</p>', 'unknown layout that starts with "<html>"'],
  ["an exchange's error reply", '{"stat":"查詢日期大於今日"}', '查詢日期大於今日'],
  ['a table without a required column', 'symbol,month\n2330,2026-08\n', 'needs the column revenue'],
  ['bars without a symbol', 'Date,Close\n2026-09-11,50', 'add --symbol'],
  [
    'a report below two dates',
    'Saved 2026-10-01\n115年09月11日 本益比\n證券代號,本益比,股價淨值比,殖利率(%)\n2330,20,5,2',
    'exactly one date',
  ],
])('rejects %s, and names the cause', (_, text, expectedCause) => {
  expect(getRejection(text)).toContain(expectedCause);
});

test('takes the symbol of a table without one from the option', () => {
  const text = 'Date,Open,High,Low,Close,Adj Close,Volume\n2026-09-11,10,12,9,11,8,500';

  expect(parseText(text, { symbol: 'tsm' }).records.daily_bars).toEqual([
    { symbol: 'TSM', date: '2026-09-11', open: 10, high: 12, low: 9, close: 11, volume: 500 },
  ]);
});

test('summarizes the report, the dates, the rows taken and the rows skipped', () => {
  const file = parseText(`symbol,date,close,volumn
2330,2026-09-09,50,1
2330,2026-09-10,--,0
2330,2026-09-11,52,1
700123,2026-09-11,1.5,1`);

  expect(formatSummary('a.csv', file)).toBe(
    'a.csv: Bars table, 2026-09-09 to 2026-09-11, 2 rows taken, 2 skipped (no trade: 1, warrant or bond: 1), columns ignored: volumn',
  );
});

test('rejects an empty JSON list as empty', () => {
  expect(() => parseText('[]')).toThrow('the file is empty or holds no table');
});
