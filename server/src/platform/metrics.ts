import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { addSecondsToNow, NOW } from './database/database';
import type { Platform } from './platform';
import { StartupError } from './startup-error';

type MetricsDependencies = Pick<Platform, 'db' | 'http' | 'settings' | 'sockets'>;

function addGauge(
  registry: Registry,
  name: string,
  help: string,
  readValue: () => Promise<number> | number,
): void {
  new Gauge({
    name,
    help,
    registers: [registry],
    async collect() {
      // The other metrics matter most when the database is down, so a failed query must not fail the scrape.
      this.set(await Promise.resolve(readValue()).catch(() => NaN));
    },
  });
}

function createRegistry({ db, http, sockets }: MetricsDependencies): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'other', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const rowCount = db.fn.countAll<number>().as('rowCount');
  addGauge(registry, 'socket_connections', 'Open sockets of this process', sockets.countConnections);
  addGauge(registry, 'jobs_due', 'Jobs that wait for a worker', async () => {
    return (await db.selectFrom('jobs').select(rowCount).where('runAt', '<=', NOW).executeTakeFirstOrThrow())
      .rowCount;
  });
  addGauge(
    registry,
    'payments_unanswered',
    'Charges and refunds without an answer after a minute',
    async () => {
      const attempts = db
        .selectFrom('paymentAttempts')
        .where('status', 'in', ['pending', 'stuck'])
        .where('createdAt', '<', addSecondsToNow(-60));
      return (await attempts.select(rowCount).executeTakeFirstOrThrow()).rowCount;
    },
  );
  return registry;
}

/** Serves Prometheus metrics on a port of their own, never on the public one. Does nothing without `METRICS_PORT`. */
export async function serveMetrics(dependencies: MetricsDependencies): Promise<void> {
  const { METRICS_HOST: host, METRICS_PORT: port } = dependencies.settings;
  if (port === undefined) return;
  const registry = createRegistry(dependencies);
  const metricsHttp = Fastify();
  metricsHttp.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await metricsHttp.listen({ host, port }).catch(() => {
    throw new StartupError(
      `Metrics cannot be served at ${host}:${port}: correct METRICS_HOST or METRICS_PORT.`,
    );
  });
  dependencies.http.addHook('onClose', () => metricsHttp.close());
}
