import { addDays, getCambodiaDate, getStartOfDay, HOUR_MS, type IsoDate } from './calendar';

export const CONTACT_START_HOUR = 8;
export const CONTACT_END_HOUR = 18;
export const MAX_CONTACTS_PER_DAY = 3;

export interface ContactBlock {
  reason: 'outside_contact_hours' | 'contact_limit';
  allowedAt: Date;
}

/** The half-open interval [start, end) in which a borrower may be contacted on `date`. */
export function getContactWindow(date: IsoDate): { start: Date; end: Date } {
  const dayStartMs = getStartOfDay(date).getTime();
  return {
    start: new Date(dayStartMs + CONTACT_START_HOUR * HOUR_MS),
    end: new Date(dayStartMs + CONTACT_END_HOUR * HOUR_MS),
  };
}

/** `now` during contact hours; otherwise the start of the next contact window. */
export function getNextContactTime(now: Date): Date {
  const today = getCambodiaDate(now);
  const { start, end } = getContactWindow(today);
  if (now < start) return start;
  return now < end ? now : getContactWindow(addDays(today, 1)).start;
}

/** Why a collector may not make contact at `now`, or null if they may. */
export function findContactBlock(now: Date, contactCountToday: number): ContactBlock | null {
  const nextContactTime = getNextContactTime(now);
  const isOutsideHours = nextContactTime > now;
  const isLimitReached = contactCountToday >= MAX_CONTACTS_PER_DAY;
  if (!isOutsideHours && !isLimitReached) return null;
  return {
    reason: isOutsideHours ? 'outside_contact_hours' : 'contact_limit',
    allowedAt: isLimitReached
      ? getContactWindow(addDays(getCambodiaDate(now), 1)).start
      : nextContactTime,
  };
}
