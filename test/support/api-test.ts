import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from './test-server';

/** Gives each test a server of its own, whose clock stands at START_TIME. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
});
