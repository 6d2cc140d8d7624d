import { formatDateTime, localizeValue, type Loan, type RouteInput } from '@ponleu/contract';
import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { changeLoans } from './ledger';
import { checkAwaitingDisbursement, checkNotClaimedByOther } from './payout-checks';
import { postDisbursement } from './post-disbursement';
import { presentLoan } from './present-loan';
import { resolveInstant } from './resolve-instant';

export function recordDisbursement(
  context: UserContext,
  { params, body }: RouteInput<'recordDisbursement'>,
): Promise<Loan> {
  const { bankTxnId } = body;
  return changeLoans(context, { loanIds: [params.id], bankTxnIds: [bankTxnId] }, async (ledger) => {
    const { loan } = ledger.getLoan(params.id);
    checkAwaitingDisbursement(loan);
    await checkNotClaimedByOther(context, loan);
    const sentAt = body.sentAt ? resolveInstant(body.sentAt, loan.signedAt) : context.now;
    if (body.sentAt && (sentAt < loan.signedAt || sentAt > context.now)) {
      throw new Refusal('sent_at_out_of_range', {
        field: 'sentAt',
        values: { date: localizeValue(loan.signedAt, formatDateTime) },
      });
    }
    return presentLoan(postDisbursement(ledger, loan.id, bankTxnId, sentAt));
  });
}
