import { createAccount, createTestEmail } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/screenshotFixtures';
import { openSignedIn } from '../support/signIn';
import { tapButton } from '../support/tapButton';
import { getPointIn, startTouch } from '../support/touch';

const GROUP_NAMES = { en: ['My stocks', 'Dividends', 'US'], 'zh-TW': ['我的自選', '存股', '美股'] };

function createInvestorAccount(api, locale, subscription) {
  const [firstName, secondName, thirdName] = GROUP_NAMES[locale];
  return createAccount(api, {
    subscription,
    groups: {
      [firstName]: [
        '2330',
        '2317',
        '2454',
        '0050',
        '00878',
        '2603',
        '6488',
        'INTC',
        '^TWII',
        '2891',
      ],
      [secondName]: ['0056', '2412', '2884'],
      ...(subscription !== 'free' && { [thirdName]: ['AAPL', 'NVDA', 'TSM'] }),
    },
    holdings: [
      { symbol: '2330', shares: 1000, cost_price: 985, bought_on: '2024-08-15' },
      { symbol: '2330', shares: 250, cost_price: 1465, bought_on: '2025-11-03' },
      { symbol: '00878', shares: 12000, cost_price: 21.36, bought_on: '2025-03-10' },
      { symbol: 'INTC', shares: 40, cost_price: 148.2, bought_on: '2026-06-01' },
    ],
  });
}

test('guest watchlist and sign-in', async ({ page, t, captureScreen }) => {
  await page.goto('/watchlist');
  await expect(page.getByText(t('watchlist.empty.title'))).toBeVisible();
  await captureScreen('watchlist-empty');

  await tapButton(page, t('account.title'));
  await captureScreen('account-guest', { isFullHeight: true });

  await page.goto('/watchlist');
  await tapButton(page, t('account.signIn'));
  await page.getByRole('textbox').fill(createTestEmail());
  await tapButton(page, t('account.sendCode'));
  await page.getByRole('textbox', { name: t('account.code') }).fill('4829');
  await tapButton(page, t('account.signIn'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-code');
});

test('watchlist', async ({ page, api, locale, t, captureScreen }) => {
  await openSignedIn(page, await createInvestorAccount(api, locale, 'expired'), '/watchlist');
  await expect(page.getByTestId('price-2891')).toHaveText(/\d/);

  const row = page.getByTestId('quote-2454');
  const startPoint = await getPointIn(row, 0.9);
  const touch = await startTouch(page, startPoint);
  await touch.moveTouch(await getPointIn(row, 0.5));
  await captureScreen('watchlist-swipe');
  await touch.moveTouch(startPoint);
  await touch.endTouch();
  await expect.poll(async () => (await row.boundingBox()).x).toBe(0);
  await captureScreen('watchlist');

  // Chromium discards a tap that follows a fling at once.
  await page.getByRole('radio', { name: `${GROUP_NAMES[locale][2]} (3)` }).click();
  await expect(page.getByTestId('price-AAPL')).toHaveText(/\d/);
  await captureScreen('watchlist-read-only');

  await page.getByRole('radio', { name: GROUP_NAMES[locale][1] }).tap();
  await tapButton(page, t('watchlist.group.edit'));
  await captureScreen('watchlist-edit-group');
  await tapButton(page, t('watchlist.group.delete'));
  await captureScreen('watchlist-delete-group');

  await page.goto('/stock/2330');
  await tapButton(page, t('watchlist.watching'));
  await captureScreen('watchlist-group-picker');
});

test('more, account and paywall', async ({ page, api, locale, t, captureScreen }) => {
  await openSignedIn(page, await createInvestorAccount(api, locale, 'free'), '/more');
  await expect(page.getByText(t('more.account'))).toBeVisible();
  await captureScreen('more', { isFullHeight: true });

  await tapButton(page, t('account.title'));
  await captureScreen('account', { isFullHeight: true });

  await tapButton(page, t('paywall.title'));
  await captureScreen('paywall', { isFullHeight: true });
  await tapButton(page, t('paywall.enterCode'));
  await captureScreen('paywall-activation-code');
});
