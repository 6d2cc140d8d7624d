import type { Loan } from '@ponleu/contract';
import { expect } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { test as apiTest } from '../support/api-test';

const ACCOUNT_NO = '000654321';
const MASKED_ACCOUNT_NO = '******321';

const test = apiTest.extend<{ officer: UserClient; borrower: UserClient; loan: Loan }>({
  officer: async ({ server }, provide) => provide(await server.getOfficer()),
  borrower: async ({ server }, provide) =>
    provide(await server.createApplicant({ abaAccountNo: ACCOUNT_NO })),
  loan: async ({ server, borrower }, provide) =>
    provide((await server.createSignedLoan({ borrower })).loan),
});

function getReview(officer: UserClient, { applicationId }: Loan) {
  return officer.callRoute('getReview', { params: { id: applicationId } });
}

function claimPayout(officer: UserClient, { id }: Loan) {
  return officer.callRoute('claimPayout', { params: { id }, body: {} });
}

function cancelLoan(officer: UserClient, { id }: Loan) {
  return officer.callRoute('cancelLoan', { params: { id }, body: { reason: 'Transfer failed' } });
}

test('the review of an unclaimed payout masks the account', async ({ officer, loan }) => {
  const review = await getReview(officer, loan);

  expect(review.details.abaAccountNo).toBe(MASKED_ACCOUNT_NO);
  expect(JSON.stringify(review)).not.toContain(ACCOUNT_NO);
});

test('the review of an unclaimed payout omits the bank statements', async ({ officer, loan }) => {
  const { photos } = await getReview(officer, loan);

  expect(photos.map(({ kind }) => kind)).toEqual(['id_front', 'id_back', 'selfie', 'work_id']);
});

test('the review shows the account to the claimant', async ({ officer, loan }) => {
  await claimPayout(officer, loan);

  expect(await getReview(officer, loan)).toMatchObject({
    isAccountHidden: false,
    details: { abaAccountNo: ACCOUNT_NO },
  });
});

test("the review masks the account of a colleague's claim", async ({ server, officer, loan }) => {
  await claimPayout(await server.createStaff('officer'), loan);

  expect((await getReview(officer, loan)).details.abaAccountNo).toBe(MASKED_ACCOUNT_NO);
});

test('the review shows the account after disbursement', async ({ server, officer, borrower }) => {
  const { loan } = await server.createActiveLoan({ borrower });

  expect((await getReview(officer, loan)).details.abaAccountNo).toBe(ACCOUNT_NO);
});

test('the review shows the account after cancellation', async ({ officer, loan }) => {
  await cancelLoan(officer, loan);

  expect((await getReview(officer, loan)).details.abaAccountNo).toBe(ACCOUNT_NO);
});

test('an earlier application masks the account too', async ({
  server,
  officer,
  borrower,
  loan,
}) => {
  await cancelLoan(officer, loan);
  await server.createSignedLoan({ borrower });

  expect(JSON.stringify(await getReview(officer, loan))).not.toContain(ACCOUNT_NO);
});

test('a changed account is masked before and after', async ({
  server,
  officer,
  borrower,
  loan,
}) => {
  await cancelLoan(officer, loan);
  await borrower.callRoute('saveProfile', {
    body: server.buildProfile({ abaAccountNo: '000654999' }),
  });
  const { loan: newLoan } = await server.createSignedLoan({ borrower });

  const { previous } = await getReview(officer, newLoan);

  expect(previous?.changes).toContainEqual({
    field: 'abaAccountNo',
    before: MASKED_ACCOUNT_NO,
    after: '******999',
  });
});

test("the borrower's overview omits the account", async ({ officer, borrower, loan }) => {
  const overview = await officer.callRoute('getBorrowerOverview', { params: { id: borrower.id } });

  expect(overview.applications).toMatchObject([{ id: loan.applicationId }]);
  expect(JSON.stringify(overview)).not.toContain(ACCOUNT_NO);
});
