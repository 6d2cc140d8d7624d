import {
  addDays,
  DAY_MS,
  getCambodiaDate,
  getStartOfDay,
  isWeekend,
  type IsoDate,
} from './calendar';
import { BASIS_POINTS_PER_UNIT, divideHalfUp, type Cents } from './money';
import type { Quote } from './quote';

export const APPLICATION_STATUSES = [
  'draft',
  'submitted',
  'under_review',
  'approved',
  'declined',
  'offer_accepted',
  'offer_declined',
  'expired',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const OFFER_VALIDITY_DAYS = 7;

export function isUndecided(status: ApplicationStatus): boolean {
  return status === 'submitted' || status === 'under_review';
}

export function isApplicationOpen(status: ApplicationStatus): boolean {
  return isUndecided(status) || status === 'approved';
}

export function getOfferExpiry(approvedAt: Date): Date {
  return new Date(approvedAt.getTime() + OFFER_VALIDITY_DAYS * DAY_MS);
}

/** The status at `now`. An offer expires by time alone, so the stored status may lag. */
export function getApplicationStatus(
  { status, decidedAt }: { status: ApplicationStatus; decidedAt: Date | null },
  now: Date,
): ApplicationStatus {
  return status === 'approved' && decidedAt && now >= getOfferExpiry(decidedAt)
    ? 'expired'
    : status;
}

/** The instant at which 24 hours that fall on business days have passed since `submittedAt`. */
export function getDecisionDeadline(submittedAt: Date, holidays: ReadonlySet<IsoDate>): Date {
  let remainingMs = DAY_MS;
  for (let date = getCambodiaDate(submittedAt); ; date = addDays(date, 1)) {
    if (isWeekend(date) || holidays.has(date)) continue;
    const dayStartMs = getStartOfDay(date).getTime();
    const fromMs = Math.max(dayStartMs, submittedAt.getTime());
    const availableMs = dayStartMs + DAY_MS - fromMs;
    if (remainingMs <= availableMs) return new Date(fromMs + remainingMs);
    remainingMs -= availableMs;
  }
}

/** The largest installment as basis points of monthly income; null when there is no income. */
export function calculateIncomeShare(quote: Quote, monthlyIncomeCents: Cents): number | null {
  if (monthlyIncomeCents === 0) return null;
  const installmentCents = Math.max(...quote.installments.map((item) => item.amountDueCents));
  return divideHalfUp(installmentCents * BASIS_POINTS_PER_UNIT, monthlyIncomeCents);
}
