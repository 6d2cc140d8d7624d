import { describe, expect } from 'vitest';
import { test } from '../support/loan-test';

const getHome = (borrower) => borrower.callRoute('getHome', {});

describe('GET /loans/current', () => {
  test('gives a new borrower the first limit and nothing else', async ({ server }) => {
    expect(await getHome(await server.createBorrower())).toMatchObject({
      creditLimitUsd: 50,
      fullName: null,
      isKycComplete: false,
      loan: null,
      application: null,
      unreadCount: 0,
    });
  });

  test('says when the profile and photos are complete', async ({ server }) => {
    expect((await getHome(await server.createApplicant())).isKycComplete).toBe(true);
  });

  test('holds an offer until it expires', async ({ server }) => {
    const { borrower, application } = await server.createOffer();
    expect((await getHome(borrower)).application).toEqual(application);
    server.advanceDays(7);
    expect(await getHome(borrower)).toMatchObject({
      application: null,
      lastApplication: { status: 'expired' },
    });
  });

  test('holds the same loan as GET /loans/:id', async ({ server, borrower, loan, reloadLoan }) => {
    server.advanceDays(35);
    await server.recordPayment(loan, '10.00');
    expect((await getHome(borrower)).loan).toEqual(await reloadLoan());
  });

  test('shows late fees although no nightly job ran', async ({ server, borrower }) => {
    server.advanceDays(36);
    expect((await getHome(borrower)).loan).toMatchObject({
      status: 'overdue',
      lateFeesTotal: '4.00',
      daysPastDue: 6,
    });
  });

  test('raises the limit after a loan is settled on time', async ({ server, borrower, loan }) => {
    await server.recordPayment(loan, '52.00');
    expect(await getHome(borrower)).toMatchObject({
      creditLimitUsd: 75,
      loan: null,
      refundDue: '0.25',
    });
  });

  test('keeps the limit after a loan that was late', async ({ server, borrower, loan }) => {
    server.advanceDays(34);
    await server.recordPayment(loan, '54.50');
    expect(await getHome(borrower)).toMatchObject({ creditLimitUsd: 50, loan: null });
  });

  test('lists the newest messages', async ({ server, borrower, loan }) => {
    await server.recordPayment(loan, '1.00');
    expect(await getHome(borrower)).toMatchObject({
      unreadCount: 3,
      recentMessages: [{ kind: 'payment_received' }, { kind: 'loan_disbursed' }],
    });
  });

  test('gives each of several simultaneous borrowers their own loan', async ({ server }) => {
    const accounts = await Promise.all([1, 2, 3, 4].map(() => server.createActiveLoan()));
    const requests = [...accounts, ...accounts.toReversed()];
    const homes = await Promise.all(requests.map(({ borrower }) => getHome(borrower)));
    expect(homes.map(({ loan }) => loan.id)).toEqual(requests.map(({ loan }) => loan.id));
  });

  test('refuses only the signed-out one of two simultaneous borrowers', async ({ server }) => {
    const [signedOut, signedIn] = [await server.createBorrower(), await server.createBorrower()];
    await signedOut.callRoute('signOut', {});
    signedOut.renewsTokens = false;
    const responses = await Promise.all(
      [signedOut, signedIn].map((borrower) => borrower.sendRequest('getHome', {})),
    );
    expect(responses.map(({ status }) => status)).toEqual([401, 200]);
  });
});

describe('loan history', () => {
  test('is newest first', async ({ server, borrower, loan }) => {
    await server.recordPayment(loan, loan.payoffAmount);
    const newer = await server.createActiveLoan({ borrower });
    expect((await borrower.callRoute('listLoans', {})).items.map(({ id }) => id)).toEqual([
      newer.loan.id,
      loan.id,
    ]);
  });

  test("hides another borrower's loan", async ({ server, loan }) => {
    const stranger = await server.createBorrower();
    expect((await stranger.getRefusal('getLoan', { params: { id: loan.id } })).status).toBe(404);
  });
});
