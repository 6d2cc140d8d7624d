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

// A replay formats a dozen dates, and all loans share the same few hundred.
const datesByEpochDay = new Map<number, IsoDate>();

function getUtcDate(epochMs: number): IsoDate {
  const epochDay = Math.floor(epochMs / DAY_MS);
  let date = datesByEpochDay.get(epochDay);
  if (date === undefined) {
    date = dayjs.utc(epochMs).format('YYYY-MM-DD');
    datesByEpochDay.set(epochDay, date);
  }
  return date;
}

export function parseIsoDate(date: IsoDate): Dayjs {
  return dayjs.utc(Date.parse(date));
}

/** A Dayjs whose fields (hour, date, weekday) are Cambodia's at `instant`, in any host zone. */
export function getCambodiaTime(instant: Date): Dayjs {
  return dayjs.utc(instant.getTime() + CAMBODIA_UTC_OFFSET_MS);
}

export function getCambodiaDate(instant: Date): IsoDate {
  return getUtcDate(instant.getTime() + CAMBODIA_UTC_OFFSET_MS);
}

/** The instant of 00:00 in Cambodia on `date`. */
export function getStartOfDay(date: IsoDate): Date {
  return new Date(Date.parse(date) - CAMBODIA_UTC_OFFSET_MS);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  return getUtcDate(parseIsoDate(date).startOf('month').add(monthOffset, 'month').valueOf());
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -((parseIsoDate(date).day() + 6) % 7));
}

export function isWeekend(date: IsoDate): boolean {
  const weekday = parseIsoDate(date).day();
  return weekday === 0 || weekday === 6;
}
