import { MAX_TICKET_MESSAGE_LENGTH } from '@ponleu/contract';
import { DAY_MS, HOUR_MS } from '@ponleu/rules';
import { MAX_TICKETS_PER_DAY } from '@ponleu/server/support/create-ticket';
import { expect } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { test as apiTest } from '../support/api-test';
import { buildExpectedSms, flushOutbox, listInbox } from '../support/messages';

const QUESTION = { body: { message: 'When is my next payment?' } };

const test = apiTest.extend({
  officer: async ({ server }, provide) => provide(await server.getOfficer()),
  borrower: async ({ server }, provide) => provide(await server.createBorrower()),
  ticket: async ({ borrower }, provide) =>
    provide(await borrower.callRoute('createTicket', QUESTION)),
});

function buildReply({ id }: { id: string }, closesTicket = false) {
  return { params: { id }, body: { message: 'On 10 February.', closesTicket } };
}

function sendTickets(borrower: UserClient, ticketCount: number) {
  return Promise.all(
    Array.from({ length: ticketCount }, () => borrower.sendRequest('createTicket', QUESTION)),
  );
}

test('a ticket keeps its text exactly', async ({ borrower }) => {
  const message = 'សួស្តី\u200bពន្លឺ 🙏\n<b>"100%"</b> {{amount}} \\ it\'s';
  const ticket = await borrower.callRoute('createTicket', { body: { message } });
  expect(ticket).toMatchObject({ userId: borrower.id, message, status: 'open', replies: [] });
  expect((await borrower.callRoute('listOwnTickets', {})).items).toEqual([ticket]);
});

test.for([
  ['empty', ''],
  ['invisible', ' \u200b\n'],
  ['too long', 'x'.repeat(MAX_TICKET_MESSAGE_LENGTH + 1)],
])('a message that is %s is refused beside its field', async ([, message], { borrower }) => {
  expect(await borrower.getRefusal('createTicket', { body: { message } })).toMatchObject({
    status: 400,
    fields: { message: expect.any(String) },
  });
});

test("a borrower does not see another's tickets", async ({ server, ticket }) => {
  const stranger = await server.createBorrower();
  expect((await stranger.callRoute('listOwnTickets', {})).items).not.toContainEqual(ticket);
});

test('simultaneous tickets stop at the daily limit', async ({ borrower }) => {
  const responses = await sendTickets(borrower, MAX_TICKETS_PER_DAY + 4);
  expect(responses.filter(({ ok }) => ok)).toHaveLength(MAX_TICKETS_PER_DAY);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
});

test('the limit ends at the time that Retry-After gives', async ({ server, borrower }) => {
  await sendTickets(borrower, MAX_TICKETS_PER_DAY);
  server.advanceTime(DAY_MS - HOUR_MS);
  const [response] = await sendTickets(borrower, 1);
  expect(response.headers.get('retry-after')).toBe('3600');
  server.advanceTime(HOUR_MS);
  expect(await borrower.callRoute('createTicket', QUESTION)).toMatchObject({ status: 'open' });
});

test("one borrower's limit does not affect another", async ({ server, borrower }) => {
  await sendTickets(borrower, MAX_TICKETS_PER_DAY);
  const other = await server.createBorrower();
  expect(await other.callRoute('createTicket', QUESTION)).toMatchObject({ status: 'open' });
});

test('officers list open tickets oldest first, with their authors', async ({
  server,
  officer,
  borrower,
  ticket,
}) => {
  const named = await server.createBorrower();
  await named.callRoute('saveProfile', { body: server.buildProfile({ fullName: 'SAMPLE DARA' }) });
  await named.callRoute('createTicket', QUESTION);
  expect((await officer.callRoute('listTickets', {})).items).toMatchObject([
    { id: ticket.id, borrower: { fullName: null, phone: borrower.phone } },
    { borrower: { fullName: 'SAMPLE DARA', phone: named.phone } },
  ]);
});

test('a reply appears on the ticket, which stays open', async ({ officer, borrower, ticket }) => {
  await officer.callRoute('replyToTicket', buildReply(ticket));
  expect((await borrower.callRoute('listOwnTickets', {})).items).toMatchObject([
    { status: 'open', replies: [{ message: 'On 10 February.' }] },
  ]);
});

test('a reply notifies the borrower', async ({ server, officer, borrower, ticket }) => {
  await officer.callRoute('replyToTicket', buildReply(ticket));
  expect(await listInbox(borrower)).toMatchObject([
    { kind: 'support_reply', subjectId: ticket.id },
  ]);
  expect(await flushOutbox(server)).toEqual([buildExpectedSms(borrower)]);
});

test('simultaneous replies are all kept', async ({ officer, ticket }) => {
  await Promise.all(
    Array.from({ length: 4 }, () => officer.callRoute('replyToTicket', buildReply(ticket))),
  );
  const { items } = await officer.callRoute('listTickets', {});
  expect(items[0].replies).toHaveLength(4);
});

test('a reply can close the ticket', async ({ officer, borrower, ticket }) => {
  await officer.callRoute('replyToTicket', buildReply(ticket, true));
  expect((await borrower.callRoute('listOwnTickets', {})).items).toMatchObject([
    { status: 'closed', replies: { length: 1 } },
  ]);
});

test('closing moves a ticket to the closed list', async ({ officer, ticket }) => {
  await officer.callRoute('closeTicket', { params: { id: ticket.id } });
  expect((await officer.callRoute('listTickets', {})).items).toEqual([]);
  expect(
    (await officer.callRoute('listTickets', { query: { status: 'closed' } })).items,
  ).toMatchObject([{ id: ticket.id }]);
});

test.for(['replyToTicket', 'closeTicket'] as const)(
  '%s is refused on a closed ticket',
  async (routeName, { officer, ticket }) => {
    await officer.callRoute('closeTicket', { params: { id: ticket.id } });
    expect(await officer.getRefusal(routeName, buildReply(ticket))).toMatchObject({
      status: 409,
      code: 'ticket_closed',
    });
  },
);

test("a deleted account's ticket can be closed but not answered", async ({
  officer,
  borrower,
  ticket,
}) => {
  await borrower.callRoute('deleteAccount', {});
  expect(await officer.getRefusal('replyToTicket', buildReply(ticket))).toMatchObject({
    status: 409,
    code: 'ticket_account_deleted',
  });
  expect(await officer.callRoute('closeTicket', { params: { id: ticket.id } })).toMatchObject({
    status: 'closed',
  });
});
