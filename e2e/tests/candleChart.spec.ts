import { createAddHoldingMutation } from '@hongpan/core/test/watchlistFixtures';
import { createAccount } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/fixtures';
import { formatDate } from '../support/formatDate';
import { pauseClock } from '../support/pauseClock';
import { openSignedIn } from '../support/signIn';
import { getPointIn, startTouch, startTouches } from '../support/touch';

const getChart = (page) => page.getByRole('img', { name: /Candlestick chart/ });

/** Opens the daily chart of `symbol`, and returns the server's reply for it. */
async function openDailyChart(page, api, symbol = '2330') {
  await page.clock.install();
  await page.goto(`/stock/${symbol}`);
  await page.getByRole('tab', { name: 'Daily' }).tap();
  await expect(getChart(page)).toBeVisible();
  return api.sendRequest('GET', `/candles?symbol=${symbol}&period=day`);
}

/** Swipes from the chart's center. Timers are paused, so a slow machine makes no long press of it. */
async function swipeChart(page, deltaX, deltaY) {
  const { x, y } = await getPointIn(getChart(page));
  await pauseClock(page);
  const touch = await startTouch(page, { x, y });
  await touch.moveTouch({ x: x + deltaX, y: y + deltaY });
  await page.clock.resume();
  return touch;
}

/** Presses until the crosshair appears, and drags it to the leftmost candle. */
async function dragCrosshairToLeftEdge(page) {
  const touch = await startTouch(page, await getPointIn(getChart(page)));
  await expect(page.getByTestId('crosshair')).toBeVisible();
  await touch.moveTouch(await getPointIn(getChart(page), 0.005));
  return touch;
}

async function listVisibleCandles(page, candles) {
  const [firstDate, lastDate] = (await page.getByTestId('date-axis').innerText()).split('\n');
  return candles.filter(
    ({ date }) => formatDate(date) >= firstDate && formatDate(date) <= lastDate,
  );
}

async function countVisibleCandles(page, candles) {
  return (await listVisibleCandles(page, candles)).length;
}

test('the crosshair shows the date and prices of the candle under the finger', async ({
  page,
  api,
}) => {
  const { items } = await openDailyChart(page, api, 'INTC');
  const { date, close } = items.at(-60);

  await dragCrosshairToLeftEdge(page);

  await expect(page.getByTestId('candle-readout')).toContainText(formatDate(date));
  await expect(page.getByTestId('candle-readout')).toContainText(`C ${close.toFixed(2)}`);
});

test('a tick updates the last candle and does not interrupt the crosshair', async ({
  page,
  api,
}) => {
  await api.setPrice('INTC', 43);
  const { items } = await openDailyChart(page, api, 'INTC');
  const touch = await dragCrosshairToLeftEdge(page);

  await api.setPrice('INTC', 43.87);

  await expect(getChart(page)).toContainText('43.87');
  await expect(page.getByTestId('candle-readout')).toContainText(formatDate(items.at(-60).date));
  await touch.endTouch();
  await expect(page.getByTestId('candle-readout')).toContainText('C 43.87');
});

test('a drag to the right reveals earlier candles', async ({ page, api }) => {
  const { items } = await openDailyChart(page, api);

  await swipeChart(page, 150, 0);

  await expect.poll(() => listVisibleCandles(page, items)).toContain(items.at(-80));
  expect(await listVisibleCandles(page, items)).not.toContain(items.at(-20));
});

test('a button returns to the latest candle after a pan', async ({ page, api }) => {
  const { items } = await openDailyChart(page, api);
  const touch = await swipeChart(page, 150, 0);
  await touch.endTouch();

  await page.getByRole('button', { name: 'Go to the latest candle' }).tap();

  await expect(page.getByTestId('date-axis')).toContainText(formatDate(items.at(-1).date));
});

test('spreading two fingers shows fewer candles', async ({ page, api }) => {
  const { items } = await openDailyChart(page, api);
  const { x, y } = await getPointIn(getChart(page));
  const createPoints = (radius) => [-radius, radius].map((offset) => ({ x: x + offset, y }));

  const touches = await startTouches(page, createPoints(40));
  await touches.moveTouches(createPoints(130));

  await expect.poll(() => countVisibleCandles(page, items)).toBeLessThan(35);
});

test('the zoom button shows more candles', async ({ page, api }) => {
  const { items } = await openDailyChart(page, api);

  await page.getByRole('button', { name: 'Zoom out' }).tap();

  await expect.poll(() => countVisibleCandles(page, items)).toBe(90);
});

test('a vertical swipe on the candles scrolls the page', async ({ page, api }) => {
  await openDailyChart(page, api);

  await swipeChart(page, 0, -200);

  await expect(page.getByRole('heading', { name: 'TSMC', exact: true })).not.toBeInViewport();
});

test("a tap on an ex-date's marker names its dividend", async ({ page, api }) => {
  const { actions } = await openDailyChart(page, api);
  await page.getByRole('tab', { name: 'Weekly' }).tap();
  await expect(page.getByTestId('ex-date-marker').nth(2)).toBeVisible();
  const { x, y } = await getPointIn(page.getByTestId('ex-date-marker').last());

  await page.touchscreen.tap(x, y);

  await expect(page.getByTestId('crosshair')).toContainText(
    `Ex-dividend ${actions.at(-1).cash_dividend}`,
  );
});

test('the average cost counts the holdings of every group', async ({ page, api }) => {
  const { items } = await api.sendRequest('GET', '/quotes?symbols=2330');
  const purchase = { shares: 1000, bought_on: items[0].trading_date };
  const account = await createAccount(api, {
    groups: { Core: ['2330'], Trading: ['2330'] },
    holdings: [{ symbol: '2330', ...purchase, cost_price: 600 }],
  });
  await account.sendMutations([
    createAddHoldingMutation(account.groupIds[1], '2330', { ...purchase, cost_price: 900 }),
  ]);
  await openSignedIn(page, account, '/stock/2330');

  await page.getByRole('tab', { name: 'Daily' }).tap();

  await expect(getChart(page)).toContainText('Avg cost 750');
});

test('the period and the indicator are remembered after a restart', async ({ page }) => {
  await page.goto('/stock/2330');
  await page.getByRole('tab', { name: 'Monthly' }).tap();
  await page.getByRole('radio', { name: 'MACD' }).tap();
  await expect(page.getByTestId('indicator-readout')).toContainText('DIF');

  await page.goto('/stock/2317');

  await expect(page.getByRole('tab', { name: 'Monthly', selected: true })).toBeVisible();
  await expect(page.getByTestId('indicator-readout')).toContainText('DIF');
});
