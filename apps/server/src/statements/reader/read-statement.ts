import { MAX_STATEMENT_BYTES } from '@ponleu/contract';
import type { Cents } from '@ponleu/rules';
import { Refusal } from '../../platform/refusal';
import { parseAmount } from './amounts';
import { createRowRefusal, type SourceRow } from './cells';
import { inferConventions, type Conventions } from './conventions';
import { decodeText } from './decode-text';
import { parseDetailsText } from './details-text';
import { FileEnding } from './file-ending';
import { readCredit, type Credit } from './read-credit';
import { classifyRow } from './row-kind';
import {
  checkRowLimit,
  getCreditCell,
  getRawCell,
  iterateTableRows,
  type TableRow,
} from './table-rows';
import { readTextRows } from './text-rows';
import { isWorkbook, readWorkbookRows } from './workbook-rows';

/** Keeps every sum of credits far below Number.MAX_SAFE_INTEGER. */
const MAX_TOTAL_CENTS = 10 ** 13;

export interface Statement {
  /** Parses the file again on each call, so that the credits are never all in memory. */
  iterateCredits(): AsyncGenerator<Credit>;
  creditCount: number;
  /** Rows of money out, totals and balances. */
  skippedRowCount: number;
}

/** Figures without a label are a total only if they are the sum of the credits above them. */
function isTotal(row: TableRow, totalCents: Cents): boolean {
  return Object.values(parseAmount(getCreditCell(row))?.readings ?? {}).includes(totalCents);
}

function isContinuation(row: TableRow): boolean {
  return (
    row.cells.every((cell, index) => index === row.header.indexes.details || cell.trim() === '') &&
    parseDetailsText(getRawCell(row, 'details')).direction === undefined
  );
}

/** A statement that was converted from PDF continues a long details cell in the rows below it. */
async function* joinContinuations(rows: AsyncIterable<TableRow>): AsyncGenerator<TableRow> {
  let pending: TableRow | undefined;
  let previousLine = 0;
  for await (const row of rows) {
    if (pending && row.line === previousLine + 1 && isContinuation(row)) {
      const cells: string[] = pending.cells.map((cell, index) =>
        index === row.header.indexes.details ? `${cell}\n${row.cells[index]}` : cell,
      );
      pending = { ...pending, cells };
    } else {
      if (pending) yield pending;
      pending = row;
    }
    previousLine = row.line;
  }
  if (pending) yield pending;
}

/** Yields null for each row of money out, total or balance. */
async function* parseTransactions(
  rows: Iterable<SourceRow>,
  conventions: Conventions,
): AsyncGenerator<Credit | null> {
  let totalCents = 0;
  for await (const row of joinContinuations(iterateTableRows(rows))) {
    const details = parseDetailsText(getRawCell(row, 'details'));
    const kind = classifyRow(row, details);
    if (kind === 'note') continue;
    const isSummary = kind === 'summary' || (kind === 'figures' && isTotal(row, totalCents));
    const credit = isSummary ? null : readCredit(row, details, conventions);
    totalCents += credit?.amountCents ?? 0;
    if (totalCents > MAX_TOTAL_CENTS)
      throw createRowRefusal('statement_amount_unreadable', row, getCreditCell(row));
    yield credit;
  }
}

/** Validates every row of a CSV, tab-separated or xlsx file, or refuses the whole file. */
export async function readStatement(bytes: Buffer): Promise<Statement> {
  if (bytes.length > MAX_STATEMENT_BYTES) throw new Refusal('statement_too_large');
  const text = isWorkbook(bytes) ? '' : decodeText(bytes);
  const rows = isWorkbook(bytes) ? await readWorkbookRows(bytes) : readTextRows(text);
  await checkRowLimit(rows);
  const conventions = await inferConventions(iterateTableRows(rows));
  const ending = new FileEnding();
  let creditCount = 0;
  let skippedRowCount = 0;
  for await (const credit of parseTransactions(rows, conventions)) {
    if (credit) {
      creditCount += 1;
      ending.addCredit(credit);
    } else {
      skippedRowCount += 1;
    }
  }
  ending.checkLastId(text);
  const endingLine = ending.findEndingLine(text);
  return {
    async *iterateCredits() {
      for await (const credit of parseTransactions(rows, conventions))
        if (credit) yield credit.line === endingLine ? { ...credit, isIdAtFileEnd: true } : credit;
    },
    creditCount,
    skippedRowCount,
  };
}
