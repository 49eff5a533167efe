import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const POSTGRES_PORT = 5432;

/** Listens on a loopback port until the current test finishes. By default, it never answers. */
export async function startTcpServer(handleConnection) {
  const server = createServer({ noDelay: true }, handleConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return server;
}

/** Forwards a loopback port to the test's database or SMTP server, and injects network faults. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = [];
  let isCut = false;
  let textToDrop = null;

  function forwardData(source, destination) {
    sockets.push(source);
    source.on('data', (chunk) => {
      if (textToDrop === null || !chunk.includes(textToDrop)) return destination.write(chunk);
      textToDrop = null;
      source.destroy();
      server.emit('dataDropped');
    });
    for (const eventName of ['error', 'close'])
      source.on(eventName, () => destination.destroySoon());
  }

  const server = await startTcpServer((clientSocket) => {
    if (isCut) return clientSocket.destroy();
    const targetSocket = connect({ host: hostname, port: port || POSTGRES_PORT, noDelay: true });
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });

  /** Closes every connection, and each new one until `restoreConnections`. */
  function cutConnections() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  /** Closes every connection and the port, so that new connections are refused. */
  function stopProxy() {
    cutConnections();
    server.close();
  }
  onTestFinished(stopProxy);

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    cutConnections,
    stopProxy,
    restoreConnections() {
      isCut = false;
    },
    /** Leaves the current connections open but silent, as a firewall that drops them does. */
    freezeConnections() {
      for (const socket of sockets) socket.pause();
    },
    /** Closes the next connection that carries `text`, without forwarding it, and then resolves. */
    cutConnectionAtText(text) {
      textToDrop = text;
      return once(server, 'dataDropped');
    },
  };
}
