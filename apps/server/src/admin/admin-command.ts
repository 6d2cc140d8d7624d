import { createContext, runInTransaction, type Context } from '../platform/context';
import { createLogger } from '../platform/monitoring/logger';
import type { FileStore, Services } from '../platform/services';
import {
  createDatabase,
  createLender,
  createPhotoStore,
  createSmsGateway,
  systemClock,
} from '../platform/settings/create-services';
import { readSettings } from '../platform/settings/read-settings';
import {
  authSettings,
  databaseSettings,
  lenderSettings,
  photoSettings,
  smsSettings,
} from '../platform/settings/schema';

/** Each getter reads its settings on use, so a command needs only those of the services it uses. */
function createCommandServices(): Services {
  const logger = createLogger('warn', process.stderr);
  let photoStore: FileStore | undefined;
  return {
    database: createDatabase(readSettings(databaseSettings), logger),
    clock: systemClock,
    logger,
    crashReporter: { reportError: (error) => logger.error({ err: error }, 'Command failed') },
    get authSecret() {
      return readSettings(authSettings).AUTH_SECRET;
    },
    get files() {
      return (photoStore ??= createPhotoStore(readSettings(photoSettings)));
    },
    get sms() {
      return createSmsGateway(readSettings(smsSettings));
    },
    get dailySmsLimit() {
      return readSettings(smsSettings).DAILY_SMS_LIMIT;
    },
    get lender() {
      return createLender(readSettings(lenderSettings));
    },
  };
}

/** Runs `work`, and then closes the database. To fail, `work` throws an OperatorError. */
export async function runWithServices<Result>(
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = createCommandServices();
  try {
    return await work(services);
  } finally {
    await services.database.close();
  }
}

/** Runs one action in a transaction, with no actor. */
export function runAction<Result>(action: (context: Context) => Promise<Result>): Promise<Result> {
  return runWithServices((services) => runInTransaction(createContext(services), action));
}
