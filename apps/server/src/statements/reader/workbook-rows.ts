import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from '@ponleu/contract';
import { unzipSync } from 'fflate';
import readWorkbook, { type CellValue } from 'read-excel-file/universal';
import { Refusal } from '../../platform/refusal';
import type { SourceRow } from './cells';

/** A worksheet's XML is about three times the size of the same rows as CSV. */
const MAX_INFLATED_BYTES = 4 * MAX_STATEMENT_BYTES;
const MAX_CELL_COUNT = 40 * MAX_STATEMENT_ROWS;
/** Excel keeps 15 significant digits, and replaces the rest with zeros. */
const EXCEL_PRECISION = 15;
/** ZIP, for xlsx, and OLE, for xls and encrypted xlsx, which readWorkbookRows refuses. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const FILLED_CELL_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

export function isWorkbook(bytes: Buffer): boolean {
  return WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4));
}

/** Reads only the archive's directory. fflate allocates no more than the sizes declared there. */
function getInflatedSize(bytes: Buffer): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** "A" gives 1, and "AA" gives 27. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
}

/** read-excel-file pads each sheet to a rectangle, so one distant cell can exhaust the memory. */
function countPaddedCells(bytes: Buffer): number {
  const sheets = unzipSync(bytes, { filter: ({ name }) => name.includes('worksheets/') });
  let cellCount = 0;
  for (const { buffer, byteOffset, length } of Object.values(sheets)) {
    const xml = Buffer.from(buffer, byteOffset, length).toString('latin1');
    let rowCount = 0;
    let columnCount = 0;
    for (const [, letters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
      rowCount = Math.max(rowCount, Number(rowNumber));
      columnCount = Math.max(columnCount, getColumnNumber(letters));
    }
    cellCount += rowCount * columnCount;
  }
  return cellCount;
}

/** Writes a cell as text that the parsers of delimited text read without ambiguity. */
function formatCell(value: CellValue | null): string {
  if (value instanceof Date) {
    // The UTC fields hold the sheet's local time, with a floating-point error below one second.
    return new Date(Math.round(value.getTime() / 1000) * 1000).toISOString().slice(0, -1);
  }
  if (typeof value !== 'number') return String(value ?? '');
  if (Math.abs(value) >= 10 ** EXCEL_PRECISION) return value.toExponential();
  return String(Number(value.toPrecision(EXCEL_PRECISION)));
}

/** The rows of every worksheet, in order. `line` is the row's number in its sheet. */
export async function readWorkbookRows(bytes: Buffer): Promise<SourceRow[]> {
  try {
    if (getInflatedSize(bytes) > MAX_INFLATED_BYTES || countPaddedCells(bytes) > MAX_CELL_COUNT)
      throw new Refusal('statement_too_large');
    // `data` is undefined for a chart sheet.
    return (await readWorkbook(bytes)).flatMap(({ data = [] }) =>
      data.map((values, index) => ({ line: index + 1, cells: values.map(formatCell) })),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('statement_workbook_unreadable');
  }
}
