import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ponleu/rules';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { getWrongCode, requestCode, signInBySms } from '../support/sign-in';
import type { TestServer } from '../support/test-server';

const PHONE = '+85512700800';

function sendRequestOtp(server: TestServer, phone = PHONE) {
  return server.anonymous.sendRequest('requestOtp', { body: { phone } });
}

async function getVerifyStatus(server: TestServer, code: string, phone = PHONE) {
  return (await server.anonymous.sendRequest('verifyOtp', { body: { phone, code } })).status;
}

function sendWrongCodes(server: TestServer, code: string, count: number) {
  return Promise.all(
    Array.from({ length: count }, () => getVerifyStatus(server, getWrongCode(code))),
  );
}

async function requestCodes(server: TestServer, count: number, intervalMs: number) {
  for (let index = 0; index < count; index += 1) {
    await requestCode(server, PHONE);
    server.advanceTime(intervalMs);
  }
}

function expectRetryAfter(response: Response, durationMs: number) {
  expect([response.status, response.headers.get('retry-after')]).toEqual([
    429,
    String(durationMs / 1000),
  ]);
}

test('a borrower is new until they have a profile', async ({ server }) => {
  const first = await signInBySms(server, PHONE);
  server.advanceTime(MINUTE_MS);
  expect(await signInBySms(server, PHONE)).toMatchObject({
    userId: first.userId,
    role: 'borrower',
    isNew: true,
  });

  await first.client.callRoute('saveProfile', { body: server.buildProfile() });
  server.advanceTime(MINUTE_MS);
  expect((await signInBySms(server, PHONE)).isNew).toBe(false);
});

test('a number and a code typed in Khmer digits sign in', async ({ server }) => {
  const code = await requestCode(server, PHONE);
  const khmerCode = code.replace(/\d/g, (digit) => '០១២៣៤៥៦៧៨៩'.charAt(Number(digit)));
  expect(await getVerifyStatus(server, khmerCode, '០១២ ៧០០ ៨០០')).toBe(200);
});

test('the reply to a code request is the same for staff and for an unknown number', async ({
  server,
}) => {
  const { phone } = await server.createStaff('officer');
  server.advanceTime(MINUTE_MS);
  expect(await (await sendRequestOtp(server, phone)).json()).toEqual(
    await (await sendRequestOtp(server)).json(),
  );
});

test.for(['km', 'en'] as const)(
  'the %s SMS fits 70 characters and has no digits but the code',
  async (language, { server }) => {
    server.anonymous.language = language;
    const code = await requestCode(server, PHONE);
    const { text } = server.services.sms.messages[0]!;
    expect(text.length).toBeLessThanOrEqual(70);
    expect(text.match(/\d+/g)).toEqual([code]);
  },
);

test('signing in stores the language of the request', async ({ server }) => {
  await signInBySms(server, PHONE);
  server.advanceTime(MINUTE_MS);
  server.anonymous.language = 'km';
  const { userId } = await signInBySms(server, PHONE);
  expect(await server.services.database.stores.users.findUser(userId)).toMatchObject({
    language: 'km',
  });
});

test('a user can change their language', async ({ server }) => {
  const { client, userId } = await signInBySms(server);
  await client.callRoute('setLanguage', { body: { language: 'km' } });
  expect(await server.services.database.stores.users.findUser(userId)).toMatchObject({
    language: 'km',
  });
});

test('a code works once, also in concurrent requests', async ({ server }) => {
  const code = await requestCode(server, PHONE);
  const statuses = await Promise.all([1, 2, 3].map(() => getVerifyStatus(server, code)));
  expect(statuses.sort()).toEqual([200, 401, 401]);
});

test.for([
  { ageMs: 5 * MINUTE_MS - 1, status: 200 },
  { ageMs: 5 * MINUTE_MS, status: 401 },
])('a code that is $ageMs ms old gets $status', async ({ ageMs, status }, { server }) => {
  const code = await requestCode(server, PHONE);
  server.advanceTime(ageMs);
  expect(await getVerifyStatus(server, code)).toBe(status);
});

test('a code does not sign in another number', async ({ server }) => {
  const code = await requestCode(server, PHONE);
  expect(await getVerifyStatus(server, code, server.generatePhone())).toBe(401);
});

test('of twelve concurrent wrong codes, only five are checked', async ({ server }) => {
  const statuses = await sendWrongCodes(server, await requestCode(server, PHONE), 12);
  expect(statuses.sort()).toEqual([...Array(5).fill(401), ...Array(7).fill(429)]);
});

test('five wrong codes lock the number for 15 minutes', async ({ server }) => {
  const code = await requestCode(server, PHONE);
  await sendWrongCodes(server, code, 5);
  expect(await getVerifyStatus(server, code)).toBe(429);
  server.advanceTime(14 * MINUTE_MS);
  expectRetryAfter(await sendRequestOtp(server), MINUTE_MS);
  server.advanceTime(MINUTE_MS);
  expect(await getVerifyStatus(server, await requestCode(server, PHONE))).toBe(200);
});

test('a new code does not reset the count of wrong codes', async ({ server }) => {
  await sendWrongCodes(server, await requestCode(server, PHONE), 4);
  server.advanceTime(MINUTE_MS);
  const code = await requestCode(server, PHONE);
  await sendWrongCodes(server, code, 1);
  expect(await getVerifyStatus(server, code)).toBe(429);
});

test('concurrent requests for a code send one SMS', async ({ server }) => {
  const responses = await Promise.all([1, 2, 3, 4].map(() => sendRequestOtp(server)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
  expect(server.services.sms.messages).toHaveLength(1);
});

test('the hourly limit rounds its retry time up to the minute', async ({ server }) => {
  server.advanceTime(20_000);
  await requestCodes(server, 5, MINUTE_MS);
  const { message } = await server.anonymous.getRefusal('requestOtp', { body: { phone: PHONE } });
  expect(message).toContain('11 January 2027, 11:01');
});

test('the last minute of the hourly limit is not reported as a recent send', async ({ server }) => {
  await requestCodes(server, 5, MINUTE_MS);
  server.advanceTime(54.5 * MINUTE_MS);
  const { code } = await server.anonymous.getRefusal('requestOtp', { body: { phone: PHONE } });
  expect(code).toBe('too_many_codes');
});

test.for([
  { count: 1, intervalMs: 20_000, windowMs: MINUTE_MS },
  { count: 5, intervalMs: MINUTE_MS, windowMs: HOUR_MS },
  { count: 10, intervalMs: HOUR_MS, windowMs: DAY_MS },
])(
  'a number gets at most $count codes in $windowMs ms',
  async ({ count, intervalMs, windowMs }, { server }) => {
    await requestCodes(server, count, intervalMs);
    const waitMs = windowMs - count * intervalMs;
    expectRetryAfter(await sendRequestOtp(server), waitMs);
    server.advanceTime(waitMs);
    expect((await sendRequestOtp(server)).status).toBe(200);
  },
);

test('a gateway failure gets 503 and counts against no limit', async ({ server }) => {
  server.services.dailySmsLimit = 1;
  server.services.logger.level = 'silent';
  server.services.sms.isAvailable = false;
  expect((await sendRequestOtp(server)).status).toBe(503);
  server.services.sms.isAvailable = true;
  expect((await sendRequestOtp(server)).status).toBe(200);
});

test('a failed resend leaves the earlier code valid', async ({ server }) => {
  const code = await requestCode(server, PHONE);
  server.advanceTime(MINUTE_MS);
  server.services.logger.level = 'silent';
  server.services.sms.isAvailable = false;
  await sendRequestOtp(server);
  expect(await getVerifyStatus(server, code)).toBe(200);
});

test('the daily SMS limit covers all numbers until midnight in Cambodia', async ({ server }) => {
  server.services.dailySmsLimit = 3;
  server.services.logger.level = 'silent';
  server.setTime('2027-01-11T23:00:00');
  await Promise.all([1, 2, 3, 4, 5].map(() => sendRequestOtp(server, server.generatePhone())));
  expect(server.services.sms.messages).toHaveLength(3);
  expectRetryAfter(await sendRequestOtp(server), HOUR_MS);
  server.advanceTime(HOUR_MS);
  expect((await sendRequestOtp(server)).status).toBe(200);
});
