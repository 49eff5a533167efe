import { expect, test } from 'vitest';
import { readBundledInstruments } from '../../../sample-data/bundledInstruments';
import { SymbolTagger } from './symbolTagger';

const tagger = new SymbolTagger([
  ...readBundledInstruments(),
  { symbol: '2024', name: '志聯', full_name: '志聯工業股份有限公司' },
  { symbol: '3000', name: '3000' },
  { symbol: 'AI', name: 'C3.ai' },
]);

test.each([
  ['a short name', '台積電擴大投資', ['2330']],
  ['a name with 臺', '臺積電擴大投資', ['2330']],
  ['a two-character name', '外資買超鴻海、聯電', ['2317', '2303']],
  ['a name without its suffix', '世芯、國巨收紅', ['3661', '2327']],
  ['a name before a market term', '鴻海外資連三買', ['2317']],
  ['an alias', '富士康擴廠', ['2317']],
  ['English names', 'Intel and TSMC’s plans', ['INTC', '2330']],
  ['a name once, however often it occurs', '台積電(2330)：台積電說明', ['2330']],
  ['the longest name', '長榮航、台塑化、南亞科、統一超', ['2618', '6505', '2408', '2912']],
  ['an everyday word beside its code', '冠軍（１８０６）擴廠', ['1806']],
  ['an everyday word before a company topic', '統一 9 月營收成長', ['1216']],
  ['a code in parentheses', '晶圓龍頭(2330)擴廠', ['2330']],
  ['a code before a company topic', '2330 法說會重點', ['2330']],
  ['an ETF code', '0050、00878 成交量增', ['0050', '00878']],
  ['suffixed codes', '2024-TW、NVDA-US、700.HK', ['2024', 'NVDA', '0700.HK']],
  ['a labelled code', '股票代號：2024', ['2024']],
  ['a company whose code is a year', '志聯(2024)公告', ['2024']],
])('tags %s', (_label, text, expectedSymbols) => {
  expect(tagger.findSymbols(text)).toEqual(expectedSymbols);
});

test.each([
  ['a year', '2024 年展望，展望2024'],
  ['a year in parentheses', '今(2024)年與去年(2023)'],
  ['a year before a company topic', '2024 股東會紀念品'],
  ['a price', '目標價上看 2330 元，指數漲2317點'],
  ['a part of a number', '匯率 1.0050，電話 02-2345-0056'],
  ['the number of an unnamed instrument', '成交 3000 億'],
  ['an unknown code', '新股(7777)掛牌'],
  ['everyday words', '統一發票開獎，世界冠軍帶來巨大幸福'],
  ['a name inside a word', '東南亞市場升溫'],
  ['a name across two words', '其中鋼鐵股走強，網友達人提高通膨預期'],
  ['a name inside an unrelated name', '長榮大學與台灣大學在陽明山合作'],
  ['a name inside an English word', 'Artificial Intelligence'],
  ['an abbreviation that is also a ticker', '人工智慧(AI)'],
])('does not tag %s', (_label, text) => {
  expect(tagger.findSymbols(text)).toEqual([]);
});
