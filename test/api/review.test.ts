import { expect } from 'vitest';
import type { LoanOptions } from '../../dev/scenario/scenario';
import { test } from '../support/api-test';
import type { TestServer } from '../support/test-server';

async function getReview(server: TestServer, id: string) {
  const officer = await server.getOfficer();
  return officer.callRoute('getReview', { params: { id } });
}

async function reviewNewApplication(server: TestServer, options?: LoanOptions) {
  const { application } = await server.createApplication(options);
  return getReview(server, application.id);
}

test('the first read starts the review', async ({ server }) => {
  const officer = await server.getOfficer();

  const { application } = await reviewNewApplication(server);

  expect(application).toMatchObject({ status: 'under_review', reviewerId: officer.id });
});

test('lists the identity photos, then the statements by month', async ({ server }) => {
  const { photos } = await reviewNewApplication(server);

  expect(photos.map(({ kind, monthCovered }) => monthCovered ?? kind)).toEqual([
    'id_front',
    'id_back',
    'selfie',
    'work_id',
    '2026-07-01',
    '2026-08-01',
    '2026-09-01',
    '2026-10-01',
    '2026-11-01',
    '2026-12-01',
  ]);
});

test.for([
  { monthlyIncomeUsd: '280.00', incomeSharePct: '6.34' },
  { monthlyIncomeUsd: '0.00', incomeSharePct: null },
])(
  'gives the installment as a share of an income of $monthlyIncomeUsd',
  async ({ monthlyIncomeUsd, incomeSharePct }, { server }) => {
    const { affordability } = await reviewNewApplication(server, { profile: { monthlyIncomeUsd } });

    expect(affordability).toEqual({ installment: '17.75', incomeSharePct });
  },
);

test('keeps the frozen details after the profile changes', async ({ server }) => {
  const { borrower, loan } = await server.createActiveLoan({
    profile: { employer: 'Sample Mill' },
  });
  await server.recordPayment(loan, loan.payoffAmount);
  await borrower.callRoute('saveProfile', {
    body: server.buildProfile({ employer: 'Sample Shop' }),
  });

  const { details } = await getReview(server, loan.applicationId);

  expect(details.employer).toBe('Sample Mill');
});

test('lists the details that changed since the last application', async ({ server }) => {
  const borrower = await server.createReturningBorrower(75);
  const profile = await borrower.callRoute('getProfile', {});
  await borrower.callRoute('saveProfile', { body: { ...profile, monthlyIncomeUsd: '310' } });

  const { previous } = await reviewNewApplication(server, { borrower });

  expect(previous.changes).toEqual([
    { field: 'monthlyIncomeUsd', before: '280.00', after: '310.00' },
  ]);
});

test('marks the photos that the last application lacked', async ({ server }) => {
  const borrower = await server.createReturningBorrower(75);
  server.setTime('2027-03-02T10:00:00');

  const { photos } = await reviewNewApplication(server, { borrower });

  expect(photos.filter(({ isNew }) => isNew)).toMatchObject([{ monthCovered: '2027-01-01' }]);
});

test('shows that an earlier loan was late', async ({ server }) => {
  const { borrower, loan } = await server.createActiveLoan();
  server.advanceDays(34);
  await server.recordPayment(loan, '54.50');

  const { earlierLoans } = await reviewNewApplication(server, { borrower });

  expect(earlierLoans).toMatchObject([{ id: loan.id, wasEverLate: true, lateFeesTotal: '2.00' }]);
});

test('counts neither its own loan nor a later one as earlier', async ({ server }) => {
  const { borrower, loan } = await server.createActiveLoan();
  await server.recordPayment(loan, loan.payoffAmount);
  server.advanceDays(1);
  await server.createActiveLoan({ borrower });

  const review = await getReview(server, loan.applicationId);

  expect(review).toMatchObject({ loan: { id: loan.id }, earlierLoans: [], previous: null });
});

test('lists another account that applied with the same ABA account', async ({ server }) => {
  const profile = { abaAccountNo: '000777888' };
  const other = await server.createApplication({ profile });

  const { linkedAccounts } = await reviewNewApplication(server, { profile });

  expect(linkedAccounts).toMatchObject([
    { id: other.borrower.id, hasSameIdNumber: false, hasSameAbaAccount: true },
  ]);
});

test('lists a deleted account that applied with the same ID number', async ({ server }) => {
  const idNumber = '040555666';
  const other = await server.createApplication({ profile: { idNumber, fullName: 'SAMPLE GONE' } });
  await other.borrower.callRoute('deleteAccount', {});

  const { linkedAccounts } = await reviewNewApplication(server, { profile: { idNumber } });

  expect(linkedAccounts).toMatchObject([
    { fullName: 'SAMPLE GONE', isDeleted: true, hasSameIdNumber: true },
  ]);
});

test('ignores an account that typed the same ID number but never applied', async ({ server }) => {
  const profile = { idNumber: '040555666' };
  await server.createApplicant(profile);

  const { linkedAccounts } = await reviewNewApplication(server, { profile });

  expect(linkedAccounts).toEqual([]);
});

test('reads the application of a deleted account, without photos', async ({ server }) => {
  const { borrower, application } = await server.createApplication();
  await borrower.callRoute('deleteAccount', {});

  const review = await getReview(server, application.id);

  expect(review).toMatchObject({
    application: { status: 'expired' },
    borrower: { isDeleted: true },
    photos: [],
  });
});
