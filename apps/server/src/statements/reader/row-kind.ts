import { findPaymentRefs } from '../references';
import { parseAmount } from './amounts';
import { createRowRefusal, joinCells, normalizeCell } from './cells';
import { parseDate } from './dates';
import type { DetailsText } from './details-text';
import {
  hasMetadataLabel,
  hasSummaryWord,
  isSummaryLabel,
  resemblesTransaction,
} from './row-shapes';
import { getCell, getCreditCell, type TableRow } from './table-rows';

/** 'summary' is a labelled total or balance. 'figures' has amounts and nothing else. */
type RowKind = 'transaction' | 'summary' | 'figures' | 'note';

function hasTransactionId(row: TableRow, details: DetailsText): boolean {
  if (details.bankTxnId !== '' || details.direction !== undefined) return true;
  const cell = getCell(row, 'bankTxnId');
  // A spreadsheet's total row can also sum or count the ID column.
  if (isSummaryLabel(getCell(row, 'date')) && /^[\d.,]*$/.test(cell)) return false;
  return /\d/.test(cell) && !cell.includes(' ');
}

/** Any row that may be a credit is a 'transaction', so that it is either read or refused. */
export function classifyRow(row: TableRow, details: DetailsText): RowKind {
  const dateText = getCell(row, 'date');
  if (hasTransactionId(row, details)) return 'transaction';

  const texts = [getCell(row, 'reference'), getCell(row, 'remark'), getCell(row, 'bankTxnId')];
  const description = [details.remark, ...texts].filter(Boolean).join(' ');
  const amounts = [getCreditCell(row), getCell(row, 'moneyOut')].filter(Boolean);
  if (parseDate(dateText)) {
    // A payer can write "total" in a remark, so a dated row needs the exact label and no more.
    if (isSummaryLabel(details.remark) && description === details.remark) return 'summary';
    return description === '' && amounts.length === 0 ? 'note' : 'transaction';
  }
  const hasAmount = amounts.some((text) => parseAmount(text));
  if (amounts.length > 0 && findPaymentRefs(texts.join(' ')).length > 0) return 'transaction';
  if (!hasAmount && resemblesTransaction(row.cells))
    throw createRowRefusal('statement_row_misaligned', row);
  if (hasSummaryWord(joinCells(row))) return 'summary';
  if (!hasAmount || hasMetadataLabel(row.cells)) return 'note';
  return dateText === '' && description === '' ? 'figures' : 'transaction';
}

/** Refuses a row that was cut short, or whose cells an unquoted delimiter has shifted. */
export function checkAlignment(row: TableRow): void {
  const { cells, header } = row;
  if (cells.length === header.columnCount) return;
  const extraCells = cells.slice(header.columnCount);
  const amountCells = cells.slice(header.creditIndex, header.creditIndex + 2).map(normalizeCell);
  const isAmountSplit = /^[^.]*\d,\d{1,3}(\.\d+)?$/.test(amountCells.join(','));
  const isShifted =
    extraCells.length > 0 && (isAmountSplit || extraCells.some((cell) => cell.trim() !== ''));
  const isTruncated = amountCells.length === 1 && header.currencyIndexes.includes(cells.length);
  if (isShifted || isTruncated) throw createRowRefusal('statement_row_misaligned', row);
}
