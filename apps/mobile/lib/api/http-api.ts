import {
  buildRouteUrl,
  routes,
  type RouteName,
  type RouteReply,
  type RouteRequest,
} from '@ponleu/contract';
import { i18n } from '@/lib/i18n';
import { createPhotoPart } from '@/lib/platform/photo-part';
import type { Api, CallOptions } from './api';
import { TokenRefresher } from './token-refresh';
import { sendHttpRequest, type HttpRequest } from './transport';

export function createHttpApi(baseUrl: string): Api {
  const tokenRefresher = new TokenRefresher((refreshToken) =>
    callRoute('refreshTokens', { body: { refreshToken } }),
  );

  function sendToRoute<Reply, Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    options: Partial<HttpRequest>,
  ): Promise<Reply> {
    const { method, access } = routes[name];
    const sendRequest = (accessToken?: string): Promise<Reply> =>
      sendHttpRequest({
        ...options,
        method,
        url: baseUrl + buildRouteUrl(name, request),
        headers: {
          ...options.headers,
          'accept-language': i18n.language,
          ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
        },
      }) as Promise<Reply>;
    return access === 'public' ? sendRequest() : tokenRefresher.sendWithToken(sendRequest);
  }

  function callRoute<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    { idempotencyKey, text, signal }: CallOptions = {},
  ): Promise<RouteReply<Name>> {
    const { body }: { body?: unknown } = request;
    return sendToRoute(name, request, {
      signal,
      body: text ?? JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(text !== undefined && { 'content-type': 'text/plain; charset=utf-8' }),
        ...(idempotencyKey !== undefined && { 'idempotency-key': idempotencyKey }),
      },
    });
  }

  return {
    callRoute,
    downloadFile: (name, request) => sendToRoute(name, request, { responseType: 'blob' }),
    async uploadDocument({ kind, monthCovered }, photoUri, onUploadProgress) {
      const body = new FormData();
      body.append('kind', kind);
      if (monthCovered) body.append('monthCovered', monthCovered);
      body.append('file', await createPhotoPart(photoUri));
      return sendToRoute('uploadDocument', {}, { body, onUploadProgress });
    },
  };
}
