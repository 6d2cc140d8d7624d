import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker holds up to 6 connections, and a stock PostgreSQL allows 100.
    maxWorkers: 4,
    isolate: false,
    setupFiles: ['test/support/seed-properties.ts'],
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{packages,apps/server,dev}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: ['test/{api,postgres,simulation}/**/*.test.ts'],
          globalSetup: ['test/support/require-postgres.ts'],
          env: { TEST_BACKEND: 'postgres' },
        },
      },
      {
        extends: true,
        test: {
          name: 'memory',
          include: ['test/api/**/*.test.ts'],
          env: { TEST_BACKEND: 'memory' },
        },
      },
    ],
  },
});
