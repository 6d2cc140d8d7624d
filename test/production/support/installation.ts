import { createPostgresDatabase } from '@ponleu/server/platform/database/postgres';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { renderBlankPhoto, Scenario } from '../../../dev/scenario/scenario';
import { createTickingClock } from '../../../dev/stand-ins/clock';
import { createDevServices } from '../../../dev/stand-ins/services';
import { createEmptyDatabase } from '../../support/empty-database';
import { startHttpRecorder } from '../../support/http-recorder';
import {
  createTemporaryDirectory,
  findFreePort,
  runChecked,
  runToExit,
  startProcess,
} from './processes';
import { SERVER_BUILD_DIRECTORY } from './require-build';

export type Environment = Record<string, string>;

/** Every required setting, with a new database and photo directory, and no gateway listening. */
export async function createSettings(overrides: Environment = {}) {
  return {
    DATABASE_URL: overrides.DATABASE_URL ?? (await createEmptyDatabase()),
    DATABASE_POOL_SIZE: '5',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PHOTO_KEY: randomBytes(32).toString('hex'),
    PHOTO_STORE: 'directory',
    PHOTO_DIRECTORY: await createTemporaryDirectory(),
    LENDER_NAME: 'Sample Lender',
    LENDER_ABA_ACCOUNT_NO: '000111222',
    LENDER_ABA_ACCOUNT_NAME: 'SAMPLE LENDER',
    KANNEL_URL: `http://127.0.0.1:${await findFreePort()}`,
    KANNEL_USERNAME: 'sample',
    KANNEL_PASSWORD: 'sample',
    KANNEL_SENDER: 'Ponleu',
    ...overrides,
  };
}

/** Runs a built entry point to its end. The default working directory has no .env file. */
export async function runEntryPoint(
  name: 'server' | 'admin',
  args: string[],
  env: Environment,
  cwd = SERVER_BUILD_DIRECTORY,
) {
  return runToExit(process.execPath, [join(SERVER_BUILD_DIRECTORY, `${name}.js`), ...args], {
    env,
    cwd,
  });
}

/** Returns the command's output, and throws if it fails. */
export function runAdmin(args: string[], env: Environment) {
  return runChecked(process.execPath, ['admin.js', ...args], { env, cwd: SERVER_BUILD_DIRECTORY });
}

export async function startEntryPoint(name: 'server' | 'api' | 'worker', settings: Environment) {
  const env = {
    PORT: String(await findFreePort()),
    METRICS_PORT: String(await findFreePort()),
    ...settings,
  };
  const child = startProcess(process.execPath, [`${name}.js`], {
    env,
    cwd: SERVER_BUILD_DIRECTORY,
  });
  await child.waitForOutput('Process started');
  return {
    ...child,
    port: env.PORT,
    url: `http://127.0.0.1:${env.PORT}`,
    readMetrics: async () => (await fetch(`http://127.0.0.1:${env.METRICS_PORT}/metrics`)).text(),
  };
}

/** Starts the built server with a gateway that gives each SMS to the returned scenario. */
export async function startScenarioServer(
  settings: Environment & { DATABASE_URL: string; AUTH_SECRET: string },
  now = new Date(),
) {
  const database = createPostgresDatabase({
    url: settings.DATABASE_URL,
    poolSize: 1,
    onConnectionError: () => undefined,
  });
  onTestFinished(() => database.close());
  const services = {
    ...createDevServices(database, createTickingClock(now)),
    authSecret: settings.AUTH_SECRET,
  };
  const gateway = await startHttpRecorder(({ query }) =>
    services.sms.sendSms({ to: query.get('to')!, text: query.get('text')! }),
  );
  const server = await startEntryPoint('server', { ...settings, KANNEL_URL: gateway.url });
  return { server, scenario: new Scenario(server.url, services, renderBlankPhoto) };
}
