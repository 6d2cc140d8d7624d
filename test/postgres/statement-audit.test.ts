import { expect } from 'vitest';
import { runQuery } from '../../dev/postgres-server';
import { test } from '../support/loan-test';
import { commitStatement } from '../support/statements';

test('an import and a dismissal are audited', async ({ server, officer }) => {
  const body = { bankTxnId: '700FT1', reason: 'Bank interest' };
  await commitStatement(officer, [{}]);
  await officer.callRoute('dismissReceipt', { body });
  const events = await runQuery(
    server.databaseUrl,
    'select action, details from audit_events where actor_id = $1 order by id',
    [officer.id],
  );
  expect(events).toMatchObject([
    { action: 'statement_imported', details: { matchedCount: 0, unmatchedCount: 1 } },
    { action: 'receipt_dismissed', details: { ...body, amountCents: 1775 } },
  ]);
});
