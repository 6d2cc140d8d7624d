import type { Application, RouteInput } from '@ponleu/contract';
import {
  CENTS_PER_USD,
  CURRENT_PRICING,
  getApplicationStatus,
  getOfferExpiry,
  isAmountAllowed,
  isUnsettled,
} from '@ponleu/rules';
import type { Context, UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { createAmountRefusal } from './amount-refusal';
import { changeApplication } from './change-application';
import { lockUndecidedApplication } from './lock-application';
import { buildApplicationReply } from './present-application';
import type { ApplicationRecord } from './tables';

async function checkNoDuplicateCredit(
  { stores, now }: Context,
  { idNumber, userId }: ApplicationRecord,
): Promise<void> {
  await stores.applications.lockIdNumber(idNumber);
  const others = await stores.applications.findOtherAccountApplications(idNumber, userId);
  const hasOpenOffer = others.some((other) => getApplicationStatus(other, now) === 'approved');
  const hasUnsettledLoan = others.some(({ loanStatus }) => loanStatus && isUnsettled(loanStatus));
  if (hasOpenOffer || hasUnsettledLoan) throw new Refusal('duplicate_identity');
}

export async function approveApplication(
  context: UserContext,
  { params, body: { amountUsd } }: RouteInput<'approveApplication'>,
): Promise<Application> {
  const { stores, actor, now } = context;
  const application = await lockUndecidedApplication(context, params.id);
  if (!isAmountAllowed(amountUsd, application.amountUsd))
    throw createAmountRefusal(application.amountUsd);
  await checkNoDuplicateCredit(context, application);

  const amountCents = amountUsd * CENTS_PER_USD;
  await stores.borrowers.setKycStatus(application.userId, 'verified');
  const approved = await changeApplication(context, application, {
    patch: {
      status: 'approved',
      approvedAmountUsd: amountUsd,
      pricing: CURRENT_PRICING,
      decidedAt: now,
      reviewerId: actor.id,
      retakes: [],
    },
    audit: { action: 'application_approved', details: { amountCents } },
    message: {
      kind: 'application_approved',
      amountCents,
      expiresAt: getOfferExpiry(now).toISOString(),
    },
  });
  return buildApplicationReply(context, approved);
}
