import { startDevServerProcess } from '@hongpan/dev/test/devServerProcess';

/** Jest's global setup: one dev server for each worker, so that parallel tests share no price. */
export default async function startServers({ maxWorkers }) {
  globalThis.devServers = await Promise.all(
    Array.from({ length: maxWorkers }, () => startDevServerProcess({ isFeedPaused: true })),
  );
  process.env.DEV_SERVER_URLS = globalThis.devServers.map((server) => server.url).join(' ');
}
