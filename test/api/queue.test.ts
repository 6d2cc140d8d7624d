import { MINUTE_MS } from '@ponleu/rules';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import type { TestServer } from '../support/test-server';

async function listQueue(server: TestServer, query = {}) {
  const officer = await server.getOfficer();
  return officer.callRoute('listQueue', { query });
}

test('lists only undecided applications, oldest first', async ({ server }) => {
  const older = await server.createApplication();
  await server.createOffer();
  server.advanceTime(MINUTE_MS);
  const newer = await server.createApplication();

  const { items } = await listQueue(server);

  expect(items).toMatchObject([older.application, newer.application]);
});

test('names the officer who has an application open', async ({ server }) => {
  const { application } = await server.createApplication();
  const colleague = await server.createStaff('officer', 'Sample Bopha');
  await colleague.callRoute('getApplication', { params: { id: application.id } });

  const { items } = await listQueue(server);

  expect(items).toMatchObject([{ status: 'under_review', reviewerName: 'Sample Bopha' }]);
});

test('a decision between two pages skips no application', async ({ server }) => {
  const first = await server.createApplication();
  await server.createApplication();
  const third = await server.createApplication();
  const { nextCursor } = await listQueue(server, { limit: 2 });
  const officer = await server.getOfficer();
  await officer.callRoute('declineApplication', {
    params: { id: first.application.id },
    body: { reason: 'other' },
  });

  const lastPage = await listQueue(server, { limit: 2, cursor: nextCursor });

  expect(lastPage).toMatchObject({ items: [{ id: third.application.id }], nextCursor: null });
});

test.for([
  { now: '2027-03-09T15:00:00', flagged: false },
  { now: '2027-03-09T15:00:01', flagged: true },
])(
  'skips a weekend and the holiday after it: flagged is $flagged at $now',
  async ({ now, flagged }, { server }) => {
    server.setTime('2027-03-05T15:00:00');
    await server.createApplication();
    server.setTime(now);

    const { items } = await listQueue(server);

    expect(items).toMatchObject([{ decisionDueAt: '2027-03-09T08:00:00.000Z', flagged }]);
  },
);

test('an added holiday clears a flag at once', async ({ server }) => {
  await server.createApplication();
  server.setTime('2027-01-12T11:00:00');
  expect((await listQueue(server)).items).toMatchObject([{ flagged: true }]);

  const officer = await server.getOfficer();
  await officer.callRoute('saveHoliday', {
    params: { date: '2027-01-12' },
    body: { name: 'Sample Day' },
  });

  expect((await listQueue(server)).items).toMatchObject([
    { flagged: false, decisionDueAt: '2027-01-13T03:00:00.000Z' },
  ]);
});

test('a removed holiday raises a flag at once', async ({ server }) => {
  server.setTime('2027-03-05T15:00:00');
  await server.createApplication();
  server.setTime('2027-03-08T16:00:00');
  expect((await listQueue(server)).items).toMatchObject([{ flagged: false }]);

  const officer = await server.getOfficer();
  await officer.callRoute('deleteHoliday', { params: { date: '2027-03-08' } });

  expect((await listQueue(server)).items).toMatchObject([{ flagged: true }]);
});
