import type { Application, RouteInput } from '@ponleu/contract';
import { hasHiddenAccount, maskAccountNo } from '../payouts/hidden-accounts';
import { runInTransaction, type UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import { changeApplication } from './change-application';
import { lockBorrowerAndApplication } from './lock-application';
import { buildApplicationReply } from './present-application';
import type { ApplicationRecord } from './tables';

function startReview(context: UserContext, id: string): Promise<ApplicationRecord> {
  return runInTransaction(context, async (transaction) => {
    const application = await lockBorrowerAndApplication(transaction, id);
    if (application.status !== 'submitted') return application;
    return changeApplication(transaction, application, {
      patch: { status: 'under_review', reviewerId: context.actor.id },
      audit: { action: 'application_opened' },
    });
  });
}

/** Reads an application as the caller: a borrower finds only their own, and an officer opens it. */
export async function readApplication(
  context: UserContext,
  id: string,
): Promise<ApplicationRecord> {
  const { stores, actor } = context;
  const application = requireFound(await stores.applications.findApplication(id));
  if (actor.role === 'officer')
    return application.status === 'submitted' ? startReview(context, id) : application;
  if (application.userId !== actor.id) throw new Refusal('not_found');
  return application;
}

export async function getApplication(
  context: UserContext,
  { params }: RouteInput<'getApplication'>,
): Promise<Application> {
  const record = await readApplication(context, params.id);
  const application = await buildApplicationReply(context, record);
  const { offer } = application;
  if (!offer || !(await hasHiddenAccount(context, [record]))) return application;
  const abaAccountNo = maskAccountNo(offer.abaAccountNo);
  return { ...application, offer: { ...offer, abaAccountNo, isAccountHidden: true } };
}
