import { createUser } from '@ponleu/server/auth/user-accounts';
import { MAX_SMS_BACKOFF_MS, sendDueSms, SMS_LEASE_MS } from '@ponleu/server/messages/send-due-sms';
import { createContext, runInTransaction } from '@ponleu/server/platform/context';
import { expect, vi } from 'vitest';
import { test as apiTest } from '../support/api-test';
import { buildExpectedSms, flushOutbox, queueMessages } from '../support/messages';
import { START_TIME, type TestServer } from '../support/test-server';

const BACKLOG_SIZE = 230;

const test = apiTest.extend({
  borrower: async ({ server }, provide) => {
    server.services.logger.level = 'error';
    await provide(await server.createBorrower());
  },
});

/** Queues one message for each of BACKLOG_SIZE new borrowers, and returns them. */
async function queueBacklog(server: TestServer) {
  server.services.logger.level = 'error';
  const borrowers = await runInTransaction(createContext(server.services), (context) =>
    Promise.all(
      Array.from({ length: BACKLOG_SIZE }, () =>
        createUser(context, { phone: server.generatePhone(), role: 'borrower', staffName: null }),
      ),
    ),
  );
  await queueMessages(server, borrowers);
  return borrowers;
}

/** Starts a worker whose gateway request never settles, and resolves once that request is made. */
function startStalledWorker({ services }: TestServer) {
  return new Promise<void>((resolve) => {
    const sendSms = () => new Promise<void>(() => resolve());
    void sendDueSms({ ...services, sms: { sendSms } });
  });
}

test('a queued SMS is sent once', async ({ server, borrower }) => {
  await queueMessages(server, [borrower]);
  expect(await flushOutbox(server)).toEqual([buildExpectedSms(borrower)]);
  server.advanceTime(SMS_LEASE_MS);
  expect(await flushOutbox(server)).toEqual([]);
});

test('two messages that were queued overnight share one SMS', async ({ server, borrower }) => {
  for (const time of ['2027-01-11T19:00:00', '2027-01-12T00:05:00']) {
    server.setTime(time);
    await queueMessages(server, [borrower]);
  }
  server.setTime('2027-01-12T08:00:00');
  expect(await flushOutbox(server)).toEqual([buildExpectedSms(borrower)]);
  expect(await server.services.database.stores.messages.findOldestSmsDueAt()).toBeNull();
});

test('messages that were queued during an outage share one SMS', async ({ server, borrower }) => {
  await queueMessages(server, [borrower]);
  server.services.sms.isAvailable = false;
  await flushOutbox(server);
  await queueMessages(server, [borrower]);
  server.services.sms.isAvailable = true;
  const duringBackoff = await flushOutbox(server);
  server.advanceTime(MAX_SMS_BACKOFF_MS);
  expect([...duringBackoff, ...(await flushOutbox(server))]).toEqual([buildExpectedSms(borrower)]);
});

test('a message that follows a sent SMS gets its own', async ({ server, borrower }) => {
  await queueMessages(server, [borrower]);
  await flushOutbox(server);
  await queueMessages(server, [borrower]);
  expect(await flushOutbox(server)).toEqual([buildExpectedSms(borrower)]);
});

test("an SMS uses the borrower's language at the time of sending", async ({ server, borrower }) => {
  await queueMessages(server, [borrower]);
  await borrower.callRoute('setLanguage', { body: { language: 'km' } });
  expect(await flushOutbox(server)).toMatchObject([{ text: expect.stringContaining('សារថ្មី') }]);
});

test.for([
  ['07:59:59', 0],
  ['08:00:00', 1],
  ['17:59:59', 1],
  ['18:00:00', 0],
] as const)(
  'at %s the sender sends %i due SMS',
  async ([time, expectedCount], { server, borrower }) => {
    await queueMessages(server, [borrower]);
    server.setTime(`2027-01-12T${time}`);
    expect(await flushOutbox(server)).toHaveLength(expectedCount);
  },
);

test('nothing is sent when contact hours end while a batch is being prepared', async ({
  server,
  borrower,
}) => {
  await queueMessages(server, [borrower]);
  server.setTime('2027-01-11T17:59:59');
  const { users } = server.services.database.stores;
  const { findUsers } = users;
  vi.spyOn(users, 'findUsers').mockImplementationOnce((ids) => {
    server.setTime('2027-01-11T18:00:00');
    return findUsers(ids);
  });
  expect(await flushOutbox(server)).toEqual([]);
  server.setTime('2027-01-12T08:00:00');
  expect(await flushOutbox(server)).toHaveLength(1);
});

test('a gateway outage loses no SMS', async ({ server }) => {
  await queueBacklog(server);
  server.services.sms.isAvailable = false;
  for (let attempt = 0; attempt < 8; attempt += 1) {
    await flushOutbox(server);
    server.advanceTime(MAX_SMS_BACKOFF_MS);
  }
  server.services.sms.isAvailable = true;
  expect(await flushOutbox(server)).toHaveLength(BACKLOG_SIZE);
});

test('the backoff doubles from 5 seconds up to a minute', async ({ server, borrower }) => {
  await queueMessages(server, [borrower]);
  const attemptSeconds = [];
  vi.spyOn(server.services.sms, 'sendSms').mockImplementation(async () => {
    attemptSeconds.push((server.services.clock.getNow().getTime() - START_TIME.getTime()) / 1_000);
    throw new Error('Gateway unavailable');
  });
  for (let second = 0; second < 200; second += 5) {
    await flushOutbox(server);
    server.advanceTime(5_000);
  }
  expect(attemptSeconds).toEqual([0, 5, 15, 35, 75, 135, 195]);
});

test('a run stops after the gateway rejects a whole batch', async ({ server }) => {
  await queueBacklog(server);
  const sendSms = vi
    .spyOn(server.services.sms, 'sendSms')
    .mockRejectedValue(new Error('Gateway unavailable'));
  await flushOutbox(server);
  expect(sendSms).toHaveBeenCalledTimes(50);
});

test('one rejected SMS does not delay the others', async ({ server }) => {
  await queueBacklog(server);
  vi.spyOn(server.services.sms, 'sendSms').mockRejectedValueOnce(new Error('Number rejected'));
  expect(await flushOutbox(server)).toHaveLength(BACKLOG_SIZE - 1);
});

test('a retry waits for contact hours', async ({ server, borrower }) => {
  await queueMessages(server, [borrower]);
  server.setTime('2027-01-11T17:59:59');
  server.services.sms.isAvailable = false;
  await flushOutbox(server);
  server.services.sms.isAvailable = true;
  server.setTime('2027-01-11T18:05:00');
  expect(await flushOutbox(server)).toEqual([]);
  server.setTime('2027-01-12T08:00:00');
  expect(await flushOutbox(server)).toHaveLength(1);
});

test('concurrent workers send each borrower one SMS for two messages', async ({ server }) => {
  const borrowers = await queueBacklog(server);
  server.advanceTime(1);
  await queueMessages(server, borrowers.toReversed());
  const sendSms = vi.spyOn(server.services.sms, 'sendSms');
  await Promise.all(Array.from({ length: 3 }, () => sendDueSms(server.services)));
  expect(sendSms).toHaveBeenCalledTimes(BACKLOG_SIZE);
  expect(await server.services.database.stores.messages.findOldestSmsDueAt()).toBeNull();
});

test("a stalled worker's SMS is sent by another only after the lease expires", async ({
  server,
  borrower,
}) => {
  await queueMessages(server, [borrower]);
  await startStalledWorker(server);
  server.advanceTime(SMS_LEASE_MS - 1);
  expect(await flushOutbox(server)).toEqual([]);
  server.advanceTime(1);
  expect(await flushOutbox(server)).toHaveLength(1);
});

test('an aborted run settles its current batch and leaves the rest', async ({ server }) => {
  await queueBacklog(server);
  const controller = new AbortController();
  server.services.sms.onSend = () => controller.abort();
  await sendDueSms(server.services, controller.signal);
  server.advanceTime(SMS_LEASE_MS);
  expect(await flushOutbox(server)).toHaveLength(BACKLOG_SIZE - 50);
});

test('a failed attempt does not reset the age of the oldest unsent SMS', async ({
  server,
  borrower,
}) => {
  await queueMessages(server, [borrower]);
  server.services.sms.isAvailable = false;
  await flushOutbox(server);
  expect(await server.services.database.stores.messages.findOldestSmsDueAt()).toEqual(START_TIME);
});

test('the SMS of a deleted account is dropped', async ({ server, borrower }) => {
  await borrower.callRoute('deleteAccount', {});
  await queueMessages(server, [borrower]);
  expect(await flushOutbox(server)).toEqual([]);
  expect(await server.services.database.stores.messages.findOldestSmsDueAt()).toBeNull();
});
