import { test as baseTest, expect } from '@playwright/test';
import { createTickingClock } from '../../../dev/stand-ins/clock';
import {
  START_TIME,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../support/test-server';
import { startWebServer } from './web-server';

export { expect };

/** Gives each test the real API on a database of its own, and fails it on an uncaught page error. */
export const test = baseTest.extend<{ server: TestServer; serverOptions: TestServerOptions }>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const services = { clock: createTickingClock(START_TIME), ...serverOptions.services };
    const server = await startTestServer({ ...serverOptions, services });
    await provide(server);
    await server.close();
  },
  baseURL: async ({ server }, provide) => {
    const webServer = await startWebServer(server.url);
    await provide(webServer.url);
    await webServer.close();
  },
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});
