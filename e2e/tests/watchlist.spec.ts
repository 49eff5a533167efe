import { expect, test } from '../support/fixtures';
import { pauseClock } from '../support/pauseClock';
import { getPointIn, startTouch } from '../support/touch';

const GREY = 'rgb(127, 139, 157)';

/** Opens the Watchlist as a new guest, and adds `symbols` through its empty state. */
async function openWatchlistWith(page, symbols) {
  await page.goto('/watchlist');
  await page.getByRole('button', { name: 'Find a stock' }).tap();
  for (const symbol of symbols) {
    await page.getByRole('searchbox').fill(symbol);
    await page.getByRole('button', { name: `Add ${symbol} to watchlist` }).tap();
  }
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByTestId(`price-${symbols[0]}`)).toHaveText(/\d/);
}

/** Leaves timers paused, so that a slow machine neither makes a long press nor ends the undo. */
async function swipeRowAway(page, symbol) {
  const row = page.getByTestId(`quote-${symbol}`);
  const [startPoint, endPoint] = [await getPointIn(row, 0.9), await getPointIn(row, 0.2)];
  await pauseClock(page);
  const touch = await startTouch(page, startPoint);
  await touch.moveTouch(endPoint);
  await touch.endTouch();
  await expect(row).toBeHidden();
}

test('a new guest sees the empty state', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('tab', { name: 'Watchlist' }).tap();

  await expect(page.getByText('Add your first stock')).toBeVisible();
});

test('a stock that a guest adds from Search shows a live price', async ({ page, api }) => {
  await api.setPrice('2330', 2400);
  await openWatchlistWith(page, ['2330']);

  await api.setPrice('2330', 2405);

  await expect(page.getByTestId('price-2330')).toHaveText('2,405');
});

test('airplane mode greys the prices and says when they were updated', async ({
  page,
  context,
}) => {
  await openWatchlistWith(page, ['2330']);

  await context.setOffline(true);

  await expect(page.getByText(/Offline · Last updated (\S+ )?\d\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('price-2330')).toHaveCSS('color', GREY);
});

test('a launch without the server shows cached prices in grey', async ({ page, api }) => {
  await api.setPrice('2330', 2410);
  await openWatchlistWith(page, ['2330']);
  await page.waitForFunction(() =>
    localStorage.getItem('hongpan.quoteCache')?.includes('"last":2410'),
  );
  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());

  await page.reload();

  await expect(page.getByText(/Last updated (\S+ )?\d\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('price-2330')).toHaveText('2,410');
  await expect(page.getByTestId('price-2330')).toHaveCSS('color', GREY);
});

test('a swiped row stays removed after the undo timeout', async ({ page }) => {
  await page.clock.install();
  await openWatchlistWith(page, ['2330', '2317']);
  await swipeRowAway(page, '2330');

  await page.clock.fastForward(5_000);
  await page.clock.resume();
  await page.reload();

  await expect(page.getByTestId(/^quote-/)).toHaveText([/2317/]);
});

test('Undo returns a swiped row to its position', async ({ page }) => {
  await page.clock.install();
  await openWatchlistWith(page, ['2330', '2317']);
  await swipeRowAway(page, '2330');

  // Chromium discards a tap that follows a fling at once.
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.clock.resume();

  await expect(page.getByTestId(/^quote-/)).toHaveText([/2330/, /2317/]);
});

test('a long press and a drag reorder the rows', async ({ page }) => {
  await openWatchlistWith(page, ['2330', '2317', '2454']);
  const row = page.getByTestId('quote-2330');
  const endPoint = await getPointIn(page.getByTestId('quote-2454'));
  const getTop = async (symbol) => (await page.getByTestId(`quote-${symbol}`).boundingBox()).y;
  const secondRowTop = await getTop('2317');

  const touch = await startTouch(page, await getPointIn(row));
  // A lifted row is enlarged.
  await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(391);
  await touch.moveTouch(endPoint);
  await expect.poll(() => getTop('2454')).toBeCloseTo(secondRowTop, 0);
  await touch.endTouch();
  await expect.poll(async () => (await row.boundingBox()).width).toBe(390);
  await page.reload();

  await expect(page.getByTestId(/^quote-/)).toHaveText([/2317/, /2454/, /2330/]);
});

test('a tap on a row opens its stock', async ({ page }) => {
  await openWatchlistWith(page, ['2330']);

  await page.getByTestId('quote-2330').tap();

  await expect(page.getByRole('button', { name: 'In watchlist' })).toBeVisible();
});

test('a holding shows its live profit', async ({ page, api }) => {
  await openWatchlistWith(page, ['2330']);
  await page.getByRole('button', { name: 'Add holding' }).tap();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('2');
  await page.getByRole('textbox', { name: 'Price per share' }).fill('2,000');
  await page.getByRole('button', { name: 'Save' }).tap();

  await api.setPrice('2330', 2415);

  await expect(page.getByTestId('position-2330')).toContainText('+830,000+20.75%');
});
