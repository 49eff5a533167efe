import { expect, test } from 'vitest';
import { parseReport, parseText } from '../../../test/importFixtures';

test('a fund that trades in two currencies becomes two instruments', () => {
  const records = parseReport(
    '上市日期|證券代號|證券簡稱|發行人|標的指數',
    '2015.04.01(新臺幣)<br>2017.10.02(人民幣)|00999(新臺幣)<br>00999K(人民幣)|甲(新臺幣)<br>甲+R(人民幣)|甲投信|甲指數',
  );

  expect(records.instruments).toMatchObject([
    { symbol: '00999', name: '甲', currency: 'TWD', listed_on: '2015-04-01' },
    { symbol: '00999K', name: '甲+R', currency: 'CNY', listed_on: '2017-10-02' },
  ]);
});

test('the price of a fund without trades is null beside its NAV', () => {
  const fund = { a: '00999', c: '5,000', e: 0, f: 22.62, i: '20260826' };

  const { records } = parseText(JSON.stringify({ a1: [{ msgArray: [fund] }, {}] }));

  expect(records.etf_navs).toEqual([
    { symbol: '00999', date: '2026-08-26', nav: 22.62, price: null, unit_count: 5000 },
  ]);
});
