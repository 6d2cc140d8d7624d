import type { RouteInput, RouteReply } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import { checkNotClaimedByOther } from '../loans/payout-checks';
import type { UserContext } from '../platform/context';
import { lockPayout } from './lock-payout';

export async function releasePayout(
  context: UserContext,
  { params }: RouteInput<'releasePayout'>,
): Promise<RouteReply<'releasePayout'>> {
  const loan = await lockPayout(context, params.id);
  await checkNotClaimedByOther(context, loan);
  if (loan.claimedBy !== null) {
    await Promise.all([
      context.stores.loans.updateLoans([{ ...loan, claimedBy: null, claimedAt: null }]),
      recordAudit(context, {
        action: 'payout_released',
        borrowerId: loan.userId,
        applicationId: loan.applicationId,
      }),
    ]);
  }
  return { claim: null };
}
