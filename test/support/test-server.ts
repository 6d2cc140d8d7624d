import { buildApi, type HttpOptions } from '@ponleu/server/build-api';
import { createPostgresDatabase } from '@ponleu/server/platform/database/postgres';
import { createMemoryDatabase } from '../../dev/memory/memory-database';
import { ApiClient } from '../../dev/scenario/api-client';
import { Scenario, type RenderPhoto } from '../../dev/scenario/scenario';
import { createManualClock } from '../../dev/stand-ins/clock';
import { createDevServices, type DevServices } from '../../dev/stand-ins/services';
import { acquireTestDatabase } from './test-database';

/** A Monday, within contact hours. */
export const START_TIME = new Date('2027-01-11T10:00:00+07:00');

export interface TestServerOptions {
  backend?: 'postgres' | 'memory';
  services?: Partial<DevServices>;
  http?: Partial<HttpOptions>;
  renderPhoto?: RenderPhoto;
}

/** Starts the real API on loopback, with a database and a clock of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { backend = process.env.TEST_BACKEND ?? 'postgres' } = options;
  const testDatabase = backend === 'postgres' ? await acquireTestDatabase() : null;
  const database = testDatabase
    ? createPostgresDatabase({
        url: testDatabase.url,
        poolSize: 5,
        onConnectionError: console.error,
      })
    : createMemoryDatabase();
  const clock = options.services?.clock ?? createManualClock(START_TIME);
  const services = { ...createDevServices(database, clock), ...options.services };
  const app = await buildApi(services, {
    allowedOrigins: [],
    trustedProxies: false,
    addressLimits: null,
    ...options.http,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(new Scenario(url, services, options.renderPhoto), {
    app,
    anonymous: new ApiClient(url),
    databaseUrl: testDatabase?.url,
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await database.close();
      await testDatabase?.release();
    },
  });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
