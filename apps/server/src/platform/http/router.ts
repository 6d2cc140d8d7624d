import {
  refusalSchema,
  routes,
  type Access,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
} from '@ponleu/contract';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from 'fastify';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { authenticateRequest } from '../../auth/authenticate-request';
import type { SessionLookup, SessionUser } from '../../auth/store';
import {
  createContext,
  runInTransaction,
  type Actor,
  type Context,
  type UserContext,
} from '../context';
import {
  createIdempotencyRecord,
  readIdempotentRequest,
  replayOnFailure,
} from '../idempotency/idempotent-request';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { getRequestLanguage } from './language';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

type SignedInRouteName = {
  [Name in RouteName]: Routes[Name]['access'] extends 'public' ? never : Name;
}[RouteName];
type RouteContext<Name extends RouteName> = Routes[Name]['access'] extends 'public'
  ? Context
  : UserContext;
type RouteResult<Name extends RouteName> = Routes[Name] extends { produces: string }
  ? Buffer | Readable
  : RouteReply<Name> | Readable;

export type Handler<Name extends RouteName> = (
  context: RouteContext<Name>,
  input: RouteInput<Name>,
  http: { request: FastifyRequest; reply: FastifyReply },
) => Promise<RouteResult<Name>>;

function checkAccess(actor: Actor, access: Exclude<Access, 'public'>): void {
  if (access === 'first_factor') return;
  if (actor.needsSecondFactor) throw new Refusal('second_factor_required');
  if (!access.includes(actor.role)) throw new Refusal('wrong_role');
}

function buildSchema(name: RouteName, route: RouteDefinition): FastifySchema {
  const { access, params, query, body, reply, consumes, produces } = route;
  const success = produces ? { content: { [produces]: { schema: z.file() } } } : reply;
  return {
    operationId: name,
    summary: route.summary,
    description: `Access: ${typeof access === 'string' ? access : access.join(', ')}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(consumes && { consumes: [consumes] }),
    response: { ...(success ? { 200: success } : { 204: z.null() }), default: refusalSchema },
  };
}

/** Binds handlers to the contract's routes, and enforces each route's access and schemas. */
export class Router {
  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  /** Registers a handler that runs outside a transaction: a read, or one that opens its own. */
  addHandler<Name extends RouteName>(
    name: Name,
    handler: Handler<Name>,
    options: Pick<RouteShorthandOptions, 'bodyLimit' | 'config'> = {},
  ): void {
    const route: RouteDefinition = routes[name];
    const { access } = route;
    const { findSessionUser } = this.services.database.stores.auth;
    this.app.route({
      ...options,
      method: route.method,
      url: route.path,
      schema: buildSchema(name, route),
      // Access is checked before the body is read.
      onRequest: async (request) => {
        if (access === 'public') return;
        await this.authorizeRequest(request, access, findSessionUser);
      },
      preValidation: (request, _reply, done) => {
        if (route.body) request.body ??= {};
        done();
      },
      handler: async (request, reply) => {
        const context = createContext(this.services, request.actor, getRequestLanguage(request));
        // onRequest has set the actor, and Fastify has parsed these parts with the route's schemas.
        const input: unknown = { params: request.params, query: request.query, body: request.body };
        const result = await handler(context as RouteContext<Name>, input as RouteInput<Name>, {
          request,
          reply,
        });
        if (route.produces) reply.type(route.produces);
        return reply.code(result === undefined ? 204 : 200).send(result);
      },
    });
  }

  /** Registers a handler that runs in one transaction, which also stores its Idempotency-Key. */
  addCommand<Name extends RouteName>(name: Name, handler: Handler<Name>): void {
    this.addHandler(name, (context, input, http) => {
      const idempotent = readIdempotentRequest(context, http.request);
      return replayOnFailure(context, idempotent, () =>
        runInTransaction(context, async (transaction) => {
          const result = await handler(transaction, input, http);
          if (idempotent)
            await transaction.stores.idempotency.insertKeys([
              createIdempotencyRecord(idempotent, result, context.now),
            ]);
          return result;
        }),
      );
    });
  }

  /** Registers a route without input, whose records come in the same statement as the session. */
  addSessionRead<Name extends SignedInRouteName, Records extends SessionUser>(
    name: Name,
    findRecords: SessionLookup<Records>,
    handler: (context: UserContext, records: Records) => Promise<RouteReply<Name>>,
  ): void {
    const route = routes[name];
    this.app.get(route.path, { schema: buildSchema(name, route) }, async (request) => {
      const records = await this.authorizeRequest(request, route.access, findRecords);
      const context = createContext(this.services, request.actor, getRequestLanguage(request));
      return handler(context as UserContext, records);
    });
  }

  /** Gives `register` a Fastify scope of its own, for routes that need their own body parser. */
  addScope(register: (router: Router) => Promise<void> | void): void {
    this.app.register(async (scope) => register(new Router(scope, this.services)));
  }

  /** Sets request.actor, and throws a Refusal unless `access` admits that user. */
  private async authorizeRequest<User extends SessionUser>(
    request: FastifyRequest,
    access: Exclude<Access, 'public'>,
    findUser: SessionLookup<User>,
  ): Promise<User> {
    const { authorization } = request.headers;
    const { actor, user } = await authenticateRequest(this.services, findUser, authorization);
    request.actor = actor;
    checkAccess(actor, access);
    return user;
  }
}
