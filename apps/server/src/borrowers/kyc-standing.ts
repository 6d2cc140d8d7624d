import type { KycLockReason } from '@ponleu/contract';
import { isOpenAt } from '../applications/open-application';
import type { ApplicationRecord } from '../applications/tables';
import { loadBorrowerStanding } from '../loans/borrower-standing';
import type { LoanRecord } from '../loans/tables';
import type { UserContext } from '../platform/context';

export interface KycStanding {
  applications: ApplicationRecord[];
  creditLimitUsd: number;
  lockReason: KycLockReason | null;
}

function findLockReason(
  applications: ApplicationRecord[],
  loans: LoanRecord[],
  now: Date,
): KycLockReason | null {
  if (applications.some((application) => isOpenAt(application, now))) return 'application_open';
  if (loans.some((loan) => loan.status === 'awaiting_disbursement')) return 'awaiting_disbursement';
  return null;
}

export async function loadKycStanding(context: UserContext): Promise<KycStanding> {
  const { stores, actor, now } = context;
  const [applications, { creditLimitUsd, unsettledLoans }] = await Promise.all([
    stores.applications.findBorrowerApplications(actor.id),
    loadBorrowerStanding(context, actor.id),
  ]);
  return {
    applications,
    creditLimitUsd,
    lockReason: findLockReason(applications, unsettledLoans, now),
  };
}
