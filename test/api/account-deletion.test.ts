import { MINUTE_MS } from '@ponleu/rules';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { countStoredFiles, uploadPhoto } from '../support/photos';

test.for([
  ['awaiting_disbursement', 'createSignedLoan', 0],
  ['active', 'createActiveLoan', 0],
  ['overdue', 'createActiveLoan', 40],
] as const)('deletion is refused while a loan is %s', async ([, stage, dayCount], { server }) => {
  const { borrower } = await server[stage]();
  server.advanceDays(dayCount);
  expect(await borrower.getRefusal('deleteAccount', {})).toMatchObject({
    status: 409,
    code: 'account_has_loan',
  });
  expect(countStoredFiles(server)).toBe(10);
});

test('deletion ends both tokens', async ({ server }) => {
  const borrower = await server.createBorrower();
  borrower.renewsTokens = false;
  expect((await borrower.sendRequest('deleteAccount', {})).status).toBe(204);
  const body = { refreshToken: borrower.refreshToken };
  expect((await borrower.getRefusal('listDocuments', {})).status).toBe(401);
  expect((await server.anonymous.getRefusal('refreshTokens', { body })).status).toBe(401);
});

test.for(['createApplication', 'createOffer'] as const)(
  'deletion after %s expires the application',
  async (stage, { server }) => {
    const { borrower, application } = await server[stage]();
    await borrower.callRoute('deleteAccount', {});
    const officer = await server.getOfficer();
    const { status } = await officer.callRoute('getApplication', {
      params: { id: application.id },
    });
    expect(status).toBe('expired');
  },
);

test("deletion erases current and frozen photos, and nobody else's", async ({ server }) => {
  await uploadPhoto(await server.createBorrower());
  const borrower = await server.createReturningBorrower(75);
  await uploadPhoto(borrower);
  expect(countStoredFiles(server)).toBe(12);
  await borrower.callRoute('deleteAccount', {});
  expect(countStoredFiles(server)).toBe(1);
});

test('a refund that is owed survives deletion', async ({ server }) => {
  const { borrower, loan } = await server.createActiveLoan();
  await server.recordPayment(loan, '60.00');
  await borrower.callRoute('deleteAccount', {});
  const officer = await server.getOfficer();
  const { refundDue } = await officer.callRoute('getLoan', { params: { id: loan.id } });
  expect(refundDue).toBe('8.25');
});

test('the profile of someone who never applied is erased', async ({ server }) => {
  const borrower = await server.createApplicant();
  await borrower.callRoute('deleteAccount', {});
  expect(await server.services.database.stores.borrowers.findProfile(borrower.id)).toBeUndefined();
});

test('the number signs up again as a new borrower', async ({ server }) => {
  const previous = await server.createReturningBorrower(75);
  await previous.callRoute('deleteAccount', {});
  server.advanceTime(MINUTE_MS);
  const borrower = await server.createBorrower(previous.phone);
  expect((await borrower.getRefusal('getProfile', {})).status).toBe(404);
  expect((await borrower.callRoute('listLoans', {})).items).toEqual([]);
});

test('of a concurrent signature and deletion, exactly one succeeds', async ({ server }) => {
  const { borrower, application } = await server.createOffer();
  borrower.renewsTokens = false;
  const responses = await Promise.all([
    borrower.sendRequest('acceptOffer', {
      params: { id: application.id },
      body: { signedName: application.fullName },
    }),
    borrower.sendRequest('deleteAccount', {}),
  ]);
  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});
