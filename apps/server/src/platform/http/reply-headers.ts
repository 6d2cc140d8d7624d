import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Clock } from '../services';

const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

// Built once: @fastify/helmet would build this middleware again for each request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  xFrameOptions: { action: 'deny' },
  // These apply only to HTML documents or to retired browsers and plug-ins.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Register these before any hook that can refuse, so that a browser may read the refusal. */
export async function registerReplyHeaders(
  app: FastifyInstance,
  clock: Clock,
  allowedOrigins: (string | RegExp)[],
): Promise<void> {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-request-id', request.id);
    reply.header('x-server-time', clock.getNow().toISOString());
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  await app.register(cors, {
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    allowedHeaders: ['authorization', 'accept-language', 'content-type', 'idempotency-key'],
    exposedHeaders: 'retry-after, content-disposition, x-server-time',
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
