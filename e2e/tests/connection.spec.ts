import { expect, test } from '../support/fixtures';
import { stubStalledFeed } from '../support/stalledFeed';

async function openLiveQuote(page, api) {
  await api.setPrice('AAPL', 200);
  await page.goto('/stock/AAPL');
  await expect(page.getByTestId('price-AAPL')).toHaveText('200.00');
}

test('prices are polled while the socket is down', async ({ page, api }) => {
  await page.clock.install();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await openLiveQuote(page, api);
  await api.setPrice('AAPL', 201);

  await page.clock.fastForward(15_000);

  await expect(page.getByTestId('price-AAPL')).toHaveText('201.00');
});

test('prices catch up when the connection returns', async ({ page, context, api }) => {
  await openLiveQuote(page, api);
  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Last updated' })).toBeVisible();
  await api.setPrice('AAPL', 202);

  await context.setOffline(false);

  await expect(page.getByTestId('price-AAPL')).toHaveText('202.00');
});

test('a request without a reply for 10 s shows a toast with Retry', async ({ page, api }) => {
  await page.clock.install();
  await page.route(`${api.url}/sectors?*`, () => undefined);
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toHaveCount(1);

  await page.clock.fastForward(10_000);

  await expect(page.getByTestId('toast')).toHaveText(
    'The server is taking too long to answer.Retry',
  );
});

test('a stalled feed shows its prices in grey, as stale, with a notice', async ({ page, api }) => {
  await stubStalledFeed(page, 'US');

  await openLiveQuote(page, api);

  await expect(page.getByRole('status').filter({ hasText: 'Feed interrupted' })).toBeVisible();
  await expect(page.getByText(/^Stale /)).toBeVisible();
  await expect(page.getByTestId('price-AAPL')).toHaveCSS('color', 'rgb(127, 139, 157)');
});
