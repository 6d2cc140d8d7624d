import type { RefusalBody, RefusalCode } from '@ponleu/contract';

/** The server answered with an error. `body.message` can hold personal data, so `message` does not. */
export class ApiRefusal extends Error {
  override name = 'ApiRefusal';

  constructor(
    readonly status: number,
    readonly body: RefusalBody,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`Request refused: status=${status}, code=${body.code}`);
  }
}

/** No reply arrived, so the request may or may not have taken effect. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** A 4xx reply, which would be the same on each attempt. */
export function isClientError(error: unknown): error is ApiRefusal {
  return error instanceof ApiRefusal && error.status < 500;
}

export function isRefusal(error: unknown, code: RefusalCode): error is ApiRefusal {
  return error instanceof ApiRefusal && error.body.code === code;
}

/** The server's message about one request field, to show beside that field. */
export function getFieldError(error: unknown, field: string): string | undefined {
  return error instanceof ApiRefusal ? error.body.fields?.[field] : undefined;
}
