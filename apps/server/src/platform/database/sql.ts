import { and, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** The pool, or the one connection of a transaction. */
export type Connection = NodePgDatabase;

type Row<Table extends PgTable> = Table['$inferSelect'];
type ColumnName<Table extends PgTable> = keyof Row<Table> & string;

/**
 * `column = ANY(array placeholder)`. The subselect hides the array's length from the planner,
 * which then reuses one generic plan instead of planning each execution.
 */
export function matchAny(column: PgColumn, placeholderName: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::${arrayType})::${arrayType})`;
}

function buildRecordset(columns: [string, PgColumn][]): SQL {
  const definitions = columns
    .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
    .join(', ');
  return sql`json_to_recordset(${sql.placeholder('rows')}) as batch(${sql.raw(definitions)})`;
}

/** Prepares an INSERT of any number of rows, which are sent as one JSON parameter. */
export function prepareBulkInsert<Table extends PgTable>(
  connection: Connection,
  table: Table,
): (rows: readonly Row<Table>[]) => Promise<void> {
  const statement = connection
    .insert(table)
    .select(sql`select * from ${buildRecordset(Object.entries(getTableColumns(table)))}`)
    .prepare(`insert_${getTableName(table)}`);
  return async (rows) => {
    if (rows.length > 0) await statement.execute({ rows: JSON.stringify(rows) });
  };
}

/** Prepares an UPDATE of `columnNames` on any number of rows, which are found by `keyNames`. */
export function prepareBulkUpdate<Table extends PgTable, Name extends ColumnName<Table>>(
  connection: Connection,
  table: Table,
  {
    statementName,
    keyNames,
    columnNames,
  }: { statementName: string; keyNames: readonly Name[]; columnNames: readonly Name[] },
): (rows: readonly Pick<Row<Table>, Name>[]) => Promise<void> {
  const names: string[] = [...keyNames, ...columnNames];
  const selectColumns = (selected: readonly string[]): [string, PgColumn][] =>
    Object.entries(getTableColumns(table)).filter(([name]) => selected.includes(name));
  const assignments = Object.fromEntries(
    columnNames.map((name) => [name, sql`batch.${sql.identifier(name)}`]),
  );
  // The planner assumes 100 rows in a recordset, and would scan a small table without matchAny.
  const conditions = selectColumns(keyNames).map(
    ([name, column]) =>
      sql`${column} = batch.${sql.identifier(name)} and ${matchAny(column, name)}`,
  );
  const statement = connection
    .update<PgTable>(table)
    .set(assignments)
    .from(buildRecordset(selectColumns(names)))
    .where(and(...conditions))
    .prepare(statementName);
  return async (rows) => {
    if (rows.length === 0) return;
    const keys = keyNames.map(
      (name) => [name, [...new Set(rows.map((row) => row[name]))]] as const,
    );
    await statement.execute({ rows: JSON.stringify(rows, names), ...Object.fromEntries(keys) });
  };
}
