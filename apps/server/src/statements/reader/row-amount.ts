import type { Cents } from '@ponleu/rules';
import { isBlankAmount, parseAmount, type Direction } from './amounts';
import { createRowRefusal, normalizeCell } from './cells';
import { resolveAmount, type Conventions } from './conventions';
import { parseCurrency } from './currencies';
import type { DetailsText } from './details-text';
import { getCell, getCreditCell, type TableRow } from './table-rows';

const INCOMING_TYPE_PATTERN = /^(?:c|cr|in|\+)\.?$|^(?:credit|deposit|incoming)\b/i;
const OUTGOING_TYPE_PATTERN =
  /^(?:d|dr|db|-|fees?|charges?)\.?$|\b(?:debit|withdrawal|out|outgoing|sent|disbursement|payout|refund)\b/i;

interface CellAmount {
  amountCents: Cents;
  direction?: Direction;
  currency?: string;
}

function readCurrencyCell(row: TableRow): string | undefined {
  for (const index of row.header.currencyIndexes) {
    const text = normalizeCell(row.cells[index] ?? '');
    if (/^\p{Pd}*$/u.test(text)) continue;
    const currency = parseCurrency(text);
    if (!currency) throw createRowRefusal('statement_currency_unreadable', row, text);
    return currency;
  }
  return undefined;
}

function readAmountCell(row: TableRow, text: string, conventions: Conventions): CellAmount {
  if (isBlankAmount(text)) return { amountCents: 0 };
  const amount = parseAmount(text);
  if (!amount && /\dE\+\d/i.test(text))
    throw createRowRefusal('statement_amount_rounded', row, text);
  if (!amount) throw createRowRefusal('statement_amount_unreadable', row, text);
  // Where the row names two currencies, the other one wins, so that it is not posted as dollars.
  const currencies = [amount.currency, readCurrencyCell(row), row.header.currency].filter(Boolean);
  const currency = currencies.find((code) => code !== 'USD') ?? currencies[0] ?? row.titleCurrency;
  const amountCents = resolveAmount(amount, conventions);
  if (amountCents === undefined && currency === 'KHR') {
    // Riel has no three-digit fraction, so the separator in 41,000 groups thousands.
    const { point, comma } = amount.readings;
    return { amountCents: Math.max(point ?? 0, comma ?? 0), direction: amount.direction, currency };
  }
  if (amountCents === undefined) throw createRowRefusal('statement_amount_ambiguous', row, text);
  if (amountCents === null) throw createRowRefusal('statement_amount_unreadable', row, text);
  return { amountCents, direction: amount.direction, currency };
}

function readDirectionCell(row: TableRow): Direction | undefined {
  const text = getCell(row, 'direction');
  if (OUTGOING_TYPE_PATTERN.test(text)) return 'out';
  return INCOMING_TYPE_PATTERN.test(text) ? 'in' : undefined;
}

/** With no currency on the row, an amount that equals what the payer sent was not converted. */
function inferCurrency({ originalAmount }: DetailsText, amountCents: Cents): string {
  const original = parseAmount(originalAmount);
  return (original?.readings.point === amountCents && original.currency) || 'USD';
}

/** What a transaction row credits to the account. Null for money out, or for an amount of zero. */
export function readCreditedAmount(
  row: TableRow,
  details: DetailsText,
  conventions: Conventions,
): { amountCents: Cents; currency: string } | null {
  const creditText = getCreditCell(row);
  const debitText = getCell(row, 'moneyOut');
  if (isBlankAmount(creditText) && isBlankAmount(debitText))
    throw createRowRefusal('statement_amount_missing', row);
  const credit = readAmountCell(row, creditText, conventions);
  const debit = readAmountCell(row, debitText, conventions);
  const { amountCents } = credit;

  const directions = new Set([details.direction]);
  if (debit.amountCents > 0) directions.add('out').add(debit.direction);
  if (amountCents > 0) {
    const isSignedColumn = row.header.indexes.moneyIn === undefined;
    directions.add(credit.direction).add(isSignedColumn ? readDirectionCell(row) : 'in');
  }
  if (directions.has('in') && directions.has('out')) {
    const text = amountCents > 0 ? creditText : debitText;
    throw createRowRefusal('statement_direction_ambiguous', row, text);
  }
  if (amountCents === 0 || directions.has('out')) return null;
  return { amountCents, currency: credit.currency ?? inferCurrency(details, amountCents) };
}
