import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { UserClient } from '../../dev/scenario/user-client';
import { LOGINS } from '../../dev/seed/logins';
import { test as apiTest } from '../support/api-test';
import { createDevEnvironment, startDevProcess } from '../support/dev-process';

describe('a seeded database', () => {
  let env;
  let dev;
  beforeAll(async () => {
    env = await createDevEnvironment();
    dev = await startDevProcess(env);
  });
  afterAll(() => dev.stop());

  async function signIn({ phone }) {
    const { totp } = (await dev.fetchJson('/dev/logins')).find((login) => login.phone === phone);
    const readSmsCode = async () =>
      /\d{6}/.exec((await dev.fetchJson(`/dev/sms?phone=${phone}`)).at(-1).text)[0];
    const client = new UserClient(dev.url, {
      phone,
      readSmsCode,
      generateTotp: totp && (() => totp),
    });
    await client.signIn();
    return client;
  }

  test.each([
    ['newcomer', { fullName: null }],
    ['ready', { isKycComplete: true, application: null }],
    ['underReview', { application: { status: 'under_review', flagged: false } }],
    ['flagged', { application: { flagged: true } }],
    ['offered', { application: { status: 'approved' } }],
    ['active', { loan: { status: 'active', daysPastDue: 0 } }],
    ['inGrace', { loan: { status: 'active', daysPastDue: 2 } }],
    ['overdue', { loan: { status: 'overdue' } }],
    ['paidOff', { loan: null, creditLimitUsd: 100 }],
  ])('has the borrower "%s" in that state', async (name, expected) => {
    expect(await (await signIn(LOGINS[name])).callRoute('getHome', {})).toMatchObject(expected);
  });

  test('leaves no staff list empty', async () => {
    const officer = await signIn(LOGINS.officer);
    for (const name of [
      'listQueue',
      'listPayouts',
      'listPayments',
      'listNotices',
      'listOverdueLoans',
      'listReceipts',
      'listOwedRefunds',
      'listTickets',
    ]) {
      expect((await officer.callRoute(name, {})).items, name).not.toEqual([]);
    }
  });

  test('a second start names the port that is taken', async () => {
    const second = await startDevProcess(env);
    expect([second.exitCode, second.getOutput()]).toEqual([
      1,
      expect.stringContaining(`Port ${env.PORT} is in use`),
    ]);
  });

  test('the clock refuses to move back', async () => {
    expect((await dev.setClock('2020-01-01T00:00:00Z')).status).toBe(422);
  });
});

test('a restart keeps the clock, and --reset restores it', async () => {
  const env = await createDevEnvironment();
  let dev = await startDevProcess(env);
  onTestFinished(() => dev.stop());
  const getYearAfterRestart = async (args) => {
    await dev.stop();
    dev = await startDevProcess(env, args);
    return new Date((await dev.fetchJson('/health')).now).getUTCFullYear();
  };
  await dev.setClock('2090-06-01T00:00:00Z');
  expect(await getYearAfterRestart([])).toBe(2090);
  expect(await getYearAfterRestart(['--reset'])).toBe(new Date().getUTCFullYear());
});

test('a missing PostgreSQL server is explained', async () => {
  const { PORT } = await createDevEnvironment();
  const dev = await startDevProcess({ PORT, DATABASE_URL: `postgres://127.0.0.1:${PORT}/absent` });
  expect(dev.getOutput()).toMatch(/No PostgreSQL server answers[^]*npm run dev:fake/);
});

apiTest(
  'a database with users that it did not seed is refused, even with --reset',
  async ({ server }) => {
    const borrower = await server.createBorrower();
    const dev = await startDevProcess(
      { ...(await createDevEnvironment()), DATABASE_URL: server.databaseUrl },
      ['--reset'],
    );
    await dev.stop();
    expect(dev.getOutput()).toContain('may be a real one');
    expect((await borrower.sendRequest('getHome', {})).status).toBe(200);
  },
);
