import { exportProject, getProjectDirectory } from '@hongpan/dev/scripts/expoCli';
import express from 'express';
import { once } from 'node:events';
import { join } from 'node:path';

/** Playwright's global setup: bundles the dev entry point for the browser and serves it. */
export default async function servePreview() {
  await exportProject('dev', ['--platform', 'web']);

  const root = join(getProjectDirectory('dev'), 'dist');
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;

  return () => server.close();
}
