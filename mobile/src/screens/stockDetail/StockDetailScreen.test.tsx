import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { stubReplies } from '../../../test/interceptRequests';
import { api, renderApp } from '../../../test/renderApp';

const DAILY_BARS = [100, 101, 102, 103, 104].map((close, index) => ({
  symbol: '2317',
  t: `2024-01-0${index + 1}T05:30:00.000Z`,
  ...{ o: close, h: close, l: close, c: close, v: 1000 },
}));

/** Renders a chart of `DAILY_BARS` whose first and last points are 200 px apart, from x = 5. */
async function renderFiveBarChart() {
  const barsReply = { items: DAILY_BARS, reference_price: 100, interval_minutes: null };
  stubReplies('/bars', () => barsReply);
  renderApp({ path: 'stock/2317' });
  const layout = { width: 210 };
  fireEvent(await screen.findByTestId('price-chart'), 'layout', { nativeEvent: { layout } });
  return screen.findByRole('img', { name: /Price chart/ });
}

function findResponder(chart) {
  return chart.findAll((node) => node.props.onMoveShouldSetResponder)[0];
}

function startTouch(chart, nativeEvent) {
  chart.props.onStartShouldSetResponderCapture?.({ nativeEvent });
  act(() => findResponder(chart).props.onResponderGrant({ nativeEvent }));
}

function moveTouch(chart, nativeEvent) {
  chart.props.onMoveShouldSetResponderCapture?.({ nativeEvent });
  act(() => findResponder(chart).props.onResponderMove({ nativeEvent }));
}

test('the crosshair at 150 px of 200 reads the fourth of five bars', async () => {
  const chart = await renderFiveBarChart();

  startTouch(chart, { locationX: 5 + 150 });

  expect(screen.getByTestId('chart-readout')).toHaveTextContent('2024/01/04103.0▲3.0 +3.00%');
});

test('the crosshair follows a finger that has left the plot for a chip below it', async () => {
  const [plotPageX, chipPageX] = [16, 160];
  const chart = await renderFiveBarChart();
  startTouch(chart, { pageX: plotPageX + 55, locationX: 55 });
  const pageX = plotPageX + 155;
  const originPageX = Platform.select({ ios: plotPageX, android: chipPageX });

  moveTouch(chart, { pageX, locationX: pageX - originPageX });

  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/^2024\/01\/04/);
});

test('a rising price is red', async () => {
  const { items } = await api.sendRequest('GET', '/quotes?symbols=2454');
  await api.setPrice('2454', items[0].reference_price + 5);

  renderApp({ path: 'stock/2454' });

  await waitFor(() => expect(screen.getByTestId('price-2454')).toHaveStyle({ color: '#f5637f' }));
});

test('an unknown symbol gets a message that names it', async () => {
  renderApp({ path: 'stock/NOSUCH' });

  expect(await screen.findByText('No instrument has the symbol NOSUCH')).toBeOnTheScreen();
});
