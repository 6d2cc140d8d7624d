import { MINUTE_MS } from '@ponleu/rules';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { signInBySms } from '../support/sign-in';
import type { TestServer } from '../support/test-server';

async function getAccessStatus(server: TestServer, accessToken: string) {
  const headers = { authorization: `Bearer ${accessToken}` };
  return (await server.anonymous.sendRequest('listLoans', {}, { headers })).status;
}

function refreshTokens(server: TestServer, { refreshToken }: { refreshToken: string }) {
  return server.anonymous.callRoute('refreshTokens', { body: { refreshToken } });
}

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

test('an access token lasts 15 minutes', async ({ server }) => {
  const { accessToken } = await signInBySms(server);
  server.advanceTime(15 * MINUTE_MS - 1);
  expect(await getAccessStatus(server, accessToken)).toBe(200);
  server.advanceTime(1);
  expect(await getAccessStatus(server, accessToken)).toBe(401);
});

test('only a token that the server signed is an access token', async ({ server }) => {
  const { accessToken, refreshToken } = await signInBySms(server);
  const [header, payload = '', signature] = accessToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const invalidTokens = [
    `${header}.${encodeSegment({ ...claims, mfa: true })}.${signature}`,
    `${encodeSegment({ alg: 'none', typ: 'JWT' })}.${payload}.`,
    `${header}.${payload}.`,
    `${header}.bnVsbA.${signature}`,
    `bnVsbA.${payload}.${signature}`,
    refreshToken,
    'a.b.c',
    '',
  ];
  for (const token of invalidTokens) expect(await getAccessStatus(server, token), token).toBe(401);
});

test('a refresh returns a new pair of tokens', async ({ server }) => {
  const first = await signInBySms(server);
  server.advanceTime(20 * MINUTE_MS);
  const second = await refreshTokens(server, first);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect(await getAccessStatus(server, second.accessToken)).toBe(200);
});

test('a refresh whose reply was lost can be retried', async ({ server }) => {
  const first = await signInBySms(server);
  await refreshTokens(server, first);
  server.advanceDays(1);
  const retried = await refreshTokens(server, first);
  expect(await getAccessStatus(server, (await refreshTokens(server, retried)).accessToken)).toBe(
    200,
  );
});

test('a delayed duplicate of a refresh leaves the first reply valid', async ({ server }) => {
  const first = await signInBySms(server);
  const second = await refreshTokens(server, first);
  await refreshTokens(server, first);
  expect(await getAccessStatus(server, (await refreshTokens(server, second)).accessToken)).toBe(
    200,
  );
});

test('reusing a refresh token after its successor ends the session', async ({ server }) => {
  server.services.logger.level = 'silent';
  const first = await signInBySms(server);
  const third = await refreshTokens(server, await refreshTokens(server, first));
  await expect(refreshTokens(server, first)).rejects.toThrow('status=401');
  await expect(refreshTokens(server, third)).rejects.toThrow('status=401');
  expect(await getAccessStatus(server, third.accessToken)).toBe(401);
});

test('using both replies to one refresh token ends the session', async ({ server }) => {
  server.services.logger.level = 'silent';
  const first = await signInBySms(server);
  const [left, right] = await Promise.all([
    refreshTokens(server, first),
    refreshTokens(server, first),
  ]);
  const latest = await refreshTokens(server, left);
  await expect(refreshTokens(server, right)).rejects.toThrow('status=401');
  expect(await getAccessStatus(server, latest.accessToken)).toBe(401);
});

test('a session ends after 365 days without a refresh', async ({ server }) => {
  const session = await signInBySms(server);
  server.advanceDays(365);
  await expect(refreshTokens(server, session)).rejects.toThrow('status=401');
});

test('a session ends after 730 days although it is refreshed', async ({ server }) => {
  const first = await signInBySms(server);
  server.advanceDays(364);
  const second = await refreshTokens(server, first);
  server.advanceDays(364);
  const third = await refreshTokens(server, second);
  server.advanceDays(2);
  await expect(refreshTokens(server, third)).rejects.toThrow('status=401');
});

test('signing out ends both tokens at once', async ({ server }) => {
  const session = await signInBySms(server);
  await session.client.callRoute('signOut', {});
  expect(await getAccessStatus(server, session.accessToken)).toBe(401);
  await expect(refreshTokens(server, session)).rejects.toThrow('status=401');
});

test("signing out leaves the user's other session", async ({ server }) => {
  const phone = server.generatePhone();
  const first = await signInBySms(server, phone);
  server.advanceTime(MINUTE_MS);
  const second = await signInBySms(server, phone);
  await first.client.callRoute('signOut', {});
  expect(await getAccessStatus(server, second.accessToken)).toBe(200);
});

test('a staff session ends 30 days after its authenticator code', async ({ server }) => {
  const officer = await server.createStaff('officer');
  server.advanceDays(29);
  const refreshed = await refreshTokens(server, officer);
  server.advanceDays(1);
  await expect(refreshTokens(server, refreshed)).rejects.toThrow('status=401');
});
