import { expect, test } from 'vitest';
import { createInstrument } from '../../../test/seedMarketData';
import { createAlertEmail, createPushPayload } from './notificationText';

const TSMC = createInstrument('2330', { name: '台積電', name_en: 'TSMC' });

const DELIVERY = {
  type: 'above',
  value: 2400,
  last: 2405,
  reference_price: 2375,
  ts: '2026-09-11T02:00:00.000Z',
  is_sample: false,
  language: 'en',
};

test.each([
  ['en', 'above', 2400, 'TSMC (2330) is at or above 2,400'],
  ['en', 'below', 0.00001234, 'TSMC (2330) is at or below 0.00001234'],
  ['en', 'pct_down', 2.5, 'TSMC (2330) is down 2.5% or more'],
  ['zh-TW', 'below', 2400, '台積電 (2330) 跌到 2,400'],
  ['zh-TW', 'pct_up', 1, '台積電 (2330) 漲幅達 1%'],
])('the %s title of %s %d is "%s"', (language, type, value, expected) => {
  expect(createPushPayload({ ...DELIVERY, language, type, value }, TSMC).title).toBe(expected);
});

test.each([
  [{}, 'Last price 2,405 (+1.26%)'],
  [{ reference_price: null }, 'Last price 2,405'],
  [{ is_sample: true }, 'Sample price 2,405 (+1.26%)'],
])('the body with %j is "%s"', (fields, expected) => {
  expect(createPushPayload({ ...DELIVERY, ...fields }, TSMC).body).toBe(expected);
});

test("an email gives the time in the market's time zone", () => {
  expect(createAlertEmail(DELIVERY, TSMC).text).toContain('Quoted at 2026/09/11 10:00:00 UTC+8');
});
