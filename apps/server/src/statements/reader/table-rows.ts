import { MAX_STATEMENT_ROWS } from '@ponleu/contract';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../../platform/refusal';
import { createRowRefusal, joinCells, normalizeCell, type SourceRow } from './cells';
import { findTitleCurrency } from './currencies';
import { parseHeader, type ColumnName, type Header } from './header';
import { resemblesTransaction } from './row-shapes';

/** Leaves room for blank rows, titles and wrapped text around MAX_STATEMENT_ROWS transactions. */
const MAX_SOURCE_ROWS = 4 * MAX_STATEMENT_ROWS;
const ROWS_PER_EVENT_LOOP_TURN = 1000;

/** A row that is not blank, with the nearest header above it. */
export interface TableRow extends SourceRow {
  header: Header;
  /** The account's currency, if a title above the header names one. */
  titleCurrency?: string;
}

export function getRawCell({ cells, header }: TableRow, name: ColumnName): string {
  const index = header.indexes[name];
  return index === undefined ? '' : (cells[index] ?? '');
}

export function getCell(row: TableRow, name: ColumnName): string {
  return normalizeCell(getRawCell(row, name));
}

export function getCreditCell({ cells, header }: TableRow): string {
  return normalizeCell(cells[header.creditIndex] ?? '');
}

/** A quick test that excludes headers, titles and most totals. */
function hasTransactionDigits({ cells }: SourceRow, { indexes, creditIndex }: Header): boolean {
  const hasDigit = (index?: number): boolean =>
    index !== undefined && /\p{Nd}/u.test(cells[index] ?? '');
  return (
    (hasDigit(creditIndex) || hasDigit(indexes.moneyOut)) &&
    (hasDigit(indexes.date) || hasDigit(indexes.details))
  );
}

/**
 * Skips titles, blank rows and headers. Yields to the event loop at intervals, so that a long
 * statement does not block other requests.
 */
export async function* iterateTableRows(rows: Iterable<SourceRow>): AsyncGenerator<TableRow> {
  let header: Header | undefined;
  let hasHeader = false;
  let titleCurrency: string | undefined;
  let nextTitleCurrency: string | undefined;
  let sourceRowCount = 0;
  for (const row of rows) {
    const { line, cells } = row;
    sourceRowCount += 1;
    if (sourceRowCount > MAX_SOURCE_ROWS) throw new Refusal('statement_too_large');
    if (sourceRowCount % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    // Each worksheet needs a header of its own.
    if (line === 1) header = undefined;
    if (cells.every((cell) => cell.trim() === '')) continue;

    if (header && hasTransactionDigits(row, header)) {
      yield { line, cells, header, titleCurrency };
      continue;
    }
    const nextHeader = parseHeader(row);
    if (nextHeader) {
      header = nextHeader;
      hasHeader = true;
      titleCurrency = nextTitleCurrency;
      continue;
    }
    nextTitleCurrency = findTitleCurrency(joinCells(row)) ?? nextTitleCurrency;
    if (header) yield { line, cells, header, titleCurrency };
    else if (resemblesTransaction(cells)) throw createRowRefusal('statement_row_above_header', row);
  }
  if (!hasHeader) throw new Refusal('statement_header_missing');
}

/** Counts transactions without parsing their cells, so an oversized file is refused quickly. */
export async function checkRowLimit(rows: Iterable<SourceRow>): Promise<void> {
  let transactionCount = 0;
  for await (const row of iterateTableRows(rows)) {
    if (hasTransactionDigits(row, row.header)) transactionCount += 1;
    if (transactionCount > MAX_STATEMENT_ROWS) throw new Refusal('statement_too_large');
  }
}
