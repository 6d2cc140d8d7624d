import type { Loan } from '@ponleu/contract';
import { expect } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { test as apiTest } from '../support/api-test';

const ACCOUNT = { abaAccountNo: '000777888', abaHolderName: 'Sample Payee' };

const test = apiTest.extend<{ loan: Loan; claimant: UserClient; colleague: UserClient }>({
  loan: async ({ server }, provide) => {
    const { loan } = await server.createSignedLoan({
      profile: { ...ACCOUNT, fullName: 'SAMPLE PAYEE' },
    });
    await provide(loan);
  },
  claimant: async ({ server, loan }, provide) => {
    const officer = await server.createStaff('officer', 'Sample Bopha');
    await officer.callRoute('claimPayout', buildClaim(loan));
    await provide(officer);
  },
  colleague: async ({ server }, provide) =>
    provide(await server.createStaff('officer', 'Sample Rith')),
});

function buildClaim(loan: Loan, takeOverFrom?: UserClient) {
  return { params: { id: loan.id }, body: { takeOverFrom: takeOverFrom?.id } };
}

async function getFirstPayout(officer: UserClient) {
  return (await officer.callRoute('listPayouts', {})).items[0];
}

async function listPayoutEvents(officer: UserClient, loan: Loan) {
  const { items } = await officer.callRoute('listAuditEvents', {
    params: { id: loan.applicationId },
  });
  return items.filter(({ action }) => action.startsWith('payout_'));
}

test('pages through the loans that wait, oldest first', async ({ server, loan, colleague }) => {
  await server.createActiveLoan();
  const cancelled = await server.createSignedLoan();
  await colleague.callRoute('cancelLoan', {
    params: { id: cancelled.loan.id },
    body: { reason: 'Account closed' },
  });
  const newer = await server.createSignedLoan();

  const first = await colleague.callRoute('listPayouts', { query: { limit: 1 } });
  const second = await colleague.callRoute('listPayouts', { query: { cursor: first.nextCursor } });

  expect(first.items).toMatchObject([{ loanId: loan.id, claim: null, account: null }]);
  expect(second).toMatchObject({ items: [{ loanId: newer.loan.id }], nextCursor: null });
});

test('shows the account only to the claimant', async ({ claimant, colleague }) => {
  expect(await getFirstPayout(claimant)).toMatchObject({ account: ACCOUNT, principal: '50.00' });
  expect(await getFirstPayout(colleague)).toMatchObject({
    account: null,
    claim: { officerName: 'Sample Bopha' },
  });
});

test('grants one of several simultaneous claims', async ({ server, loan }) => {
  const officers = await Promise.all([1, 2, 3, 4].map(() => server.createStaff('officer')));

  const responses = await Promise.all(
    officers.map((officer) => officer.sendRequest('claimPayout', buildClaim(loan))),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test('grants one of two simultaneous take-overs', async ({ server, loan, claimant, colleague }) => {
  const officers = [colleague, await server.getOfficer()];

  const responses = await Promise.all(
    officers.map((officer) => officer.sendRequest('claimPayout', buildClaim(loan, claimant))),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a repeated claim is audited once', async ({ loan, claimant }) => {
  await claimant.callRoute('claimPayout', buildClaim(loan));

  expect(await listPayoutEvents(claimant, loan)).toMatchObject([{ action: 'payout_claimed' }]);
});

test('a take-over moves the account to the new officer', async ({ loan, claimant, colleague }) => {
  await colleague.callRoute('claimPayout', buildClaim(loan, claimant));

  expect(await getFirstPayout(colleague)).toMatchObject({ account: ACCOUNT });
  expect(await getFirstPayout(claimant)).toMatchObject({ account: null });
});

test('a take-over is audited with both names', async ({ loan, claimant, colleague }) => {
  await colleague.callRoute('claimPayout', buildClaim(loan, claimant));

  const [event] = await listPayoutEvents(colleague, loan);

  expect(event).toMatchObject({
    action: 'payout_taken_over',
    staffName: 'Sample Rith',
    details: { previousOfficerName: 'Sample Bopha' },
  });
});

test('a release frees the payout', async ({ loan, claimant, colleague }) => {
  await claimant.callRoute('releasePayout', { params: { id: loan.id } });

  const { claim } = await colleague.callRoute('claimPayout', buildClaim(loan));

  expect(claim.officerId).toBe(colleague.id);
});

test("nobody can release a colleague's claim", async ({ loan, claimant, colleague }) => {
  const refusal = await colleague.getRefusal('releasePayout', { params: { id: loan.id } });

  expect(refusal).toMatchObject({ status: 409, message: expect.stringContaining('Sample Bopha') });
  expect(await getFirstPayout(claimant)).toMatchObject({ account: ACCOUNT });
});

test('a sent payout cannot be claimed', async ({ loan, claimant, colleague }) => {
  await claimant.callRoute('recordDisbursement', {
    params: { id: loan.id },
    body: { bankTxnId: 'SENT-1' },
  });

  const refusal = await colleague.getRefusal('claimPayout', buildClaim(loan, claimant));

  expect(refusal.code).toBe('loan_already_disbursed');
});
