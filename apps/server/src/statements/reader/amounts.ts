import { parseCents, type Cents } from '@ponleu/rules';
import { parseCurrency } from './currencies';

export type Direction = 'in' | 'out';
export type DecimalMark = 'point' | 'comma';

export interface ParsedAmount {
  /** The unsigned value under each decimal mark for which the text is well formed. */
  readings: Partial<Record<DecimalMark, Cents | null>>;
  /** Set when the text has a sign, brackets, CR or DR. */
  direction?: Direction;
  currency?: string;
}

const MAX_AMOUNT_LENGTH = 40;

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^(\d{0,12}|[1-9]\d{0,2}(?:[, '’]\d{3}){1,3})(?:\.(\d+))?$/,
  comma: /^(\d{0,12}|[1-9]\d{0,2}(?:[. '’]\d{3}){1,3})(?:,(\d+))?$/,
};

/** Accounting formats write a dash for no amount. */
export function isBlankAmount(text: string): boolean {
  return /^[$\s\p{Pd}]*$/u.test(text);
}

/** Undefined if `number` is malformed under `mark`; null if it has a fraction of a cent. */
function readNumber(number: string, mark: DecimalMark): Cents | null | undefined {
  const [, whole, fraction = ''] = NUMBER_PATTERNS[mark].exec(number) ?? [];
  if (whole === undefined) return undefined;
  if (/[1-9]/.test(fraction.slice(2))) return null;
  return parseCents(`0${whole.replace(/\D/g, '')}.${fraction.padEnd(2, '0').slice(0, 2)}`);
}

/** Expands "3.550E+01". Leaves "3.55E+01" as it is, because its cents may have been rounded off. */
function expandExponent(text: string): string {
  const [, whole, fraction = '', exponent] = /^(-?\d)\.(\d+)E\+?(\d+)$/.exec(text) ?? [];
  const shift = Number(exponent);
  if (whole === undefined || fraction.length - shift < 2) return text;
  return `${whole}${fraction.slice(0, shift)}.${fraction.slice(shift).padEnd(4, '0')}`;
}

/** Reads what surrounds the number, which `affixes` has replaced with a space. */
function parseAffixes(affixes: string): Omit<ParsedAmount, 'readings'> | undefined {
  const withoutDebit = affixes.replace(/[\p{Pd}−]|\bDR\b\.?|\((.*)\)/u, '$1');
  const rest = withoutDebit.replace(/\+|\bCR\b\.?/, '');
  const isDebit = withoutDebit !== affixes;
  const isCredit = rest !== withoutDebit;
  const [currency, ...others] = new Set(rest.split(' ').filter(Boolean).map(parseCurrency));
  if ((isDebit && isCredit) || others.length > 0 || (!currency && rest.trim())) return undefined;
  if (isDebit) return { direction: 'out', currency };
  return { direction: isCredit ? 'in' : undefined, currency };
}

/** Parses a normalized cell. Undefined if it is not an amount. */
export function parseAmount(text: string): ParsedAmount | undefined {
  if (text.length > MAX_AMOUNT_LENGTH) return undefined;
  const [, prefix, number, suffix] =
    /^([^\d.,]*)([\d., '’]*\d)(\D*)$/.exec(expandExponent(text.toUpperCase())) ?? [];
  if (number === undefined) return undefined;
  const readings = { point: readNumber(number, 'point'), comma: readNumber(number, 'comma') };
  if (readings.point === undefined && readings.comma === undefined) return undefined;
  if (!prefix && !suffix) return { readings };
  const affixes = parseAffixes(`${prefix} ${suffix}`);
  return affixes && { readings, ...affixes };
}
