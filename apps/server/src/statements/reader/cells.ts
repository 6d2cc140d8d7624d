import type { RefusalCode } from '@ponleu/contract';
import { normalizeInput } from '@ponleu/rules';
import { Refusal } from '../../platform/refusal';

const MAX_QUOTED_LENGTH = 60;

/** One row of a text file or a worksheet. */
export interface SourceRow {
  /** The physical line on which the row starts, from 1 in each file or worksheet. */
  line: number;
  cells: string[];
}

/** Cuts `text` to `maxLength` UTF-16 units. PostgreSQL rejects half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength).replace(/\p{Cs}$/u, '')}…` : text;
}

/**
 * Applies normalizeInput, removes control characters and a spreadsheet's text guards (`'007`,
 * `="007"`), and reduces each run of whitespace to one space or one line break.
 */
export function normalizeCell(cell: string): string {
  if (cell === '') return cell;
  return normalizeInput(cell.replace(/[^\P{Cc}\s]|\p{Cs}/gu, ''))
    .replace(/\s{2,}|[^\S \n]/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .replace(/^'|^="(.*)"$/, '$1');
}

export function joinCells({ cells }: SourceRow): string {
  return cells.map(normalizeCell).filter(Boolean).join(' ');
}

/** A refusal that names the row's line and quotes `value`, which defaults to the row's text. */
export function createRowRefusal(
  code: RefusalCode,
  row: SourceRow,
  value = joinCells(row),
): Refusal {
  const quoted = truncateText(value, MAX_QUOTED_LENGTH).replaceAll('\n', ' ');
  return new Refusal(code, { values: { line: row.line, value: quoted } });
}
