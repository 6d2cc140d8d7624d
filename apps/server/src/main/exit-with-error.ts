import { DatabaseError } from 'pg';
import { stdSerializers } from 'pino';
import { isDatabaseUnavailable } from '../platform/database/errors';
import { getRedactedMessage, redactError } from '../platform/monitoring/redact-error';
import { OperatorError } from '../platform/operator-error';
import { Refusal } from '../platform/refusal';

const UNDEFINED_TABLE_SQLSTATE = '42P01';
const UNTRANSLATABLE_CHARACTER_SQLSTATE = '22P05';
/** A refused login, or a database that does not exist. */
const REFUSED_CONNECTION_SQLSTATE_PATTERN = /^(28|3D)/;

function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause !== undefined ? getRootCause(error.cause) : error;
}

function describeFailure(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  if (error instanceof Refusal) return error.renderBody('en').message;
  const rootCause = getRootCause(error);
  const sqlState = (rootCause instanceof DatabaseError && rootCause.code) || '';
  if (sqlState === UNDEFINED_TABLE_SQLSTATE)
    return 'The database at DATABASE_URL lacks a table. Run: npm run admin -- migrate';
  if (sqlState === UNTRANSLATABLE_CHARACTER_SQLSTATE)
    return 'The database at DATABASE_URL cannot store Khmer. Create it with the encoding UTF8.';
  if (isDatabaseUnavailable(error) || REFUSED_CONNECTION_SQLSTATE_PATTERN.test(sqlState))
    return `PostgreSQL is not available at DATABASE_URL (${getRedactedMessage(rootCause)})`;
  // A failed system call, such as listen on a taken port, names its address or path.
  if (error instanceof Error && 'syscall' in error) return error.message;
  return stdSerializers.err(redactError(error)).stack;
}

/** Prints a stack trace only for a failure that the operator cannot correct. */
export function exitWithError(error: unknown): never {
  console.error(describeFailure(error));
  process.exit(1);
}
