import { nineDigitsField } from '@ponleu/contract';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const port = z.coerce.number('must be an integer from 1 to 65535').int().min(1).max(65_535);
const positiveInteger = z.coerce
  .number('must be a positive integer, without separators')
  .int()
  .positive();
const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
const encryptionKey = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits (openssl rand -hex 32)')
  .transform((hex) => Buffer.from(hex, 'hex'));

/** A comma-separated list, empty by default. */
function createListSetting<Item>(
  item: z.ZodType<Item, string>,
): z.ZodType<Item[], string | undefined> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter((part) => part !== ''))
    .pipe(z.array(item));
}

export const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
});

export const authSettings = z.object({
  AUTH_SECRET: z
    .string()
    .min(
      MIN_SECRET_LENGTH,
      `must have at least ${MIN_SECRET_LENGTH} characters (openssl rand -hex 32)`,
    ),
});

export const smsSettings = z.object({
  KANNEL_URL: httpUrl,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  KANNEL_SENDER: z.string(),
  DAILY_SMS_LIMIT: positiveInteger.default(5_000),
});

export const lenderSettings = z.object({
  LENDER_NAME: z.string(),
  LENDER_ABA_ACCOUNT_NO: z
    .string()
    .refine((text) => nineDigitsField.safeParse(text).success, 'must have 9 digits')
    .pipe(nineDigitsField),
  LENDER_ABA_ACCOUNT_NAME: z.string(),
  // An EMV QR payload starts with its format indicator and ends with its checksum field.
  LENDER_KHQR: z
    .string()
    .regex(/^000201.+6304[0-9a-f]{4}$/i, 'must be the whole KHQR payload that the bank issued')
    .optional(),
});

export const photoSettings = z
  .object({ PHOTO_KEY: encryptionKey, PHOTO_PREVIOUS_KEYS: createListSetting(encryptionKey) })
  .and(
    z.discriminatedUnion(
      'PHOTO_STORE',
      [
        z.object({ PHOTO_STORE: z.literal('directory'), PHOTO_DIRECTORY: z.string() }),
        z.object({
          PHOTO_STORE: z.literal('s3'),
          S3_ENDPOINT: httpUrl,
          S3_REGION: z.string().default('us-east-1'),
          S3_BUCKET: z.string(),
          S3_ACCESS_KEY_ID: z.string(),
          S3_SECRET_ACCESS_KEY: z.string(),
        }),
      ],
      'must be "directory" or "s3"',
    ),
  );

const httpSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  ALLOWED_ORIGINS: createListSetting(httpUrl.transform((url) => new URL(url).origin)),
  TRUSTED_PROXIES: createListSetting(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ),
  ADDRESS_REQUESTS_PER_MINUTE: positiveInteger.default(6_000),
  ADDRESS_SIGN_INS_PER_HOUR: positiveInteger.default(300),
});

const monitoringSettings = z.object({
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.default(9464),
  BUGSNAG_API_KEY: z
    .string()
    .regex(/^[0-9a-f]{32}$/i, 'must be 32 hexadecimal digits')
    .optional(),
  BUGSNAG_ENDPOINT: httpUrl.optional(),
});

/** Every setting. The server and the worker check all; a command checks the groups that it uses. */
export const settingsSchema = databaseSettings
  .and(authSettings)
  .and(smsSettings)
  .and(lenderSettings)
  .and(photoSettings)
  .and(httpSettings)
  .and(monitoringSettings);

export type Settings = z.output<typeof settingsSchema>;
