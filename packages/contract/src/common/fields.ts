import {
  formatDecimal,
  normalizeIdentifier,
  normalizeInput,
  normalizeName,
  parseCents,
  removeInvisibleCharacters,
  TERM_MONTHS,
} from '@ponleu/rules';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import type { FieldProblem } from './field-problems';

// Request fields. Each takes what people type and outputs a canonical value that is itself valid
// input, so a form can parse a value and send the result to the server, which parses it again.

const MAX_SHORT_INPUT_LENGTH = 100;
const MAX_AMOUNT_CENTS = 99_999_999;
/** About US$5 in riel. No monthly income in riel is lower, and no applicant's in dollars is as high. */
const MIN_RIEL_INCOME = 20_000;
const RIEL_PATTERN = /៛|រៀល|riel|khr/i;
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2200-01-01';

function describeWrongType({ input }: { input?: unknown }): FieldProblem {
  return input === undefined || input === null ? 'required' : 'invalid';
}

const shortInput = z
  .string({ error: describeWrongType })
  .max(MAX_SHORT_INPUT_LENGTH, { error: 'too_long', abort: true });
const numericInput = z.union([shortInput, z.number()], { error: describeWrongType });

/** Returns the E.164 form of a Cambodian mobile number, or null. */
export function parsePhone(text: string): string | null {
  // libphonenumber reads 00855 as Cambodia's international prefix 008 followed by Brazil's 55.
  const digits = normalizeIdentifier(text)
    .replace(/[().]/g, '')
    .replace(/^00855/, '+855');
  const phone = parsePhoneNumberFromString(digits, { defaultCountry: 'KH', extract: false });
  return phone?.country === 'KH' && phone.isValid() ? phone.number : null;
}

/** Formats an E.164 number as people in Cambodia write it: "012 345 678". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatNational() ?? phone;
}

/** Formats an ABA account or national ID number: "000 123 456". */
export function formatNineDigits(digits: string, separator = ' '): string {
  return digits.replace(/(\d{3})(?=\d)/g, `$1${separator}`);
}

/** Removes the currency sign and grouping, and converts a decimal comma to a point. */
function normalizeAmount(value: string | number): string {
  const text = normalizeInput(String(value)).replace(/^(US\$|USD|\$)\s*|\s*(USD|\$)$/gi, '');
  if (/^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/.test(text)) return text.replace(/[, ]/g, '');
  if (/^(\d+|[1-9]\d{0,2}([. ]\d{3})+),\d{1,2}$/.test(text))
    return text.replace(/[. ]/g, '').replace(',', '.');
  return text.replace(/^\.(?=\d)/, '0.').replace(/^(\d+)\.$/, '$1');
}

export const phoneField = shortInput.transform(parsePhone).pipe(z.string('invalid_phone'));

export const sixDigitCodeField = shortInput
  .transform(normalizeIdentifier)
  .pipe(z.string().regex(/^\d{6}$/, 'invalid_code'));

export const nineDigitsField = shortInput
  .transform(normalizeIdentifier)
  .pipe(z.string().regex(/^\d{9}$/, 'invalid_nine_digits'));

/** Zero or more dollars, with at most two decimal places. Outputs "35.50". */
export const amountField = numericInput
  .transform(normalizeAmount)
  .pipe(z.string().regex(/^\d{1,12}(\.\d{1,2})?$/, 'invalid_amount'))
  .transform(parseCents)
  .pipe(z.number().max(MAX_AMOUNT_CENTS, 'amount_too_large'))
  .transform(formatDecimal);

export const positiveAmountField = amountField.refine(
  (amount) => amount !== '0.00',
  'amount_not_positive',
);

function isRielIncome(value: string | number): boolean {
  const text = normalizeAmount(value);
  return RIEL_PATTERN.test(text) || Number(text) >= MIN_RIEL_INCOME;
}

export const monthlyIncomeField = numericInput
  .refine((value) => !isRielIncome(value), 'income_in_riel')
  .pipe(amountField);

/** Checks the format only. The allowed range is a lending rule. */
export const wholeDollarsField = numericInput
  .transform(normalizeAmount)
  .pipe(z.string().regex(/^-?\d{1,9}(\.0{1,2})?$/, 'invalid_whole_dollars'))
  .transform(Number);

export const termMonthsField = z.literal(TERM_MONTHS, 'invalid_term');

function isDateInRange(date: string): boolean {
  return date >= MIN_DATE && date < MAX_DATE;
}

export const dateField = shortInput
  .transform(normalizeInput)
  .pipe(z.iso.date('invalid_date').refine(isDateInRange, 'invalid_date'));

/** An ISO 8601 timestamp, or a date. Without an offset, both are in Cambodia time. */
export const dateOrTimestampField = shortInput
  .transform(normalizeInput)
  .pipe(
    z
      .union([z.iso.datetime({ offset: true, local: true }), z.iso.date()], 'invalid_date')
      .refine(isDateInRange, 'invalid_date'),
  );

/** Free text. Control characters and lone surrogates are removed: PostgreSQL rejects some of them. */
export function createOptionalTextField(maxLength: number): z.ZodType<string, string> {
  return z
    .string({ error: describeWrongType })
    .max(maxLength, 'too_long')
    .transform((text) => text.replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '').trim());
}

/** Free text with at least one visible character. */
export function createTextField(maxLength: number): z.ZodType<string, string> {
  return createOptionalTextField(maxLength).refine(
    (text) => normalizeName(text) !== '',
    'required',
  );
}

/** A Khmer keyboard's space bar types U+200B, which becomes a space here. */
export const nameField = createTextField(120).transform((name) =>
  removeInvisibleCharacters(name.replaceAll('\u200b', ' ')).replace(/\s+/g, ' ').trim(),
);

export const reasonField = createTextField(500);

export const bankTxnIdField = createTextField(64).transform(normalizeInput);
