import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const POSTGRES_PORT = 5432;

/** Forwards a loopback port to the test's database or SMTP server, and injects network faults. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = [];
  let isCut = false;

  function forwardData(source, destination) {
    sockets.push(source);
    source.pipe(destination);
    for (const eventName of ['error', 'close']) source.on(eventName, () => destination.destroy());
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isCut) return clientSocket.destroy();
    const targetSocket = connect({ host: hostname, port: port || POSTGRES_PORT, noDelay: true });
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Closes every connection, and each new one until `restoreConnections`. */
  function cutConnections() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    cutConnections();
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    cutConnections,
    restoreConnections() {
      isCut = false;
    },
    /** Leaves the current connections open but silent, as a firewall that drops them does. */
    freezeConnections() {
      for (const socket of sockets) socket.unpipe();
    },
  };
}
