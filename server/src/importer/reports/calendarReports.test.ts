import { expect, test } from 'vitest';
import { parseReport } from '../../../test/importFixtures';

test('the holiday schedule closes no day that it lists as a trading day', () => {
  const records = parseReport(
    'Name|Date|Weekday|Description',
    '元旦|1160101|五|',
    '新年開始交易日|1160104|一|',
  );

  expect(records.market_closures).toEqual([{ market: 'TWSE', date: '2027-01-01' }]);
});

test('reads a shareholder meeting', () => {
  const header = '公司代號|股東常(臨時)會日期-常或臨時|股東常(臨時)會日期-日期';

  expect(parseReport(header, '1234|臨時會|1160531').market_events).toEqual([
    { symbol: '1234', type: 'agm', date: '2027-05-31', detail: '股東臨時會' },
  ]);
});

test('underwriting notices leave out bonds and cancelled draws', () => {
  const records = parseReport(
    '抽籤日期|證券代號|發行市場|申購開始日|申購結束日|承銷股數|承銷價(元)|實際承銷價(元)|取消公開抽籤 ',
    '115/01/09|1234|初上市|115/01/05|115/01/07|5,000|50|未訂出|',
    '115/01/09|A151AA|中央登錄公債|115/01/05|115/01/07|5,000|100|100|',
    '115/01/09|5678|初上櫃|115/01/05|115/01/07|5,000|50|50|取消申購',
  );

  expect(records.market_events).toMatchObject([
    { symbol: '1234', date: '2026-01-09', subscription_price: 50, offered_shares: 5000 },
  ]);
});
