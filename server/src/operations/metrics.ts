import Fastify from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { ConfigurationError } from '../configurationError';
import type { ServerContext } from '../serverContext';

function registerRequestMetrics({ http }: ServerContext, registry: Registry): void {
  const durations = new Histogram({
    name: 'hongpan_http_request_duration_seconds',
    help: 'Time to answer an HTTP request.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // The label is the route's pattern, because URLs would make the number of series unbounded.
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

function registerTickMetrics({ tickObservers }: ServerContext, registry: Registry): void {
  const tickCounter = new Counter({
    name: 'hongpan_ticks_total',
    help: 'Ticks that this server accepted, with the currency crosses that they moved.',
    registers: [registry],
  });
  tickObservers.push((_client, ticks) => Promise.resolve(tickCounter.inc(ticks.length)));
}

function registerGauges({ io, pool, feedMonitor }: ServerContext, registry: Registry): void {
  function addGauge(name: string, help: string, getValue: () => number | Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: async () => gauge.set(await getValue()),
    });
  }

  /** Returns NaN while PostgreSQL is unreachable, so that the other metrics are still served. */
  function countJobs(condition: string): Promise<number> {
    return pool
      .query<{ count: number }>(`SELECT count(*) FROM graphile_worker.jobs WHERE ${condition}`)
      .then(({ rows }) => Number(rows[0]?.count))
      .catch(() => NaN);
  }

  addGauge('hongpan_sockets', 'Connected sockets.', () => io.engine.clientsCount);
  addGauge(
    'hongpan_stalled_markets',
    'Open markets whose feed has stopped.',
    () => feedMonitor.listStalledMarkets().length,
  );
  addGauge(
    'hongpan_database_waiting_queries',
    'Queries that wait for a connection of the pool.',
    () => pool.waitingCount,
  );
  addGauge('hongpan_due_jobs', 'Jobs of all servers that are due or running.', () =>
    countJobs('run_at <= now() AND attempts < max_attempts'),
  );
  addGauge('hongpan_failed_jobs', 'Jobs of all servers whose last attempt failed.', () =>
    countJobs('last_error IS NOT NULL'),
  );
}

/** Serves GET /metrics on a listener of its own, and returns its URL. Call it before `http.listen`. */
export function startMetricsServer(
  context: ServerContext,
  host: string,
  port: number,
): Promise<string> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerRequestMetrics(context, registry);
  registerTickMetrics(context, registry);
  registerGauges(context, registry);

  const metricsServer = Fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  context.http.addHook('onClose', () => metricsServer.close());
  return metricsServer.listen({ host, port }).catch(({ message }: Error) => {
    throw new ConfigurationError(`Cannot serve metrics (${message}). Set another METRICS_PORT.`);
  });
}
