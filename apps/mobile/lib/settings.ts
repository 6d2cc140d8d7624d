import { z } from 'zod';

/** Expo inlines these environment variables when it bundles the app. */
export const settingsSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .union([z.url({ protocol: /^https?$/ }), z.string().regex(/^\/(?!\/)/)], {
      error: 'Expected an http(s) URL, or on the web a path such as /api',
    })
    .transform((url) => url.replace(/\/$/, '')),
  EXPO_PUBLIC_BUGSNAG_API_KEY: z
    .string()
    .regex(/^[0-9a-f]{32}$/i, 'Expected 32 hexadecimal digits'),
});
