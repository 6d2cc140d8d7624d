import { findMissingSlots } from '@ponleu/rules';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';

const REQUEST = { body: { amountUsd: 50, termMonths: 3 } } as const;

describe('POST /applications', () => {
  test('creates a submitted application', async ({ server }) => {
    const borrower = await server.createApplicant();
    expect(await borrower.callRoute('submitApplication', REQUEST)).toMatchObject({
      userId: borrower.id,
      amountUsd: 50,
      termMonths: 3,
      status: 'submitted',
      submittedAt: '2027-01-11T03:00:00.000Z',
      decisionDueAt: '2027-01-12T03:00:00.000Z',
      flagged: false,
      offer: null,
    });
  });

  test('sets kycStatus to submitted', async ({ server }) => {
    const { borrower } = await server.createApplication();
    expect((await borrower.callRoute('getProfile', {})).kycStatus).toBe('submitted');
  });

  test('accepts a whole amount between slider steps', async ({ server }) => {
    expect((await server.createApplication({ amountUsd: 23 })).application.amountUsd).toBe(23);
  });

  test.for([
    [{ amountUsd: 19 }, 422, 'amount_out_of_range'],
    [{ amountUsd: 51 }, 422, 'amount_out_of_range'],
    [{ amountUsd: 25.5 }, 400, 'invalid_request'],
    [{ termMonths: 1 }, 400, 'invalid_request'],
  ] as [object, number, string][])(
    'refuses %j with %i',
    async ([overrides, status, code], { server }) => {
      const borrower = await server.createApplicant();
      const body = { ...REQUEST.body, ...overrides };
      expect(await borrower.getRefusal('submitApplication', { body })).toMatchObject({
        status,
        code,
      });
    },
  );

  test('reports the unmet requirements in the documented order', async ({ server }) => {
    const borrower = await server.createBorrower();
    const valid = server.buildProfile();
    let profile = {
      ...valid,
      dob: '2012-01-01',
      idExpiry: '2026-01-01',
      abaHolderName: 'SAMPLE RELATIVE',
      phoneOwnDeclared: false,
    };
    const saveProfile = (changes = {}) => {
      profile = { ...profile, ...changes };
      return borrower.callRoute('saveProfile', { body: profile });
    };
    const correctionsByCode = {
      profile_missing: () => saveProfile(),
      under_age: () => saveProfile({ dob: valid.dob }),
      id_expired: () => saveProfile({ idExpiry: valid.idExpiry }),
      documents_missing: () => server.uploadMissingPhotos(borrower),
      name_mismatch: () => saveProfile({ abaHolderName: valid.fullName }),
      phone_not_declared: () => saveProfile({ phoneOwnDeclared: true }),
    };
    const request = { body: { ...REQUEST.body, amountUsd: 55 } };

    for (const [code, applyCorrection] of Object.entries(correctionsByCode)) {
      expect(await borrower.getRefusal('submitApplication', request)).toMatchObject({
        status: 422,
        code,
      });
      await applyCorrection();
    }
    expect((await borrower.getRefusal('submitApplication', request)).code).toBe(
      'amount_out_of_range',
    );
  });

  test('counts age from midnight in Cambodia', async ({ server }) => {
    const borrower = await server.createApplicant({ dob: '2009-01-12' });
    server.setTime('2027-01-11T23:59:59');
    expect((await borrower.getRefusal('submitApplication', REQUEST)).code).toBe('under_age');
    server.setTime('2027-01-12T00:00:00');
    expect((await borrower.callRoute('submitApplication', REQUEST)).status).toBe('submitted');
  });

  test('refuses an ID that expires today', async ({ server }) => {
    const borrower = await server.createApplicant({ idExpiry: server.getToday() });
    expect((await borrower.getRefusal('submitApplication', REQUEST)).code).toBe('id_expired');
  });

  test('refuses statements that have become too old', async ({ server }) => {
    const borrower = await server.createApplicant();
    server.setTime('2027-03-01T00:00:00');
    expect((await borrower.getRefusal('submitApplication', REQUEST)).code).toBe(
      'documents_missing',
    );
  });

  test('hints at word order when the holder name is swapped', async ({ server }) => {
    const borrower = await server.createApplicant({
      fullName: 'SAMPLE DARA',
      abaHolderName: 'Dara Sample',
    });
    expect(await borrower.getRefusal('submitApplication', REQUEST)).toMatchObject({
      code: 'name_mismatch',
      message: expect.stringContaining('different order'),
    });
  });

  test('refuses while an offer is open, before any other check', async ({ server }) => {
    const { borrower } = await server.createOffer();
    const body = { ...REQUEST.body, amountUsd: 500 };
    expect(await borrower.getRefusal('submitApplication', { body })).toMatchObject({
      status: 409,
      code: 'application_open',
    });
  });

  test('refuses while a loan is unsettled', async ({ server }) => {
    const { borrower } = await server.createSignedLoan();
    expect(await borrower.getRefusal('submitApplication', REQUEST)).toMatchObject({
      status: 409,
      code: 'loan_unsettled',
    });
  });

  test('accepts a new application after an offer expires, with no job run', async ({ server }) => {
    const { borrower } = await server.createOffer();
    server.advanceDays(7);
    expect((await borrower.callRoute('submitApplication', REQUEST)).status).toBe('submitted');
  });

  test('accepts one of several simultaneous submissions', async ({ server }) => {
    const borrower = await server.createApplicant();
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => borrower.sendRequest('submitApplication', REQUEST)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('answers a repeated Idempotency-Key with the first reply', async ({ server }) => {
    const borrower = await server.createApplicant();
    const options = { headers: { 'idempotency-key': 'submit-1' } };
    const first = await borrower.callRoute('submitApplication', REQUEST, options);
    expect(await borrower.callRoute('submitApplication', REQUEST, options)).toEqual(first);
  });

  test('freezes only the ten required photos of a returning borrower', async ({ server }) => {
    const borrower = await server.createApplicant();
    server.setTime('2027-04-05T10:00:00');
    const { application } = await server.createApplication({ borrower });

    const { stores } = server.services.database;
    const { documentIds } = await stores.applications.findApplication(application.id);
    const documents = await stores.documents.findDocuments(documentIds);
    expect(documents).toHaveLength(10);
    expect(findMissingSlots(documents, server.getToday())).toEqual([]);
  });

  test('keeps the frozen account when the profile changes later', async ({ server }) => {
    const { borrower, application } = await server.createOffer({
      profile: { abaAccountNo: '000111222' },
    });
    const params = { id: application.id };
    await borrower.callRoute('declineApplication', { params, body: {} });
    await borrower.callRoute('saveProfile', {
      body: server.buildProfile({ abaAccountNo: '000333444' }),
    });
    expect((await borrower.callRoute('getApplication', { params })).offer.abaAccountNo).toBe(
      '000111222',
    );
  });
});
