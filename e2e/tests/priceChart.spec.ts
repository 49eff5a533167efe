import { expect, test } from '../support/fixtures';
import { formatDate } from '../support/formatDate';
import { getPointIn, startTouch } from '../support/touch';

/** Opens the one-month chart of Intel, and drags from its middle to its first bar. */
async function dragToFirstBar(page, api) {
  const { items } = await api.sendRequest('GET', '/bars?symbol=INTC&range=1M');
  await page.goto('/stock/INTC');
  await page.getByRole('radio', { name: '1M' }).tap();
  await expect(page.getByTestId('chart-readout')).toBeVisible();

  const chart = page.getByRole('img', { name: /Price chart/ });
  const touch = await startTouch(page, await getPointIn(chart, 0.5));
  await touch.moveTouch(await getPointIn(chart, 0.02));

  const [firstBar] = items;
  const date = formatDate(firstBar.t.slice(0, 10));
  return { touch, firstBarText: date + firstBar.c.toFixed(2) };
}

test('the crosshair shows the date and price of the bar under the finger', async ({
  page,
  api,
}) => {
  const { firstBarText } = await dragToFirstBar(page, api);

  await expect(page.getByTestId('chart-readout')).toContainText(firstBarText);
});

test('a tick does not interrupt the drag', async ({ page, api }) => {
  const { firstBarText } = await dragToFirstBar(page, api);

  await api.setPrice('INTC', 43.21);

  await expect(page.getByTestId('price-INTC')).toHaveText('43.21');
  await expect(page.getByTestId('chart-readout')).toContainText(firstBarText);
});

test('lifting the finger ends the crosshair', async ({ page, api }) => {
  const { touch, firstBarText } = await dragToFirstBar(page, api);
  await expect(page.getByTestId('chart-readout')).toContainText(firstBarText);

  await touch.endTouch();

  await expect(page.getByTestId('chart-readout')).not.toContainText(firstBarText);
});

test('a vertical swipe on the chart scrolls the page', async ({ page }) => {
  await page.goto('/stock/2330');
  const startPoint = await getPointIn(page.getByRole('img', { name: /Price chart/ }));

  const touch = await startTouch(page, startPoint);
  await touch.moveTouch({ x: startPoint.x, y: startPoint.y - 200 });

  await expect(page.getByRole('heading', { name: 'TSMC', exact: true })).not.toBeInViewport();
});
