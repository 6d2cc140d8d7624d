import type { Application, Offer } from '@ponleu/contract';
import {
  calculateQuote,
  formatDecimal,
  getApplicationStatus,
  getDecisionDeadline,
  isUndecided,
  type IsoDate,
} from '@ponleu/rules';
import { presentCost } from '../loans/present-loan';
import type { Context } from '../platform/context';
import { findOffer } from './offer';
import type { ApplicationRecord } from './tables';

function presentOffer(record: ApplicationRecord): Offer | null {
  const offer = findOffer(record);
  if (!offer) return null;
  const quote = calculateQuote(offer.terms);
  return {
    ...presentCost(quote, offer.terms),
    installments: quote.installments.map(({ seq, dueDay, amountDueCents }) => ({
      seq,
      dueDay,
      amountDue: formatDecimal(amountDueCents),
    })),
    expiresAt: offer.expiresAt.toISOString(),
    abaAccountNo: record.abaAccountNo,
    abaHolderName: record.abaHolderName,
  };
}

export function presentApplication(
  record: ApplicationRecord,
  holidays: ReadonlySet<IsoDate>,
  now: Date,
): Application {
  const status = getApplicationStatus(record, now);
  const decisionDueAt = getDecisionDeadline(record.submittedAt, holidays);
  return {
    id: record.id,
    userId: record.userId,
    fullName: record.fullName,
    amountUsd: record.amountUsd,
    termMonths: record.termMonths,
    status,
    declineReason: record.declineReason,
    submittedAt: record.submittedAt.toISOString(),
    decidedAt: record.decidedAt?.toISOString() ?? null,
    reviewerId: record.reviewerId,
    decisionDueAt: decisionDueAt.toISOString(),
    flagged: isUndecided(status) && now > decisionDueAt,
    retakes: isUndecided(status) ? record.retakes : [],
    offer: presentOffer(record),
  };
}

/** Presents one application against the current holiday table. */
export async function buildApplicationReply(
  { stores, now }: Context,
  record: ApplicationRecord,
): Promise<Application> {
  return presentApplication(record, await stores.holidays.findHolidayDates(), now);
}
