import {
  buildRouteUrl,
  routes,
  type Language,
  type RefusalBody,
  type RouteDefinition,
  type RouteName,
  type RouteReply,
  type RouteRequest,
} from '@ponleu/contract';
import { isDeepStrictEqual } from 'node:util';

export interface RequestOptions {
  headers?: Record<string, string>;
  /** The body of a route that does not consume JSON. */
  rawBody?: BodyInit;
}

/** Fails on a missing, mistyped or undeclared field, so that no reply leaks more than its contract. */
function validateReply(name: RouteName, reply: unknown): void {
  const route: RouteDefinition = routes[name];
  if (!isDeepStrictEqual(route.reply?.parse(reply), reply)) {
    throw new Error(
      `Reply has fields that the contract does not declare: route=${name}, reply=${JSON.stringify(reply)}`,
    );
  }
}

/** An HTTP client for the contract's routes, for the seed and the tests. */
export class ApiClient {
  accessToken: string | null = null;
  language: Language = 'en';

  constructor(readonly baseUrl: string) {}

  /** Sends one request and returns the response, whatever its status. */
  sendRequest<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    options: RequestOptions = {},
  ): Promise<Response> {
    const { body }: { body?: unknown } = request;
    return fetch(this.baseUrl + buildRouteUrl(name, request), {
      method: routes[name].method,
      headers: {
        'accept-language': this.language,
        ...(this.accessToken !== null && { authorization: `Bearer ${this.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...options.headers,
      },
      body: options.rawBody ?? JSON.stringify(body),
    });
  }

  /** Returns the validated reply, and throws if the request is refused. */
  async callRoute<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    options?: RequestOptions,
  ): Promise<RouteReply<Name>> {
    const response = await this.sendRequest(name, request, options);
    const text = await response.text();
    if (!response.ok)
      throw new Error(`Request refused: route=${name}, status=${response.status}, body=${text}`);
    const reply: unknown = text === '' ? undefined : JSON.parse(text);
    validateReply(name, reply);
    return reply as RouteReply<Name>;
  }

  /** Returns the refusal, and throws if the request succeeds. */
  async getRefusal<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    options?: RequestOptions,
  ): Promise<RefusalBody & { status: number }> {
    const response = await this.sendRequest(name, request, options);
    if (response.ok)
      throw new Error(`Expected a refusal: route=${name}, status=${response.status}`);
    return { status: response.status, ...((await response.json()) as RefusalBody) };
  }
}
