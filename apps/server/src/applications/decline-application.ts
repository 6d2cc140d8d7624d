import type { Application, DeclineReason, RouteInput } from '@ponleu/contract';
import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { changeApplication } from './change-application';
import { lockOwnApplication, lockUndecidedApplication } from './lock-application';
import { requireOpenOffer } from './offer';
import { buildApplicationReply } from './present-application';
import type { ApplicationRecord } from './tables';

async function declineAsOfficer(
  context: UserContext,
  id: string,
  reason: DeclineReason | undefined,
): Promise<ApplicationRecord> {
  if (!reason) throw new Refusal('decline_reason_missing', { field: 'reason' });
  const { stores, actor, now } = context;
  const application = await lockUndecidedApplication(context, id);
  if (reason === 'identity_not_verified')
    await stores.borrowers.setKycStatus(application.userId, 'rejected');
  return changeApplication(context, application, {
    patch: {
      status: 'declined',
      declineReason: reason,
      decidedAt: now,
      reviewerId: actor.id,
      retakes: [],
    },
    audit: { action: 'application_declined', details: { declineReason: reason } },
    message: { kind: 'application_declined', reason },
  });
}

async function declineAsBorrower(context: UserContext, id: string): Promise<ApplicationRecord> {
  const application = await lockOwnApplication(context, id);
  requireOpenOffer(application, context.now);
  return changeApplication(context, application, {
    patch: { status: 'offer_declined' },
    audit: { action: 'offer_declined' },
  });
}

export async function declineApplication(
  context: UserContext,
  { params, body }: RouteInput<'declineApplication'>,
): Promise<Application> {
  const declined =
    context.actor.role === 'officer'
      ? await declineAsOfficer(context, params.id, body.reason)
      : await declineAsBorrower(context, params.id);
  return buildApplicationReply(context, declined);
}
