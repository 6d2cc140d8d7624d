import { bankTxnIdField } from '@ponleu/contract';
import { getCambodiaDate, type Cents, type IsoDate } from '@ponleu/rules';
import type { TransferDetails } from '../statement-details';
import { createRowRefusal, truncateText } from './cells';
import { resolveDate, type Conventions } from './conventions';
import { parseDate } from './dates';
import { normalizeRemark, type DetailsText } from './details-text';
import { readCreditedAmount } from './row-amount';
import { checkAlignment } from './row-kind';
import { getCell, getRawCell, type TableRow } from './table-rows';

const MAX_REMARK_LENGTH = 500;

const PLACEHOLDER_ID_PATTERN = /^(?:[\p{Pd}0?.]*|#?n\/?a|none|null|nil|unknown|pending)$/iu;
/** A spreadsheet's number format (1.2E+15, 123.00, 1,234) or error value, or undecodable bytes. */
const DAMAGED_ID_PATTERN =
  /^\d(?:[.,]\d+E\+?|E\+)\d+$|^\d+[.,]00?$|^\d{1,3}(?:,\d{3})+(?:\.00)?$|^#+$|^#.*[!?]$|\ufffd/i;

export interface Credit extends TransferDetails {
  line: number;
  /** Hundredths of `currency`. */
  amountCents: Cents;
  /** Epoch milliseconds. Null for a date that does not exist, such as 30 February. */
  receivedAtMs: number | null;
  bankTxnId: string | null;
}

export function getReceivedOn({ receivedAtMs }: Credit): IsoDate | null {
  return receivedAtMs === null ? null : getCambodiaDate(new Date(receivedAtMs));
}

function readTime(row: TableRow, { time }: DetailsText, conventions: Conventions): number | null {
  const text = time || getCell(row, 'date');
  const readings = parseDate(text);
  if (!readings) throw createRowRefusal('statement_date_unreadable', row, text || undefined);
  const epochMs = resolveDate(readings, conventions);
  if (epochMs === undefined) throw createRowRefusal('statement_date_ambiguous', row, text);
  return epochMs;
}

function readBankTxnId(row: TableRow, details: DetailsText): string | null {
  const text = getCell(row, 'bankTxnId').replaceAll('\n', '') || details.bankTxnId;
  if (PLACEHOLDER_ID_PATTERN.test(text)) return null;
  if (DAMAGED_ID_PATTERN.test(text) || !bankTxnIdField.safeParse(text).success)
    throw createRowRefusal('statement_bank_id_unreadable', row, text);
  return text;
}

/** Reads a transaction row. Null if it credits nothing. */
export function readCredit(
  row: TableRow,
  details: DetailsText,
  conventions: Conventions,
): Credit | null {
  checkAlignment(row);
  const amount = readCreditedAmount(row, details, conventions);
  if (!amount) return null;
  const remarks = [getRawCell(row, 'reference'), getRawCell(row, 'remark')].map(normalizeRemark);
  const remark = [...remarks, details.remark].filter(Boolean).join(' · ');
  return {
    line: row.line,
    amountCents: amount.amountCents,
    currency: amount.currency,
    receivedAtMs: readTime(row, details, conventions),
    bankTxnId: readBankTxnId(row, details),
    senderName: details.senderName || null,
    senderAccountNo: details.senderAccountNo || null,
    remark: truncateText(remark, MAX_REMARK_LENGTH),
  };
}
