import { MINUTE_MS } from '@ponleu/rules';
import {
  addStaff,
  disableStaff,
  enableStaff,
  listStaff,
  resetAuthenticator,
} from '@ponleu/server/auth/staff-accounts';
import { createContext, runInTransaction, type Context } from '@ponleu/server/platform/context';
import { URI } from 'otpauth';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { getWrongCode, signInBySms } from '../support/sign-in';
import type { TestServer } from '../support/test-server';

const TOTP_STEP_MS = 30_000;
const LANGUAGE_REQUEST = { body: { language: 'km' } } as const;

function runAction<Result>(server: TestServer, action: (context: Context) => Promise<Result>) {
  return runInTransaction(createContext(server.services), action);
}

function generateCode(server: TestServer, totpUri: string, stepOffset = 0) {
  const timestamp = server.services.clock.getNow().getTime() + stepOffset * TOTP_STEP_MS;
  return URI.parse(totpUri).generate({ timestamp });
}

/** An officer who has given the SMS code but no authenticator code. */
async function startStaffSignIn(server: TestServer) {
  const phone = server.generatePhone();
  const { totpUri } = await runAction(server, (context) =>
    addStaff(context, { phone, role: 'officer' }),
  );
  return { phone, totpUri, ...(await signInBySms(server, phone)) };
}

test('only the token from the authenticator step opens staff routes', async ({ server }) => {
  const { client, totpUri } = await startStaffSignIn(server);
  const { accessToken } = await client.callRoute('verifyTotp', {
    body: { code: generateCode(server, totpUri) },
  });
  expect(await client.getRefusal('setLanguage', LANGUAGE_REQUEST)).toMatchObject({
    status: 403,
    code: 'second_factor_required',
  });
  client.accessToken = accessToken;
  expect((await client.sendRequest('setLanguage', LANGUAGE_REQUEST)).status).toBe(204);
});

test('a refresh does not replace the second factor', async ({ server }) => {
  const { client, refreshToken } = await startStaffSignIn(server);
  client.accessToken = (
    await client.callRoute('refreshTokens', { body: { refreshToken } })
  ).accessToken;
  expect((await client.getRefusal('setLanguage', LANGUAGE_REQUEST)).code).toBe(
    'second_factor_required',
  );
});

test('the second factor holds across a refresh', async ({ server }) => {
  const { client, totpUri, refreshToken } = await startStaffSignIn(server);
  await client.callRoute('verifyTotp', { body: { code: generateCode(server, totpUri) } });
  client.accessToken = (
    await client.callRoute('refreshTokens', { body: { refreshToken } })
  ).accessToken;
  expect((await client.sendRequest('setLanguage', LANGUAGE_REQUEST)).status).toBe(204);
});

test.for([
  { stepOffset: -2, status: 401 },
  { stepOffset: -1, status: 200 },
  { stepOffset: 1, status: 401 },
])('the code of time step $stepOffset gets $status', async ({ stepOffset, status }, { server }) => {
  const { client, totpUri } = await startStaffSignIn(server);
  const response = await client.sendRequest('verifyTotp', {
    body: { code: generateCode(server, totpUri, stepOffset) },
  });
  expect(response.status).toBe(status);
});

test('an authenticator code works once, also in concurrent requests', async ({ server }) => {
  const { client, totpUri } = await startStaffSignIn(server);
  const body = { code: generateCode(server, totpUri) };
  const responses = await Promise.all(
    [1, 2, 3].map(() => client.sendRequest('verifyTotp', { body })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('five wrong authenticator codes lock the account across sessions for 15 minutes', async ({
  server,
}) => {
  const { client, phone, totpUri } = await startStaffSignIn(server);
  const body = { code: getWrongCode(generateCode(server, totpUri)) };
  await Promise.all([1, 2, 3, 4, 5].map(() => client.getRefusal('verifyTotp', { body })));

  server.advanceTime(14 * MINUTE_MS);
  const second = await signInBySms(server, phone);
  const sendRightCode = () =>
    second.client.sendRequest('verifyTotp', { body: { code: generateCode(server, totpUri) } });
  expect((await sendRightCode()).status).toBe(429);
  server.advanceTime(MINUTE_MS);
  expect((await sendRightCode()).status).toBe(200);
});

describe('an authenticator code with an Idempotency-Key', () => {
  const options = { headers: { 'idempotency-key': 'totp' } };

  async function completeStaffSignIn(server: TestServer) {
    const signIn = await startStaffSignIn(server);
    const request = { body: { code: generateCode(server, signIn.totpUri) } };
    const reply = await signIn.client.callRoute('verifyTotp', request, options);
    return { ...signIn, request, reply };
  }

  test('a repeat gets the first reply', async ({ server }) => {
    const { client, request, reply } = await completeStaffSignIn(server);
    server.advanceTime(2 * MINUTE_MS);
    expect(await client.callRoute('verifyTotp', request, options)).toEqual(reply);
  });

  test('concurrent repeats all succeed', async ({ server }) => {
    const { client, totpUri } = await startStaffSignIn(server);
    const request = { body: { code: generateCode(server, totpUri) } };
    const responses = await Promise.all(
      [1, 2, 3].map(() => client.sendRequest('verifyTotp', request, options)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('the key is refused with another code', async ({ server }) => {
    const { client, request } = await completeStaffSignIn(server);
    const body = { code: getWrongCode(request.body.code) };
    const { code } = await client.getRefusal('verifyTotp', { body }, options);
    expect(code).toBe('idempotency_key_reused');
  });

  test('another session cannot replay the key and code', async ({ server }) => {
    const { phone, request } = await completeStaffSignIn(server);
    server.advanceTime(MINUTE_MS);
    const { client } = await signInBySms(server, phone);
    const { code } = await client.getRefusal('verifyTotp', request, options);
    expect(code).toBe('idempotency_key_reused');
  });

  test('the access token is not stored with the key', async ({ server }) => {
    const { userId } = await completeStaffSignIn(server);
    const stored = await server.services.database.stores.idempotency.findKey(userId, 'totp');
    expect(stored).toMatchObject({ replyJson: null });
  });
});

test('a borrower has no authenticator step', async ({ server }) => {
  const borrower = await server.createBorrower();
  expect((await borrower.getRefusal('verifyTotp', { body: { code: '123456' } })).code).toBe(
    'wrong_role',
  );
});

test('disabling takes effect on the next request', async ({ server }) => {
  const officer = await server.createStaff('officer');
  officer.renewsTokens = false;
  await runAction(server, (context) => disableStaff(context, officer.phone));
  expect((await officer.getRefusal('setLanguage', LANGUAGE_REQUEST)).status).toBe(401);
  expect(
    (await officer.getRefusal('refreshTokens', { body: { refreshToken: officer.refreshToken } }))
      .status,
  ).toBe(401);
});

test('disabled staff can sign in only after they are enabled', async ({ server }) => {
  const officer = await server.createStaff('officer');
  await runAction(server, (context) => disableStaff(context, officer.phone));
  server.advanceTime(MINUTE_MS);
  await expect(officer.signIn()).rejects.toThrow('account_disabled');

  await runAction(server, (context) => enableStaff(context, officer.phone));
  server.advanceTime(MINUTE_MS);
  await expect(officer.signIn()).resolves.toBeUndefined();
});

test('a reset replaces the authenticator and ends the sessions', async ({ server }) => {
  const first = await startStaffSignIn(server);
  const { totpUri } = await runAction(server, (context) =>
    resetAuthenticator(context, first.phone),
  );
  expect((await first.client.getRefusal('signOut', {})).code).toBe('not_signed_in');

  server.advanceTime(MINUTE_MS);
  const { client } = await signInBySms(server, first.phone);
  const sendCode = (uri: string) =>
    client.sendRequest('verifyTotp', { body: { code: generateCode(server, uri) } });
  expect((await sendCode(first.totpUri)).status).toBe(401);
  expect((await sendCode(totpUri)).status).toBe(200);
});

test("a borrower's number cannot become a staff account", async ({ server }) => {
  const { phone } = await server.createBorrower();
  await expect(
    runAction(server, (context) => addStaff(context, { phone, role: 'officer' })),
  ).rejects.toThrow('role=borrower');
});

test('the staff list leaves borrowers out', async ({ server }) => {
  const officer = await server.createStaff('officer');
  await server.createBorrower();
  const collector = await server.createStaff('collector');
  expect((await runAction(server, listStaff)).map(({ id }) => id)).toEqual([
    officer.id,
    collector.id,
  ]);
});
