import { defineConfig } from '@playwright/test';
import browserConfig from '../browser/playwright.config';

export default defineConfig(browserConfig, {
  globalSetup: ['../support/require-postgres.ts', '../browser/support/global-setup.ts'],
  use: { deviceScaleFactor: 1.5 },
});
