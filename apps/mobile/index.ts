import { registerRootComponent } from 'expo';
import '@/lib/platform/preload-fonts';
import { createHttpApi } from '@/lib/api/http-api';
import { createBugsnagReporter } from '@/lib/crash-reports/bugsnag-reporter';
import { createApp } from '@/lib/create-app';
import { startBugsnagClient } from '@/lib/platform/bugsnag-client';
import { settingsSchema } from '@/lib/settings';

const settings = settingsSchema.parse({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});

registerRootComponent(
  createApp({
    api: createHttpApi(settings.EXPO_PUBLIC_API_URL),
    crashReporter: createBugsnagReporter(startBugsnagClient, {
      apiKey: settings.EXPO_PUBLIC_BUGSNAG_API_KEY,
    }),
  }),
);
