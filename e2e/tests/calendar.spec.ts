import { createAccount } from '@hongpan/dev/test/testAccounts';
import { fetchMonthEvents, selectDay } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { formatDate } from '../support/formatDate';
import { openSignedIn } from '../support/signIn';

// This ETF pays monthly, so every month has its ex-date.
const SYMBOL = '00929';

test.use({ timezoneId: 'America/Los_Angeles' });

test('a day list opens an event, whose dates are the exchange’s', async ({ page, api }) => {
  const [event] = await fetchMonthEvents(api, `symbols=${SYMBOL}`);
  await page.goto('/calendar');
  await selectDay(page, event.date);

  await page.getByTestId('event-row').filter({ hasText: SYMBOL }).tap();

  const [lastBuyDate, exDate] = [event.last_buy_date, event.date].map(formatDate);
  await expect(
    page.getByText(`Last day to buy${lastBuyDate}Ex-dividend date${exDate}`),
  ).toBeVisible();
});

test('the type filter hides the other types', async ({ page, api }) => {
  const [event] = await fetchMonthEvents(api, `symbols=${SYMBOL}`);
  const row = page.getByTestId('event-row').filter({ hasText: SYMBOL });
  await page.goto('/calendar');
  await selectDay(page, event.date);
  await expect(row).toBeVisible();

  await page.getByRole('radio', { name: 'Ex-rights' }).tap();

  await expect(row).toBeHidden();
});

test('"My watchlist only" marks only the days of watched symbols', async ({ page, api }) => {
  await openSignedIn(page, await createAccount(api, { groups: { Income: [SYMBOL] } }), '/calendar');

  await page.getByRole('checkbox', { name: 'My watchlist only' }).tap();

  await expect(page.getByRole('radio', { name: /· [1-9]/ })).toHaveCount(1);
});

test('the next month opens on its first day with an event', async ({ page }) => {
  const selectedDay = page.getByRole('radio', { name: /·/, checked: true });
  await page.goto('/calendar');
  const today = await selectedDay.getAttribute('aria-label');

  await page.getByRole('button', { name: 'Next month' }).tap();

  await expect(selectedDay).not.toHaveAccessibleName(new RegExp(today.slice(0, 7)));
  await expect(page.getByTestId('event-row').first()).toBeVisible();
});
