import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A Cambodian calendar date as YYYY-MM-DD. String comparison orders dates. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Cambodia has no daylight saving, and dayjs's timezone plugin is slow and unreliable on Hermes.
export const CAMBODIA_UTC_OFFSET_MS = 7 * HOUR_MS;

function formatIsoDate(day: Dayjs): IsoDate {
  const month = String(day.month() + 1).padStart(2, '0');
  const dayOfMonth = String(day.date()).padStart(2, '0');
  return `${day.year()}-${month}-${dayOfMonth}`;
}

export function parseIsoDate(date: IsoDate): Dayjs {
  return dayjs.utc(Date.parse(date));
}

/** A Dayjs whose fields (hour, date, weekday) are Cambodia's at `instant`, in any host zone. */
export function getCambodiaTime(instant: Date): Dayjs {
  return dayjs.utc(instant.getTime() + CAMBODIA_UTC_OFFSET_MS);
}

export function getCambodiaDate(instant: Date): IsoDate {
  return formatIsoDate(getCambodiaTime(instant));
}

/** The instant of 00:00 in Cambodia on `date`. */
export function getStartOfDay(date: IsoDate): Date {
  return new Date(Date.parse(date) - CAMBODIA_UTC_OFFSET_MS);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(dayjs.utc(Date.parse(date) + dayCount * DAY_MS));
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  return formatIsoDate(parseIsoDate(date).startOf('month').add(monthOffset, 'month'));
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -((parseIsoDate(date).day() + 6) % 7));
}

export function isWeekend(date: IsoDate): boolean {
  const weekday = parseIsoDate(date).day();
  return weekday === 0 || weekday === 6;
}
