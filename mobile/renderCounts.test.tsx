import { createGroups } from '@hongpan/core/test/watchlistFixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as quoteStoreModule from './src/quotes/quoteStore';
import { suspendRequests } from './test/interceptRequests';
import { api, renderApp } from './test/renderApp';
import { renderSignedInApp } from './test/renderSignedInApp';

const createQuoteStoreSpy = jest.spyOn(quoteStoreModule, 'createQuoteStore');

function getQuoteStore() {
  return createQuoteStoreSpy.mock.results.at(-1).value;
}

function listHostElements(ancestor) {
  return ancestor.findAll((element) => typeof element.type === 'string');
}

/**
 * Counts the host elements that get new props from `update(step)`, inside and outside the elements
 * whose testID matches `testId`. Both steps are synchronous, so no reply can render between them.
 */
function countRenders(update, testId) {
  act(() => update(1));
  const previousProps = new Set(listHostElements(screen.UNSAFE_root).map(({ props }) => props));
  act(() => update(2));

  const countNewProps = (ancestor) =>
    listHostElements(ancestor).filter(({ props }) => !previousProps.has(props)).length;
  const inside = screen
    .getAllByTestId(testId)
    .reduce((sum, element) => sum + countNewProps(element), 0);
  return { inside, outside: countNewProps(screen.UNSAFE_root) - inside };
}

function storePrice(symbol, last) {
  const store = getQuoteStore();
  quoteStoreModule.storeQuotes(store, [{ ...store.getState().quotes[symbol], last }]);
}

async function waitForQuoteRow(symbol) {
  await screen.findByTestId(`quote-${symbol}`);
  await waitFor(() => expect(getQuoteStore().getState().quotes[symbol]).toBeDefined());
}

async function renderWatchlist() {
  await renderSignedInApp({ path: 'watchlist', groups: { Tech: ['2330', '2317', '2454'] } });
  await waitForQuoteRow('2330');
}

/** Lays out the chart of the topmost screen. */
async function layOutChart(testId, chartName) {
  const containers = await screen.findAllByTestId(testId, { includeHiddenElements: true });
  fireEvent(containers.at(-1), 'layout', { nativeEvent: { layout: { width: 300 } } });
  return screen.findByRole('img', { name: chartName });
}

function storeOnDevice(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify({ version: 1, value }));
}

test("a tick re-renders only its symbol's row of the watchlist", async () => {
  await renderWatchlist();

  const renderCounts = countRenders((step) => storePrice('2330', 1000 + step), 'quote-2330');

  expect(renderCounts.inside).toBeGreaterThan(0);
  expect(renderCounts.outside).toBe(0);
});

test('a hidden screen subscribes to nothing', async () => {
  await renderWatchlist();

  fireEvent.press(screen.getByLabelText('More'));

  await waitFor(() => expect(getQuoteStore().getState().subscribedSymbols).toEqual([]));
});

test('a drag on the line chart re-renders nothing outside the chart', async () => {
  renderApp({ path: 'stock/2317' });
  // The Market screen has a chart too, until the link has opened.
  await screen.findByRole('tab', { name: 'Daily' });
  const chart = await layOutChart('price-chart', /Price chart/);
  const [responder] = chart.findAll((element) => element.props.onMoveShouldSetResponder);
  act(() => responder.props.onResponderGrant({ nativeEvent: { locationX: 10 } }));

  const renderCounts = countRenders(
    (step) => responder.props.onResponderMove({ nativeEvent: { locationX: 20 * step } }),
    'price-chart',
  );

  expect(renderCounts.inside).toBeGreaterThan(0);
  expect(renderCounts.outside).toBe(0);
});

test('a drag on the candles re-renders only the crosshair and the readouts', async () => {
  renderApp({ path: 'stock/2317' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Daily' }));
  await layOutChart('candle-plot', /Candlestick chart/);

  const renderCounts = countRenders(
    (step) => getByGestureTestId('crosshair-drag').handlers.onUpdate({ x: 50 * step }),
    /^crosshair$|-readout$/,
  );

  expect(renderCounts.inside).toBeGreaterThan(0);
  expect(renderCounts.outside).toBe(0);
});

test('the watchlist shows a cached price before any request returns', async () => {
  const {
    items: [quote],
  } = await api.sendRequest('GET', '/quotes?symbols=2330');
  const instrument = await api.sendRequest('GET', '/instruments/2330');
  // The server has no such symbol, so the socket cannot send its price either.
  const symbol = '9999';
  await storeOnDevice('hongpan.quoteCache', {
    quotes: { [symbol]: { ...quote, symbol, last: 1230 } },
    instruments: { [symbol]: { ...instrument, symbol } },
    updateTimes: {},
    isSample: true,
  });
  const guestGroups = createGroups({ symbols: [symbol] });
  await storeOnDevice('hongpan.watchlists', { guestGroups, snapshot: null, queues: {} });
  suspendRequests();

  renderApp({ path: 'watchlist' });

  expect(await screen.findByTestId('price-9999')).toHaveTextContent('1,230');
});
