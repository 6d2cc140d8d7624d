import { LANGUAGES, listMonthNames } from '@ponleu/contract';
import { CAMBODIA_UTC_OFFSET_MS, DAY_MS, HOUR_MS, MINUTE_MS } from '@ponleu/rules';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The epoch milliseconds under each order, or null where that date or time does not exist. */
export type DateReadings = Record<DateOrder, number | null>;

const MAX_DATE_LENGTH = 80;
const SECOND_MS = 1000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Excel's day numbers from 2009 to 2064. */
const SERIAL_PATTERN = /^[45]\d{4}([.,]\d+)?$/;
const TIME_PATTERN =
  /(?:t|\b)(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt|ict)?(?:([+-])(\d\d?)(?::?(\d\d))?)?$/;
/** Weekday names, ordinal suffixes, and the Khmer words for day, month, year and hour. */
const FILLER_PATTERN =
  /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(?:at|of)\b|(?<=\d)(?:st|nd|rd|th)\b|ថ្ងៃ|ទី|ខែ|ឆ្នាំ|ម៉ោង/g;

const MONTH_NUMBERS = new Map([
  ...LANGUAGES.flatMap((language) =>
    listMonthNames(language).map((name, index) => [name.toLowerCase(), index + 1] as const),
  ),
  ...listMonthNames('en').map(
    (name, index) => [name.slice(0, 3).toLowerCase(), index + 1] as const,
  ),
  ['sept', 9],
]);

/** Midnight UTC of a date, or null if it does not exist. A two-digit year is in this century. */
function getMidnightMs(yearText: string, month: number, day: number): number | null {
  const year = Number(yearText.padStart(4, '20'));
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 1900 && year < 2200 ? date.getTime() : null;
}

function createReadings(epochMs: number | null): DateReadings {
  return { dayFirst: epochMs, monthFirst: epochMs };
}

function parseCalendarDate(text: string): DateReadings | undefined {
  const parts =
    text.replace(/^(20\d\d)(\d\d)(\d\d)\b/, '$1-$2-$3').match(/\d+|[^\d\s,./\p{Pd}]+/gu) ?? [];
  const [firstPart = '', , lastPart = ''] = parts;
  const [first = 0, second = 0, third = 0] = parts.map(
    (part) => MONTH_NUMBERS.get(part) ?? Number(part),
  );
  const shape = parts.map((part) => (MONTH_NUMBERS.has(part) ? 'MMM' : part)).join(' ');
  if (/^\d{4} (\d\d?|MMM) \d\d?$/.test(shape))
    return createReadings(getMidnightMs(firstPart, second, third));
  if (!/^(\d\d? \d\d?|\d\d? MMM|MMM \d\d?) (\d\d|\d{4})$/.test(shape)) return undefined;
  const dayFirst = getMidnightMs(lastPart, second, first);
  const monthFirst = getMidnightMs(lastPart, first, second);
  if (!shape.includes('MMM')) return { dayFirst, monthFirst };
  return createReadings(shape.startsWith('MMM') ? monthFirst : dayFirst);
}

/** The milliseconds from midnight UTC to a TIME_PATTERN match, or null if no such time exists. */
function getTimeOffsetMs(match: RegExpExecArray): number | null {
  const [, hours, minutes, seconds = 0, meridiem, zone, sign, zoneHours = 0, zoneMinutes = 0] =
    match;
  if (Number(hours) > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;
  if (meridiem === 'a' && Number(hours) > 12) return null;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  const localMs = hour * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
  if (!sign && (!zone || zone === 'ict')) return localMs - CAMBODIA_UTC_OFFSET_MS;
  const zoneMs = Number(zoneHours) * HOUR_MS + Number(zoneMinutes) * MINUTE_MS;
  return sign === '-' ? localMs + zoneMs : localMs - zoneMs;
}

function parseSerialDate(text: string): DateReadings {
  const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS);
  return createReadings(EXCEL_EPOCH_MS + seconds * SECOND_MS - CAMBODIA_UTC_OFFSET_MS);
}

/**
 * Parses a normalized cell as a date with an optional time, in Cambodia time unless it names a
 * zone. Undefined if the text does not have the form of a date.
 */
export function parseDate(text: string): DateReadings | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  if (SERIAL_PATTERN.test(text)) return parseSerialDate(text);
  const normalized = text.toLowerCase().replaceAll('\n', ' ').replace(FILLER_PATTERN, ' ');
  const time = TIME_PATTERN.exec(normalized);
  const date = parseCalendarDate(normalized.slice(0, time?.index));
  if (!date) return undefined;
  const offsetMs = time ? getTimeOffsetMs(time) : -CAMBODIA_UTC_OFFSET_MS;
  const addOffset = (midnightMs: number | null): number | null =>
    midnightMs === null || offsetMs === null ? null : midnightMs + offsetMs;
  return { dayFirst: addOffset(date.dayFirst), monthFirst: addOffset(date.monthFirst) };
}
