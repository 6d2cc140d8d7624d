import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through Date and a page cursor. */
export function defineInstant(columnName: string): PgTimestampBuilderInitial<string> {
  return timestamp(columnName, { withTimezone: true, precision: 3 });
}
