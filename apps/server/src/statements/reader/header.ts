import { createRowRefusal, normalizeCell, type SourceRow } from './cells';
import { findCurrency, parseCurrency } from './currencies';
import type { DateOrder } from './dates';
import { hasJoinedTransaction } from './row-shapes';

const MAX_TITLE_LENGTH = 60;

/** The titles of each column, in order of preference, without case, spaces or punctuation. */
const COLUMN_TITLES = {
  date: 'transactiondate txndate trxdate transdate date datetime dateandtime datereceived receiveddate receivedon receivedat paymentdate postingdate postdate valuedate កាលបរិច្ឆេទ ថ្ងៃខែឆ្នាំ',
  details:
    'transactiondetails transactiondetail details description transactiondescription narrative narration particulars ព័ត៌មានលម្អិត បរិយាយ',
  moneyIn: 'moneyin credit credits creditamount amountin paidin deposit deposits ប្រាក់ចូល',
  moneyOut: 'moneyout debit debits debitamount amountout paidout withdrawal withdrawals ប្រាក់ចេញ',
  amount: 'amount transactionamount amountreceived amountpaid ចំនួនទឹកប្រាក់ ទឹកប្រាក់',
  direction: 'drcr crdr debitcredit creditdebit dc inout direction type transactiontype',
  bankTxnId:
    'transactionid banktransactionid banktxnid txnid transid trxid txnno trxno transactionno transactionnumber transactionreference transactionref bankid bankreference bankref លេខប្រតិបត្តិការ លេខប្រតិបត្តិការធនាគារ',
  reference:
    'paymentreference paymentref loanreference loanref reference ref referenceno refno referencenumber លេខយោង',
  remark: 'remark remarks memo កំណត់សម្គាល់',
};
const CURRENCY_TITLES = ['ccy', 'currency', 'cur', 'curr', 'currencycode', 'រូបិយប័ណ្ណ'];
const DATE_FORMAT_PATTERN = /\b[dmy]{1,4}[./-][dm]{1,3}[./-][dy]{1,4}\b/i;

export type ColumnName = keyof typeof COLUMN_TITLES;

export interface Header {
  indexes: Partial<Record<ColumnName, number>>;
  columnCount: number;
  /** The index of the column that holds credits: Money In, or else Amount. */
  creditIndex: number;
  /** The currency columns, nearest to creditIndex first. */
  currencyIndexes: number[];
  /** From a title such as "Amount (KHR)". */
  currency?: string;
  /** From a title such as "Date (DD/MM/YYYY)". */
  dateOrder?: DateOrder;
}

/** Removes the currency or date format, and the Khmer half of a bilingual title. */
function normalizeTitle(cell: string): string {
  if (cell.trim().length > MAX_TITLE_LENGTH) return '';
  const words = normalizeCell(cell)
    .toLowerCase()
    .replace(DATE_FORMAT_PATTERN, '')
    .replace(/^(transaction|txn|trx) ?#$/, '$1 no')
    .split(/[^\p{L}\p{M}\p{N}$]+/u)
    .filter((word) => !parseCurrency(word));
  return words.filter((word) => /^\w+$/.test(word)).join('') || words.join('');
}

function findIndexes(titles: string[]): Header['indexes'] {
  return Object.fromEntries(
    Object.entries(COLUMN_TITLES).flatMap(([name, knownTitles]) => {
      const title = knownTitles.split(' ').find((known) => titles.includes(known));
      return title === undefined ? [] : [[name, titles.indexOf(title)]];
    }),
  );
}

function findDateOrder(title: string): DateOrder | undefined {
  const format = DATE_FORMAT_PATTERN.exec(title.toLowerCase())?.[0];
  if (format?.startsWith('d')) return 'dayFirst';
  return format?.startsWith('m') ? 'monthFirst' : undefined;
}

/**
 * Undefined unless `row` names the columns of a statement. Throws if it names one twice, or also
 * contains a transaction.
 */
export function parseHeader(row: SourceRow): Header | undefined {
  const titles = row.cells.map(normalizeTitle);
  const indexes = findIndexes(titles);
  const creditIndex = indexes.moneyIn ?? indexes.amount;
  const dateIndex = indexes.date ?? indexes.details;
  const textIndex = indexes.details ?? indexes.reference ?? indexes.remark ?? indexes.bankTxnId;
  if (creditIndex === undefined || dateIndex === undefined || textIndex === undefined)
    return undefined;
  if (hasJoinedTransaction(row.cells)) throw createRowRefusal('statement_line_breaks_missing', row);

  const getTitle = (index: number): string => normalizeCell(row.cells[index] ?? '');
  for (const index of Object.values(indexes)) {
    if (titles.findLastIndex((title) => title === titles[index]) !== index)
      throw createRowRefusal('statement_column_repeated', row, getTitle(index));
  }
  const getDistance = (index: number): number => Math.abs(index - creditIndex);
  return {
    indexes,
    columnCount: titles.length,
    creditIndex,
    currencyIndexes: titles
      .flatMap((title, index) => (CURRENCY_TITLES.includes(title) ? [index] : []))
      .sort((left, right) => getDistance(left) - getDistance(right) || right - left),
    currency: findCurrency(getTitle(creditIndex)),
    dateOrder: findDateOrder(getTitle(dateIndex)),
  };
}
