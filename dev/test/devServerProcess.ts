// Jest loads this file as CommonJS, so it can use neither import.meta nor an ESM-only package.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { dropDatabase, generateTestDatabaseUrl } from '../server/devDatabase';

function resolveEntryPath() {
  return createRequire(join(process.cwd(), 'package.json')).resolve('@hongpan/dev/server/main');
}

/** Starts the dev API on a new database and a free port. `stop` ends it and drops the database. */
export async function startDevServerProcess({ isFeedPaused = false } = {}) {
  const databaseUrl = generateTestDatabaseUrl();
  const child = fork(resolveEntryPath(), isFeedPaused ? ['--pause-feed'] : [], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' },
  });
  const exit = once(child, 'exit');

  async function stopProcess() {
    if (child.connected) child.disconnect();
    await exit;
    await dropDatabase(databaseUrl);
  }

  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') {
    await stopProcess();
    throw new Error(`dev/server/main.ts exited with code ${child.exitCode} before it listened`);
  }
  return { url, databaseUrl, stop: stopProcess };
}
