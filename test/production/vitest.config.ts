import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/production/*.test.ts'],
    globalSetup: ['test/support/require-postgres.ts', 'test/production/support/require-build.ts'],
    testTimeout: 300_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 150_000, interval: 100 } },
    maxWorkers: 2,
  },
});
