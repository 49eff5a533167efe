import { loadSampleData } from '../sample-data/loadSampleData';
import { createSocketNotifier } from './alerts/delivery/notifier';
import { activationCodeVerifier } from './billing/activationCodes';
import { systemClock } from './clock';
import { runEntryPoint } from './configurationError';
import { createServer } from './createServer';
import { runOnMigratedDatabase } from './database/migrateDatabase';
import type { HttpServer } from './http/createHttpServer';
import { startListening } from './http/startListening';
import { startMetricsServer } from './operations/metrics';
import { createHttpFeed } from './quotes/httpFeed';
import { loadSettings, settingsSchema } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Finishes the requests in progress, after which the process has nothing left to run. */
async function shutDownServer(http: HttpServer): Promise<void> {
  setTimeout(() => {
    http.log.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await http.close();
}

await runEntryPoint(async () => {
  const settings = loadSettings(settingsSchema);
  await runOnMigratedDatabase(settings.DATABASE_URL, (pool) => loadSampleData(pool, systemClock));

  const context = await createServer({
    databaseUrl: settings.DATABASE_URL,
    clock: systemClock,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    marketFeeds: [createHttpFeed(settings.FEED_TOKEN)],
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    authSecret: settings.AUTH_SECRET,
    receiptVerifier: activationCodeVerifier,
    purchaseUrl: settings.PURCHASE_URL,
    createNotifier: createSocketNotifier,
  });
  if (settings.METRICS_PORT !== undefined) {
    await startMetricsServer(context, settings.METRICS_HOST, settings.METRICS_PORT);
  }
  const { http } = context;
  const url = await startListening(http, settings.HOST, settings.PORT);

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDownServer(http));
  console.log(`Hongpan is listening at ${url}`);
});
