import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { RESOURCES } from '../../i18n/resources';
import { summarizeEvent } from './formatEvents';

async function summarizeInBothLanguages(event) {
  const i18n = createInstance();
  await i18n.init({ resources: RESOURCES });
  return ['en', 'zh-TW'].map((language) =>
    summarizeEvent({ currency: 'TWD', ...event }, i18n.getFixedT(language)),
  );
}

test.each([
  [
    'a cash dividend',
    { type: 'ex_dividend', cash_dividend: 4.5 },
    ['TWD 4.5 per share', '現金股利 TWD 4.5'],
  ],
  [
    'an unannounced dividend',
    { type: 'ex_dividend', cash_dividend: null },
    ['Amount not available', '尚無配發金額'],
  ],
  [
    'a stock dividend',
    { type: 'ex_rights', stock_dividend_ratio: 0.07 },
    ['70 new shares per 1,000', '每千股配 70 股'],
  ],
  [
    'a rights issue',
    { type: 'ex_rights', subscription_ratio: 0.1, subscription_price: 30 },
    ['Rights issue · Subscribe at TWD 30', '現金增資 · 認購價 TWD 30'],
  ],
  ['a standard detail', { type: 'agm', detail: '股東常會' }, ['Annual meeting', '股東常會']],
  [
    'any other detail',
    { type: 'investor_conf', detail: '第三季財報' },
    ['第三季財報', '第三季財報'],
  ],
])('summarizes %s', async (_label, event, expectedSummaries) => {
  expect(await summarizeInBothLanguages(event)).toEqual(expectedSummaries);
});
