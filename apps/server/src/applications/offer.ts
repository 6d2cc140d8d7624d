import { createTerms, getApplicationStatus, getOfferExpiry, type LoanTerms } from '@ponleu/rules';
import { Refusal } from '../platform/refusal';
import type { ApplicationRecord } from './tables';

interface OfferDetails {
  terms: LoanTerms;
  expiresAt: Date;
}

/** Null unless the application was approved. An offer outlives its signing, decline or expiry. */
export function findOffer(application: ApplicationRecord): OfferDetails | null {
  const { approvedAmountUsd, termMonths, pricing, decidedAt } = application;
  if (approvedAmountUsd === null || !pricing || !decidedAt) return null;
  return {
    terms: createTerms(approvedAmountUsd, termMonths, pricing),
    expiresAt: getOfferExpiry(decidedAt),
  };
}

export function requireOpenOffer(application: ApplicationRecord, now: Date): OfferDetails {
  const status = getApplicationStatus(application, now);
  const offer = findOffer(application);
  if (status === 'expired') throw new Refusal('offer_expired');
  if (status === 'offer_accepted') throw new Refusal('offer_already_signed');
  if (status !== 'approved' || !offer) throw new Refusal('offer_not_open');
  return offer;
}
