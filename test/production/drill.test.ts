import { addDays, getCambodiaDate, getContactWindow } from '@ponleu/rules';
import { expect, test } from 'vitest';
import { ApiClient } from '../../dev/scenario/api-client';
import { copyClient } from './support/clients';
import {
  createSettings,
  runEntryPoint,
  startEntryPoint,
  startScenarioServer,
} from './support/installation';
import { configureKannel, startKannel } from './support/kannel';
import { startPaymentLoad } from './support/payment-load';
import { createPostgresCluster } from './support/postgres-cluster';

const LOAN_COUNT = 6;
const PAYMENTS_PER_PHASE = 40;

test('every acknowledged payment exists once after processes, PostgreSQL and the gateway fail', async () => {
  // Queued SMS wait for contact hours, so the processes run at the start of tomorrow's.
  const startTime = getContactWindow(addDays(getCambodiaDate(new Date()), 1)).start;
  const clockOffsetMs = startTime.getTime() - Date.now();
  const [cluster, kannelConfig] = await Promise.all([createPostgresCluster(), configureKannel()]);
  const [postgres, kannel] = await Promise.all([
    cluster.startPostgres(),
    startKannel(kannelConfig),
  ]);
  const settings = await createSettings({
    ...kannelConfig.settings,
    DATABASE_URL: cluster.url,
    ADDRESS_REQUESTS_PER_MINUTE: '100000',
    NODE_OPTIONS: `--import=${new URL('./support/offset-clock.js', import.meta.url).href}`,
    CLOCK_OFFSET_MS: String(clockOffsetMs),
  });

  const { server: setupServer, scenario } = await startScenarioServer(
    settings,
    new Date(Date.now() + clockOffsetMs),
  );
  const accounts = await Promise.all(
    Array.from({ length: LOAN_COUNT }, () => scenario.createActiveLoan()),
  );
  const loans = accounts.map(({ loan }) => loan);
  const officer = await scenario.getOfficer();
  await setupServer.stopProcess('SIGTERM');

  const [killedApi, survivingApi, killedWorker, survivingWorker] = await Promise.all([
    startEntryPoint('api', settings),
    startEntryPoint('api', settings),
    startEntryPoint('worker', settings),
    startEntryPoint('worker', settings),
  ]);
  const getOtpStatus = async () => {
    const body = { phone: scenario.generatePhone() };
    return (await new ApiClient(survivingApi.url).sendRequest('requestOtp', { body })).status;
  };
  const load = startPaymentLoad(
    [killedApi, survivingApi].map(({ url }) => copyClient(officer, url)),
    loans,
  );
  await load.waitForPayments(PAYMENTS_PER_PHASE);

  await Promise.all([killedApi.stopProcess('SIGKILL'), killedWorker.stopProcess('SIGKILL')]);
  await load.waitForPayments(PAYMENTS_PER_PHASE);

  await postgres.stopProcess();
  await survivingWorker.waitForOutput('Job failed');
  await cluster.startPostgres();
  await load.waitForPayments(PAYMENTS_PER_PHASE);

  await kannel.stopGateway();
  await load.waitForPayments(PAYMENTS_PER_PHASE);
  await survivingWorker.waitForOutput('SMS delivery failed');
  expect(await getOtpStatus()).toBe(503);
  const { acknowledgedIds, unexpectedReplies, retryCount } = await load.stopLoad();
  const restartedKannel = await startKannel(kannelConfig);

  expect(unexpectedReplies).toEqual([]);
  expect(retryCount).toBeGreaterThan(0);
  const reader = copyClient(officer, survivingApi.url);
  const storedLoans = await Promise.all(
    loans.map(({ id }) => reader.callRoute('getLoan', { params: { id } })),
  );
  const storedIds = storedLoans.flatMap(({ payments }) =>
    payments.map(({ bankTxnId }) => bankTxnId),
  );
  expect(storedIds.sort()).toEqual(acknowledgedIds.sort());

  expect(await getOtpStatus()).toBe(200);
  await expect
    .poll(survivingWorker.readMetrics)
    .toMatch(/^ponleu_oldest_unsent_sms_age_seconds 0$/m);
  await expect
    .poll(() =>
      accounts.flatMap(({ borrower }) => restartedKannel.listDeliveredTexts(borrower.phone)),
    )
    .not.toEqual([]);
  expect(await runEntryPoint('admin', ['verify'], settings)).toMatchObject({ exitCode: 0 });
});
