import { and, gt, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { buildKeyset } from '../../platform/database/keyset';
import type { PageRequest, SortDirection } from '../../platform/pagination';
import type { TimeRange } from '../store';

/** SUM as a number, and 0 over no rows. */
export function sumColumn(column: PgColumn): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}

export function matchRange(column: PgColumn, { start, end }: TimeRange): SQL | undefined {
  return and(start && gte(column, start), end && lt(column, end));
}

export function matchAfter(column: PgColumn, after: string | null): SQL | undefined {
  return after === null ? undefined : gt(column, after);
}

/**
 * buildKeyset within `range`. The cursor replaces the bound that it has passed: given both,
 * PostgreSQL may start each page's index scan at the bound, which makes a full read quadratic.
 */
export function buildRangeKeyset(
  range: TimeRange,
  page: PageRequest,
  direction: SortDirection,
  timeColumn: PgColumn,
  idColumn: PgColumn,
): ReturnType<typeof buildKeyset> {
  const { where, orderBy } = buildKeyset(page, direction, timeColumn, idColumn);
  const remainingRange = direction === 'asc' ? { end: range.end } : { start: range.start };
  return { where: and(where, matchRange(timeColumn, where ? remainingRange : range)), orderBy };
}
