import { generateId } from '@ponleu/server/platform/ids';
import { expect } from 'vitest';
import { buildExpectedSms, flushOutbox, listInbox } from '../support/messages';
import { buildContactRequest, test } from '../support/overdue-test';
import type { TestServer } from '../support/test-server';

async function reversePayment(server: TestServer, { id }: { id: string }) {
  const officer = await server.getOfficer();
  await officer.callRoute('reversePayment', { params: { id }, body: { reason: 'Wrong loan' } });
}

test('a contact is logged with its agent, channel, note and time', async ({ loan, collector }) => {
  const contact = await collector.callRoute(
    'logContact',
    buildContactRequest(loan, 'call', 'មិនលើកទូរសព្ទ'),
  );
  expect(contact).toMatchObject({
    loanId: loan.id,
    agentId: collector.id,
    agentName: 'Sample Collector',
    channel: 'call',
    note: 'មិនលើកទូរសព្ទ',
    at: '2027-02-14T03:00:00.000Z',
  });
  expect((await collector.callRoute('listContacts', { params: { id: loan.id } })).items).toEqual([
    contact,
  ]);
});

test('a contact is audited', async ({ loan, officer, collector }) => {
  await collector.callRoute('logContact', buildContactRequest(loan, 'sms'));
  const { items } = await officer.callRoute('listAuditEvents', {
    params: { id: loan.applicationId },
  });
  expect(items[0]).toMatchObject({
    action: 'contact_logged',
    staffName: 'Sample Collector',
    details: { channel: 'sms' },
  });
});

test.for(['08:00:00', '17:59:59'])(
  'contact is allowed at %s',
  async (time, { server, loan, collector }) => {
    server.setTime(`2027-02-15T${time}`);
    expect(await collector.callRoute('logContact', buildContactRequest(loan))).toMatchObject({
      loanId: loan.id,
    });
  },
);

test.for([
  ['07:59:59', '15 February 2027, 08:00'],
  ['18:00:00', '16 February 2027, 08:00'],
])('contact is refused at %s until %s', async ([time, allowedAt], { server, loan, collector }) => {
  server.setTime(`2027-02-15T${time}`);
  expect(
    await collector.getRefusal('logContact', buildContactRequest(loan, 'in_app')),
  ).toMatchObject({
    status: 422,
    code: 'outside_contact_hours',
    message: expect.stringContaining(allowedAt),
  });
});

test('of simultaneous contacts by several agents and channels, exactly three succeed', async ({
  loan,
  officer,
  collector,
}) => {
  const agents = [officer, collector];
  // This renews expired tokens, so that the contact requests arrive together.
  for (const agent of agents) await agent.callRoute('listOverdueLoans', {});
  const responses = await Promise.all(
    agents.flatMap((agent) =>
      (['call', 'sms', 'in_app', 'call'] as const).map((channel) =>
        agent.sendRequest('logContact', buildContactRequest(loan, channel)),
      ),
    ),
  );
  const replies = await Promise.all(responses.map((response) => response.json()));
  expect(replies.filter(({ code }) => code === 'contact_limit')).toHaveLength(5);
  expect(
    (await collector.callRoute('listContacts', { params: { id: loan.id } })).items,
  ).toHaveLength(3);
});

test('the limit resets on the next Cambodian day', async ({ server, loan, collector }) => {
  server.setTime('2027-02-14T17:59:59');
  for (let count = 0; count < 3; count += 1)
    await collector.callRoute('logContact', buildContactRequest(loan));
  server.setTime('2027-02-15T08:00:00');
  expect(await collector.callRoute('logContact', buildContactRequest(loan))).toMatchObject({
    loanId: loan.id,
  });
});

test("the limit counts across a borrower's loans, and not across borrowers", async ({
  server,
  collector,
}) => {
  const { borrower, loan: reopenedLoan } = await server.createActiveLoan();
  const { payment } = await server.recordPayment(reopenedLoan, reopenedLoan.payoffAmount);
  const { loan: newerLoan } = await server.createActiveLoan({ borrower });
  const { loan: unrelatedLoan } = await server.createActiveLoan();
  await reversePayment(server, payment);
  server.setTime('2027-02-14T10:00:00');
  for (const loan of [reopenedLoan, reopenedLoan, newerLoan, unrelatedLoan]) {
    await collector.callRoute('logContact', buildContactRequest(loan));
  }
  expect(await collector.getRefusal('logContact', buildContactRequest(newerLoan))).toMatchObject({
    status: 422,
    code: 'contact_limit',
  });
});

test('a repeated Idempotency-Key uses one contact', async ({ loan, collector }) => {
  const options = { headers: { 'idempotency-key': 'contact-1' } };
  await collector.callRoute('logContact', buildContactRequest(loan), options);
  await collector.callRoute('logContact', buildContactRequest(loan), options);
  expect((await collector.callRoute('listOverdueLoans', {})).items).toMatchObject([
    { contactsLeftToday: 2 },
  ]);
});

test('contact about a loan in its grace period is refused', async ({ server, collector }) => {
  const { loan } = await server.createActiveLoan();
  server.setTime('2027-02-13T10:00:00');
  expect(await collector.getRefusal('logContact', buildContactRequest(loan))).toMatchObject({
    status: 409,
    code: 'loan_not_overdue',
  });
});

test('contact about an unknown loan answers 404', async ({ collector }) => {
  expect(
    await collector.getRefusal('logContact', buildContactRequest({ id: generateId() })),
  ).toMatchObject({ status: 404 });
});

test('contact about the reopened loan of a deleted account is refused', async ({
  server,
  borrower,
  loan,
  collector,
}) => {
  const { payment } = await server.recordPayment(loan, '54.50');
  await borrower.callRoute('deleteAccount', {});
  await reversePayment(server, payment);
  expect((await collector.callRoute('listOverdueLoans', {})).items).toMatchObject([
    { isBorrowerDeleted: true },
  ]);
  expect(await collector.getRefusal('logContact', buildContactRequest(loan))).toMatchObject({
    status: 409,
    code: 'borrower_deleted',
  });
});

test.for([
  ['call', 0, 0],
  ['in_app', 1, 0],
  ['sms', 1, 1],
] as const)(
  'channel %s sends %i inbox messages and %i SMS',
  async ([channel, messageCount, smsCount], { server, borrower, loan, collector }) => {
    await collector.callRoute('logContact', buildContactRequest(loan, channel));
    expect(
      (await listInbox(borrower)).filter(({ kind }) => kind === 'overdue_notice'),
    ).toHaveLength(messageCount);
    expect(await flushOutbox(server)).toHaveLength(smsCount);
  },
);

test('the borrower gets the fixed text and never the note', async ({
  server,
  borrower,
  loan,
  collector,
}) => {
  await collector.callRoute('logContact', buildContactRequest(loan, 'sms', 'STAFF-ONLY'));
  const inbox = await listInbox(borrower);
  expect(inbox[0].body).toContain('We have not yet received $19.75');
  expect(JSON.stringify([inbox, await borrower.callRoute('getHome', {})])).not.toContain(
    'STAFF-ONLY',
  );
  expect(await flushOutbox(server)).toEqual([buildExpectedSms(borrower)]);
});

test('a recipient or text in the request is ignored', async ({
  server,
  borrower,
  loan,
  collector,
}) => {
  const { params, body } = buildContactRequest(loan, 'sms');
  const extraFields = {
    to: server.generatePhone(),
    phone: server.generatePhone(),
    text: 'Custom text',
  };
  await collector.callRoute('logContact', { params, body: { ...body, ...extraFields } });
  expect(await flushOutbox(server)).toEqual([buildExpectedSms(borrower)]);
});

test("a collector's SMS is not merged with another", async ({ server, loan, collector }) => {
  await collector.callRoute('logContact', buildContactRequest(loan, 'sms'));
  await collector.callRoute('logContact', buildContactRequest(loan, 'sms'));
  expect(await flushOutbox(server)).toHaveLength(2);
});

test("a collector's SMS is dropped when it cannot go that day", async ({
  server,
  loan,
  collector,
}) => {
  await collector.callRoute('logContact', buildContactRequest(loan, 'sms'));
  server.setTime('2027-02-15T08:00:00');
  expect(await flushOutbox(server)).toEqual([]);
});

test("a collector's SMS is dropped when the loan is no longer overdue", async ({
  server,
  loan,
  collector,
}) => {
  await collector.callRoute('logContact', buildContactRequest(loan, 'sms'));
  await server.recordPayment(loan, '19.75');
  const paymentSmsCount = 1;
  expect(await flushOutbox(server)).toHaveLength(paymentSmsCount);
});

test("a call's outcome can be recorded after contact hours, and uses no contact", async ({
  server,
  loan,
  collector,
}) => {
  const { id } = await collector.callRoute('logContact', buildContactRequest(loan));
  server.setTime('2027-02-14T18:10:00');
  await collector.callRoute('recordCallOutcome', {
    params: { id },
    body: { outcome: 'Will pay on Monday' },
  });
  expect((await collector.callRoute('listOverdueLoans', {})).items).toMatchObject([
    { contactsLeftToday: 2, lastContact: { outcome: 'Will pay on Monday' } },
  ]);
});

test("a call's outcome cannot be overwritten", async ({ loan, collector }) => {
  const { id } = await collector.callRoute('logContact', buildContactRequest(loan));
  const request = { params: { id }, body: { outcome: 'No answer' } };
  await collector.callRoute('recordCallOutcome', request);
  expect(await collector.getRefusal('recordCallOutcome', request)).toMatchObject({
    status: 409,
    code: 'call_outcome_exists',
  });
});

test("recording the outcome of another agent's call answers 404", async ({
  loan,
  officer,
  collector,
}) => {
  const { id } = await collector.callRoute('logContact', buildContactRequest(loan));
  const request = { params: { id }, body: { outcome: 'No answer' } };
  expect(await officer.getRefusal('recordCallOutcome', request)).toMatchObject({ status: 404 });
});
