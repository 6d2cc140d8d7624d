import { formatDecimal, getCambodiaTime, type Cents } from '@ponleu/rules';
import { stringify, type Options } from 'csv-stringify/sync';
import { Readable } from 'node:stream';

/** A number is written as dollars, and a Date in Cambodia time. */
type Cell = string | Cents | Date | null;

/** Maps each column's header to the function that reads its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // Exempts numbers, so a negative amount stays a number.
  escape_formulas: true,
  // LibreOffice also splits on the first two by default.
  quoted_match: /[;\t\r\n]/,
  cast: {
    number: (cents) => formatDecimal(cents),
    // YYYY-MM-DD HH:mm:ss. Dayjs's format() takes a tenth of an export's time.
    date: (instant) => getCambodiaTime(instant).toISOString().slice(0, 19).replace('T', ' '),
  },
};

const NUMERIC_PATTERN = /^\d+(E\d+)?$/i;

/** Prefixes an apostrophe where a spreadsheet would read a number and drop zeros or digits. */
export function formatIdentifier(identifier: string | null): string | null {
  return identifier !== null && NUMERIC_PATTERN.test(identifier) ? `'${identifier}` : identifier;
}

/** UTF-8 with a byte-order mark, which Excel needs for Khmer. Pulls a batch only as it is read. */
export function createCsvStream<Row>(
  columns: CsvColumns<Row>,
  batches: AsyncIterable<Row[]>,
): Readable {
  async function* generateChunks(): AsyncGenerator<string> {
    const cellReaders = Object.values(columns);
    yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
    for await (const rows of batches) {
      const records = rows.map((row) => cellReaders.map((readCell) => readCell(row)));
      yield stringify(records, CSV_OPTIONS);
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
