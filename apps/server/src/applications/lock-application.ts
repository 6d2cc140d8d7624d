import { formatDateTime, localizeValue, type LocalizedText } from '@ponleu/contract';
import { isUndecided } from '@ponleu/rules';
import type { Context, UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import { lockOwnAccount } from '../users/lock-account';
import { getStaffName } from '../users/staff-name';
import type { ApplicationRecord } from './tables';

const DECISION_NAMES = {
  approved: { en: 'approved', km: 'បានអនុម័ត' },
  declined: { en: 'declined', km: 'បានបដិសេធ' },
} satisfies Record<string, LocalizedText>;

export async function lockBorrowerAndApplication(
  { stores }: Context,
  id: string,
): Promise<ApplicationRecord> {
  const { userId } = requireFound(await stores.applications.findApplication(id));
  await stores.users.lockUser(userId);
  return requireFound(await stores.applications.lockApplication(id));
}

/** For an officer's action. The refusal for a decided application names who decided it. */
export async function lockUndecidedApplication(
  context: Context,
  id: string,
): Promise<ApplicationRecord> {
  const application = await lockBorrowerAndApplication(context, id);
  const { status, reviewerId, decidedAt } = application;
  if (isUndecided(status)) return application;
  if (!decidedAt || !reviewerId) throw new Refusal('application_withdrawn');
  throw new Refusal('already_decided', {
    values: {
      officer: getStaffName(requireFound(await context.stores.users.findUser(reviewerId))),
      decision: DECISION_NAMES[status === 'declined' ? 'declined' : 'approved'],
      time: localizeValue(decidedAt, formatDateTime),
    },
  });
}

/** For a borrower's action. Someone else's application is not found. */
export async function lockOwnApplication(
  context: UserContext,
  id: string,
): Promise<ApplicationRecord> {
  await lockOwnAccount(context);
  const application = await context.stores.applications.lockApplication(id);
  if (application?.userId !== context.actor.id) throw new Refusal('not_found');
  return application;
}
