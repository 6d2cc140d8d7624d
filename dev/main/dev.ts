import { buildApi } from '@ponleu/server/build-api';
import { startWorker } from '@ponleu/server/platform/jobs/worker';
import closeWithGrace from 'close-with-grace';
import { program } from 'commander';
import type { ChildProcess } from 'node:child_process';
import { registerDevRoutes } from '../controls/routes';
import { DEV_APP_DIRECTORY, spawnExpo } from '../expo-cli';
import { exitWithError } from '../setup-error';
import { openFakeBackend, openPostgresBackend } from './backend';
import { findLanAddress, readFreePort } from './network';
import { printSms, printStartupSummary } from './terminal';

interface DevOptions {
  app: boolean;
  fake: boolean;
  reset: boolean;
  lan: boolean;
}

function startApp(port: number, apiUrl: string, lan: boolean): ChildProcess {
  return spawnExpo(['start', '--web', lan ? '--lan' : '--localhost', '--port', String(port)], {
    projectDirectory: DEV_APP_DIRECTORY,
    // Expo turns off reloading when CI is set.
    env: { EXPO_PUBLIC_API_URL: apiUrl, CI: undefined },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function startDev(options: DevOptions): Promise<void> {
  const listenHost = options.lan ? '0.0.0.0' : '127.0.0.1';
  const publicHost = options.lan ? findLanAddress() : 'localhost';
  const apiPort = await readFreePort('PORT', 3000, listenHost);
  const appPort = options.app ? await readFreePort('APP_PORT', 8081, listenHost) : null;
  const apiUrl = `http://${publicHost}:${apiPort}`;

  const backend = await (options.fake ? openFakeBackend() : openPostgresBackend(options));
  const { services } = backend;
  services.sms.onSend = (sms) => void printSms(services, sms).catch(console.error);
  const api = await buildApi(services, {
    allowedOrigins: appPort
      ? [publicHost, 'localhost', '127.0.0.1'].map((host) => `http://${host}:${appPort}`)
      : [],
    trustedProxies: false,
    addressLimits: null,
  });
  registerDevRoutes(api, backend);
  await api.listen({ host: listenHost, port: apiPort });
  const worker = startWorker(services);
  const app = appPort ? startApp(appPort, apiUrl, options.lan) : null;
  process.on('exit', () => app?.kill());
  app?.on('exit', (exitCode) => exitCode && process.exit(exitCode));

  closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    api.server.closeAllConnections();
    await Promise.all([api.close(), worker.stop()]);
    await services.database.close();
  });
  printStartupSummary({ apiUrl, appUrl: appPort ? `http://${publicHost}:${appPort}` : null });
}

await program
  .name('npm run dev --')
  .option('--reset', 'restore the seed and the clock', false)
  .option('--lan', 'listen on the local network too, for a phone', false)
  .option('--fake', 'use in-memory stores instead of PostgreSQL', false)
  .option('--no-app', 'run only the API and the worker')
  .action(startDev)
  .parseAsync()
  .catch(exitWithError);
