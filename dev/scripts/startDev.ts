// `npm run dev`: the API with its stand-ins, and Expo for a phone and the browser preview.
import { runEntryPoint } from '@hongpan/server/configurationError';
import { parseSettings, settingsSchema } from '@hongpan/server/settings';
import getPort, { portNumbers } from 'get-port';
import { networkInterfaces } from 'node:os';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { renderUnicodeCompact } from 'uqr';
import { getDatabaseUrl } from '../server/devDatabase';
import { startDevServer } from '../server/startDevServer';
import { spawnExpo } from './expoCli';

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

/** Resolves once Expo has bundled the preview, so that the printed address opens at once. */
async function waitForPreview(previewUrl: string): Promise<void> {
  let page: Response | null = null;
  while (!page?.ok) {
    await waitForDelay(250);
    page = await fetch(previewUrl).catch(() => null);
  }
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, previewUrl))).arrayBuffer();
}

function printAddresses(apiPort: string, expoPort: number): void {
  const lanAddress = findLanAddress();
  const phoneUrl = lanAddress && `exp://${lanAddress}:${expoPort}`;
  if (phoneUrl) console.log(`\n${renderUnicodeCompact(phoneUrl)}`);
  console.log(`
Hongpan is running. Ctrl-C stops it.
  Browser preview  http://localhost:${expoPort}
  Phone (Expo Go)  ${phoneUrl ?? 'needs a network connection'}
  API              http://localhost:${apiPort}
`);
}

await runEntryPoint(async () => {
  // `.env` is not read: it names the production database, which test logins must never reach.
  const settings = parseSettings(settingsSchema.pick({ PORT: true }), process.env);
  const server = await startDevServer({
    databaseUrl: getDatabaseUrl(),
    // A phone reaches the API over the local network.
    host: process.env.HOST || '0.0.0.0',
    port: settings.PORT,
  });
  const apiPort = new URL(server.url).port;
  const expoPort = await getPort({ port: portNumbers(8081, 8099) });
  console.log(`The API is at http://localhost:${apiPort}. Bundling the app…`);

  const expo = spawnExpo('dev', ['start', '--port', String(expoPort)], {
    EXPO_PUBLIC_API_PORT: apiPort,
  });
  expo.once('exit', (exitCode) => void server.stop().then(() => process.exit(exitCode)));
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(event, () => expo.kill());
  }

  await waitForPreview(`http://localhost:${expoPort}`);
  printAddresses(apiPort, expoPort);
});
