import type { Logger } from 'pino';
import type { z } from 'zod';
import type { Database } from '../../stores';
import { createPostgresDatabase } from '../database/postgres';
import { createDirectoryFileStore } from '../files/directory-file-store';
import { createEncryptedFileStore } from '../files/encrypted-file-store';
import { createS3FileStore } from '../files/s3-file-store';
import type { Clock, FileStore, Services, SmsGateway } from '../services';
import { createKannelGateway } from '../sms/kannel-gateway';
import type { databaseSettings, lenderSettings, photoSettings, smsSettings } from './schema';

export const systemClock: Clock = { getNow: () => new Date() };

export function createDatabase(
  settings: z.output<typeof databaseSettings>,
  logger: Logger,
): Database {
  return createPostgresDatabase({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    onConnectionError: (error) => logger.warn({ err: error }, 'PostgreSQL connection was lost'),
  });
}

export function createSmsGateway(settings: z.output<typeof smsSettings>): SmsGateway {
  return createKannelGateway({
    url: settings.KANNEL_URL,
    username: settings.KANNEL_USERNAME,
    password: settings.KANNEL_PASSWORD,
    sender: settings.KANNEL_SENDER,
  });
}

export function createPhotoStore(settings: z.output<typeof photoSettings>): FileStore {
  const store =
    settings.PHOTO_STORE === 'directory'
      ? createDirectoryFileStore(settings.PHOTO_DIRECTORY)
      : createS3FileStore({
          endpoint: settings.S3_ENDPOINT,
          region: settings.S3_REGION,
          bucket: settings.S3_BUCKET,
          accessKeyId: settings.S3_ACCESS_KEY_ID,
          secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
        });
  return createEncryptedFileStore(store, {
    currentKey: settings.PHOTO_KEY,
    previousKeys: settings.PHOTO_PREVIOUS_KEYS,
  });
}

export function createLender(settings: z.output<typeof lenderSettings>): Services['lender'] {
  return {
    name: settings.LENDER_NAME,
    payTo: {
      accountNo: settings.LENDER_ABA_ACCOUNT_NO,
      accountName: settings.LENDER_ABA_ACCOUNT_NAME,
      khqr: settings.LENDER_KHQR ?? null,
    },
  };
}
