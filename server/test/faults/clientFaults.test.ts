import { createSymbols } from '@hongpan/core/test/watchlistFixtures';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { runInTransaction } from '../../src/database/pool';
import { lockMarketData } from '../../src/marketData/lockMarketData';
import { countBlockedQueries } from '../testDatabase';
import { createFaultEnvironment, postPrice } from './faultEnvironment';

/** Returns a connected client that reads nothing until `resumeReading`. */
async function connectPausedClient(server) {
  const options = { forceNew: true, transports: ['websocket'], auth: { batch: true } };
  const socket = io(server.url, options);
  await once(socket, 'connect');
  const webSocket = socket.io.engine.transport.ws;
  onTestFinished(() => {
    socket.disconnect();
    webSocket.terminate();
  });
  webSocket.pause();
  return { socket, resumeReading: () => webSocket.resume() };
}

test('nothing is queued for a client that stops reading, and it resumes at the latest price', async () => {
  const symbols = createSymbols(2000);
  const server = await (await createFaultEnvironment(symbols)).startServer();
  const { socket, resumeReading } = await connectPausedClient(server);
  const prices = [];
  socket.on('quote', ({ symbol, last }) => symbol === symbols[0] && prices.push(last));
  // Each subscription asks for 500 kB of quotes, so 200 far exceed the kernel's buffers.
  for (let index = 0; index < 200; index++) {
    socket.emit('subscribe', symbols);
    await server.sendRequest('GET', '/readyz');
  }
  await postPrice(server, 103, symbols[0]);

  resumeReading();
  await expect.poll(() => prices.at(-1)).toBe(103);

  expect(prices.length).toBeLessThan(100);
});

test('SIGTERM ends a server whose client has stopped reading', async () => {
  const server = await (await createFaultEnvironment()).startServer();
  await connectPausedClient(server);

  const { exitCode } = await server.stopProcess('SIGTERM');

  expect(exitCode).toBe(0);
});

test('SIGTERM lets a request in progress finish', async () => {
  const { pool, startServer } = await createFaultEnvironment();
  const server = await startServer();
  const isListening = () => fetch(`${server.url}/readyz`).then(Boolean, () => false);

  const [reply, exit] = await runInTransaction(pool, async (client) => {
    await lockMarketData(client, 'real');
    const pendingReply = postPrice(server, 101);
    await expect.poll(() => countBlockedQueries(pool)).toBe(1);
    const pendingExit = server.stopProcess('SIGTERM');
    await expect.poll(isListening).toBe(false);
    return [pendingReply, pendingExit];
  });

  expect(await reply).toMatchObject({ accepted_count: 1 });
  expect(await exit).toMatchObject({ exitCode: 0 });
});
