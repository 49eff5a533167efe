import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects a client to a test server, and closes it when the current test finishes. */
export function openSocket(server, options = {}) {
  const socket = io(server.url, { forceNew: true, ...options });
  onTestFinished(() => socket.close());
  return socket;
}
