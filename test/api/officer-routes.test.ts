import { expect } from 'vitest';
import { test } from '../support/api-test';

const params = { id: '00000000-0000-4000-8000-000000000000', date: '2027-03-08' };
const LIST_ROUTES = ['listQueue', 'listPayouts', 'listHolidays', 'searchBorrowers'] as const;
const RECORD_ROUTES = [
  'getReview',
  'claimPayout',
  'releasePayout',
  'getBorrowerOverview',
  'listAuditEvents',
] as const;

test('a borrower and a collector get 403', async ({ server }) => {
  for (const user of [await server.createBorrower(), await server.createStaff('collector')]) {
    for (const name of [
      ...LIST_ROUTES,
      ...RECORD_ROUTES,
      'saveHoliday',
      'deleteHoliday',
    ] as const) {
      expect((await user.getRefusal(name, { params })).status, name).toBe(403);
    }
  }
});

test('an unknown ID gets 404', async ({ server }) => {
  const officer = await server.getOfficer();

  for (const name of RECORD_ROUTES) {
    expect((await officer.getRefusal(name, { params })).status, name).toBe(404);
  }
});

test.for([{ cursor: 'not-a-cursor' }, { limit: 201 }])(
  'a list with %o gets 400',
  async (page, { server }) => {
    const officer = await server.getOfficer();

    for (const name of LIST_ROUTES) {
      expect(
        (await officer.getRefusal(name, { query: { ...page, text: 'keo' } })).status,
        name,
      ).toBe(400);
    }
  },
);
