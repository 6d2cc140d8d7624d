import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import type { TestServer } from '../support/test-server';

async function createVerifiedBorrower(server: TestServer) {
  const { borrower } = await server.createActiveLoan({ profile: { fullName: 'SAMPLE DARA' } });
  return { borrower, profile: await borrower.callRoute('getProfile', {}) };
}

describe('saving', () => {
  test('a new borrower has no profile', async ({ server }) => {
    const borrower = await server.createBorrower();
    expect(await borrower.getRefusal('getProfile', {})).toMatchObject({ status: 404 });
  });

  test('a saved profile is read back with the first limit', async ({ server }) => {
    const borrower = await server.createBorrower();
    const body = server.buildProfile();
    await borrower.callRoute('saveProfile', { body });
    expect(await borrower.callRoute('getProfile', {})).toEqual({
      ...body,
      userId: borrower.id,
      creditLimitUsd: 50,
      kycStatus: 'incomplete',
      lockReason: null,
    });
  });

  test('Khmer digits and separators are normalized', async ({ server }) => {
    const borrower = await server.createBorrower();
    const body = server.buildProfile({
      idNumber: '០១០-២០៣-០៤០',
      abaAccountNo: '000 765 432',
      monthlyIncomeUsd: '$1,250.5',
    });
    expect(await borrower.callRoute('saveProfile', { body })).toMatchObject({
      idNumber: '010203040',
      abaAccountNo: '000765432',
      monthlyIncomeUsd: '1250.50',
    });
  });

  test('each malformed field is named', async ({ server }) => {
    const borrower = await server.createBorrower();
    const body = {
      ...server.buildProfile(),
      fullName: '\u200b ',
      dob: '2001-02-29',
      idNumber: '12',
    };
    const { status, fields } = await borrower.getRefusal('saveProfile', { body });
    expect([status, Object.keys(fields)]).toEqual([400, ['fullName', 'dob', 'idNumber']]);
  });

  test('lending rules are left to the submission', async ({ server }) => {
    const borrower = await server.createBorrower();
    const overrides = {
      dob: '2015-01-01',
      idExpiry: '2020-01-01',
      abaHolderName: 'SAMPLE OTHER',
      phoneOwnDeclared: false,
    };
    const body = server.buildProfile(overrides);
    expect(await borrower.callRoute('saveProfile', { body })).toMatchObject(overrides);
  });
});

describe('lock', () => {
  test.for([
    ['createApplication', 'application_open'],
    ['createOffer', 'application_open'],
    ['createSignedLoan', 'awaiting_disbursement'],
  ] as const)('after %s, the lock reason is %s', async ([stage, lockReason], { server }) => {
    const { borrower } = await server[stage]();
    const profile = await borrower.callRoute('getProfile', {});
    const refusal = await borrower.getRefusal('saveProfile', { body: server.buildProfile() });
    expect(refusal).toMatchObject({ status: 409, code: 'profile_locked' });
    expect(await borrower.callRoute('getProfile', {})).toEqual({ ...profile, lockReason });
  });

  test('an expired offer unlocks the profile before any job runs', async ({ server }) => {
    const { borrower } = await server.createOffer();
    server.advanceDays(7);
    const saved = await borrower.callRoute('saveProfile', { body: server.buildProfile() });
    expect(saved.lockReason).toBeNull();
  });
});

describe('kycStatus', () => {
  test.for([
    { fullName: 'SAMPLE SOPHEA' },
    { dob: '1990-01-01' },
    { idNumber: '999888777' },
    { idExpiry: '2041-01-01' },
  ])('is incomplete again after the change %j', async (change, { server }) => {
    const { borrower, profile } = await createVerifiedBorrower(server);
    const saved = await borrower.callRoute('saveProfile', { body: { ...profile, ...change } });
    expect([profile.kycStatus, saved.kycStatus]).toEqual(['verified', 'incomplete']);
  });

  test('stays verified while the identity is the same', async ({ server }) => {
    const { borrower, profile } = await createVerifiedBorrower(server);
    const body = {
      ...profile,
      fullName: 'Sample Dara',
      employer: 'Sample Cafe',
      abaAccountNo: '000999888',
    };
    expect((await borrower.callRoute('saveProfile', { body })).kycStatus).toBe('verified');
  });
});
