import { describeFieldProblem, type Language, type RefusalBody } from '@ponleu/contract';
import type { FastifyError, FastifyInstance } from 'fastify';
import { isDatabaseUnavailable } from '../database/errors';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { getRequestLanguage } from './language';

function renderValidationError(
  { validation = [], validationContext = 'body' }: FastifyError,
  language: Language,
): RefusalBody {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = '' } of validation) {
    fields[instancePath.split('/')[1] || validationContext] ??= describeFieldProblem(
      message,
      language,
    );
  }
  const detail = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join(' ');
  return { ...new Refusal('invalid_request', { values: { detail } }).renderBody(language), fields };
}

function convertToRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseUnavailable(error)) return new Refusal('database_unavailable');
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large');
  return new Refusal(statusCode < 500 ? 'malformed_request' : 'internal_error');
}

export function registerErrorHandler(app: FastifyInstance, { crashReporter }: Services): void {
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const language = getRequestLanguage(request);
    reply.type('application/json');
    if (error.validation) return reply.code(400).send(renderValidationError(error, language));
    const refusal = convertToRefusal(error);
    if (refusal.status >= 500) request.log.error({ err: error }, 'Request failed');
    if (refusal.status === 500) crashReporter.reportError(error, request.actor ?? undefined);
    const { retryAfterSeconds } = refusal.options;
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
    return reply.code(refusal.status).send(refusal.renderBody(language));
  });
}
