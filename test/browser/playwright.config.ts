import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: ['../support/require-postgres.ts', './support/global-setup.ts'],
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from Cambodia, so that a date in the device's zone shows as a failure.
    timezoneId: 'America/Los_Angeles',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
