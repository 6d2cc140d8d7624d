import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../services';

const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

// Only those that apply to an API: each header adds bytes to every reply.
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

/** Register these before any hook that can refuse, so that a browser may read the refusal. */
export async function registerReplyHeaders(
  app: FastifyInstance,
  clock: Clock,
  allowedOrigins: (string | RegExp)[],
): Promise<void> {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    reply.header('x-request-id', request.id);
    reply.header('x-server-time', clock.getNow().toISOString());
    done();
  });
  await app.register(cors, {
    // Phones send no Origin, and so get no CORS headers.
    origin: (origin, callback) => callback(null, origin !== undefined && allowedOrigins),
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    allowedHeaders: ['authorization', 'accept-language', 'content-type', 'idempotency-key'],
    exposedHeaders: 'retry-after, content-disposition, x-server-time',
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
