import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Such as "/loans/:id". The URL itself can hold a name or a number that staff searched for. */
export function getRoutePattern(request: FastifyRequest): string {
  return request.routeOptions.url ?? 'unmatched';
}

/** Writes one line for each request, in place of Fastify's two. The request's logger adds its ID. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      route: getRoutePattern(request),
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.actor?.id,
    };
    if (error) request.log.error({ ...fields, err: error }, 'Reply failed');
    else request.log.info(fields, 'Request completed');
  }
}
