import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { stdSerializers } from 'pino';

const MAX_CAUSE_DEPTH = 5;
const MAX_QUERY_LENGTH = 500;

/** SQLSTATE classes whose messages name database objects, and never a row's values. */
const VALUE_FREE_SQLSTATE_PATTERN = /^(08|23|28|3D|40|42|53|57)/;

/** Libraries quote the input that they reject, and phone, ID and account numbers are digit runs. */
const POSSIBLE_VALUE_PATTERN = /["'].*["']|\b\d{6,}\b/gs;

function redactMessage(error: Error): string {
  // Its own message lists the query's parameters.
  if (error instanceof DrizzleQueryError)
    return `Query failed: ${error.query.slice(0, MAX_QUERY_LENGTH)}`;
  if (error instanceof DatabaseError) {
    const { code = '', routine, message } = error;
    return `SQLSTATE ${code}: ${VALUE_FREE_SQLSTATE_PATTERN.test(code) ? message : routine}`;
  }
  return error.message.replace(POSSIBLE_VALUE_PATTERN, '[redacted]');
}

function getStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
}

/** Copies an error's name, stack frames and causes, and its message without any personal data. */
export function redactError(error: unknown, depth = 0): Error {
  if (!(error instanceof Error)) return new Error(`A non-error was thrown: type=${typeof error}`);
  const redacted = new Error(redactMessage(error));
  redacted.name = error.name;
  redacted.stack = [String(redacted), ...getStackFrames(error)].join('\n');
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  if (cause !== undefined && depth < MAX_CAUSE_DEPTH)
    redacted.cause = redactError(cause, depth + 1);
  return redacted;
}

/** The redacted messages of an error and its causes, joined by colons. */
export function getRedactedMessage(error: unknown): string {
  return stdSerializers.err(redactError(error)).message;
}
