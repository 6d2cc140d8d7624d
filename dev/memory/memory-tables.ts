import type { PgTable } from 'drizzle-orm/pg-core';

type Row<Table extends PgTable> = Table['$inferSelect'];
type Predicate<Table extends PgTable> = (row: Row<Table>) => boolean;

export type TableContents = Map<PgTable, readonly object[]>;

/**
 * Arrays of rows, keyed by the server's table definitions. Arrays and rows are replaced and never
 * mutated, so a shallow copy of `contents` is a snapshot.
 */
export class MemoryTables {
  constructor(
    private readonly contents: TableContents,
    private readonly isWritable: boolean,
  ) {}

  selectRows<Table extends PgTable>(
    table: Table,
    predicate: Predicate<Table> = () => true,
  ): Row<Table>[] {
    return this.getRows(table).filter(predicate);
  }

  findRow<Table extends PgTable>(
    table: Table,
    predicate: Predicate<Table>,
  ): Row<Table> | undefined {
    return this.getRows(table).find(predicate);
  }

  insertRows<Table extends PgTable>(table: Table, rows: readonly Row<Table>[]): void {
    this.setRows(table, [...this.getRows(table), ...rows]);
  }

  updateRows<Table extends PgTable>(
    table: Table,
    predicate: Predicate<Table>,
    patch: Partial<Row<Table>>,
  ): void {
    this.setRows(
      table,
      this.getRows(table).map((row) => (predicate(row) ? { ...row, ...patch } : row)),
    );
  }

  deleteRows<Table extends PgTable>(table: Table, predicate: Predicate<Table>): void {
    this.setRows(
      table,
      this.getRows(table).filter((row) => !predicate(row)),
    );
  }

  private getRows<Table extends PgTable>(table: Table): readonly Row<Table>[] {
    return (this.contents.get(table) ?? []) as readonly Row<Table>[];
  }

  private setRows(table: PgTable, rows: readonly object[]): void {
    if (!this.isWritable) throw new Error('A store wrote outside a transaction');
    this.contents.set(table, rows);
  }
}
