import Papa from 'papaparse';
import { Refusal } from '../../platform/refusal';
import { createRowRefusal, type SourceRow } from './cells';
import { parseHeader } from './header';
import { DELIMITERS, hasDateAndAmount } from './row-shapes';

const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROWS = 200;
const ROWS_PER_CHUNK = 100;
/** A longer line is not a row of a statement, and splitting it could exhaust the memory. */
const OVERSIZED_LINE_PATTERN = /\n[^\n]{200000}/;

/** Papa Parse takes a quote as an opening quote only directly after the delimiter. */
function removeQuotePadding(text: string): string {
  return text.replace(/([,;|\t]) +"/g, '$1"');
}

/** The delimiter is the one that splits some row into a header, so titles cannot mislead it. */
function findDelimiter(text: string): string {
  const declared = /^"?sep=(.)/i.exec(text)?.[1];
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of declared ? [declared, ...DELIMITERS] : DELIMITERS) {
    const { data } = Papa.parse<string[]>(start, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROWS,
    });
    if (data.some((cells, index) => parseHeader({ line: index + 1, cells }))) return delimiter;
  }
  throw new Refusal('statement_header_missing');
}

/** Two stray quotes in one column are valid CSV, which merges the rows between them into a cell. */
function containsRow(cell: string, delimiter: string, columnCount: number): boolean {
  const parts = cell.split(delimiter);
  return parts.length >= columnCount && hasDateAndAmount(parts.flatMap((part) => part.split('\n')));
}

function* parseRows(text: string, delimiter: string): Generator<SourceRow> {
  // fastMode would split all of the remaining text for each chunk.
  const config = { delimiter, newline: '\n', preview: ROWS_PER_CHUNK, fastMode: false } as const;
  let line = 1;
  for (let offset = 0; offset < text.length;) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), config);
    for (const [index, cells] of data.entries()) {
      const wrappedCells = cells.filter((cell) => cell.includes('\n'));
      if (
        index === errors[0]?.row ||
        wrappedCells.some((cell) => containsRow(cell, delimiter, cells.length))
      ) {
        throw createRowRefusal('statement_quote_unclosed', { line, cells });
      }
      yield { line, cells };
      line += wrappedCells.join('').split('\n').length;
    }
    offset += meta.cursor;
  }
}

/** Each iteration parses the text again, so the rows are never all in memory. */
export function readTextRows(rawText: string): Iterable<SourceRow> {
  // Files that were joined have a byte-order mark at each joint. The CR of a CRLF stays as trailing
  // whitespace, so an ordinary file is not copied.
  const text = removeQuotePadding(
    rawText.replace(/\r(?!\n)/g, '\n').replaceAll('\ufeff', ''),
  ).trimEnd();
  if (text === '') throw new Refusal('statement_empty');
  const delimiter = findDelimiter(text);
  if (OVERSIZED_LINE_PATTERN.test(text)) throw new Refusal('statement_too_large');
  return { [Symbol.iterator]: () => parseRows(text, delimiter) };
}
