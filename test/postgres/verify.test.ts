import { rebuildFigures } from '@ponleu/server/books/verification/rebuild-figures';
import { describe, expect, vi } from 'vitest';
import { runQuery } from '../../dev/postgres-server';
import { runAdmin } from '../support/admin-command';
import { listDifferences } from '../support/books';
import { test } from '../support/loan-test';
import type { TestServer } from '../support/test-server';

function buildJournalInsert(loanIdSql: string) {
  return `insert into journal_entries (id, posted_at, kind, loan_id, bank, loans_receivable,
      interest_income, service_fee_income, late_fee_income, refunds_owed, unmatched_receipts)
    select gen_random_uuid(), signed_at, 'accrual', ${loanIdSql}, 0, 7, -7, 0, 0, 0, 0 from loans`;
}

async function importUnmatchedCredit(server: TestServer) {
  const rawBody = 'Date,Amount,Reference,Transaction ID\n2027-01-11,9.00,rent,FT-UNMATCHED';
  const officer = await server.getOfficer();
  await officer.callRoute('importStatement', { query: { commit: 'true' } }, { rawBody });
}

const FIGURE_CHANGES = [
  ['update loans set payoff_cents = 5176', 'loan.payoffCents: stored=5176, expected=5175'],
  ['update loans set next_due_date = null', 'loan.nextDueDate: stored=null, expected=2027-02-10'],
  [
    "update installments set status = 'paid' where seq = 2",
    'installment[2].status: stored=paid, expected=upcoming',
  ],
  ['delete from installments where seq = 3', 'installment[3]: stored=absent, expected=present'],
];

describe('verify', () => {
  test.for(FIGURE_CHANGES)(
    'names the loan after: %s',
    async ([sql, expected], { server, loan }) => {
      await runQuery(server.databaseUrl, sql);

      expect(await listDifferences(server)).toEqual([
        `Loan ${loan.id} (${loan.paymentRef}): ${expected}`,
      ]);
    },
  );

  test.for([
    ['update bank_transactions set amount_cents = 1', '.amountCents: stored=1, expected=5000'],
    ['delete from bank_transactions', 'stored=absent, expected=present'],
    [
      `insert into bank_transactions (key, id, bank_txn_id, status, loan_id, amount_cents, recorded_at)
        select 'EXTRA', id, 'EXTRA', 'payment', id, 1, signed_at from loans`,
      'bankTransaction["EXTRA"]: stored=present, expected=absent',
    ],
    [
      `insert into loan_entries (id, loan_id, kind, amount_cents, effective_at, effective_on, recorded_at)
        select id, id, 'waiver', 1, signed_at, '2027-01-20', signed_at from loans`,
      'loan.figuresAsOf: stored=2027-01-11, expected=2027-01-20',
    ],
  ])('reports $1', async ([sql, expected], { server, loan }) => {
    await runQuery(server.databaseUrl, sql);

    const differences = await listDifferences(server);

    expect(differences).toEqual([expect.stringContaining(expected)]);
    expect(differences[0]).toContain(loan.id);
  });

  test('names a loan whose journal entries differ from its replay', async ({ server, loan }) => {
    await runQuery(server.databaseUrl, buildJournalInsert('id'));

    const subject = `Loan ${loan.id} (${loan.paymentRef})`;
    expect(await listDifferences(server)).toEqual([
      `${subject}: journal.loansReceivable: stored=5182, expected=5175`,
      `${subject}: journal.interestIncome: stored=-82, expected=-75`,
    ]);
  });

  test('finds a journal entry that belongs to no loan', async ({ server }) => {
    await server.createActiveLoan();
    await runQuery(server.databaseUrl, buildJournalInsert('gen_random_uuid()'));

    expect(await listDifferences(server)).toContain(
      'Books: journal.loansReceivable: stored=5182, expected=5175',
    );
  });

  test('compares the unmatched-receipts account with the receipts', async ({ server }) => {
    await importUnmatchedCredit(server);
    await runQuery(server.databaseUrl, 'delete from bank_transactions');

    expect(await listDifferences(server)).toContain(
      'Books: journal.unmatchedReceipts: stored=-900, expected=0',
    );
  });

  test('accepts a receipt that was assigned to a loan', async ({ server, officer, loan }) => {
    await importUnmatchedCredit(server);
    await officer.callRoute('recordPayment', {
      body: { paymentRef: loan.paymentRef, amount: '9.00', bankTxnId: 'FT-UNMATCHED' },
    });

    expect(await listDifferences(server)).toEqual([]);
  });

  test('accepts figures that a missed nightly job left behind', async ({ server }) => {
    await server.createActiveLoan();
    server.advanceDays(50);

    expect(await listDifferences(server)).toEqual([]);
  });
});

describe('rebuild', () => {
  test('restores every changed figure', async ({ server }) => {
    await server.createActiveLoan();
    await runQuery(server.databaseUrl, FIGURE_CHANGES.map(([sql]) => sql).join(';'));

    await rebuildFigures(server.services, vi.fn());

    expect(await listDifferences(server)).toEqual([]);
  });

  test('audits only the loans that it changes', async ({ server, loan }) => {
    await runQuery(server.databaseUrl, 'update loans set payoff_cents = 1');
    await server.createActiveLoan();

    await rebuildFigures(server.services, vi.fn());

    const events = await runQuery(
      server.databaseUrl,
      "select application_id, details from audit_events where action = 'figures_rebuilt'",
    );
    expect(events).toEqual([
      { application_id: loan.applicationId, details: { changes: 'loan.payoffCents: 1 -> 5175' } },
    ]);
  });
});

describe('the commands, given only DATABASE_URL', () => {
  test('verify names a changed loan and exits with 1', async ({ server, loan }) => {
    await runQuery(server.databaseUrl, 'update loans set late_fees_cents = 200');

    const { status, stdout } = runAdmin(server, 'verify');

    expect(stdout).toContain(`Loan ${loan.id} (${loan.paymentRef}): loan.lateFeesCents`);
    expect(status).toBe(1);
  });

  test('verify exits with 0 after rebuild', async ({ server }) => {
    await server.createActiveLoan();
    await runQuery(server.databaseUrl, 'update loans set late_fees_cents = 200');

    runAdmin(server, 'rebuild');

    expect(runAdmin(server, 'verify')).toMatchObject({
      status: 0,
      stdout: 'Loans replayed: 1. Differences: 0.\n',
    });
  });
});
