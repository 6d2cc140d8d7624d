import type { Loan } from '@ponleu/contract';
import { addDays, formatDecimal, parseCents, sumBy } from '@ponleu/rules';
import { runNightlyJob } from '@ponleu/server/platform/jobs/nightly-job';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runQuery } from '../../dev/postgres-server';
import { listDifferences, readBalances } from '../support/books';
import { startTestServer, type TestServer } from '../support/test-server';

const TIMEOUT_MS = 300_000;
const STEP_KINDS = [
  'payment',
  'backDatedPayment',
  'overpayment',
  'reversal',
  'waiver',
  'refund',
] as const;

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...STEP_KINDS),
  // Time passes within a step, because the check after each step books what has accrued.
  elapsedDays: fc.oneof(fc.constant(0), fc.nat(35)),
  runsNightlyJob: fc.boolean(),
  loanIndex: fc.nat(1),
  amountCents: fc.integer({ min: 1, max: 1500 }),
  backDatedDays: fc.integer({ min: 1, max: 40 }),
  entryIndex: fc.nat(20),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listEntries(loan: Loan) {
  return [...loan.payments, ...loan.adjustments];
}

/** Returns the response, and the change in the bank account if the server accepts the request. */
async function sendEntry(server: TestServer, loan: Loan, step: Step): Promise<[Response, number]> {
  const officer = await server.getOfficer();
  const params = { id: loan.id };
  const buildBody = (cents: number) => ({
    paymentRef: loan.paymentRef,
    amount: formatDecimal(cents),
    bankTxnId: server.generateBankTxnId(),
    reason: 'Generated',
  });
  const limitAmount = (limit: string) => Math.min(step.amountCents, parseCents(limit)) || 1;

  switch (step.kind) {
    case 'waiver': {
      const body = buildBody(limitAmount(loan.waivableAmount));
      return [await officer.sendRequest('waiveLateFees', { params, body }), 0];
    }
    case 'refund': {
      const cents = limitAmount(loan.refundDue);
      return [
        await officer.sendRequest('recordRefund', { params, body: buildBody(cents) }),
        -cents,
      ];
    }
    case 'reversal': {
      const entries = listEntries(loan);
      const entry = entries[step.entryIndex % entries.length];
      const kind = 'kind' in entry ? entry.kind : 'payment';
      const routeName = kind === 'payment' ? 'reversePayment' : 'reverseAdjustment';
      const response = await officer.sendRequest(routeName, {
        params: { id: entry.id },
        body: { reason: 'Generated' },
      });
      return [response, { payment: -1, refund: 1, waiver: 0 }[kind] * parseCents(entry.amount)];
    }
    default: {
      const cents =
        step.amountCents + (step.kind === 'overpayment' ? parseCents(loan.payoffAmount) : 0);
      const receivedAt = addDays(
        loan.today,
        step.kind === 'backDatedPayment' ? -step.backDatedDays : 0,
      );
      return [
        await officer.sendRequest('recordPayment', { body: { ...buildBody(cents), receivedAt } }),
        cents,
      ];
    }
  }
}

async function checkBooks(server: TestServer, loans: Loan[], expectedBankCents: number) {
  expect(await listDifferences(server)).toEqual([]);
  const balances = await readBalances(server);
  expect(sumBy(Object.values(balances), Number)).toBe(0);
  expect(balances.bank).toBe(expectedBankCents);
  const receivables = await runQuery(
    server.databaseUrl,
    'select loan_id as id, sum(loans_receivable)::int as cents from journal_entries group by 1 order by 1',
  );
  expect(receivables).toEqual(
    loans.map(({ id, payoffAmount }) => ({ id, cents: parseCents(payoffAmount) })),
  );
}

async function runSteps(server: TestServer, steps: Step[], acceptedKinds: Set<string>) {
  const officer = await server.getOfficer();
  let loans = [
    (await server.createActiveLoan({ amountUsd: 25, termMonths: 3 })).loan,
    (await server.createActiveLoan({ amountUsd: 47, termMonths: 2 })).loan,
  ];
  let bankCents = -sumBy(loans, ({ principal }) => parseCents(principal));
  for (const step of steps) {
    const loan = loans[step.loanIndex];
    if (step.kind === 'reversal' && listEntries(loan).length === 0) continue;
    server.advanceDays(step.elapsedDays);
    if (step.runsNightlyJob) await runNightlyJob(server.services);
    const [response, bankChangeCents] = await sendEntry(server, loan, step);
    expect([200, 409, 422], await response.text()).toContain(response.status);
    if (response.ok) {
      bankCents += bankChangeCents;
      acceptedKinds.add(step.kind);
    }
    loans = await Promise.all(
      loans.map(({ id }) => officer.callRoute('getLoan', { params: { id } })),
    );
    await checkBooks(server, loans, bankCents);
  }
}

test('the books balance after every step of any history', { timeout: TIMEOUT_MS }, async () => {
  const acceptedKinds = new Set<string>();

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
      const server = await startTestServer();
      await runSteps(server, steps, acceptedKinds).finally(server.close);
    }),
    { numRuns: 6, unbiased: true },
  );

  expect(acceptedKinds).toEqual(new Set(STEP_KINDS));
});
