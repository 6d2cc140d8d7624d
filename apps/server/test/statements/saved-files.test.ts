import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { readStatement } from '../../src/statements/reader/read-statement';
import {
  BANK_CREDITS,
  BANK_HEADER,
  BANK_ROWS,
  buildDetails,
  buildWorkbook,
  formatTable,
  PLAIN_HEADER,
  readCredits,
  summarizeCredits,
} from './fixtures';

const TABLE = [BANK_HEADER, ...BANK_ROWS];
const CSV = formatTable(TABLE);

function mapAmounts<Cell>(format: (amount: string) => Cell) {
  return TABLE.map((cells) =>
    cells.map((cell) => (/^[\d,]+\.\d\d$/.test(cell) ? format(cell) : cell)),
  );
}

function mapColumn(index: number, format: (cell: string) => string) {
  return [BANK_HEADER, ...BANK_ROWS.map((cells) => cells.with(index, format(cells[index])))];
}

describe('a statement gives the same credits', () => {
  test.each(
    Object.entries({
      'as CSV': CSV,
      'with semicolons': formatTable(TABLE, { delimiter: ';' }),
      'with tabs': formatTable(TABLE, { delimiter: '\t' }),
      'with vertical bars': formatTable(TABLE, { delimiter: '|' }),
      'with a sep= line': `sep=~\n${formatTable(TABLE, { delimiter: '~' })}`,
      'with a space after each comma': formatTable(TABLE, { delimiter: ', ', quotes: true }),
      'with a trailing separator on data rows': formatTable([
        BANK_HEADER,
        ...BANK_ROWS.map((cells) => [...cells, '']),
      ]),
      'with CRLF after quoted cells': formatTable(TABLE, { newline: '\r\n', quotes: true }),
      'with mixed line ends': CSV.replace('\n', '\r').replace('\n', '\r\n'),
      'with a byte-order mark': `\ufeff${CSV}`,
      "as Excel's Unicode text": Buffer.from(
        `\ufeff${formatTable(TABLE, { delimiter: '\t' })}`,
        'utf16le',
      ),
      'as big-endian UTF-16': Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16(),
      'as UTF-16 without a byte-order mark': Buffer.from(CSV, 'utf16le'),
      'as big-endian UTF-16 without a byte-order mark': Buffer.from(CSV, 'utf16le').swap16(),
      'as UTF-8 with an invalid byte in its title': Buffer.concat([
        Buffer.from([0xe1]),
        Buffer.from(`\n${CSV}`),
      ]),
      'with decimal commas': formatTable(
        mapAmounts((amount) => amount.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'))),
      ),
      'with currency signs': formatTable(mapAmounts((amount) => `US$ ${amount}`)),
      'with titles': `Sample Lender, Ltd.\nPeriod,01/03/2027,31/03/2027\nOpening balance,2027-03-01,2000.00\n\n${CSV}`,
      'with blank rows': CSV.replaceAll('\n', '\n\n,,,,,,,\n  \n'),
      'with a repeated header': formatTable(TABLE.toSpliced(3, 0, ['Page 2 of 2'], BANK_HEADER)),
      'with the account number above a repeated header': formatTable(
        TABLE.toSpliced(3, 0, ['Account No.', '', '000135246'], BANK_HEADER),
      ),
      'with a count of transactions': `${CSV}\n,Number of transactions,4,,,,,`,
      'with a dated total for the period': `${CSV}\n2027-03-05,Total for the period,"1,276.15",USD,40.00,USD,,`,
      'with a balance that names its currency': `${CSV}\n2027-03-05,Closing balance (USD),3236.15,USD,,,,`,
      'with a balance that names its date': `${CSV}\n2027-03-05,Closing balance as of 5 March,,,,,3236.15,USD`,
      'with a row of units': formatTable(TABLE.toSpliced(1, 0, ['', '', 'USD', '', 'USD'])),
      'with a labelled total': `${CSV}\nTotal (4 rows),,"1,276.15",USD,40.00,USD,,`,
      'with a total in Khmer': `${CSV}\n,សរុប,"1,276.15",USD,40.00,USD,,`,
      'with an unlabelled total': `${CSV}\n,,"1,276.15",,40.00,,,`,
      'with dated balances': formatTable(
        TABLE.toSpliced(1, 0, ['Mar 01, 2027', 'OPENING BALANCE', '2000.00', 'USD']),
      ),
      'with a footer': `${CSV}\n\nThis is computer generated, needs no signature, and is final`,
      'with extra columns': formatTable(
        TABLE.map((cells, index) => [index ? String(index) : 'No.', ...cells, 'Branch']),
      ),
      'with its columns reversed': formatTable(TABLE.map((cells) => cells.toReversed())),
      'with other header case': formatTable([
        BANK_HEADER.map((title) => ` ${title.toLowerCase().replace(' ', '_')} `),
        ...BANK_ROWS,
      ]),
      'with wrapped cells': formatTable(
        TABLE.map((cells) => cells.map((cell) => cell.replaceAll(' ', '\r\n'))),
      ),
      'with an ID wrapped in its middle': formatTable(
        mapColumn(1, (details) => details.replace('700FT', '700\nFT')),
      ),
      'with details continued in the next row': formatTable([
        BANK_HEADER,
        ...BANK_ROWS.flatMap((cells) => {
          const [start, rest] = cells[1].split(/ (?=REF#)/);
          return [cells.with(1, start), ['', rest]];
        }),
      ]),
      'with no-break spaces and NUL padding': formatTable(
        mapColumn(1, (details) => `${details.replaceAll(' ', '\u00a0')}\0`),
      ),
      'with ambiguous dates beside the times in its details': formatTable(
        mapColumn(0, () => '07/08/2027'),
      ),
      'as xlsx with number cells': buildWorkbook(
        mapAmounts((amount) => Number(amount.replace(',', ''))),
      ),
      'as xlsx across sheets': buildWorkbook([['Cover']], TABLE.slice(0, 3), [
        BANK_HEADER,
        ...TABLE.slice(3),
      ]),
    }),
  )('%s', async (_name, file) => {
    expect(await summarizeCredits(file)).toEqual(BANK_CREDITS);
  });
});

test('details that are wrapped at any fixed width give the same credits', async () => {
  const removeSpaces = (credits: string[]) => credits.map((credit) => credit.replaceAll(' ', ''));
  for (let width = 20; width <= 140; width += 1) {
    const linePattern = new RegExp(`.{${width}}`, 'g');
    const file = formatTable(mapColumn(1, (details) => details.replace(linePattern, '$&\n')));
    expect(removeSpaces(await summarizeCredits(file))).toEqual(removeSpaces(BANK_CREDITS));
  }
});

test('a Windows-1252 file keeps its no-break spaces and accents', async () => {
  const file = Buffer.from(`${PLAIN_HEADER}\n2027-03-02,$\u00a05.00,prêt,T1`, 'latin1');
  expect(await summarizeCredits(file)).toEqual(['2027-03-02 00:00 | 500 USD | T1 | prêt']);
});

test.each(['Trx. Date,Amount,Ref #,Trx. No', 'Date,Amount,Reference,Transaction #'])(
  'the abbreviated titles in "%s" name the columns',
  async (header) => {
    expect(await summarizeCredits(`${header}\n2027-03-02,5,x,T1`)).toEqual([
      '2027-03-02 00:00 | 500 USD | T1 | x',
    ]);
  },
);

test('line is where the row starts, after titles and wrapped cells', async () => {
  const wrapped = formatTable(mapColumn(1, (details) => details.replace(' REF#', '\r\nREF#')));
  const credits = await readCredits(`Title\n\n${wrapped}`);
  expect(credits.map(({ line }) => line)).toEqual([4, 8, 10]);
});

test('line stays exact across parser chunks', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) => `2027-03-02,1.00,"a\nb",T${index}`);
  const credits = await readCredits([PLAIN_HEADER, ...rows].join('\n'));
  expect(credits.map(({ line }) => line)).toEqual(rows.map((_row, index) => 2 + 2 * index));
});

test('rows that are not credits are counted', async () => {
  const { skippedRowCount } = await readStatement(Buffer.from(`${CSV}\nTotal,,"1,276.15"`));
  expect(skippedRowCount).toBe(2);
});

test('a header without rows has no credits', async () => {
  expect(await readCredits(PLAIN_HEADER)).toEqual([]);
});

test('Khmer and bilingual titles name the columns', async () => {
  const file = 'កាលបរិច្ឆេទ,ចំនួនទឹកប្រាក់ / Amount,លេខយោង,លេខប្រតិបត្តិការ\n2027-03-02,5,x,T1';
  expect(await summarizeCredits(file)).toEqual(['2027-03-02 00:00 | 500 USD | T1 | x']);
});

test('a chart sheet in a workbook is skipped', async () => {
  const files = unzipSync(buildWorkbook([], TABLE));
  const path = 'xl/_rels/workbook.xml.rels';
  files[path] = strToU8(strFromU8(files[path]).replace('/worksheet"', '/chartsheet"'));
  expect(await summarizeCredits(Buffer.from(zipSync(files)))).toEqual(BANK_CREDITS);
});

test('xlsx date, number and formula cells are read by value', async () => {
  const file = buildWorkbook([
    PLAIN_HEADER.split(','),
    [{ serial: 46448.99930555555 }, 0.1 + 0.2, 'x', 123456789012345],
    [{ serial: 46448.99999999999 }, { xml: '<c r="B3"><f>5*2</f><v>10</v></c>' }, 'y', 'T2'],
  ]);
  expect(await summarizeCredits(file)).toEqual([
    '2027-03-02 23:59 | 30 USD | 123456789012345 | x',
    '2027-03-03 00:00 | 1000 USD | T2 | y',
  ]);
});

test("the sender's name and account come from the details", async () => {
  const [credit] = await readCredits(CSV);
  expect(credit).toMatchObject({ senderName: 'SAMPLE DARA', senderAccountNo: '000246810' });
});

test("nothing in a payer's remark changes the ID, time, amount or sender", async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'REF# 999FT99',
      'ON Jan 01, 2027 01:00 AM',
      'REMARK:',
      'Total',
      'Closing balance',
      'FUNDS TRANSFERRED TO',
      'FUNDS RECEIVED FROM X (111 111 111)',
      'KHR',
      '"',
      ',',
      ';',
      '\t',
      '\n',
    ),
    fc.string({ unit: 'binary' }),
  );
  const [{ remark, ...expected }] = await readCredits(CSV);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fragment),
      fc.constantFrom(',', ';', '\t'),
      async (fragments, delimiter) => {
        const details = buildDetails('700FT01', 'Mar 02, 2027 08:05 AM', fragments.join(' '));
        const file = formatTable([BANK_HEADER, BANK_ROWS[0].with(1, details)], { delimiter });
        expect(await readCredits(file)).toMatchObject([expected]);
      },
    ),
    { numRuns: 300 },
  );
});

test.each(['Total', 'balance', 'total for March'])(
  'a dated credit with the remark "%s" and no ID is kept',
  async (remark) => {
    expect(await readCredits(`${PLAIN_HEADER}\n2027-03-02,9.00,${remark},`)).toMatchObject([
      { amountCents: 900, bankTxnId: null },
    ]);
  },
);
