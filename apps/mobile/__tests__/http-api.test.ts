import { ApiRefusal, NetworkError } from '@/lib/api/errors';
import { createHttpApi } from '@/lib/api/http-api';
import { getServerTimeMs, useServerClock } from '@/store/server-clock';
import { endSession, startSession, useSession } from '@/store/session';
import {
  failRequest,
  mockNativeNetwork,
  reportUploadProgress,
  sendResponse,
} from './support/native-network';

jest.mock('expo-secure-store');

const USER = { id: 'first-user', role: 'borrower', phone: '+85512300001' } as const;
const FIRST_TOKENS = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  expiresInSeconds: 900,
  isNew: false,
};
const SECOND_TOKENS = { ...FIRST_TOKENS, accessToken: 'access-2', refreshToken: 'refresh-2' };
const NOT_SIGNED_IN = { code: 'not_signed_in', message: 'Sign in.' };
const STATEMENT_SLOT = { kind: 'statement', monthCovered: '2026-12-01' } as const;
const PHOTO_URI = 'file:///photos/statement.jpg';

const api = createHttpApi('/api');
let network: ReturnType<typeof mockNativeNetwork>;

beforeEach(async () => {
  network = mockNativeNetwork();
  useServerClock.setState({ offsetMs: 0 });
  await startSession(USER, FIRST_TOKENS);
});

afterEach(() => jest.useRealTimers());

describe('a request', () => {
  test('carries the token, the language and the idempotency key', async () => {
    const reply = api.callRoute(
      'submitApplication',
      { body: { amountUsd: 20, termMonths: 2 } },
      { idempotencyKey: 'key-1' },
    );
    const request = await network.waitForRequest(0);
    sendResponse(request, 200, { id: 'application-1' });

    await expect(reply).resolves.toEqual({ id: 'application-1' });
    expect(request.headers).toEqual({
      authorization: 'Bearer access-1',
      'accept-language': 'en',
      'content-type': 'application/json',
      'idempotency-key': 'key-1',
    });
  });

  test('fails after 20 seconds without a response', async () => {
    jest.useFakeTimers();
    const onError = jest.fn();
    api.callRoute('getHome', {}).catch(onError);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
  });

  test('rejects with the refusal and its Retry-After', async () => {
    const body = { code: 'code_just_sent', message: 'Wait.' };
    const reply = api.callRoute('requestOtp', { body: { phone: USER.phone } });
    sendResponse(await network.waitForRequest(0), 429, body, { 'Retry-After': '42' });

    await expect(reply).rejects.toMatchObject({ status: 429, body, retryAfterSeconds: 42 });
  });

  test.each([200, 401, 502])(
    'treats an HTML page with status %i as a network error',
    async (status) => {
      const reply = api.callRoute('getHome', {});
      sendResponse(await network.waitForRequest(0), status, '<h1>Top up your data</h1>');

      await expect(reply).rejects.toThrow(NetworkError);
    },
  );

  test('sets the server clock from x-server-time', async () => {
    const reply = api.callRoute('getHome', {});
    sendResponse(
      await network.waitForRequest(0),
      200,
      {},
      { 'x-server-time': '2041-05-06T12:00:00Z' },
    );
    await reply;

    expect(new Date(getServerTimeMs()).toISOString()).toMatch(/^2041-05-06/);
  });
});

describe('token refresh', () => {
  /** Answers one call with 401, and returns its promise and the refresh request that follows. */
  async function startRefresh() {
    const reply = api.callRoute('getHome', {});
    sendResponse(await network.waitForRequest(0), 401, NOT_SIGNED_IN);
    return { reply, refreshRequest: await network.waitForRequest(1) };
  }

  test('runs once for simultaneous 401s, including one that arrives after it', async () => {
    const replies = Promise.all([1, 2, 3].map(() => api.callRoute('getHome', {})));
    const lateRequest = await network.waitForRequest(2);
    sendResponse(network.requests[0], 401, NOT_SIGNED_IN);
    sendResponse(network.requests[1], 401, NOT_SIGNED_IN);
    sendResponse(await network.waitForRequest(3), 200, SECOND_TOKENS);
    await network.waitForRequest(5);
    sendResponse(lateRequest, 401, NOT_SIGNED_IN);
    await network.waitForRequest(6);

    const retries = network.requests.slice(4);
    retries.forEach((request) => sendResponse(request, 200, {}));
    await replies;
    expect(retries.map(({ headers }) => headers.authorization)).toEqual(
      Array(3).fill('Bearer access-2'),
    );
    expect(network.requests.filter(({ url }) => url === '/api/auth/refresh')).toHaveLength(1);
  });

  test('does not run for a wrong authenticator code', async () => {
    const reply = api.callRoute('verifyTotp', { body: { code: '000000' } });
    sendResponse(await network.waitForRequest(0), 401, {
      code: 'wrong_authenticator_code',
      message: 'Wrong.',
    });

    await expect(reply).rejects.toThrow(ApiRefusal);
    expect(network.requests).toHaveLength(1);
  });

  test('ends the session when the server refuses it', async () => {
    const { reply, refreshRequest } = await startRefresh();
    sendResponse(refreshRequest, 401, NOT_SIGNED_IN);

    await expect(reply).rejects.toThrow(ApiRefusal);
    expect(useSession.getState()).toMatchObject({ user: null, tokens: null, endReason: 'expired' });
  });

  test('keeps the session after a network error', async () => {
    const { reply, refreshRequest } = await startRefresh();
    failRequest(refreshRequest);

    await expect(reply).rejects.toThrow(NetworkError);
    expect(useSession.getState().user).toEqual(USER);
  });

  test.each([
    [429, 'too_many_requests'],
    [503, 'database_unavailable'],
  ])('keeps the session after status %i', async (status, code) => {
    const { reply, refreshRequest } = await startRefresh();
    sendResponse(refreshRequest, status, { code, message: 'Try later.' });

    await expect(reply).rejects.toThrow(ApiRefusal);
    expect(useSession.getState().user).toEqual(USER);
  });

  test("leaves the next user's session untouched when it completes after sign-out", async () => {
    const { reply, refreshRequest } = await startRefresh();
    await endSession('signed_out');
    await startSession(
      { ...USER, id: 'next-user' },
      { ...FIRST_TOKENS, accessToken: 'next-access' },
    );
    sendResponse(refreshRequest, 200, SECOND_TOKENS);

    await expect(reply).rejects.toThrow(NetworkError);
    expect(useSession.getState().tokens.accessToken).toBe('next-access');
    expect(network.requests).toHaveLength(2);
  });
});

describe('an upload', () => {
  test('hands the native module a file part with a URI, a name and a type', async () => {
    const reply = api.uploadDocument(STATEMENT_SLOT, PHOTO_URI, jest.fn());
    const request = await network.waitForRequest(0);
    sendResponse(request, 200, {});
    await reply;

    expect(request.body.getParts()).toMatchObject([
      { fieldName: 'kind', string: 'statement' },
      { fieldName: 'monthCovered', string: '2026-12-01' },
      {
        uri: PHOTO_URI,
        headers: {
          'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
          'content-type': 'image/jpeg',
        },
      },
    ]);
  });

  test('reports progress, which restarts the timeout', async () => {
    jest.useFakeTimers();
    const onProgress = jest.fn();
    const reply = api.uploadDocument(STATEMENT_SLOT, PHOTO_URI, onProgress);
    const request = await network.waitForRequest(0);

    for (const sentBytes of [50, 200]) {
      await jest.advanceTimersByTimeAsync(15_000);
      reportUploadProgress(request, sentBytes, 200);
    }
    sendResponse(request, 200, { id: 'document-1' });

    await expect(reply).resolves.toEqual({ id: 'document-1' });
    expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
  });

  test('refreshes a token that is about to expire before it sends the photo', async () => {
    await startSession(USER, { ...FIRST_TOKENS, expiresInSeconds: 30 });
    const reply = api.uploadDocument(STATEMENT_SLOT, PHOTO_URI, jest.fn());
    sendResponse(await network.waitForRequest(0), 200, SECOND_TOKENS);
    sendResponse(await network.waitForRequest(1), 200, {});
    await reply;

    expect(network.requests).toMatchObject([
      { url: '/api/auth/refresh' },
      { url: '/api/documents', headers: { authorization: 'Bearer access-2' } },
    ]);
  });
});
