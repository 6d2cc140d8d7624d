import type { UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import { getStaffName } from '../users/staff-name';
import type { LoanRecord } from './tables';

export function checkAwaitingDisbursement(loan: LoanRecord): void {
  if (loan.cancelledAt) throw new Refusal('loan_cancelled');
  if (loan.disbursedAt) throw new Refusal('loan_already_disbursed');
}

export function checkDisbursed(
  loan: LoanRecord,
): asserts loan is LoanRecord & { disbursedAt: Date; bankTxnId: string } {
  if (loan.cancelledAt) throw new Refusal('loan_cancelled');
  if (!loan.disbursedAt) throw new Refusal('loan_not_disbursed');
}

export async function checkNotClaimedByOther(
  { stores, actor }: UserContext,
  loan: LoanRecord,
): Promise<void> {
  if (loan.claimedBy === null || loan.claimedBy === actor.id) return;
  const officer = getStaffName(requireFound(await stores.users.findUser(loan.claimedBy)));
  throw new Refusal('payout_claimed', { values: { officer } });
}
