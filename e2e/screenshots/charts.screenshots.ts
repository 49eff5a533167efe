import { createAccount } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/screenshotFixtures';
import { openSignedIn } from '../support/signIn';
import { getPointIn } from '../support/touch';

test('candlesticks', async ({ page, api, t, captureScreen }) => {
  const { items } = await api.sendRequest('GET', '/candles?symbol=2330&period=day');
  const { date, close } = items.at(-30);
  const account = await createAccount(api, {
    groups: { Tech: ['2330'] },
    holdings: [{ symbol: '2330', shares: 1000, cost_price: close, bought_on: date }],
  });
  const chart = page.getByRole('img', { name: t('candles.label') });
  await openSignedIn(page, account, '/stock/2330');
  await page.getByRole('tab', { name: t('candles.views.day') }).tap();
  await expect(chart).toBeVisible();
  await captureScreen('candles-daily');

  await page.getByRole('radio', { name: 'MACD' }).tap();
  await page.getByRole('tab', { name: t('candles.views.week') }).tap();
  await page.goto('/stock/0056');
  const { x, y } = await getPointIn(page.getByTestId('ex-date-marker').nth(2));
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('crosshair')).toBeVisible();
  await captureScreen('candles-weekly-crosshair');

  await page.getByRole('radio', { name: 'RSI' }).tap();
  await page.getByRole('tab', { name: t('candles.views.month') }).tap();
  await page.goto('/stock/%5ETWII');
  await expect(chart).toBeVisible();
  await captureScreen('candles-monthly-index');
});

test('chip flow', async ({ page, t, captureScreen }) => {
  await page.goto('/stock/2317');
  const tab = page.getByRole('tab', { name: t('chipFlow.title') });
  await tab.tap();

  for (const topic of ['trades', 'foreign_holdings', 'margin_balances']) {
    await page.getByRole('radio', { name: t(`chipFlow.topics.${topic}`) }).tap();
    await expect(page.getByRole('row').first()).toBeVisible();
    await tab.evaluate((element) => element.scrollIntoView());
    await captureScreen(`chip-flow-${topic.replace('_', '-')}`);
  }

  // An ETF's net buying has the longest figures.
  await page.goto('/stock/0050');
  await tab.tap();
  await page.getByRole('row').last().scrollIntoViewIfNeeded();
  await captureScreen('chip-flow-days');
});
