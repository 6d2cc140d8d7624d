import { MINUTE_MS } from '@ponleu/rules';
import { runNightlyJob } from '@ponleu/server/platform/jobs/nightly-job';
import { startWorker } from '@ponleu/server/platform/jobs/worker';
import {
  buildMetricsServer,
  createMetricsRegistry,
} from '@ponleu/server/platform/monitoring/metrics';
import { hash } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../support/api-test';
import { signInBySms } from '../support/sign-in';
import type { TestServer } from '../support/test-server';

const POLL_OPTIONS = { timeout: 60_000 };

async function getLatestRunDate({ services }: TestServer) {
  return (await services.database.stores.operations.findLatestNightlyRun())?.date;
}

async function runWithWorker({ services }: TestServer, work: () => Promise<void>) {
  const worker = startWorker(services);
  await work().finally(() => worker.stop());
}

async function readMetric({ services }: TestServer, name: string) {
  const { body } = await buildMetricsServer(createMetricsRegistry(services)).inject('/metrics');
  return new RegExp(`^${name} (.+)$`, 'm').exec(body)?.[1];
}

test('the worker runs the nightly job at start', async ({ server }) => {
  await runWithWorker(server, async () => {
    await expect.poll(() => getLatestRunDate(server), POLL_OPTIONS).toBe('2027-01-11');
  });
});

test('the worker runs the nightly job again at 00:05 in Cambodia', async ({ server }) => {
  vi.setSystemTime('2027-01-12T00:04:59.900+07:00');
  onTestFinished(() => void vi.useRealTimers());
  await runWithWorker(server, async () => {
    await expect.poll(() => getLatestRunDate(server), POLL_OPTIONS).toBe('2027-01-11');
    server.setTime('2027-01-12T00:05:00');
    vi.setSystemTime('2027-01-12T00:05:00+07:00');
    await expect.poll(() => getLatestRunDate(server), POLL_OPTIONS).toBe('2027-01-12');
  });
});

test('the worker reports a failed nightly job and retries it', async ({ server }) => {
  const { database, crashReporter, logger } = server.services;
  logger.level = 'silent';
  const failure = new Error('Injected failure');
  vi.spyOn(database.stores.loans, 'findDueLoanIds').mockRejectedValueOnce(failure);
  const reportError = vi.spyOn(crashReporter, 'reportError');
  await runWithWorker(server, async () => {
    await expect.poll(() => getLatestRunDate(server), POLL_OPTIONS).toBe('2027-01-11');
  });
  expect(reportError.mock.calls).toEqual([[failure]]);
});

test('the worker sends an SMS that is queued while it runs', async ({ server }) => {
  await runWithWorker(server, async () => {
    const { borrower } = await server.createOffer();
    // The first SMS is the sign-in code.
    await expect
      .poll(() => server.services.sms.listMessages(borrower.phone), POLL_OPTIONS)
      .toHaveLength(2);
  });
});

test('the nightly job deletes idempotency keys after 30 days', async ({ server }) => {
  const borrower = await server.createBorrower();
  await borrower.callRoute(
    'createTicket',
    { body: { message: 'Sample question' } },
    { headers: { 'idempotency-key': 'ticket' } },
  );
  const findKeyAfter = async (dayCount: number) => {
    server.advanceDays(dayCount);
    await runNightlyJob(server.services);
    return server.services.database.stores.idempotency.findKey(borrower.id, 'ticket');
  };
  expect(await findKeyAfter(30)).toBeDefined();
  expect(await findKeyAfter(1)).toBeUndefined();
});

test('the nightly job deletes the tokens of expired sessions only', async ({ server }) => {
  const expired = await signInBySms(server);
  server.advanceDays(366);
  const live = await signInBySms(server);
  await runNightlyJob(server.services);
  const findToken = (token: string) =>
    server.services.database.stores.auth.findRefreshToken(hash('sha256', token, 'base64url'));
  expect(await findToken(expired.refreshToken)).toBeUndefined();
  expect(await findToken(live.refreshToken)).toBeDefined();
});

test('a metric gives the age of the last nightly run', async ({ server }) => {
  expect(await readMetric(server, 'ponleu_nightly_run_age_seconds')).toBe('+Inf');
  await runNightlyJob(server.services);
  server.advanceTime(2 * MINUTE_MS);
  expect(await readMetric(server, 'ponleu_nightly_run_age_seconds')).toBe('120');
});

test('a metric gives the age of the oldest unsent SMS', async ({ server }) => {
  expect(await readMetric(server, 'ponleu_oldest_unsent_sms_age_seconds')).toBe('0');
  await server.createOffer();
  server.advanceTime(3 * MINUTE_MS);
  expect(await readMetric(server, 'ponleu_oldest_unsent_sms_age_seconds')).toBe('180');
});

test('the metrics answer while the database is unavailable', async ({ server }) => {
  server.services.logger.level = 'silent';
  vi.spyOn(server.services.database, 'checkConnection').mockRejectedValue(
    new Error('Injected failure'),
  );
  expect(await readMetric(server, 'ponleu_database_up')).toBe('0');
});
