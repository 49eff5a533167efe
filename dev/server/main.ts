import { runEntryPoint } from '@hongpan/server/configurationError';
import { parseSettings, settingsSchema } from '@hongpan/server/settings';
import { parseArgs } from 'node:util';
import { getDatabaseUrl } from './devDatabase';
import { startDevServer } from './startDevServer';

// Runs the API with the stand-ins and without Expo.
await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { 'pause-feed': { type: 'boolean' } } });
  const settings = parseSettings(settingsSchema.pick({ HOST: true, PORT: true }), process.env);

  const server = await startDevServer({
    databaseUrl: getDatabaseUrl(),
    host: settings.HOST,
    port: settings.PORT,
    isFeedPaused: values['pause-feed'],
  });

  // 'disconnect' means that the test runner that forked this process has ended.
  for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) {
    process.once(event, () => void server.stop());
  }
  process.send?.(server.url);
  console.log(`The Hongpan dev API is listening at ${server.url}`);
});
