import { expect, test } from 'vitest';
import { createTrackerGetter } from '../quotes/quoteTracker';
import { QuoteSubscription } from './quoteSubscription';

/** Returns a subscription to 2330 and 2317, whose socket records its events. */
function createSubscription({ batch = true } = {}) {
  const events = [];
  const transport = { writable: true };
  const socket = {
    conn: { transport },
    handshake: { auth: { batch } },
    emit: (...event) => events.push(event),
  };
  const quotes = new Map();
  const cache = { version: 0, findQuote: (symbol) => quotes.get(symbol) };
  const subscription = new QuoteSubscription(socket, createTrackerGetter(cache));
  subscription.addSymbols(['2330.tw', '2317']);

  function flushPrices(pricesBySymbol) {
    for (const [symbol, last] of Object.entries(pricesBySymbol)) quotes.set(symbol, { last });
    cache.version++;
    subscription.flushChanges();
  }
  return { subscription, transport, events, flushPrices };
}

function createSymbols(symbolCount) {
  return Array.from({ length: symbolCount }, (_, index) => `S${index}`);
}

test('sends the changed quotes of subscribed symbols in one event', () => {
  const { events, flushPrices } = createSubscription();

  flushPrices({ 2330: 101, 2317: 51, 1101: 30 });

  expect(events).toEqual([['quote', { last: 101 }, { last: 51 }]]);
});

test('sends one quote an event to a client that did not ask for batches', () => {
  const { events, flushPrices } = createSubscription({ batch: false });

  flushPrices({ 2330: 101, 2317: 51 });

  expect(events).toEqual([
    ['quote', { last: 101 }],
    ['quote', { last: 51 }],
  ]);
});

test('does not send an unchanged quote again', () => {
  const { events, flushPrices } = createSubscription();
  flushPrices({ 2330: 101 });

  flushPrices({});

  expect(events).toHaveLength(1);
});

test('sends the current quote again on a repeated subscription', () => {
  const { subscription, events, flushPrices } = createSubscription();
  flushPrices({ 2330: 101 });
  subscription.addSymbols(['2330']);

  flushPrices({});

  expect(events).toHaveLength(2);
});

test('sends nothing for an unsubscribed symbol', () => {
  const { subscription, events, flushPrices } = createSubscription();
  subscription.removeSymbols(['2330']);

  flushPrices({ 2330: 101 });

  expect(events).toEqual([]);
});

test('sends only the latest price to a client that had stopped reading', () => {
  const { transport, events, flushPrices } = createSubscription();
  transport.writable = false;
  for (const last of [101, 102, 103]) flushPrices({ 2330: last });
  transport.writable = true;

  flushPrices({});

  expect(events).toEqual([['quote', { last: 103 }]]);
});

test('accepts 3,000 symbols', () => {
  const { subscription, events, flushPrices } = createSubscription();
  subscription.addSymbols(['2330', ...createSymbols(2998)]);

  flushPrices({ S0: 1 });

  expect(events).toEqual([['quote', { last: 1 }]]);
});

test('refuses a subscription that exceeds 3,000 symbols, and keeps the earlier ones', () => {
  const { subscription, events, flushPrices } = createSubscription();
  subscription.addSymbols(createSymbols(2999));

  flushPrices({ S0: 1, 2330: 101 });

  expect(events).toMatchObject([
    ['subscription_error', { code: 'symbol_limit' }],
    ['quote', { last: 101 }],
  ]);
});

test.each([['2330'], [[2330]], [null], [['A'.repeat(33)]]])('refuses the payload %j', (payload) => {
  const { subscription, events, flushPrices } = createSubscription();
  subscription.addSymbols(payload);

  flushPrices({});

  expect(events).toMatchObject([['subscription_error', { code: 'invalid_request' }]]);
});
