import { createChartCandles } from '@hongpan/core/test/candleFixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { stubReplies } from '../../../test/interceptRequests';
import { renderApp } from '../../../test/renderApp';
import { PricePane } from './PricePane';

const REPLY = {
  items: createChartCandles([100, 101, 102, 103, 104], { reference_price: 100 }),
  last_session_volume: 1000,
  actions: [],
};

/** Opens the daily chart of a stock whose requests for candles get `replies` in turn, then the last. */
async function openDailyChart(...replies) {
  const takeReply = () => (replies.length > 1 ? replies.shift() : replies[0]);
  stubReplies('/candles', takeReply);
  renderApp({ path: 'stock/2317' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Daily' }));
}

/** Renders the five candles of `REPLY`, each 20 points wide. */
async function renderFiveCandles() {
  await openDailyChart(REPLY);
  const plot = await screen.findByTestId('candle-plot', { includeHiddenElements: true });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await screen.findByRole('img', { name: /Candlestick chart/ });
}

function dragCrosshair(x) {
  act(() => getByGestureTestId('crosshair-drag').handlers.onUpdate({ x }));
}

test('the readout gives the candle under the crosshair', async () => {
  await renderFiveCandles();

  dragCrosshair(70);

  expect(screen.getByTestId('candle-readout')).toHaveTextContent(
    /^2026\/09\/10▲3\.0 \+3\.00%.*C 103\.0/,
  );
});

test('moving the crosshair does not redraw the candles', async () => {
  await renderFiveCandles();
  const { layout } = screen.UNSAFE_getByType(PricePane).props;

  dragCrosshair(70);

  expect(screen.getByTestId('crosshair')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(PricePane).props.layout).toBe(layout);
});

test("candles that end before the quote's session are reloaded", async () => {
  const outdatedReply = { ...REPLY, items: REPLY.items.slice(0, -1) };

  await openDailyChart(outdatedReply, REPLY);

  expect(await screen.findByText('2026/09/11')).toBeOnTheScreen();
});

test('an instrument without candles says so', async () => {
  await openDailyChart({ ...REPLY, items: [] });

  expect(await screen.findByText('No price history yet')).toBeOnTheScreen();
});
