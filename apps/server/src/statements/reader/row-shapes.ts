import { parseAmount } from './amounts';
import { normalizeCell } from './cells';
import { parseDate } from './dates';
import { hasBankWording } from './details-text';

export const DELIMITERS = ['\t', ';', ',', '|'];

/** A date, an amount and an ID. */
const NUMERIC_CELLS_PER_TRANSACTION = 3;

const SUMMARY_WORD_PATTERN = /\b(?:(?:sub)?totals?|sum|balance|forward)\b|សរុប|សមតុល្យ/i;
const SUMMARY_LABEL_PATTERN =
  /^(?:(?:sub|grand|page|daily)?[ -]?totals?(?: (?:money in|money out|credits?|debits?))?|(?:opening|closing|beginning|ending|available|previous) balance|balance [bc]\/?f|(?:balance )?(?:brought|carried) forward|សរុប|សមតុល្យ\S*) ?:?$/i;
const SUMMARY_QUALIFIER_PATTERN =
  / (?:\((?:usd|khr)\)|for (?:the )?(?:day|period)|as (?:at|of) .*)$/i;
const METADATA_LABEL_PATTERN =
  /^(?:account(?: no| number)?|page|(?:number|no\.?) of \w+|\w+ count|លេខគណនី)[ .:៖]*$/i;
const METADATA_WORD_PATTERN =
  /\b(?:account|statement|page|period|date|printed|exported|generated)\b|គណនី/i;

/** True if `text` mentions a total or a balance. */
export function hasSummaryWord(text: string): boolean {
  return SUMMARY_WORD_PATTERN.test(text);
}

/** True if `text` is nothing but a label such as "Closing balance" or "Total for the period". */
export function isSummaryLabel(text: string): boolean {
  return SUMMARY_LABEL_PATTERN.test(text.replace(SUMMARY_QUALIFIER_PATTERN, ''));
}

/** True if the first filled cell labels a number that is not money, such as "Account No". */
export function hasMetadataLabel(cells: string[]): boolean {
  return METADATA_LABEL_PATTERN.test(cells.map(normalizeCell).find(Boolean) ?? '');
}

/** True if the cells of a header continue with a transaction's, as when line breaks are lost. */
export function hasJoinedTransaction(cells: string[]): boolean {
  const numericCells = cells.map(normalizeCell).filter((cell) => /\d/.test(cell));
  return (
    numericCells.length >= NUMERIC_CELLS_PER_TRANSACTION &&
    numericCells.some((cell) => parseAmount(cell))
  );
}

export function hasDateAndAmount(cells: string[]): boolean {
  const values = cells.map(normalizeCell).filter(Boolean);
  const dateIndex = values.findIndex((value) => parseDate(value));
  return (
    values.length >= 3 &&
    dateIndex !== -1 &&
    values.some((value, index) => index !== dateIndex && parseAmount(value))
  );
}

/** Tells a transaction from a title or a footer, without the help of a header. */
export function resemblesTransaction(cells: string[]): boolean {
  const text = normalizeCell(cells.join(' '));
  if (hasBankWording(text)) return true;
  if (hasSummaryWord(text) || METADATA_WORD_PATTERN.test(text)) return false;
  const line = cells.join(',');
  return (
    hasDateAndAmount(cells) ||
    DELIMITERS.some((delimiter) => hasDateAndAmount(line.split(delimiter)))
  );
}
