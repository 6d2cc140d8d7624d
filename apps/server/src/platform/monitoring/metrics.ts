import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { getRoutePattern } from '../http/request-log';
import type { Services } from '../services';
import { applyQueryTimeout } from './query-timeout';

/** The gauges read the database on each scrape, so every process reports the same values. */
export function createMetricsRegistry({ database, clock, logger }: Services): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function addGauge(
    name: string,
    help: string,
    readValue: () => Promise<number>,
    valueOnError = NaN,
  ): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        try {
          this.set(await applyQueryTimeout(readValue()));
        } catch (error) {
          logger.warn({ err: error, metricName: name }, 'Metric could not be read');
          this.set(valueOnError);
        }
      },
    });
  }

  function getAgeSeconds(instant: Date): number {
    return Math.max(0, clock.getNow().getTime() - instant.getTime()) / 1000;
  }

  addGauge(
    'ponleu_database_up',
    '1 if PostgreSQL answers, otherwise 0',
    () => database.checkConnection().then(() => 1),
    0,
  );
  addGauge(
    'ponleu_nightly_run_age_seconds',
    'Time since the nightly job last finished',
    async () => {
      const run = await database.stores.operations.findLatestNightlyRun();
      return run ? getAgeSeconds(run.finishedAt) : Infinity;
    },
  );
  addGauge(
    'ponleu_oldest_unsent_sms_age_seconds',
    'Time since the oldest unsent SMS fell due',
    async () => {
      const dueAt = await database.stores.messages.findOldestSmsDueAt();
      return dueAt ? getAgeSeconds(dueAt) : 0;
    },
  );
  return registry;
}

export function registerRequestMetrics(api: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'ponleu_http_request_duration_seconds',
    help: 'Duration of API requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  api.addHook('onResponse', (request, reply, done) => {
    durations.observe(
      { method: request.method, route: getRoutePattern(request), status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });
}

/** A server of its own, so that the metrics are not reachable on the public port. */
export function buildMetricsServer(registry: Registry): FastifyInstance {
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
