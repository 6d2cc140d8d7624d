import { normalizeIdentifier } from '@ponleu/rules';
import type { Direction } from './amounts';
import { normalizeCell } from './cells';

/** The fields of ABA's "Transaction Details" cell. A field that the cell lacks is empty. */
export interface DetailsText {
  direction?: Direction;
  senderName: string;
  senderAccountNo: string;
  /** What the payer sent, with its currency. */
  originalAmount: string;
  bankTxnId: string;
  time: string;
  remark: string;
}

const REMARK_PATTERN = /REMARKS?\s{0,3}:/i;
const INCOMING_PATTERN = /\bRECEIVED\sFROM\b/i;
const OUTGOING_PATTERN = /^(?:FUNDS?\s)?TRANSFERRED\sTO\b/i;
const SENDER_PATTERN =
  /\bRECEIVED\sFROM\s(.{0,120}?)\s?(?:\(([\d\s*X-]{4,30})\)|ORIGINAL\sAMOUNT|REF\s?#|$)/is;
const ORIGINAL_AMOUNT_PATTERN = /ORIGINAL\sAMOUNT\s([\d.,]+\s[A-Z]{3})\b/i;
/** A line break inside the ID is a wrap, if the next word has a digit. */
const BANK_ID_PATTERN = /\bREF\s?#:?\s?(?!ON\s)(\S+(?:\n[A-Z]*\d\w*)?)/i;
const TIME_PATTERN =
  /\bON\s((?:[A-Z]{3,9}\.?\s\d\d?,?\s|\d{1,4}[\s./-]\w{1,9}[\s./-])\d{2,4}(?:,?\s(?:AT\s)?\d\d?:\d\d(?::\d\d)?(?:\s?[AP]M)?)?)/i;
const COMPLETE_TRANSFER_PATTERN =
  /^FUNDS (?:RECEIVED FROM|TRANSFERRED TO) .{1,160} ORIGINAL AMOUNT \S+ [A-Z]{3} REF# \S+ ON \w{3} \d\d, \d{4} \d\d:\d\d [AP]M REMARK:/;

/** True if `text` has the wording that the bank puts on a transfer. */
export function hasBankWording(text: string): boolean {
  return /\bFUNDS\s(?:RECEIVED\sFROM|TRANSFERRED\sTO)\b|\bREF\s?#.*\sON\s/is.test(text);
}

/** Normalizes what a payer typed. U+200B is the space bar of a Khmer keyboard. */
export function normalizeRemark(text: string): string {
  return normalizeCell(text.replace(/[\u200b\n]/g, ' '));
}

function findDirection(bankText: string): Direction | undefined {
  if (OUTGOING_PATTERN.test(bankText)) return 'out';
  return INCOMING_PATTERN.test(bankText) ? 'in' : undefined;
}

/**
 * The payer writes everything after the first "REMARK:", so the bank's fields are read only before
 * it. A cell with neither that marker nor the bank's wording is all remark.
 */
function splitDetails(cell: string): { bankText: string; remark: string } {
  const marker = REMARK_PATTERN.exec(cell);
  const bankText = normalizeCell(cell.slice(0, marker?.index));
  if (marker) return { bankText, remark: cell.slice(marker.index + marker[0].length) };
  return hasBankWording(bankText) ? { bankText, remark: '' } : { bankText: '', remark: cell };
}

/** Removes the line breaks of a cell that was wrapped at a fixed width, in the middle of words. */
function joinSplitWords(cell: string): string {
  if (!cell.includes('\n')) return cell;
  const lines = cell.split(/\r?\n/);
  if (COMPLETE_TRANSFER_PATTERN.test(lines.join(' '))) return cell;
  const joined = lines.join('');
  return COMPLETE_TRANSFER_PATTERN.test(joined) ? joined : cell;
}

export function parseDetailsText(cell: string): DetailsText {
  const { bankText, remark } = splitDetails(joinSplitWords(cell));
  const unwrapped = bankText.replaceAll('\n', ' ');
  const [, senderName = '', senderAccountNo = ''] = SENDER_PATTERN.exec(unwrapped) ?? [];
  return {
    direction: findDirection(unwrapped),
    senderName,
    senderAccountNo: normalizeIdentifier(senderAccountNo),
    originalAmount: ORIGINAL_AMOUNT_PATTERN.exec(unwrapped)?.[1] ?? '',
    bankTxnId: BANK_ID_PATTERN.exec(bankText)?.[1]?.replace(/\n|[.,;]$/g, '') ?? '',
    time: TIME_PATTERN.exec(unwrapped)?.[1] ?? '',
    remark: normalizeRemark(remark),
  };
}
