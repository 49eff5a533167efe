import { once } from 'node:events';
import { expect, test } from 'vitest';
import { openSocket } from '../openSocket';
import { startQuoteServer } from '../quoteServer';
import {
  formatAsText,
  listMalformedCopies,
  listMalformedFields,
  MALFORMED_VALUES,
} from './malformedValues';

// An exception in a socket handler is uncaught, which fails the test run.

function openWebSocket(server, auth = {}) {
  return openSocket(server, { auth, transports: ['websocket'] });
}

/** Resolves with the price of 2317 once the server has handled every earlier event of `socket`. */
function requestPrice(socket) {
  return new Promise((resolve) => {
    socket.on('quote', (quote) => quote.symbol === '2317' && resolve(quote.last));
    socket.emit('subscribe', ['2317']);
  });
}

test.each(['subscribe', 'unsubscribe', 'error', 'unknown'])(
  'a socket keeps working after malformed %s events',
  async (eventName) => {
    const socket = openWebSocket(await startQuoteServer());

    for (const payload of [...listMalformedCopies(['2330']), Buffer.from([0]), () => undefined]) {
      socket.emit(eventName, payload);
    }

    expect(await requestPrice(socket)).toBe(50);
  },
);

test('a malformed handshake is accepted as a guest or refused as unauthorized', async () => {
  const server = await startQuoteServer();

  const outcomes = listMalformedFields({ token: '', batch: true }).map((auth) => {
    const socket = openWebSocket(server, auth);
    return new Promise((resolve) => {
      socket.on('connect', () => resolve('connected'));
      socket.on('connect_error', (error) => resolve(error.message));
    });
  });

  expect(new Set(await Promise.all(outcomes))).toEqual(new Set(['connected', 'unauthorized']));
});

test('a malformed packet affects no other socket', async () => {
  const server = await startQuoteServer();
  // The digits are socket.io's packet types: connect, event and binary event.
  const packets = ['0', '2', '51-'].flatMap((type) =>
    MALFORMED_VALUES.map((value) => type + formatAsText(value)),
  );

  for (const packet of packets) {
    const socket = openWebSocket(server);
    await once(socket, 'connect');
    socket.io.engine.write(packet);
    socket.disconnect();
  }

  expect(await requestPrice(openWebSocket(server))).toBe(50);
});
