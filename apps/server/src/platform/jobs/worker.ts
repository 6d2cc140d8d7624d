import { Cron } from 'croner';
import { setTimeout as sleep } from 'node:timers/promises';
import { eraseQueuedFiles } from '../../documents/erase-queued-files';
import { sendDueSms } from '../../messages/send-due-sms';
import { isDatabaseUnavailable } from '../database/errors';
import type { Services } from '../services';
import { runNightlyJob } from './nightly-job';

const POLL_INTERVAL_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

export interface Worker {
  /** Resolves once the jobs in progress have finished. */
  stop(): Promise<void>;
}

/** Repeats `runJob` until `signal` aborts, with exponential backoff after a failure. */
async function pollJob(
  { logger, crashReporter }: Services,
  jobName: string,
  runJob: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  let failureCount = 0;
  while (!signal.aborted) {
    try {
      await runJob();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      logger.error({ err: error, jobName, failureCount }, 'Job failed');
      if (!isDatabaseUnavailable(error)) crashReporter.reportError(error);
    }
    const delayMs = Math.min(POLL_INTERVAL_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    // The only rejection is the abort, which ends the loop.
    await sleep(delayMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs the nightly job at start and at 00:05 on the system clock, and drains the queues. */
export function startWorker(services: Services): Worker {
  const controller = new AbortController();
  const { signal } = controller;
  let scheduledRunCount = 1;
  let completedRunCount = 0;
  const schedule = new Cron('5 0 * * *', { timezone: 'Asia/Phnom_Penh' }, () => {
    scheduledRunCount += 1;
  });

  async function runNightlyJobIfDue(): Promise<void> {
    if (completedRunCount === scheduledRunCount) return;
    await runNightlyJob(services);
    completedRunCount += 1;
  }

  const loops = [
    pollJob(services, 'nightly', runNightlyJobIfDue, signal),
    pollJob(services, 'send-sms', () => sendDueSms(services, signal), signal),
    pollJob(services, 'erase-files', () => eraseQueuedFiles(services), signal),
  ];
  return {
    async stop() {
      schedule.stop();
      controller.abort();
      await Promise.all(loops);
    },
  };
}
