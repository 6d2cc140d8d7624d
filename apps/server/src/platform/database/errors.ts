import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** unique_violation, serialization_failure and deadlock_detected. */
const CONFLICT_CODES = new Set(['23505', '40001', '40P01']);

/** Connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;

/** The pool could not supply a connection. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

/** A concurrent transaction won a race, and a new attempt will read what it committed. */
export function isConflictError(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    CONFLICT_CODES.has(error.cause.code ?? '')
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // A cause without an SQLSTATE comes from the socket or from a client-side timeout.
  return (
    !(error.cause instanceof DatabaseError) || UNAVAILABLE_CODE_PATTERN.test(error.cause.code ?? '')
  );
}

/** in_failed_sql_transaction: an earlier statement of the transaction failed. */
export function isTransactionAborted(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === '25P02';
}
