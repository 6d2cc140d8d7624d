import type { Application } from '@ponleu/contract';
import { DAY_MS } from '@ponleu/rules';
import { expireOffers } from '@ponleu/server/applications/expire-offers';
import { createContext } from '@ponleu/server/platform/context';
import { createHash } from 'node:crypto';
import { describe, expect } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { test as apiTest } from '../support/api-test';

const FULL_NAME = 'SAMPLE CHAN DARA';
const SIGNATURE = { signedName: FULL_NAME };

const test = apiTest.extend<{
  approved: { borrower: UserClient; application: Application };
  borrower: UserClient;
  params: { id: string };
}>({
  approved: async ({ server }, provide) =>
    provide(
      await server.createOffer({ amountUsd: 30, termMonths: 2, profile: { fullName: FULL_NAME } }),
    ),
  borrower: ({ approved }, provide) => provide(approved.borrower),
  params: ({ approved }, provide) => provide({ id: approved.application.id }),
});

describe('POST /applications/:id/accept', () => {
  test('creates a loan that awaits disbursement', async ({ borrower, params }) => {
    expect(await borrower.callRoute('acceptOffer', { params, body: SIGNATURE })).toMatchObject({
      applicationId: params.id,
      status: 'awaiting_disbursement',
      principal: '30.00',
      totalRepayable: '31.50',
      termDays: 61,
      signedName: FULL_NAME,
    });
    expect((await borrower.callRoute('getApplication', { params })).status).toBe('offer_accepted');
  });

  test('ignores case, spaces and invisible characters in the signature', async ({
    borrower,
    params,
  }) => {
    const body = { signedName: ' sample\u200bChan  dara' };
    expect((await borrower.sendRequest('acceptOffer', { params, body })).status).toBe(200);
  });

  test.for([
    ['SAMPLE CHAN', 'spelled as on your ID'],
    ['DARA CHAN SAMPLE', 'different order'],
  ])('refuses the signature %s with a hint', async ([signedName, hint], { borrower, params }) => {
    expect(
      await borrower.getRefusal('acceptOffer', { params, body: { signedName } }),
    ).toMatchObject({
      status: 422,
      fields: { signedName: expect.stringContaining(hint) },
    });
  });

  test('refuses an invisible signature as malformed', async ({ borrower, params }) => {
    expect(
      (await borrower.getRefusal('acceptOffer', { params, body: { signedName: '\u200b' } })).status,
    ).toBe(400);
  });

  test("succeeds in the offer's last millisecond", async ({ server, borrower, params }) => {
    server.advanceTime(7 * DAY_MS - 1);
    expect((await borrower.sendRequest('acceptOffer', { params, body: SIGNATURE })).status).toBe(
      200,
    );
  });

  test('refuses at the instant of expiry, with no job run', async ({
    server,
    borrower,
    params,
  }) => {
    server.advanceDays(7);
    expect(await borrower.getRefusal('acceptOffer', { params, body: SIGNATURE })).toMatchObject({
      status: 409,
      code: 'offer_expired',
    });
    expect((await borrower.callRoute('getApplication', { params })).status).toBe('expired');
  });

  test('refuses an undecided application', async ({ server }) => {
    const { borrower, application } = await server.createApplication();
    const request = { params: { id: application.id }, body: { signedName: application.fullName } };
    expect((await borrower.getRefusal('acceptOffer', request)).code).toBe('offer_not_open');
  });

  test('refuses while a reversal has reopened an earlier loan', async ({ server }) => {
    const { borrower, loan } = await server.createActiveLoan();
    const { payment } = await server.recordPayment(loan, loan.payoffAmount);
    const { application } = await server.createOffer({ borrower });
    const officer = await server.getOfficer();
    await officer.callRoute('reversePayment', {
      params: { id: payment.id },
      body: { reason: 'Wrong loan' },
    });
    const request = { params: { id: application.id }, body: { signedName: application.fullName } };
    expect((await borrower.getRefusal('acceptOffer', request)).code).toBe('loan_unsettled');
  });

  test('creates one loan from simultaneous signatures', async ({ borrower, params }) => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () =>
        borrower.sendRequest('acceptOffer', { params, body: SIGNATURE }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect((await borrower.callRoute('listLoans', {})).items).toHaveLength(1);
  });

  test('gives simultaneous requests with one Idempotency-Key the same loan', async ({
    borrower,
    params,
  }) => {
    const signOffer = () =>
      borrower.callRoute(
        'acceptOffer',
        { params, body: SIGNATURE },
        { headers: { 'idempotency-key': 'sign-1' } },
      );
    const [first, second] = await Promise.all([signOffer(), signOffer()]);
    expect(second).toEqual(first);
  });

  test('accepts one of a simultaneous signature and decline', async ({ borrower, params }) => {
    const responses = await Promise.all([
      borrower.sendRequest('acceptOffer', { params, body: SIGNATURE }),
      borrower.sendRequest('declineApplication', { params, body: {} }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('POST /applications/:id/decline by the borrower', () => {
  test('needs no body', async ({ borrower, params }) => {
    expect(
      (await borrower.callRoute('declineApplication', { params, body: undefined })).status,
    ).toBe('offer_declined');
  });

  test('prevents a later signature', async ({ borrower, params }) => {
    await borrower.callRoute('declineApplication', { params, body: {} });
    expect((await borrower.getRefusal('acceptOffer', { params, body: SIGNATURE })).code).toBe(
      'offer_not_open',
    );
  });
});

test.for([
  ['acceptOffer', 'offer_accepted'],
  ['declineApplication', 'offer_declined'],
] as const)('%s is audited as %s', async ([routeName, action], { server, borrower, params }) => {
  await borrower.callRoute(routeName, { params, body: SIGNATURE });
  const officer = await server.getOfficer();
  const { items } = await officer.callRoute('listAuditEvents', { params });
  expect(items).toContainEqual(expect.objectContaining({ action, actorRole: 'borrower' }));
});

test("another borrower's application is not found", async ({ server, params }) => {
  const otherBorrower = await server.createBorrower();
  const refusals = await Promise.all([
    otherBorrower.getRefusal('getApplication', { params }),
    otherBorrower.getRefusal('getOfferAgreement', { params }),
    otherBorrower.getRefusal('acceptOffer', { params, body: SIGNATURE }),
    otherBorrower.getRefusal('declineApplication', { params, body: {} }),
  ]);
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

describe('the agreement', () => {
  test('has the SHA-256 of its text', async ({ borrower, params }) => {
    const { text, sha256 } = await borrower.callRoute('getOfferAgreement', { params });
    expect(sha256).toBe(createHash('sha256').update(text, 'utf8').digest('hex'));
  });

  test('stays as it was shown when the language and the lender change later', async ({
    server,
    borrower,
    params,
  }) => {
    borrower.language = 'km';
    const shown = await borrower.callRoute('getOfferAgreement', { params });
    const loan = await borrower.callRoute('acceptOffer', {
      params,
      body: { ...SIGNATURE, agreementSha256: shown.sha256 },
    });

    borrower.language = 'en';
    server.services.lender.name = 'Renamed Sample Lender';
    expect(await borrower.callRoute('getLoanAgreement', { params: { id: loan.id } })).toEqual({
      ...shown,
      language: 'km',
      signedName: FULL_NAME,
      signedAt: loan.signedAt,
      paymentRef: loan.paymentRef,
    });
  });

  test('cannot be signed when it differs from the one shown', async ({
    server,
    borrower,
    params,
  }) => {
    const { sha256 } = await borrower.callRoute('getOfferAgreement', { params });
    server.services.lender.name = 'Renamed Sample Lender';
    const body = { ...SIGNATURE, agreementSha256: sha256 };
    expect(await borrower.getRefusal('acceptOffer', { params, body })).toMatchObject({
      status: 409,
      code: 'agreement_changed',
    });
    expect((await borrower.callRoute('listLoans', {})).items).toEqual([]);
  });

  test('is readable by an officer, but not by a collector or another borrower', async ({
    server,
  }) => {
    const { loan } = await server.createSignedLoan();
    const readers = [
      await server.getOfficer(),
      await server.createStaff('collector'),
      await server.createBorrower(),
    ];
    const responses = await Promise.all(
      readers.map((reader) => reader.sendRequest('getLoanAgreement', { params: { id: loan.id } })),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 403, 404]);
  });
});

test('expireOffers stores the status of expired offers only', async ({ server, params }) => {
  server.advanceDays(1);
  const { application: newer } = await server.createOffer();
  server.advanceDays(6);

  expect(await expireOffers(createContext(server.services))).toBe(1);

  const { applications } = server.services.database.stores;
  expect((await applications.findApplication(params.id)).status).toBe('expired');
  expect((await applications.findApplication(newer.id)).status).toBe('approved');
});
