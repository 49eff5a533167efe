import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createQuoteStore, selectLastUpdateTime } from './quoteStore';
import { QuoteSubscriptions } from './quoteSubscriptions';

const START_TIME = Date.parse('2026-09-11T10:00:00+08:00');

beforeEach(() => vi.useFakeTimers({ now: START_TIME }));
afterEach(() => vi.useRealTimers());

function createConnectedSubscriptions() {
  const listeners = {};
  const socket = {
    connected: false,
    emit: vi.fn(),
    on: (event, listener) => (listeners[event] = listener),
  };
  const apiClient = { sendRequest: vi.fn().mockResolvedValue({ items: [] }) };
  const store = createQuoteStore(null);
  const subscriptions = new QuoteSubscriptions(store, socket, apiClient);

  function connectSocket() {
    socket.connected = true;
    listeners.connect();
  }

  function dropSocket() {
    socket.connected = false;
    listeners.disconnect('transport close');
  }

  subscriptions.startPolling();
  connectSocket();
  return {
    subscriptions,
    store,
    socket,
    apiClient,
    connectSocket,
    dropSocket,
    receiveQuote: listeners.quote,
  };
}

test('subscribes to a symbol once, however many components show it', () => {
  const { subscriptions, socket } = createConnectedSubscriptions();
  subscriptions.subscribeToSymbols(['2330']);

  subscriptions.subscribeToSymbols(['2330', '2317']);

  expect(socket.emit).toHaveBeenLastCalledWith('subscribe', ['2317']);
});

test('unsubscribes only from symbols that no other component shows', () => {
  const { subscriptions, socket } = createConnectedSubscriptions();
  subscriptions.subscribeToSymbols(['2330']);
  const endSubscription = subscriptions.subscribeToSymbols(['2330', '2317']);

  endSubscription();

  expect(socket.emit).toHaveBeenLastCalledWith('unsubscribe', ['2317']);
});

test('subscribes again after a reconnection', () => {
  const { subscriptions, socket, connectSocket, dropSocket } = createConnectedSubscriptions();
  subscriptions.subscribeToSymbols(['2330']);
  dropSocket();
  socket.emit.mockClear();

  connectSocket();

  expect(socket.emit).toHaveBeenCalledExactlyOnceWith('subscribe', ['2330']);
});

test('polls quotes within 15 s of losing the socket', async () => {
  const { subscriptions, store, apiClient, dropSocket } = createConnectedSubscriptions();
  subscriptions.subscribeToSymbols(['2330']);
  apiClient.sendRequest.mockResolvedValue({ items: [{ symbol: '2330', last: 2415 }] });
  dropSocket();

  await vi.advanceTimersByTimeAsync(15_000);

  expect(store.getState().quotes['2330'].last).toBe(2415);
});

test('does not poll while the socket is connected', async () => {
  const { subscriptions, apiClient } = createConnectedSubscriptions();
  subscriptions.subscribeToSymbols(['2330']);
  apiClient.sendRequest.mockClear();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(apiClient.sendRequest).not.toHaveBeenCalled();
});

test('a failed poll does not advance the last update time', async () => {
  const { subscriptions, store, apiClient, dropSocket, receiveQuote } =
    createConnectedSubscriptions();
  subscriptions.subscribeToSymbols(['2330']);
  receiveQuote({ symbol: '2330', last: 2410 });
  apiClient.sendRequest.mockRejectedValue(new Error('network'));
  dropSocket();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(selectLastUpdateTime(store.getState())).toBe(START_TIME);
});

test("ticks on another screen do not advance this screen's last update time", async () => {
  const { subscriptions, store, receiveQuote } = createConnectedSubscriptions();
  const endFirstSubscription = subscriptions.subscribeToSymbols(['2330']);
  receiveQuote({ symbol: '2330', last: 2410 });
  endFirstSubscription();
  const endSecondSubscription = subscriptions.subscribeToSymbols(['2317']);
  await vi.advanceTimersByTimeAsync(60_000);
  receiveQuote({ symbol: '2317', last: 250 });
  endSecondSubscription();

  subscriptions.subscribeToSymbols(['2330']);

  expect(selectLastUpdateTime(store.getState())).toBe(START_TIME);
});
