import type { RouteInput, RouteReply } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import { checkNotClaimedByOther } from '../loans/payout-checks';
import type { UserContext } from '../platform/context';
import { lockPayout } from './lock-payout';
import { presentClaim } from './present-claim';

/** The reply omits the account, because an Idempotency-Key can replay it after a take-over. */
export async function claimPayout(
  context: UserContext,
  { params, body }: RouteInput<'claimPayout'>,
): Promise<RouteReply<'claimPayout'>> {
  const { stores, actor, now } = context;
  const loan = await lockPayout(context, params.id);
  // A take-over holds only against the officer whom the caller was warned about.
  if (loan.claimedBy !== body.takeOverFrom) await checkNotClaimedByOther(context, loan);

  const officers = await stores.users.findUsers(
    [actor.id, loan.claimedBy].filter((id) => id !== null),
  );
  const previousClaim = presentClaim(loan, officers);
  if (previousClaim?.officerId === actor.id) return { claim: previousClaim };

  const claimedLoan = { ...loan, claimedBy: actor.id, claimedAt: now };
  await Promise.all([
    stores.loans.updateLoans([claimedLoan]),
    recordAudit(context, {
      action: previousClaim ? 'payout_taken_over' : 'payout_claimed',
      borrowerId: loan.userId,
      applicationId: loan.applicationId,
      details: previousClaim
        ? {
            previousOfficerId: previousClaim.officerId,
            previousOfficerName: previousClaim.officerName,
          }
        : {},
    }),
  ]);
  return { claim: presentClaim(claimedLoan, officers) };
}
