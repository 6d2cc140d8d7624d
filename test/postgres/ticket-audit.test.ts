import { Client } from 'pg';
import { expect } from 'vitest';
import { test } from '../support/api-test';

test('replying to a ticket and closing it are audited', async ({ server }) => {
  const [borrower, officer] = [await server.createBorrower(), await server.getOfficer()];
  const { id } = await borrower.callRoute('createTicket', {
    body: { message: 'Can I pay early?' },
  });
  await officer.callRoute('replyToTicket', {
    params: { id },
    body: { message: 'Yes.', closesTicket: true },
  });

  const client = new Client(server.databaseUrl);
  await client.connect();
  const { rows } = await client
    .query(
      'select action, actor_id, details from audit_events where borrower_id = $1 order by id',
      [borrower.id],
    )
    .finally(() => client.end());
  expect(rows).toEqual([
    { action: 'ticket_replied', actor_id: officer.id, details: { ticketId: id } },
    { action: 'ticket_closed', actor_id: officer.id, details: { ticketId: id } },
  ]);
});
