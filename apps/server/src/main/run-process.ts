import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { destination } from 'pino';
import type { Registry } from 'prom-client';
import { buildApi } from '../build-api';
import { migrateDatabase } from '../platform/database/migrate';
import { startWorker } from '../platform/jobs/worker';
import { createBugsnagReporter } from '../platform/monitoring/bugsnag-reporter';
import { createLogger } from '../platform/monitoring/logger';
import {
  buildMetricsServer,
  createMetricsRegistry,
  registerRequestMetrics,
} from '../platform/monitoring/metrics';
import type { Services } from '../platform/services';
import {
  createDatabase,
  createLender,
  createPhotoStore,
  createSmsGateway,
  systemClock,
} from '../platform/settings/create-services';
import { readSettings } from '../platform/settings/read-settings';
import { settingsSchema, type Settings } from '../platform/settings/schema';
import { limitHeapGrowth } from './limit-heap-growth';
import { checkPhotoStore } from './check-photo-store';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const LOG_BUFFER_BYTES = 4_096;
const LOG_FLUSH_INTERVAL_MS = 250;

/** 'server' runs the API and the worker in one process. */
type ProcessType = 'server' | 'api' | 'worker';

async function startApi(
  services: Services,
  settings: Settings,
  registry: Registry,
): Promise<FastifyInstance> {
  const api = await buildApi(services, {
    allowedOrigins: settings.ALLOWED_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    addressLimits: {
      requestsPerMinute: settings.ADDRESS_REQUESTS_PER_MINUTE,
      signInsPerHour: settings.ADDRESS_SIGN_INS_PER_HOUR,
    },
  });
  registerRequestMetrics(api, registry);
  // Closing ends only idle connections. Without this, a busy one would stay open after its reply.
  api.addHook('preClose', async () => {
    api.server.keepAliveTimeout = 1;
  });
  await api.listen({ host: settings.HOST, port: settings.PORT });
  return api;
}

/** Checks the settings, migrates, and runs until a signal or an uncaught error. */
export async function runProcess(processType: ProcessType): Promise<void> {
  limitHeapGrowth();
  const settings = readSettings(settingsSchema);
  const logger = createLogger(
    settings.LOG_LEVEL,
    destination({ sync: false, minLength: LOG_BUFFER_BYTES, periodicFlush: LOG_FLUSH_INTERVAL_MS }),
  );
  const { BUGSNAG_API_KEY: apiKey, BUGSNAG_ENDPOINT: endpoint } = settings;
  const bugsnag = apiKey ? createBugsnagReporter({ apiKey, endpoint, processType, logger }) : null;
  if (!bugsnag) logger.warn('BUGSNAG_API_KEY is not set, so errors are only logged');
  const services: Services = {
    database: createDatabase(settings, logger),
    sms: createSmsGateway(settings),
    files: createPhotoStore(settings),
    clock: systemClock,
    crashReporter: { reportError: (error, user) => bugsnag?.reportError(error, user) },
    logger,
    authSecret: settings.AUTH_SECRET,
    dailySmsLimit: settings.DAILY_SMS_LIMIT,
    lender: createLender(settings),
  };

  await services.database.checkConnection();
  await checkPhotoStore(services.files, settings);
  await migrateDatabase(settings.DATABASE_URL);
  const registry = createMetricsRegistry(services);
  const metricsServer = buildMetricsServer(registry);
  await metricsServer.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT });
  const api = processType === 'worker' ? null : await startApi(services, settings, registry);
  const worker = processType === 'api' ? null : startWorker(services);

  closeWithGrace(
    {
      delay: SHUTDOWN_TIMEOUT_MS,
      logger: false,
      onTimeout: () => logger.error('Shutdown timed out'),
    },
    async ({ err, signal }) => {
      if (err) {
        logger.fatal({ err }, 'Uncaught error');
        services.crashReporter.reportError(err);
      }
      logger.info({ signal }, 'Shutting down');
      await Promise.all([api?.close(), worker?.stop(), metricsServer.close()]);
      await Promise.all([services.database.close(), bugsnag?.flushReports()]);
    },
  );
  logger.info({ processType }, 'Process started');
}
