import { HOUR_MS } from '@ponleu/rules';
import { buildApi, type HttpOptions } from '@ponleu/server/build-api';
import type { FastifyInstance } from 'fastify';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/api-test';
import { START_TIME, type TestServer } from '../support/test-server';

const WEB_ORIGIN = 'https://app.example.com';
const PROXY_ADDRESS = '192.0.2.1';

/** Another API server on the same database. Requests are injected, so it opens no socket. */
async function buildPeer(server: TestServer, http: Partial<HttpOptions> = {}) {
  const app = await buildApi(server.services, {
    allowedOrigins: [WEB_ORIGIN],
    trustedProxies: [PROXY_ADDRESS],
    addressLimits: null,
    ...http,
  });
  onTestFinished(() => app.close());
  return app;
}

function buildOneRequestPeer(server: TestServer) {
  return buildPeer(server, { addressLimits: { requestsPerMinute: 1, signInsPerHour: 100 } });
}

async function getHealthStatus(app: FastifyInstance, remoteAddress: string, forwardedFor?: string) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return (await app.inject({ url: '/health', remoteAddress, headers })).statusCode;
}

test('a success, a refusal and an unknown path all carry the standard headers', async ({
  server,
}) => {
  for (const path of ['/health', '/loans', '/unknown']) {
    expect(Object.fromEntries((await fetch(server.url + path)).headers), path).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-request-id': expect.stringMatching(/^[0-9a-f-]{36}$/),
      'x-server-time': START_TIME.toISOString(),
    });
  }
});

test('an undecodable or overlong path gets a refusal', async ({ server }) => {
  for (const path of ['/loans/%E0%A4', `/loans/${'a'.repeat(500)}`]) {
    const response = await fetch(server.url + path);
    expect([response.status, (await response.json()).code]).toEqual([400, 'malformed_request']);
  }
});

test("an allowed origin may use the app's methods and headers", async ({ server }) => {
  const app = await buildPeer(server);
  const { headers } = await app.inject({
    method: 'OPTIONS',
    url: '/profile',
    headers: { origin: WEB_ORIGIN, 'access-control-request-method': 'PUT' },
  });
  expect(headers).toMatchObject({
    'access-control-allow-origin': WEB_ORIGIN,
    'access-control-allow-methods': 'GET, POST, PUT, DELETE',
    'access-control-allow-headers': expect.stringMatching(/authorization.*idempotency-key/),
  });
});

test('another origin is not allowed', async ({ server }) => {
  const app = await buildPeer(server);
  const { headers } = await app.inject({
    url: '/health',
    headers: { origin: 'https://other.example.com' },
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test('a request without an Origin gets no CORS header', async ({ server }) => {
  const { headers } = await (await buildPeer(server)).inject('/health');
  expect(Object.keys(headers).filter((name) => name.startsWith('access-control-'))).toEqual([]);
});

test('the request limit applies before authentication, and a browser can read its refusal', async ({
  server,
}) => {
  const app = await buildOneRequestPeer(server);
  await app.inject('/loans');
  const response = await app.inject({ url: '/loans', headers: { origin: WEB_ORIGIN } });
  expect([response.statusCode, response.json().code]).toEqual([429, 'too_many_requests']);
  expect(response.headers).toMatchObject({
    'retry-after': expect.stringMatching(/^\d+$/),
    'access-control-allow-origin': WEB_ORIGIN,
    'access-control-expose-headers': expect.stringContaining('retry-after'),
  });
});

test('each client behind a trusted proxy has its own limit', async ({ server }) => {
  const app = await buildOneRequestPeer(server);
  await getHealthStatus(app, PROXY_ADDRESS, '203.0.113.1');
  expect(await getHealthStatus(app, PROXY_ADDRESS, '203.0.113.2')).toBe(200);
  expect(await getHealthStatus(app, PROXY_ADDRESS, '203.0.113.1')).toBe(429);
});

test('X-Forwarded-For from an untrusted address is ignored', async ({ server }) => {
  const app = await buildOneRequestPeer(server);
  await getHealthStatus(app, '198.51.100.7', '203.0.113.1');
  expect(await getHealthStatus(app, '198.51.100.7', '203.0.113.2')).toBe(429);
});

test('the sign-in limit of an IPv6 network holds across servers for an hour', async ({
  server,
}) => {
  const http = { addressLimits: { requestsPerMinute: 100, signInsPerHour: 2 } };
  const [first, second] = [await buildPeer(server, http), await buildPeer(server, http)];
  const getOtpStatus = async (app: FastifyInstance, remoteAddress: string) => {
    const payload = { phone: server.generatePhone() };
    return (await app.inject({ method: 'POST', url: '/auth/otp/request', remoteAddress, payload }))
      .statusCode;
  };

  expect(await getOtpStatus(first, '2001:db8::1')).toBe(200);
  expect(await getOtpStatus(first, '2001:db8::2')).toBe(200);
  expect(await getOtpStatus(second, '2001:db8::3')).toBe(429);
  expect(await getOtpStatus(second, '2001:db8:1::1')).toBe(200);
  server.advanceTime(HOUR_MS);
  expect(await getOtpStatus(second, '2001:db8::3')).toBe(200);
});
