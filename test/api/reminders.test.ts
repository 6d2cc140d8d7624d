import { addDays, getCambodiaDate, REMINDER_KINDS } from '@ponleu/rules';
import { refreshDueLoans } from '@ponleu/server/loans/refresh-due-loans';
import { planSms } from '@ponleu/server/messages/plan-sms';
import { createContext } from '@ponleu/server/platform/context';
import { expect } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { test as loanTest } from '../support/loan-test';
import { buildExpectedSms, flushOutbox, listInbox } from '../support/messages';
import type { TestServer } from '../support/test-server';

/** The loan's installments are due on 10 February, 12 March and 12 April. The outbox starts empty. */
const test = loanTest.extend({
  activeLoan: async ({ server }, provide) => {
    const activeLoan = await server.createActiveLoan();
    await flushOutbox(server);
    await provide(activeLoan);
  },
});

async function runNightlyJob(server: TestServer, date: string, time = '00:05:00') {
  server.setTime(`${date}T${time}`);
  await refreshDueLoans(createContext(server.services));
}

async function runNightlyJobsThrough(server: TestServer, lastDate: string) {
  while (server.getToday() < lastDate) await runNightlyJob(server, addDays(server.getToday(), 1));
}

/** [date, kind] pairs, oldest first. */
async function listReminders(borrower: UserClient) {
  return (await listInbox(borrower))
    .filter((message) => REMINDER_KINDS.some((kind) => kind === message.kind))
    .map(({ createdAt, kind }) => [getCambodiaDate(new Date(createdAt)), kind])
    .reverse();
}

test('reminders come three days before, on the due date and on the last day of grace, and none while overdue', async ({
  server,
  borrower,
}) => {
  await runNightlyJobsThrough(server, '2027-03-20');
  expect(await listReminders(borrower)).toEqual([
    ['2027-02-07', 'due_soon'],
    ['2027-02-10', 'due_today'],
    ['2027-02-13', 'grace_ending'],
  ]);
});

test('a paid installment gets no reminder, and the next one does', async ({
  server,
  borrower,
  loan,
}) => {
  await server.recordPayment(loan, '17.75');
  await runNightlyJobsThrough(server, '2027-03-10');
  expect(await listReminders(borrower)).toEqual([['2027-03-09', 'due_soon']]);
});

test('repeated and concurrent nightly runs queue one reminder', async ({ server, borrower }) => {
  await Promise.all([runNightlyJob(server, '2027-02-07'), runNightlyJob(server, '2027-02-07')]);
  await runNightlyJob(server, '2027-02-07', '03:00:00');
  expect(await listReminders(borrower)).toEqual([['2027-02-07', 'due_soon']]);
});

test("a missed night's reminder is not queued later", async ({ server, borrower }) => {
  await runNightlyJob(server, '2027-02-08');
  expect(await listReminders(borrower)).toEqual([]);
});

test('the last reminder states the date and amount of the first late fee', async ({
  server,
  borrower,
}) => {
  await runNightlyJob(server, '2027-02-13');
  const [message] = await listInbox(borrower);
  expect(message.body).toContain('before 14 February 2027, a late fee of $2.00');
});

test("a reminder's SMS waits until 08:00", async ({ server, borrower }) => {
  await runNightlyJob(server, '2027-02-10');
  expect(await flushOutbox(server)).toEqual([]);
  server.setTime('2027-02-10T08:00:00');
  expect(await flushOutbox(server)).toEqual([buildExpectedSms(borrower)]);
});

test.for([
  ['its day has passed', '2027-02-07'],
  ['the loan has become overdue', '2027-02-13'],
])("a reminder's SMS is dropped when %s", async ([, date], { server, borrower }) => {
  await runNightlyJob(server, date);
  server.setTime(`${addDays(date, 1)}T08:00:00`);
  expect(await flushOutbox(server)).toEqual([]);
  expect(await listReminders(borrower)).toHaveLength(1);
});

test.for([
  ['dropped after a full payment', '17.75', ['payment_received']],
  ['kept after a partial payment', '17.74', ['payment_received', 'due_today']],
] as const)(
  "a reminder's SMS is %s",
  async ([, amount, expectedKinds], { server, borrower, loan }) => {
    await runNightlyJob(server, '2027-02-10');
    await server.recordPayment(loan, amount);
    server.setTime('2027-02-10T08:00:00');
    const context = createContext(server.services);
    const newest = await context.stores.messages.listMessages(borrower.id, {
      after: null,
      limit: 2,
    });

    const [{ messageIds }] = await planSms(context, newest);

    const announced = newest.filter(({ id }) => messageIds.includes(id));
    expect(announced.map(({ content }) => content.kind)).toEqual(expectedKinds);
  },
);

test("a stale reminder does not suppress another message's SMS", async ({
  server,
  borrower,
  loan,
}) => {
  await runNightlyJob(server, '2027-02-10');
  await server.recordPayment(loan, '17.75');
  server.setTime('2027-02-10T08:00:00');
  expect(await flushOutbox(server)).toEqual([buildExpectedSms(borrower)]);
});
