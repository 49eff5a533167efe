import { createDevApi } from '@hongpan/dev/test/devApi';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { FEED_TOKEN } from './testServer';

const ENTRY_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url));
const LISTENING_LINE = /Hongpan is listening at (\S+)\n/;

/** Runs the production entry point with `settings` until the current test finishes. */
export async function startServerProcess(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      METRICS_PORT: '',
      MAIL_FROM: 'no-reply@hongpan.test',
      AUTH_SECRET: 'a-secret-for-this-test-only',
      FEED_TOKEN,
      ...settings,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exit = once(child, 'close');

  async function stopProcess(signal) {
    child.kill(signal);
    const [exitCode] = await exit;
    return { exitCode, output };
  }
  onTestFinished(() => stopProcess('SIGKILL'));

  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const match = LISTENING_LINE.exec(output);
      if (match) resolve(match[1]);
    });
    child.on('close', () => reject(new Error(`The server exited before it listened:\n${output}`)));
  });
  return { url, sendRequest: createDevApi(url).sendRequest, stopProcess };
}
