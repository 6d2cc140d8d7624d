import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

export interface JsonRowCodec<Row> {
  /** One row of the table as a JSON array. */
  expression: SQL;
  decodeRow(values: unknown[]): Row;
}

/** Lets one statement return rows of several tables, as one JSON value. */
export function createJsonRowCodec<
  Table extends PgTable,
  Name extends keyof Table['$inferSelect'] = keyof Table['$inferSelect'],
>(table: Table, columnNames?: readonly Name[]): JsonRowCodec<Pick<Table['$inferSelect'], Name>> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([name]) => columnNames?.includes(name as Name) ?? true,
  );
  return {
    expression: sql`json_build_array(${sql.join(
      columns.map(([, column]) => column),
      sql`, `,
    )})`,
    decodeRow(values) {
      const row: Record<string, unknown> = {};
      columns.forEach(([name, column], index) => {
        const value = values[index];
        row[name] =
          column.dataType === 'date' && typeof value === 'string' ? new Date(value) : value;
      });
      return row as Pick<Table['$inferSelect'], Name>;
    },
  };
}
