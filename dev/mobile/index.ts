import { registerRootComponent } from 'expo';
import '@/lib/platform/preload-fonts';
import { createHttpApi } from '@/lib/api/http-api';
import { createApp } from '@/lib/create-app';
import { settingsSchema } from '@/lib/settings';
import { createConsoleCrashReporter } from './console-crash-reporter';

const settings = settingsSchema
  .pick({ EXPO_PUBLIC_API_URL: true })
  .parse({ EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(
  createApp({
    api: createHttpApi(settings.EXPO_PUBLIC_API_URL),
    crashReporter: createConsoleCrashReporter(),
  }),
);
