import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { registerErrorHandler } from './platform/http/error-handler';
import { configureJson } from './platform/http/json';
import { Router } from './platform/http/router';
import type { Services } from './platform/services';
import { registerRoutes } from './routes';

const MAX_JSON_BODY_BYTES = 64 * 1024;

export interface HttpOptions {
  allowedOrigins: (string | RegExp)[];
  trustedProxies: FastifyServerOptions['trustProxy'];
  /** Null applies no limit by network address. */
  addressLimits: { requestsPerMinute: number; signInsPerHour: number } | null;
}

/** Assembles the API from injected services. The caller listens and closes. */
export async function buildApi(services: Services, http: HttpOptions): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = Fastify({
    loggerInstance,
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: http.trustedProxies,
    exposeHeadRoutes: false,
  });
  app.decorateRequest('actor', null);
  configureJson(app);
  registerErrorHandler(app, services);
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
