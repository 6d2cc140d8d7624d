import { expect } from 'vitest';
import { runQuery } from '../../dev/postgres-server';
import { test } from '../support/loan-test';
import { commitStatement } from '../support/statements';
import type { TestServer } from '../support/test-server';

/** No route lists the events that belong to no application. */
function listEvents({ databaseUrl }: TestServer, actorId: string) {
  return runQuery(
    databaseUrl,
    'select action, borrower_id, details from audit_events where actor_id = $1 order by id',
    [actorId],
  );
}

test('an import and a dismissal are audited', async ({ server, officer }) => {
  const body = { bankTxnId: '700FT1', reason: 'Bank interest' };
  await commitStatement(officer, [{}]);
  await officer.callRoute('dismissReceipt', { body });
  expect(await listEvents(server, officer.id)).toMatchObject([
    { action: 'statement_imported', details: { matchedCount: 0, unmatchedCount: 1 } },
    { action: 'receipt_dismissed', details: { ...body, amountCents: 1775 } },
  ]);
});

test('replying to a ticket and closing it are audited', async ({ server, officer }) => {
  const borrower = await server.createBorrower();
  const { id } = await borrower.callRoute('createTicket', {
    body: { message: 'Can I pay early?' },
  });
  await officer.callRoute('replyToTicket', {
    params: { id },
    body: { message: 'Yes.', closesTicket: true },
  });
  expect(await listEvents(server, officer.id)).toEqual([
    { action: 'ticket_replied', borrower_id: borrower.id, details: { ticketId: id } },
    { action: 'ticket_closed', borrower_id: borrower.id, details: { ticketId: id } },
  ]);
});
