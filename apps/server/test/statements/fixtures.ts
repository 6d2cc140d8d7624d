import { getCambodiaTime } from '@ponleu/rules';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { Refusal } from '../../src/platform/refusal';
import { readStatement } from '../../src/statements/reader/read-statement';

export const PLAIN_HEADER = 'Date,Amount,Reference,Transaction ID';

export const BANK_HEADER = 'Date,Transaction Details,Money In,Ccy,Money Out,Ccy,Balance,Ccy'.split(
  ',',
);

export function buildDetails(bankTxnId: string, time: string, remark: string, sent = '17.75 USD') {
  return `FUNDS RECEIVED FROM SAMPLE DARA (000 246 810) ORIGINAL AMOUNT ${sent} REF# ${bankTxnId} ON ${time} REMARK: ${remark}`;
}

function buildRow(date: string, details: string, amounts: string) {
  return [date, details, ...amounts.split('|')];
}

export const BANK_ROWS = [
  buildRow(
    'Mar 02, 2027',
    buildDetails('700FT01', 'Mar 02, 2027 08:05 AM', 'សងកម្ចី 9pqr-stv4'),
    '17.75|USD|||2,017.75|USD',
  ),
  buildRow(
    'Mar 02, 2027',
    'FUNDS TRANSFERRED TO SAMPLE BOPHA (000 135 791) ORIGINAL AMOUNT 40.00 USD REF# 700FT02 ON Mar 02, 2027 10:30 AM REMARK: LOAN',
    '||40.00|USD|1,977.75|USD',
  ),
  buildRow(
    'Mar 04, 2027',
    buildDetails('700FT03', 'Mar 04, 2027 12:02 AM', 'thanks', '32,800.00 KHR'),
    '8.00|USD|||1,985.75|USD',
  ),
  buildRow(
    'Mar 05, 2027',
    buildDetails('700FT04', 'Mar 05, 2027 11:59 PM', 'capital'),
    '1,250.40|USD|||3,236.15|USD',
  ),
];

/** What BANK_ROWS credits, as summarizeCredits writes it. */
export const BANK_CREDITS = [
  '2027-03-02 08:05 | 1775 USD | 700FT01 | សងកម្ចី 9pqr-stv4',
  '2027-03-04 00:02 | 800 USD | 700FT03 | thanks',
  '2027-03-05 23:59 | 125040 USD | 700FT04 | capital',
];

export function formatTable(rows: string[][], config: Papa.UnparseConfig = {}) {
  return Papa.unparse(rows, { newline: '\n', ...config });
}

export function formatLocalTime(epochMs: number | null) {
  return epochMs === null ? null : getCambodiaTime(new Date(epochMs)).format('YYYY-MM-DD HH:mm');
}

export async function readCredits(file: string | Buffer) {
  const statement = await readStatement(Buffer.from(file));
  const credits = [];
  for await (const credit of statement.iterateCredits()) credits.push(credit);
  return credits;
}

export async function summarizeCredits(file: string | Buffer) {
  return (await readCredits(file)).map(
    ({ receivedAtMs, amountCents, currency, bankTxnId, remark }) =>
      `${formatLocalTime(receivedAtMs)} | ${amountCents} ${currency} | ${bankTxnId} | ${remark}`,
  );
}

export async function readRefusal(file: string | Buffer) {
  const result = await readStatement(Buffer.from(file)).catch((error: unknown) => error);
  if (!(result instanceof Refusal)) throw new Error('Expected a Refusal', { cause: result });
  return { code: result.code, ...result.options.values };
}

/** `serial` is a number with a date format. `xml` is a whole cell element. */
type WorkbookCell = string | number | { serial: number } | { xml: string };

function formatCellXml(cell: WorkbookCell, address: string) {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return 'xml' in cell ? cell.xml : `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
}

function formatSheetXml(rows: WorkbookCell[][]) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      formatCellXml(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

export function buildWorkbook(...sheets: WorkbookCell[][][]) {
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const joinSheets = (format: (id: number) => string) =>
    sheets.map((_rows, index) => format(index + 1)).join('');
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${type}"><sheets>${joinSheets((id) => `<sheet name="S${id}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${joinSheets((id) => `<Relationship Id="r${id}" Type="${type}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ],
    ...sheets.map((rows, index) => [`xl/worksheets/sheet${index + 1}.xml`, formatSheetXml(rows)]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(files.map(([name, xml]) => [name, strToU8(xml)]))));
}
