import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { PageRequest, SortDirection } from '../pagination';

/** The WHERE and ORDER BY of one page. An index on (timeColumn, idColumn) serves both. */
export function buildKeyset(
  { after }: PageRequest,
  direction: SortDirection,
  timeColumn: PgColumn,
  idColumn: PgColumn,
): { where: SQL | undefined; orderBy: SQL[] } {
  const sort = direction === 'asc' ? asc : desc;
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    where: after
      ? sql`(${timeColumn}, ${idColumn}) ${operator} (${after.at.toISOString()}, ${after.id})`
      : undefined,
    orderBy: [sort(timeColumn), sort(idColumn)],
  };
}
