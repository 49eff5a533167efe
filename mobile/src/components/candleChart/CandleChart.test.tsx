import { createChartCandles } from '@hongpan/core/test/candleFixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../../../test/renderApp';
import { PricePane } from './PricePane';

const REPLY = {
  items: createChartCandles([100, 101, 102, 103, 104], { reference_price: 100 }),
  last_session_volume: 1000,
  actions: [],
};

/** Opens the daily chart of a stock whose requests for candles get `reply`. */
async function openDailyChart(reply) {
  globalThis.fetch = (url, options) =>
    url.includes('/candles')
      ? Promise.resolve(Response.json(reply))
      : globalThis.nodeFetch(url, options);
  renderApp({ path: 'stock/2317' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Daily' }));
}

/** Renders the five candles of `REPLY`, each 5 points wide, from x = 275. */
async function renderFiveCandles() {
  await openDailyChart(REPLY);
  const plot = await screen.findByTestId('candle-plot', { includeHiddenElements: true });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await screen.findByRole('img', { name: /Candlestick chart/ });
}

function dragCrosshair(x) {
  act(() => getByGestureTestId('crosshair-drag').handlers.onUpdate({ x }));
}

afterEach(() => {
  globalThis.fetch = globalThis.nodeFetch;
});

test('the readout gives the candle under the crosshair', async () => {
  await renderFiveCandles();

  dragCrosshair(292);

  expect(screen.getByTestId('candle-readout')).toHaveTextContent(
    /^2026\/09\/10▲3\.0 \+3\.00%.*C 103\.0/,
  );
});

test('moving the crosshair does not redraw the candles', async () => {
  await renderFiveCandles();
  const { layout } = screen.UNSAFE_getByType(PricePane).props;

  dragCrosshair(292);

  expect(screen.getByTestId('crosshair')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(PricePane).props.layout).toBe(layout);
});

test('an instrument without candles says so', async () => {
  await openDailyChart({ ...REPLY, items: [] });

  expect(await screen.findByText('No price history yet')).toBeOnTheScreen();
});
