import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { registerAddressLimits, type AddressLimits } from './platform/http/address-limits';
import { registerErrorHandler } from './platform/http/error-handler';
import { configureJson } from './platform/http/json';
import { getRequestLanguage } from './platform/http/language';
import { registerReplyHeaders } from './platform/http/reply-headers';
import { RequestLogController } from './platform/http/request-log';
import { Router } from './platform/http/router';
import { Refusal } from './platform/refusal';
import type { Services } from './platform/services';
import { registerRoutes } from './routes';

const MAX_JSON_BODY_BYTES = 64 * 1024;
/** The time that a client has to send a whole request, such as a photo on a weak signal. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface HttpOptions {
  allowedOrigins: (string | RegExp)[];
  trustedProxies: FastifyServerOptions['trustProxy'];
  /** Null applies no limit by network address. */
  addressLimits: AddressLimits | null;
}

/** Fastify calls this, and not the error handler, for a URL that its router cannot decode. */
function refuseMalformedUrl(_error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = new Refusal('malformed_request');
  void reply.code(refusal.status).send(refusal.renderBody(getRequestLanguage(request)));
}

/** Assembles the API from injected services. The caller listens and closes. */
export async function buildApi(services: Services, http: HttpOptions): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = Fastify({
    loggerInstance,
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: http.trustedProxies,
    exposeHeadRoutes: false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request on an open connection is still served.
    return503OnClosing: false,
    genReqId: () => randomUUID(),
    logController: new RequestLogController(),
    frameworkErrors: refuseMalformedUrl,
  });
  app.decorateRequest('actor', null);
  configureJson(app);
  registerErrorHandler(app, services);
  await registerReplyHeaders(app, services.clock, http.allowedOrigins);
  if (http.addressLimits) await registerAddressLimits(app, services, http.addressLimits);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ponleu API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  registerRoutes(new Router(app, services));
  return app;
}
