import {
  EXPORT_NAMES,
  routes,
  type Loan,
  type RouteDefinition,
  type RouteName,
} from '@ponleu/contract';
import { describe, expect } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { test as apiTest } from '../support/api-test';
import { commitStatement } from '../support/statements';

const ACCOUNT_NO = '000654321';
const ACCOUNT_PATTERN = /000\D?654\D?321/;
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

test('the review shows the account after cancellation', async ({ officer, loan }) => {
  await cancelLoan(officer, loan);

  expect((await getReview(officer, loan)).details.abaAccountNo).toBe(ACCOUNT_NO);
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

test("an officer's copy of the agreement differs only in the account", async ({
  officer,
  borrower,
  loan,
}) => {
  const request = { params: { id: loan.id } };
  const signed = await borrower.callRoute('getLoanAgreement', request);

  expect(await officer.callRoute('getLoanAgreement', request)).toEqual({
    ...signed,
    text: signed.text.replace(ACCOUNT_PATTERN, MASKED_ACCOUNT_NO),
    isAccountHidden: true,
  });
});

test('the borrower sees their own account', async ({ borrower, loan }) => {
  const { offer } = await borrower.callRoute('getApplication', {
    params: { id: loan.applicationId },
  });

  expect(offer?.abaAccountNo).toBe(ACCOUNT_NO);
});

test('an undecided application with the same account shows all its evidence', async ({
  server,
  officer,
  borrower,
}) => {
  await server.createSignedLoan({ borrower });
  const { application } = await server.createApplication({ profile: { abaAccountNo: ACCOUNT_NO } });

  const { details, photos } = await officer.callRoute('getReview', {
    params: { id: application.id },
  });
  const statement = await officer.sendRequest('getDocumentFile', { params: { id: photos[9].id } });

  expect([details.abaAccountNo, statement.status]).toEqual([ACCOUNT_NO, 200]);
});

test("another borrower's application with the same account masks it", async ({
  server,
  officer,
  borrower,
}) => {
  const other = await server.createActiveLoan({ profile: { abaAccountNo: ACCOUNT_NO } });
  await server.createSignedLoan({ borrower });

  expect((await getReview(officer, other.loan)).details.abaAccountNo).toBe(MASKED_ACCOUNT_NO);
});

describe('with an overpaid earlier loan and a receipt from the account', () => {
  const returningTest = test.extend<{
    earlierLoan: Loan;
    listRevealingRoutes: () => Promise<string[]>;
  }>({
    earlierLoan: async ({ server, officer, borrower }, provide) => {
      const { loan } = await server.createActiveLoan({ borrower });
      await server.recordPayment(loan, '60.00');
      await commitStatement(officer, [{ sender: 'SAMPLE DARA (000 654 321)' }]);
      await provide(loan);
    },
    loan: async ({ server, borrower, earlierLoan: _earlierLoan }, provide) =>
      provide((await server.createSignedLoan({ borrower })).loan),
    /** Calls every GET route of an officer on each of the borrower's records. */
    listRevealingRoutes: async ({ officer, borrower, earlierLoan, loan }, provide) => {
      const loans = [earlierLoan, loan];
      const { items: documents } = await borrower.callRoute('listDocuments', {});
      const paramsByPrefix: Record<string, object[]> = {
        applications: loans.map(({ applicationId }) => ({ id: applicationId })),
        borrowers: [{ id: borrower.id }],
        documents: documents.filter(({ kind }) => kind === 'statement'),
        exports: EXPORT_NAMES.map((name) => ({ name })),
        loans,
        'payment-refs': loans,
      };
      const query = { text: borrower.phone };

      await provide(async () => {
        const names = new Set<string>();
        for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
          const { method, access, path, produces } = route;
          if (method !== 'GET' || !access.includes('officer')) continue;
          for (const params of path.includes(':') ? paramsByPrefix[path.split('/')[1]] : [{}]) {
            const response = await officer.sendRequest(name as RouteName, { params, query });
            const text = await response.text();
            if (!response.ok) expect(JSON.parse(text).code, name).toBe('account_hidden');
            else if (produces === 'image/jpeg' || ACCOUNT_PATTERN.test(text)) names.add(name);
          }
        }
        return [...names].sort();
      });
    },
  });

  returningTest(
    'no route shows the account of an unclaimed payout',
    async ({ listRevealingRoutes }) => {
      expect(await listRevealingRoutes()).toEqual([]);
    },
  );

  returningTest(
    "no route shows the account of a colleague's claim",
    async ({ server, loan, listRevealingRoutes }) => {
      await claimPayout(await server.createStaff('officer'), loan);

      expect(await listRevealingRoutes()).toEqual([]);
    },
  );

  returningTest('the claimant sees the account', async ({ officer, loan, listRevealingRoutes }) => {
    await claimPayout(officer, loan);

    expect(await listRevealingRoutes()).toEqual([
      'downloadExport',
      'getApplication',
      'getDocumentFile',
      'getLoanAgreement',
      'getReview',
      'listPayouts',
      'listReceipts',
    ]);
  });

  returningTest(
    "the refund's account is shown again after the payout",
    async ({ officer, earlierLoan, loan }) => {
      await officer.callRoute('recordDisbursement', {
        params: { id: loan.id },
        body: { bankTxnId: 'SENT-1' },
      });

      const { offer } = await officer.callRoute('getApplication', {
        params: { id: earlierLoan.applicationId },
      });

      expect(offer?.abaAccountNo).toBe(ACCOUNT_NO);
    },
  );

  returningTest(
    'a refund can be recorded while a colleague holds the claim',
    async ({ server, officer, earlierLoan, loan }) => {
      await claimPayout(await server.createStaff('officer'), loan);

      const { refundDue } = await officer.callRoute('recordRefund', {
        params: { id: earlierLoan.id },
        body: { amount: '8.25', bankTxnId: 'REFUND-1', reason: 'Paid too much' },
      });

      expect(refundDue).toBe('0.00');
    },
  );
});
