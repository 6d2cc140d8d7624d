import type { Application } from '@ponleu/contract';
import { describe, expect } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { test as apiTest } from '../support/api-test';

const SELFIE = { kind: 'selfie', monthCovered: null } as const;
const DECEMBER_STATEMENT = { kind: 'statement', monthCovered: '2026-12-01' } as const;
const SHARED_IDENTITY = { profile: { idNumber: '555000555' } };

const test = apiTest.extend<{
  submitted: { borrower: UserClient; application: Application };
  borrower: UserClient;
  params: { id: string };
  officer: UserClient;
}>({
  submitted: async ({ server }, provide) =>
    provide(await server.createApplication({ amountUsd: 45 })),
  borrower: ({ submitted }, provide) => provide(submitted.borrower),
  params: ({ submitted }, provide) => provide({ id: submitted.application.id }),
  officer: async ({ server }, provide) =>
    provide(await server.createStaff('officer', 'Sample Sophea')),
});

const buildApproval = ({ id }: { id: string }, amountUsd = 40) => ({
  params: { id },
  body: { amountUsd },
});

describe('GET /applications/:id', () => {
  test("a borrower's read leaves it submitted", async ({ borrower, params }) => {
    expect((await borrower.callRoute('getApplication', { params })).status).toBe('submitted');
  });

  test("an officer's first read moves it to under_review", async ({ officer, params }) => {
    expect(await officer.callRoute('getApplication', { params })).toMatchObject({
      status: 'under_review',
      reviewerId: officer.id,
    });
  });

  test('simultaneous first reads are audited once', async ({ officer, params }) => {
    await Promise.all([
      officer.callRoute('getApplication', { params }),
      officer.callRoute('getApplication', { params }),
    ]);
    const { items } = await officer.callRoute('listAuditEvents', { params });
    expect(items.map(({ action }) => action).sort()).toEqual([
      'application_opened',
      'application_submitted',
    ]);
  });

  test('is flagged only after the decision deadline', async ({ server, borrower, params }) => {
    server.advanceDays(1);
    expect((await borrower.callRoute('getApplication', { params })).flagged).toBe(false);
    server.advanceTime(1);
    expect((await borrower.callRoute('getApplication', { params })).flagged).toBe(true);
  });

  test('refuses a collector', async ({ server, params }) => {
    const collector = await server.createStaff('collector');
    expect((await collector.getRefusal('getApplication', { params })).status).toBe(403);
  });
});

describe('POST /applications/:id/approve', () => {
  test('offers the approved amount for seven days', async ({ officer, params }) => {
    expect(await officer.callRoute('approveApplication', buildApproval(params))).toMatchObject({
      status: 'approved',
      amountUsd: 45,
      reviewerId: officer.id,
      offer: {
        principal: '40.00',
        interestTotal: '1.80',
        serviceFee: '0.80',
        totalRepayable: '42.60',
        aprPct: '26.07',
        termDays: 91,
        installments: [
          { seq: 1, dueDay: 30, amountDue: '14.20' },
          { seq: 2, dueDay: 60, amountDue: '14.20' },
          { seq: 3, dueDay: 91, amountDue: '14.20' },
        ],
        lateFeeRules: { cap: '8.00' },
        expiresAt: '2027-01-18T03:00:00.000Z',
      },
    });
  });

  test('sets kycStatus to verified', async ({ officer, borrower, params }) => {
    await officer.callRoute('approveApplication', buildApproval(params));
    expect((await borrower.callRoute('getProfile', {})).kycStatus).toBe('verified');
  });

  test.for([19, 46])(
    'refuses %i dollars on a request for 45',
    async (amountUsd, { officer, params }) => {
      expect(
        await officer.getRefusal('approveApplication', buildApproval(params, amountUsd)),
      ).toMatchObject({
        status: 422,
        fields: { amountUsd: 'Choose a whole amount from $20.00 to $45.00.' },
      });
    },
  );

  test('refuses the applicant', async ({ borrower, params }) => {
    expect((await borrower.getRefusal('approveApplication', buildApproval(params))).status).toBe(
      403,
    );
  });

  test('tells the second officer who decided first', async ({ server, officer, params }) => {
    await officer.callRoute('declineApplication', { params, body: { reason: 'other' } });
    const secondOfficer = await server.createStaff('officer');
    expect(
      await secondOfficer.getRefusal('approveApplication', buildApproval(params)),
    ).toMatchObject({
      status: 409,
      message: expect.stringContaining('Sample Sophea already declined'),
    });
  });

  test('accepts one of two simultaneous decisions', async ({ server, officer, params }) => {
    const secondOfficer = await server.createStaff('officer');
    const responses = await Promise.all([
      officer.sendRequest('approveApplication', buildApproval(params)),
      secondOfficer.sendRequest('declineApplication', { params, body: { reason: 'other' } }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('refuses after the account is deleted', async ({ officer, borrower, params }) => {
    await borrower.callRoute('deleteAccount', {});
    expect((await officer.getRefusal('approveApplication', buildApproval(params))).code).toBe(
      'application_withdrawn',
    );
  });
});

describe('approval of an ID number that another account has used', () => {
  test.for(['createOffer', 'createSignedLoan', 'createActiveLoan'] as const)(
    'is refused after %s',
    async (createCredit, { server, officer }) => {
      await server[createCredit](SHARED_IDENTITY);
      const { application } = await server.createApplication(SHARED_IDENTITY);
      expect(
        await officer.getRefusal('approveApplication', buildApproval(application)),
      ).toMatchObject({ status: 409, code: 'duplicate_identity' });
    },
  );

  test('is allowed once the other offer has expired', async ({ server, officer }) => {
    await server.createOffer(SHARED_IDENTITY);
    server.advanceDays(7);
    const { application } = await server.createApplication(SHARED_IDENTITY);
    expect((await officer.callRoute('approveApplication', buildApproval(application))).status).toBe(
      'approved',
    );
  });

  test('is allowed once the other loan is settled', async ({ server }) => {
    const { loan } = await server.createActiveLoan(SHARED_IDENTITY);
    await server.recordPayment(loan, loan.payoffAmount);
    expect((await server.createOffer(SHARED_IDENTITY)).application.status).toBe('approved');
  });

  test("is refused when a reversal reopens a deleted account's loan", async ({
    server,
    officer,
  }) => {
    const { borrower, loan } = await server.createActiveLoan(SHARED_IDENTITY);
    const { payment } = await server.recordPayment(loan, loan.payoffAmount);
    await borrower.callRoute('deleteAccount', {});
    await officer.callRoute('reversePayment', {
      params: { id: payment.id },
      body: { reason: 'Wrong loan' },
    });
    const { application } = await server.createApplication(SHARED_IDENTITY);
    expect((await officer.getRefusal('approveApplication', buildApproval(application))).code).toBe(
      'duplicate_identity',
    );
  });

  test('succeeds for one of several simultaneous approvals', async ({ server, officer }) => {
    const submissions = await Promise.all(
      Array.from({ length: 4 }, () => server.createApplication(SHARED_IDENTITY)),
    );
    const responses = await Promise.all(
      submissions.map(({ application }) =>
        officer.sendRequest('approveApplication', buildApproval(application)),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });
});

describe('POST /applications/:id/decline by an officer', () => {
  test('shows the reason to the borrower', async ({ officer, borrower, params }) => {
    await officer.callRoute('declineApplication', { params, body: { reason: 'existing_debt' } });
    expect(await borrower.callRoute('getApplication', { params })).toMatchObject({
      status: 'declined',
      declineReason: 'existing_debt',
      offer: null,
    });
  });

  test('requires a reason', async ({ officer, params }) => {
    expect(await officer.getRefusal('declineApplication', { params, body: {} })).toMatchObject({
      status: 400,
      fields: { reason: expect.any(String) },
    });
  });

  test.for([
    ['identity_not_verified', 'rejected'],
    ['insufficient_income', 'submitted'],
  ] as const)(
    'for %s leaves kycStatus %s',
    async ([reason, kycStatus], { officer, borrower, params }) => {
      await officer.callRoute('declineApplication', { params, body: { reason } });
      expect((await borrower.callRoute('getProfile', {})).kycStatus).toBe(kycStatus);
    },
  );
});

describe('POST /applications/:id/retakes', () => {
  test('adds to the outstanding retakes without duplicates', async ({ officer, params }) => {
    await officer.callRoute('requestRetakes', { params, body: { slots: [SELFIE] } });
    const body = { slots: [DECEMBER_STATEMENT, SELFIE, DECEMBER_STATEMENT] };
    expect(await officer.callRoute('requestRetakes', { params, body })).toMatchObject({
      status: 'under_review',
      retakes: [SELFIE, DECEMBER_STATEMENT],
    });
  });

  test('refuses a month that is not on the application', async ({ officer, params }) => {
    const body = { slots: [{ ...DECEMBER_STATEMENT, monthCovered: '2025-12-01' }] };
    expect((await officer.getRefusal('requestRetakes', { params, body })).code).toBe(
      'retake_slot_unknown',
    );
  });

  test('a decision cancels the outstanding retakes', async ({ officer, params }) => {
    await officer.callRoute('requestRetakes', { params, body: { slots: [SELFIE] } });
    expect((await officer.callRoute('approveApplication', buildApproval(params))).retakes).toEqual(
      [],
    );
  });
});

describe.for([
  {
    routeName: 'approveApplication' as const,
    body: { amountUsd: 40 },
    event: 'application_approved',
  },
  {
    routeName: 'declineApplication' as const,
    body: { reason: 'other' as const },
    event: 'application_declined',
  },
  { routeName: 'requestRetakes' as const, body: { slots: [SELFIE] }, event: 'retake_requested' },
])('$routeName', ({ routeName, body, event }) => {
  test('sends the borrower one message', async ({ officer, borrower, params }) => {
    await officer.callRoute(routeName, { params, body });
    expect((await borrower.callRoute('listMessages', {})).items).toMatchObject([
      { kind: event, subjectId: params.id },
    ]);
  });

  test('is audited with the officer', async ({ officer, params }) => {
    await officer.callRoute(routeName, { params, body });
    const { items } = await officer.callRoute('listAuditEvents', { params });
    expect(items).toContainEqual(
      expect.objectContaining({ action: event, staffName: 'Sample Sophea' }),
    );
  });
});
