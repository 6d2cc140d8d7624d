import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from '@ponleu/contract';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../../src/platform/refusal';
import { isSummaryLabel } from '../../src/statements/reader/row-shapes';
import {
  BANK_HEADER,
  BANK_ROWS,
  buildWorkbook,
  formatTable,
  PLAIN_HEADER,
  readCredits,
  readRefusal,
} from './fixtures';

const ROW = '2027-03-02,5.00,x,T1';
const [CREDIT, DEBIT] = BANK_ROWS;

function buildBankFile(cells: string[]) {
  return formatTable([BANK_HEADER, CREDIT, cells]);
}

function buildPlainFile(...lines: string[]) {
  return [PLAIN_HEADER, ROW, ...lines].join('\n');
}

describe('a row is refused with its line', () => {
  test.each([
    ['an unclosed quote', 'statement_quote_unclosed', buildPlainFile('2027-03-02,6.00,"x,T2', ROW)],
    [
      'two stray quotes that merge rows',
      'statement_quote_unclosed',
      buildPlainFile('2027-03-02,6.00,"x,T2', '2027-03-03,7.00,y",T3'),
    ],
    [
      'an unquoted decimal comma',
      'statement_row_misaligned',
      buildPlainFile('2027-03-02,6,50,x,T2'),
    ],
    [
      'an unquoted decimal comma before an empty cell',
      'statement_row_misaligned',
      buildPlainFile('2027-03-02,6,50,x,'),
    ],
    ['another delimiter', 'statement_row_misaligned', buildPlainFile('2027-03-02;6,50;x;T2')],
    [
      'a file that ends inside an amount',
      'statement_row_misaligned',
      buildBankFile([CREDIT[0], CREDIT[1], '1']),
    ],
    ['a missing amount', 'statement_amount_missing', buildBankFile(CREDIT.with(2, ''))],
    ['a missing date', 'statement_date_unreadable', buildPlainFile(',6.00,x,T2')],
    ['a lone amount that is not the total', 'statement_date_unreadable', buildPlainFile(',6.00,,')],
    [
      'a negative amount in Money In',
      'statement_direction_ambiguous',
      buildBankFile(CREDIT.with(2, '(17.75)')),
    ],
    [
      'both Money In and Money Out',
      'statement_direction_ambiguous',
      buildBankFile(CREDIT.with(4, '1.00')),
    ],
    [
      'an outgoing transfer in Money In',
      'statement_direction_ambiguous',
      buildBankFile(CREDIT.with(1, DEBIT[1])),
    ],
    [
      'an incoming transfer in Money Out',
      'statement_direction_ambiguous',
      buildBankFile(DEBIT.with(1, CREDIT[1])),
    ],
    [
      'an unknown currency',
      'statement_currency_unreadable',
      buildBankFile(CREDIT.with(3, 'bucks')),
    ],
    [
      'a transaction above the header',
      'statement_row_above_header',
      `Title\n\n${ROW}\n${buildPlainFile()}`,
    ],
    [
      'a worksheet without a header',
      'statement_row_above_header',
      buildWorkbook([BANK_HEADER, CREDIT], [['Page 2'], [], CREDIT]),
    ],
    [
      'a bank statement without line breaks',
      'statement_line_breaks_missing',
      `Title\n\n${buildBankFile(DEBIT).replaceAll('\n', '')}`,
    ],
    [
      'a first row that is joined to the header',
      'statement_line_breaks_missing',
      `Title\n\n${PLAIN_HEADER} ${ROW}\n2027-03-02,6.00,x,T2`,
    ],
    [
      'two amount columns',
      'statement_column_repeated',
      `Title\n\n${PLAIN_HEADER},Amount\n${ROW},6.00`,
    ],
  ])('%s', async (_name, code, file) => {
    expect(await readRefusal(file)).toMatchObject({ code, line: 3 });
  });
});

describe('a whole file is refused', () => {
  test.each([
    ['an empty file', 'statement_empty', '\ufeff \r\n'],
    ['text without a header', 'statement_header_missing', ROW],
    ['a PDF', 'statement_header_missing', '%PDF-1.7\n\0\x01\x02'],
    [
      'an xls or encrypted workbook',
      'statement_workbook_unreadable',
      Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
    ],
    [
      'a truncated workbook',
      'statement_workbook_unreadable',
      buildWorkbook([BANK_HEADER, CREDIT]).subarray(0, 300),
    ],
  ])('%s', async (_name, code, file) => {
    expect(await readRefusal(file)).toEqual({ code });
  });
});

describe('limits', () => {
  const TOO_LARGE = { code: 'statement_too_large' };

  test('MAX_STATEMENT_ROWS transactions are read, beside a title and a total', async () => {
    const file = `Title\n${PLAIN_HEADER}${`\n${ROW}`.repeat(MAX_STATEMENT_ROWS)}\nTotal,500000.00`;
    expect((await readCredits(file)).length).toBe(MAX_STATEMENT_ROWS);
  });

  test('one more transaction is refused', async () => {
    expect(await readRefusal(PLAIN_HEADER + `\n${ROW}`.repeat(MAX_STATEMENT_ROWS + 1))).toEqual(
      TOO_LARGE,
    );
  });

  test('one byte above MAX_STATEMENT_BYTES is refused', async () => {
    expect(await readRefusal(Buffer.alloc(MAX_STATEMENT_BYTES + 1))).toEqual(TOO_LARGE);
  });

  test('a line of a million cells is refused', async () => {
    expect(await readRefusal(buildPlainFile(','.repeat(1_000_000)))).toEqual(TOO_LARGE);
  });

  test('a small workbook that inflates past the limit is refused', async () => {
    const workbook = zipSync(
      { 'xl/sharedStrings.xml': new Uint8Array(4 * MAX_STATEMENT_BYTES + 1) },
      { level: 1 },
    );
    expect(await readRefusal(Buffer.from(workbook))).toEqual(TOO_LARGE);
  });

  test("a workbook with a value in the sheet's last cell is refused", async () => {
    const workbook = buildWorkbook([BANK_HEADER, [{ xml: '<c r="XFD1048576"><v>1</v></c>' }]]);
    expect(await readRefusal(workbook)).toEqual(TOO_LARGE);
  });
});

test('a credit with any one cell damaged is still listed, or is refused with its line', async () => {
  const table = fc.constantFrom([BANK_HEADER, CREDIT], [PLAIN_HEADER.split(','), ROW.split(',')]);
  // An amount of zero or less is rightly not a credit.
  const damage = fc
    .oneof(fc.constantFrom('', 'Total', 'Closing balance', '#REF!'), fc.string())
    .filter((text) => !/[-(0]/.test(text));
  await fc.assert(
    fc.asyncProperty(table, fc.nat(), damage, async ([header, cells], index, text) => {
      // The bank's own label in the details is what makes a row a total.
      fc.pre(header[index % cells.length] !== 'Transaction Details' || !isSummaryLabel(text));
      const file = formatTable([header, cells.with(index % cells.length, text)]);
      const result = await readCredits(file).catch((error: unknown) => error);
      expect(result instanceof Refusal ? [result.options.values] : result).toMatchObject([
        { line: 2 },
      ]);
    }),
    { numRuns: 500 },
  );
});
