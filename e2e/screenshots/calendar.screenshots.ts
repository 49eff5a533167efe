import { fetchMonthEvents, selectDay } from '../support/calendar';
import { expect, test } from '../support/screenshotFixtures';

test('calendar', async ({ page, api, captureScreen }) => {
  const [event] = await fetchMonthEvents(api, 'symbols=00929');
  await page.goto('/calendar');
  await selectDay(page, event.date);
  await captureScreen('calendar');

  await page.getByRole('checkbox').tap();
  await captureScreen('calendar-watchlist-empty');
});

for (const type of ['ex_dividend', 'ex_rights', 'agm', 'underwriting']) {
  test(`event detail of ${type}`, async ({ page, api, t, captureScreen }) => {
    const { items } = await api.sendRequest('GET', `/events?type=${type}`);
    await page.goto(`/stock/${items.at(-1).symbol}`);
    await page.getByRole('tab', { name: t('calendar.events') }).tap();
    await captureScreen('stock-detail-events', { isFullHeight: true });

    await page
      .getByTestId('event-row')
      .filter({ hasText: t(`calendar.types.${type}`) })
      .first()
      .tap();
    await expect(page.getByRole('heading', { name: t('calendar.quote') })).toBeVisible();
    await captureScreen(`event-${type}`);
  });
}
