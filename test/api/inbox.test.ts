import { expect } from 'vitest';
import { test } from '../support/loan-test';
import { listInbox, queueMessages } from '../support/messages';

test('the inbox holds the decision, the disbursement and the payment, newest first', async ({
  server,
  borrower,
  loan,
}) => {
  await server.recordPayment(loan, '17.75');
  expect(await listInbox(borrower)).toMatchObject([
    { kind: 'payment_received', subjectId: loan.id, readAt: null },
    { kind: 'loan_disbursed', subjectId: loan.id },
    { kind: 'application_approved', subjectId: loan.applicationId },
  ]);
});

test('a message follows the language of the request', async ({ borrower }) => {
  borrower.language = 'km';
  const [message] = await listInbox(borrower);
  expect(message.body).toContain('យើងបានផ្ញើប្រាក់ $50.00');
});

test('a short payment states the shortfall and the cost of each further day', async ({
  server,
  borrower,
  loan,
}) => {
  server.setTime('2027-02-12T10:00:00');
  await server.recordPayment(loan, '10.00');
  const [message] = await listInbox(borrower);
  expect(message.body).toBe(
    'Thank you. We received $10.00 on 12 February 2027. That leaves $43.25 to repay.\n\n' +
      'Of that, $7.75 is past its due date. ' +
      'If it is not paid before 14 February 2027, a late fee of $2.00 is added on that day. ' +
      "Each further day adds $1.00, up to your loan's late-fee limit.",
  );
});

test('a short payment at the late-fee cap states that no fee follows', async ({
  server,
  borrower,
  loan,
}) => {
  server.setTime('2027-03-01T10:00:00');
  await server.recordPayment(loan, '10.00');
  const [message] = await listInbox(borrower);
  expect(message.body).toMatch(
    /\$17\.75 is past its due date\. No more late fees will be added\.$/,
  );
});

test('an overpayment states the refund', async ({ server, borrower, loan }) => {
  await server.recordPayment(loan, '53.25');
  const [message] = await listInbox(borrower);
  expect(message.body).toContain('Your loan is paid off. You paid $1.50 more than you owed');
});

test('a reversal states the corrected balance and omits the reason', async ({
  server,
  officer,
  borrower,
  loan,
}) => {
  const { payment } = await server.recordPayment(loan, '17.75');
  await officer.callRoute('reversePayment', {
    params: { id: payment.id },
    body: { reason: 'Internal remark' },
  });
  const [message] = await listInbox(borrower);
  expect(message.body).toBe(
    'We removed a payment of $17.75 that was recorded on your loan by mistake. ' +
      'That leaves $53.25 to repay. If this looks wrong, tell us in Support.',
  );
});

test('marking a message as read lowers the unread count', async ({ borrower }) => {
  const [{ id }] = await listInbox(borrower);
  expect(await borrower.callRoute('markMessageRead', { params: { id } })).toEqual({
    unreadCount: 1,
  });
  expect(await borrower.callRoute('getHome', {})).toMatchObject({ unreadCount: 1 });
});

test('marking a message again keeps its first readAt', async ({ server, borrower }) => {
  const [{ id, createdAt }] = await listInbox(borrower);
  await borrower.callRoute('markMessageRead', { params: { id } });
  server.advanceTime(5_000);
  await borrower.callRoute('markMessageRead', { params: { id } });
  expect((await listInbox(borrower))[0].readAt).toBe(createdAt);
});

test('marking through a message leaves newer ones unread', async ({ server, borrower, loan }) => {
  const [{ id }] = await listInbox(borrower);
  await server.recordPayment(loan, '5.00');
  await borrower.callRoute('markMessagesReadThrough', { params: { id } });
  expect((await listInbox(borrower)).map(({ readAt }) => readAt !== null)).toEqual([
    false,
    true,
    true,
  ]);
});

test("marking through a message leaves another borrower's inbox unread", async ({
  server,
  borrower,
}) => {
  const other = await server.createBorrower();
  await queueMessages(server, [other]);
  const [{ id }] = await listInbox(other);
  await other.callRoute('markMessagesReadThrough', { params: { id } });
  expect(await listInbox(borrower)).toMatchObject([{ readAt: null }, { readAt: null }]);
});

test.for(['markMessageRead', 'markMessagesReadThrough'] as const)(
  "%s answers 404 for another borrower's message",
  async (routeName, { server, borrower }) => {
    const [{ id }] = await listInbox(borrower);
    const stranger = await server.createBorrower();
    expect(await stranger.getRefusal(routeName, { params: { id } })).toMatchObject({ status: 404 });
  },
);

test('paging returns each message once when their times are equal', async ({ server }) => {
  const borrower = await server.createBorrower();
  await queueMessages(server, Array(5).fill(borrower));
  const first = await borrower.callRoute('listMessages', { query: { limit: 3 } });
  const second = await borrower.callRoute('listMessages', {
    query: { limit: 3, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items]).toEqual(await listInbox(borrower));
  expect(second).toMatchObject({ items: { length: 2 }, nextCursor: null });
});
