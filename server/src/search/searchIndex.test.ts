import { expect, test } from 'vitest';
import { SearchIndex } from './searchIndex';

function createEntry(symbol, name, name_en, overrides = {}) {
  return { symbol, name, name_en, full_name: null, aliases: null, ...overrides };
}

const INSTRUMENTS = [
  createEntry('4971', 'IET-KY', 'IntelliEPI'),
  createEntry('2330.HK', '中國上城', 'China Uptown'),
  createEntry('2330', '台積電', 'TSMC', { full_name: '台灣積體電路製造股份有限公司' }),
  createEntry('TSM', '台積電ADR', 'TSMC ADR'),
  createEntry('INTC', '英特爾', 'Intel Corporation'),
  createEntry('0700.HK', '騰訊控股', 'Tencent'),
  createEntry('2317', '鴻海', 'Hon Hai', { aliases: 'Foxconn|富士康' }),
  createEntry('2834', '臺企銀', null),
];

function findSymbols(query, instruments = INSTRUMENTS) {
  return new SearchIndex(instruments).findInstruments(query).map(({ symbol }) => symbol);
}

test.each([
  ['２３３０', '2330'],
  [' 2330.tw ', '2330'],
  ['臺積', '2330'],
  ['台企', '2834'],
  ['tsmc', '2330'],
  ['tsm', 'TSM'],
  ['intel', 'INTC'],
  ['英特爾', 'INTC'],
  ['700.hk', '0700.HK'],
  ['積體電路', '2330'],
  ['富士康', '2317'],
  ['hon  hai', '2317'],
  ['海', '2317'],
])('finds "%s" as %s first', (query, expectedSymbol) => {
  expect(findSymbols(query)[0]).toBe(expectedSymbol);
});

test.each(['%', '.*', '_', '|', '', '  ', '2330\n台積電'])('finds nothing for %j', (query) => {
  expect(findSymbols(query)).toEqual([]);
});

test('keeps the given order between equally good matches', () => {
  expect(findSymbols('台積')).toEqual(['2330', 'TSM']);
});

test('returns at most 30 instruments', () => {
  const instruments = Array.from({ length: 40 }, (_, index) =>
    createEntry(`11${index}`, '水泥', null),
  );

  expect(findSymbols('水泥', instruments)).toHaveLength(30);
});
